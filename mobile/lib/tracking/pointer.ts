import type { Profile } from '@/lib/profile'
import { SCREEN_DEGREES } from './aim'
import { FRAME_MS, subtract, towards } from './maths'
import { createNoiseMeter } from './noise-meter'
import type { Point } from './pointer-sample'
import { createSettling } from './settling'
import { createSpikeGate } from './spike-gate'
import { createStabiliser } from './stabiliser'

export type PointerSettings = Pick<
  Profile,
  'pointerGain' | 'horizontalGain' | 'verticalGain' | 'smoothing'
>

export const CENTRE: Point = { x: 0.5, y: 0.5 }

/** Turns aims into places on the screen, around the pose in which the user first settles. */
export function createPointer() {
  const measureNoise = createNoiseMeter()
  const admits = createSpikeGate()
  const restingAim = createSettling()
  let centred: { neutral: Point; follow: ReturnType<typeof createStabiliser> } | null = null
  let point = CENTRE

  return function move(at: number, frameMs: number, aim: Point, settings: PointerSettings) {
    const noise = measureNoise(aim)
    if (!admits(at, aim, noise)) return null
    if (!centred) {
      const neutral = restingAim(at, aim)
      if (!neutral) return null
      centred = { neutral, follow: createStabiliser(neutral) }
    }
    const raw = onScreen(subtract(centred.follow(aim, frameMs, noise), centred.neutral), settings)
    point = towards(raw, point, settings.smoothing ** (frameMs / FRAME_MS))
    return point
  }
}

function onScreen(turn: Point, settings: PointerSettings): Point {
  const speed = settings.pointerGain / SCREEN_DEGREES
  return {
    x: CENTRE.x + turn.x * speed * settings.horizontalGain,
    y: CENTRE.y - turn.y * speed * settings.verticalGain,
  }
}
