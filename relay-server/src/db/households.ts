import type { Sql } from './sql'
import type { HouseholdStore } from './types'

const COLUMNS = 'id, sealed_credentials AS "sealedCredentials"'

export function householdStore(sql: Sql): HouseholdStore {
  return {
    find: (id) => sql.first(`SELECT ${COLUMNS} FROM households WHERE id = $1`, id),

    findByRefresh: (refreshHash) =>
      sql.first(
        `UPDATE households SET used_at = $2 WHERE refresh_hash = $1 RETURNING ${COLUMNS}`,
        refreshHash,
        new Date()
      ),

    collect: (refreshHash, linkedAfter) =>
      sql.first(
        `UPDATE households SET collected = true WHERE refresh_hash = $1 AND linked_at > $2
         RETURNING ${COLUMNS}`,
        refreshHash,
        linkedAfter
      ),

    remove: (id) => sql.run('DELETE FROM households WHERE id = $1', id),

    async isCollected(id) {
      const query = 'SELECT collected FROM households WHERE id = $1'
      return (await sql.first<{ collected: boolean }>(query, id))?.collected
    },

    listAbandoned: ({ uncollectedSince, unusedSince }, limit) =>
      sql.all(
        `SELECT ${COLUMNS} FROM households
         WHERE (NOT collected AND linked_at < $1) OR used_at < $2 LIMIT $3`,
        uncollectedSince,
        unusedSince,
        limit
      ),

    async nextTurn(householdId, topic) {
      const row = await sql.first<{ turn: number }>(
        `UPDATE households
         SET turns = turns || jsonb_build_object($2::text, coalesce((turns -> $2)::int + 1, 0))
         WHERE id = $1 RETURNING turns -> $2 AS turn`,
        householdId,
        topic
      )
      return row?.turn ?? 0
    },
  }
}
