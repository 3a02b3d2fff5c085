import type { Sql } from './sql'
import type { RequestKey, RequestStore } from './types'

const BY_KEY = 'WHERE household_id = $1 AND request_id = $2'

export function requestStore(sql: Sql): RequestStore {
  return {
    claim: (key, fingerprint, expiresAt) =>
      sql.hits(
        `INSERT INTO requests (household_id, request_id, fingerprint, expires_at)
         VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
        ...valuesOf(key),
        fingerprint,
        expiresAt
      ),

    find: (key) =>
      sql.first(
        `SELECT fingerprint, sealed_outcome AS "sealedOutcome" FROM requests ${BY_KEY}`,
        ...valuesOf(key)
      ),

    settle: (key, sealedOutcome) =>
      sql.run(`UPDATE requests SET sealed_outcome = $3 ${BY_KEY}`, ...valuesOf(key), sealedOutcome),

    release: (key) => sql.run(`DELETE FROM requests ${BY_KEY}`, ...valuesOf(key)),
  }
}

function valuesOf({ householdId, requestId }: RequestKey) {
  return [householdId, requestId]
}
