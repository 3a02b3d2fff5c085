import { expect, test } from 'vitest'
import { LIGHT_ON, MINUTE, pass, settle, startLinkedApp, until } from './linked-app'

async function queueUntilWifiIsBack(behaviour) {
  const phone = await startLinkedApp()
  phone.device.setOnline(false)
  phone.assistant().ask('What is the news?')
  phone.commands().send(LIGHT_ON)
  await settle()
  phone.relay.setBehaviour(behaviour)
  phone.device.setOnline(true)
  await until(() => phone.calls('/home/command').length && phone.calls('/assistant/ask').length)
  return phone
}

test.each([
  { mode: 'never' },
  { mode: 'lose-reply' },
  { mode: 'refuse', error: 'home_unreachable' },
])('what was queued outlasts Wi-Fi with no internet (%o)', async (behaviour) => {
  const phone = await queueUntilWifiIsBack(behaviour)
  if (behaviour.mode !== 'never') await settle()
  await pass(25_000)
  expect(phone.lastExchange()?.status).toBe('queued')
  expect(phone.commands().commands).toMatchObject([{ progress: 'queued' }])

  phone.relay.setBehaviour({ mode: 'normal' })
  for (let seconds = 0; seconds < 25; seconds++) {
    await pass(1000)
    await phone.home().refresh()
  }
  await until(() => phone.lastExchange()?.status === 'answered')
  await until(() => phone.commands().commands.length === 0)
  expect(phone.stateOf('bedside-light')?.power).toBe(true)
  expect(phone.home().failedIds).toEqual([])
})

test('after five minutes of that, the connection is blamed and not the device', async () => {
  const phone = await queueUntilWifiIsBack({ mode: 'never' })
  await pass(5 * MINUTE)
  while (phone.commands().commands.length > 0) await pass(1000)
  expect(phone.notice()).toBe('There was no connection for 5 minutes')
  await pass(20_000)
  expect(phone.lastExchange()?.failureReason).toBe('waitedTooLong')
})
