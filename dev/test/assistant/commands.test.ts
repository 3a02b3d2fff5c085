import { expect, test } from 'vitest'
import { LIGHT_ON, MINUTE, pass, settle, startLinkedApp, until } from './linked-app'

const COMMAND = '/home/command'
const brightness = (value: number) => ({ ...LIGHT_ON, action: 'brightness', value }) as const

test('check 10: a light that is off shows pending, then on', async () => {
  const phone = await startLinkedApp()
  phone.commands().send(LIGHT_ON)
  expect(phone.commands().commands).toMatchObject([{ progress: 'sent' }])
  expect(phone.stateOf('bedside-light')?.power).toBe(false)
  await until(() => phone.commands().commands.length === 0)
  expect(phone.calls(COMMAND).map(({ body }) => body)).toEqual([LIGHT_ON])
  await phone.restart({ online: false })
  expect(phone.stateOf('bedside-light')?.power).toBe(true)
})

test('after 8 s a command reverts, and the state is read again in case it worked', async () => {
  const phone = await startLinkedApp()
  phone.relay.setBehaviour({ mode: 'lose-reply', path: COMMAND })
  phone.commands().send(LIGHT_ON)
  await until(() => phone.calls(COMMAND).length === 1)
  await settle()
  await pass(7999)
  expect(phone.commands().commands).toHaveLength(1)
  await pass(1)
  expect(phone.commands().commands).toEqual([])
  expect(phone.notice()).toBe('Device did not respond')
  expect(phone.home().failedIds).toEqual(['bedside-light'])

  await until(() => phone.stateOf('bedside-light')?.power)
  expect(phone.home().failedIds).toEqual([])
})

test('a refusal is worded and never sent again', async () => {
  const phone = await startLinkedApp()
  phone.commands().send({ ...LIGHT_ON, endpointId: 'porch-lantern' })
  await until(() => phone.notice()?.includes('unavailable'))
  await pass(MINUTE)
  expect(phone.sent(COMMAND)).toBe(1)
})

test('a run of steps sends the first and the last, in order', async () => {
  const phone = await startLinkedApp()
  for (const value of [10, 20, 30, 40]) phone.commands().send(brightness(value))
  await until(() => phone.commands().commands.length === 0)
  expect(phone.calls(COMMAND).map(({ body }) => body)).toEqual([brightness(10), brightness(40)])
  expect(phone.stateOf('bedside-light')?.brightness).toBe(40)
})

test('a silent device holds up no other', async () => {
  const phone = await startLinkedApp()
  phone.relay.setBehaviour({ mode: 'never' })
  phone.commands().send(LIGHT_ON)
  await until(() => phone.calls(COMMAND).length === 1)
  phone.relay.setBehaviour({ mode: 'normal' })
  phone.commands().send({ ...LIGHT_ON, endpointId: 'fan' })
  await until(() => phone.stateOf('fan')?.power)
})

test('a list that was asked for before a confirmation does not undo it', async () => {
  const phone = await startLinkedApp()
  const before = phone.home().devices
  const reading = phone.home().refresh()
  phone.home().confirm({ ...before[1], state: { ...before[1].state, power: true } })
  await reading
  expect(phone.stateOf('bedside-light')?.power).toBe(true)
  expect(phone.home().devices[0]).toBe(before[0])
})

test.each([
  { afterMs: 5 * MINUTE - 1000, sent: [LIGHT_ON] },
  { afterMs: 5 * MINUTE, sent: [] },
])('a queued command after a restart $afterMs ms later', async ({ afterMs, sent }) => {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  phone.commands().send(LIGHT_ON)
  await phone.restart({ afterMs })
  await until(() => phone.commands().commands.length === 0)
  await phone.restart()
  expect(phone.calls(COMMAND).map(({ body }) => body)).toEqual(sent)
})
