import type { Profile } from '@/lib/profile'
import { add, type Point, RADIANS, rotate, scale } from '@/lib/utils/point'
import type { Face } from './face-frame'

export type PointerSource = Profile['pointerSource']

/** At the default speed, this much aim crosses the screen on either axis. */
export const SCREEN_DEGREES = 30

/** How much of the eyes' own turn each source adds to the head's. */
export const EYE_SHARE: Record<PointerSource, number> = {
  head: 0,
  nose: 0,
  eyes: 1,
  headAndEyes: 0.5,
}

const NOSE_REACH_CM = 10
const SCREEN_NOSE_CM = 3

/** Where the user is pointing, in degrees along the screen's axes. */
export function aimOf(face: Face, source: PointerSource): Point {
  if (source === 'nose') return scale(noseTip(face), SCREEN_DEGREES / SCREEN_NOSE_CM)
  const eyes = rotate({ x: face.eyeYaw, y: face.eyePitch }, face.roll)
  return add({ x: face.yaw, y: face.pitch }, scale(eyes, EYE_SHARE[source]))
}

function noseTip({ x, y, yaw, pitch }: Face): Point {
  return {
    x: x + NOSE_REACH_CM * Math.sin(yaw * RADIANS) * Math.cos(pitch * RADIANS),
    y: y + NOSE_REACH_CM * Math.sin(pitch * RADIANS),
  }
}
