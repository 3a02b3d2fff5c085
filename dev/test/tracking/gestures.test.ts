import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { DEFAULT_PROFILE } from '@/lib/profile'
import { createTracker } from '@/lib/tracking/tracker'
import { meantClosures, shippedBlinks } from '../../bench/tracking/lid-measures'
import { acted, lidsAt } from '../../face/acting'
import { replay } from '../../face/replay'

const during = (at, from, ms) => at >= from && at < from + ms
const selections = (samples) => samples.filter(({ selected }) => selected)

function blinks(score, settings = {}) {
  const frames = acted(8000, (at) => (score(at) === null ? null : lidsAt(score(at))))
  return selections(replay(frames, { selectGesture: 'blink', ...settings }))
}

function smiles(score) {
  const frames = acted(5000, (at) => (score(at) === null ? null : { smile: score(at) }))
  return selections(replay(frames, { selectGesture: 'smile' })).map(({ at }) => at)
}

describe('blink', () => {
  test('selects on reopening, from before the lids moved', () => {
    const [{ at, gesture }] = blinks((at) => (during(at, 1000, 300) ? 0.9 : 0))
    expect(at).toBe(1300)
    expect(gesture.beganAt).toBeCloseTo(983, 0)
  })

  test.each([
    [100, 0],
    [130, 0],
    [165, 1],
    [580, 1],
    [650, 0],
    [1500, 0],
    [5000, 0],
  ])('a closure of %i ms selects %i times', (ms, count) =>
    expect(blinks((at) => (during(at, 1000, ms) ? 0.9 : 0))).toHaveLength(count)
  )

  test('every meant closure selects once, whatever its shape, resting lids and frame rate', () => {
    expect(meantClosures().filter((take) => shippedBlinks(take, 150) !== 1)).toHaveLength(0)
  })

  test('a reflex that snaps shut and drifts open does not select', () => {
    const reflex = (at) => (at < 1000 ? 0 : Math.min(1, Math.exp((1050 - at) / 220)))
    expect(blinks(reflex)).toEqual([])
  })

  test('a squint or a wink does not select', () => {
    expect(blinks((at) => (during(at, 1000, 300) ? 0.7 : 0))).toEqual([])
    const wink = acted(2000, (at) => ({ blinkLeft: during(at, 1000, 300) ? 1 : 0 }))
    expect(shippedBlinks(wink, 150)).toBe(0)
  })

  test('still selects from a squint that has passed the threshold', () => {
    const score = (at) => (during(at, 4000, 250) ? 0.9 : at > 1000 ? 0.58 : 0.1)
    expect(blinks(score).map(({ at }) => at)).toEqual([4250])
  })

  test('a flicker near the end of a rest does not make it a blink', () => {
    expect(blinks((at) => (during(at, 1000, 1500) && !during(at, 2270, 30) ? 0.9 : 0))).toEqual([])
  })

  test('follows the threshold and the shortest blink', () => {
    expect(
      blinks((at) => (during(at, 1000, 300) ? 0.55 : 0), { blinkThreshold: 0.3 })
    ).toHaveLength(1)
    expect(blinks((at) => (during(at, 1000, 250) ? 0.9 : 0), { shortestBlinkMs: 300 })).toEqual([])
  })

  test('no dropout turns open eyes, a short blink or a rest into a selection', () => {
    const closedMs = fc.constantFrom(0, 60, 120, 700, 1500)
    const gap = fc.tuple(fc.integer({ min: 600, max: 2600 }), fc.integer({ min: 1, max: 1800 }))
    fc.assert(
      fc.property(closedMs, gap, (ms, [from, gapMs]) => {
        const score = (at) => (during(at, from, gapMs) ? null : during(at, 1000, ms) ? 0.95 : 0)
        expect(blinks(score)).toEqual([])
      }),
      { seed: 3, numRuns: 300 }
    )
  })

  test('serves as a switch', () => {
    const tracker = createTracker()
    const profile = { ...DEFAULT_PROFILE, accessMethod: 'switch', switchSource: 'blink' }
    const frames = acted(2000, (at) => lidsAt(during(at, 1000, 300) ? 0.9 : 0))
    expect(frames.filter((frame) => tracker.step(frame, profile).gesture)).toHaveLength(1)
  })
})

describe('smile', () => {
  test('selects after 200 ms, and only once however long it lasts', () => {
    expect(smiles((at) => (during(at, 1000, 180) ? 0.9 : 0))).toEqual([])
    expect(smiles((at) => (at >= 1000 ? 0.9 : 0))).toEqual([1200])
  })

  test.each([
    [0.1, [1200, 2700]],
    [0.55, [1200]],
    [null, [1200]],
  ])('with a score of %s between two smiles, selects at %j', (between, times) =>
    expect(smiles((at) => (at < 1000 ? 0 : during(at, 2000, 500) ? between : 0.9))).toEqual(times)
  )

  test('a dropout does not count towards it', () => {
    expect(
      smiles((at) => (during(at, 1050, 120) ? null : during(at, 1000, 280) ? 0.9 : 0))
    ).toEqual([])
  })
})

test.each([
  ['blink', lidsAt(0.9)],
  ['smile', { smile: 0.9 }],
])('a %s that nods the head does not drag the pointer', (selectGesture, expression) => {
  const nod = (at) => ({ ...expression, pitch: -4 * Math.sin((Math.PI * (at - 1000)) / 400) })
  const samples = replay(
    acted(2000, (at) => (during(at, 1000, 400) ? nod(at) : {})),
    { selectGesture }
  )
  expect(selections(samples)).toHaveLength(1)
  for (const { point } of samples.slice(30)) expect(point.y).toBeCloseTo(0.5, 3)
})
