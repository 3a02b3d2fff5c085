import { FILE_KINDS } from '@/lib/user-files'
import type { Db } from './database'

/** The paths that any row names, in Recently deleted too. */
export async function filesInUse(db: Db) {
  const paths = new Set<string>()
  for (const { table, column, prefix } of FILE_KINDS) {
    // A snapshot may be older than this kind of file.
    const known = 'SELECT 1 FROM pragma_table_info(?) WHERE name = ?'
    if (!(await db.getFirstAsync(known, [table, column]))) continue
    const rows = await db.getAllAsync<{ value: string }>(
      `SELECT DISTINCT ${column} AS value FROM ${table} WHERE ${column} LIKE ?`,
      [`${prefix}%`]
    )
    for (const { value } of rows) paths.add(value.slice(prefix.length))
  }
  return paths
}
