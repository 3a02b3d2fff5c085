import { listCustomWords } from '@/db/custom-words'
import type { Db } from '@/db/database'
import { listAllLearnedMessages } from '@/db/learned-messages'
import { listLearnedWords } from '@/db/learned-words'
import { listNGrams } from '@/db/ngrams'
import { listPhrases } from '@/db/phrases'
import { listPages } from '@/db/symbol-pages'
import { listTiles } from '@/db/symbol-tiles'
import { listUtterances } from '@/db/utterances'
import { type Language, LANGUAGES } from '@/lib/profile'
import { photosUsedBy, type Tile } from '@/lib/symbols/tile'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import type { UserFiles } from '@/lib/user-files'
import { ROWS_PER_PART, type Sections } from './format'

export async function gatherSections(db: Db, withHistory: boolean, job: Job): Promise<Sections> {
  return {
    phrases: await listPhrases(db),
    words: (await listCustomWords(db)).map(({ word, sayAs }) => ({ word, sayAs })),
    learnedWords: await inEveryLanguage(db, listLearnedWords, job),
    ngrams: await inEveryLanguage(db, listNGrams, job),
    pages: await listPages(db),
    tiles: await listTiles(db),
    // Prediction's whole messages tell as much as the history does.
    learnedMessages: withHistory ? await listAllLearnedMessages(db) : [],
    history: withHistory ? (await listUtterances(db)).reverse() : [],
  }
}

export async function gatherPhotos(photos: UserFiles, tiles: Tile[], job: Job) {
  const found = new Map<string, Uint8Array>()
  await forEachPaced([...photosUsedBy(tiles)], job, async (path) => {
    const bytes = await photos.read(path)
    if (bytes) found.set(path, bytes)
  })
  return found
}

type ListAfter<Row> = (db: Db, language: Language, limit: number, after?: Row) => Promise<Row[]>

async function inEveryLanguage<Row>(db: Db, list: ListAfter<Row>, job: Job) {
  const rows: (Row & { language: Language })[] = []
  for (const language of LANGUAGES) {
    let page: Row[] = []
    do {
      page = await list(db, language, ROWS_PER_PART, page[page.length - 1])
      rows.push(...page.map((row) => ({ language, ...row })))
      await job.advance(0)
    } while (page.length === ROWS_PER_PART)
  }
  return rows
}
