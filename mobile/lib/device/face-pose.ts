import type { Face } from '@/lib/tracking/face-frame'
import { RADIANS, rotate } from '@/lib/utils/point'
import type { AnchorSample, InterfaceOrientation } from '@/modules/expo-depth-face'

type Vector = { x: number; y: number; z: number }

/** ARKit's camera has its x axis along the device, from top to bottom, however it is held. */
const CAMERA_TO_SCREEN_DEGREES: Record<InterfaceOrientation, number> = {
  landscapeRight: 0,
  portrait: -90,
  landscapeLeft: 180,
  portraitUpsideDown: 90,
}

const DEVICE_TOP = { x: -1, y: 0 }

/** ARKit sees the face as a mirror would, so its right is the right of the screen. */
export function faceFrom(anchor: AnchorSample, orientation: InterfaceOrientation): Face {
  const [up, forward, position] = [4, 8, 12].map((start): Vector => {
    const [x, y, z] = anchor.transform.slice(start, start + 3)
    return { ...rotate({ x, y }, CAMERA_TO_SCREEN_DEGREES[orientation]), z }
  })
  const head = anglesOf(forward)
  const eyes = anglesOf({ x: anchor.gaze[0], y: anchor.gaze[1], z: anchor.gaze[2] })
  return {
    ...head,
    roll: Math.atan2(-up.x, up.y) / RADIANS,
    eyeYaw: eyes.yaw,
    eyePitch: eyes.pitch,
    x: position.x * 100,
    y: position.y * 100,
    z: -position.z * 100,
    blinkLeft: anchor.blinkLeft,
    blinkRight: anchor.blinkRight,
    squintLeft: anchor.squintLeft,
    squintRight: anchor.squintRight,
    // After a stroke, one side of the mouth may not move at all.
    smile: Math.max(anchor.smileLeft, anchor.smileRight),
  }
}

export function cameraSideIn(orientation: InterfaceOrientation) {
  return rotate(DEVICE_TOP, CAMERA_TO_SCREEN_DEGREES[orientation])
}

function anglesOf({ x, y, z }: Vector) {
  return { yaw: Math.atan2(x, z) / RADIANS, pitch: Math.atan2(y, Math.hypot(x, z)) / RADIANS }
}
