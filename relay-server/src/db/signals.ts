import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { Client, type ClientConfig } from 'pg'
import type { Logger } from 'pino'
import { createWatchers } from '../watchers'
import type { Signals } from './intercom-types'
import type { Sql } from './sql'

const CHANNEL = 'glancewell_signals'
const RECONNECT_MS = 1000
/** A connection that only listens would never learn that it has been cut. */
const PROBE_EVERY_MS = 10_000

/** Signals over LISTEN and NOTIFY. The connection that listens is opened by the first watch. */
export function openSignals(sql: Sql, config: ClientConfig, logger: Logger) {
  const watchers = createWatchers()
  const closing = new AbortController()
  const { signal } = closing
  let running: Promise<void> | undefined

  async function listen(client: Client) {
    client.on('notification', ({ payload = '' }) => watchers.wake(payload))
    await client.connect()
    await client.query(`LISTEN ${CHANNEL}`)
    // Whatever was sent before now has been missed.
    watchers.wakeAll()
    for (;;) {
      await sleep(PROBE_EVERY_MS, undefined, { signal })
      await client.query('SELECT')
    }
  }

  async function keepListening() {
    while (!signal.aborted) {
      // A broken client may report several errors, and crashes the process if one goes unheard.
      const client = new Client(config).on('error', () => {})
      const broke = once(client, 'error').then(([error]) => Promise.reject(error))
      await Promise.race([listen(client), broke]).catch((error: unknown) => {
        if (!signal.aborted) logger.warn({ error }, 'the listening connection broke')
      })
      await client.end()
      await sleep(RECONNECT_MS, undefined, { signal }).catch(() => {})
    }
  }

  const signals: Signals = {
    send: (topic) => sql.run('SELECT pg_notify($1, $2)', CHANNEL, topic),
    watch(topic, listener) {
      running ??= keepListening()
      return watchers.watch(topic, listener)
    },
  }

  return {
    ...signals,
    async close() {
      closing.abort()
      await running
    },
  }
}
