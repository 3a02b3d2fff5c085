import type { Turn } from '@/lib/access/scene'
import { sumOfScores } from '../candidates'
import { byScore } from '../slots'

/** After a rest of this length the user may well have another word in mind. */
export const LONG_PAUSE_MS = 3000
export const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz']

const KEPT = 16
/** Only this many of the likeliest beginnings are tried with a misspelling next. */
const FORGIVEN = 4
const VOWELS = [...'aeiouy']

/** How likely each way of tracing is, beside one turn on the next letter. */
const SLIPS = {
  stray: 0.001,
  strayAtFirst: 0.01,
  strayOutside: 0.1,
  onApostrophe: 0.1,
  sameLetterAgain: 0.03,
  twoLettersAtOnce: 0.4,
  wrongLetter: 0.0004,
  wrongVowel: 0.003,
  skippedLetter: 0.006,
  skippedVowel: 0.015,
  swapped: 0.006,
  afresh: 0.002,
  afreshAfterPause: 0.3,
}

/** The first letters of some words. `score` is their `fit` to the turns, times those words' chance. */
export type Beginning = { letters: string; fit: number; score: number }

/** The likeliest beginnings after a turn, best first. */
export type Reading = { turn?: Turn; beginnings: Beginning[]; previous?: Reading }

export const NOTHING_READ: Reading = { beginnings: [{ letters: '', fit: 1, score: 1 }] }

/** `chanceOf` is the chance that the next word starts with some letters. */
export function readOn(last: Reading, turn: Turn, chanceOf: (letters: string) => number): Reading {
  const near = [...turn.chances].filter(([letter]) => letter !== "'")
  const on = (letter = '') => turn.chances.get(letter) ?? 0
  const onAVowel = VOWELS.reduce((sum, vowel) => sum + on(vowel), 0)
  const fits = new Map<string, number>()
  const add = (letters: string, fit: number) => fits.set(letters, (fits.get(letters) ?? 0) + fit)
  function addNext(letters: string, fit: number) {
    for (const [next, chance] of near) {
      if (next !== letters.at(-1)) add(letters + next, fit * chance)
    }
  }

  const stray = !turn.onLetters ? SLIPS.strayOutside : last.turn ? SLIPS.stray : SLIPS.strayAtFirst
  for (const { letters, fit } of last.beginnings) {
    const idle = stray + SLIPS.onApostrophe * on("'") + SLIPS.sameLetterAgain * on(letters.at(-1))
    add(letters, fit * idle)
    addNext(letters, fit)
  }
  for (const { letters, fit } of last.beginnings.slice(0, FORGIVEN)) {
    for (const meant of ALPHABET.filter((letter) => chanceOf(letters + letter) > 0)) {
      const isVowel = VOWELS.includes(meant)
      add(letters + meant, fit * (SLIPS.wrongLetter + (isVowel ? SLIPS.wrongVowel * onAVowel : 0)))
      addNext(letters + meant, fit * (isVowel ? SLIPS.skippedVowel : SLIPS.skippedLetter))
    }
  }
  if (last.turn && last.previous) {
    addNext('', turn.pausedMs > LONG_PAUSE_MS ? SLIPS.afreshAfterPause : SLIPS.afresh)
    for (const { letters, fit } of last.previous.beginnings.slice(0, FORGIVEN)) {
      for (const [second, itsChance] of last.turn.chances) {
        for (const [first, chance] of near) {
          add(letters + first + second, fit * chance * itsChance * SLIPS.swapped)
        }
      }
    }
  }
  // A double letter has one turn, and so may two neighbours.
  for (const { letters, fit } of likeliest(fits, chanceOf)) {
    for (const [next, chance] of near) {
      add(letters + next, next === letters.at(-1) ? fit : fit * chance * SLIPS.twoLettersAtOnce)
    }
  }

  const kept = likeliest(fits, chanceOf)
  const total = sumOfScores(kept)
  const beginnings = kept.map((one) => ({ ...one, fit: one.fit / total, score: one.score / total }))
  return { turn, beginnings, previous: last }
}

/** A beginning is no likelier than itself less a letter, which spares looking most of them up. */
function likeliest(fits: Map<string, number>, chanceOf: (letters: string) => number) {
  const hopefuls = [...fits]
    .map(([letters, fit]) => ({ letters, fit, score: fit * chanceOf(letters.slice(0, -1)) }))
    .sort(byScore)
  const kept: Beginning[] = []
  for (const { letters, fit, score: atMost } of hopefuls) {
    const toBeat = kept[KEPT - 1]?.score ?? 0
    if (atMost <= toBeat) break
    const score = fit * chanceOf(letters)
    if (score <= toBeat) continue
    kept.splice(kept.findLastIndex((other) => other.score >= score) + 1, 0, { letters, fit, score })
  }
  return kept.slice(0, KEPT)
}
