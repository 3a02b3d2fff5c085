import { lowerCase, phraseOf } from '@/lib/prediction/text'
import { countUsage } from '@/lib/prediction/usage-counts'
import type { Language } from '@/lib/profile'
import type { Db, SqlValue } from './database'
import { deleteRowsWith, DRAFT_NAMES } from './erasure'

/** With `since`, only the times that the texts were said from then on are taken back. */
export type Forgetting = { texts: string[]; language: Language; since?: number }

type Learned = { language: Language; count: number }

/** Letter case and punctuation make no other message. */
export function isSameMessage(a: string, b: string) {
  return (phraseOf(a).identity || a.trim()) === (phraseOf(b).identity || b.trim())
}

/** Takes back all that saying these texts stored. The draft goes too, since it may be one of them half typed. */
export async function forgetMessages(db: Db, { texts, language, since }: Forgetting) {
  await db.runAsync('DELETE FROM device_values WHERE name = ?', [DRAFT_NAMES.message])
  for (const text of texts) {
    const isIt = (other: string) => isSameMessage(other, text)
    const said = since ? `iif(spoken_at >= ${since}, text, NULL)` : 'text'
    const times = await deleteRowsWith(db, 'utterances', said, text, isIt)
    await deleteRowsWith(db, 'assistant_exchanges', 'request_text', text, isIt)
    for (const learned of await timesLearned(db, text, { language, count: times })) {
      await unlearn(
        db,
        text,
        learned.language,
        since ? Math.min(times, learned.count) : learned.count
      )
    }
  }
}

/** A message that is recalled whole has its own count, which leaves out times when learning was paused. */
async function timesLearned(db: Db, text: string, otherwise: Learned) {
  if (countUsage(text, 0).messages.length === 0) return [otherwise]
  return db.getAllAsync<Learned>('SELECT language, count FROM learned_messages WHERE words = ?', [
    phraseOf(text).identity,
  ])
}

async function unlearn(db: Db, text: string, language: Language, times: number) {
  async function lower(table: string, count: string, match: string, values: SqlValue[]) {
    const where = `WHERE language = ? AND ${match}`
    await db.runAsync(`DELETE FROM ${table} ${where} AND ${count} <= ?`, [
      language,
      ...values,
      times,
    ])
    await db.runAsync(`UPDATE ${table} SET ${count} = ${count} - ? ${where}`, [
      times,
      language,
      ...values,
    ])
  }

  if (times === 0) return
  const { words, ngrams } = countUsage(text, 0)
  await lower('learned_messages', 'count', 'words = ?', [phraseOf(text).identity])
  for (const { word } of words) {
    const match = "lower_case = ? AND source = 'learned' AND deleted_at IS NULL"
    await lower('vocab_words', 'frequency', match, [lowerCase(word)])
  }
  for (const { context, next } of ngrams) {
    await lower('ngrams', 'count', 'context = ? AND next = ?', [context, next])
  }
}
