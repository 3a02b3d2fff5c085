import type { MemoryDb } from '../support/memory-db'

const PAGE = 4096

/** Overwrites the page from which all of a table hangs. */
export async function damageTable(db: MemoryDb, table: string) {
  const { rootpage } = await db.getFirstAsync('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    table,
  ])
  db.load(db.image().fill(0xff, (rootpage - 1) * PAGE, rootpage * PAGE))
}

/** Overwrites the last page that holds this text. */
export function damageAround(db: MemoryDb, text: string) {
  const image = db.image()
  const page = Math.floor(Buffer.from(image).lastIndexOf(text) / PAGE)
  db.load(image.fill(0xff, page * PAGE, (page + 1) * PAGE))
}

export const damageHeader = (db: MemoryDb) => db.load(db.image().fill(0xff, 0, PAGE))
