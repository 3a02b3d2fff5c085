import type { Phrase } from '@/lib/favourites/phrase'
import { type Db, writeRows } from './database'
import { deletedRows } from './deleted-rows'

const COLUMNS = `id, label, text, category, use_count AS useCount, last_used_at AS lastUsedAt,
  created_at AS createdAt, updated_at AS updatedAt`

/** In the order of saving, so that a phrase keeps its place however often it is used. */
export function listPhrases(db: Db) {
  return db.getAllAsync<Phrase>(
    `SELECT ${COLUMNS} FROM phrases WHERE deleted_at IS NULL ORDER BY rowid`,
    []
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

export const deletedPhrases = deletedRows('phrases', 'label')
