import { readFileSync } from 'node:fs'
import { mean, median, pairs } from 'd3-array'
import { describe, expect, test } from 'vitest'
import { createExposureController } from '@/lib/tracking/exposure'
import { createSunlightDetector } from '@/lib/tracking/sunlight'
import { distance } from '@/lib/utils/point'
import { shipped } from '../../bench/tracking/filters'
import { acted } from '../../face/acting'
import { parseRecording } from '../../face/recording'
import { replay } from '../../face/replay'
import { exposed } from '../../face/sun'

const CAMERA_DELAY_MS = 150

/** The controller and a camera that answers late. `sceneLuma` is the face with no bias. */
function closedLoop(frames, sceneLuma, { look = exposed, visible = () => true } = {}) {
  const biasFor = createExposureController()
  const commands = [{ at: -Infinity, stops: 0 }]
  const faces = frames.map((frame) => {
    const { stops } = commands.findLast(({ at }) => at <= frame.at - CAMERA_DELAY_MS)
    const luma = sceneLuma(frame)
    const region = luma === undefined ? null : look(luma, stops)
    const light = { face: region, frame: exposed(0.5, stops), brightness: null }
    const next = biasFor({ at: frame.at, face: visible(region) ? frame.face : null, light })
    if (next !== null) commands.push({ at: frame.at, stops: next })
    return region
  })
  const moves = pairs(commands, (a, b) => Math.sign(b.stops - a.stops))
  const reversals = pairs(moves).filter(([a, b]) => a !== b).length
  const wellLit = mean(faces.filter(Boolean), ({ luma, clipped }) => +(luma > 0.2 && clipped < 0.1))
  return { commands, reversals, wellLit, last: faces.at(-1) }
}

describe.each(['backlit-handheld', 'seated-overcast'])('%s', (name) => {
  const file = new URL(`../../../mobile/test/tracking/outdoor/${name}.csv`, import.meta.url)
  const trace = parseRecording(readFileSync(file, 'utf8'))

  test('the pointer is mostly live, and calmer than the head', () => {
    // One clip cuts between three people, of whom the tracker would follow only the first.
    const inOneSeat = trace.map(({ face, ...frame }) => ({
      ...frame,
      face: face && { ...face, x: 0, y: 0, z: 45 },
    }))
    const samples = replay(inOneSeat).filter(({ point }, index) => point && trace[index].face)
    expect(mean(samples, ({ live }) => +live)).toBeGreaterThan(0.8)
    const step = (points) => median(pairs(points, (a, b) => (a && b ? distance(a, b) : undefined)))
    const head = trace.map(({ face }) => face && { x: face.yaw, y: face.pitch })
    expect(step(shipped(trace))).toBeLessThan(step(head))
  })

  test('narrowed eyes and dropouts select nothing', () => {
    expect(replay(trace, { selectGesture: 'blink' }).filter(({ selected }) => selected)).toEqual([])
  })

  test.each([0.45, 1, 2.5])(
    'at %f times its brightness, exposure lights the face and does not hunt',
    (gain) => {
      // After 11 s the face leaves the picture, and the search for it takes over.
      const inView = trace.filter(({ at }) => at < 11_000)
      const { wellLit, reversals } = closedLoop(inView, ({ light }) =>
        light.face ? light.face.luma * gain : undefined
      )
      expect(wellLit).toBeGreaterThan(0.7)
      expect(reversals).toBeLessThanOrEqual(1)
    }
  )
})

const minute = acted(60_000, () => ({}), 30)

test.each([0.14, 0.2, 0.45, 0.8, 1.2])(
  'exposure settles within 3 s on a steady face of %f',
  (luma) => {
    const { commands, reversals, last } = closedLoop(minute, () => luma)
    expect(commands.at(-1).at).toBeLessThan(3000)
    expect(reversals).toBe(0)
    expect(last.luma).toBeGreaterThan(0.25)
    expect(last.clipped).toBeLessThan(0.03)
  }
)

test('exposure does not hunt on a face that is half in sun and half in shade', () => {
  const look = (luma, stops) => ({ ...exposed(luma, stops), clipped: stops > -0.5 ? 0.2 : 0 })
  expect(closedLoop(minute, () => 0.26, { look })).toMatchObject({
    reversals: 0,
    last: { clipped: 0 },
  })
})

test('a washed-out face is darkened to win back contrast', () => {
  const look = (luma, stops) => ({ ...exposed(luma, stops), contrast: 0.03 })
  expect(closedLoop(minute, () => 0.65).commands.at(-1).stops).toBe(0)
  expect(closedLoop(minute, () => 0.65, { look }).commands.at(-1).stops).toBeLessThan(0)
})

test('exposure searches for a face that it has never seen', () => {
  const { commands } = closedLoop(minute, () => undefined, { visible: () => false })
  expect(new Set(commands.map(({ stops }) => stops))).toEqual(new Set([0, 1, -1]))
})

test('a glint is not sunlight, and a passing cloud does not end it', () => {
  const isSunny = createSunlightDetector()
  const sky = (s) => (s === 2 || (s >= 10 && s < 20) || (s >= 28 && s < 30) ? 10 : 4)
  const seconds = Array.from({ length: 60 }, (_, s) => s).filter((s) =>
    isSunny(s * 1000, { face: null, frame: exposed(0.5, 0), brightness: sky(s) })
  )
  expect([seconds[0], seconds.at(-1), seconds.length]).toEqual([12, 44, 33])
})
