import { BOUNDARY, lowerCase, splitSentences } from './text'

export const LONGEST_LEARNED_WORD = 60
export const LONGEST_RECALLED_MESSAGE = 500
/** A word has no mark in front, so "-5" and ".5" would both be offered again as "5". */
const MARKED_NUMBER = /(?<![^\s(])[-−.,]{1,2}\d\S*/g

export type LearnedWord = { word: string; frequency: number; lastUsedAt: number }
export type NGram = { context: string; next: string; count: number }
export type LearnedMessage = { text: string; count: number; lastUsedAt: number }

/** Counts to add, from one spoken message or from storage. */
export type UsageCounts = { words: LearnedWord[]; ngrams: NGram[]; messages: LearnedMessage[] }

export function countUsage(text: string, spokenAt: number): UsageCounts {
  const usage: UsageCounts = { words: [], ngrams: [], messages: [] }
  const shouted = text === text.toUpperCase()
  for (const sentence of splitSentences(text.replace(MARKED_NUMBER, '\n'))) {
    let history = [BOUNDARY]
    for (const written of sentence.filter((word) => word.length <= LONGEST_LEARNED_WORD)) {
      const next = lowerCase(written)
      // A capital at the start of a sentence says nothing about the word's own case.
      const opens = history.length === 1 && !/.\p{Lu}/u.test(written)
      const word = shouted || opens ? next : written
      usage.words.push({ word, frequency: 1, lastUsedAt: spokenAt })
      for (const context of contextsOf(history)) usage.ngrams.push({ context, next, count: 1 })
      history = [history[history.length - 1], next]
    }
  }
  if (usage.words.length > 1 && text.length <= LONGEST_RECALLED_MESSAGE) {
    usage.messages.push({ text: text.trim(), count: 1, lastUsedAt: spokenAt })
  }
  return usage
}

/** The last word, then the last two. */
export function contextsOf(history: string[]) {
  const last = history[history.length - 1]
  return history.length > 1 ? [last, `${history[history.length - 2]} ${last}`] : [last]
}
