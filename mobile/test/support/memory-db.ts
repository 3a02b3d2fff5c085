import initSqlJs from 'sql.js'
import type { Connection, SqlValue } from '@/db/database'

export type MemoryDb = Connection & {
  /** The file's bytes. */
  image(): Uint8Array
  /** Puts another file in its place. */
  load(image?: Uint8Array): void
  release(): void
}

/** Real SQLite in memory, behind the same calls that expo-sqlite answers. */
export async function openMemoryDb(image?: Uint8Array): Promise<MemoryDb> {
  const { Database } = await initSqlJs()
  let sqlite = new Database(image?.slice())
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
    image() {
      try {
        return sqlite.export()
      } catch {
        // A file that SQLite cannot open has not changed since it was loaded.
        return image!.slice()
      }
    },
    load(next) {
      image = next
      sqlite.close()
      sqlite = new Database(next?.slice())
    },
    release: () => sqlite.close(),
  }
}
