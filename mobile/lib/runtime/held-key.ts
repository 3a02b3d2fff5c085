import { type FingerEvent, RESTING_MS, SLIP, type Touch } from '@/lib/access/finger'
import type { Registry } from '@/lib/access/registry'
import type { Scene } from '@/lib/access/scene'
import type { Profile } from '@/lib/profile'
import { clamp } from '@/lib/utils/numbers'
import { distance } from '@/lib/utils/point'
import type { Timer } from './lifetime'

/** A press repeats once it has lasted this many times as long as any of the user's latest. */
const BEYOND_USUAL = 2
const PRESSES_KEPT = 30
const FIRST_REPEAT_MS = { least: 700, most: 3000 }
/** A run starts slowly, so that a press that was only a little too long costs little. */
const PACE_MS = { first: 250, gain: 25, fastest: 75 }
/** Someone who means it lifts the finger when the run stops. One that lies this much longer rests. */
const TIME_TO_LIFT_MS = 3000

type Parts = {
  timer: Timer
  registry: Pick<Registry, 'get'>
  measure(): Scene
  profile(): Pick<Profile, 'accessMethod' | 'touchHoldMs' | 'touchRepeatMs'>
}

type Press = { id: string; touch: Touch; since: number; repeats: number }

export type HeldKey = ReturnType<typeof createHeldKey>

/** Repeats a key under a finger. It times the presses of all keys, to know this user's slow one from a hold. */
export function createHeldKey({ timer, registry, measure, profile }: Parts) {
  let lengths: number[] = []
  let held: Press | undefined
  let lastRun: Press | undefined

  function wait(ms: number, press: Press) {
    const { touchHoldMs, touchRepeatMs } = profile()
    timer.start(() => repeat(press), Math.max(ms, touchHoldMs, touchRepeatMs))
  }

  /** A dialog may have opened over the key, or a turn of the phone put another in its place. */
  function select(id: string, touch: Touch) {
    if (measure().byId.get(id)?.repeatsWhenHeld) registry.get(id)?.select('touch', touch)
  }

  function repeat(press: Press) {
    if (performance.now() - press.since > RESTING_MS) return timer.start(takeBack, TIME_TO_LIFT_MS)
    lastRun = press
    wait(Math.max(PACE_MS.fastest, PACE_MS.first - PACE_MS.gain * press.repeats++), press)
    select(press.id, press.touch)
  }

  function stop() {
    const press = held
    held = undefined
    timer.clear()
    return press
  }

  function takeBack() {
    const press = stop()
    if (press?.repeats) select(press.id, { ...press.touch, wasResting: true })
  }

  function lift() {
    const press = stop()
    const length = press?.repeats === 0 ? performance.now() - press.since : Infinity
    if (length < RESTING_MS) lengths = [...lengths, length].slice(-PRESSES_KEPT)
  }

  return {
    press(id: string, touch: Touch) {
      const { isKey, repeatsWhenHeld } = registry.get(id)?.traits ?? {}
      stop()
      if (!isKey) return
      held = { id, touch, since: performance.now(), repeats: 0 }
      // The hand of someone who selects in another way has only fallen there.
      if (!repeatsWhenHeld || profile().accessMethod !== 'touch') return
      const { least, most } = FIRST_REPEAT_MS
      wait(clamp(BEYOND_USUAL * Math.max(0, ...lengths), least, most), held)
    },
    lift,
    /** For a finger on the surface that covers the screen. */
    follow({ finger, phase, point }: Omit<FingerEvent, 'at'>) {
      if (finger !== held?.touch.finger) return
      if (phase !== 'move' || distance(point, held.touch.point ?? point) > 2 * SLIP) lift()
    },
    /** Something else has been selected, so a finger that is still on the key only rests there. */
    interrupt: takeBack,
    /** Such a touch selects nothing more as it lifts. */
    hasRepeated: (id: string, { landedAt }: Touch) =>
      lastRun?.id === id && lastRun.touch.landedAt === landedAt,
  }
}
