import { z } from 'zod'
import { lowerCase } from '@/lib/prediction/text'
import { LONGEST_LEARNED_WORD, type NGram } from '@/lib/prediction/usage-counts'
import { type Language, LANGUAGES } from '@/lib/profile'
import { type Db, writeRows } from './database'

const words = z
  .string()
  .min(1)
  .max(5 * LONGEST_LEARNED_WORD)

export const ngramRowSchema = z.object({
  language: z.enum(LANGUAGES),
  context: words,
  next: words,
  count: z.int().positive(),
})

export type NGramRow = z.infer<typeof ngramRowSchema>

/** The lowest count that no more than `most` rows are above. */
export async function findCountFloor(db: Db, language: Language, most: number) {
  for (let floor = 0; ; floor++) {
    const surplus = await db.getFirstAsync(
      'SELECT 1 FROM ngrams WHERE language = ? AND count > ? LIMIT 1 OFFSET ?',
      [language, floor, most]
    )
    if (!surplus) return floor
  }
}

/** The page that follows `after`, in alphabetical order, of those with a count above `floor`. */
export function listNGrams(db: Db, language: Language, limit: number, after?: NGram, floor = 0) {
  return db.getAllAsync<NGram>(
    `SELECT context, next, count FROM ngrams WHERE language = ? AND (context, next) > (?, ?)
     AND count > ? ORDER BY context, next LIMIT ?`,
    [language, after?.context ?? '', after?.next ?? '', floor, limit]
  )
}

export function addNGrams(db: Db, rows: NGramRow[]) {
  return write(db, rows, 'count + excluded.count')
}

/** Keeps the higher count, so merging the same rows again changes nothing. */
export function mergeNGrams(db: Db, rows: NGramRow[]) {
  return write(db, rows, 'max(count, excluded.count)')
}

export async function deleteNGramsWith(db: Db, language: Language, word: string) {
  await db.runAsync(
    "DELETE FROM ngrams WHERE language = ? AND instr(' ' || context || ' ' || next || ' ', ?)",
    [language, ` ${lowerCase(word)} `]
  )
}

export async function deleteAllNGrams(db: Db) {
  await db.runAsync('DELETE FROM ngrams', [])
}

function write(db: Db, rows: NGramRow[], newCount: string) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO ngrams (language, context, next, count) VALUES ${values}
       ON CONFLICT DO UPDATE SET count = ${newCount}`,
    rows.map(({ language, context, next, count }) => [language, context, next, count])
  )
}
