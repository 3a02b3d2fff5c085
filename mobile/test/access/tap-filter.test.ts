import { expect, test } from 'vitest'
import { centreOf } from '@/lib/access/geometry'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { buildScene } from '@/lib/access/scene'
import { createTapFilter } from '@/lib/access/tap-filter'
import { accessStore } from '@/lib/stores/access'
import { profileStore } from '@/lib/stores/profile'
import { createTestDevice } from '../support/test-app'
import { keysOf, SIZE } from './drive'

function tapping() {
  const isMeant = createTapFilter()
  return (row: string, id: string, landedAt: number, heldMs = 50) => {
    const scene = buildScene(
      SIZE,
      keysOf([row]).map((key) => ({ ...key, meaning: key.id }))
    )
    const point = centreOf(scene.byId.get(id).rect)
    return isMeant({ id, point, landedAt, at: landedAt + heldMs }, scene, { touchRepeatMs: 0 })
  }
}

test.each([
  ['the same key', true, ['ab', 'a'], ['ab', 'a', 150]],
  ['the same button', false, ['!b', '!'], ['!b', '!', 150]],
  ['what has opened there', false, ['ab', 'a'], ['xy', 'x', 150]],
  ['what has opened there, held for long', false, ['ab', 'a'], ['xy', 'x', 150, 2000]],
  ['what has moved there', false, ['ab', 'a'], ['ba', 'b', 150]],
  ['what has opened elsewhere', true, ['ab', 'a'], ['xy', 'y', 150]],
  ['what has opened there, once it could be seen', true, ['ab', 'a'], ['xy', 'x', 450]],
])('a second tap on %s is meant: %s', (_, meant, first, second) => {
  const tap = tapping()
  expect([tap(...first, 0), tap(...second)]).toEqual([true, meant])
})

test.each([
  [250, false],
  [600, true],
  [0, true],
])(
  'a tap that is heard 2 s after the first, but stamped %i ms after, is meant: %s',
  (ms, meant) => {
    const isMeant = createTapFilter()
    const tap = (id, at, stamp) =>
      isMeant({ id, landedAt: at, at, stamp }, buildScene(SIZE, keysOf([id])), { touchRepeatMs: 0 })
    expect([tap('a', 0, 90_000), tap('x', 2000, 90_000 + ms)]).toEqual([true, meant])
  }
)

test("a tremor's whole run of taps is one", () => {
  const tap = tapping()
  const run = Array.from({ length: 10 }, (_, count) => tap('!', '!', count * 170))
  expect(run.filter(Boolean)).toHaveLength(1)
})

test('fingers that overlap in quick typing both count, and one that was resting does not', () => {
  const tap = tapping()
  expect([tap('abc', 'a', 1000, 100), tap('abc', 'b', 1050, 100)]).toEqual([true, true])
  expect([tap('abc', 'c', 900, 1000), tap('abc', 'c', 3000, 6000)]).toEqual([false, false])
})

test.each([
  ['a symbol tile', { label: 'want' }, { label: 'want' }, false],
  ['a cell that now holds another tile', { label: 'Food' }, { label: 'juice' }, false],
  ['a letter after its capital', { label: 'L' }, { label: 'l', meaning: 'l' }, true],
])('a second tap on %s', (_, first, second, meant) => {
  const isMeant = createTapFilter()
  const tap = (traits, at) => {
    const scene = buildScene(SIZE, [{ ...keysOf(['a'])[0], ...traits }])
    return isMeant({ id: 'a', landedAt: at, at }, scene, { touchRepeatMs: 0 })
  }
  expect([tap(first, 0), tap(second, 150)]).toEqual([true, meant])
})

test.each([
  ['switch', 1100, false],
  ['switch', 200, true],
  ['touch', 1100, true],
])('for a user of %s, a %i ms touch fires a risky target: %s', async (accessMethod, ms, fires) => {
  const app = await (await createTestDevice()).launch()
  profileStore(app).getState().update({ accessMethod })
  const { registry, select } = accessStore(app).getState()
  const [{ rect, group, ...traits }] = keysOf(['X'])
  let fired = false
  const registration = { traits, group, layer: SCREEN_LAYER, measure: () => rect }
  registry.register('X', { ...registration, select: () => (fired = true) })
  select('X', 'touch', { landedAt: performance.now() - ms })
  expect(fired).toBe(fires)
})
