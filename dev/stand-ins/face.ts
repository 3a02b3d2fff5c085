import { createEmitter } from '@/lib/emitter'
import type { CameraEvent, CameraPermission, FaceCamera } from '@/lib/tracking/face-camera'
import type { FaceFrame } from '@/lib/tracking/face-frame'
import { CENTRE } from '@/lib/tracking/pointer'
import type { Point } from '@/lib/tracking/pointer-sample'
import { SETTLE_MS } from '@/lib/tracking/settling'
import { facing } from '../face/resting-face'

const SWITCHES_OFF = {
  eyesClosed: false,
  smiling: false,
  faceAway: false,
  noDepthCamera: false,
  permissionDenied: false,
}

export type FaceSwitches = typeof SWITCHES_OFF
export type FaceControls = ReturnType<typeof createFaceStandIn>['controls']

export function createFaceStandIn(initial: Partial<FaceSwitches> = {}) {
  const frames = createEmitter<FaceFrame>()
  const events = createEmitter<CameraEvent>()
  const switches = { ...SWITCHES_OFF, ...initial }
  let timer: ReturnType<typeof setInterval> | undefined
  let firstAt: number | null = null
  let target = CENTRE

  function emitFrame() {
    const at = performance.now()
    firstAt ??= at
    const lids = switches.eyesClosed ? 0.95 : 0
    const face = {
      // Like a person, it faces the middle until the neutral pose has been taken.
      ...facing(at - firstAt < SETTLE_MS + 50 ? CENTRE : target),
      blinkLeft: lids,
      blinkRight: lids,
      smile: switches.smiling ? 0.95 : 0,
    }
    frames.emit({ at, face: switches.faceAway ? null : face, light: null })
  }

  const permission = async (): Promise<CameraPermission> =>
    switches.permissionDenied ? 'denied' : 'granted'

  const controls = {
    lookAt: (point: Point) => void (target = point),
    set(change: Partial<FaceSwitches>) {
      Object.assign(switches, change)
      if ('noDepthCamera' in change || 'permissionDenied' in change) events.emit('failed')
    },
  }

  const camera: FaceCamera = {
    checkSupport: async () => (switches.noDepthCamera ? 'noDepthCamera' : 'supported'),
    checkPermission: permission,
    requestPermission: permission,
    openSystemSettings: () => controls.set({ permissionDenied: false }),
    start(framesPerSecond) {
      clearInterval(timer)
      timer = setInterval(emitFrame, 1000 / framesPerSecond)
    },
    stop: () => clearInterval(timer),
    setExposureBias() {},
    onFrame: frames.on,
    onEvent: events.on,
  }

  return { camera, controls }
}
