import type { Action, DeviceCommand, DeviceKind, DeviceState } from '@glancewell/core/contract/home'
import type { Endpoint } from '../endpoint'
import { BLIND_CONTROLS } from './blinds'
import { type Control, type Controls, power } from './control'
import { FAN_CONTROLS } from './fans'
import { LIGHT_CONTROLS } from './lights'
import { SPEAKER_CONTROLS, TV_CONTROLS } from './players'
import { THERMOSTAT_CONTROLS } from './thermostats'

/** By the ids of Matter's Device Library. Locks, valves, doors and all else are left out. */
const KINDS: {
  kind: Exclude<DeviceKind, 'bed' | 'scene' | 'script'>
  types: number[]
  controls: Controls
}[] = [
  { kind: 'other', types: [0x10a, 0x10b, 0x10f, 0x110], controls: { power } },
  { kind: 'light', types: [0x100, 0x101, 0x10c, 0x10d], controls: LIGHT_CONTROLS },
  { kind: 'fan', types: [0x2b], controls: FAN_CONTROLS },
  { kind: 'blind', types: [0x202], controls: BLIND_CONTROLS },
  { kind: 'thermostat', types: [0x301], controls: THERMOSTAT_CONTROLS },
  { kind: 'speaker', types: [0x22], controls: SPEAKER_CONTROLS },
  { kind: 'tv', types: [0x23, 0x28], controls: TV_CONTROLS },
]

export function describe(endpoint: Endpoint) {
  const { kind, controls = {} } = kindOf(endpoint) ?? {}
  if (!kind) return undefined
  const offered = Object.entries(controls).filter(([, control]) => control.offered(endpoint))
  const state: DeviceState = { available: endpoint.bridged?.reachable !== false }
  for (const [, control] of offered) Object.assign(state, control.read(endpoint))
  return { kind, capabilities: offered.map(([action]) => action as Action), state }
}

export function requestsFor({ action, value }: DeviceCommand, endpoint: Endpoint) {
  const control: Control<unknown> | undefined = kindOf(endpoint)?.controls[action]
  return control?.requests(value, endpoint) ?? []
}

function kindOf({ descriptor }: Endpoint) {
  return KINDS.find(({ types }) =>
    descriptor?.deviceTypeList?.some(({ deviceType }) => types.includes(deviceType))
  )
}
