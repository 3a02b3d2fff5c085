import { negates } from '@/lib/message/negation'
import type { Span } from '@/lib/message/spans'
import type { Picture } from './picture'
import { pictureIndex, type PictureIndex, wordsKey } from './picture-index'
import type { Vocabulary } from './vocabulary'

/** A run of a message's words that one picture stands for. `start` is an index into the message. */
export type Segment = {
  text: string
  start: number
  picture: Picture | null
  /** That of a second tile in the same words. */
  joined?: Picture
}

/** French sets a space before these. Unless chosen alone, they belong to the word all the same. */
const SPACED_MARKS = /^[?!:;»]+$/

/** Names of things that mean something else in many a sentence: "come back", "j'ai été". */
const OTHER_MEANINGS = new Set(
  `back bear bottom dress hand head lift light park present slide train work
   bill bug day end face group letter match night place power race rock second space time
   calle cocina cara cuenta este estado lista regalo sonda trabajo vestido
   été est ferme glace lit livre montre porte souris
   arm essen blasen decke laden spiel`.split(/\s+/)
)

/**
 * A tile's words keep that tile's picture. Any others take the longest match from the left, within
 * what one selection wrote or what was typed between two. Words before `from` are left out.
 */
export function illustrate(
  { text, spans = [] }: { text: string; spans?: readonly Span[] },
  vocabulary: Vocabulary,
  from = 0
): Segment[] {
  const index = pictureIndex(vocabulary)
  return runsOf(text, spans, from).flatMap(({ span, words }) => {
    const picture = index.tilePictures.get(span?.tileId)
    if (picture === undefined) return matchWords(text, words, index)
    const second = index.tilePictures.get(span?.joinedTileId) ?? null
    const segment = segmentOf(text, words[0], words[words.length - 1], picture ?? second)
    return picture && second ? { ...segment, joined: second } : segment
  })
}

/** A picture of what a whole phrase means, or none. */
export function pictureForText(text: string, vocabulary: Vocabulary): Picture | null {
  const index = pictureIndex(vocabulary)
  return tellingSegment(segmentsOf(text, index), index)?.picture ?? null
}

const SHORT_PHRASE = { characters: 60, pictures: 5 }

/**
 * The row of pictures that a short phrase had as a message. There is none if more than one word, or
 * the last, would be missing from it. A denial is never left out.
 */
export function picturesForPhrase(text: string, vocabulary: Vocabulary): Picture[] {
  if (text.length > SHORT_PHRASE.characters) return []
  const all = segmentsOf(text, pictureIndex(vocabulary)).map(
    (segment) => segment.picture ?? (negates(segment.text) ? 'drawing:not' : null)
  )
  const shown = all.filter((picture) => picture !== null)
  const isWhole = all.at(-1) && all.length - shown.length <= 1
  return isWhole && shown.length <= SHORT_PHRASE.pictures ? shown : []
}

/**
 * The tile whose picture tells someone who cannot read what a suggestion says: it says all of it,
 * or names the thing that it ends with. There is none for words that a supporter has hidden.
 */
export function tileForSuggestion(text: string, index: PictureIndex) {
  const segments = segmentsOf(text, index)
  const telling = tellingSegment(segments, index)
  if (!telling || telling !== segments.at(-1)) return undefined
  const hidden = [{ text }, ...segments].some((part) => index.hidden.has(wordsKey(part.text)))
  return hidden ? undefined : index.tiles.get(wordsKey(telling.text))
}

/** The only segment, or else the only thing that is named, unless the phrase denies it. */
function tellingSegment(segments: Segment[], { tiles }: PictureIndex) {
  if (segments.length === 1) return segments[0]
  const things = segments.filter(({ text }) => tiles.get(wordsKey(text))?.wordClass === 'thing')
  if (things.length !== 1 || OTHER_MEANINGS.has(wordsKey(things[0].text))) return undefined
  return segments.some((other) => other !== things[0] && negates(other.text))
    ? undefined
    : things[0]
}

function segmentsOf(text: string, index: PictureIndex) {
  return runsOf(text, [], 0).flatMap(({ words }) => matchWords(text, words, index))
}

/** The words of a text, parted wherever a span starts or ends. */
function runsOf(text: string, spans: readonly Span[], from: number) {
  const runs: { span: Span | undefined; words: Span[] }[] = []
  let next = 0
  for (const word of wordsOf(text, spans, from)) {
    while (next < spans.length && spans[next].end <= word.start) next++
    const span = next < spans.length && spans[next].start < word.end ? spans[next] : undefined
    const run = runs.at(-1)
    const closesAWord =
      SPACED_MARKS.test(text.slice(word.start, word.end)) && span?.start !== word.start
    if (run && closesAWord) run.words[run.words.length - 1].end = word.end
    else if (run && run.span === span) run.words.push(word)
    else runs.push({ span, words: [word] })
  }
  return runs
}

/** Two tiles with no space between them, such as "cat" and "?", are still two. */
function wordsOf(text: string, spans: readonly Span[], from: number) {
  const joints = spans
    .filter((span, at) => spans[at - 1]?.end === span.start)
    .map(({ start }) => start)
  return [...text.slice(from).matchAll(/\S+/g)].flatMap((match): Span[] => {
    const [first, end] = [from + match.index, from + match.index + match[0].length]
    const starts = [first, ...joints.filter((joint) => joint > first && joint < end)]
    return starts.map((start, at) => ({ start, end: starts[at + 1] ?? end }))
  })
}

function matchWords(text: string, words: Span[], { tiles, openings }: PictureIndex) {
  const segments: Segment[] = []
  for (let first = 0; first < words.length;) {
    let match = { last: first, picture: null as Picture | null }
    let key = ''
    for (let last = first; last < words.length; last++) {
      key += (last === first ? '' : ' ') + wordsKey(text.slice(words[last].start, words[last].end))
      const picture = tiles.get(key)?.picture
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
