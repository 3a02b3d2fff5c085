import { z } from 'zod'
import { domainOf } from './entity'
import type { Socket } from './socket'

export const REGISTRY_EVENTS = ['area', 'device', 'entity'].map((of) => `${of}_registry_updated`)

/** By entity id. Some entities have a state but no entry. */
export type Registry = ReadonlyMap<string, Entry>

export interface Entry {
  room: string
  /** The entity's own names, without its device's: the household's first. */
  labels: string[]
  integration: string
  /** Hidden, disabled, or only there to configure or diagnose its device. */
  hidden: boolean
  /** Whether Assist may use it, once Home Assistant has decided. */
  exposed?: boolean
  appliance?: Appliance
}

/** What Home Assistant calls a device: one piece of hardware with several entities. */
export interface Appliance {
  id: string
  name: string
  /** Every name that it goes by, with its maker and model. */
  description: string
  domains: Set<string>
}

const optional = z.string().nullish()
const areasSchema = z.array(z.object({ area_id: z.string(), name: z.string() }))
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

export async function loadRegistry(socket: Socket): Promise<Registry> {
  const [areas, devices, entries] = await Promise.all([
    socket.read({ type: 'config/area_registry/list' }, areasSchema),
    socket.read({ type: 'config/device_registry/list' }, devicesSchema),
    socket.read({ type: 'config/entity_registry/list' }, entriesSchema),
  ])
  const rooms = new Map(areas.map((area) => [area.area_id, area.name]))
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

  const registry = new Map<string, Entry>()
  for (const entry of entries) {
    const appliance = appliances.get(entry.device_id ?? '')
    appliance?.domains.add(domainOf(entry.entity_id))
    registry.set(entry.entity_id, {
      room: rooms.get(entry.area_id ?? appliance?.areaId ?? '') ?? '',
      labels: [entry.name, entry.original_name, entry.translation_key].flatMap((l) => l || []),
      integration: entry.platform,
      hidden: Boolean(entry.hidden_by ?? entry.disabled_by ?? entry.entity_category),
      exposed: entry.options?.conversation.should_expose,
      appliance,
    })
  }
  return registry
}
