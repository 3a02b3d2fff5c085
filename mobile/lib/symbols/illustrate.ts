import type { Picture } from './picture'
import { isStarter } from './starter/ids'
import { allTiles, type Vocabulary } from './vocabulary'

/** A run of a message's words that one picture stands for. `end` is an index into the message. */
export type Segment = { text: string; end: number; picture: Picture | null }

type PictureIndex = {
  pictures: Map<string, Picture>
  /** Every leading part of a key in `pictures`, so that a search knows when to stop. */
  openings: Set<string>
  things: Set<Picture>
}

const PUNCTUATION = /[.,;:!?¿¡…"“”„«»()]/g

const indexes = new WeakMap<Vocabulary, PictureIndex>()

/** Longest match from the left. `chosen` holds the pictures of tiles just selected, which win. */
export function illustrate(
  text: string,
  vocabulary: Vocabulary,
  chosen?: ReadonlyMap<string, Picture | null>
): Segment[] {
  const { pictures, openings } = indexOf(vocabulary)
  // French sets a space before some marks, and they belong to the word all the same.
  const words = [...text.matchAll(/\S+(\s+[?!:;»]+(?!\S))*/g)]
  const segments: Segment[] = []
  for (let first = 0; first < words.length;) {
    let match = { last: first, picture: null as Picture | null }
    let key = ''
    for (let last = first; last < words.length; last++) {
      key += (last === first ? '' : ' ') + wordsKey(words[last][0])
      const picture = chosen?.has(key) ? chosen.get(key) : pictures.get(key)
      if (picture !== undefined) match = { last, picture }
      if (!openings.has(key)) break
    }
    const end = words[match.last].index + words[match.last][0].length
    segments.push({ text: text.slice(words[first].index, end), end, picture: match.picture })
    first = match.last + 1
  }
  return segments
}

/** One symbol may have added several words, and they go together. */
export function withoutLastSegment(...[text, ...rest]: Parameters<typeof illustrate>) {
  const kept = illustrate(text, ...rest).at(-2)
  return kept ? `${text.slice(0, kept.end)} ` : ''
}

/** One picture for a whole phrase: the last thing that it names, or else its last known word. */
export function pictureForText(text: string, vocabulary: Vocabulary): Picture | null {
  const pictures = illustrate(text, vocabulary).flatMap(({ picture }) => picture ?? [])
  const { things } = indexOf(vocabulary)
  return pictures.filter((picture) => things.has(picture)).pop() ?? pictures.pop() ?? null
}

/** Whether its picture tells someone who cannot read what the text says: one tile, or a thing. */
export function isToldByItsPicture(text: string, vocabulary: Vocabulary) {
  const segments = illustrate(text, vocabulary)
  const last = segments.at(-1)?.picture
  return Boolean(last && (segments.length === 1 || indexOf(vocabulary).things.has(last)))
}

export function wordsKey(text: string) {
  return text.toLowerCase().replace(PUNCTUATION, '').replace(/’/g, "'").trim().replace(/\s+/g, ' ')
}

function indexOf(vocabulary: Vocabulary) {
  if (!indexes.has(vocabulary)) indexes.set(vocabulary, buildIndex(vocabulary))
  return indexes.get(vocabulary)!
}

/** The first claim to a text holds: the user's own tiles before the starter's, speech before labels. */
function buildIndex(vocabulary: Vocabulary): PictureIndex {
  const index: PictureIndex = { pictures: new Map(), openings: new Set(), things: new Set() }
  const tiles = allTiles(vocabulary).filter((tile) => tile.spokenText !== '' && !tile.action)
  const own = tiles.filter((tile) => !isStarter(tile.id) || tile.picture?.startsWith('photo:'))
  for (const group of [own, tiles.filter((tile) => isStarter(tile.id))]) {
    for (const field of ['spokenText', 'label'] as const) {
      for (const tile of group) {
        if (!tile.picture) continue
        const key = wordsKey(tile[field])
        if (key === '' || index.pictures.has(key)) continue
        index.pictures.set(key, tile.picture)
        if (tile.wordClass === 'thing') index.things.add(tile.picture)
        for (const space of key.matchAll(/ /g)) index.openings.add(key.slice(0, space.index))
      }
    }
  }
  return index
}
