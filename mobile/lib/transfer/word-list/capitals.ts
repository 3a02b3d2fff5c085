import { capitalise } from '@/lib/prediction/text'
import { type Job, mapPaced } from '@/lib/transfer/archive/job'
import { holdsForMost, type Line, startsWithCapital } from './lines'

/** How the language writes a word, as with "Haus" or "London". Undefined for one that it lacks. */
export type Speller = (word: string) => string | undefined

const WORD = /\p{L}[\p{L}\p{M}'’]*/gu
/** "I", and abbreviations such as "TV". */
const ALWAYS_CAPITALS = /^(i(?=$|['’])|[b-df-hj-np-tv-xz]{2,}$)/
const NEARLY_ALL = 0.75
const LINES_SAMPLED = 200

/**
 * A word is suggested as it was added, so capitals that are only the list's style would show in every
 * sentence. Undefined when the list has no such style, and false when its capitals look meant.
 */
export async function hasNeedlessCapitals(lines: Line[], job: Job, spell?: Speller) {
  const texts = lines.map(({ text }) => text).filter((text) => /[\p{Lu}\p{Ll}]/u.test(text))
  const nearlyAll = async (holds: (text: string) => boolean) =>
    texts.length > 0 &&
    (await mapPaced(texts, job, holds)).filter(Boolean).length >= texts.length * NEARLY_ALL
  if (await nearlyAll(isInCapitals)) return true
  if (!spell || texts.length < 3 || !(await nearlyAll(startsWithCapital))) return undefined
  return nearlyAll((text) => !startsWithCapital(spell(text.split(' ')[0]) ?? text))
}

/** In a list that is mostly in the language, a word that the language lacks is likely a name. */
export function guessingNames(lines: Line[], spell: Speller): Speller {
  const isKnown = ({ text }: Line) => spell(text.split(' ')[0]) !== undefined
  return holdsForMost(lines.slice(0, LINES_SAMPLED), isKnown)
    ? (word) => spell(word) ?? capitalise(word)
    : spell
}

export function withUsualCase({ text, sayAs }: Line, isName: boolean, spell?: Speller) {
  // "US", said as "you ess", must not change how "us" is said.
  const isAbbreviation = sayAs !== undefined && isInCapitals(text) && text.length <= 4
  const inCapitals = isInCapitals(text)
  const respell = (word: string, index: number) => {
    const lower = word.toLowerCase()
    if (!inCapitals)
      return index > 0 || isName || /\s\p{Lu}/u.test(text) ? word : (spell?.(lower) ?? word)
    if (ALWAYS_CAPITALS.test(lower))
      return lower.replace(ALWAYS_CAPITALS, (kept) => kept.toUpperCase())
    return isName ? capitalise(lower) : (spell?.(lower) ?? lower)
  }
  return {
    text: isAbbreviation ? text : text.replace(WORD, respell),
    sayAs: sayAs && isInCapitals(sayAs) ? sayAs.toLowerCase() : sayAs,
  }
}

function isInCapitals(text: string) {
  return text === text.replace(/[^ß]+/g, (letters) => letters.toUpperCase())
}
