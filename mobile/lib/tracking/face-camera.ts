import type { Unsubscribe } from '@/lib/utils/emitter'
import type { FaceFrame } from './face-frame'

export type FaceSupport = 'supported' | 'noDepthCamera' | 'unsupportedSystem'
export type CameraPermission = 'undetermined' | 'granted' | 'denied'

/**
 * `turned`: the interface has rotated, so the neutral pose no longer holds. `fixedExposure`: this
 * device does not let the app adjust the exposure.
 */
export type CameraEvent =
  'interrupted' | 'resumed' | 'failed' | 'hot' | 'cool' | 'turned' | 'fixedExposure'

export type FaceCamera = {
  checkSupport(): Promise<FaceSupport>
  checkPermission(): Promise<CameraPermission>
  requestPermission(): Promise<CameraPermission>
  openSystemSettings(): void
  /** Starts afresh if it is running already. */
  start(framesPerSecond: number): void
  stop(): void
  setExposureBias(stops: number): void
  /** Frames are stamped on the clock of `performance.now()`. */
  onFrame(listener: (frame: FaceFrame) => void): Unsubscribe
  onEvent(listener: (event: CameraEvent) => void): Unsubscribe
}
