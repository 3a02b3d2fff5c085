import { afterEach, expect, test, vi } from 'vitest'
import { profileStore } from '@/lib/stores/profile'
import { restStore } from '@/lib/stores/rest'
import { trackingStore } from '@/lib/stores/tracking'
import { createEmitter } from '@/lib/utils/emitter'
import { createTestDevice } from '@/test/support/test-app'
import { acted } from '../../face/acting'
import { createFaceStandIn } from '../../stand-ins/face'

afterEach(() => vi.useRealTimers())

const wait = (ms) => vi.advanceTimersByTimeAsync(ms)

async function startTracking(switches) {
  const { camera, controls } = createFaceStandIn(switches)
  const events = createEmitter()
  const frames = createEmitter()
  camera.onEvent(events.emit)
  camera.onFrame(frames.emit)
  const face = {
    ...camera,
    start: vi.fn(camera.start),
    setExposureBias: vi.fn(camera.setExposureBias),
    onEvent: events.on,
    onFrame: frames.on,
  }
  const device = await createTestDevice({ face })
  const app = await device.launch()
  vi.useFakeTimers()
  const state = trackingStore(app).getState
  const samples = []
  state().onSample((sample) => samples.push(sample))
  profileStore(app).getState().update({ accessMethod: 'headGaze' })
  await wait(700)
  return { app, device, face, controls, events, frames, state, samples }
}

test('the pointer goes where the face looks, and changes no state on the way', async () => {
  const { app, controls, samples } = await startTracking()
  const changed = vi.fn()
  trackingStore(app).subscribe(changed)
  controls.lookAt({ x: 0.1, y: 0.8 })
  await wait(300)
  expect(samples.at(-1).point).toEqual({ x: expect.closeTo(0.1, 3), y: expect.closeTo(0.8, 3) })
  expect(changed).not.toHaveBeenCalled()
})

test('a stalled camera loses the face, and is restarted with no touch', async () => {
  const { face, state, samples } = await startTracking()
  face.stop()
  await wait(2200)
  expect(state().faceLost).toBe(true)
  await wait(1200)
  expect([state().faceLost, samples.at(-1).live]).toEqual([false, true])
})

test('the camera restarts after an interruption, and halves its rate while hot', async () => {
  const { face, events } = await startTracking()
  for (const event of ['interrupted', 'resumed', 'hot', 'hot', 'cool']) events.emit(event)
  expect(face.start.mock.calls.flat()).toEqual([60, 60, 30, 60])
})

test('the camera rests in the background, and its first empty frames are no lost face', async () => {
  const { device, controls, state, samples } = await startTracking()
  device.setForeground(false)
  const count = samples.length
  await wait(10_000)
  expect(samples).toHaveLength(count)
  controls.set({ faceAway: true })
  device.setForeground(true)
  await wait(500)
  expect(state()).toMatchObject({ running: true, faceLost: false })
})

test('tracking starts by itself once a denied camera is allowed', async () => {
  const { device, controls, state } = await startTracking({ permissionDenied: true })
  expect(state()).toMatchObject({ permission: 'denied', running: false })
  device.setForeground(false)
  controls.set({ permissionDenied: false })
  device.setForeground(true)
  await wait(0)
  expect(state().running).toBe(true)
})

test('glare is noticed, and darkens the exposure', async () => {
  const { face, state } = await startTracking({ glare: true })
  await wait(3000)
  expect(state().sunny).toBe(true)
  expect(face.setExposureBias).toHaveBeenLastCalledWith(-4 / 3)
})

test('a recording plays around its own resting pose', async () => {
  const { controls, samples } = await startTracking()
  controls.play(acted(3000, (at) => ({ pitch: 20, yaw: at < 1000 ? 0 : 6 })))
  await wait(4000)
  expect(samples.at(-1).point).toEqual({ x: expect.closeTo(0.7), y: expect.closeTo(0.5) })
})

test('the camera is left alone while a photo is being taken', async () => {
  const { face, events } = await startTracking()
  face.stop()
  for (const event of ['interrupted', 'hot']) events.emit(event)
  await wait(60_000)
  events.emit('resumed')
  expect(face.start.mock.calls.flat()).toEqual([60, 30])
})

test.each([NaN, 1e9])('a frame stamped %d holds up no later one', async (at) => {
  const { controls, frames, samples } = await startTracking()
  frames.emit({ at, face: null, light: null })
  controls.lookAt({ x: 0.1, y: 0.8 })
  await wait(400)
  expect(samples.at(-1)).toMatchObject({ live: true, point: { x: expect.closeTo(0.1) } })
})

test('a face that settles in another place starts Rest', async () => {
  const { app, controls } = await startTracking()
  const rest = restStore(app).getState
  controls.play(acted(9000, (at) => ({ x: at > 1000 ? 25 : 0 })))
  await wait(7000)
  expect(rest().resting).toBe(false)
  await wait(1000)
  expect(rest().resting).toBe(true)
})
