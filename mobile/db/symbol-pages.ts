import type { Page } from '@/lib/symbols/tile'
import { type Db, writeRows } from './database'
import type { DeletedRow } from './deleted-rows'

type Row = {
  id: string
  name: string
  row_count: number
  column_count: number
  opens_first: number
  follows_language: number
  updated_at: number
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
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    deletedWith: row.deleted_with,
  }))
}

/** One that is already stored under its id is overwritten. */
export function writePages(db: Db, pages: Page[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO symbol_pages (id, name, row_count, column_count, opens_first, follows_language,
         updated_at, deleted_at, deleted_with)
       VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, row_count = excluded.row_count,
         column_count = excluded.column_count, opens_first = excluded.opens_first,
         follows_language = excluded.follows_language, updated_at = excluded.updated_at,
         deleted_at = excluded.deleted_at, deleted_with = excluded.deleted_with`,
    pages.map((page) => [
      page.id,
      page.name,
      page.rows,
      page.columns,
      Number(page.opensFirst),
      Number(page.followsLanguage),
      page.updatedAt,
      page.deletedAt,
      page.deletedWith,
    ])
  )
}

/** A page that went along with another comes back with it, so it is not listed. */
export function listDeletedPages(db: Db) {
  return db.getAllAsync<DeletedRow>(
    `SELECT id, name AS label, deleted_at AS deletedAt FROM symbol_pages
     WHERE deleted_at IS NOT NULL AND deleted_with IS NULL`,
    []
  )
}

export async function deleteAllPages(db: Db) {
  await db.runAsync('DELETE FROM symbol_pages', [])
}
