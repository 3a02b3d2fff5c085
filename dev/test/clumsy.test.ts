import { range, sum } from 'd3-array'
import { expect, test } from 'vitest'
import { createTestDevice } from '@/test/support/test-app'
import { METHODS } from '../bench/clumsy/person'
import { clumsyRun, hourOfDozing, hourOfLookingInRest } from '../bench/clumsy/runs'
import { STARTS } from '../bench/clumsy/screens'

const launch = async () => (await createTestDevice()).launch()

test('by each method on each screen, a clumsy user keeps the method, harms nothing and reaches Call', async () => {
  const device = await launch()
  const runs = []
  for (const seed of range(Object.keys(METHODS).length * STARTS.length)) {
    runs.push(await clumsyRun(device, seed + 1))
  }
  expect(sum(runs, ({ selections }) => selections)).toBeGreaterThan(5 * runs.length)
  expect(runs.filter((run) => run.lost || run.unmeantHarm > 0 || run.callMs > 60_000)).toEqual([])
})

test('an hour of dozing selects nothing', async () => {
  expect(await hourOfDozing(await launch(), 1)).toBe(0)
})

test('an hour of looking about in Rest wakes it at most once', async () => {
  const { wakes, calls, selections } = await hourOfLookingInRest(await launch(), 1)
  expect(selections).toBeGreaterThan(5)
  expect(wakes + calls).toBeLessThanOrEqual(1)
})
