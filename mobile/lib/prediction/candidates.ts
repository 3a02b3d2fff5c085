import type { Ranking } from './ranking'
import type { Candidate } from './slots'
import { type Neighbours, slipsOf } from './slips'
import type { Tally } from './tally'
import type { Word } from './text'

const MOST_WORDS = 3
const FIRST_WORDS = 16
const CONTINUED = 5
const NEXT_WORDS = 4
const LONGEST_SLIP = 14

/** How likely a user who wants a word is to have typed it like this. */
const LIKELIHOOD = {
  markLeftOut: 0.2,
  wrongMark: 0.01,
  slip: 0.001,
  spaceLeftOut: 1,
}
const CUSTOM_SCORE = { each: 0.01, together: 0.1 }

/** The word that is being typed, and what is known around it. */
export type Typing = {
  typed: Word
  ranking: Ranking
  rankingAfter(words: Word[]): Ranking
  /** Below 1 for what the user has been offered already and has not picked. */
  interestIn(identity: string): number
}

type Run = Candidate & { words: Word[] }

/** Words that the letters may begin, each alone and with up to two likely words after it. */
export function wordCandidates(typing: Typing, neighbours: Neighbours): Candidate[] {
  const { typed, ranking, interestIn } = typing
  const startingWith = (prefix: string, count: number, likelihood: (word: Word) => number) =>
    ranking.best(prefix, count).map(({ word, score }): Run => ({
      text: word.text,
      identity: word.identity,
      words: [word],
      score: score * likelihood(word) * interestIn(word.identity),
    }))

  const slips =
    typed.key.length > 1 && typed.key.length <= LONGEST_SLIP ? slipsOf(typed.key, neighbours) : []
  let runs = [
    ...startingWith(typed.key, FIRST_WORDS, (word) => likelihoodOfMarks(typed, word)),
    ...slips.flatMap((meant) => startingWith(meant, 2, () => LIKELIHOOD.slip)),
  ]
  const candidates = [...runs]
  for (let length = 2; length <= MOST_WORDS; length++) {
    runs = runs
      .sort((a, b) => b.score - a.score)
      .slice(0, CONTINUED)
      .flatMap((run) => continuations(run, typing))
    candidates.push(...runs)
  }
  return candidates
}

export function customCandidates(custom: Tally, { typed, interestIn }: Typing): Candidate[] {
  if (!typed.key) return []
  const score = Math.min(CUSTOM_SCORE.each, CUSTOM_SCORE.together / custom.total)
  return custom.largest(typed.key, FIRST_WORDS).map(({ text, identity }) => ({
    text,
    identity,
    score: score * interestIn(identity),
  }))
}

function continuations(run: Run, { rankingAfter, interestIn }: Typing): Run[] {
  const ranking = rankingAfter(run.words)
  return ranking.best('', NEXT_WORDS).map(({ word, score }) => {
    const identity = `${run.identity} ${word.identity}`
    return {
      text: `${run.text} ${word.text}`,
      identity,
      words: [...run.words, word],
      score: (run.score * score * interestIn(identity)) / ranking.total,
    }
  })
}

function likelihoodOfMarks(typed: Word, word: Word) {
  if (word.identity.startsWith(typed.identity)) return 1
  return typed.identity === typed.key ? LIKELIHOOD.markLeftOut : LIKELIHOOD.wrongMark
}
