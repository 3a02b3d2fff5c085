import type { Connection, Db } from '@/db/database'

/** The file that `openDatabase` opens. */
export const LIVE_DATABASE = 'glancewell.db'

/** Whole database files, by name. Only `copy` and `remove` take the live one. */
export type DatabaseFiles = {
  /** True until the database is first opened. One that is damaged, emptied or erased leaves it false. */
  isNewInstall(): boolean
  list(): Promise<string[]>
  /** A name that has no file gets an empty one. */
  open(name: string): Promise<Connection>
  /** Byte for byte, so a damaged file too. A kill may leave `to` missing, but never half written. */
  copy(from: string, to: string): Promise<void>
  remove(name: string): Promise<void>
}

export async function withDatabase<Result>(
  files: DatabaseFiles,
  name: string,
  work: (db: Db) => Promise<Result>
) {
  const connection = await files.open(name)
  try {
    return await work(connection)
  } finally {
    await connection.closeAsync()
  }
}
