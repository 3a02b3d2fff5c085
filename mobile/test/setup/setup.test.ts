import { expect, test, vi } from 'vitest'
import { firstHintStore } from '@/lib/stores/first-hint'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { setupStore, stepsFor } from '@/lib/stores/setup'
import { speechStore } from '@/lib/stores/speech'
import { tryOutStore } from '@/lib/stores/try-out'
import { inTwoColumns } from '@/lib/utils/paginate'
import { createTestDevice } from '../support/test-app'

async function openSetup(device) {
  const app = await device.launch()
  const setup = setupStore(app).getState
  await vi.waitUntil(() => setup().step, { interval: 1 })
  return { app, setup, settings: profileStore(app).getState, tryOut: tryOutStore(app).getState }
}

test('Setup has five steps by touch, and keeps the sixth for whoever is on it', () => {
  expect(stepsFor('touch', 'welcome')).toHaveLength(5)
  expect(stepsFor('touch', 'fit')).toEqual(stepsFor('switch', 'welcome'))
})

test('a restart keeps the step, the choices and the try-out, but no unproved method', async () => {
  const device = await createTestDevice()
  const choices = { language: 'fr', accessMethod: 'switch', simpleTiles: 6, voiceId: 'rivière' }
  const attempts = [{ hit: true, samples: { delayMs: [420] } }]
  const first = await openSetup(device)
  first.settings().update(choices)
  first.setup().goTo('fit')
  first.tryOut().start(attempts)
  first.settings().noteUse('method')
  first.settings().update({ accessMethod: 'swipe' })

  const { setup, settings, tryOut } = await openSetup(device)
  expect(setup().step).toBe('fit')
  expect(settings()).toMatchObject({ profile: choices, setupDone: false, provenAccess: null })
  expect(tryOut()).toMatchObject({ course: 'pressing', attempts })
})

test('Continue counts, even before it is known that no Setup was cut off', async () => {
  const app = await (await createTestDevice()).launch()
  const setup = setupStore(app).getState
  expect(setup().step).toBeNull()
  setup().goTo('method')
  await app.db.getAllAsync('SELECT 1', [])
  await new Promise(setImmediate)
  expect(setup().step).toBe('method')
})

test('a draft that cannot be read starts Setup afresh', async () => {
  const device = await createTestDevice()
  const { db } = await device.launch()
  await db.runAsync(`INSERT INTO device_values VALUES ('setupDraft', '{"step":7')`, [])
  expect((await openSetup(device)).setup().step).toBe('welcome')
})

test('the first hint outlasts a restart and a Call, and ends with the first message', async () => {
  const device = await createTestDevice()
  ;(await openSetup(device)).setup().finish()
  async function restart() {
    const app = await device.launch()
    const hint = firstHintStore(app).getState
    await app.db.getAllAsync('SELECT 1', [])
    await new Promise(setImmediate)
    return { app, hint }
  }

  const { app, hint } = await restart()
  speechStore(app).getState().call()
  speechStore(app).getState().stop()
  messageStore(app).getState().edit({ type: 'type', text: 'a' })
  expect(hint().showing).toBe(true)
  messageStore(app).getState().speak()
  expect((await restart()).hint().showing).toBe(false)
})

test('two columns of cards are as even as their order allows, on each page', () => {
  expect(inTwoColumns([30, 0, 30, 30, 60, 90, 20], 100, 10)).toEqual([
    { page: 0, column: 0, top: 0 },
    { page: 0, column: 0, top: 40 },
    { page: 0, column: 0, top: 40 },
    { page: 0, column: 1, top: 0 },
    { page: 0, column: 1, top: 40 },
    { page: 1, column: 0, top: 0 },
    { page: 1, column: 1, top: 0 },
  ])
  expect(inTwoColumns([30, 30, 30, 30], 500, 10).map(({ column }) => column)).toEqual([0, 0, 1, 1])
})
