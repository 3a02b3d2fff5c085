import type { Device } from '@glancewell/core/contract/home'
import { z } from 'zod'
import { AssistantError } from '../types'
import { DEVICE_KINDS, domainOf, isUsed } from './entity'
import type { Message, Socket } from './socket'

export const REGISTRY_EVENTS = ['area', 'device', 'entity'].map((of) => `${of}_registry_updated`)

/** By entity id. Some entities have a state but no entry. */
export type Registry = ReadonlyMap<string, Entry>

export interface Entry {
  room: string
  /** The entity's own names, without its device's: the household's first. */
  labels: string[]
  otherNames: Pick<Device, 'aliases' | 'roomAliases' | 'floorNames'>
  integration: string
  /** Hidden, disabled, or only there to configure or diagnose its device. */
  hidden: boolean
  /** It only configures or diagnoses its device. That never changes, so its state is not kept. */
  auxiliary?: boolean
  /** Whether Assist may use it, once Home Assistant has decided. */
  exposed?: boolean
  appliance?: Appliance
  /** The entity that takes the keys of a TV's remote. */
  remoteId?: string
}

/** What Home Assistant calls a device: one piece of hardware with several entities. */
export interface Appliance {
  id: string
  name: string
  /** Every name that it goes by, with its maker and model. */
  description: string
  domains: Set<string>
}

const AUXILIARY: Entry = {
  room: '',
  labels: [],
  otherNames: {},
  integration: '',
  hidden: true,
  auxiliary: true,
}

const optional = z.string().nullish()
/** A null among them stands for the entity's own name. */
const aliases = z
  .array(optional)
  .transform((names) => names.flatMap((name) => name || []))
  .catch([])
const areasSchema = z.array(
  z.object({ area_id: z.string(), name: z.string(), floor_id: optional, aliases })
)
const floorsSchema = z.array(z.object({ floor_id: z.string(), name: z.string(), aliases }))
const devicesSchema = z.array(
  z.object({
    id: z.string(),
    area_id: optional,
    parent_device_id: optional,
    name: optional,
    name_by_user: optional,
    manufacturer: optional.catch(null),
    model: optional.catch(null),
  })
)
const entriesSchema = z.array(
  z.object({
    entity_id: z.string(),
    platform: z.string(),
    area_id: optional,
    device_id: optional,
    disabled_by: optional,
    hidden_by: optional,
    entity_category: optional,
    name: optional,
    original_name: optional.catch(null),
    translation_key: optional,
    options: z
      .object({ conversation: z.object({ should_expose: z.boolean() }) })
      .optional()
      .catch(undefined),
  })
)
type Listed = z.infer<typeof entriesSchema>[number]
const aliasesSchema = z.record(z.string(), z.object({ aliases }).nullable())
const configSchema = z.object({ unit_system: z.object({ temperature: z.string() }) })

export async function loadRegistry(socket: Socket) {
  const [areas, floors, devices, entries, config] = await Promise.all([
    socket.read({ type: 'config/area_registry/list' }, areasSchema),
    readIfAble(socket, { type: 'config/floor_registry/list' }, floorsSchema),
    socket.read({ type: 'config/device_registry/list' }, devicesSchema),
    socket.read({ type: 'config/entity_registry/list' }, entriesSchema),
    readIfAble(socket, { type: 'get_config' }, configSchema),
  ])
  const rooms = new Map(areas.map((area) => [area.area_id, area]))
  const floorNames = new Map(
    floors?.map((floor) => [floor.floor_id, [floor.name, ...floor.aliases]])
  )
  const appliances = appliancesOf(devices, entries)
  const used = entries.filter(({ entity_id }) => isUsed(entity_id))
  const named = await loadAliases(socket, used)
  // One TV can be served by two integrations, each with a remote of its own.
  const ownerOf = ({ device_id, platform }: Listed) => `${device_id} ${platform}`
  const remoteIds = new Map(
    used
      .filter(({ entity_id, device_id }) => device_id && domainOf(entity_id) === 'remote')
      .map((remote) => [ownerOf(remote), remote.entity_id])
  )

  const registry = new Map<string, Entry>()
  for (const entry of used) {
    if (entry.entity_category) {
      registry.set(entry.entity_id, AUXILIARY)
      continue
    }
    const appliance = appliances.get(entry.device_id ?? '')
    const room = rooms.get(entry.area_id ?? appliance?.areaId ?? '')
    const otherNames = Object.entries({
      aliases: named?.[entry.entity_id]?.aliases,
      roomAliases: room?.aliases,
      floorNames: floorNames.get(room?.floor_id ?? ''),
    })
    registry.set(entry.entity_id, {
      room: room?.name ?? '',
      labels: [entry.name, entry.original_name, entry.translation_key].flatMap((l) => l || []),
      otherNames: Object.fromEntries(otherNames.filter(([, names]) => names?.length)),
      integration: entry.platform,
      hidden: isHidden(entry),
      exposed: entry.options?.conversation.should_expose,
      appliance,
      remoteId: remoteIds.get(ownerOf(entry)),
    })
  }
  return { registry, fahrenheit: config?.unit_system.temperature === '°F' }
}

function appliancesOf(devices: z.infer<typeof devicesSchema>, entries: Listed[]) {
  const deviceAreas = new Map(devices.map((device) => [device.id, device.area_id]))
  const appliances = new Map(
    devices.map(({ id, name, name_by_user, manufacturer, model, area_id, parent_device_id }) => [
      id,
      {
        id,
        name: name_by_user ?? name ?? '',
        description: [name_by_user, name, manufacturer, model].join(' '),
        areaId: area_id ?? deviceAreas.get(parent_device_id ?? ''),
        domains: new Set<string>(),
      },
    ])
  )
  for (const { device_id, entity_id } of entries) {
    appliances.get(device_id ?? '')?.domains.add(domainOf(entity_id))
  }
  return appliances
}

/** The registry's list has no aliases, so they are asked for apart. */
function loadAliases(socket: Socket, entries: Listed[]) {
  const entity_ids = entries
    .filter((entry) => DEVICE_KINDS.has(domainOf(entry.entity_id)) && !isHidden(entry))
    .map(({ entity_id }) => entity_id)
  return readIfAble(
    socket,
    { type: 'config/entity_registry/get_entries', entity_ids },
    aliasesSchema
  )
}

function isHidden(entry: Listed) {
  return Boolean(entry.hidden_by ?? entry.disabled_by ?? entry.entity_category)
}

/** For what a home works without, and an older release may not have. */
function readIfAble<T>(socket: Socket, message: Message, shape: z.ZodType<T>) {
  return socket.read(message, shape).catch((error) => {
    if (error instanceof AssistantError && error.code !== 'home_unreachable') return undefined
    throw error
  })
}
