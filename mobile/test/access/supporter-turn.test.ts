import { expect, test } from 'vitest'
import { accessStore } from '@/lib/stores/access'
import { lockStore } from '@/lib/stores/lock'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { createTestDevice } from '../support/test-app'

test.each([
  [[20, 200, 40, 300], false],
  [[20, 25, 30, 20], true],
])('after touches at %j that select nothing, the turn goes on: %s', async (places, goesOn) => {
  const app = await (await createTestDevice()).launch()
  const turn = supporterTurnStore(app).getState()
  turn.begin()
  await lockStore(app).getState().resetPin()
  for (const x of places) turn.noteLanding({ x, y: 300 })
  expect(accessStore(app).getState().supporterTouching).toBe(goesOn)
})
