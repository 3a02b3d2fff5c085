import type { PointerSample } from '@/lib/tracking/pointer-sample'
import type { ScanEvent } from './scan'

/** Counted from when the eyes are taken as shut, so about 2 to 4 s in all. Longer is a rest. */
const CALL_CLOSURE_MS = { least: 1000, most: 3000 }

/** A blink or a smile is a press. Neither can be held, so a slow closing of the eyes asks for Call. */
export function createFaceSwitch() {
  let shutAt: number | undefined

  return function read({ at, gesture, eyesShut }: PointerSample): ScanEvent[] {
    const shutMs = eyesShut ? 0 : at - (shutAt ?? at)
    shutAt = eyesShut ? (shutAt ?? at) : undefined
    if (gesture) return [{ type: 'press', at, beganAt: gesture.beganAt, role: 'select' }]
    const asks = shutMs >= CALL_CLOSURE_MS.least && shutMs <= CALL_CLOSURE_MS.most
    return asks ? [{ type: 'offerCall', at }] : []
  }
}
