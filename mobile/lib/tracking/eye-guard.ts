import { median } from '@/lib/utils/numbers'
import type { Point } from '@/lib/utils/point'
import { lidsOf } from './blink'
import type { Sighting } from './face-frame'
import { keepRecent } from './filtering'
import { TIGHTEST_SQUINT } from './lid-baseline'
import { createOnset } from './onset'

/** The eye direction goes wrong before the lids show a blink, so each aim waits this long. */
const LOOK_AHEAD_MS = 30
const LID_MOVE = 0.08
const TREMOR_ALLOWANCE = 6
const SETTLE_MS = 100

/** Passes on the aims that were taken with still, open lids, and drops those around a blink. */
export function createEyeGuard() {
  const closingOf = createOnset(70)
  const openingOf = createOnset(70)
  let waiting: (Point & { at: number })[] = []
  const tremors: { at: number; size: number }[] = []
  let lastLids: number | null = null
  let clearAt = -Infinity

  // Squinting lids tremble, which must not hold the pointer for good.
  const isMove = (rise: number) =>
    rise > LID_MOVE && rise > TREMOR_ALLOWANCE * median(tremors.map(({ size }) => size))

  return function trusted({ at, face }: Sighting, aim: Point): Point | null {
    const lids = (face.blinkLeft + face.blinkRight) / 2
    keepRecent(tremors, { at, size: Math.abs(lids - (lastLids ?? lids)) }, 1000)
    lastLids = lids
    const closing = isMove(closingOf(at, lids).rise)
    const opening = isMove(openingOf(at, -lids).rise)
    if (closing || lidsOf(face) > TIGHTEST_SQUINT || (opening && at < clearAt)) {
      clearAt = at + SETTLE_MS
      waiting = []
    }
    if (at < clearAt) return null
    waiting.push({ ...aim, at })
    return waiting[0].at <= at - LOOK_AHEAD_MS ? (waiting.shift() ?? null) : null
  }
}
