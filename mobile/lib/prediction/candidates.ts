import { foldText } from '@glancewell/core/text'
import type { Ranking } from './ranking'
import { byScore, type Candidate, SLOTS } from './slots'
import type { CanShow } from './suggestion'
import type { Scored, Tally } from './tally'
import { ELISION, lowerCase, searchKey, type Word, wordOf } from './text'

const MOST_WORDS = 3
const FIRST_WORDS = 14
const RUNS_CONTINUED = 4
const NEXT_WORDS = 3
const LEAST_NEXT_CHANCE = 0.08
const CUSTOM_SCORE = { each: 0.01, together: 0.1 }
const UP_TO_LAST_HYPHEN = /^.+-(?=.)/

/** How likely a user who wants a word is to have typed it like this. */
const LIKELIHOOD = {
  markLeftOut: 0.2,
  wrongMark: 0.01,
  newJoin: 0.001,
  spaceForHyphen: 0.1,
}

/** The word that is being typed, and what is known around it. */
export type Typing = {
  typed: Word
  ranking: Ranking
  rankingAfter(words: Word[]): Ranking
  /** Below 1 for what the user has been offered already and has typed past. */
  interestIn(identity: string): number
  canShow: CanShow
  /** How many of the likeliest words to look at. */
  breadth?: number
}

export type Run = Candidate & { words: Word[] }

/** The words that the letters may begin. `total` also counts those too unlikely to be listed. */
export function completions(typing: Typing) {
  const { typed, ranking, interestIn } = typing
  const found = ranking.best(typed.key, typing.breadth ?? FIRST_WORDS, 0, typing.canShow)
  const weigh = ({ word, score }: Scored, likelihood: number) =>
    // A word that only lacks its accent is wanted now, even if it was typed past before.
    runOf([word], score * likelihood * (word.key === typed.key ? 1 : interestIn(word.identity)))

  const runs = found
    .filter(({ word }) => word.identity !== typed.identity)
    .map((scored) => weigh(scored, likelihoodOfMarks(typed, scored.word)))
    .sort(byScore)
  if ((runs[SLOTS - 1]?.score ?? 0) < LIKELIHOOD.newJoin * LEAST_NEXT_CHANCE) {
    runs.push(...afterJoin(typing).map((scored) => weigh(scored, LIKELIHOOD.newJoin)))
  }
  const unlisted = Math.max(0, ranking.scoreUnder(typed.key) - sumOfScores(found))
  return { runs, total: sumOfScores(runs) + unlisted }
}

/** The likeliest runs again, with one and with two more words. None below `least` is continued. */
export function longerRuns(runs: Run[], typing: Typing, least = 0): Run[] {
  if (runs.length === 0) return []
  const longer = runs
    .filter(({ words, score }) => words.length < MOST_WORDS && score >= least)
    .sort(byScore)
    .slice(0, RUNS_CONTINUED)
    .flatMap((run) => continuations(run, typing, LEAST_NEXT_CHANCE))
    .map((run) => ({ ...run, score: run.score * typing.interestIn(run.identity) }))
  return [...longer, ...longerRuns(longer, typing, least)]
}

/**
 * What may follow when the letters are a whole word. Typing out a word that was on offer hints at
 * a longer one, so then only the likeliest next word keeps its full score.
 */
export function nextWords(whole: Word, typing: Typing) {
  const interest = typing.interestIn(whole.identity)
  return continuations(runOf([whole], typing.ranking.scoreOf(whole)), typing, 0).map(
    (run, place) => (place === 0 ? run : { ...run, score: run.score * interest })
  )
}

/**
 * What a hyphen may add to the `last` word although a space has followed it: "pouvez " is offered
 * "-vous". `ranking` is the one in which that word came next.
 */
export function hyphenEndings(last: Word, ranking: Ranking, typing: Typing): Candidate[] {
  const head = `${last.identity}-`
  const compounds = ranking.best(last.key + typing.typed.key, SLOTS, 0, (text) =>
    lowerCase(text).startsWith(head)
  )
  const total = sumOfScores(compounds) + ranking.scoreOf(last) / LIKELIHOOD.spaceForHyphen
  return compounds.map(({ word, score }) => {
    const identity = word.identity.slice(last.identity.length)
    const chance = (score / total) * typing.interestIn(identity)
    return {
      text: word.text.slice(-identity.length),
      identity,
      score: chance * typing.ranking.total,
    }
  })
}

export function customEntries(custom: Tally, { typed, interestIn }: Typing): Candidate[] {
  if (!typed.key) return []
  const score = Math.min(CUSTOM_SCORE.each, CUSTOM_SCORE.together / custom.total)
  return custom.largest(typed.key, FIRST_WORDS).map(({ word: { text, identity } }) => ({
    text,
    identity,
    score: score * interestIn(identity),
  }))
}

/** A hyphen may be left out, but one that was typed is meant. */
export function keepingHyphens(typed: Word, canShow: CanShow): CanShow {
  const head = foldText(typed.identity.slice(0, typed.identity.lastIndexOf('-') + 1))
  return head ? (text) => foldText(lowerCase(text)).startsWith(head) && canShow(text) : canShow
}

/** The "l'" of "l'eau", or the "well-" of "well-fed". */
export function joinedHead(identity: string) {
  return (UP_TO_LAST_HYPHEN.exec(identity) ?? ELISION.exec(identity))?.[0]
}

export function sumOfScores(scored: { score: number }[]) {
  return scored.reduce((sum, { score }) => sum + score, 0)
}

function continuations(run: Run, { rankingAfter }: Typing, leastChance: number) {
  const { best, total } = rankingAfter(run.words)
  return best('', NEXT_WORDS, leastChance * total).map(({ word, score }) =>
    runOf([...run.words, word], (run.score * score) / total)
  )
}

/** French joins "l'" to any noun, and a hyphen joins any two words, so the model cannot hold every pair. */
function afterJoin({ typed, ranking }: Typing): Scored[] {
  const head = joinedHead(typed.identity)
  if (!head) return []
  return ranking
    .best(searchKey(typed.identity.slice(head.length)), SLOTS)
    .map(({ word, score }) => ({ word: wordOf(head + word.text), score }))
}

function likelihoodOfMarks(typed: Word, word: Word) {
  if (word.identity.startsWith(typed.identity)) return 1
  if (typed.identity !== typed.key) return LIKELIHOOD.wrongMark
  // This is the last chance to mend the word, since no further letter will bring it up.
  return word.key === typed.key ? 1 : LIKELIHOOD.markLeftOut
}

export function runOf(words: Word[], score: number): Run {
  const text = words.map((word) => word.text).join(' ')
  return { words, text, identity: words.map((word) => word.identity).join(' '), score }
}
