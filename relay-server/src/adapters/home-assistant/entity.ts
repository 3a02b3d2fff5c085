import type { DeviceKind } from '@glancewell/core/contract/home'
import { z } from 'zod'
import type { Message } from './socket'

export const DEVICE_KINDS = new Map(
  Object.entries<DeviceKind>({
    light: 'light',
    fan: 'fan',
    media_player: 'speaker',
    cover: 'blind',
    climate: 'thermostat',
    scene: 'scene',
    script: 'script',
    switch: 'other',
  })
)
const USED_DOMAINS = [...DEVICE_KINDS.keys(), 'number', 'button', 'remote', 'weather']

// Integrations report what they like, so an odd attribute counts as absent.
const number = z.number().optional().catch(undefined)
const text = z.string().optional().catch(undefined)
const flag = z.boolean().optional().catch(undefined)
const texts = z.array(z.string()).optional().catch(undefined)

export const entitySchema = z.object({
  entity_id: z.string(),
  state: z.string(),
  attributes: z.object({
    friendly_name: text,
    device_class: text,
    supported_features: number,
    supported_color_modes: texts,
    brightness: number,
    color_temp_kelvin: number,
    min_color_temp_kelvin: number,
    max_color_temp_kelvin: number,
    hs_color: z.tuple([z.number(), z.number()]).optional().catch(undefined),
    percentage: number,
    percentage_step: number,
    oscillating: flag,
    volume_level: number,
    is_volume_muted: flag,
    source: text,
    source_list: texts,
    current_position: number,
    assumed_state: flag,
    min: number,
    max: number,
    step: number,
    unit_of_measurement: text,
    temperature: number,
    current_temperature: number,
    target_temp_low: number,
    target_temp_high: number,
    target_temp_step: number,
    min_temp: number,
    max_temp: number,
    entity_id: texts,
    group_entities: texts,
  }),
})
export type Entity = z.infer<typeof entitySchema>

export function domainOf(entityId: string) {
  return entityId.slice(0, entityId.indexOf('.'))
}

/** The relay keeps nothing of any other entity. */
export function isUsed(entityId: string) {
  return USED_DOMAINS.includes(domainOf(entityId))
}

export function nameOf(entity: Entity) {
  return entity.attributes.friendly_name ?? entity.entity_id
}

/** Helpers list a group's members under one attribute, and integrations under the other. */
export function membersOf({ attributes }: Entity) {
  return [...(attributes.entity_id ?? []), ...(attributes.group_entities ?? [])]
}

export function isAvailable(entity: Entity) {
  return entity.state !== 'unavailable'
}

/** The feature bits of a cover, which may be a blind or a bed's motor. */
export const COVER = { open: 1, close: 2, position: 4, stop: 8, openTilt: 16, closeTilt: 32 }

/** True when the entity has any of the feature bits. */
export function supports(entity: Entity, features: number) {
  return ((entity.attributes.supported_features ?? 0) & features) !== 0
}

export function toPercent(value: number | undefined, full = 100) {
  const share = (value ?? NaN) / full
  return Number.isFinite(share) ? Math.round(100 * Math.min(1, Math.max(0, share))) : undefined
}

export function serviceCall({ entity_id }: Entity, service: string, data = {}): Message {
  return {
    type: 'call_service',
    domain: domainOf(entity_id),
    service,
    target: { entity_id },
    service_data: data,
  }
}
