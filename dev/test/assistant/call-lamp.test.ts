import { expect, test } from 'vitest'
import { callStore } from '@/lib/stores/call'
import { profileStore } from '@/lib/stores/profile'
import { LIGHT_ON, pass, settle, startLinkedApp } from './linked-app'

async function callWith(callLamp: string) {
  const phone = await startLinkedApp()
  profileStore(phone.app).getState().update({ callLamp })
  profileStore(phone.app).getState().finishSetup()
  const call = () => callStore(phone.app).getState()
  call().start()
  await settle()
  return { phone, call, values: () => phone.calls('/home/command').map(({ body }) => body.value) }
}

async function passSeconds(seconds: number) {
  for (let half = 0; half < 2 * seconds; half++) {
    await pass(500)
    await settle()
  }
}

test.each([
  ['bedside-light', false],
  ['kitchen-light', true],
])('%s flashes during a Call, and is left as it was found', async (lamp, found) => {
  const { phone, call, values } = await callWith(lamp)
  await passSeconds(16)
  expect(values()).toEqual([!found, found, !found, found, !found, found, !found])
  call().answer()
  await passSeconds(30)
  expect([values().length, phone.stateOf(lamp).power]).toEqual([8, found])
})

test('a lamp that a restart left lit is put back', async () => {
  const { phone, call, values } = await callWith('bedside-light')
  call().cancel()
  await phone.restart()
  await passSeconds(20)
  expect(values()).toEqual([true, false])
})

test('no flash is queued while the line is down, and the lamp is put back when it returns', async () => {
  const { phone, call, values } = await callWith('bedside-light')
  phone.device.setOnline(false)
  await passSeconds(30)
  call().cancel()
  phone.device.setOnline(true)
  await passSeconds(20)
  expect([values().filter(Boolean), values().at(-1)]).toEqual([[true], false])
})

test('a lamp that the user turns on while it flashes stays on', async () => {
  const { phone, call } = await callWith('bedside-light')
  await phone.commands().send(LIGHT_ON)
  call().answer()
  await passSeconds(20)
  expect(phone.stateOf('bedside-light').power).toBe(true)
})

test('nothing but a light is flashed', async () => {
  const { values } = await callWith('fan')
  await passSeconds(10)
  expect(values()).toEqual([])
})
