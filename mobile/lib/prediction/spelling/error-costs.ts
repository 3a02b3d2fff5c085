import { createMemo } from '@/lib/utils/memo'
import { costOf } from './letter-tree'
import type { Sounds } from './sounds'

/** Follows the letters of a finished word. Its code is what a word list gives past a word's end. */
export const WORD_END = '\0'

/** How likely each error is at one place in a word that is misspelled. */
const CHANCE = {
  usualSound: 0.16,
  rarerSound: 0.02,
  /** A factor: "ph" is written for "f" less often than "f" for "ph". */
  soundReversed: 0.25,
  undoubled: 0.25,
  missingVowel: 0.06,
  missingConsonant: 0.022,
  doubled: 0.04,
  extraVowel: 0.01,
  extraNeighbour: 0.004,
  extraConsonant: 0.002,
  swapped: 0.025,
  movedByTwo: 0.003,
  wrongVowel: 0.022,
  neighbour: 0.003,
  wrongLetter: 0.0006,
  /** A factor: the first letter is the one that people most often get right. */
  atStart: 0.2,
}
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz']
const VOWELS = 'aeiouy'
const BETWEEN_VOWELS = [...'bcdfgklmnprstvz']
const LONGEST_SOUND = 8
/** Each list of words is searched for the same letters. */
const BEGINNINGS_KEPT = 64

/** The last `typed` letters stand for those with the codes in `meant`. */
export type Rewrite = { typed: number; meant: number[]; cost: number }
/** What it costs to have typed a letter for each other one, by that one's code. */
export type WrongLetter = { byMeant: (number | undefined)[]; least: number }
type Errors = { right: Rewrite; wrong?: WrongLetter; rewrites: Rewrite[] }
export type ErrorCosts = ReturnType<typeof createErrorCosts>

/** What each error costs in one language, on a keyboard with these rows. */
export function createErrorCosts(sounds: Sounds, keyRows: string[]) {
  const neighbours = neighboursOn(keyRows)
  const bySpelling = rewritesOf(sounds)
  const wrongLetters = new Map<string, WrongLetter>()
  const errors = createMemo<Errors>(BEGINNINGS_KEPT)
  const areNeighbours = (a: string, b: string) => neighbours.get(a)?.includes(b)

  function wrongLetter(letter: string, factor: number) {
    let wrong = wrongLetters.get(letter + factor)
    if (wrong) return wrong
    const chanceFor = (meant: string) => {
      if (isVowel(letter) && isVowel(meant)) return factor * CHANCE.wrongVowel
      return factor * (areNeighbours(letter, meant) ? CHANCE.neighbour : CHANCE.wrongLetter)
    }
    wrong = { byMeant: costsByCode(chanceFor), least: costOf(Math.max(...LETTERS.map(chanceFor))) }
    wrongLetters.set(letter + factor, wrong)
    return wrong
  }

  function chanceOfExtra(letter: string, previous = WORD_END) {
    if (letter === previous) return CHANCE.doubled
    if (isVowel(letter)) return CHANCE.extraVowel
    return areNeighbours(letter, previous) ? CHANCE.extraNeighbour : CHANCE.extraConsonant
  }

  function ofLastLetter(typed: string): Errors {
    const [last, second, third] = typed.slice(-3).split('').reverse()
    const right = { typed: 1, meant: codesOf(last), cost: 0 }
    const factorFor = (count: number) => (count === typed.length ? CHANCE.atStart : 1)
    const rewrites: Rewrite[] = []
    const allow = (count: number, meant: string, chance: number) =>
      rewrites.push({
        typed: count,
        meant: codesOf(meant),
        cost: costOf(chance * factorFor(count)),
      })

    const marked = `^${typed}`.slice(-LONGEST_SOUND)
    for (let from = 0; from < marked.length; from++) {
      rewrites.push(...(bySpelling.get(marked.slice(from)) ?? []))
    }
    if (last === WORD_END) return { right, rewrites }

    allow(1, '', chanceOfExtra(last, second))
    if (second) allow(2, last + second, CHANCE.swapped)
    if (third) {
      for (const meant of [last + third + second, second + last + third, last + second + third]) {
        allow(3, meant, CHANCE.movedByTwo)
      }
    }
    return { right, wrong: wrongLetter(last, factorFor(1)), rewrites }
  }

  return {
    missing: costsByCode((meant) =>
      isVowel(meant) ? CHANCE.missingVowel : CHANCE.missingConsonant
    ),
    undoubled: costOf(CHANCE.undoubled),
    atStart: costOf(CHANCE.atStart),

    /** Every way in which the last of these letters may have come to be typed. */
    ofLastLetter: (typed: string) => errors.answer(typed, () => ofLastLetter(typed)),
  }
}

function isVowel(letter: string) {
  return VOWELS.includes(letter)
}

function codesOf(letters: string) {
  return letters.split('').map((letter) => letter.charCodeAt(0))
}

/** A custom phrase has spaces, which are missed and mistyped like consonants. */
function costsByCode(chanceFor: (letter: string) => number) {
  const costs = new Array<number | undefined>(128).fill(undefined)
  for (const letter of [...LETTERS, ' ']) costs[letter.charCodeAt(0)] = costOf(chanceFor(letter))
  return costs
}

function rewritesOf({ usual, rarer }: Sounds) {
  const bySpelling = new Map<string, Rewrite[]>()

  function add(written: string, meant: string, cost: number) {
    if (written.includes('_')) {
      for (const one of BETWEEN_VOWELS)
        add(written.replace('_', one), meant.replace('_', one), cost)
      return
    }
    const rewrites = bySpelling.get(written) ?? []
    const typed = written.replace('^', '').length
    rewrites.push({ typed, meant: codesOf(meant.replace('^', '')), cost })
    bySpelling.set(written, rewrites)
  }

  function addAll(table: string, chance: number) {
    for (const entry of table.replaceAll('$', WORD_END).trim().split(/\s+/)) {
      const [written, ...spellings] = entry.split(/[=,]/)
      for (const meant of spellings) {
        add(written, meant, costOf(chance))
        add(meant, written, costOf(chance * CHANCE.soundReversed))
      }
    }
  }

  addAll(usual, CHANCE.usualSound)
  addAll(rarer, CHANCE.rarerSound)
  return bySpelling
}

function neighboursOn(rows: string[]) {
  const neighbours = new Map<string, string>()
  rows.forEach((row, line) =>
    [...row].forEach((letter, column) => {
      const around = rows
        .slice(Math.max(0, line - 1), line + 2)
        .map((near) => near.slice(Math.max(0, column - 1), column + 2))
      neighbours.set(letter, around.join(''))
    })
  )
  return neighbours
}
