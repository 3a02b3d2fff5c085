import type { Profile } from '@/lib/profile'
import { distance, type Point } from '@/lib/utils/point'
import { type FingerEvent, SLIP } from './finger'
import { targetAt } from './hit-test'
import { holdsUnchanged, type Scene, type SceneTarget } from './scene'

export type TouchSettings = Pick<Profile, 'touchHoldMs' | 'touchSelectsOnRelease'>

export const PLAIN_TAP: TouchSettings = { touchHoldMs: 0, touchSelectsOnRelease: true }

/** One finger, on `current` from `since`. */
export type TouchState = { current: SceneTarget | undefined; since: number; point: Point }

/** `ended` once the finger has made its selection, or can no longer make one. */
export function stepTouch(
  before: TouchState,
  event: FingerEvent | { type: 'tick'; at: number },
  scene: Scene,
  settings: TouchSettings
): { state: TouchState; ended: boolean; selected?: string } {
  const { phase, point } = event.type === 'finger' ? event : { ...before, phase: 'move' }
  const last = before.current
  if (phase === 'cancel' || (last && !holdsUnchanged(scene, last))) {
    return { state: before, ended: true }
  }

  // What opens under a finger that lies still is not what it came for.
  const lying = phase !== 'down' && !last && distance(point, before.point) < SLIP
  if (lying) return { state: before, ended: phase === 'up' }

  // A finger that slides off the keys to select nothing may well end on a touch area.
  const current =
    targetAt(scene, point, last) ??
    (phase === 'down' ? targetAt({ ...scene, targets: scene.touchAreas }, point) : undefined)
  const state = { current, point, since: current?.id === last?.id ? before.since : event.at }
  const { touchHoldMs, touchSelectsOnRelease } = settingsFor(current, settings)
  const due = event.at - state.since >= touchHoldMs && (phase === 'up' || !touchSelectsOnRelease)
  const selected = due ? current?.id : undefined
  return { state, selected, ended: phase === 'up' || selected !== undefined }
}

export function settingsFor(target: SceneTarget | undefined, settings: TouchSettings) {
  // Only as it lifts can a hand that rests there be told from a tap.
  if (target?.touchArea) return { touchHoldMs: settings.touchHoldMs, touchSelectsOnRelease: true }
  return target?.plainTap ? PLAIN_TAP : settings
}
