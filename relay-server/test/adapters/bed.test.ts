import { setTimeout as sleep } from 'node:timers/promises'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { canSeek, oneStepFrom } from '../../src/adapters/home-assistant/motor'
import { recorded } from './support/exchanges'
import { linkHome } from './support/linked-home'
import { done } from './support/recorded-home'

const eventually = (check) => vi.waitFor(check, 15_000)
const refuse = () => recorded('ws light.turn_on light.broken_lamp {}').response

async function recordedBed() {
  const linked = await linkHome()
  linked.home.set('cover.bed_head', 'open', { current_position: 20 })
  linked.home.set('number.bed_foot_position', '10')
  return { ...linked, bed: (await linked.named('Bed')).endpointId }
}

/** Parts are `[entity id, label, state, attributes]`, named as the bed's integration names them. */
async function otherBed(platform, parts) {
  const linked = await linkHome()
  const { home } = linked
  home.appliances.push({ id: 'okin', name: 'OKIN-4471' })
  for (const [id, original_name, state, attributes] of parts) {
    const entry = { device_id: 'okin', platform, original_name }
    home.add(id, state, { friendly_name: `OKIN-4471 ${original_name}`, ...attributes }, entry)
  }
  home.answers.call_service = () => done()
  await linked.list()
  return { ...linked, bed: 'bed.okin' }
}

const DAMPER = { device_class: 'damper', supported_features: 11 }

describe('a bed that goes to a position', () => {
  test('moves a tenth of its travel', async () => {
    const { home, bed, command } = await recordedBed()
    expect((await command(bed, 'raise_feet')).state).toMatchObject({ head: 20, feet: 20 })
    await command(bed, 'raise_head')
    expect(home.calls()).toEqual([
      'set_value number.bed_foot_position 20',
      'set_cover_position cover.bed_head 30',
    ])
  })

  test.each([
    { permit: undefined },
    { queued: true },
    { age: 3001 },
    { signal: AbortSignal.abort() },
  ])('is not moved by a request that is %o', async (context) => {
    const { home, bed, command } = await recordedBed()
    await expect(command(bed, 'raise_head', null, context)).rejects.toThrow('bed_request_late')
    expect(home.calls()).toEqual([])
  })

  test('is not moved when the home was slow to answer', async () => {
    const { home, bed, command } = await recordedBed()
    home.answers.ping = () => sleep(600, { type: 'pong' })
    await expect(command(bed, 'raise_head', null, { age: 2500 })).rejects.toThrow(
      'bed_request_late'
    )
    expect(home.calls()).toEqual([])
  })

  test('takes one step at a time, and stops at the word, even a queued one', async () => {
    const { home, bed, command } = await recordedBed()
    home.answers['cover.set_cover_position'] = () => done(home.set('cover.bed_head', 'opening'))
    home.answers.call_service = () => done(home.set('cover.bed_head', 'open'))
    const both = await Promise.allSettled([command(bed, 'raise_head'), command(bed, 'raise_head')])
    expect(both).toMatchObject([
      { value: { state: { moving: true } } },
      { reason: { code: 'bed_moving' } },
    ])
    await command(bed, 'stop', null, { queued: true })
    await command(bed, 'lower_head')
    expect(home.calls()).toEqual([
      'set_cover_position cover.bed_head 30',
      'stop_cover cover.bed_head',
      'press button.bed_stop',
      'set_cover_position cover.bed_head 10',
    ])
  })

  test('takes the next step once the handset has cut one short', async () => {
    const { home, bed, command, named } = await recordedBed()
    home.answers.call_service = () => done(home.set('cover.bed_head', 'opening'))
    await command(bed, 'raise_head')
    home.set('cover.bed_head', 'open', { current_position: 22 })
    expect((await named('Bed')).state.moving).toBe(false)
    await command(bed, 'raise_head')
    expect(home.calls().at(-1)).toBe('set_cover_position cover.bed_head 32')
  })

  test('takes no step while a stop that it needs is being repeated', async () => {
    const { home, bed, command } = await recordedBed()
    home.answers['cover.stop_cover'] = () => done()
    home.answers['button.press'] = refuse
    const stopping = command(bed, 'stop')
    await eventually(() => expect(home.calls()).toContain('press button.bed_stop'))
    await expect(command(bed, 'raise_feet')).rejects.toThrow('bed_moving')
    home.answers['button.press'] = () => done()
    await stopping
    expect((await command(bed, 'raise_feet')).state.feet).toBe(20)
  })

  test('drops a step that a stop has overtaken', async () => {
    const { home, bed, command } = await recordedBed()
    const permit = { startBy: performance.now() + 60_000, stands: async () => false }
    await expect(command(bed, 'raise_head', null, { permit })).rejects.toThrow('bed_request_late')
    expect(home.calls()).toEqual([])
  })

  test('is not sent past its end, or from a position that is only assumed', async () => {
    const { home, bed, command } = await recordedBed()
    home.set('cover.bed_head', 'open', { current_position: 100 })
    expect((await command(bed, 'raise_head')).state.head).toBe(100)
    home.set('cover.bed_head', 'open', { assumed_state: true })
    await expect(command(bed, 'lower_head')).rejects.toThrow('bed_needs_script')
    expect(home.calls()).toEqual([])
  })

  test('is sent a stop behind a step that failed', async () => {
    const { home, bed, command } = await recordedBed()
    home.answers['cover.set_cover_position'] = refuse
    home.answers.call_service = () => done()
    await expect(command(bed, 'raise_head')).rejects.toThrow('device_refused')
    await eventually(() => expect(home.calls()).toContain('stop_cover cover.bed_head'))
  })

  test('steps in its own degrees, with its main motor and not its massage', async () => {
    const degrees = { min: 0, max: 68, step: 1, unit_of_measurement: '°' }
    const { home, bed, command } = await otherBed('adjustable_bed', [
      ['number.massage', 'Back massage', '3', { min: 0, max: 10 }],
      ['number.head', 'Head position', '0', degrees],
      ['cover.both', 'Back + legs', 'open', DAMPER],
      ['cover.back', 'Back', 'open', DAMPER],
      ['number.back', 'Back position', '34.0', degrees],
    ])
    home.answers.call_service = () => done(home.set('number.back', '28.0'))
    expect(await command(bed, 'lower_head')).toMatchObject({
      capabilities: ['raise_head', 'lower_head', 'stop'],
      state: { head: 41 },
    })
    expect(home.calls()).toEqual(['set_value number.back 28'])
  })

  test('has a side for each sleeper', async () => {
    const { home, list, command } = await otherBed('sleepiq', [
      ['number.left', 'OKIN-4471 Left Head Position', '10', {}],
      ['number.right', 'OKIN-4471 Right Head Position', '50', {}],
    ])
    home.add('cover.guest', 'open', { friendly_name: 'Guest Bed Head', ...DAMPER })
    const names = (await list()).filter(({ kind }) => kind === 'bed').map(({ name }) => name)
    expect(names).toEqual(['Bed', 'Guest Bed', 'OKIN-4471 (left)', 'OKIN-4471 (right)'])

    home.answers.call_service = () => done(home.set('number.left', '12'))
    await command('bed.okin_left', 'raise_head')
    await command('bed.okin_left', 'stop')
    expect(home.calls()).toEqual(['set_value number.left 20', 'set_value number.left 12'])
  })
})

test.each([
  ['cover', 'Head of bed', DAMPER, 'raise_head'],
  ['cover', 'Leg rest', DAMPER, 'raise_feet'],
  ['cover', 'Rückenlehne', DAMPER, 'raise_head'],
  ['number', 'Foot', { unit_of_measurement: '%' }, 'raise_feet'],
  ['number', 'Foot', { unit_of_measurement: 'min' }, undefined],
  ['number', 'Head massage', { unit_of_measurement: '%' }, undefined],
  ['cover', 'Head end tilt', DAMPER, undefined],
  ['cover', 'Back', { ...DAMPER, device_class: 'door' }, undefined],
])('a bed’s %s named "%s" %j gives %s', async (domain, label, attributes, action) => {
  const { named } = await otherBed('adjustable_bed', [[`${domain}.part`, label, '0', attributes]])
  expect((await named('OKIN-4471'))?.capabilities[0]).toBe(action)
})

test('a step goes the right way and at most 30% of the travel, on any scale', () => {
  const scale = fc.record({
    min: fc.integer({ min: -20, max: 20 }),
    travel: fc.integer({ min: 1, max: 1000 }),
    step: fc.constantFrom(0.1, 0.5, 1, 5, 25),
    share: fc.integer({ min: 1, max: 99 }),
  })
  const property = fc.property(scale, fc.boolean(), ({ min, travel, step, share }, up) => {
    const reading = min + (travel * share) / 100
    const attributes = { min, max: min + travel, step }
    const motor = { entity_id: 'number.head', state: String(reading), attributes }
    fc.pre(canSeek(motor))
    const moved = ((oneStepFrom(motor, up) - reading) / travel) * (up ? 1 : -1)
    expect(moved).toBeGreaterThan(0)
    expect(moved).toBeLessThanOrEqual(0.3)
  })
  fc.assert(property, { seed: 7, numRuns: 2000 })
})

test('a bed has stopped once every motor has, though its Stop button fails', async () => {
  const { home, bed, command } = await otherBed('adjustable_bed', [
    ['cover.back', 'Back', 'open', DAMPER],
    ['button.stop', 'Stop', 'unknown', {}],
  ])
  home.answers['button.press'] = refuse
  await command(bed, 'stop')
  expect(home.calls()).toEqual(['stop_cover cover.back', 'press button.stop'])
})
