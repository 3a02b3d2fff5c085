import type { Point } from '@/lib/utils/point'
import type { Skill } from '../skill/skill'
import { PLAIN_TAP } from '../steady-touch'
import type { Driver } from './driver'
import { createPointerDriver } from './pointer-driver'
import { createTouchDriver, RING_FRAME_MS } from './touch-driver'

/** The device outside has its own speed, and reports no blink or smile. */
const BY_DWELL = { selectGesture: 'dwell', pointerGain: 1, pointerSource: 'head' } as const
const ON_TARGET_MS = 50

/** Dwell under the system's own pointer, which reports only when it moves. Clicks and taps work too. */
export function createHoverDriver(skill?: Skill): Driver {
  const pointer = createPointerDriver(skill)
  const touch = createTouchDriver(PLAIN_TAP)
  let place: Point | null = null

  return (event, scene, profile) => {
    const { at } = event
    const settings = { ...profile, ...BY_DWELL }
    if (event.type === 'hover') place = event.point
    const touched = touch(event, scene, profile)
    const point = place && { x: place.x / scene.width, y: place.y / scene.height }
    const sample = { at, point, live: !touched.heldId, faceLost: !point, gesture: null }
    const { feedback, selection } = pointer(
      event.type === 'touched' ? event : { type: 'face', ...sample },
      scene,
      settings
    )
    if (touched.heldId || touched.selection) return touched
    const frameMs = feedback.progress > 0 ? RING_FRAME_MS : ON_TARGET_MS
    return { feedback, selection, dueAt: feedback.lit.length > 0 ? at + frameMs : undefined }
  }
}
