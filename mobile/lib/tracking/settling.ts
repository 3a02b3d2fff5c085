import { distance, keepRecent, medianPoint } from './maths'
import type { Point } from './pointer-sample'

export const SETTLE_MS = 400
const SETTLED_DEGREES = 1
/** Some people are never still, and must get a pointer all the same. */
const LONGEST_WAIT_MS = 2000

/** Watches the aim, and gives the resting pose once there is one. */
export function createSettling() {
  const aims: (Point & { at: number })[] = []
  let firstAt: number | null = null

  return function restingAim(at: number, aim: Point): Point | null {
    firstAt ??= at
    keepRecent(aims, { ...aim, at }, LONGEST_WAIT_MS)
    if (at - firstAt >= LONGEST_WAIT_MS) return medianPoint(aims)

    const recent = aims.filter((each) => each.at >= at - SETTLE_MS)
    if (at - firstAt < SETTLE_MS || recent.length < 4) return null
    const half = recent.length >> 1
    const drift = distance(medianPoint(recent.slice(0, half)), medianPoint(recent.slice(half)))
    return drift < SETTLED_DEGREES ? medianPoint(recent) : null
  }
}
