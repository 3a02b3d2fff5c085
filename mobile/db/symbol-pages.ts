import { STARTER_PREFIX } from '@/lib/symbols/starter/ids'
import type { Page } from '@/lib/symbols/tile'
import { type Db, writeRows } from './database'

type Row = {
  id: string
  name: string
  row_count: number
  column_count: number
  opens_first: number
  follows_language: number
  deleted_at: number | null
  deleted_with: string | null
}

/** The user's own pages and the starter pages that they changed, oldest first. */
export async function listPages(db: Db): Promise<Page[]> {
  const rows = await db.getAllAsync<Row>('SELECT * FROM symbol_pages ORDER BY rowid', [])
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    rows: row.row_count,
    columns: row.column_count,
    opensFirst: row.opens_first === 1,
    followsLanguage: row.follows_language === 1,
    deletedAt: row.deleted_at,
    deletedWith: row.deleted_with,
  }))
}

/** One that is already stored under its id is overwritten. */
export function writePages(db: Db, pages: Page[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO symbol_pages
         (id, name, row_count, column_count, opens_first, follows_language, deleted_at, deleted_with)
       VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, row_count = excluded.row_count,
         column_count = excluded.column_count, opens_first = excluded.opens_first,
         follows_language = excluded.follows_language, deleted_at = excluded.deleted_at,
         deleted_with = excluded.deleted_with`,
    pages.map((page) => [
      page.id,
      page.name,
      page.rows,
      page.columns,
      Number(page.opensFirst),
      Number(page.followsLanguage),
      page.deletedAt,
      page.deletedWith,
    ])
  )
}

/** Their tiles go with them. A starter page keeps its row, or it would come back. */
export async function eraseDeletedPages(db: Db, before: number) {
  await db.runAsync(
    'DELETE FROM symbol_tiles WHERE page_id IN (SELECT id FROM symbol_pages WHERE deleted_at < ?)',
    [before]
  )
  await db.runAsync('DELETE FROM symbol_pages WHERE deleted_at < ? AND id NOT LIKE ?', [
    before,
    `${STARTER_PREFIX}%`,
  ])
}
