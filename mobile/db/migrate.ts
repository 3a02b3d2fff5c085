import { type Db, inTransaction } from './database'
import { initial } from './migrations/001-initial'
import { editTimes } from './migrations/002-edit-times'
import { exchangeOrders } from './migrations/003-exchange-orders'
import { deviceAliases } from './migrations/004-device-aliases'
import { notesAndQuickPhrases } from './migrations/005-notes-and-quick-phrases'
import { recordings } from './migrations/006-recordings'

/** A migration's number is its place in this list. A released one is never edited. */
export const MIGRATIONS: readonly string[] = [
  initial,
  editTimes,
  exchangeOrders,
  deviceAliases,
  notesAndQuickPhrases,
  recordings,
]

export async function migrate(db: Db, migrations = MIGRATIONS) {
  const applied = await versionOf(db)
  if (applied > migrations.length) {
    throw new Error(`The database is version ${applied}; this app knows ${migrations.length}.`)
  }
  for (let version = applied + 1; version <= migrations.length; version++) {
    await inTransaction(db, async (tx) => {
      await tx.execAsync(migrations[version - 1])
      await tx.execAsync(`PRAGMA user_version = ${version}`)
    })
  }
  await db.execAsync('PRAGMA foreign_keys = ON')
}

/** How many migrations it has had. */
export async function versionOf(db: Db) {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version', [])
  return row?.user_version ?? 0
}
