import type { Light } from '@/lib/tracking/face-frame'
import { clamp } from '@/lib/utils/numbers'

/** Levels run from 0 to 1. */
export type Brightness = {
  read(): Promise<number>
  set(level: number): Promise<void>
  /** Hands the screen back to the system, whose level was `own`. */
  release(own: number): Promise<void>
}

export type Lighting = {
  /** The comfort setting, as a share of the device's own level. */
  share: number
  resting: boolean
  /** Something in Rest has to be read: a question, or a Call. */
  attending: boolean
  sunny: boolean
  /** How many steps of light the camera has asked for. Null while it is off. */
  cameraSteps: number | null
}

const LEAST_READABLE = 0.15
const RESTING_LEVEL = 0.05
const DARK_AT_SHARE = 0.4
/** The least level at each step. From the first step on, the page is pale and serves as a lamp. */
const CAMERA_LEVELS = [0.15, 0.15, 0.4]

export function isDimmed({ share, resting, sunny }: Lighting) {
  return !sunny && (resting || share < 1)
}

/** The level to hold, or null to leave the screen to the system. */
export function levelFor(lighting: Lighting, own: number) {
  if (!isDimmed(lighting)) return null
  const { share, resting, attending, cameraSteps } = lighting
  const wanted = resting && !attending ? RESTING_LEVEL : Math.max(LEAST_READABLE, own * share)
  const forCamera = cameraSteps === null ? 0 : CAMERA_LEVELS[cameraSteps]
  // Only a camera that has lost the face may have more light than the device's own level.
  return Math.max(Math.min(own, wanted), cameraSteps ? forCamera : Math.min(own, forCamera))
}

/** The theme that the lighting needs, if it needs one. */
export function shadeFor(lighting: Lighting) {
  if (!isDimmed(lighting)) return null
  if (lighting.cameraSteps) return 'light'
  return lighting.resting || lighting.share <= DARK_AT_SHARE ? 'dark' : null
}

const DARK_LUMA = 0.15
/** In APEX. The screen alone never gives this much, so its own light cannot turn it dark again. */
const LIT_ROOM = 0
const STEP_AFTER_MS = { up: 3000, down: 20_000 }
const LONGEST_GAP_MS = 250

/** Tells how many steps of light the camera needs from the screen. */
export function createCameraLamp() {
  let steps = 0
  let strugglingMs = 0
  let litMs = 0
  let lastAt = Infinity

  return function stepsFor(at: number, light: Light | null, seesWell: boolean) {
    const elapsed = clamp(at - lastAt, 0, LONGEST_GAP_MS)
    lastAt = at
    if (!light) return steps
    const lit = light.brightness !== null && light.brightness >= LIT_ROOM
    const struggles = !seesWell && !lit && (light.face ?? light.frame).luma < DARK_LUMA
    strugglingMs = Math.max(0, strugglingMs + (struggles ? elapsed : -elapsed))
    litMs = lit ? litMs + elapsed : 0
    if (litMs >= STEP_AFTER_MS.down) steps = 0
    if (strugglingMs >= STEP_AFTER_MS.up) {
      steps = Math.min(steps + 1, CAMERA_LEVELS.length - 1)
      strugglingMs = 0
    }
    return steps
  }
}
