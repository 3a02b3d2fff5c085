import { SCREEN_DEGREES } from '@/lib/tracking/aim'
import type { Face } from '@/lib/tracking/face-frame'
import type { Point } from '@/lib/utils/point'

export const RESTING_FACE: Face = {
  yaw: 0,
  pitch: 0,
  roll: 0,
  eyeYaw: 0,
  eyePitch: 0,
  x: 0,
  y: 0,
  z: 45,
  blinkLeft: 0,
  blinkRight: 0,
  squintLeft: 0,
  squintRight: 0,
  smile: 0,
}

/** The head that puts the pointer on these fractions of the screen, at the default speed. */
export function facing({ x, y }: Point): Face {
  return { ...RESTING_FACE, yaw: (x - 0.5) * SCREEN_DEGREES, pitch: (0.5 - y) * SCREEN_DEGREES }
}
