import { lowerCase, mentions } from '@/lib/prediction/text'
import type { Language } from '@/lib/profile'
import { type Db, writeRows } from './database'
import { deleteAllLearnedMessages } from './learned-messages'
import { deleteAllLearnedWords, deleteLearnedWord, findLearnedWords } from './learned-words'
import { deleteAllNGrams, deleteNGramsWith } from './ngrams'
import { deleteUtterances } from './utterances'

export type Erasure =
  | { of: 'history' | 'learning'; word?: undefined }
  | { of: 'word'; word: string; language: Language }

/** The device values that hold unsent text. */
export const DRAFT_NAMES = { message: 'draft', fields: 'fieldDrafts' }

/** The start of a long text narrows a search enough. */
const LONGEST_PATTERN = 100

/** The words of a row, in each table that holds past messages. */
const PAST_TEXTS = {
  utterances: 'text',
  learned_messages: 'text',
  assistant_exchanges: "request_text || ' ' || ifnull(reply_text, '')",
}

/** A draft goes whole. Its store then writes back whatever may stay. */
export async function eraseWords(db: Db, erasure: Erasure) {
  await db.runAsync('DELETE FROM device_values WHERE name IN (?, ?) AND value LIKE ?', [
    ...Object.values(DRAFT_NAMES),
    loosePattern(erasure.word ?? ''),
  ])
  if (erasure.of === 'word') return forgetWord(db, erasure.language, erasure.word)
  await deleteAllLearnedMessages(db)
  if (erasure.of === 'history') return deleteUtterances(db)
  await deleteAllLearnedWords(db)
  await deleteAllNGrams(db)
}

async function forgetWord(db: Db, language: Language, sought: string) {
  for (const { word } of await findLearnedWords(db, language, sought)) {
    if (!mentions(word, sought)) continue
    await deleteLearnedWord(db, language, word)
    await deleteNGramsWith(db, language, word)
  }
  for (const [table, text] of Object.entries(PAST_TEXTS)) {
    await deleteRowsWith(db, table, text, sought, (found) => mentions(found, sought))
  }
}

/** Of the rows whose `text` may hold `sought`, deletes those that match, and gives their number. */
export async function deleteRowsWith(
  db: Db,
  table: string,
  text: string,
  sought: string,
  matches: (found: string) => boolean
) {
  const rows = await db.getAllAsync<{ place: number; found: string }>(
    `SELECT rowid AS place, ${text} AS found FROM ${table} WHERE ${text} LIKE ?`,
    [loosePattern(sought.slice(0, LONGEST_PATTERN))]
  )
  const places = rows.filter(({ found }) => matches(found)).map(({ place }) => [place])
  await writeRows(db, (values) => `DELETE FROM ${table} WHERE rowid IN (VALUES ${values})`, places)
  return places.length
}

/** LIKE ignores the case of plain letters only, so any other character may be anything. */
function loosePattern(word: string) {
  return `%${lowerCase(word).replace(/[^a-z0-9]+/g, '%')}%`
}
