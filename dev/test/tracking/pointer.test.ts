import { pairs } from 'd3-array'
import { expect, test } from 'vitest'
import { DEFAULT_PROFILE } from '@/lib/profile'
import { createTracker } from '@/lib/tracking/tracker'
import { distance } from '@/lib/utils/point'
import { dwellInSun } from '../../bench/tracking/sun-dwells'
import { acted, lidsAt } from '../../face/acting'
import { replay } from '../../face/replay'
import { exposed } from '../../face/sun'

const PROFILE = { ...DEFAULT_PROFILE, accessMethod: 'headGaze' }
const at = (samples, ms) => samples.find((sample) => sample.at >= ms)
const near = (x, y) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })
const turning = (pose, settings, hertz) =>
  replay(
    acted(3000, (ms) => (ms < 1000 ? {} : pose), hertz),
    settings
  )

test('centres on the resting pose, and 30° crosses the screen', () => {
  const samples = replay(
    acted(2000, (ms) => (ms < 1000 ? { yaw: 5, pitch: 18 } : { yaw: 20, pitch: 33 }))
  )
  expect(at(samples, 900).point).toEqual(near(0.5, 0.5))
  expect(at(samples, 1900).point).toEqual(near(1, 0))
})

test('a head that is never still gets a pointer', () => {
  const samples = replay(
    acted(3000, (ms) => ({ yaw: 9 * Math.sin(ms / 300), pitch: 9 * Math.cos(ms / 300) }))
  )
  expect(at(samples, 2100).live).toBe(true)
})

test.each([
  [{ pointerSource: 'head' }, { eyeYaw: 6, x: 1 }, 0.5],
  [{ pointerSource: 'nose' }, { x: 0.6 }, 0.7],
  [{ pointerSource: 'headAndEyes' }, { yaw: 3, eyeYaw: 6 }, 0.7],
  [{ pointerGain: 2, horizontalGain: 1.5, verticalGain: 3 }, { yaw: 3 }, 0.8],
])('with %j, %j points at %f', (settings, pose, x) => {
  expect(turning(pose, settings).at(-1).point).toEqual(near(x, 0.5))
})

test('a slow turn of one key ends on that key', () => {
  const samples = replay(
    acted(2300, (ms) => ({ yaw: Math.min(3, Math.max(0, (ms - 1000) * 0.003)) }))
  )
  expect(Math.abs(samples.at(-1).point.x - 0.6)).toBeLessThan(0.02)
})

test.each([
  [60, 0.8],
  [30, 0.64],
])('at %i Hz, smoothing of 0.8 leaves %f of the way each frame', (hertz, left) => {
  const [first, second] = turning({ yaw: 15 }, { smoothing: 0.8 }, hertz).slice(hertz * 1.2)
  expect((1 - second.point.x) / (1 - first.point.x)).toBeCloseTo(left, 6)
})

test.each([60, 30])('one wrong frame at %i Hz moves nothing', (hertz) => {
  const samples = replay(acted(2000, (ms) => ({ yaw: ms === 1000 ? 10 : 0 }), hertz))
  for (const { point } of samples.slice(hertz / 2)) expect(point).toEqual(near(0.5, 0.5))
})

test('two wrong frames that disagree move nothing', () => {
  const wrong = (ms) => ({ 1000: { yaw: 10 }, 1033: { pitch: -10 } })[Math.round(ms)] ?? {}
  const samples = replay(acted(2000, wrong, 30))
  for (const { point } of samples.slice(15)) expect(point).toEqual(near(0.5, 0.5))
})

test('a blown-out face is smoothed more', () => {
  const travel = (luma) => {
    const light = { face: exposed(luma, 0), frame: exposed(luma, 0), brightness: null }
    const frames = acted(2000, (ms) => ({ yaw: ms < 1000 ? 0 : Math.sin(ms / 50) }))
    return (
      Math.max(
        ...replay(frames.map((frame) => ({ ...frame, light }))).map(({ point }) => point?.x ?? 0)
      ) - 0.5
    )
  }
  expect(travel(1.2)).toBeLessThan(travel(0.45) * 0.75)
})

test('a dropout holds the pose for 300 ms, loses the face at 2 s, and ends with no jump', () => {
  const samples = replay(acted(5000, (ms) => (ms <= 1000 ? {} : ms < 4000 ? null : { yaw: 9 })))
  expect(at(samples, 1300)).toMatchObject({ point: near(0.5, 0.5), live: false })
  expect(at(samples, 1310).point).toBeNull()
  expect(samples.find(({ faceLost }) => faceLost).at).toBe(3000)
  const points = samples.flatMap(({ point }) => point ?? [])
  expect(Math.max(...pairs(points, distance))).toBeLessThan(0.04)
  expect(at(samples, 4400)).toMatchObject({ point: near(0.8, 0.5), live: true, faceLost: false })
})

test('the eye pointer ignores the swing that comes just before and after a blink', () => {
  const frames = acted(2000, (ms) => ({
    eyePitch: ms > 960 && ms < 1230 ? -Math.min(12, (ms - 960) / 12) : 0,
    ...lidsAt(ms >= 1000 && ms < 1150 ? 0.9 : 0.35),
  }))
  const samples = replay(frames, { pointerSource: 'headAndEyes' }).slice(40)
  for (const { point } of samples) expect(point).toEqual(near(0.5, 0.5))
  expect(samples.at(-1).live).toBe(true)
})

test('Re-centre waits for the user to turn away from its button', () => {
  const tracker = createTracker()
  const samples = acted(4000, (ms) => ({ yaw: ms < 600 ? 0 : ms < 2000 ? 30 : 20 })).map(
    (frame) => {
      if (frame.at === 1000) tracker.recentre()
      return tracker.step(frame, PROFILE)
    }
  )
  expect(at(samples, 1900)).toMatchObject({ centring: true, live: false })
  expect(samples.at(-1)).toMatchObject({ centring: false, point: near(0.5, 0.5) })
})

test('a change of source keeps the neutral pose', () => {
  const tracker = createTracker()
  const samples = acted(3000, (ms) => ({ eyeYaw: 4, yaw: ms < 1000 ? 0 : 9 })).map((frame) =>
    tracker.step(frame, { ...PROFILE, pointerSource: frame.at < 2000 ? 'head' : 'headAndEyes' })
  )
  expect(samples.at(-1).point).toEqual(near(0.8, 0.5))
})

test('in simulated sun, dwells land on their key whenever the face is seen, and never in a gap', () => {
  const { right, possible, inGap } = dwellInSun(1000, 11)
  expect(right / possible).toBeGreaterThan(0.98)
  expect(inGap).toBe(0)
})
