import { clamp } from '@/lib/utils/numbers'
import { distance, type Point, towards } from '@/lib/utils/point'
import type { Reading } from './reading'

/** The eyes at rest on one thing: their mean reading, and for how long they have been seen there. */
export type Fixation = { reading: Reading; ms: number; frames: number }

/** Anything shorter is the eyes on their way. */
export const SETTLED_MS = 80

/** In degrees. It grows with the jitter from frame to frame, as in sunlight. */
const TOLERANCE = { least: 2, most: 6, jitters: 2.5 }
const LEAVING_MS = 40
const MEAN_OVER_MS = 400

/** Cuts readings into fixations. Dwell runs within one, so reading never adds up to a selection. */
export function createFixationFinder(gazeOf: (reading: Reading) => Point) {
  let fixation: Fixation | null = null
  let outsideMs = 0
  let last: Point | null = null
  let jitter = 0

  return {
    /** Gives the same object for as long as the eyes stay. */
    follow(reading: Reading, frameMs: number): Fixation {
      const gaze = gazeOf(reading)
      const tolerance = clamp(TOLERANCE.jitters * jitter, TOLERANCE.least, TOLERANCE.most)
      jitter += (Math.min(distance(gaze, last ?? gaze), tolerance) - jitter) / 30
      last = gaze

      if (fixation && distance(gaze, gazeOf(fixation.reading)) <= tolerance) {
        const share = Math.max(1 / ++fixation.frames, frameMs / MEAN_OVER_MS)
        fixation.reading = blend(fixation.reading, reading, share)
        fixation.ms += frameMs
      } else if (fixation && fixation.ms >= SETTLED_MS && outsideMs + frameMs < LEAVING_MS) {
        outsideMs += frameMs
        return fixation
      } else fixation = { reading, ms: 0, frames: 1 }
      outsideMs = 0
      return fixation
    },
    lose: () => void (fixation = last = null),
  }
}

function blend(from: Reading, to: Reading, share: number): Reading {
  return {
    eye: towards(from.eye, to.eye, share),
    head: towards(from.head, to.head, share),
    toMiddle: towards(from.toMiddle, to.toMiddle, share),
    roll: to.roll,
  }
}
