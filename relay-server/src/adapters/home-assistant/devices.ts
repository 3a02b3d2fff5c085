import type { Device, DeviceCommand, DeviceKind, DeviceState } from '@glancewell/core/contract/home'
import { AssistantError } from '../types'
import { controlsOf } from './controls'
import { domainOf, isAvailable, membersOf, nameOf, serviceCall, type Entity } from './entity'
import { confirm, type Home, type HomeView } from './home'
import { meaningsIn } from './names'
import type { Entry } from './registry'

export type Change = Pick<DeviceCommand, 'action' | 'value'>

const RISKY_DOMAINS = ['lock', 'alarm_control_panel', 'siren', 'valve', 'cover']
const BED_PARTS = ['bed', 'back', 'head', 'legs', 'feet'] as const

/** Undefined for anything that the user may not command. Beds are found in beds.ts. */
export function findDevice(home: HomeView, entityId: string): Device | undefined {
  const entity = home.entities.get(entityId)
  if (!entity || isOffLimits(home, entity)) return undefined
  const controls = controlsOf(entity)
  if (controls.size === 0) return undefined

  const { percentage_step, source_list } = entity.attributes
  const state: DeviceState = {
    available: isAvailable(entity),
    ...Object.fromEntries([...controls].map(([name, control]) => [name, control.read(entity)])),
    ...(controls.has('speed') && { speedStep: percentage_step }),
    ...(controls.has('source') && { sources: source_list }),
  }
  return {
    endpointId: entityId,
    name: nameOf(entity),
    room: home.registry.get(entityId)?.room ?? '',
    kind: kindOf(entity),
    capabilities: [...controls.keys()],
    state,
  }
}

/** A group can hide its members, which Assist goes on counting among a room's lights. */
export function isInAllowedGroup(home: HomeView, entityId: string) {
  return [...home.entities.values()].some(
    (group) =>
      domainOf(group.entity_id) === domainOf(entityId) &&
      membersOf(group).includes(entityId) &&
      findDevice(home, group.entity_id)
  )
}

export async function changeDevice(home: Home, entityId: string, change: Change, deadline: number) {
  const entity = home.entities.get(entityId)
  const before = findDevice(home, entityId)
  if (!entity || !before) throw new AssistantError('device_not_found')
  if (!before.state.available) throw new AssistantError('device_unavailable')
  const control = controlsOf(entity).get(change.action)
  const unlisted = typeof change.value === 'string' && !before.state.sources?.includes(change.value)
  if (!control || unlisted) throw new AssistantError('unsupported_command')

  const call = home.socket.act(serviceCall(entity, ...control.call(change.value)), deadline)
  await confirm(home, call, () => hasTakenEffect(home, before, change), deadline)
  return findDevice(home, entityId) ?? before
}

export function hasTakenEffect(home: HomeView, before: Device, { action, value }: Change) {
  const state = findDevice(home, before.endpointId)?.state
  if (action === 'key' || action === 'channel' || action === 'search' || action === 'run')
    return true
  // Many TVs leave the network as they turn off.
  const mayVanish = before.kind === 'tv' && action === 'power'
  if (!state || !(state.available || mayVanish)) return false
  if (typeof value !== 'number') return state[action] === value
  if (action !== 'volume' && (value === 0 || !state.power)) return value === 0 && !state.power

  // A device snaps to its own levels, so a move to the nearest of them counts.
  const level = Number(state[action])
  const notch = state.speedStep ?? 1
  const gap = Math.abs(level - value)
  const sameNotch = Math.ceil((level - 1) / notch) === Math.ceil((value - 1) / notch)
  return gap <= 1 || sameNotch || (level !== before.state[action] && gap < Math.max(7, notch))
}

function kindOf(entity: Entity): DeviceKind {
  const domain = domainOf(entity.entity_id)
  if (domain === 'light' || domain === 'fan') return domain
  if (domain !== 'media_player') return 'other'
  const isScreen = ['tv', 'projector'].includes(entity.attributes.device_class ?? '')
  return isScreen || meaningsIn(nameOf(entity)).has('tv') ? 'tv' : 'speaker'
}

/** A switch may power anything, so a group of them is only as safe as each member. */
function isOffLimits(home: HomeView, entity: Entity, seen = new Set<Entity>()): boolean {
  const entry = home.registry.get(entity.entity_id)
  if (entry?.hidden || entry?.exposed === false) return true
  if (domainOf(entity.entity_id) !== 'switch' || seen.has(entity)) return false
  seen.add(entity)
  const members = membersOf(entity).map((id) => home.entities.get(id))
  return (
    isRiskySwitch(entity, entry) ||
    members.some((member) => !member || isOffLimits(home, member, seen))
  )
}

/** A bare relay can open a garage or run a bed's motor without end. */
function isRiskySwitch(entity: Entity, entry?: Entry) {
  if (RISKY_DOMAINS.some((domain) => entry?.appliance?.domains.has(domain))) return true
  const name = meaningsIn(nameOf(entity))
  if (name.has('lamp')) return false
  return name.has('barrier') || (name.has('direction') && BED_PARTS.some((part) => name.has(part)))
}
