import type { CustomWord, WordDraft } from '@/lib/prediction/custom-word'
import { lowerCase } from '@/lib/prediction/text'
import { type Db, writeRows } from './database'
import { deletedRows } from './deleted-rows'

/** In alphabetical order. */
export function listCustomWords(db: Db) {
  return db.getAllAsync<CustomWord>(
    `SELECT id, word, say_as AS sayAs FROM vocab_words
     WHERE language = '' AND deleted_at IS NULL ORDER BY lower_case`,
    []
  )
}

/** A word that is there already keeps its spelling, and its "say it as" if it has one. */
export function mergeCustomWords(db: Db, words: WordDraft[]) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO vocab_words (source, language, word, lower_case, say_as) VALUES ${values}
       ON CONFLICT (language, lower_case) WHERE deleted_at IS NULL
       DO UPDATE SET say_as = coalesce(say_as, excluded.say_as)`,
    words.map(({ word, sayAs }) => ['custom', '', word, lowerCase(word), sayAs ?? null])
  )
}

export async function updateCustomWord(db: Db, { id, word, sayAs }: CustomWord) {
  await db.runAsync('UPDATE vocab_words SET word = ?, lower_case = ?, say_as = ? WHERE id = ?', [
    word,
    lowerCase(word),
    sayAs,
    id,
  ])
}

export const deletedCustomWords = {
  ...deletedRows('vocab_words', 'word'),
  /** The same word may have been added again in the meantime. */
  async undelete(db: Db, id: string) {
    const words = await db.getAllAsync<WordDraft>(
      'SELECT word, say_as AS sayAs FROM vocab_words WHERE id = ?',
      [id]
    )
    await db.runAsync('DELETE FROM vocab_words WHERE id = ?', [id])
    await mergeCustomWords(db, words)
  },
}

/** Recently deleted stays. */
export async function deleteCustomWords(db: Db) {
  await db.runAsync("DELETE FROM vocab_words WHERE source = 'custom' AND deleted_at IS NULL", [])
}
