import { createEmitter } from '@/lib/emitter'
import type { Unsubscribe } from '@/lib/services'
import type { CameraPermission, FaceCamera, FaceSupport } from '@/lib/tracking/face-camera'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import { createTracker, needsCamera } from '@/lib/tracking/tracker'
import { defineStore } from './app'
import { createCameraSession } from './camera-session'
import { deviceStateStore } from './device-state'
import { profileStore } from './profile'

type TrackingState = {
  support: 'checking' | FaceSupport
  permission: 'checking' | CameraPermission
  running: boolean
  faceLost: boolean
  sunny: boolean
  requestPermission(): Promise<CameraPermission>
  openSystemSettings(): void
  recentre(): void
  /** Samples bypass the store's state, so that pointer movement renders nothing. */
  onSample(listener: (sample: PointerSample) => void): Unsubscribe
}

export const trackingStore = defineStore<TrackingState, { face: FaceCamera }>(
  (app) => (set, get) => {
    const camera = app.services.face
    const profiles = profileStore(app)
    const device = deviceStateStore(app)
    const samples = createEmitter<PointerSample>()
    const tracker = createTracker()

    const session = createCameraSession(camera, (frame) => {
      const sample = tracker.step(frame, profiles.getState().profile)
      if (sample.faceLost !== get().faceLost) set({ faceLost: sample.faceLost })
      samples.emit(sample)
    })

    function runIfNeeded() {
      const running =
        needsCamera(profiles.getState().profile) &&
        device.getState().foreground &&
        get().support === 'supported' &&
        get().permission === 'granted'
      if (running === get().running) return
      set({ running, faceLost: false })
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
    }
  }
)
