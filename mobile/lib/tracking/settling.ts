import { distance, medianPoint, type Point } from '@/lib/utils/point'
import { aimOf, type PointerSource } from './aim'
import type { Sighting } from './face-frame'
import { keepRecent } from './filtering'

export const SETTLE_MS = 400
const SETTLED_DEGREES = 1
/** Some people are never still, and must get a pointer all the same. */
const LONGEST_WAIT_MS = 2000

/** The resting aim of each source, so that a change of source needs no new centring. */
export type Neutral = (source: PointerSource) => Point

/** Watches the face, and gives the resting pose once there is one. */
export function createSettling() {
  const sightings: Sighting[] = []
  let seenMs = 0

  return function neutralFrom(sighting: Sighting, source: PointerSource): Neutral | null {
    keepRecent(sightings, sighting, LONGEST_WAIT_MS)
    seenMs = sightings.length > 1 ? seenMs + sighting.frameMs : 0
    if (seenMs >= LONGEST_WAIT_MS) return middleOf(sightings)

    const recent = sightings.filter(({ at }) => at >= sighting.at - SETTLE_MS)
    if (seenMs < SETTLE_MS || recent.length < 4) return null
    const half = recent.length >> 1
    const [early, late] = [recent.slice(0, half), recent.slice(half)].map(middleOf)
    return distance(early(source), late(source)) < SETTLED_DEGREES ? middleOf(recent) : null
  }
}

function middleOf(sightings: Sighting[]): Neutral {
  return (source) => medianPoint(sightings.map(({ face }) => aimOf(face, source)))
}
