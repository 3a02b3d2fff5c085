import type { Point } from '@/lib/utils/point'
import type { EyeSample } from './eye-reader'

export type FaceGesture = {
  kind: 'blink' | 'smile'
  /** When the lids or lips began to move. The selection belongs to what was current then. */
  beganAt: number
}

export type GestureReading = {
  /** The pointer stays still meanwhile, since a gesture moves the head too. */
  underWay: boolean
  /** On the one frame that completes a gesture: when it began. */
  completedFrom?: number
}

/** What tracking hands to access, once a frame. */
export type PointerSample = {
  at: number
  /** Fractions of the screen, before clamping. Null while there is no pose to show. */
  point: Point | null
  /** False while the pose is held or missing, so that it never advances a dwell. */
  live: boolean
  /** True once the face has been gone for 2 s. */
  faceLost: boolean
  /** True once the eyes have been shut for a second, and for a while after a doze. */
  eyesShut?: boolean
  /** Set on the one frame in which a face in another place is first followed. */
  newcomer?: boolean
  /** True while Re-centre waits for the user to face the middle. */
  centring?: boolean
  /** Set on the one frame that completes a gesture. */
  gesture: FaceGesture | null
  /** In place of `point`, for someone who chooses with the eyes alone. */
  eyes?: EyeSample
}
