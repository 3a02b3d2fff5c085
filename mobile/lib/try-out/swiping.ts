import { distance } from '@/lib/utils/point'
import { touchesIn } from './contacts'
import {
  lightsStar,
  type Meter,
  onceSelected,
  onStep,
  usualLeast,
  usualMost,
  wrongSelections,
} from './meter'

/** In points. Anything shorter was no attempt at a swipe. */
const SHORTEST_SWIPE = 12

export const swiping: Meter = {
  patienceMs: () => 15_000,
  outcome: onceSelected,

  /** A stroke is meant as a tap once the star is lit, and as a swipe until then. */
  measure({ moments }) {
    const strokes = touchesIn(moments).map(({ beganAt, from, to }) => {
      const seen = moments.findLast(({ type, at }) => type === 'shown' && at <= beganAt)
      return { length: distance(from, to), isTap: seen !== undefined && lightsStar(seen) }
    })
    const swipes = strokes.filter(({ isTap, length }) => !isTap && length >= SHORTEST_SWIPE)
    if (swipes.length === 0) return null
    return {
      wrongTries: [wrongSelections(moments)],
      swipeLength: swipes.map(({ length }) => length),
      tapLength: strokes.filter(({ isTap }) => isTap).map(({ length }) => length),
    }
  },

  /** A swipe must cover the distance, and a tap must stay within half of it. */
  propose(samplesOf, { swipeDistance }) {
    const least = onStep('swipeDistance', 2.4 * usualMost(samplesOf('tapLength')))
    const most = onStep('swipeDistance', 0.9 * usualLeast(samplesOf('swipeLength')), Math.floor)
    return { swipeDistance: Math.min(most, Math.max(least, swipeDistance)) }
  },
}
