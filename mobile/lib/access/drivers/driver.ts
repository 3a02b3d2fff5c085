import type { Profile } from '@/lib/profile'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import type { Point } from '@/lib/utils/point'
import type { FingerEvent, Touch } from '../finger'
import type { SelectedVia } from '../registry'
import type { Scene, SceneTarget, Turn } from '../scene'

export type AccessEvent =
  | { type: 'tick'; at: number }
  | ({ type: 'face' } & PointerSample)
  | { type: 'key'; at: number; key: string; down: boolean }
  /** A finger on the surface that covers the screen. */
  | FingerEvent
  /** The system's own pointer, in pixels. Null once it has left. */
  | { type: 'hover'; at: number; point: Point | null }
  /** A finger straight on a target. */
  | { type: 'touched'; at: number }
  /** A finger on the card of one of the eyes' zones. */
  | { type: 'zone'; at: number; zone: number }
  | { type: 'practise'; at: number }

export type Feedback = {
  lit: SceneTarget[]
  /** `scan` is the heavy outline of switch and swipe, and `exit` the way out of a scanned row. */
  look: 'hover' | 'scan' | 'exit'
  /** How full the ring is, from 0 to 1. */
  progress: number
  cursor: Point | null
  /** For the eyes, in place of the rest: where they look, and the zone that they dwell on. */
  gaze?: { point: Point | null; zone?: number; progress: number }
}

export type Outcome = {
  feedback: Feedback
  selection?: { id: string; via: SelectedVia; touch?: Touch }
  /** For the scene's tracer. */
  turns?: Turn[]
  /** When the driver next needs a tick. */
  dueAt?: number
  /** The target under a finger. */
  heldId?: string
  /** Where to offer Re-centre to a pointer that is stuck at an edge. */
  rescueAt?: Point
  /** Why a face that is in view selects nothing. One that comes back must first move. */
  hint?: 'eyesShut' | 'move'
  /** Where a supporter's finger must slide next. */
  slideTo?: Point
}

/** One access method: its machines joined up. It holds no timer and reads no clock. */
export type Driver = (event: AccessEvent, scene: Scene, profile: Profile) => Outcome

export const NO_FEEDBACK: Feedback = { lit: [], look: 'hover', progress: 0, cursor: null }

export function selectionOf(id: string | undefined, via: SelectedVia, touch?: Touch) {
  return id === undefined ? undefined : { id, via, touch }
}
