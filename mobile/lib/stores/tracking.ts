import { createEmitter } from '@/lib/emitter'
import type { Unsubscribe } from '@/lib/services'
import { createExposureController } from '@/lib/tracking/exposure'
import type { CameraPermission, FaceCamera, FaceSupport } from '@/lib/tracking/face-camera'
import type { Face } from '@/lib/tracking/face-frame'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import { createSunlightDetector } from '@/lib/tracking/sunlight'
import { createTracker, needsCamera } from '@/lib/tracking/tracker'
import { defineStore } from './app'
import { createCameraSession } from './camera-session'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'

/** What the live meters show. `noise` is in degrees. */
export type FaceReading = { at: number; face: Face | null; noise: number }

type TrackingState = {
  support: 'checking' | FaceSupport
  permission: 'checking' | CameraPermission
  running: boolean
  faceLost: boolean
  centring: boolean
  sunny: boolean
  requestPermission(): Promise<CameraPermission>
  openSystemSettings(): void
  recentre(): void
  /** Samples bypass the store's state, so that pointer movement renders nothing. */
  onSample(listener: (sample: PointerSample) => void): Unsubscribe
  onReading(listener: (reading: FaceReading) => void): Unsubscribe
}

export const trackingStore = defineStore<TrackingState, { face: FaceCamera }>(
  (app) => (set, get) => {
    const camera = app.services.face
    const profiles = profileStore(app)
    const device = deviceStateStore(app)
    const samples = createEmitter<PointerSample>()
    const readings = createEmitter<FaceReading>()
    const tracker = createTracker()
    const biasFor = createExposureController()
    const isSunny = createSunlightDetector()

    const session = createCameraSession(camera, (frame) => {
      const sample = tracker.step(frame, profiles.getState().profile)
      const { at, faceLost, centring = false } = sample
      const sunny = isSunny(at, frame.light)
      const shown = get()
      if (faceLost !== shown.faceLost || centring !== shown.centring || sunny !== shown.sunny) {
        set({ faceLost, centring, sunny })
      }
      samples.emit(sample)
      readings.emit({ at, face: frame.face, noise: tracker.noise() })
      const bias = biasFor(frame)
      if (bias !== null) camera.setExposureBias(bias)
    })

    function runIfNeeded() {
      const running =
        needsCamera(profiles.getState().profile) &&
        device.getState().foreground &&
        get().support === 'supported' &&
        get().permission === 'granted'
      if (running === get().running) return
      set({ running, faceLost: false, centring: false, sunny: false })
      tracker.resume()
      if (running) session.start()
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
    camera.onEvent((event) => {
      if (event === 'turned') tracker.recentre()
      if (event === 'failed') void checkCamera()
    })
    void checkCamera()

    return {
      support: 'checking',
      permission: 'checking',
      running: false,
      faceLost: false,
      centring: false,
      sunny: false,
      async requestPermission() {
        const permission = await camera.requestPermission()
        set({ permission })
        runIfNeeded()
        return permission
      },
      openSystemSettings: () => camera.openSystemSettings(),
      recentre: tracker.recentre,
      onSample: samples.on,
      onReading: readings.on,
    }
  }
)
