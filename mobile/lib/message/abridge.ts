import { charactersOf } from '@/lib/utils/characters'
import { negates } from './negation'

const USUAL_LENGTH = 44
/** The words on each side of a telling one may take it this far. */
const LENGTH_WITH_CONTEXT = 56
const LONGEST_WORD = 40

/**
 * A long text in few words, for a tile or a suggestion. It keeps its two ends, and whatever would
 * mislead if left out. `others` are the texts that it could be taken for.
 */
export function abridge(text: string, others: readonly string[] = []) {
  if (!isLong(text)) return text
  const words = wordsOf(text).map(shortenWord)
  const telling = tellingPlaces(text, others)
  const kept = new Set([0, words.length - 1, ...telling])
  const shown = () =>
    words.flatMap((word, at) => (kept.has(at) ? word : kept.has(at - 1) ? '…' : [])).join(' ')

  function keepIfRoom(place: number, room: number) {
    if (kept.has(place)) return true
    const shortest = shown().length
    kept.add(place)
    const fits = shown().length <= Math.max(room, shortest)
    if (!fits) kept.delete(place)
    return fits
  }

  for (const offset of [1, -1]) {
    for (const place of telling) keepIfRoom(place + offset, LENGTH_WITH_CONTEXT)
  }
  let [startGrows, endGrows] = [true, true]
  for (let step = 1; step < words.length && (startGrows || endGrows); step++) {
    startGrows &&= keepIfRoom(step, USUAL_LENGTH)
    endGrows &&= keepIfRoom(words.length - 1 - step, USUAL_LENGTH)
  }
  return shown()
}

export function isLong(text: string) {
  return text.length > USUAL_LENGTH
}

/** Which words of a text are a negation, a number, or the first to differ from another text. */
export function tellingPlaces(text: string, others: readonly string[]) {
  const words = wordsOf(text)
  const places = new Set(words.flatMap((word, at) => (negates(word) || /\d/.test(word) ? at : [])))
  for (const other of others) {
    if (other === text) continue
    const theirs = wordsOf(other)
    const differing = words.flatMap((word, at) => (word === theirs[at] ? [] : at))
    // A capital or a comma early on must not stand in for a word that differs later.
    const inWording = differing.find((at) => bare(words[at]) !== bare(theirs[at] ?? ''))
    places.add(inWording ?? differing[0] ?? words.length - 1)
  }
  return [...places]
}

/** Without capitals, marks or spaces. */
export function bare(text: string) {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, '')
}

function wordsOf(text: string) {
  return text.trim().split(/\s+/)
}

function shortenWord(word: string) {
  if (word.length <= LONGEST_WORD) return word
  return `${charactersOf(word.slice(0, LONGEST_WORD)).slice(0, -1).join('')}…`
}
