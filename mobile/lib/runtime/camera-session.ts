import type { CameraEvent, FaceCamera } from '@/lib/tracking/face-camera'
import type { FaceFrame } from '@/lib/tracking/face-frame'
import { withoutBadNumbers } from '@/lib/tracking/frame-check'
import type { Lifetime } from './lifetime'

const WATCH_MS = 100
const FIRST_RESTART_MS = 3000
const SLOWEST_RESTART_MS = 12_000
const FULL_RATE = 60
const HOT_RATE = 30

/** Keeps the camera delivering. While it is silent, the listener gets frames with no face. */
export function createCameraSession(
  { createTimer, onStop }: Lifetime,
  camera: FaceCamera,
  listener: (frame: FaceFrame) => void
) {
  const watch = createTimer()
  let running = false
  /** Something else has the camera, such as the sheet that takes a photo, and a restart would take it. */
  let interrupted = false
  let rate = FULL_RATE
  let lastAt = -Infinity
  // Counted in ticks, so that a stall of our own thread is not blamed on the camera.
  let silentMs = 0
  let restartAtMs = FIRST_RESTART_MS

  function deliver(frame: FaceFrame) {
    if (frame.at <= lastAt) return
    lastAt = frame.at
    listener(frame)
  }

  function checkForSilence() {
    watch.start(checkForSilence, WATCH_MS)
    silentMs += WATCH_MS
    if (silentMs > WATCH_MS) deliver({ at: performance.now(), face: null, light: null })
    if (interrupted || silentMs < restartAtMs) return
    restartAtMs += Math.min(restartAtMs, SLOWEST_RESTART_MS)
    camera.start(rate)
  }

  function onFrame(frame: FaceFrame) {
    if (!running) return
    interrupted = false
    silentMs = 0
    restartAtMs = FIRST_RESTART_MS
    // A frame from the future would hold up every later one.
    const now = performance.now()
    deliver(withoutBadNumbers(frame.at <= now + WATCH_MS ? frame : { ...frame, at: now }))
  }

  function onEvent(event: CameraEvent) {
    const before = rate
    if (event === 'hot') rate = HOT_RATE
    if (event === 'cool') rate = FULL_RATE
    if (event === 'interrupted') interrupted = true
    if (event === 'resumed' || event === 'failed') interrupted = false
    if (running && !interrupted && (event === 'resumed' || rate !== before)) camera.start(rate)
  }

  onStop(camera.onFrame(onFrame))
  onStop(camera.onEvent(onEvent))

  return {
    start() {
      silentMs = 0
      restartAtMs = FIRST_RESTART_MS
      running = true
      interrupted = false
      watch.start(checkForSilence, WATCH_MS)
      camera.start(rate)
    },
    stop() {
      running = false
      watch.clear()
      camera.stop()
    },
  }
}
