import { mergeCustomWords } from '@/db/custom-words'
import type { Db } from '@/db/database'
import { mergeLearnedMessages } from '@/db/learned-messages'
import { mergeLearnedWords } from '@/db/learned-words'
import { mergeNGrams } from '@/db/ngrams'
import { listPhrases, writePhrases } from '@/db/phrases'
import { listPages, writePages } from '@/db/symbol-pages'
import { listTiles, writeTiles } from '@/db/symbol-tiles'
import { insertUtterances } from '@/db/utterances'
import { phrasesToAdd } from '@/lib/favourites/phrase'
import type { Page, PageSet, Tile } from '@/lib/symbols/tile'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'
import { inParts, type Sections } from './format'

type Stamps = { newId(): string; now: number }

/** Adds a backup to what the device holds. Nothing is lost, and a second time changes nothing. */
export async function mergeSections(tx: Db, backup: Sections, { newId, now }: Stamps, job: Job) {
  const held = { pages: await listPages(tx), tiles: await listTiles(tx) }
  const { pages, tiles } = symbolsToWrite(held, backup, { newId, now })
  const steps = <Row>(write: (db: Db, rows: Row[]) => Promise<void>, rows: Row[]) =>
    inParts(rows).map((part) => () => write(tx, part))

  await forEachPaced(
    [
      ...steps(writePhrases, phrasesToAdd(await listPhrases(tx), backup.phrases, newId)),
      ...steps(mergeCustomWords, backup.words),
      ...steps(mergeLearnedWords, backup.learnedWords),
      ...steps(mergeNGrams, backup.ngrams),
      ...steps(mergeLearnedMessages, backup.learnedMessages),
      ...steps(writePages, pages),
      ...steps(writeTiles, tiles),
      ...steps(insertUtterances, backup.history),
    ],
    job,
    (step) => step()
  )
}

/** The backup's version wins, but never deletes what the device has since made its own. */
function symbolsToWrite(held: PageSet, backup: PageSet, { newId, now }: Stamps): PageSet {
  const inUse = new Set([
    ...held.pages.map((page) => page.id),
    ...held.tiles.flatMap((tile) => [tile.id, tile.pageId]),
  ])
  const applies = (row: Page | Tile) => row.deletedAt === null || !inUse.has(row.id)
  const pages = backup.pages.filter(applies)
  const tiles = backup.tiles.filter(applies)

  const formerStart = pages.some((page) => page.opensFirst)
    ? held.pages.filter((page) => page.opensFirst).map((page) => ({ ...page, opensFirst: false }))
    : []
  const incoming = new Map(tiles.map((tile) => [tile.id, tile]))
  const overwritten = held.tiles
    .filter((tile) => tile.deletedAt === null && differs(tile, incoming.get(tile.id) ?? tile))
    .map((tile) => ({ ...tile, id: newId(), followsLanguage: false, deletedAt: now }))
  return { pages: [...formerStart, ...pages], tiles: [...tiles, ...overwritten] }
}

function differs(own: Tile, other: Tile) {
  const otherWords = own.label !== other.label || own.spokenText !== other.spokenText
  return own.picture !== other.picture || (otherWords && !own.followsLanguage)
}
