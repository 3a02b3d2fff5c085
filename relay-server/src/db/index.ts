import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'
import { Pool } from 'pg'
import type { Logger } from 'pino'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import { householdStore } from './households'
import { intercomMessageStore, intercomStore, listenerStore } from './intercoms'
import { linkStore } from './links'
import { permitStore } from './permits'
import { requestStore } from './requests'
import { revocationStore } from './revocations'
import { openSignals } from './signals'
import { createSql } from './sql'
import { staffSessionStore } from './staff-sessions'
import { supportStore } from './support'
import type { Storage } from './types'

/** Short enough that the app hears of a lost database within its own 8 s. */
const TIMEOUT_MS = 3000
const EXPIRING_TABLES = [
  'intercom_messages',
  'intercom_invites',
  'pending_links',
  'requests',
  'revocations',
  'staff_sessions',
]

export interface PostgresStorage extends Storage {
  /** Keeps the first fingerprint that it is given, and is false for any other. */
  adoptSecret(fingerprint: string): Promise<boolean>
  close(): Promise<void>
}

/** Brings the schema up to date first. Instances that start together take turns. */
export async function openPostgres(url: string, logger: Logger): Promise<PostgresStorage> {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS }
  const applied = await runner({
    databaseUrl: connection,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  })
  for (const { name } of applied) logger.info({ migration: name }, 'migrated')

  const config = { ...connection, query_timeout: TIMEOUT_MS, keepAlive: true }
  const pool = new Pool(config)
  // The pool replaces a connection that breaks while idle, but crashes if nobody listens.
  pool.on('error', (error) => logger.warn({ error }, 'a database connection broke'))
  const sql = createSql(pool)
  const signals = openSignals(sql, config, logger)

  return {
    links: linkStore(sql),
    households: householdStore(sql),
    revocations: revocationStore(sql),
    requests: requestStore(sql),
    permits: permitStore(sql),
    support: supportStore(sql),
    staffSessions: staffSessionStore(sql),
    intercoms: intercomStore(sql),
    listeners: listenerStore(sql),
    intercomMessages: intercomMessageStore(sql),
    signals,

    createLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),

    async deleteExpired() {
      for (const table of EXPIRING_TABLES) {
        await sql.run(`DELETE FROM ${table} WHERE expires_at <= $1`, new Date())
      }
      await sql.run("DELETE FROM bed_permits WHERE issued_at < now() - interval '1 minute'")
      await sql.run('DELETE FROM rate_limits WHERE expire <= $1', Date.now())
    },

    adoptSecret: (fingerprint) =>
      sql.hits(
        `INSERT INTO secret_check (fingerprint) VALUES ($1)
         ON CONFLICT (only_row) DO UPDATE SET only_row = true WHERE secret_check.fingerprint = $1`,
        fingerprint
      ),

    ping: () => sql.run('SELECT'),
    close: () => signals.close().then(() => pool.end()),
  }
}
