import { BED_STEP_PERCENT, BED_STEPS } from '@glancewell/core/bed-rules'
import {
  actionSchema,
  BED_STEP_ACTIONS,
  type Command,
  type Device,
  type DeviceKind,
  type DeviceState,
} from '@glancewell/core/contract/home'
import { AssistantError } from '../../relay-server/src/adapters/types'

const FURNITURE = [
  device('Bedroom', 'Bed', 'bed', { head: 20, feet: 0, moving: false }),
  device('Bedroom', 'Bedside light', 'light', { power: false, brightness: 60 }),
  device('Bedroom', 'Fan', 'fan', { power: false, speed: 50, oscillate: false }),
  device('Kitchen', 'Kitchen light', 'light', { power: true }),
  device('Kitchen', 'Radio', 'speaker', { power: true, play: false, mute: false, volume: 30 }),
  device('Living room', 'Floor lamp', 'light', { power: true, brightness: 80 }),
  device('Living room', 'Socket', 'other', { power: false }),
  device('Living room', 'TV', 'tv', {
    power: true,
    play: true,
    mute: false,
    volume: 20,
    source: 'Live TV',
    sources: ['Live TV', 'Films', 'Photos'],
  }),
  device('', 'Porch lantern', 'light', { available: false, power: false }),
]

export type FurnishedHome = ReturnType<typeof createFurnishedHome>

export function createFurnishedHome() {
  const devices = new Map(FURNITURE.map((each) => [each.endpointId, each]))
  return {
    list: () => [...devices.values()],
    carryOut(command: Command): Device {
      const before = devices.get(command.endpointId)
      if (!before) throw new AssistantError('device_not_found')
      if (!before.state.available) throw new AssistantError('device_unavailable')
      if (!takes(before, command)) throw new AssistantError('unsupported_command')
      const after = { ...before, state: { ...before.state, ...change(before.state, command) } }
      devices.set(after.endpointId, after)
      return after
    },
  }
}

function takes({ capabilities, state }: Device, { action, value }: Command) {
  return action === 'source' ? state.sources?.includes(value) : capabilities.includes(action)
}

function change(state: DeviceState, { action, value }: Command): Partial<DeviceState> {
  if (action === 'stop') return {}
  if (action === 'brightness' || action === 'speed') return { [action]: value, power: value > 0 }
  if (value !== null) return { [action]: value }
  const { end, up } = BED_STEPS[action]
  const step = up ? BED_STEP_PERCENT : -BED_STEP_PERCENT
  return { [end]: Math.min(100, Math.max(0, (state[end] ?? 0) + step)) }
}

function device(room: string, name: string, kind: DeviceKind, state: Partial<DeviceState>): Device {
  return {
    endpointId: name.toLowerCase().replace(' ', '-'),
    name,
    room,
    kind,
    capabilities:
      kind === 'bed'
        ? [...BED_STEP_ACTIONS, 'stop']
        : actionSchema.options.filter((action) => action in state),
    state: { available: true, ...state },
  }
}
