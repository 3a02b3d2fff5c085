import { towards } from './maths'
import type { Point } from './pointer-sample'

/** A hold of a frame or two leaves too little to catch up for the eye to see a jump. */
const SHORTEST_HOLD_MS = 40
const GLIDE_MS_PER_MS_HELD = 2
const LONGEST_GLIDE_MS = 200

/** After a hold, eases from where the pointer stood to where the head now is. */
export function createGlide(start: Point) {
  let position = start
  let glide = { from: start, spanMs: 0, doneMs: 0 }

  return function ease(aim: Point, frameMs: number, heldMs: number) {
    if (heldMs >= SHORTEST_HOLD_MS) {
      const spanMs = Math.min(heldMs * GLIDE_MS_PER_MS_HELD, LONGEST_GLIDE_MS)
      glide = { from: position, spanMs: Math.max(spanMs, glide.spanMs - glide.doneMs), doneMs: 0 }
    }
    glide.doneMs += frameMs
    const share = glide.doneMs < glide.spanMs ? glide.doneMs / glide.spanMs : 1
    position = towards(glide.from, aim, share * share * (3 - 2 * share))
    return position
  }
}
