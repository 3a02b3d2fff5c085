import type { Action, DeviceState, LevelAction, ToggleAction } from '@glancewell/core/contract/home'
import { domainOf, supports, toPercent, type Entity } from './entity'

export type Setting = ToggleAction | LevelAction | 'source'

interface Control {
  offered?(entity: Entity): boolean
  read(entity: Entity): DeviceState[Setting]
  call(value: NonNullable<DeviceState[Setting]>): [service: string, data?: object]
}

const FAN = { speed: 1, oscillate: 2 }
const PLAYER = { pause: 1, volume: 4, mute: 8, on: 128, off: 256, source: 2048, play: 16384 }
const OFF_STATES = ['off', 'standby', 'unknown', 'unavailable']

const power: Control = {
  read: ({ state }) => !OFF_STATES.includes(state),
  call: (on) => [on ? 'turn_on' : 'turn_off'],
}

/** With the bed's calls, these are the only services that a command can reach. */
const CONTROLS = new Map<string, Partial<Record<Setting, Control>>>(
  Object.entries({
    switch: { power },
    light: {
      power,
      brightness: {
        offered: ({ attributes }) =>
          (attributes.supported_color_modes ?? []).some((mode) => mode !== 'onoff'),
        read: ({ attributes }) => toPercent(attributes.brightness, 255),
        call: (level) => ['turn_on', { brightness_pct: level }],
      },
    },
    fan: {
      power,
      speed: {
        offered: (fan) => supports(fan, FAN.speed),
        read: ({ attributes }) => toPercent(attributes.percentage),
        call: (percentage) => ['set_percentage', { percentage }],
      },
      oscillate: {
        offered: (fan) => supports(fan, FAN.oscillate),
        read: ({ attributes }) => attributes.oscillating,
        call: (oscillating) => ['oscillate', { oscillating }],
      },
    },
    media_player: {
      power: { ...power, offered: (player) => supports(player, PLAYER.on | PLAYER.off) },
      volume: {
        offered: (player) => supports(player, PLAYER.volume),
        read: ({ attributes }) => toPercent(attributes.volume_level, 1),
        call: (level) => ['volume_set', { volume_level: Number(level) / 100 }],
      },
      mute: {
        offered: (player) => supports(player, PLAYER.mute),
        read: ({ attributes }) => attributes.is_volume_muted,
        call: (muted) => ['volume_mute', { is_volume_muted: muted }],
      },
      play: {
        offered: (player) => supports(player, PLAYER.play) && supports(player, PLAYER.pause),
        read: ({ state }) => state === 'playing' || state === 'buffering',
        call: (play) => [play ? 'media_play' : 'media_pause'],
      },
      source: {
        offered: (player) =>
          supports(player, PLAYER.source) && Boolean(player.attributes.source_list?.length),
        read: ({ attributes }) => attributes.source,
        call: (source) => ['select_source', { source }],
      },
    },
  })
)

export function controlsOf(entity: Entity) {
  const all = Object.entries(CONTROLS.get(domainOf(entity.entity_id)) ?? {}) as [Action, Control][]
  return new Map(all.filter(([, control]) => control.offered?.(entity) ?? true))
}
