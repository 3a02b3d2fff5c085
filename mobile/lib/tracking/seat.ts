import { distance, scale } from '@/lib/utils/point'
import type { Face } from './face-frame'

/** Two heads are never nearer than this, and no head moves so far between frames. */
const APART_CM = 12
/** A face straight behind or before the last is the same one, with the device moved. */
const IN_LINE_CM = 5
/** The user may have been moved while out of sight, so a face that stays is followed in the end. */
const STAYS_MS = 5000

/** The camera follows whichever face it likes, and names none. This tells them apart by place. */
export function createSeatWatch() {
  let seated: Face | undefined
  let other: { face: Face; seenMs: number } | undefined

  return function whose(face: Face, frameMs: number): 'user' | 'stranger' | 'newcomer' {
    if (!seated || isSamePlace(seated, face)) {
      seated = face
      other = undefined
      return 'user'
    }
    other = { face, seenMs: other && isSamePlace(other.face, face) ? other.seenMs + frameMs : 0 }
    if (other.seenMs < STAYS_MS) return 'stranger'
    seated = face
    return 'newcomer'
  }
}

function isSamePlace(a: Face, b: Face) {
  if (Math.hypot(distance(a, b), a.z - b.z) < APART_CM) return true
  const [near, far] = a.z < b.z ? [a, b] : [b, a]
  return distance(near, scale(far, near.z / far.z)) < IN_LINE_CM
}
