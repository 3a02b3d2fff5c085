import { startPointer, stepPointer } from '@/lib/access/pointer'
import { buildScene, SCAN_ORDER, type Scene } from '@/lib/access/scene'
import { newSkill } from '@/lib/access/skill/skill'
import { DEFAULT_PROFILE, type Profile } from '@/lib/profile'
import type { FaceFrame } from '@/lib/tracking/face-frame'
import { createTracker } from '@/lib/tracking/tracker'

export const PHONE = { width: 390, height: 844 }
export const GROUP = { id: 'screen', order: SCAN_ORDER.content }

const ONE_TARGET = buildScene(PHONE, [
  {
    id: 'all',
    label: 'all',
    rect: { x: 0, y: 0, ...PHONE },
    group: GROUP,
    catchesStrayPointer: true,
  },
])

/** The shipped path from a face frame to a selection, from a fresh state. */
export function createReplay(settings: Partial<Profile> = {}, scene: Scene = ONE_TARGET) {
  const profile: Profile = { ...DEFAULT_PROFILE, accessMethod: 'headGaze', ...settings }
  const tracker = createTracker()
  const skill = newSkill()
  let pointer = startPointer(scene)

  return function step(frame: FaceFrame) {
    const sample = tracker.step(frame, profile)
    const { state, selected } = stepPointer(pointer, sample, scene, profile, skill)
    pointer = state
    return { ...sample, selected }
  }
}

export function replay(frames: FaceFrame[], settings?: Partial<Profile>) {
  return frames.map(createReplay(settings))
}
