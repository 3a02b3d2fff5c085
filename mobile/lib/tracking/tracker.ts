import type { Profile } from '@/lib/profile'
import { aimOf } from './aim'
import type { Face, FaceFrame } from './face-frame'
import { createPointer } from './pointer'
import type { FaceGesture, Point, PointerSample } from './pointer-sample'

export const HOLD_MS = 300
export const FACE_LOST_MS = 2000

/** Face frames in, pointer samples out. Frames must come in time order. */
export function createTracker() {
  let move = createPointer()
  let point: Point | null = null
  let lastAt: number | null = null
  let seenAt: number | null = null
  let began: number | null = null
  let spent = false

  function gestureIn(at: number, face: Face, profile: Profile): FaceGesture | null {
    const kind = gestureOf(profile)
    const beganAt = began
    const on =
      kind === 'blink'
        ? Math.min(face.blinkLeft, face.blinkRight) > profile.blinkThreshold
        : face.smile > profile.smileThreshold
    began = on ? (began ?? at) : null
    spent &&= on
    if (!kind || beganAt === null || spent) return null
    const ms = at - beganAt
    spent = kind === 'blink' ? !on && ms >= profile.shortestBlinkMs && ms <= 600 : on && ms >= 200
    return spent ? { kind, beganAt } : null
  }

  return {
    step({ at, face }: FaceFrame, profile: Profile): PointerSample {
      const frameMs = Math.min(at - (lastAt ?? at), 100)
      lastAt = at
      if (face || seenAt === null) seenAt = at
      if (!face) began = null
      const moved = face && move(at, frameMs, aimOf(face, profile.pointerSource), profile)
      point = moved ?? point
      return {
        at,
        point: at - seenAt > HOLD_MS ? null : point,
        live: moved !== null,
        faceLost: at - seenAt >= FACE_LOST_MS,
        gesture: face && gestureIn(at, face, profile),
      }
    },
    recentre() {
      move = createPointer()
    },
  }
}

export function needsCamera(profile: Profile) {
  return profile.accessMethod === 'headGaze' || gestureOf(profile) !== null
}

function gestureOf({ accessMethod, selectGesture, switchSource }: Profile) {
  const chosen =
    accessMethod === 'headGaze' ? selectGesture : accessMethod === 'switch' ? switchSource : null
  return chosen === 'blink' || chosen === 'smile' ? chosen : null
}
