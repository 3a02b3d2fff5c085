import { foldText } from '@glancewell/core/text'
import { type Lexicon, lexicons, type Sense } from './lexicon'
import { FACETS, type Meaning } from './words/meanings'

/** A folded word, number or mark, and where it stands in the text. */
export type Word = { word: string; from: number; to: number }

/** A word or a set phrase. One that nobody knows has no meanings. */
export type Token = Word & Sense & { key: string; before?: Token; after?: Token }

const PIECES =
  /\d+(?:[:.,]\d+)?|[ap]\.m\b\.?|°\s?[cf]\b|[\p{L}\p{M}]+(?:['’]t(?![\p{L}-]))?|(?<=\s)-(?=\d|$)|\S/giu
const MARKS = new Map<string, Meaning>([
  ...[...',;.!:?¿…'].map((mark): [string, Meaning] => [mark, 'break']),
  ['%', 'percent'],
  ['°', 'degrees'],
  ['&', 'and'],
  ['+', 'up'],
  ['-', 'down'],
])
const SHORTEST_COMPOUND = 7

export function wordsIn(text: string): Word[] {
  const words: Word[] = []
  for (const { 0: piece, index: from } of text.matchAll(PIECES)) {
    const to = from + piece.length
    const isHyphen = piece === '-' && !/^\s-(\d|$)/.test(text.slice(from - 1, to + 1))
    if (isHyphen || (!MARKS.has(piece) && /^\p{P}/u.test(piece))) continue
    const word = /^\p{L}/u.test(piece) ? foldText(piece).replace(/['’.]/g, '') : piece
    for (const part of splitCompound(word)) words.push({ word: part, from, to })
  }
  return words
}

/** "Küchenlicht" is a kitchen and a light. */
function splitCompound(word: string) {
  const { senses } = lexicons().nouns
  if (word.length < SHORTEST_COMPOUND || senses.has(word)) return [word]
  for (let cut = 3; cut < word.length - 3; cut++) {
    if (!senses.has(word.slice(cut))) continue
    const first = word.slice(0, cut)
    const noun = [first, first.replace(/[ns]$/, '')].find((form) => senses.has(form))
    if (noun) return [noun, word.slice(cut)]
  }
  return [word]
}

/** Takes the longest phrase at each place. `nouns` serves for what `lexicon` does not know. */
export function tokensOf(words: Word[], lexicon: Lexicon, nouns: Lexicon): Token[] {
  const tokens: Token[] = []
  for (let start = 0; start < words.length;) {
    let phrase = words[start].word
    let found = { phrase, end: start, sense: senseOfSign(phrase) }
    for (let end = start; ; phrase += `-${words[++end].word}`) {
      const sense = lexicon.senses.get(phrase) ?? nouns.senses.get(phrase)
      if (sense) found = { phrase, end, sense }
      const mayGoOn = lexicon.openings.has(phrase) || nouns.openings.has(phrase)
      if (!mayGoOn || end + 1 === words.length) break
    }
    const { means, key, value } = found.sense
    const before = tokens.at(-1)
    const token: Token = {
      word: found.phrase,
      from: words[start].from,
      to: words[found.end].to,
      key: key ?? (means.includes('number') ? String(value) : stemOf(found.phrase)),
      means,
      value,
      before,
    }
    if (before) before.after = token
    tokens.push(token)
    start = found.end + 1
  }
  return tokens
}

function senseOfSign(word: string): Sense {
  const mark = MARKS.get(word[0])
  if (mark) return { means: [mark] }
  if (!/^\d/.test(word)) return { means: [] }
  if (word.includes(':')) return { means: ['timeOfDay'] }
  return { means: ['number'], value: Number(word.replace(',', '.')) }
}

function stemOf(word: string) {
  return word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word
}

type Meanings = Meaning | readonly Meaning[]

/** Whether the token has the meaning, or any one of several. */
export function is(token: Token | undefined, meanings: Meanings) {
  if (!token) return false
  if (typeof meanings === 'string') return token.means.includes(meanings)
  return token.means.some((meaning) => meanings.includes(meaning))
}

export function has(tokens: Token[], meanings: Meanings) {
  return tokens.some((token) => is(token, meanings))
}

export function without(tokens: Token[], taken: Token[]) {
  return tokens.filter((token) => !taken.includes(token))
}

/** The tokens that have none of these meanings. */
export function besides(tokens: Token[], meanings: Meanings) {
  return tokens.filter((token) => !is(token, meanings))
}

/** "One", "un" and "ein" are articles too, and count only where no article could stand. */
export function isNumber(token: Token | undefined): token is Token & { value: number } {
  if (!token || !is(token, 'number')) return false
  if (!is(token, 'article') || is(token.after, ['percent', 'degrees'])) return true
  const endsPhrase = !token.after || is(token.after, ['break', 'polite'])
  return endsPhrase && is(token.before, ['to', 'by', 'at', 'channel', 'speed'])
}

/** Words that change no meaning. */
export const PADDING: readonly Meaning[] = [
  'filler',
  'article',
  'of',
  'to',
  'by',
  'at',
  'in',
  'for',
  'and',
  'polite',
  'break',
]

/** "Volume" names a setting, while "louder" and "speak" only imply one. */
export function namesSetting(token: Token | undefined) {
  return (
    is(token, FACETS) && !is(token, ['up', 'down', 'high', 'low', 'most', 'least', 'set', 'want'])
  )
}
