import { keepRecent } from './filtering'

const AT_REST = 0.06

/** Remembers a score's recent past, to tell how far it has risen and when the rise began. */
export function createOnset(spanMs: number) {
  const scores: { at: number; score: number }[] = []

  return function follow(at: number, score: number) {
    keepRecent(scores, { at, score }, spanMs)
    const lowest = scores.reduce((least, each) => Math.min(least, each.score), score)
    const resting = scores.findLast((each) => each.score <= lowest + AT_REST)
    return { rise: score - lowest, beganAt: resting?.at ?? at }
  }
}
