import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { startPointer, stepPointer } from '@/lib/access/pointer'
import { createRegistry, SCREEN_LAYER } from '@/lib/access/registry'
import { buildScene, type Scene } from '@/lib/access/scene'
import { newSkill } from '@/lib/access/skill/skill'
import { DEFAULT_PROFILE, type Profile } from '@/lib/profile'

const PHONE = { width: 390, height: 844 }
const FRAME_MS = 10
const FASTER = { fasterTyping: true }
const X = { a: 117, border: 136, b: 155, borderOfErase: 174, erase: 193 }
const KEYS = buildScene(
  PHONE,
  ['a', 'b', 'erase'].map((id) => ({
    id,
    label: id,
    meaning: id,
    isKey: true,
    rect: { x: X[id] - 17, y: 380, width: 34, height: 84 },
    group: { id: 'keys', order: 0 },
  }))
)

const keysWith = (chances: Record<string, number>): Scene => ({
  ...KEYS,
  forecast: (meaning) => chances[meaning],
})

function createHead(first: Scene, settings: Partial<Profile> = {}, scatter = 0.55) {
  const skill = { ...newSkill(), squaredMiss: { value: scatter ** 2, weight: 100 } }
  let state = startPointer(first)
  let at = 0
  return function rest(x: number, ms: number, scene = first) {
    const selections: { id: string; ms: number }[] = []
    for (let waited = 0; waited <= ms; waited += FRAME_MS, at += FRAME_MS) {
      const point = { x: x / PHONE.width, y: 0.5 }
      const sample = { at, point, live: true, faceLost: false, gesture: null }
      const step = stepPointer(state, sample, scene, { ...DEFAULT_PROFILE, ...settings }, skill)
      state = step.state
      if (step.selected) selections.push({ id: step.selected, ms: waited })
    }
    return selections
  }
}

const dwellAt = (x: number, chances: Record<string, number>, settings?: Partial<Profile>) =>
  createHead(keysWith(chances), settings)(x, 3100)[0]

const anyChances = fc.record({
  a: fc.double({ min: 0, max: 1, noNaN: true }),
  b: fc.constantFrom(0, 0.001, 0.03, 1),
})

describe('borders', () => {
  test("the likelier key takes the gap and its neighbour's edge", () => {
    expect(dwellAt(X.border + 4, { a: 0.1, b: 0.1 }).id).toBe('b')
    expect(dwellAt(X.border + 4, { a: 0.5, b: 0.001 }).id).toBe('a')
    expect(dwellAt(X.border - 4, { a: 0.001, b: 0.5 }).id).toBe('b')
  })

  test('a control with no forecast loses nothing', () => {
    expect(dwellAt(X.borderOfErase + 1, { b: 1 }).id).toBe('erase')
  })

  test('the middle of a key is its own under any forecast, also coming from its neighbour', () => {
    const reachesB = (chances: Record<string, number>, fasterTyping: boolean, scatter: number) => {
      const rest = createHead(keysWith(chances), { fasterTyping }, scatter)
      rest(X.a, 500)
      expect(rest(X.b - 4, 3000).map(({ id }) => id)).toEqual(['b'])
    }
    fc.assert(fc.property(anyChances, fc.boolean(), fc.constantFrom(0.4, 1, 2.5), reachesB), {
      seed: 1,
      examples: [[{ a: 1, b: 0 }, true, 2.5]],
    })
  })

  test('a key that had given up its edge is not typed when its neighbour goes away', () => {
    const rest = createHead(keysWith({ a: 1, b: 0 }))
    expect(rest(X.border + 4, 1500)).toMatchObject([{ id: 'a' }])
    const withoutA = { ...buildScene(PHONE, KEYS.targets.slice(1)), forecast: () => 0.5 }
    expect(rest(X.border + 4, 5000, withoutA)).toEqual([])
  })

  test('a new forecast moves no border under a resting pointer', () => {
    const rest = createHead(keysWith({ a: 1, b: 0 }))
    rest(X.a, 400)
    expect(rest(X.border + 10, 1500)).toMatchObject([{ id: 'a' }])
    expect(rest(X.border + 10, 5000, keysWith({ a: 0, b: 1 }))).toEqual([])
  })
})

describe('dwell', () => {
  test('a head that scatters more is given longer near a border', () => {
    const [steady, shaky] = [0.5, 1.5].map(
      (scatter) => createHead(keysWith({ a: 0.3, b: 0.3 }), FASTER, scatter)(X.a + 6, 3000)[0].ms
    )
    expect(steady).toBeLessThan(400)
    expect(shaky).toBeGreaterThan(1000)
  })

  test.each([0, 0.01, 1])('at default settings it is 1000 ms at a chance of %d', (a) => {
    expect(dwellAt(X.a, { a, b: 0.01 })).toEqual({ id: 'a', ms: 1000 })
  })

  test('Faster typing shortens it on a likely key, and lengthens it on an unlikely one', () => {
    const times = [0.5, 0.02, 0].map((a) => dwellAt(X.a, { a, b: 0.01 }, FASTER).ms)
    expect(times.map((ms) => Math.round(ms / 100) * 100)).toEqual([300, 500, 1500])
    expect(dwellAt(X.erase, { b: 0.5 }, FASTER)).toEqual({ id: 'erase', ms: 1000 })
  })

  test('on the border of two likely keys it waits for a correction', () => {
    expect(dwellAt(X.border - 1, { a: 0.4, b: 0.4 }, FASTER).ms).toBeGreaterThan(1000)
  })

  test('stepping off a key, to type it again, does not hurry its neighbour', () => {
    const chances = { a: 0.5, b: 0.1 }
    const rest = createHead(keysWith(chances), FASTER)
    expect(rest(X.a, 1000)).toHaveLength(1)
    expect(rest(X.b, 3000)[0].ms).toBeGreaterThan(1000)
    expect(dwellAt(X.b, chances, FASTER).ms).toBeLessThan(400)
  })

  test('eyes get time to read a suggestion', () => {
    expect(dwellAt(X.a, { a: 1 }, { ...FASTER, pointerSource: 'eyes' }).ms).toBeGreaterThanOrEqual(
      600
    )
  })

  test('it stays between 300 and 3000 ms', () => {
    fc.assert(
      fc.property(anyChances, fc.constantFrom(300, 1000, 3000), (chances, dwellMs) => {
        const { ms } = dwellAt(X.a, chances, { ...FASTER, dwellMs })
        expect(ms).toBeGreaterThanOrEqual(300)
        expect(ms).toBeLessThanOrEqual(3000 + FRAME_MS)
      }),
      { seed: 1 }
    )
  })

  test('a stare selects once, or repeats at the full dwell where every key repeats', () => {
    const stare = (repeatEveryKey: boolean) =>
      createHead(keysWith({ a: 1 }), { ...FASTER, repeatEveryKey })(X.a, 2500)
    expect(stare(false)).toHaveLength(1)
    const [first, second] = stare(true)
    expect(second.ms - first.ms).toBeGreaterThanOrEqual(1500 - FRAME_MS)
  })
})

test("a dialog's keys are not weighed by the message behind it", () => {
  const registry = createRegistry()
  const forecast = () => 1
  const withdraw = registry.setForecast(forecast, SCREEN_LAYER)
  expect(registry.measure(PHONE, 'dialog').forecast).toBeUndefined()
  const scene = registry.measure(PHONE, SCREEN_LAYER)
  expect(scene.forecast).toBe(forecast)
  expect(registry.measure(PHONE, SCREEN_LAYER)).toBe(scene)
  withdraw()
  expect(registry.measure(PHONE, SCREEN_LAYER).forecast).toBeUndefined()
})
