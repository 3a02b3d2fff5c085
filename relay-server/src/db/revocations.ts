import type { Sql } from './sql'
import type { RevocationStore } from './types'

export function revocationStore(sql: Sql): RevocationStore {
  return {
    add: ({ id, sealedCredentials }, expiresAt) =>
      sql.run(
        `INSERT INTO revocations (id, sealed_credentials, next_try_at, expires_at)
         VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
        id,
        sealedCredentials,
        new Date(),
        expiresAt
      ),

    takeDue: (nextTryAt, limit) =>
      sql.all(
        `UPDATE revocations SET next_try_at = $1
         WHERE id IN (SELECT id FROM revocations WHERE next_try_at <= $2 ORDER BY next_try_at LIMIT $3)
         RETURNING id, sealed_credentials AS "sealedCredentials"`,
        nextTryAt,
        new Date(),
        limit
      ),

    remove: (id) => sql.run('DELETE FROM revocations WHERE id = $1', id),
  }
}
