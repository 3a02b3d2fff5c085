import type { EyeSample } from '@/lib/tracking/eye-reader'
import { LONGEST_FRAME_MS } from '@/lib/tracking/face-frame'
import { distance, type Point } from '@/lib/utils/point'

/** A gaze that is still for this long is not being read. After a first selection the wait is longer. */
const UNREAD_MS = { atFirst: 45_000, later: 300_000 }
/** About 3° on a phone, which any reading of the screen exceeds. */
const MOVE_POINTS = 110
/** Longer than a blink, and shorter than a doze. */
const CLOSURE_MS = { least: 1500, most: 6000 }
const TWICE_WITHIN_MS = 12_000

/** Watches for eyes that cannot be read, and for the long closing of the lids that needs no gaze. */
export function createSignReader() {
  let [lastAt, closedAt] = [-Infinity, -Infinity]
  let [stillMs, shutMs] = [0, 0]
  let restingAt: Point | null = null

  return function read(
    at: number,
    eyes: EyeSample | undefined,
    point: Point | null,
    proven: boolean
  ) {
    const frameMs = eyes && at - lastAt <= LONGEST_FRAME_MS ? at - lastAt : 0
    lastAt = at
    if (point && (!restingAt || distance(point, restingAt) > MOVE_POINTS)) {
      restingAt = point
      stillMs = 0
    }

    /** How many long closings in a row have just ended. */
    let closings = 0
    if (eyes?.shut) shutMs += frameMs
    else if (eyes) {
      if (shutMs >= CLOSURE_MS.least && shutMs <= CLOSURE_MS.most) {
        closings = at - closedAt < TWICE_WITHIN_MS ? 2 : 1
        closedAt = at
      }
      shutMs = 0
      stillMs += frameMs
    }
    return { closings, unreadable: stillMs > UNREAD_MS[proven ? 'later' : 'atFirst'] }
  }
}
