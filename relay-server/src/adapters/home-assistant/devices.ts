import {
  isPress,
  takes,
  type Device,
  type DeviceCommand,
  type DeviceState,
  type Setting,
} from '@glancewell/core/contract/home'
import { AssistantError, type RequestContext } from '../types'
import { controlsOf } from './controls'
import { deadlineOf } from './deadline'
import { DEVICE_KINDS, domainOf, type Entity, isAvailable, nameOf, serviceCall } from './entity'
import { confirm, type Home } from './home'
import type { HomeView } from './mirror'
import { meaningsIn } from './names'
import { isOffLimits } from './off-limits'
import { keysOf, otherPressesOf, press } from './presses'
import { hasRemote } from './remotes'

/** Undefined for anything that the user may not command. Beds are found in beds.ts. */
export function findDevice(home: HomeView, entityId: string): Device | undefined {
  const entity = home.entities.get(entityId)
  const kind = entity && kindOf(home, entity)
  if (!kind || isOffLimits(home, entity)) return undefined
  const controls = controlsOf(home, entity)
  const keys = [...keysOf(home, entity).keys()]
  const capabilities = [...controls.keys(), ...otherPressesOf(home, entity)]
  if (keys.length > 0) capabilities.push('key')
  if (capabilities.length === 0) return undefined

  const state: DeviceState = {
    available: isAvailable(entity),
    ...(keys.length > 0 && { keys }),
    ...(kind === 'blind' && { moving: ['opening', 'closing'].includes(entity.state) }),
    ...(kind === 'thermostat' && { roomTemperature: entity.attributes.current_temperature }),
  }
  for (const [name, control] of controls) {
    Object.assign(state, { [name]: control.read(entity) }, control.choices?.(entity, home))
  }
  const entry = home.registry.get(entityId)
  return {
    endpointId: entityId,
    name: nameOf(entity),
    room: entry?.room ?? '',
    ...entry?.otherNames,
    kind,
    capabilities,
    state,
  }
}

/** Carries out any command but a bed's, and gives the device as it then is. */
export async function changeDevice(home: Home, asked: DeviceCommand, context: RequestContext) {
  const { endpointId: entityId } = asked
  const entity = home.entities.get(entityId)
  const device = findDevice(home, entityId)
  if (!entity || !device) throw new AssistantError('device_not_found')
  if (!device.state.available) throw new AssistantError('device_unavailable')
  const command = takes(device, asked) ? asked : asKey(asked)
  if (!takes(device, command)) throw new AssistantError('unsupported_command')

  if (isPress(command)) await press(home, entity, command, context)
  else await change(home, entity, command, deadlineOf(context))
  return findDevice(home, entityId) ?? device
}

/** A TV can stop saying whether it plays, as one app gives way to another, after it was listed. */
function asKey(command: DeviceCommand): DeviceCommand {
  if (command.action !== 'play') return command
  return { ...command, action: 'key', value: command.value ? 'play' : 'pause' }
}

async function change(home: Home, before: Entity, { action, value }: Setting, deadline: number) {
  const control = controlsOf(home, before).get(action)
  if (!control) throw new AssistantError('unsupported_command')
  // Many TVs leave the network as they turn off.
  const mayVanish = action === 'power' && kindOf(home, before) === 'tv'
  const holds = () => {
    const now = home.entities.get(before.entity_id)
    if (!now || !(isAvailable(now) || mayVanish)) return false
    return control.shows?.(value, now, before) ?? control.read(now) === value
  }
  if (control.mayToggle && holds()) return
  const call = serviceCall(before, ...control.call(value, before, home))
  await confirm(home, home.socket.act(call, deadline), holds, deadline)
}

function kindOf(home: HomeView, entity: Entity) {
  const kind = DEVICE_KINDS.get(domainOf(entity.entity_id))
  if (kind !== 'speaker') return kind
  const isScreen = ['tv', 'projector'].includes(entity.attributes.device_class ?? '')
  return isScreen || hasRemote(home, entity) || meaningsIn(nameOf(entity)).has('tv') ? 'tv' : kind
}
