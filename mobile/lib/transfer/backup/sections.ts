import { z } from 'zod'
import { deleteCustomWords, listCustomWords, mergeCustomWords } from '@/db/custom-words'
import type { Db } from '@/db/database'
import {
  learnedMessageRowSchema,
  listAllLearnedMessages,
  mergeLearnedMessages,
} from '@/db/learned-messages'
import {
  deleteAllLearnedWords,
  learnedWordRowSchema,
  listLearnedWords,
  mergeLearnedWords,
} from '@/db/learned-words'
import { deleteAllNGrams, listNGrams, mergeNGrams, ngramRowSchema } from '@/db/ngrams'
import { listNotes, makeWayForNotes, writeNotes } from '@/db/notes'
import { makeWayForPhrases, listPhrases, writePhrases } from '@/db/phrases'
import { listQuickPhrases, makeWayForQuickPhrases, writeQuickPhrases } from '@/db/quick-phrases'
import { deleteAllRecordings, listRecordings, writeRecordings } from '@/db/recordings'
import { deleteAllPages, listPages, writePages } from '@/db/symbol-pages'
import { deleteAllTiles, listTiles, writeTiles } from '@/db/symbol-tiles'
import { insertUtterances, listUtterances } from '@/db/utterances'
import { phraseSchema } from '@/lib/favourites/phrase'
import { quickPhraseRowSchema } from '@/lib/favourites/quick-phrase'
import { noteSchema } from '@/lib/notes/note'
import { wordDraftSchema } from '@/lib/prediction/custom-word'
import { type Language, LANGUAGES } from '@/lib/profile'
import { recordingSchema } from '@/lib/recordings/recording'
import { pageSchema, tileSchema } from '@/lib/symbols/tile'

/** Few enough that one part is written, checked or stored without holding up the pointer. */
export const ROWS_PER_PART = 500

export type Section<Row> = {
  row: z.ZodType<Row>
  read(db: Db, take: (rows: unknown[]) => Promise<void>): Promise<void>
  /** Adds to what is there. Writing the same rows again changes nothing. */
  write(tx: Db, rows: Row[]): Promise<void>
  /** Makes way for these rows on Replace. A section without it is only ever added to. */
  clear?(tx: Db, rows: NoInfer<Row>[]): Promise<void>
  /** It tells what was said, so it leaves the device only on request. */
  isHistory?: true
}

/** Each table of the user's own work. One that is listed here is exported, restored and gone back to. */
export const SECTIONS = {
  phrases: section({
    row: phraseSchema,
    read: atOnce(listPhrases),
    write: writePhrases,
    clear: makeWayForPhrases,
  }),
  quickPhrases: section({
    row: quickPhraseRowSchema,
    read: atOnce(listQuickPhrases),
    write: writeQuickPhrases,
    clear: makeWayForQuickPhrases,
  }),
  notes: section({
    row: noteSchema,
    read: atOnce(listNotes),
    write: writeNotes,
    clear: makeWayForNotes,
  }),
  words: section({
    row: wordDraftSchema,
    read: atOnce(listCustomWords),
    write: mergeCustomWords,
    clear: deleteCustomWords,
  }),
  learnedWords: section({
    row: learnedWordRowSchema,
    read: inEveryLanguage(listLearnedWords),
    write: mergeLearnedWords,
    clear: deleteAllLearnedWords,
  }),
  ngrams: section({
    row: ngramRowSchema,
    read: inEveryLanguage(listNGrams),
    write: mergeNGrams,
    clear: deleteAllNGrams,
  }),
  learnedMessages: section({
    row: learnedMessageRowSchema,
    read: atOnce(listAllLearnedMessages),
    write: mergeLearnedMessages,
    isHistory: true,
  }),
  pages: section({
    row: pageSchema,
    read: atOnce(listPages),
    write: writePages,
    clear: deleteAllPages,
  }),
  tiles: section({
    row: tileSchema,
    read: atOnce(listTiles),
    write: writeTiles,
    clear: deleteAllTiles,
  }),
  recordings: section({
    row: recordingSchema,
    read: atOnce(listRecordings),
    write: writeRecordings,
    clear: deleteAllRecordings,
  }),
  history: section({
    row: z.object({
      id: z.string().min(1),
      text: z.string(),
      spokenAt: z.int(),
      wasOffline: z.boolean(),
    }),
    read: atOnce(async (db) => (await listUtterances(db)).reverse()),
    write: insertUtterances,
    isHistory: true,
  }),
}

export type SectionName = keyof typeof SECTIONS

export type Sections = { [Name in SectionName]: z.infer<(typeof SECTIONS)[Name]['row']>[] }

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[]

export function inParts<Row>(rows: readonly Row[]) {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PART) }, (_, part) =>
    rows.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART)
  )
}

function section<Row>(definition: Section<Row>) {
  return definition
}

function atOnce(list: (db: Db) => Promise<unknown[]>): Section<unknown>['read'] {
  return async (db, take) => take(await list(db))
}

function inEveryLanguage<Row>(
  list: (db: Db, language: Language, limit: number, after?: Row) => Promise<Row[]>
): Section<unknown>['read'] {
  return async (db, take) => {
    for (const language of LANGUAGES) {
      let page: Row[] = []
      do {
        page = await list(db, language, ROWS_PER_PART, page[page.length - 1])
        await take(page.map((row) => ({ language, ...row })))
      } while (page.length === ROWS_PER_PART)
    }
  }
}
