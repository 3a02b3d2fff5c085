import type { Sql } from './sql'
import type { LinkStore } from './types'

export function linkStore(sql: Sql): LinkStore {
  const isLive = (column: 'code_hash' | 'refresh_hash', hash: string) =>
    sql.hits(`SELECT FROM pending_links WHERE ${column} = $1 AND expires_at > $2`, hash, new Date())

  return {
    add: ({ codeHash, refreshHash, expiresAt }) =>
      sql.hits(
        `INSERT INTO pending_links (code_hash, refresh_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (code_hash) DO NOTHING`,
        codeHash,
        refreshHash,
        expiresAt
      ),

    hasCode: (codeHash) => isLive('code_hash', codeHash),

    isPending: (refreshHash) => isLive('refresh_hash', refreshHash),

    cancel: (refreshHash) =>
      sql.run('DELETE FROM pending_links WHERE refresh_hash = $1', refreshHash),

    complete: (codeHash, { id, sealedCredentials }) =>
      sql.hits(
        `WITH link AS (
           DELETE FROM pending_links WHERE code_hash = $1 AND expires_at > $2 RETURNING refresh_hash
         )
         INSERT INTO households (id, refresh_hash, sealed_credentials, linked_at, used_at)
         SELECT $3, refresh_hash, $4, $2, $2 FROM link`,
        codeHash,
        new Date(),
        id,
        sealedCredentials
      ),
  }
}
