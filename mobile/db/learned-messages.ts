import { z } from 'zod'
import { lowerCase, splitWords } from '@/lib/prediction/text'
import { type LearnedMessage, LONGEST_RECALLED_MESSAGE } from '@/lib/prediction/usage-counts'
import { type Language, LANGUAGES } from '@/lib/profile'
import { type Db, writeRows } from './database'

export const learnedMessageRowSchema = z.object({
  language: z.enum(LANGUAGES),
  text: z.string().min(1).max(LONGEST_RECALLED_MESSAGE),
  count: z.int().positive(),
  lastUsedAt: z.int(),
})

export type LearnedMessageRow = z.infer<typeof learnedMessageRowSchema>

export function listAllLearnedMessages(db: Db) {
  return db.getAllAsync<LearnedMessageRow>(
    `SELECT language, text, count, last_used_at AS lastUsedAt FROM learned_messages
     ORDER BY language, words`,
    []
  )
}

/** Newest first. */
export function listLearnedMessages(db: Db, language: Language, limit: number, offset: number) {
  return db.getAllAsync<LearnedMessage>(
    `SELECT text, count, last_used_at AS lastUsedAt FROM learned_messages
     WHERE language = ? ORDER BY last_used_at DESC LIMIT ? OFFSET ?`,
    [language, limit, offset]
  )
}

export function addLearnedMessages(db: Db, rows: LearnedMessageRow[]) {
  return write(db, rows, 'count + excluded.count')
}

/** Keeps the higher count, so merging the same rows again changes nothing. */
export function mergeLearnedMessages(db: Db, rows: LearnedMessageRow[]) {
  return write(db, rows, 'max(count, excluded.count)')
}

export async function deleteAllLearnedMessages(db: Db) {
  await db.runAsync('DELETE FROM learned_messages', [])
}

function write(db: Db, rows: LearnedMessageRow[], newCount: string) {
  return writeRows(
    db,
    (values) =>
      `INSERT INTO learned_messages (language, words, text, count, last_used_at) VALUES ${values}
       ON CONFLICT DO UPDATE SET text = excluded.text, count = ${newCount},
         last_used_at = max(last_used_at, excluded.last_used_at)`,
    rows.map(({ language, text, count, lastUsedAt }) => [
      language,
      splitWords(text).map(lowerCase).join(' '),
      text,
      count,
      lastUsedAt,
    ])
  )
}
