import { HUES, WHITES } from '@glancewell/core/contract/home'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { createMirror } from '../../src/adapters/home-assistant/mirror'
import { readWeather } from '../../src/adapters/home-assistant/weather'
import { contextOf, linkHome } from './support/linked-home'
import { done } from './support/recorded-home'

const UNEXPOSED = { options: { conversation: { should_expose: false } } }

describe('a blind', () => {
  const BLIND = 'cover.extra'
  const MOTOR = { device_class: 'blind', supported_features: 15 }

  test('is told from doors, garages, windows and beds', async () => {
    const { home, list } = await linkHome()
    home.appliances.push({ id: 'frame', name: 'Smartbed' }, { id: 'opener', name: 'Gate motor' })
    const allowed = [
      ['Bedroom', 'blind'],
      ['Curtains', undefined],
      ['Patio door blind', 'shade'],
      ['Blind by the bed', 'blind'],
      ['Schlafzimmerrollladen', undefined],
      ['Shades', undefined, {}, { entity_id: ['cover.n0', 'cover.n1'] }],
    ]
    const barred = [
      ['Kitchen Window', undefined],
      ['Skylight', 'window'],
      ['Big blind', 'garage'],
      ['Garage shutter', 'shutter'],
      ['Garagenrolltor', 'shutter'],
      ['Roller door', 'shutter'],
      ['Relay 2', 'shutter', { device_id: 'opener' }],
      ['Lumbar', 'shade', { device_id: 'frame' }],
      ['Backrest', 'shutter'],
      ['All blinds', 'blind', {}, { entity_id: ['cover.n0', 'cover.garage_door'] }],
    ]
    for (const [n, [friendly_name, device_class, entry, more]] of [
      ...allowed,
      ...barred,
    ].entries()) {
      home.add(`cover.n${n}`, 'open', { ...MOTOR, friendly_name, device_class, ...more }, entry)
    }
    const blinds = (await list()).filter(({ kind }) => kind === 'blind')
    expect(blinds.map(({ name }) => name).sort()).toEqual(allowed.map(([name]) => name).sort())
  })

  test('is confirmed as it sets off the right way, and can be stopped', async () => {
    const { home, command } = await linkHome()
    home.add(BLIND, 'open', { ...MOTOR, current_position: 70 })
    home.answers.call_service = () => done(home.set(BLIND, 'closing'))
    expect((await command(BLIND, 'open', false)).state).toMatchObject({ open: false, moving: true })
    await command(BLIND, 'position', 30)
    await command(BLIND, 'key', 'stop')
    await expect(command(BLIND, 'open', true, { age: 6500 })).rejects.toThrow('device_no_response')
    expect(home.calls()).toEqual([
      `close_cover ${BLIND}`,
      `set_cover_position ${BLIND} 30`,
      `stop_cover ${BLIND}`,
      `open_cover ${BLIND}`,
    ])
  })

  test('that reports nothing and only turns its slats is taken at its word', async () => {
    const { home, command } = await linkHome()
    home.add(BLIND, 'unknown', { ...MOTOR, supported_features: 48, assumed_state: true })
    home.answers.call_service = () => done()
    await command(BLIND, 'open', true)
    expect(home.calls()).toEqual([`open_cover_tilt ${BLIND}`])
  })
})

describe('a thermostat', () => {
  const ID = 'climate.room'
  const HEATER = { friendly_name: 'Room', min_temp: 7, max_temp: 35, supported_features: 385 }

  async function homeWith(state, attributes, unit = '°C') {
    const linked = await linkHome()
    const { home } = linked
    home.add(ID, state, { ...HEATER, ...attributes })
    home.answers.get_config = () => done({ unit_system: { temperature: unit } })
    home.answers.call_service = ({ service_data }) => done(home.set(ID, 'heat', service_data))
    return linked
  }

  test.each([
    ['°C', { temperature: 20 }, 22, [15.5, 26.5, 72]],
    ['°F', { temperature: 68, min_temp: 45, max_temp: 95 }, 72, [22, 60, 80]],
  ])('in %s is set only within safe bounds', async (unit, attributes, safe, unsafe) => {
    const { home, command } = await homeWith('heat', attributes, unit)
    expect((await command(ID, 'temperature', safe)).state.temperature).toBe(safe)
    for (const value of unsafe) {
      await expect(command(ID, 'temperature', value)).rejects.toThrow('unsupported_command')
    }
    expect(home.calls()).toEqual([`set_temperature ${ID} ${safe}`])
  })

  test('that heats and cools keeps both edges of its band within them', async () => {
    const band = { temperature: null, target_temp_low: 19, target_temp_high: 24 }
    const { home, command } = await homeWith('heat_cool', band)
    for (const value of [22.5, 24.5]) await command(ID, 'temperature', value)
    await expect(command(ID, 'temperature', 25)).rejects.toThrow('unsupported_command')
    expect(home.calls()).toEqual([`set_temperature ${ID} 20 25`, `set_temperature ${ID} 23 26`])
  })

  test('can be turned on, but its heating never off', async () => {
    const { home, command, named } = await homeWith('off', { temperature: 20 })
    await command(ID, 'power', true)
    await expect(command(ID, 'power', false)).rejects.toThrow('unsupported_command')
    home.set(ID, 'cool')
    expect((await named('Room')).capabilities).toEqual(['temperature', 'power'])
  })

  test.each([
    ['fridge', { min_temp: 2, max_temp: 8 }],
    ['boiler', { min_temp: 30, max_temp: 80 }],
  ])('of a %s is left out', async (_, range) => {
    expect(await (await homeWith('cool', range)).named('Room')).toBeUndefined()
  })
})

test('scenes and scripts run, unless they would reach a lock, a door, a bed or a barred plug', async () => {
  const { home, list, command } = await linkHome()
  home.add('switch.oxygen', 'on', {}, UNEXPOSED)
  home.add('scene.night', 'unknown', { entity_id: ['light.office_rgbw_lights', 'switch.ac'] })
  home.add('script.carer', 'off', { friendly_name: 'Call carer' }, UNEXPOSED)
  const barred = [
    'lock.front_door',
    'cover.garage_door',
    'cover.bed_head',
    'number.bed_foot_position',
    'switch.oxygen',
  ]
  barred.forEach((member, n) => home.add(`scene.n${n}`, 'unknown', { entity_id: [member] }))
  home.add('script.a', 'off', { friendly_name: 'Unlock the door' })
  home.add('script.b', 'off', { friendly_name: 'Bed flat' })
  home.add('script.c', 'off', { friendly_name: 'Lights off and bed down' })
  home.add('script.glancewell_bed_step', 'off', { friendly_name: 'Renamed' })

  const runnable = (await list()).filter(({ capabilities }) => capabilities.includes('run'))
  home.answers.call_service = () => done()
  for (const { endpointId } of runnable) await command(endpointId, 'run', true)
  expect(home.calls()).toEqual(['turn_on script.carer', 'turn_on scene.night'])
})

test.each([
  [
    ['color_temp', 'hs'],
    [...WHITES, ...HUES],
  ],
  [['rgb'], [...WHITES, ...HUES]],
  [['color_temp'], WHITES],
])('a light with the modes %j reads back each of its colours', async (modes, colours) => {
  const { home, command, named } = await linkHome()
  const id = 'light.bed_light'
  home.set(id, 'off', { supported_color_modes: modes, max_color_temp_kelvin: 4000 })
  home.answers.call_service = ({ service_data }) =>
    done(home.set(id, 'on', { color_temp_kelvin: null, ...service_data }))
  expect((await named('Bed Light')).state.colours).toEqual(colours)
  for (const colour of colours) {
    expect((await command(id, 'colour', colour)).state).toMatchObject({ power: true, colour })
  }
})

test('a device comes with its aliases, and those of its room and floor', async () => {
  const { home, named } = await linkHome()
  Object.assign(home.answers, {
    'config/entity_registry/get_entries': () =>
      done({ 'light.bed_light': { aliases: [null, 'Reading lamp'] }, 'light.gone': null }),
    'config/area_registry/list': () =>
      done([{ area_id: 'bedroom', name: 'Bedroom', aliases: ['My room'], floor_id: 'first' }]),
    'config/floor_registry/list': () =>
      done([{ floor_id: 'first', name: 'First floor', aliases: ['Upstairs'] }]),
  })
  expect(await named('Bed Light')).toMatchObject({
    aliases: ['Reading lamp'],
    roomAliases: ['My room'],
    floorNames: ['First floor', 'Upstairs'],
  })
})

test('a device’s own settings stay off the list when they change', async () => {
  const { home, named } = await linkHome()
  home.add('switch.led', 'on', { friendly_name: 'LED' }, { entity_category: 'config' })
  expect(await named('LED')).toBeUndefined()
  home.set('switch.led', 'off')
  expect(await named('LED')).toBeUndefined()
})

test('homes that are packed away miss no change', () => {
  const homes = Array.from({ length: 10 }, () => ({ mirror: createMirror(), plain: new Map() }))
  for (let turn = 0; turn < 3000; turn++) {
    const { mirror, plain } = homes[turn % homes.length]
    const entity_id = `light.n${(turn * 7) % 101}`
    const entity = turn % 13 ? { entity_id, state: String(turn), attributes: {} } : undefined
    mirror.change(entity_id, entity)
    if (entity) plain.set(entity_id, entity)
    else plain.delete(entity_id)
    if (turn % 17 === 0)
      expect(Object.fromEntries(mirror.view().entities)).toEqual(Object.fromEntries(plain))
  }
})

describe('a forecast in parts of a day', () => {
  afterEach(() => vi.useRealTimers())
  const HALVES = [
    {
      datetime: '2027-01-07T06:00:00-06:00',
      is_daytime: true,
      condition: 'sunny',
      temperature: 50,
    },
    {
      datetime: '2027-01-07T18:00:00-06:00',
      is_daytime: false,
      condition: 'rainy',
      temperature: 35,
    },
    {
      datetime: '2027-01-08T06:00:00-06:00',
      is_daytime: true,
      condition: 'rainy',
      temperature: 44,
    },
    {
      datetime: '2027-01-08T18:00:00-06:00',
      is_daytime: false,
      condition: 'snowy',
      temperature: 28,
    },
  ]

  const HOURS = [
    ['07T21', 'sunny', 41],
    ['07T22', 'sunny', 39],
    ['07T23', 'rainy', 36],
    ['08T00', 'snowy', 28],
    ['08T01', 'rainy', 44],
    ['08T02', 'rainy', 30],
  ].map(([hour, condition, temperature]) => ({
    datetime: `2027-01-${hour}:00:00-06:00`,
    condition,
    temperature,
  }))
  const FEATURES = { twice_daily: 6, hourly: 2 }

  test.each([
    ['twice_daily', '2027-01-07T09:00:00-06:00', HALVES, 'sunny, 35 to 50 degrees'],
    ['twice_daily', '2027-01-07T21:00:00-06:00', HALVES.slice(1), 'rain, 35 degrees'],
    ['hourly', '2027-01-07T21:00:00-06:00', HOURS, 'sunny, 36 to 41 degrees'],
  ])('%s gives today and tomorrow at %s', async (type, now, forecast, today) => {
    vi.setSystemTime(now)
    const attributes = { temperature: 40, supported_features: FEATURES[type] }
    const station = { entity_id: 'weather.nws', state: 'sunny', attributes }
    const replies = {
      get_config: { time_zone: 'America/Chicago' },
      [type]: { response: { 'weather.nws': { forecast } } },
    }
    const home = {
      entities: new Map([[station.entity_id, station]]),
      registry: new Map(),
      socket: {
        read: async (message, shape) =>
          shape.parse(replies[message.service_data?.type ?? message.type]),
      },
    }
    expect(await readWeather(home, contextOf())).toBe(
      `Now: sunny, 40 degrees. Today: ${today}. Tomorrow: rain, 28 to 44 degrees.`
    )
  })
})
