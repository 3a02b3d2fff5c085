import { defineStore } from '@/lib/runtime/app'
import { createCameraSession } from '@/lib/runtime/camera-session'
import { createExposureController } from '@/lib/tracking/exposure'
import type { CameraPermission, FaceSupport } from '@/lib/tracking/face-camera'
import type { Face, FaceFrame } from '@/lib/tracking/face-frame'
import { isShaky } from '@/lib/tracking/frame-quality'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import { createSunlightDetector } from '@/lib/tracking/sunlight'
import { createTracker, needsCamera } from '@/lib/tracking/tracker'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'

const CALM = { faceLost: false, centring: false, sunny: false, shaky: false }
const CONDITIONS = Object.keys(CALM) as (keyof typeof CALM)[]

type TrackingState = typeof CALM & {
  support: 'checking' | FaceSupport
  permission: 'checking' | CameraPermission
  running: boolean
  fixedExposure: boolean
  requestPermission(): Promise<CameraPermission>
  openSystemSettings(): void
  recentre(): void
  /** While it lasts, something else has the camera, and there is no pointer. */
  lendCamera(): Unsubscribe
  /** Runs the camera, if that is already allowed, although no method needs it. Nothing is selected. */
  watch(listener: (frame: FaceFrame) => void): Unsubscribe
  /** Samples bypass the store's state, so that pointer movement renders nothing. */
  onSample(listener: (sample: PointerSample) => void): Unsubscribe
  onFrame(listener: (frame: FaceFrame) => void): Unsubscribe
  onFace(listener: (face: Face | null) => void): Unsubscribe
}

export const trackingStore = defineStore<TrackingState>((app) => (set, get) => {
  const camera = app.services.face
  const profiles = profileStore(app)
  const device = deviceStateStore(app)
  const samples = createEmitter<PointerSample>()
  const frames = createEmitter<FaceFrame>()
  const tracker = createTracker()
  const biasFor = createExposureController()
  const isSunny = createSunlightDetector()
  let [isLent, isWatched, isFilming] = [false, false, false]

  const session = createCameraSession(app, camera, (frame) => {
    if (!get().running) return frames.emit(frame)
    const sample = tracker.step(frame, profiles.getState().profile)
    const status = {
      faceLost: sample.faceLost,
      centring: sample.centring ?? false,
      sunny: isSunny(frame.at, frame.light),
      shaky: isShaky(tracker.noise(), get().shaky),
    }
    if (CONDITIONS.some((name) => status[name] !== get()[name])) set(status)
    samples.emit(sample)
    frames.emit(frame)
    const bias = biasFor(frame)
    if (bias !== null) camera.setExposureBias(bias)
  })

  function runIfNeeded() {
    const possible =
      !app.signal.aborted &&
      !isLent &&
      device.getState().foreground &&
      get().support === 'supported' &&
      get().permission === 'granted'
    const running = possible && needsCamera(profiles.getState().profile)
    if (running !== get().running) {
      set({ running, ...CALM })
      tracker.resume()
    }
    const filming = running || (possible && isWatched)
    if (filming === isFilming) return
    isFilming = filming
    if (filming) session.start()
    else session.stop()
  }

  async function checkCamera() {
    const [support, permission] = await Promise.all([
      camera.checkSupport(),
      camera.checkPermission(),
    ])
    set({ support, permission })
    runIfNeeded()
  }

  profiles.subscribe(runIfNeeded)
  device.subscribe(({ foreground }, before) => {
    if (foreground && !before.foreground) void checkCamera()
    else runIfNeeded()
  })
  app.onStop(
    camera.onEvent((event) => {
      if (event === 'turned') tracker.recentre()
      if (event === 'fixedExposure') set({ fixedExposure: true })
      if (event === 'failed') void checkCamera()
    })
  )
  app.onStop(runIfNeeded)
  void checkCamera()

  return {
    support: 'checking',
    permission: 'checking',
    running: false,
    fixedExposure: false,
    ...CALM,
    async requestPermission() {
      const permission = await camera.requestPermission()
      set({ permission })
      runIfNeeded()
      return permission
    },
    openSystemSettings: () => camera.openSystemSettings(),
    recentre: tracker.recentre,
    lendCamera() {
      isLent = true
      runIfNeeded()
      return () => {
        isLent = false
        runIfNeeded()
      }
    },
    watch(listener) {
      const stopListening = frames.on(listener)
      isWatched = true
      runIfNeeded()
      return () => {
        stopListening()
        isWatched = false
        runIfNeeded()
      }
    },
    onSample: samples.on,
    onFrame: frames.on,
    onFace: (listener) => frames.on(({ face }) => listener(face)),
  }
})
