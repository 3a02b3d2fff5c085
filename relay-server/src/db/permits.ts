import type { Sql } from './sql'
import type { PermitStore } from './types'

const UNCANCELLED = 'WHERE household_id = $1 AND id = $2 AND NOT cancelled'

export function permitStore(sql: Sql): PermitStore {
  return {
    add: (householdId, id) =>
      sql.run('INSERT INTO bed_permits (household_id, id) VALUES ($1, $2)', householdId, id),

    async spend(householdId, id) {
      const row = await sql.first<{ age: number }>(
        `UPDATE bed_permits SET spent = true ${UNCANCELLED} AND NOT spent
         RETURNING 1000 * extract(epoch FROM clock_timestamp() - issued_at)::float AS age`,
        householdId,
        id
      )
      return row?.age
    },

    stands: (householdId, id) =>
      sql.hits(`SELECT FROM bed_permits ${UNCANCELLED}`, householdId, id),

    async cancelAll(householdId) {
      const rows = await sql.all<{ id: string }>(
        `WITH permits AS (UPDATE bed_permits SET cancelled = true WHERE household_id = $1 RETURNING *)
         SELECT id FROM permits WHERE NOT spent ORDER BY issued_at`,
        householdId
      )
      return rows.map(({ id }) => id)
    },
  }
}
