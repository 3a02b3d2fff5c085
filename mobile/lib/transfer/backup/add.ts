import { duplicateKey, type Phrase, phrasesToAdd } from '@/lib/favourites/phrase'
import { notesToAdd } from '@/lib/notes/note'
import { lowerCase } from '@/lib/prediction/text'
import { newerRecordings, withReplaced } from '@/lib/recordings/recording'
import { pagesNeededBy, revivePages } from '@/lib/symbols/deletion'
import { createLibrary } from '@/lib/symbols/library'
import type { Page, PageSet, Tile } from '@/lib/symbols/tile'
import { buildVocabulary, byId, leadsNowhere } from '@/lib/symbols/vocabulary'
import { withoutDeleted } from './format'
import type { Sections } from './sections'

export type Context = { starter: PageSet; now: number; newId(): string }

/**
 * The rows that Add writes. What is missing here comes in, the newer of two versions wins, and
 * nothing here is deleted or pushed aside. A second time changes nothing.
 */
export function rowsToAdd(held: Sections, backup: Sections, context: Context): Sections {
  return {
    ...backup,
    phrases: newerPhrases(held.phrases, backup.phrases, context),
    quickPhrases: newerQuickPhrases(held.quickPhrases, backup.quickPhrases),
    notes: notesToAdd(held.notes, backup.notes, context.newId),
    words: newWords(held.words, backup.words),
    recordings: withReplaced(
      held.recordings,
      newerRecordings(held.recordings, backup.recordings),
      context.now
    ),
    ...newerSymbols(held, backup, context),
  }
}

function newerPhrases(held: Phrase[], incoming: Phrase[], { newId }: Context) {
  const own = byId(held)
  const keys = new Map(held.map((phrase) => [duplicateKey(phrase), phrase.id]))
  const revised: Phrase[] = []
  const others: Phrase[] = []
  for (const phrase of incoming) {
    const mine = own.get(phrase.id)
    if (mine && mine.updatedAt >= phrase.updatedAt) continue
    // Where each device has given it another text, both texts are kept.
    const mayRevise = mine && (mine.text === phrase.text || mine.updatedAt === mine.createdAt)
    if (mayRevise && (keys.get(duplicateKey(phrase)) ?? phrase.id) === phrase.id) {
      revised.push({ ...phrase, useCount: Math.max(phrase.useCount, mine.useCount) })
    } else others.push(phrase)
  }
  return [...revised, ...phrasesToAdd([...byId([...held, ...revised]).values()], others, newId)]
}

function newerQuickPhrases(held: Sections['quickPhrases'], incoming: Sections['quickPhrases']) {
  const own = byId(held)
  return incoming.filter(({ id, updatedAt }) => updatedAt > (own.get(id)?.updatedAt ?? -1))
}

function newWords(held: Sections['words'], incoming: Sections['words']) {
  const own = new Map(held.map((each) => [lowerCase(each.word), each]))
  return incoming.flatMap((each) => {
    const mine = own.get(lowerCase(each.word))
    if (!mine) return each
    return each.sayAs && !mine.sayAs ? { ...mine, sayAs: each.sayAs } : []
  })
}

function newerSymbols(held: PageSet, backup: PageSet, { starter, now, newId }: Context): PageSet {
  const library = createLibrary(starter, held)
  const [ownPages, ownTiles] = [byId(held.pages), byId(held.tiles)]
  const theirGrids = buildVocabulary(starter, { pages: backup.pages, tiles: [] }).vocabulary.grids
  const incoming = withoutDeleted(backup)
  const inSight = incoming.tiles.filter((tile) => !leadsNowhere(tile, theirGrids))

  const tiles = inSight.flatMap((tile) => newer(tile, ownTiles.get(tile.id)))
  const start = library.page(library.vocabulary.startId)!
  const pages = incoming.pages
    .flatMap((page) => newer(page, ownPages.get(page.id)))
    .map((page) => ({
      ...page,
      opensFirst: start.opensFirst ? page.id === start.id : page.opensFirst,
    }))
  const needed = [...pages.map(({ id }) => id), ...pagesNeededBy([...inSight, ...tiles])]

  const overwritten = tiles.flatMap((tile) => {
    const own = ownTiles.get(tile.id)
    if (own?.deletedAt !== null || !losesWork(own, tile)) return []
    return { ...library.tile(own.id)!, id: newId(), followsLanguage: false, deletedAt: now }
  })
  return library.prepare({
    pages: [...byId([...revivePages(library, needed), ...pages]).values()],
    tiles: [...tiles, ...overwritten],
  }).rows
}

/** Nothing when the row here stays. One that was deleted here returns, in its newer version. */
function newer<Row extends Page | Tile>(row: Row, own: Row | undefined): Row[] {
  if (!own || row.updatedAt > own.updatedAt) return [row]
  if (own.deletedAt === null) return []
  return [own.updatedAt > row.updatedAt ? undeleted(own) : row]
}

function losesWork(own: Tile, other: Tile) {
  const otherWords = own.label !== other.label || own.spokenText !== other.spokenText
  return own.picture !== other.picture || (otherWords && !own.followsLanguage)
}

function undeleted<Row extends Page | Tile>(row: Row): Row {
  return { ...row, deletedAt: null, ...('deletedWith' in row && { deletedWith: null }) }
}
