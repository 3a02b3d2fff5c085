import { runOf } from './candidates'
import type { Ranking } from './ranking'
import { byScore, type Candidate } from './slots'
import { BOUNDARY, type Word, wordOf } from './text'

const INITIALS = /^[a-z]{2,8}$/
const PATHS_KEPT = 12
const WORDS_TRIED = 6
/** How often a sentence's first letters are initials, and how often those stop short of its end. */
const LIKELIHOOD = { initials: 0.02, unfinished: 0.02 }
/** No expansion scores more, so a row that is full of better words needs no search. */
const BEST_POSSIBLE = 0.00005
/** Below this an expansion is word salad, which a name being typed should not bring up. */
const LEAST_SENSIBLE = 2e-10
/** One more word seldom keeps more of a path's score than this. */
const BEST_STEP = 0.3
/** Against a misspelled word, longer odds are not worth the rest of the search. */
const LEAST_ODDS = 0.01
const END = wordOf(BOUNDARY)

type Path = { words: Word[]; score: number; next: Ranking }

/** Reads "hay" as "how are you". Each answer is kept, so one more letter costs one more step. */
export function createInitialsExpander(rank: (sentence: Word[]) => Ranking) {
  let steps: { initials: string; paths: Path[] }[] = []

  function pathsFor(initials: string): Path[] {
    if (!initials) return [{ words: [], score: LIKELIHOOD.initials, next: rank([]) }]
    const known = steps.find((step) => step.initials === initials)
    if (known) return known.paths
    const paths = pathsFor(initials.slice(0, -1))
      .flatMap(({ words, score, next }) =>
        next.best(initials.slice(-1), words.length ? WORDS_TRIED : PATHS_KEPT).map((found) => ({
          words: [...words, found.word],
          score: (score * found.score) / next.total,
        }))
      )
      .filter(({ score }) => score > LEAST_SENSIBLE)
      .sort(byScore)
      .slice(0, PATHS_KEPT)
      .map((path) => ({ ...path, next: rank(path.words) }))
    steps = [...steps.filter((step) => initials.startsWith(step.initials)), { initials, paths }]
    return paths
  }

  /** `asOneWord` is the score of the likeliest word that the letters may be a misspelling of. */
  return ({ key }: Word, scoreToBeat: number, asOneWord: number): Candidate[] => {
    if (!INITIALS.test(key) || scoreToBeat > BEST_POSSIBLE) return []
    for (let length = 1; length < key.length; length++) {
      const best = pathsFor(key.slice(0, length))[0]?.score ?? 0
      if (best * BEST_STEP ** (key.length - length) <= LEAST_ODDS * asOneWord) return []
    }
    // Letters that all begin the first word are that word, and no initials.
    const paths = pathsFor(key).filter(({ words }) => !words[0].key.startsWith(key))
    return paths.map(({ words, score, next }) => {
      const ends = next.scoreOf(END) / next.total
      return runOf(words, score * (ends + (1 - ends) * LIKELIHOOD.unfinished))
    })
  }
}
