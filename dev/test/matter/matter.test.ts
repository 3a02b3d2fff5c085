import './phone-engine'
import { ManualPairingCodeCodec } from '@matter/types'
import { describe, expect, test, vi } from 'vitest'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { accessStore } from '@/lib/stores/access'
import { homeChoiceStore } from '@/lib/stores/home-choices'
import { linkStore } from '@/lib/stores/link'
import { isAway } from '@/lib/stores/local-devices'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { recoveryStore } from '@/lib/stores/recovery'
import { keysOf, SIZE } from '@/test/access/drive'
import { finish, HOME_WIFI, pass, startHousehold, until } from './household'

vi.setConfig({ testTimeout: 120_000 })

function tick(house, id) {
  const device = house.home().allDevices.find(({ endpointId }) => endpointId === id)
  homeChoiceStore(house.app).getState().setTicked(device, true)
}

describe('a lamp, with no link and no internet', () => {
  test('is added by its code, and works from Home, by text and by hand', async () => {
    const fetched = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No internet'))
    const house = await startHousehold('lamp')
    const id = await house.add('lamp')
    expect(house.home().devices).toMatchObject([
      { name: 'Light', kind: 'light', state: { power: false, brightness: 60 } },
    ])

    expect(await house.send(id, 'power', true)).toBe('done')
    expect([house.lamp.power(), house.stateOf(id).power]).toEqual([true, true])
    await finish(house.lamp.switchByHand())
    await until(() => house.stateOf(id).power === false, 500)

    house.phone.setOnline(false)
    expect(await house.ask('light on')).toMatchObject({ status: 'answered' })
    expect(house.lamp.power()).toBe(true)
    expect([...house.sentTo]).toEqual(['abcd::a 5540'])
    expect(fetched).not.toHaveBeenCalled()
    expect(house.app.log.entries.getState()).toEqual([])
  })

  test('outlives a restart, a changed address, a power cut and the background', async () => {
    const house = await startHousehold('lamp')
    const id = await house.add('lamp')
    house.local().label(id, { name: 'Reading lamp', room: 'Bedroom' })
    await pass(100)

    await house.restart(house.lamp.changeAddress)
    expect(house.home().devices).toMatchObject([{ name: 'Reading lamp', room: 'Bedroom' }])
    expect(await house.ask('reading lamp on')).toMatchObject({ status: 'answered' })
    expect(house.lamp.power()).toBe(true)

    await finish(house.lamp.changeAddress())
    expect(await house.send(id, 'brightness', 20)).toBe('done')
    await finish(house.lamp.unplug().then(house.lamp.plugIn))
    expect(await house.send(id, 'brightness', 30)).toBe('done')
    house.phone.setForeground(false)
    await pass(1000)
    house.phone.setForeground(true)
    expect(await house.send(id, 'power', false)).toBe('done')
    expect(house.lamp.power()).toBe(false)
  })

  test('times out after 8 s when cut off, and never runs that command later', async () => {
    const house = await startHousehold('lamp')
    const id = await house.add('lamp')
    house.lamp.setConnected(false)
    const askedAt = Date.now()
    expect(await house.send(id, 'power', true)).toBe('deviceSilent')
    expect(Date.now() - askedAt).toBeCloseTo(8000, -2)
    expect(house.stateOf(id)).toMatchObject({ available: false, power: false })

    house.lamp.setConnected(true)
    await until(() => house.stateOf(id).available)
    await pass(60_000)
    expect(house.lamp.power()).toBe(false)

    await finish(house.lamp.unplug())
    await until(() => !house.stateOf(id).available, 90_000)
    await pass(100_000)
    await finish(house.lamp.plugIn())
    expect(await house.send(id, 'power', true)).toBe('done')
  })

  test('is away on mobile data or other Wi-Fi, and its queue goes on coming home', async () => {
    const house = await startHousehold('lamp')
    const id = await house.add('lamp')
    house.moveTo([{ address: '127.9.9.9', prefixLength: 32 }])
    expect(isAway(house.local())).toBe(true)
    house.moveTo([])
    const ending = house.commands().send({ endpointId: id, action: 'power', value: true })
    await pass(20_000)
    expect(house.commands().commands).toMatchObject([{ progress: 'queued' }])

    house.moveTo(HOME_WIFI)
    expect(await finish(ending)).toBe('done')
    expect([house.lamp.power(), isAway(house.local())]).toEqual([true, false])
  })
})

test('every kind does what its controls say', async () => {
  const COMMANDS = {
    lamp: [
      ['brightness', 30, { levelControl: { currentLevel: 76 }, onOff: { onOff: true } }],
      ['colour', 'blue', { colorControl: { currentHue: 169, currentSaturation: 254 } }],
      ['colour', 'cool_white', { colorControl: { colorTemperatureMireds: 154 } }],
    ],
    fan: [
      ['speed', 70, { fanControl: { percentSetting: 70, fanMode: 1 } }],
      ['oscillate', true, { fanControl: { rockSetting: { rockLeftRight: true } } }],
      ['power', false, { fanControl: { fanMode: 0 } }],
    ],
    blind: [
      ['open', true, { windowCovering: { currentPositionLiftPercent100ths: 0 } }],
      ['position', 30, { windowCovering: { currentPositionLiftPercent100ths: 7000 } }],
    ],
    thermostat: [['temperature', 21.5, { thermostat: { occupiedHeatingSetpoint: 2150 } }]],
    'heat-pump': [
      [
        'temperature',
        74,
        { thermostat: { occupiedHeatingSetpoint: 2167, occupiedCoolingSetpoint: 2500 } },
      ],
    ],
    speaker: [
      ['mute', true, { onOff: { onOff: false } }],
      ['volume', 50, { levelControl: { currentLevel: 127 } }],
    ],
    tv: [
      ['power', true, { onOff: { onOff: true } }],
      ['play', true, { mediaPlayback: { currentState: 0 } }],
    ],
  }
  const house = await startHousehold(...Object.keys(COMMANDS))
  const ids = {}
  // Backwards, so that a typed code first meets the wrong one of two devices that it fits.
  for (const [name, commands] of Object.entries(COMMANDS).reverse()) {
    const id = (ids[name] = await house.add(name))
    if (name === 'blind') tick(house, id)
    for (const [action, value, onDevice] of commands) {
      expect(await house.send(id, action, value), `${name} ${action}`).toBe('done')
      await until(() => !house.stateOf(id).moving)
      expect(house.stateOf(id)[action], `${name} ${action}`).toBe(value)
      for (const [cluster, attributes] of Object.entries(onDevice)) {
        expect({ ...house[name].part.state[cluster] }).toMatchObject(attributes)
      }
    }
  }
  expect(await house.send(ids.blind, 'key', 'stop')).toBe('done')
  expect(await house.send(ids.tv, 'key', 'ok')).toBe('done')
  expect(await house.send(ids.tv, 'key', 'channel_up')).toBe('deviceRefused')
  expect(await house.send(ids.thermostat, 'temperature', 29)).toBe('deviceRefused')
})

describe('adding', () => {
  test('names the cause of each failure, keeps the code, and then still works', async () => {
    const house = await startHousehold('lamp', 'lock')
    const { manualPairingCode, qrPairingCode } = house.lamp.codes
    const codeOf = (discriminator) => ManualPairingCodeCodec.encode({ discriminator, passcode: 77 })
    const fails = async (code, failure) =>
      expect(await house.enter(code)).toMatchObject({ failure, code, step: null })

    await fails(manualPairingCode.slice(1), 'badCode')
    await fails('https://example.com/', 'badCode')
    await fails(codeOf(0x100), 'wrongCode')
    await fails(codeOf(0xf00), 'notFound')
    await fails(house.lock.codes.manualPairingCode, 'unsupported')
    await until(() => !house.lock.isPaired())
    vi.spyOn(house.localNetwork, 'browse').mockImplementationOnce((_, { onDenied }) => {
      onDenied()
      return () => {}
    })
    await fails(manualPairingCode, 'denied')
    house.moveTo([])
    await fails(manualPairingCode, 'noWifi')
    house.moveTo(HOME_WIFI)
    await finish(house.lamp.unplug())
    await fails(manualPairingCode, 'noAnswer')
    expect(house.home().allDevices).toEqual([])

    await finish(house.lamp.plugIn())
    expect(await house.enter(` ${qrPairingCode.toLowerCase()}\n`)).toMatchObject({ failure: null })
    await finish(house.lamp.openForPairing())
    await fails(manualPairingCode.replace(/(.{4})(.{3})/, '$1-$2 '), 'alreadyAdded')
    expect(house.home().devices).toHaveLength(1)
  })

  test.each([
    ['the code is accepted', (house) => house.pairing().step === 'joining'],
    ['the lamp has the keys', (house) => house.lamp.isPaired()],
    ['the lamp has finished', (house) => house.lamp.node.lifecycle.isCommissioned],
  ])('a kill once %s is told of, and Try again adds it', async (_, isTime) => {
    const house = await startHousehold('lamp')
    const code = house.lamp.codes.manualPairingCode
    house.pairing().setCode(code)
    house.isKilled = () => isTime(house)
    void house.pairing().pair()
    await until(() => isTime(house))
    await house.restart()

    await house.pairing().loaded
    expect(house.pairing()).toMatchObject({ code, failure: 'interrupted' })
    expect(house.home().devices).toEqual([])
    await pass(house.lamp.isPaired() ? 0 : 60_000)
    await finish(house.pairing().pair())
    expect(house.pairing().failure).toBeNull()
    await pass(100_000)
    expect(await house.send(house.pairing().addedIds[0], 'power', true)).toBe('done')
    expect(house.phone.secrets.has('matterPairing')).toBe(false)
  })

  test('stops before any device is touched if the keys cannot be stored', async () => {
    const house = await startHousehold('plug')
    const { secrets } = house.phone.services
    const { write } = secrets
    secrets.write = (name, value) =>
      name === 'matterKeys' ? Promise.reject(new Error('Full')) : write(name, value)
    expect((await house.enter(house.plug.codes.manualPairingCode)).failure).toBe('storage')
    expect(house.sentTo.size).toBe(0)
  })
})

test.each([
  ['plug', 'power'],
  ['blind', 'open'],
])('a %s needs its tick, which outlives the link to Home Assistant', async (name, action) => {
  const house = await startHousehold(name)
  const id = await house.add(name)
  expect(await house.send(id, action, true)).toBe('withdrawn')
  linkStore(house.app).setState({ status: 'linked', linkedAt: 1 })
  tick(house, id)
  await finish(linkStore(house.app).getState().unlink())
  expect(await house.send(id, action, true)).toBe('done')
})

test('a bridge keeps the keys until its last lamp is removed, even while it is unplugged', async () => {
  const house = await startHousehold('bridge')
  await house.add('bridge')
  const [desk, hall] = house.home().devices
  expect([desk.name, hall.name]).toEqual(['Desk lamp', 'Hall light'])
  await finish(house.commands().removeDevice(desk))
  expect(await house.send(hall.endpointId, 'power', true)).toBe('done')

  await finish(house.bridge.unplug())
  await finish(house.commands().removeDevice(hall))
  await pass(30_000)
  expect(house.home().allDevices).toEqual([])
  await finish(house.bridge.plugIn())
  await until(() => !house.bridge.isPaired())
})

test('the keys are in the secure store alone, and erasing frees each device in reach', async () => {
  const house = await startHousehold('plug', 'lamp')
  await house.add('lamp')
  await house.add('plug')
  const keys = house.phone.secrets.get('matterKeys').match(/[0-9a-f]{64,}/g)
  const tables = await house.app.db.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    []
  )
  const rows = tables.map(({ name }) => house.app.db.getAllAsync(`SELECT * FROM ${name}`, []))
  const database = JSON.stringify(await Promise.all(rows))
  expect(database).toContain('matter:')
  expect(keys.filter((key) => database.includes(key))).toEqual([])

  await house.restart(house.lamp.unplug)
  await finish(recoveryStore(house.app).getState().eraseEverything())
  expect(house.plug.isPaired()).toBe(false)
  expect([...house.phone.secrets.keys()].filter((name) => name.startsWith('matter'))).toEqual([])
})

test('Matter starts only for a household that has it, and never under a writer', async () => {
  const house = await startHousehold('lamp')
  await house.openHome()
  await house.ask('light on')
  expect(house.socketsOpened).toBe(0)

  const endpointId = await house.add('lamp')
  house.moveTo([])
  void house.commands().send({ endpointId, action: 'power', value: true })
  await pass(1000)
  await house.restart(async () => house.moveTo(HOME_WIFI))
  house.socketsOpened = 0
  const type = () => messageStore(house.app).getState().edit({ type: 'type', text: 'a' })
  await pass(10_000)
  house.home().wake()
  for (let letters = 0; letters < 3; letters++) {
    type()
    void house.home().refresh()
    await pass(30_000)
  }
  expect(house.socketsOpened).toBe(0)

  await until(house.lamp.power, 60_000)
})

test.each([
  ['no tile', {}, 0],
  ['Call', { shortcut: 'call' }, 1],
  ['a bed’s Stop', { emergency: true }, 1],
])('a switch selects %s while Matter loads, and anything after', async (_, marks, times) => {
  const house = await startHousehold('plug')
  await house.add('plug')
  await house.restart()
  const { registry, resize, send } = accessStore(house.app).getState()
  const select = vi.fn()
  const [{ id, rect, group, ...traits }] = keysOf(['a'])
  resize(SIZE)
  registry.register(id, {
    traits: { ...traits, ...marks },
    group,
    layer: SCREEN_LAYER,
    measure: () => rect,
    select,
  })
  profileStore(house.app).getState().update({ accessMethod: 'switch' })
  async function press() {
    for (const down of [true, false]) {
      send({ type: 'key', key: 'Space', down })
      await pass(50)
    }
  }

  await pass(1000)
  house.home().wake()
  await pass(50)
  await press()
  expect(select).toHaveBeenCalledTimes(times)
  await house.openHome()
  await pass(1000)
  expect(select).toHaveBeenCalledTimes(times)
  await press()
  expect(select).toHaveBeenCalledTimes(times + 1)
})
