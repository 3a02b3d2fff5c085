import { expect, test } from 'vitest'
import { acted, lidsAt } from '../../face/acting'
import { replay } from '../../face/replay'

const selections = (samples) => samples.filter(({ selected }) => selected).length
const turningAt3s = () => acted(5000, (at) => ({ yaw: at > 3000 ? 6 : 0 }))

test('shut eyes advance no dwell, unless the blink threshold allows for drooping lids', () => {
  const frames = acted(4000, (at) => lidsAt(at > 800 ? 0.75 : 0.1))
  expect(selections(replay(frames))).toBe(0)
  expect(selections(replay(frames, { blinkThreshold: 0.8 }))).toBe(1)
})

test('lids that flutter in a doze are no blink, and a blink selects again after waking', () => {
  const shut = [
    [1000, 8000],
    [8600, 8900],
    [14_000, 14_300],
  ]
  const frames = acted(15_000, (at) =>
    lidsAt(shut.some(([from, to]) => at > from && at < to) ? 0.95 : 0)
  )
  const selected = replay(frames, { selectGesture: 'blink' }).filter(({ selected }) => selected)
  expect(selected.map(({ at }) => Math.round(at / 1000))).toEqual([14])
})

test.each(['yaw', 'z', 'blinkLeft'])('the pointer outlives frames whose %s is NaN', (name) => {
  const frames = turningAt3s()
  for (const index of [100, 101, 102]) frames[index].face[name] = NaN
  expect(replay(frames).at(-1)).toMatchObject({ live: true, point: { x: expect.closeTo(0.7, 1) } })
})

test.each([NaN, Infinity, -5000, 1e7, 1e15])('the pointer outlives a timestamp of %d', (at) => {
  const frames = turningAt3s()
  frames[100].at = at
  expect(replay(frames).at(-1)).toMatchObject({ live: true, point: { x: expect.closeTo(0.7, 1) } })
})

test('a second face moves nothing, and the first is followed again at once', () => {
  const visiting = (at) => at > 800 && at < 4800
  const samples = replay(acted(5000, (at) => (visiting(at) ? { x: 20, z: 55, yaw: at / 500 } : {})))
  expect(samples.filter(({ at, live }) => visiting(at) && live)).toEqual([])
  expect([selections(samples), samples.at(-1).live]).toEqual([0, true])
})

test('a face that stays in a new place is followed after 5 s, and is reported once', () => {
  const samples = replay(acted(7000, (at) => (at > 800 ? { x: 20 } : {})))
  const reported = samples.filter(({ newcomer }) => newcomer)
  expect(reported.map(({ at }) => Math.round(at / 100))).toEqual([58])
  expect(samples.at(-1).live).toBe(true)
})
