import { z } from 'zod'
import { lowerCase } from '@/lib/prediction/text'
import { type LearnedWord, LONGEST_LEARNED_WORD } from '@/lib/prediction/usage-counts'
import { type Language, LANGUAGES } from '@/lib/profile'
import { type Db, writeRows } from './database'

export const learnedWordRowSchema = z.object({
  language: z.enum(LANGUAGES),
  // Lower case can be longer than what was written: "İ" becomes two characters.
  word: z
    .string()
    .min(1)
    .max(2 * LONGEST_LEARNED_WORD),
  frequency: z.int().positive(),
  lastUsedAt: z.int(),
})

export type LearnedWordRow = z.infer<typeof learnedWordRowSchema>

/** The words that contain `sought`, the last spoken first. */
export function findLearnedWords(db: Db, language: Language, sought: string) {
  return db.getAllAsync<LearnedWord>(
    `SELECT word, frequency, last_used_at AS lastUsedAt FROM vocab_words
     WHERE language = ? AND instr(lower_case, ?) AND deleted_at IS NULL
     ORDER BY last_used_at DESC, lower_case`,
    [language, lowerCase(sought)]
  )
}

/** The page that follows `after`, in alphabetical order. */
export function listLearnedWords(db: Db, language: Language, limit: number, after?: LearnedWord) {
  return db.getAllAsync<LearnedWord>(
    `SELECT word, frequency, last_used_at AS lastUsedAt FROM vocab_words
     WHERE language = ? AND lower_case > ? AND deleted_at IS NULL ORDER BY lower_case LIMIT ?`,
    [language, lowerCase(after?.word ?? ''), limit]
  )
}

export function addLearnedWords(db: Db, rows: LearnedWordRow[]) {
  return write(db, rows, 'frequency + excluded.frequency')
}

/** Keeps the higher count, so merging the same rows again changes nothing. */
export function mergeLearnedWords(db: Db, rows: LearnedWordRow[]) {
  return write(db, rows, 'max(frequency, excluded.frequency)')
}

export async function deleteLearnedWord(db: Db, language: Language, word: string) {
  await db.runAsync(
    'DELETE FROM vocab_words WHERE language = ? AND lower_case = ? AND deleted_at IS NULL',
    [language, lowerCase(word)]
  )
}

export async function deleteAllLearnedWords(db: Db) {
  await db.runAsync("DELETE FROM vocab_words WHERE source = 'learned'", [])
}

function write(db: Db, rows: LearnedWordRow[], newFrequency: string) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO vocab_words (source, language, word, lower_case, frequency, last_used_at)
       VALUES ${values}
       ON CONFLICT (language, lower_case) WHERE deleted_at IS NULL DO UPDATE SET
         word = iif(excluded.word = lower_case, word, excluded.word),
         frequency = ${newFrequency},
         last_used_at = max(last_used_at, excluded.last_used_at)`,
    rows.map(({ language, word, frequency, lastUsedAt }) => [
      'learned',
      language,
      word,
      lowerCase(word),
      frequency,
      lastUsedAt,
    ])
  )
}
