import type { Profile } from '@/lib/profile'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import type { Point } from '@/lib/utils/point'
import type { SelectedVia } from '../registry'
import type { Scene, SceneTarget } from '../scene'
import type { FingerEvent } from '../steady-touch'

export type AccessEvent =
  | { type: 'tick'; at: number }
  | ({ type: 'face' } & PointerSample)
  | { type: 'key'; at: number; key: string; down: boolean }
  /** A finger on the surface that covers the screen. */
  | FingerEvent
  /** A finger straight on a target. */
  | { type: 'touched'; at: number }

export type Feedback = {
  lit: SceneTarget[]
  /** `scan` is the heavy outline of switch and swipe. */
  look: 'hover' | 'scan'
  /** How full the ring is, from 0 to 1. */
  progress: number
  cursor: Point | null
}

export type Outcome = {
  feedback: Feedback
  selection?: { id: string; via: SelectedVia }
  /** When the driver next needs a tick. */
  dueAt?: number
  /** The target under a finger. */
  heldId?: string
  /** Where to offer Re-centre to a pointer that is stuck at an edge. */
  rescueAt?: Point
}

/** One access method: its machines joined up. It holds no timer and reads no clock. */
export type Driver = (event: AccessEvent, scene: Scene, profile: Profile) => Outcome

export const NO_FEEDBACK: Feedback = { lit: [], look: 'hover', progress: 0, cursor: null }

export function selectionOf(id: string | undefined, via: SelectedVia) {
  return id === undefined ? undefined : { id, via }
}
