import type { Span } from '@/lib/message/spans'
import type { Picture } from './picture'
import { isStarter } from './starter/ids'
import { allTiles, type Vocabulary } from './vocabulary'

/** A run of a message's words that one picture stands for. `start` is an index into the message. */
export type Segment = { text: string; start: number; picture: Picture | null }

type PictureIndex = {
  pictures: Map<string, Picture>
  /** Every leading part of a key in `pictures`, so that a search knows when to stop. */
  openings: Set<string>
  things: Set<Picture>
  tilePictures: Map<string | undefined, Picture | null>
}

const PUNCTUATION = /[.,;:!?¿¡…"“”„«»()]/g
/** French sets a space before these. Unless chosen alone, they belong to the word all the same. */
const SPACED_MARKS = /^[?!:;»]+$/

const indexes = new WeakMap<Vocabulary, PictureIndex>()

/**
 * A tile's words keep that tile's picture. Any others take the longest match from the left, within
 * what one selection wrote or what was typed between two. Words before `from` are left out.
 */
export function illustrate(
  { text, spans = [] }: { text: string; spans?: readonly Span[] },
  vocabulary: Vocabulary,
  from = 0
): Segment[] {
  const { tilePictures } = indexOf(vocabulary)
  return runsOf(text, spans, from).flatMap(({ span, words }) => {
    const picture = tilePictures.get(span?.tileId)
    if (picture === undefined) return matchWords(text, words, vocabulary)
    return segmentOf(text, words[0], words[words.length - 1], picture)
  })
}

/** The words of a text, parted wherever a span starts or ends. */
function runsOf(text: string, spans: readonly Span[], from: number) {
  const runs: { span: Span | undefined; words: Span[] }[] = []
  let next = 0
  for (const match of text.slice(from).matchAll(/\S+/g)) {
    const word = { start: from + match.index, end: from + match.index + match[0].length }
    while (next < spans.length && spans[next].end <= word.start) next++
    const span = next < spans.length && spans[next].start < word.end ? spans[next] : undefined
    const run = runs.at(-1)
    const closesAWord = SPACED_MARKS.test(match[0]) && span?.start !== word.start
    if (run && closesAWord) run.words[run.words.length - 1].end = word.end
    else if (run && run.span === span) run.words.push(word)
    else runs.push({ span, words: [word] })
  }
  return runs
}

function matchWords(text: string, words: Span[], vocabulary: Vocabulary) {
  const { pictures, openings } = indexOf(vocabulary)
  const segments: Segment[] = []
  for (let first = 0; first < words.length;) {
    let match = { last: first, picture: null as Picture | null }
    let key = ''
    for (let last = first; last < words.length; last++) {
      key += (last === first ? '' : ' ') + wordsKey(text.slice(words[last].start, words[last].end))
      const picture = pictures.get(key)
      if (picture) match = { last, picture }
      if (!openings.has(key)) break
    }
    segments.push(segmentOf(text, words[first], words[match.last], match.picture))
    first = match.last + 1
  }
  return segments
}

function segmentOf(text: string, { start }: Span, { end }: Span, picture: Picture | null): Segment {
  return { text: text.slice(start, end), start, picture }
}

/** One picture for a whole phrase: the last thing that it names, or else its last known word. */
export function pictureForText(text: string, vocabulary: Vocabulary): Picture | null {
  const pictures = illustrate({ text }, vocabulary).flatMap(({ picture }) => picture ?? [])
  const { things } = indexOf(vocabulary)
  return pictures.filter((picture) => things.has(picture)).pop() ?? pictures.pop() ?? null
}

/** Whether its picture tells someone who cannot read what the text says: one tile, or a thing. */
export function isToldByItsPicture(text: string, vocabulary: Vocabulary) {
  const segments = illustrate({ text }, vocabulary)
  const last = segments.at(-1)?.picture
  return Boolean(last && (segments.length === 1 || indexOf(vocabulary).things.has(last)))
}

function wordsKey(text: string) {
  return text.toLowerCase().replace(PUNCTUATION, '').replace(/’/g, "'").trim().replace(/\s+/g, ' ')
}

function indexOf(vocabulary: Vocabulary) {
  if (!indexes.has(vocabulary)) indexes.set(vocabulary, buildIndex(vocabulary))
  return indexes.get(vocabulary)!
}

/** The first claim to a text holds: the user's own tiles before the starter's, speech before labels. */
function buildIndex(vocabulary: Vocabulary): PictureIndex {
  const tiles = allTiles(vocabulary).filter((tile) => tile.spokenText !== '' && !tile.action)
  const index: PictureIndex = {
    pictures: new Map(),
    openings: new Set(),
    things: new Set(),
    tilePictures: new Map(tiles.map(({ id, picture }) => [id, picture])),
  }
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
