import { isBeginnerPage } from './first-words'
import { rootOfImport } from './imported-ids'
import type { Picture } from './picture'
import { isStarter, TOPICS_PAGE_ID } from './starter/ids'
import type { Tile } from './tile'
import { allTiles, type Vocabulary } from './vocabulary'

export type PictureIndex = {
  /** The tile whose picture stands for some words, by their key. */
  tiles: Map<string, Tile>
  /** Every leading part of a key in `tiles`, so that a search knows when to stop. */
  openings: Set<string>
  /** The keys of words that only hidden tiles say. */
  hidden: Set<string>
  tilePictures: Map<string | undefined, Picture | null>
}

const PUNCTUATION = /[.,;:!?¿¡…"“”„«»()]/g

/** These show "a bit" and "a lot" of pain, and of nothing else. */
const PAIN_SCALE = /^drawing:pain-(?:little|lot)$/

const indexes = new WeakMap<Vocabulary, Map<string | null, PictureIndex>>()

/** An imported set lends its pictures only while one of its pages is open, or if it opens first. */
export function pictureIndex(vocabulary: Vocabulary, openPageId = vocabulary.startId) {
  const set = rootOfImport(openPageId)
  const bySet = indexes.get(vocabulary) ?? new Map<string | null, PictureIndex>()
  const index = bySet.get(set) ?? buildIndex(vocabulary, set)
  indexes.set(vocabulary, bySet.set(set, index))
  return index
}

export function wordsKey(text: string) {
  return text.toLowerCase().replace(PUNCTUATION, '').replace(/’/g, "'").trim().replace(/\s+/g, ' ')
}

/** The first claim to a text holds: the user's own tiles before the starter's, speech before labels. */
function buildIndex(vocabulary: Vocabulary, set: string | null): PictureIndex {
  const speaking = allTiles(vocabulary).filter((tile) => tile.spokenText !== '' && !tile.action)
  const setOf = new Map([...vocabulary.grids.keys()].map((id) => [id, rootOfImport(id)]))
  const madeHere = speaking.filter(
    (tile) => setOf.get(tile.pageId) === null && !isBeginnerPage(tile.pageId)
  )
  const groups = [
    set ? speaking.filter((tile) => setOf.get(tile.pageId) === set) : [],
    madeHere.filter((tile) => !isStarter(tile.id) || tile.picture?.startsWith('photo:')),
    madeHere.filter((tile) => isStarter(tile.id)),
  ]
  const closed = hiddenPages(vocabulary)
  const isHidden = (tile: Tile) => tile.hidden || closed.has(tile.pageId)
  const index: PictureIndex = {
    tiles: new Map(),
    openings: new Set(),
    hidden: new Set(
      groups
        .flat()
        .filter(isHidden)
        .map((tile) => wordsKey(tile.spokenText))
    ),
    tilePictures: new Map(speaking.map(({ id, picture }) => [id, picture])),
  }
  for (const group of groups) {
    for (const field of ['spokenText', 'label'] as const) {
      for (const tile of group) {
        if (!tile.picture || isHidden(tile) || PAIN_SCALE.test(tile.picture)) continue
        if (field === 'label' && tile.label === tile.spokenText) continue
        const key = wordsKey(tile[field])
        if (field === 'spokenText') index.hidden.delete(key)
        if (key === '' || index.tiles.has(key)) continue
        index.tiles.set(key, tile)
        for (const space of key.matchAll(/ /g)) index.openings.add(key.slice(0, space.index))
      }
    }
  }
  return index
}

/** The pages that no tile in sight leads to. */
function hiddenPages({ grids, startId }: Vocabulary) {
  const reached = new Set([startId, TOPICS_PAGE_ID])
  for (const id of reached) {
    for (const { opensPageId, hidden } of grids.get(id)?.cells.values() ?? []) {
      if (opensPageId && !hidden) reached.add(opensPageId)
    }
  }
  return new Set([...grids.keys()].filter((id) => !reached.has(id)))
}
