import { Camera } from 'expo-camera'
import { Linking } from 'react-native'
import type { CameraEvent, FaceCamera } from '@/lib/tracking/face-camera'
import type { FaceFrame } from '@/lib/tracking/face-frame'
import { createEmitter } from '@/lib/utils/emitter'
import { depthFaceModule, type InterfaceOrientation } from '@/modules/expo-depth-face'
import { cameraSideIn, faceFrom } from './face-pose'

const SERIOUS_HEAT = 2
const NO_HEAT = 0
/** No frame is this late, so the clocks must have been linked by a bad timestamp. */
const LATEST_FRAME_MS = 5000

export function createFaceCamera(): FaceCamera {
  const frames = createEmitter<FaceFrame>()
  const events = createEmitter<CameraEvent>()
  let orientation: InterfaceOrientation | undefined
  let clockOffset = Infinity

  depthFaceModule?.addListener('onSample', (sample) => {
    if (orientation && orientation !== sample.orientation) events.emit('turned')
    orientation = sample.orientation
    // The quickest delivery so far links the two clocks, so late frames keep their true spacing.
    const offset = performance.now() - sample.timestamp * 1000
    clockOffset = offset - clockOffset < LATEST_FRAME_MS ? Math.min(clockOffset, offset) : offset
    const { anchor, frameRegion, faceRegion = null, brightness = null } = sample
    frames.emit({
      at: sample.timestamp * 1000 + clockOffset,
      face: anchor ? faceFrom(anchor, orientation) : null,
      light: frameRegion ? { frame: frameRegion, face: faceRegion, brightness } : null,
      cameraSide: cameraSideIn(orientation),
    })
  })
  depthFaceModule?.addListener('onSession', ({ change }) => events.emit(change))
  depthFaceModule?.addListener('onHeat', ({ level }) => {
    if (level >= SERIOUS_HEAT) events.emit('hot')
    if (level === NO_HEAT) events.emit('cool')
  })

  return {
    async checkSupport() {
      if (!depthFaceModule) return 'unsupportedSystem'
      return (await depthFaceModule.hasDepthCamera()) ? 'supported' : 'noDepthCamera'
    },
    checkPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
    openSystemSettings: () => void Linking.openSettings(),
    start(framesPerSecond) {
      // The two clocks part while the device sleeps.
      clockOffset = Infinity
      void depthFaceModule?.start(framesPerSecond)
    },
    stop: () => void depthFaceModule?.stop(),
    setExposureBias: (stops) => void depthFaceModule?.setExposureBias(stops),
    onFrame: frames.on,
    onEvent: events.on,
  }
}
