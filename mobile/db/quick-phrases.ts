import type { QuickPhraseRow } from '@/lib/favourites/quick-phrase'
import { type Db, writeRows } from './database'
import { deletedRows, makeWayIn } from './deleted-rows'

export function listQuickPhrases(db: Db) {
  return db.getAllAsync<QuickPhraseRow>(
    `SELECT id, text, shown_as AS shownAs, updated_at AS updatedAt
     FROM quick_phrases WHERE deleted_at IS NULL ORDER BY rowid`,
    []
  )
}

/** Adds or replaces by id. One that was in Recently deleted comes back. */
export function writeQuickPhrases(db: Db, rows: QuickPhraseRow[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO quick_phrases (id, text, shown_as, updated_at) VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET text = excluded.text, shown_as = excluded.shown_as,
         updated_at = excluded.updated_at, deleted_at = NULL`,
    rows.map((row) => [row.id, row.text, row.shownAs, row.updatedAt])
  )
}

export const deletedQuickPhrases = deletedRows('quick_phrases', 'text')

export const makeWayForQuickPhrases = makeWayIn('quick_phrases')
