import { expect, test, vi } from 'vitest'
import { homeChoiceStore } from '@/lib/stores/home-choices'
import { profileStore } from '@/lib/stores/profile'
import { MINUTE, pass, settle, startLinkedApp, until } from './linked-app'

const COMMAND = '/home/command'
const CHANNEL_UP = { endpointId: 'tv', action: 'key', value: 'channel_up' } as const
const SOCKET_ON = { endpointId: 'socket', action: 'power', value: true } as const
const CALL_CARER = { endpointId: 'call-carer', action: 'run', value: true } as const

async function startBedroom() {
  const phone = await startLinkedApp()
  const choices = () => homeChoiceStore(phone.app).getState()
  const find = (id: string) => phone.home().allDevices.find((one) => one.endpointId === id)
  return Object.assign(phone, {
    choices,
    find,
    tick: (id: string, ticked = true) => choices().setTicked(find(id), ticked),
  })
}

test('each press of a key is sent, where a run of settings is merged', async () => {
  const phone = await startBedroom()
  const endings = await Promise.all([1, 2, 3].map(() => phone.commands().send(CHANNEL_UP)))
  expect(endings).toEqual(['done', 'done', 'done'])
  expect(phone.calls(COMMAND)).toHaveLength(3)
})

test('a key pressed offline is never sent', async () => {
  const phone = await startBedroom()
  phone.device.setOnline(false)
  expect(await phone.commands().send(CHANNEL_UP)).toBe('unreachable')
  phone.device.setOnline(true)
  await pass(MINUTE)
  await phone.restart()
  expect(phone.sent(COMMAND)).toBe(0)
})

test('a key that stalls on its way is dropped, though the app is still waiting', async () => {
  const phone = await startBedroom()
  const reachesHome = vi.spyOn(phone.relay.services.provider, 'command')
  phone.relay.setBehaviour({ mode: 'delay', delayMs: 100, path: COMMAND })
  const ending = phone.commands().send(CHANNEL_UP)
  await until(() => phone.sent(COMMAND) === 1)
  vi.advanceTimersByTime(3100)
  expect(await ending).toBe('unreachable')
  expect(reachesHome).not.toHaveBeenCalled()
})

test('a key whose reply is lost is not sent again, on a new network or after a restart', async () => {
  const phone = await startBedroom()
  phone.relay.setBehaviour({ mode: 'lose-reply', path: COMMAND })
  const ending = phone.commands().send(CHANNEL_UP, { quiet: true })
  await until(() => phone.calls(COMMAND).length === 1)
  phone.device.setOnline(false)
  phone.device.setOnline(true)
  await pass(8000)
  expect(await ending).not.toBe('done')
  expect(phone.notice()).toBeUndefined()
  await phone.restart()
  expect(phone.sent(COMMAND)).toBe(1)
})

test('a plug, a scene and a script are out of reach until they are ticked', async () => {
  const phone = await startBedroom()
  const barred = () =>
    phone
      .home()
      .allDevices.filter((one) => !phone.home().devices.includes(one))
      .map(({ name }) => name)
  expect(barred()).toEqual(['Good night', 'Socket', 'Call carer'])
  expect(await phone.commands().send(SOCKET_ON)).toBe('withdrawn')
  expect(await phone.commands().send(CALL_CARER)).toBe('withdrawn')
  expect(phone.sent(COMMAND)).toBe(0)

  phone.tick('socket')
  profileStore(phone.app).getState().finishSetup()
  phone.choices().setFavourite('socket', true)
  await phone.restart()
  expect(barred()).toEqual(['Good night', 'Call carer'])
  expect(profileStore(phone.app).getState().profile.starredDevices).toEqual(['socket'])
  expect(await phone.commands().send(SOCKET_ON)).toBe('done')
})

test('a tick lapses when the plug is given another name', async () => {
  const phone = await startBedroom()
  phone.tick('socket')
  phone.home().confirm({ ...phone.find('socket'), name: 'Oxygen concentrator' })
  expect(phone.stateOf('socket')).toBeUndefined()
})

test('a tick does not pass to the same plug of another home', async () => {
  const phone = await startBedroom()
  phone.tick('socket')
  await phone.link().unlink()
  await phone.linkUp()
  await phone.home().refresh()
  expect(phone.find('socket')).toBeDefined()
  expect(phone.stateOf('socket')).toBeUndefined()
})

test('taking a tick away withdraws what was queued', async () => {
  const phone = await startBedroom()
  phone.tick('socket')
  phone.device.setOnline(false)
  const ending = phone.commands().send(SOCKET_ON)
  phone.tick('socket', false)
  phone.device.setOnline(true)
  expect(await ending).toBe('withdrawn')
  await settle()
  expect(phone.sent(COMMAND)).toBe(0)
})

test('a double press runs a script once', async () => {
  const phone = await startBedroom()
  phone.tick('call-carer')
  for (const waitMs of [0, 2900, 100]) {
    await pass(waitMs)
    expect(await phone.commands().send(CALL_CARER)).toBe('done')
  }
  expect(phone.sent(COMMAND)).toBe(2)
  expect(phone.notice()).toBe('Started')
})

test('a device’s other names are still known after a restart offline', async () => {
  const phone = await startBedroom()
  const lamp = { ...phone.find('floor-lamp'), aliases: ['Tall lamp'], roomAliases: ['Lounge'] }
  phone.relay.services.provider.listDevices = async () => [lamp]
  await phone.home().refresh()
  await phone.restart({ online: false })
  expect(phone.home().devices).toEqual([lamp])
})
