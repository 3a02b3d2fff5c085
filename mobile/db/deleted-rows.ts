import type { Db } from './database'

/** `text` is all that a row says, where the label may be only its opening or a name for it. */
export type DeletedRow = { id: string; label: string; text?: string; deletedAt: number }

export type DeletedRows = ReturnType<typeof deletedRows>

/** Recently deleted for a table with `id` and `deleted_at` columns. The names come from code. */
export function deletedRows(table: string, labelColumn: string, textColumn = labelColumn) {
  return {
    async markDeleted(db: Db, id: string, at: number) {
      await db.runAsync(`UPDATE ${table} SET deleted_at = ? WHERE id = ?`, [at, id])
    },
    async undelete(db: Db, id: string) {
      await db.runAsync(`UPDATE ${table} SET deleted_at = NULL WHERE id = ?`, [id])
    },
    listDeleted: (db: Db) =>
      db.getAllAsync<DeletedRow>(
        `SELECT id, ${labelColumn} AS label, ${textColumn} AS text, deleted_at AS deletedAt
         FROM ${table} WHERE deleted_at IS NOT NULL`,
        []
      ),
  }
}

/** Recently deleted stays, but for the rows that are about to be written again in their own order. */
export function makeWayIn(table: string) {
  return async (db: Db, incoming: { id: string }[]) => {
    await db.runAsync(
      `DELETE FROM ${table} WHERE deleted_at IS NULL OR id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(incoming.map(({ id }) => id))]
    )
  }
}
