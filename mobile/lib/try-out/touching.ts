import { SLIP } from '@/lib/access/finger'
import { distanceTo } from '@/lib/access/geometry'
import { RANGES } from '@/lib/profile'
import { median } from '@/lib/utils/numbers'
import { distance, type Point } from '@/lib/utils/point'
import { byLength, HABIT, leastLengthMs, repeatMs, touchesIn } from './contacts'
import { type Meter, onStep, type Round } from './meter'

/** A touch further from the star than this, in points, was not aimed at it. */
const FURTHEST_MISS = 80

/** It judges the touches themselves, so a filter that is set too tight hides nothing from it. */
export const touching: Meter = {
  patienceMs: () => 10_000,
  outcome: (round) => (touchesWithin(0, round).length > 0 ? 'hit' : undefined),

  measure(round) {
    const aimed = touchesWithin(FURTHEST_MISS, round)
    if (aimed.length === 0) return null
    const lengths = byLength(touchesIn(round.moments))
    const hit = touchesWithin(0, round).at(0)
    if (!hit) return lengths
    const misses = aimed.filter(
      ({ beganAt, ms }) => beganAt < hit.beganAt && lengths.firmMs.includes(ms)
    )
    const echoes = aimed.filter(({ beganAt }) => beganAt > hit.beganAt)
    const slideIfOff = (end: Point) =>
      distanceTo(round.star, end) > SLIP ? [distance(hit.from, hit.to)] : []
    return {
      ...lengths,
      echoMs: echoes.slice(-1).map(({ beganAt, ms }) => beganAt + ms - hit.beganAt - hit.ms),
      wrongTries: [misses.length],
      slidOn: slideIfOff(hit.from),
      slidOff: slideIfOff(hit.to),
    }
  },

  propose(samplesOf, profile) {
    const [slidOn, slidOff] = [samplesOf('slidOn'), samplesOf('slidOff')]
    const slides = Math.max(slidOn.length, slidOff.length) >= HABIT
    const endsOnKey = slidOn.length > slidOff.length
    // With any hold time, a key is selected before the finger slides off it.
    const { step } = RANGES.touchHoldMs
    const selectsEarly = slides && !endsOnKey && median(samplesOf('firmMs')) >= 2 * step
    return {
      touchHoldMs: Math.max(
        leastLengthMs('touchHoldMs', samplesOf, profile),
        selectsEarly ? step : 0
      ),
      touchSelectsOnRelease: slides ? endsOnKey : profile.touchSelectsOnRelease,
      touchRepeatMs: Math.max(profile.touchRepeatMs, onStep('touchRepeatMs', repeatMs(samplesOf))),
    }
  },
}

/** Those that began or ended no further than this from the star. */
function touchesWithin(points: number, { moments, star }: Round) {
  return touchesIn(moments).filter(
    ({ from, to }) => Math.min(distanceTo(star, from), distanceTo(star, to)) <= points
  )
}
