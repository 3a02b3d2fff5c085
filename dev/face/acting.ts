import type { Face, FaceFrame } from '@/lib/tracking/face-frame'
import { RESTING_FACE } from './resting-face'

/** Frames of a resting face that does what `act` gives for each moment. Null is a lost frame. */
export function acted(ms: number, act: (at: number) => Partial<Face> | null, hertz = 60) {
  return Array.from({ length: Math.round((ms * hertz) / 1000) }, (_, index): FaceFrame => {
    const at = (index * 1000) / hertz
    const change = act(at)
    return { at, face: change && { ...RESTING_FACE, ...change }, light: null }
  })
}

export const lidsAt = (score: number) => ({ blinkLeft: score, blinkRight: score })
