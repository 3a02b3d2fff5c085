import { deviceListSchema } from '@glancewell/core/contract/home'
import { describe, expect, test } from 'vitest'
import { recorded } from './support/exchanges'
import { linkHome } from './support/linked-home'
import { done } from './support/recorded-home'

describe('the device list', () => {
  test('holds only allowed devices, by room and then by name', async () => {
    const devices = deviceListSchema.parse(await (await linkHome()).list())
    expect(devices.map((d) => `${d.room}/${d.name}: ${d.kind} ${d.capabilities}`)).toEqual([
      'Bedroom/Bed: bed raise_head,lower_head,raise_feet,lower_feet,stop',
      'Bedroom/Bed Light: light power,brightness,colour',
      'Kitchen/Kitchen Lights: light power,brightness,colour',
      'Living Room/Ceiling Lights: light power,brightness,colour',
      'Living Room/Decorative Lights: other power',
      'Living Room/Living Room Fan: fan power,speed,oscillate',
      '/AC: other power',
      '/Broken lamp: light power',
      '/Late lamp: light power',
      '/Lounge room: tv power,play,source,key',
      '/Offline lamp: light power',
      '/Slow lamp: light power',
      '/Unknown lamp: light power',
      '/Walkman: speaker power,volume,mute,play,key',
    ])
  })

  test('follows changes of state and of room', async () => {
    const { home, named } = await linkHome()
    const state = { available: true, power: true, brightness: 71 }
    expect((await named('Kitchen Lights')).state).toMatchObject(state)
    home.set('light.kitchen_lights', 'unavailable')
    expect((await named('Kitchen Lights')).state.available).toBe(false)

    const parent = home.appliances.find(({ name }) => name === 'Kitchen Lights')
    home.appliances.push({ id: 'child', parent_device_id: parent.id })
    home.add('switch.kettle', 'off', { friendly_name: 'Kettle' }, { device_id: 'child' })
    expect((await named('Kettle')).room).toBe('Kitchen')
  })

  test.each([
    ['Garage door', {}, false],
    ['Türöffner', {}, false],
    ['Bed head up', {}, false],
    ['Ventilator plug', { hidden_by: 'user' }, false],
    ['Status LED', { entity_category: 'config' }, false],
    ['Relay', { device_id: 'opener' }, false],
    ['Garage light', {}, true],
    ['Bed warmer', {}, true],
  ])('a switch named "%s" %j is listed: %s', async (friendly_name, entry, listed) => {
    const { home, named } = await linkHome()
    home.appliances.push({ id: 'opener' })
    home.add('cover.opener', 'closed', {}, { device_id: 'opener' })
    home.add('switch.extra', 'off', { friendly_name }, entry)
    expect(Boolean(await named(friendly_name))).toBe(listed)
  })

  test.each([
    [{ entity_id: ['switch.ac', 'switch.plugs'] }, true],
    [{ entity_id: ['switch.ac', 'switch.gate'] }, false],
    [{ entity_id: ['switch.inner'] }, false],
    [{ entity_id: ['switch.not_loaded'] }, false],
    [{ group_entities: ['switch.oxygen'] }, false],
  ])('a group of switches %j is listed: %s', async (members, listed) => {
    const { home, named } = await linkHome()
    home.add('switch.gate', 'off', { friendly_name: 'Gate opener' })
    home.add('switch.oxygen', 'on', {}, { options: { conversation: { should_expose: false } } })
    home.add('switch.inner', 'on', { entity_id: ['switch.oxygen'] })
    home.add('switch.plugs', 'on', { friendly_name: 'All plugs', ...members })
    expect(Boolean(await named('All plugs'))).toBe(listed)
  })
})

describe('a command', () => {
  test('makes the recorded call, and returns the state that confirmed it', async () => {
    const { command, home } = await linkHome()
    const script = [
      ['light.bed_light', 'power', true],
      ['light.bed_light', 'brightness', 30],
      ['light.bed_light', 'brightness', 0, { power: false }],
      ['switch.decorative_lights', 'power', false],
      ['fan.living_room_fan', 'power', true],
      ['fan.living_room_fan', 'speed', 40],
      ['fan.living_room_fan', 'oscillate', true],
      ['fan.living_room_fan', 'speed', 0, { power: false }],
      ['media_player.walkman', 'volume', 30],
      ['media_player.walkman', 'mute', true],
      ['media_player.walkman', 'play', false],
      ['media_player.walkman', 'play', true],
      ['media_player.lounge_room', 'source', 'youtube'],
      ['media_player.lounge_room', 'power', false],
      ['media_player.lounge_room', 'power', true],
      ['light.late_lamp', 'power', true],
    ]
    for (const [id, action, value, state = { [action]: value }] of script) {
      expect((await command(id, action, value)).state).toMatchObject(state)
    }
    expect(home.calls()).toHaveLength(script.length)
  })

  test('to a slow lamp gives up in time and is not sent again', async () => {
    const { command, home, list } = await linkHome()
    await list()
    const slow = command('light.slow_lamp', 'power', true, { age: 6000 })
    await expect(slow).rejects.toThrow('device_no_response')
    expect(home.calls()).toEqual(['turn_on light.slow_lamp'])
  })

  test('is not confirmed by the call’s success, nor by a level that was already near', async () => {
    const { command, home, list } = await linkHome()
    await list()
    home.answers.call_service = () => done()
    const ignored = command('light.kitchen_lights', 'brightness', 75, { age: 6000 })
    await expect(ignored).rejects.toThrow('device_no_response')
  })

  test('is confirmed by a fan that snaps to one of its speeds', async () => {
    const { command, home } = await linkHome()
    home.answers.call_service = () =>
      done(home.set('fan.living_room_fan', 'on', { percentage: 66 }))
    expect((await command('fan.living_room_fan', 'speed', 40)).state.speed).toBe(66)
    expect((await command('fan.living_room_fan', 'speed', 60)).state.speed).toBe(66)
  })

  test('to turn off is confirmed by a TV that leaves the network, but not by a lamp', async () => {
    const { command, home } = await linkHome()
    home.answers.call_service = ({ target }) => done(home.set(target.entity_id, 'unavailable'))
    expect((await command('media_player.lounge_room', 'power', false)).state.power).toBe(false)
    const lamp = command('light.kitchen_lights', 'power', false, { age: 6000 })
    await expect(lamp).rejects.toThrow('device_no_response')
  })

  test('passes on the refusal of a device, or of a read-only account', async () => {
    const { command, home } = await linkHome()
    await expect(command('light.broken_lamp', 'power', true)).rejects.toThrow('device_refused')
    home.answers.call_service = () =>
      recorded('ws read-only user: light.turn_on light.bed_light {}').response
    await expect(command('light.bed_light', 'power', true)).rejects.toThrow('not_permitted')
  })

  test.each([
    ['light.offline_lamp', 'power', true, 'device_unavailable'],
    ['light.nope', 'power', true, 'device_not_found'],
    ['all', 'power', false, 'device_not_found'],
    ['light.office_rgbw_lights', 'power', false, 'device_not_found'],
    ['lock.front_door', 'power', false, 'device_not_found'],
    ['alarm_control_panel.security', 'power', false, 'device_not_found'],
    ['cover.garage_door', 'raise_head', null, 'device_not_found'],
    ['cover.bed_head', 'power', true, 'device_not_found'],
    ['light.bed_light', 'raise_head', null, 'unsupported_command'],
    ['media_player.lounge_room', 'volume', 50, 'unsupported_command'],
    ['media_player.lounge_room', 'source', 'vhs', 'unsupported_command'],
  ])('%s %s %s is never sent: %s', async (id, action, value, code) => {
    const { command, home } = await linkHome()
    await expect(command(id, action, value)).rejects.toThrow(code)
    expect(home.calls()).toEqual([])
  })
})
