import { BED_STEP_PERCENT, BED_STEPS } from '@glancewell/core/bed-rules'
import {
  type Action,
  actionSchema,
  BED_STEP_ACTIONS,
  type Command,
  type Device,
  type DeviceKind,
  type DeviceState,
  HUES,
  isPress,
  REMOTE_KEYS,
  takes,
  WHITES,
} from '@glancewell/core/contract/home'
import { AssistantError } from '../../relay-server/src/adapters/types'

/** The actions that no part of a state stands for. */
const UNREPORTED: Partial<Record<DeviceKind, Action[]>> = {
  bed: [...BED_STEP_ACTIONS, 'stop'],
  tv: ['key', 'channel'],
  speaker: ['key', 'search'],
  blind: ['key'],
  scene: ['run'],
  script: ['run'],
}

const FURNITURE = [
  device('Bedroom', 'Bed', 'bed', { head: 20, feet: 0, moving: false }),
  device('Bedroom', 'Bedside light', 'light', {
    power: false,
    brightness: 60,
    colour: 'warm_white',
    colours: [...WHITES, ...HUES],
  }),
  device('Bedroom', 'Blind', 'blind', { open: true, position: 70, keys: ['stop'] }),
  device('Bedroom', 'Fan', 'fan', { power: false, speed: 50, oscillate: false }),
  device('Bedroom', 'Good night', 'scene', {}),
  device('Bedroom', 'Thermostat', 'thermostat', {
    temperature: 20,
    roomTemperature: 19.5,
    temperatureRange: { min: 16, max: 26, step: 0.5 },
  }),
  device('Kitchen', 'Kitchen light', 'light', { power: true }),
  device('Kitchen', 'Radio', 'speaker', {
    power: true,
    play: false,
    mute: false,
    volume: 30,
    keys: ['previous', 'next'],
  }),
  device('Living room', 'Floor lamp', 'light', { power: true, brightness: 80 }),
  device('Living room', 'Socket', 'other', { power: false }),
  device('Living room', 'TV', 'tv', {
    power: true,
    mute: false,
    volume: 20,
    source: 'Live TV',
    sources: ['Live TV', 'Films', 'Photos'],
    keys: REMOTE_KEYS.filter((key) => key !== 'mute' && key !== 'stop'),
  }),
  device('', 'Call carer', 'script', {}),
  device('', 'Porch lantern', 'light', { available: false, power: false }),
]

const GOOD_NIGHT: Command[] = [
  { endpointId: 'bedside-light', action: 'power', value: false },
  { endpointId: 'blind', action: 'open', value: false },
]

export type FurnishedHome = ReturnType<typeof createFurnishedHome>

export function createFurnishedHome() {
  const devices = new Map(FURNITURE.map((each) => [each.endpointId, each]))

  function carryOut(command: Command): Device {
    const before = devices.get(command.endpointId)
    if (!before) throw new AssistantError('device_not_found')
    if (!before.state.available) throw new AssistantError('device_unavailable')
    if (!takes(before, command)) throw new AssistantError('unsupported_command')
    if (before.kind === 'scene') GOOD_NIGHT.forEach(carryOut)
    const after = { ...before, state: { ...before.state, ...change(before.state, command) } }
    devices.set(after.endpointId, after)
    return after
  }

  return { list: () => [...devices.values()], carryOut }
}

function change(state: DeviceState, command: Command): Partial<DeviceState> {
  if (isPress(command) || command.action === 'stop') return {}
  const { action, value } = command
  if (action === 'brightness' || action === 'speed') return { [action]: value, power: value > 0 }
  if (action === 'colour') return { colour: value, power: true }
  if (action === 'open') return { open: value, position: value ? 100 : 0 }
  if (action === 'position') return { open: value > 0, position: value }
  if (value !== null) return { [action]: value }
  const { end, up } = BED_STEPS[action]
  const step = up ? BED_STEP_PERCENT : -BED_STEP_PERCENT
  return { [end]: Math.min(100, Math.max(0, (state[end] ?? 0) + step)) }
}

function device(room: string, name: string, kind: DeviceKind, state: Partial<DeviceState>): Device {
  const reported = actionSchema.options.filter((action) => action in state)
  return {
    endpointId: name.toLowerCase().replace(' ', '-'),
    name,
    room,
    kind,
    capabilities: [...reported, ...(UNREPORTED[kind] ?? [])],
    state: { available: true, ...state },
  }
}
