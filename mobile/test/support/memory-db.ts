import initSqlJs from 'sql.js'
import type { Connection, SqlValue } from '@/db/database'

/** Real SQLite in memory, behind the same calls that expo-sqlite answers. */
export async function openMemoryDb(
  image?: Uint8Array
): Promise<Connection & { image(): Uint8Array }> {
  const sqlite = new (await initSqlJs()).Database(image)
  function select<Row>(sql: string, values: SqlValue[]) {
    const statement = sqlite.prepare(sql, values)
    const rows: Row[] = []
    try {
      while (statement.step()) rows.push(statement.getAsObject() as Row)
    } finally {
      statement.free()
    }
    return rows
  }
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => ({ changes: sqlite.run(sql, values).getRowsModified() }),
    getAllAsync: async (sql, values) => select(sql, values),
    getFirstAsync: async <Row>(sql: string, values: SqlValue[]) =>
      select<Row>(sql, values)[0] ?? null,
    // The data outlives a close, as a file's would.
    closeAsync: async () => {},
    image: () => sqlite.export(),
  }
}
