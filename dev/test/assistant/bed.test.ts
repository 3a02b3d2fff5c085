import { expect, test, vi } from 'vitest'
import { MINUTE, pass, settle, startLinkedApp, until } from './linked-app'

const COMMAND = '/home/command'

async function startInBed() {
  const phone = await startLinkedApp()
  const before = phone.stateOf('bed')!.head!
  async function raisedBy() {
    phone.relay.setBehaviour({ mode: 'normal' })
    await settle()
    await phone.home().refresh()
    return phone.stateOf('bed')!.head! - before
  }
  return { phone, raisedBy }
}

test('two selections in a row make one step, with Stop at hand', async () => {
  const { phone, raisedBy } = await startInBed()
  await Promise.all([phone.bed().step('bed', 'raise_head'), phone.bed().step('bed', 'raise_head')])
  expect(phone.sent(COMMAND)).toBe(1)
  expect(phone.bed().stoppableId).toBe('bed')
  expect(await raisedBy()).toBe(10)
})

test('a step chosen offline is never sent', async () => {
  const { phone } = await startInBed()
  phone.device.setOnline(false)
  await phone.bed().step('bed', 'raise_head')
  phone.device.setOnline(true)
  await pass(MINUTE)
  await phone.restart()
  expect(phone.sent(COMMAND)).toBe(0)
})

test.each(['lose-reply', 'never'] as const)('a step is not sent again (%s)', async (mode) => {
  const { phone } = await startInBed()
  phone.relay.setBehaviour({ mode, path: COMMAND })
  void phone.bed().step('bed', 'raise_head')
  await until(() => phone.calls(COMMAND).length === 1)
  phone.device.setOnline(false)
  phone.device.setOnline(true)
  await pass(8000)
  expect(phone.bed().pending).toBeNull()
  await phone.restart()
  expect(phone.sent(COMMAND)).toBe(1)
})

test('a step held up by a slow token is dropped', async () => {
  const { phone, raisedBy } = await startInBed()
  await phone.restart()
  const step = phone.bed().step('bed', 'raise_head')
  vi.advanceTimersByTime(3000)
  await step
  expect(phone.notice()).toContain('the bed did not move')
  expect(await raisedBy()).toBe(0)
})

test('Stop overtakes a step that is still on its way', async () => {
  const { phone, raisedBy } = await startInBed()
  phone.relay.setBehaviour({ mode: 'delay', delayMs: 500 })
  void phone.bed().step('bed', 'raise_head')
  await until(() => phone.calls(COMMAND).length === 1)
  phone.relay.setBehaviour({ mode: 'normal' })
  await phone.bed().stop('bed')
  await pass(500)
  await phone.relay.delaysOver()
  expect(phone.calls(COMMAND)[1].body).toEqual({ endpointId: 'bed', action: 'stop', value: null })
  expect(phone.notice()).toBe('The bed has stopped')
  expect(await raisedBy()).toBe(0)
})
