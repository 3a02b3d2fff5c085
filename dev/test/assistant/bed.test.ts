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

test('Stop is at hand from the moment of asking, and drops a step that has not left', async () => {
  const { phone, raisedBy } = await startInBed()
  const step = phone.bed().step('bed', 'raise_head')
  expect(phone.bed().stoppableId).toBe('bed')
  expect([await phone.bed().stop('bed'), await step]).toEqual([null, 'bedCancelled'])
  expect(await raisedBy()).toBe(0)
})

test('a step whose reply was lost says that the bed may have moved', async () => {
  const { phone, raisedBy } = await startInBed()
  phone.relay.setBehaviour({ mode: 'lose-reply', path: COMMAND })
  expect(await phone.bed().step('bed', 'raise_head')).toBe('bedMayHaveMoved')
  expect(phone.notice()).toContain('may have moved')
  expect(await raisedBy()).toBe(10)
})

test.each([
  { mode: 'never' },
  { mode: 'lose-reply' },
  { mode: 'refuse', error: 'rate_limited' },
  { mode: 'refuse', error: 'home_unreachable' },
] as const)('Stop goes again within a second, even offline (%o)', async (behaviour) => {
  const { phone } = await startInBed()
  phone.device.setOnline(false)
  phone.relay.setBehaviour(behaviour)
  const stop = phone.bed().stop('bed')
  await until(() => phone.calls(COMMAND).length === 1)
  phone.relay.setBehaviour({ mode: 'normal' })
  await pass(700)
  expect(await stop).toBeNull()
  await settle()
  const sent = phone.sent(COMMAND)
  await pass(MINUTE)
  expect(phone.sent(COMMAND)).toBe(sent)
})

test('a Stop that is never confirmed says so, bars steps meanwhile, and stays at hand', async () => {
  const { phone } = await startInBed()
  phone.relay.setBehaviour({ mode: 'never', path: COMMAND })
  const stop = phone.bed().stop('bed')
  await pass(3000)
  expect(phone.notice()).toContain('Still trying')
  expect(await phone.bed().step('bed', 'raise_head')).toBe('bedMoving')
  await pass(MINUTE - 3000)
  expect(await stop).toBe('bedNotStopped')
  expect(phone.notice()).toContain('Call for help')
  expect(phone.bed()).toMatchObject({ stoppableId: 'bed', pending: null })
})

test('Stop needs no new token, even a day later and after a restart', async () => {
  const { phone } = await startInBed()
  phone.relay.setBehaviour({ mode: 'refuse', error: 'relay_unavailable', path: '/assistant/token' })
  await phone.restart({ afterMs: 24 * 60 * MINUTE })
  expect(await phone.bed().stop('bed')).toBeNull()
})
