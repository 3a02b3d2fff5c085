import { clamp } from '@/lib/utils/numbers'
import type { FaceFrame, RegionLight } from './face-frame'
import { FACE_LOST_MS } from './tracker'

/** The bias moves in thirds of a stop, and is counted in them so that it never drifts. */
const STEPS_A_STOP = 3
const WIDEST_STEPS = 6
/** The camera's own exposure needs about this long to follow a change. */
const SETTLE_MS = 200
const METER_MS = 200
const REVERSE_AFTER_MS = 2000
/** The bias starts to move at `start` and carries on to `stop`, so that it rests well inside. */
const DARK = { start: 0.25, stop: 0.33 }
const BRIGHT = { start: 0.7, stop: 0.6 }
const CLIPPED = { start: 0.1, stop: 0.03 }
/** A flat face is moved towards mid grey, where the camera's tone curve is steepest. */
const FLAT_CONTRAST = 0.06
const FLAT_MARGIN = 0.08
/** A face against the sky or in full sun may be missing because of the exposure itself. */
const SEARCH_STEPS = [0, 3, 0, -3]
const SEARCH_MS = 2000

/** Meters on the face. Gives a new exposure bias, in stops, on the frames that call for one. */
export function createExposureController() {
  let steps = 0
  let moving = 0
  let lastMove = { at: -Infinity, direction: 0 }
  /** How dark the face was left to save its highlights. */
  let acceptedLuma = Infinity
  let metered: (RegionLight & { at: number })[] = []
  let seenAt: number | null = null

  function directionFor({ luma, contrast, clipped }: RegionLight) {
    const margin = contrast !== null && contrast < FLAT_CONTRAST ? FLAT_MARGIN : 0
    const downward = moving < 0 ? 'stop' : 'start'
    if (clipped > CLIPPED[downward] || luma > BRIGHT[downward] - margin) return -1
    if (moving < 0) acceptedLuma = luma
    // Half in sun and half in shade, a face is dark on average, yet brightening would clip it again.
    const darkest = Math.min(DARK[moving > 0 ? 'stop' : 'start'] + margin, acceptedLuma * 0.75)
    return luma < darkest && clipped <= CLIPPED.stop ? 1 : 0
  }

  function meter(at: number, face: RegionLight) {
    if (at - lastMove.at < SETTLE_MS) return steps
    metered.push({ ...face, at })
    if (at - metered[0].at < METER_MS) return steps
    const typical = metered.sort((a, b) => a.luma - b.luma)[metered.length >> 1]
    metered = []
    const direction = directionFor(typical)
    const hasty = direction === -lastMove.direction && at - lastMove.at < REVERSE_AFTER_MS
    moving = hasty ? 0 : direction
    if (moving > 0) acceptedLuma = Infinity
    return clamp(steps + moving, -WIDEST_STEPS, WIDEST_STEPS)
  }

  function search(lostMs: number) {
    metered = []
    moving = 0
    acceptedLuma = Infinity
    return SEARCH_STEPS[Math.floor(lostMs / SEARCH_MS) % SEARCH_STEPS.length]
  }

  return function biasFor({ at, face, light }: FaceFrame): number | null {
    if (!light) return null
    if (face || seenAt === null) seenAt = at
    const lostMs = at - seenAt - FACE_LOST_MS
    const next = lostMs >= 0 ? search(lostMs) : light.face ? meter(at, light.face) : steps
    if (next === steps) return null
    lastMove = { at, direction: Math.sign(next - steps) }
    steps = next
    return steps / STEPS_A_STOP
  }
}
