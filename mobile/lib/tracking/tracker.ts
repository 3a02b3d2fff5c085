import { type Profile, usesEyes } from '@/lib/profile'
import type { Point } from '@/lib/utils/point'
import { createBlinkDetector } from './blink'
import { createDozeWatch, WIDE_AWAKE } from './doze'
import { createEyeReader } from './eye-reader'
import { type FaceFrame, FRAME_MS, LONGEST_FRAME_MS, type Sighting } from './face-frame'
import { createFrameClock, withoutBadNumbers } from './frame-check'
import { createPointer } from './pointer'
import type { FaceGesture, PointerSample } from './pointer-sample'
import { createSeatWatch } from './seat'
import { createSettling, type Neutral } from './settling'
import { createSmileDetector } from './smile'

export const HOLD_MS = 300
export const FACE_LOST_MS = 2000
/** Whoever selects Re-centre is facing that button, and needs a moment to face the middle. */
export const TURN_BACK_MS = 1500

/** Face frames in, pointer samples out. */
export function createTracker() {
  const detectors = { blink: createBlinkDetector(), smile: createSmileDetector() }
  const readEyes = createEyeReader()
  const timeOf = createFrameClock()
  const readLids = createDozeWatch()
  let lids = WIDE_AWAKE
  let whose = createSeatWatch()
  let neutralFrom = createSettling()
  let neutral: Neutral | null = null
  let pointer: ReturnType<typeof createPointer> | null = null
  let shown: { point: Point; noise: number } | null = null
  /** When Re-centre may start to look for the neutral pose. */
  let centreFrom: number | null = null
  let lastAt: number | null = null
  let seenAt: number | null = null

  function aim(sighting: Sighting, profile: Profile) {
    const source = profile.pointerSource
    if (sighting.at < (centreFrom ?? sighting.at)) return null
    neutral ??= neutralFrom(sighting, source)
    if (!neutral) return null
    centreFrom = null
    if (pointer?.source !== source) pointer = createPointer(source, neutral(source))
    return pointer.move(sighting, profile)
  }

  function see(sighting: Sighting, profile: Profile) {
    lids = readLids(sighting, profile)
    const kind = gestureOf(profile)
    const reading = kind && detectors[kind](sighting, profile)
    const gesturing = reading?.underWay ?? false
    const eyes = usesEyes(profile) ? readEyes(sighting, gesturing) : undefined
    const moved = gesturing || eyes ? null : aim(sighting, profile)
    shown = moved ?? shown
    const beganAt = kind === 'blink' && lids.resting ? undefined : reading?.completedFrom
    const gesture: FaceGesture | null = kind && beganAt !== undefined ? { kind, beganAt } : null
    return { live: moved?.live && !lids.shut, gesture, eyes }
  }

  return {
    step(frame: FaceFrame, profile: Profile): PointerSample {
      const at = timeOf(frame.at)
      const { face: anyFace, light, cameraSide } = withoutBadNumbers(frame)
      const repeated = at === lastAt
      const frameMs = lastAt === null || at - lastAt > LONGEST_FRAME_MS ? FRAME_MS : at - lastAt
      lastAt = at
      const who = anyFace && whose(anyFace, frameMs)
      const face = who === 'stranger' ? null : anyFace
      if (face || seenAt === null) seenAt = at
      const seen = face && !repeated ? see({ at, frameMs, face, light }, profile) : null
      return {
        at,
        point: shown && at - seenAt <= HOLD_MS ? shown.point : null,
        live: seen?.live ?? false,
        faceLost: at - seenAt >= FACE_LOST_MS,
        eyesShut: lids.resting,
        newcomer: who === 'newcomer',
        centring: centreFrom !== null,
        gesture: seen?.gesture ?? null,
        eyes: seen?.eyes && { ...seen.eyes, cameraSide },
      }
    },
    /** In degrees, as last measured. */
    noise: () => shown?.noise ?? 0,
    recentre() {
      whose = createSeatWatch()
      neutralFrom = createSettling()
      neutral = pointer = shown = null
      centreFrom = lastAt === null ? null : lastAt + TURN_BACK_MS
    },
    /** The time for which the camera was off is not time without a face. */
    resume() {
      whose = createSeatWatch()
      seenAt = shown = null
    },
  }
}

export function needsCamera(profile: Profile) {
  return profile.accessMethod === 'headGaze' || gestureOf(profile) !== null
}

export function gestureOf({ accessMethod, selectGesture, switchSource }: Profile) {
  const chosen =
    accessMethod === 'headGaze' ? selectGesture : accessMethod === 'switch' ? switchSource : null
  return chosen === 'blink' || chosen === 'smile' ? chosen : null
}
