import type { Phrase } from '@/lib/favourites/phrase'
import { type Db, writeRows } from './database'
import { deletedRows } from './deleted-rows'

const COLUMNS = `id, label, text, category, use_count AS useCount, last_used_at AS lastUsedAt,
  created_at AS createdAt, updated_at AS updatedAt`
const ROWS_A_PAGE = 500

/** In the order of saving, so that a phrase keeps its place however often it is used. */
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

/** Recently deleted stays, but for those that are about to be written again in their own order. */
export async function makeWayForPhrases(db: Db, incoming: Phrase[]) {
  await db.runAsync(
    'DELETE FROM phrases WHERE deleted_at IS NULL OR id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(incoming.map(({ id }) => id))]
  )
}
