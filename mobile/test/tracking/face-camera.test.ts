import { beforeEach, expect, test, vi } from 'vitest'
import { createFaceCamera } from '@/lib/device/face'
import { aimOf } from '@/lib/tracking/aim'

const native = vi.hoisted(() => ({ module: null, listeners: {} }))

vi.mock('@/modules/expo-depth-face', () => ({
  get depthFaceModule() {
    return native.module
  },
}))
vi.mock('expo-camera', () => ({ Camera: {} }))
vi.mock('react-native', () => ({ Linking: {} }))

/** The screen's right and up in camera space, as Apple documents `.camera` alignment. */
const SCREEN_AXES = {
  landscapeRight: { right: [1, 0], up: [0, 1] },
  portrait: { right: [0, 1], up: [-1, 0] },
  landscapeLeft: { right: [-1, 0], up: [0, -1] },
  portraitUpsideDown: { right: [0, -1], up: [1, 0] },
}
const [SIN, COS] = [Math.sin(Math.PI / 18), Math.cos(Math.PI / 18)]

function sampleOf(orientation, { up = [0, 1, 0], forward = [0, 0, 1], gaze = [0, 0, 2] } = {}) {
  const axes = SCREEN_AXES[orientation]
  const column = ([x, y, z]) => [...[0, 1].map((i) => x * axes.right[i] + y * axes.up[i]), z, 0]
  const transform = [[1, 0, 0], up, forward, [0.02, -0.05, -0.4]].flatMap(column)
  return { timestamp: 5, orientation, anchor: { transform, gaze, smileLeft: 0, smileRight: 0.7 } }
}

function openCamera() {
  const camera = createFaceCamera()
  const [frames, events] = [[], []]
  camera.onFrame((frame) => frames.push(frame))
  camera.onEvent((event) => events.push(event))
  return { camera, frames, events }
}

beforeEach(() => {
  vi.restoreAllMocks()
  native.module = {
    addListener: (name, listener) => (native.listeners[name] = listener),
    hasDepthCamera: async () => false,
  }
})

test.each(Object.keys(SCREEN_AXES))('right is right and up is up in %s', (orientation) => {
  const { frames } = openCamera()
  native.listeners.onSample(sampleOf(orientation, { forward: [SIN, 0, COS] }))
  native.listeners.onSample(sampleOf(orientation, { forward: [0, SIN, COS], up: [0, COS, -SIN] }))
  const near = (value) => expect.closeTo(value)
  expect(frames.map(({ face }) => face)).toMatchObject([
    { yaw: near(10), pitch: near(0), roll: near(0), x: near(2), y: near(-5), z: near(40) },
    { yaw: near(0), pitch: near(10), smile: 0.7 },
  ])
})

test('eyes raised to the brow point sideways for someone lying on their side', () => {
  const { frames } = openCamera()
  native.listeners.onSample(sampleOf('portrait', { up: [-1, 0, 0], gaze: [0, SIN, COS] }))
  expect(aimOf(frames[0].face, 'eyes')).toEqual({ x: expect.closeTo(-10), y: expect.closeTo(0) })
})

test('frames that arrive in a bunch keep their true spacing', () => {
  const { frames } = openCamera()
  for (const [timestamp, now] of [
    [5, 100],
    [5.02, 400],
    [5.04, 400],
  ]) {
    vi.spyOn(performance, 'now').mockReturnValue(now)
    native.listeners.onSample({ timestamp, orientation: 'portrait' })
  }
  expect(frames).toMatchObject([100, 120, 140].map((at) => ({ at, face: null, light: null })))
})

test('a turn of the screen and a change of heat are reported', () => {
  const { events } = openCamera()
  for (const way of ['portrait', 'portrait', 'landscapeLeft'])
    native.listeners.onSample(sampleOf(way))
  for (const level of [2, 1, 0]) native.listeners.onHeat({ level })
  expect(events).toEqual(['turned', 'hot', 'cool'])
})

test('a device that cannot track gives its reason', async () => {
  expect(await openCamera().camera.checkSupport()).toBe('noDepthCamera')
  native.module = null
  expect(await openCamera().camera.checkSupport()).toBe('unsupportedSystem')
})

test.each([NaN, 9e6])('a timestamp of %d leaves later frames on time', (bad) => {
  const { frames } = openCamera()
  for (const [index, timestamp] of [5, bad, 5.04].entries()) {
    vi.spyOn(performance, 'now').mockReturnValue(100 + 20 * index)
    native.listeners.onSample({ timestamp, orientation: 'portrait' })
  }
  expect(frames.at(-1).at).toBe(140)
})
