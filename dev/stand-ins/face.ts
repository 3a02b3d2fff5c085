import { createStore } from 'zustand/vanilla'
import type { Size } from '@/lib/access/scene'
import type { EyesView } from '@/lib/eyes/pages/view'
import type { CameraEvent, CameraPermission, FaceCamera } from '@/lib/tracking/face-camera'
import { type Face, type FaceFrame, type Light, LONGEST_FRAME_MS } from '@/lib/tracking/face-frame'
import { CENTRE } from '@/lib/tracking/pointer'
import { SETTLE_MS } from '@/lib/tracking/settling'
import { TURN_BACK_MS } from '@/lib/tracking/tracker'
import { createEmitter } from '@/lib/utils/emitter'
import type { Point } from '@/lib/utils/point'
import { lidsAt } from '../face/acting'
import { createMouseEyes } from '../face/mouse-eyes'
import { STEADY } from '../face/people'
import { createPlayback } from '../face/playback'
import { facing } from '../face/resting-face'
import { createDropouts, createShaking, exposed, squinting } from '../face/sun'

const SWITCHES_OFF = {
  eyesClosed: false,
  smiling: false,
  faceAway: false,
  glare: false,
  darkRoom: false,
  dropouts: false,
  squint: false,
  noDepthCamera: false,
  permissionDenied: false,
}

const ROOM = { luma: 0.45, brightness: 2 }
const NIGHT = { luma: 0.01, brightness: -5 }
const SUN = { luma: 0.9, brightness: 10 }

export type FaceSwitches = typeof SWITCHES_OFF
export type FaceControls = ReturnType<typeof createFaceStandIn>['controls']

export function createFaceStandIn(initial: Partial<FaceSwitches> = {}) {
  const frames = createEmitter<FaceFrame>()
  const events = createEmitter<CameraEvent>()
  const switches = createStore(() => ({ ...SWITCHES_OFF, ...initial }))
  const shake = createShaking(1)
  const isLost = createDropouts(1)
  let timer: ReturnType<typeof setInterval> | undefined
  let framesDue: ReturnType<typeof createPlayback> | null = null
  let firstAt: number | null = null
  let target = CENTRE
  let bias = 0
  const person = createStore(() => STEADY)
  let screen: Size | null = null
  let eyes: ReturnType<typeof createMouseEyes> | null = null
  let lastAt = 0
  person.subscribe(() => (eyes = null))

  function tick() {
    const at = performance.now()
    const played = framesDue?.(at)
    if (framesDue && !played) controls.play(null)
    for (const frame of played ?? [{ at, face: steered(at), light: lightOf(ROOM) }]) {
      const { glare, darkRoom } = switches.getState()
      const light = glare ? lightOf(SUN) : darkRoom ? lightOf(NIGHT) : frame.light
      frames.emit({ at: frame.at, face: frame.face && switched(frame.face), light })
    }
  }

  /** Like a person, it faces the middle until the neutral pose has been taken. */
  function steered(at: number) {
    const frameMs = Math.min(at - lastAt, LONGEST_FRAME_MS)
    lastAt = at
    if (!controls.isTracked()) return facing(CENTRE)
    if (screen) {
      eyes ??= createMouseEyes(person.getState(), screen)
      return eyes(frameMs, target, controls.zones()?.page.length ?? 0)
    }
    if (firstAt === null || (switches.getState().faceAway && at - firstAt < SETTLE_MS)) firstAt = at
    return facing(at - firstAt < SETTLE_MS + 50 ? CENTRE : target)
  }

  function switched(plain: Face) {
    const { faceAway, dropouts, glare, squint, eyesClosed, smiling } = switches.getState()
    if (faceAway || (dropouts && isLost())) return null
    const face = { ...plain, ...(eyesClosed && lidsAt(0.95)), ...(smiling && { smile: 0.95 }) }
    const shaken = glare ? shake(face) : face
    return squint ? squinting(shaken) : shaken
  }

  function lightOf({ luma, brightness }: typeof ROOM): Light {
    return { face: exposed(luma, bias), frame: exposed(luma, bias), brightness }
  }

  const permission = async (): Promise<CameraPermission> =>
    switches.getState().permissionDenied ? 'denied' : 'granted'

  const controls = {
    switches,
    person,
    /** What the eyes' zones hold. */
    zones: (): EyesView | null => null,
    showZones: (zones: () => EyesView | null) => void (controls.zones = zones),
    /** False while the camera runs with no pointer or zones to steer. */
    isTracked: () => true,
    showTracking: (isTracked: () => boolean) => void (controls.isTracked = isTracked),
    /** Given a screen, the mouse moves the eyes over it and leaves the head still. */
    moveEyes(over: Size | null) {
      screen = over
      eyes = null
    },
    isRunning: () => timer !== undefined,
    lookAt: (point: Point) => void (target = point),
    set(change: Partial<FaceSwitches>) {
      switches.setState(change)
      if ('noDepthCamera' in change || 'permissionDenied' in change) events.emit('failed')
    },
    /** Plays a recording once, in place of the mouse. Null stops it. */
    play(recording: FaceFrame[] | null) {
      // Another person has sat down, so the neutral pose is taken again.
      events.emit('turned')
      firstAt = performance.now() + TURN_BACK_MS
      framesDue = recording && createPlayback(recording, firstAt)
    },
  }

  const camera: FaceCamera = {
    checkSupport: async () => (switches.getState().noDepthCamera ? 'noDepthCamera' : 'supported'),
    checkPermission: permission,
    requestPermission: permission,
    openSystemSettings: () => controls.set({ permissionDenied: false }),
    start(framesPerSecond) {
      clearInterval(timer)
      timer = setInterval(tick, 1000 / framesPerSecond)
    },
    stop() {
      clearInterval(timer)
      timer = undefined
    },
    setExposureBias: (stops) => void (bias = stops),
    onFrame: frames.on,
    onEvent: events.on,
  }

  return { camera, controls }
}
