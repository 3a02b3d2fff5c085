import { type Point, towards } from '@/lib/utils/point'

/** A hold of a frame or two leaves too little to catch up for the eye to see a jump. */
const SHORTEST_HOLD_MS = 40
const CATCH_UP_MS_PER_MS_HELD = 2
const LONGEST_CATCH_UP_MS = 200

/** After a hold, eases from where the pointer stood to where the head now is. */
export function createCatchUp(start: Point) {
  let position = start
  let catchUp = { from: start, spanMs: 0, doneMs: 0 }

  return function ease(aim: Point, frameMs: number, heldMs: number) {
    if (heldMs >= SHORTEST_HOLD_MS) {
      const spanMs = Math.min(heldMs * CATCH_UP_MS_PER_MS_HELD, LONGEST_CATCH_UP_MS)
      catchUp = {
        from: position,
        spanMs: Math.max(spanMs, catchUp.spanMs - catchUp.doneMs),
        doneMs: 0,
      }
    }
    catchUp.doneMs += frameMs
    const share = catchUp.doneMs < catchUp.spanMs ? catchUp.doneMs / catchUp.spanMs : 1
    position = towards(catchUp.from, aim, share * share * (3 - 2 * share))
    return position
  }
}
