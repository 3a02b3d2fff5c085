import type { Phrase } from '@/lib/favourites/phrase'
import { type Db, writeRows } from './database'
import { deletedRows, makeWayIn } from './deleted-rows'

const COLUMNS = `id, label, text, category, use_count AS useCount, last_used_at AS lastUsedAt,
  created_at AS createdAt, updated_at AS updatedAt`
const ROWS_A_PAGE = 500

/** In the order of saving or moving, so that a phrase keeps its place however often it is used. */
export function listPhrases(db: Db) {
  return db.getAllAsync<Phrase>(
    `SELECT ${COLUMNS} FROM phrases WHERE deleted_at IS NULL ORDER BY rowid`,
    []
  )
}

/** The same in pages, so that key presses are served between them. */
export async function readPhrases(db: Db) {
  const phrases: Phrase[] = []
  for (let after = 0, more = true; more;) {
    const rows = await db.getAllAsync<Phrase & { place: number }>(
      `SELECT rowid AS place, ${COLUMNS} FROM phrases WHERE deleted_at IS NULL AND rowid > ?
       ORDER BY rowid LIMIT ?`,
      [after, ROWS_A_PAGE]
    )
    for (const { place, ...phrase } of rows) {
      phrases.push(phrase)
      after = place
    }
    more = rows.length === ROWS_A_PAGE
  }
  return phrases
}

/** A phrase that is not deleted, with the id of the one that it follows in the list. */
export function findPhrase(db: Db, id: string) {
  return db.getFirstAsync<Phrase & { follows: string | null }>(
    `SELECT ${COLUMNS},
       (SELECT id FROM phrases WHERE deleted_at IS NULL AND rowid < found.rowid
        ORDER BY rowid DESC LIMIT 1) AS follows
     FROM phrases AS found WHERE id = ? AND deleted_at IS NULL`,
    [id]
  )
}

/** Adds or replaces by id. One that was in Recently deleted comes back. */
export function writePhrases(db: Db, phrases: Phrase[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO phrases
         (id, label, text, category, use_count, last_used_at, created_at, updated_at)
       VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET
         label = excluded.label, text = excluded.text, category = excluded.category,
         use_count = excluded.use_count, last_used_at = excluded.last_used_at,
         updated_at = excluded.updated_at, deleted_at = NULL`,
    phrases.map((phrase) => [
      phrase.id,
      phrase.label,
      phrase.text,
      phrase.category,
      phrase.useCount,
      phrase.lastUsedAt,
      phrase.createdAt,
      phrase.updatedAt,
    ])
  )
}

/** The order is that of the rows, which backups and repair keep. Those between shift by one. */
export async function movePhrase(tx: Db, id: string, toPlaceOfId: string) {
  const placeOf = (sought: string) =>
    tx.getFirstAsync<{ place: number }>('SELECT rowid AS place FROM phrases WHERE id = ?', [sought])
  const [from, to] = [await placeOf(id), await placeOf(toPlaceOfId)]
  if (!from || !to) return
  // By way of negative numbers, since no two rows may share a place even for a moment.
  await tx.runAsync(
    `UPDATE phrases SET rowid = -iif(rowid = ?1, ?2, rowid + iif(?1 > ?2, 1, -1))
     WHERE rowid BETWEEN min(?1, ?2) AND max(?1, ?2)`,
    [from.place, to.place]
  )
  await tx.runAsync('UPDATE phrases SET rowid = -rowid WHERE rowid < 0', [])
}

export async function countPhraseUse(db: Db, id: string, at: number) {
  await db.runAsync('UPDATE phrases SET use_count = use_count + 1, last_used_at = ? WHERE id = ?', [
    at,
    id,
  ])
}

export async function erasePhrase(db: Db, id: string) {
  await db.runAsync('DELETE FROM phrases WHERE id = ?', [id])
}

export const deletedPhrases = deletedRows('phrases', 'label', 'text')

export const makeWayForPhrases = makeWayIn('phrases')
