import type { Profile } from '@/lib/profile'
import { distance, type Point, subtract, towards } from '@/lib/utils/point'
import { aimOf, EYE_SHARE, type PointerSource, SCREEN_DEGREES } from './aim'
import { createCatchUp } from './catch-up'
import { createEyeGuard } from './eye-guard'
import { FRAME_MS, type Sighting } from './face-frame'
import { noiseFromLight } from './frame-quality'
import { createNoiseMeter } from './noise-meter'
import { createSpikeGate } from './spike-gate'
import { createStabiliser } from './stabiliser'

export type PointerSettings = Pick<
  Profile,
  'pointerGain' | 'horizontalGain' | 'verticalGain' | 'smoothing'
>

export const CENTRE: Point = { x: 0.5, y: 0.5 }
/** Until it has caught up after a hold, the pointer may be on a key that the head has left. */
const CAUGHT_UP_DEGREES = 1.5

/** Turns one source's aims into places on the screen, around its neutral aim. */
export function createPointer(source: PointerSource, neutral: Point) {
  const trusted = EYE_SHARE[source] > 0 ? createEyeGuard() : (_: Sighting, aim: Point) => aim
  const measureNoise = createNoiseMeter()
  const admits = createSpikeGate()
  const follow = createStabiliser(neutral)
  const ease = createCatchUp(neutral)
  let point = CENTRE
  let movedAt: number | null = null

  /** Gives null for a frame that cannot be trusted. */
  function move(sighting: Sighting, settings: PointerSettings) {
    const { at, frameMs, face, light } = sighting
    const aim = trusted(sighting, aimOf(face, source))
    if (!aim) return null
    const noise = Math.max(measureNoise(aim), noiseFromLight(light?.face))
    if (!admits(at, aim, noise)) return null

    const heldMs = at - frameMs - (movedAt ?? at)
    movedAt = at
    const steady = follow(aim, frameMs, noise, settings.pointerGain)
    const eased = ease(steady, frameMs, heldMs)
    const raw = onScreen(subtract(eased, neutral), settings)
    point = towards(raw, point, settings.smoothing ** (frameMs / FRAME_MS))
    return { point, noise, live: distance(eased, steady) < CAUGHT_UP_DEGREES }
  }

  return { source, move }
}

function onScreen(turn: Point, settings: PointerSettings): Point {
  const speed = settings.pointerGain / SCREEN_DEGREES
  return {
    x: CENTRE.x + turn.x * speed * settings.horizontalGain,
    y: CENTRE.y - turn.y * speed * settings.verticalGain,
  }
}
