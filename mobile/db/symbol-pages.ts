import type { Page } from '@/lib/symbols/tile'
import { type Db, writeRows } from './database'

type Row = {
  id: string
  name: string
  row_count: number
  column_count: number
  opens_first: number
  follows_language: number
  deleted: number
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
    deleted: row.deleted === 1,
  }))
}

/** One that is already stored under its id is overwritten. */
export function writePages(db: Db, pages: Page[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO symbol_pages
         (id, name, row_count, column_count, opens_first, follows_language, deleted)
       VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, row_count = excluded.row_count,
         column_count = excluded.column_count, opens_first = excluded.opens_first,
         follows_language = excluded.follows_language, deleted = excluded.deleted`,
    pages.map((page) => [
      page.id,
      page.name,
      page.rows,
      page.columns,
      Number(page.opensFirst),
      Number(page.followsLanguage),
      Number(page.deleted),
    ])
  )
}

export function erasePages(db: Db, ids: string[]) {
  return writeRows(
    db,
    (values) => `DELETE FROM symbol_pages WHERE id IN (VALUES ${values})`,
    ids.map((id) => [id])
  )
}
