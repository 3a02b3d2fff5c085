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
/** A light in which the face was seen well for this long is enough. */
const PROVEN_AFTER_MS = 5000
/** Even the most light has found no face by then, so the user has turned away. */
const AWAY_AFTER_MS = 15_000
/** They may turn back to where they are harder to see, and must still be able to call. */
const LOOK_AGAIN = { everyMs: 120_000, forMs: 3000 }

/** By half or more, which is one step of APEX. */
function isDarker(now: Light, before: Light) {
  if (now.brightness === null || before.brightness === null)
    return now.frame.luma <= before.frame.luma / 2
  return now.brightness <= before.brightness - 1
}

const oneMore = (steps: number) => Math.min(steps + 1, CAMERA_LEVELS.length - 1)

/** Tells how many steps of light the camera needs from the screen. */
export function createCameraLamp() {
  let steps = 0
  let enough: { steps: number; light: Light } | null = null
  let [strugglingMs, litMs, seenMs, awayMs] = [0, 0, 0, 0]
  let lastAt = Infinity

  return function stepsFor(at: number, light: Light | null, sight: 'good' | 'poor' | 'none') {
    const elapsed = clamp(at - lastAt, 0, LONGEST_GAP_MS)
    lastAt = at
    if (!light) return steps
    const lit = light.brightness !== null && light.brightness >= LIT_ROOM
    const struggles = sight !== 'good' && !lit && (light.face ?? light.frame).luma < DARK_LUMA
    strugglingMs = Math.max(0, strugglingMs + (struggles ? elapsed : -elapsed))
    litMs = lit ? litMs + elapsed : 0
    seenMs = sight === 'good' && !lit ? seenMs + elapsed : 0
    awayMs = sight === 'none' && !lit ? awayMs + elapsed : 0

    if (enough?.steps === steps && isDarker(light, enough.light)) [enough, seenMs] = [null, 0]
    if (seenMs >= PROVEN_AFTER_MS && enough?.steps !== steps) enough = { steps, light }
    if (litMs >= STEP_AFTER_MS.down) [steps, enough] = [0, null]

    if (enough && awayMs >= AWAY_AFTER_MS) {
      const isDue = awayMs % LOOK_AGAIN.everyMs < LOOK_AGAIN.forMs
      steps = isDue && (struggles || steps > enough.steps) ? oneMore(enough.steps) : enough.steps
      strugglingMs = 0
    } else if (strugglingMs >= STEP_AFTER_MS.up) {
      steps = oneMore(steps)
      strugglingMs = 0
    }
    return steps
  }
}
