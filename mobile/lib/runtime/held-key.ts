import { type FingerEvent, RESTING_MS, SLIP, type Touch } from '@/lib/access/finger'
import type { Registry } from '@/lib/access/registry'
import type { Scene } from '@/lib/access/scene'
import type { Skill } from '@/lib/access/skill/skill'
import type { Profile } from '@/lib/profile'
import { distance } from '@/lib/utils/point'
import type { Timer } from './lifetime'

/** A press repeats once it has lasted this many times as long as any of the user's latest. */
const BEYOND_USUAL = 2
const PRESSES_KEPT = 30
const EARLIEST_REPEAT_MS = 700
/** A run starts slowly, so that a press that was only a little too long costs little. */
const PACE_MS = { first: 250, gain: 25, fastest: 75 }
/** A run stops in time for the finger to lift before it would count as resting. */
const LONGEST_RUN_MS = RESTING_MS - 1500

type Parts = {
  timer: Timer
  registry: Pick<Registry, 'get'>
  measure(): Scene
  profile(): Pick<Profile, 'accessMethod' | 'touchHoldMs' | 'touchRepeatMs'>
  skill: Pick<Skill, 'touchesMs'>
  /** The presses so far now call for another wait, which must outlive a restart. */
  onLearned(): void
}

type Press = { id: string; touch: Touch; since: number; mayRepeat?: boolean; repeats: number }

export type HeldKey = ReturnType<typeof createHeldKey>

/** Repeats a key under a finger. It times the presses of all keys, to know this user's slow one from a hold. */
export function createHeldKey({ timer, registry, measure, profile, skill, onLearned }: Parts) {
  let held: Press | undefined
  let lastRun: Press | undefined

  const firstWaitMs = () =>
    Math.max(EARLIEST_REPEAT_MS, BEYOND_USUAL * Math.max(...skill.touchesMs))

  function wait(ms: number, press: Press) {
    const { touchHoldMs, touchRepeatMs } = profile()
    const waitMs = Math.max(ms, touchHoldMs, touchRepeatMs)
    const heldMs = performance.now() - press.since
    if (heldMs + waitMs > LONGEST_RUN_MS) timer.start(takeBack, Math.max(0, RESTING_MS - heldMs))
    else timer.start(() => repeat(press), waitMs)
  }

  /** A dialog may have opened over the key, or a turn of the phone put another in its place. */
  function select(id: string, touch: Touch) {
    if (measure().byId.get(id)?.repeatsWhenHeld) registry.get(id)?.select('touch', touch)
  }

  function repeat(press: Press) {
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
    // A long press of a key that repeats may be a hold that was given up, so it is not timed.
    const length = press && !press.mayRepeat ? performance.now() - press.since : Infinity
    if (length >= RESTING_MS) return
    const waitedMs = firstWaitMs()
    skill.touchesMs = [...skill.touchesMs, Math.round(length)].slice(-PRESSES_KEPT)
    if (firstWaitMs() !== waitedMs) onLearned()
  }

  return {
    press(id: string, touch: Touch) {
      const { isKey, meaning, repeatsWhenHeld } = registry.get(id)?.traits ?? {}
      stop()
      if (!isKey && meaning === undefined) return
      held = { id, touch, since: performance.now(), mayRepeat: repeatsWhenHeld, repeats: 0 }
      // The hand of someone who selects in another way has only fallen there.
      if (repeatsWhenHeld && profile().accessMethod === 'touch') wait(firstWaitMs(), held)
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
