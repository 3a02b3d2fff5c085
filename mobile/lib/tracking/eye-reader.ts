import type { Point } from '@/lib/utils/point'
import { lidsOf } from './blink'
import { createEyeGuard } from './eye-guard'
import type { Face, FaceFrame, Sighting } from './face-frame'
import { TIGHTEST_SQUINT } from './lid-baseline'

export type EyeSample = Pick<FaceFrame, 'light' | 'cameraSide'> & {
  /** The eyes against the head, as the camera reports them. Null around a blink or a smile. */
  angles: Point | null
  shut: boolean
  face: Face
}

/** Eyes are not smoothed or centred here: within a look the reading is steady, and only wrong. */
export function createEyeReader() {
  const trusted = createEyeGuard()

  return function read(sighting: Sighting, gesturing: boolean): EyeSample {
    const { face, light } = sighting
    const angles = trusted(sighting, { x: face.eyeYaw, y: face.eyePitch })
    return { angles: gesturing ? null : angles, shut: lidsOf(face) > TIGHTEST_SQUINT, face, light }
  }
}
