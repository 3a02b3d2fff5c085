import type { Profile } from '@/lib/profile'
import type { Point } from '@/lib/utils/point'
import { targetAt } from './hit-test'
import { holdsUnchanged, type Scene, type SceneTarget, type Step } from './scene'

export type TouchSettings = Pick<Profile, 'touchHoldMs' | 'touchSelectsOnRelease'>

export type FingerEvent = {
  type: 'finger'
  phase: 'down' | 'move' | 'up' | 'cancel'
  at: number
  point: Point
}

/** Null while no finger is down, and once this touch has made its selection. */
export type TouchState = { current: SceneTarget | undefined; since: number } | null

export function stepTouch(
  before: TouchState,
  event: FingerEvent | { type: 'tick'; at: number },
  scene: Scene,
  settings: TouchSettings
): Step<TouchState> {
  const phase = event.type === 'finger' ? event.phase : 'move'
  const replaced = before?.current && !holdsUnchanged(scene, before.current)
  if (phase === 'cancel' || (phase !== 'down' && (!before || replaced))) return { state: null }

  const last = phase === 'down' ? undefined : before?.current
  const current = event.type === 'finger' ? targetAt(scene, event.point, last) : last
  const since = before && last && current?.id === last.id ? before.since : event.at
  const heldEnough = event.at - since >= settings.touchHoldMs
  if (current && heldEnough && (phase === 'up' || !settings.touchSelectsOnRelease)) {
    return { state: null, selected: current.id }
  }
  return { state: phase === 'up' ? null : { current, since } }
}
