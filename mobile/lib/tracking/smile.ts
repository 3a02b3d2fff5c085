import type { Profile } from '@/lib/profile'
import type { Sighting } from './face-frame'
import { createOnset } from './onset'
import type { GestureReading } from './pointer-sample'

const SMILE_MS = 200
const RELAXED_SHARE = 0.75
const RELAXED_MS = 100
/** A longer dropout starts the count again. */
const LONGEST_UNSEEN_MS = 150
/** Lips that have risen this share of the threshold in a moment are on their way to a smile. */
const STARTED_SHARE = 0.25
/** A smile that lasts longer than this after it has selected lets the pointer go. */
const LINGER_MS = 700

/** Selects once a smile has been held, and not again until the face has relaxed. */
export function createSmileDetector() {
  const onsetOf = createOnset(400)
  let smile: { beganAt: number; heldMs: number } | null = null
  let selectedAt: number | null = null
  let relaxedMs = 0
  let lastAt = -Infinity

  return function read(
    { at, frameMs, face }: Sighting,
    { smileThreshold }: Pick<Profile, 'smileThreshold'>
  ): GestureReading {
    const { rise, beganAt } = onsetOf(at, face.smile)
    if (at - lastAt > LONGEST_UNSEEN_MS) smile = null
    lastAt = at

    relaxedMs = face.smile < smileThreshold * RELAXED_SHARE ? relaxedMs + frameMs : 0
    if (relaxedMs >= RELAXED_MS) selectedAt = null

    if (selectedAt !== null || face.smile <= smileThreshold) smile = null
    else smile = smile ? { ...smile, heldMs: smile.heldMs + frameMs } : { beganAt, heldMs: 0 }

    const starting = smile !== null || rise > smileThreshold * STARTED_SHARE
    const underWay = selectedAt === null ? starting : at - selectedAt < LINGER_MS
    if (!smile || Math.round(smile.heldMs) < SMILE_MS) return { underWay }
    selectedAt = at
    return { underWay, completedFrom: smile.beganAt }
  }
}
