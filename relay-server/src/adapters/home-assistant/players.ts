import { isOn, level, power, type Controls } from './control'
import { supports, toPercent, type Entity } from './entity'

export const PLAYER = {
  pause: 1,
  volume: 4,
  mute: 8,
  previous: 16,
  next: 32,
  on: 128,
  off: 256,
  playMedia: 512,
  volumeStep: 1024,
  source: 2048,
  play: 16384,
  search: 4194304,
}

/** What a player does not report cannot be confirmed, so it is a key instead: see remotes.ts. */
export const PLAYER_CONTROLS: Controls = {
  power: { ...power, offered: (player) => supports(player, PLAYER.on | PLAYER.off) },
  volume: level({
    offered: (player) => supports(player, PLAYER.volume) && reportsVolume(player),
    read: ({ attributes }) => toPercent(attributes.volume_level, 1),
    call: (volume) => ['volume_set', { volume_level: volume / 100 }],
  }),
  mute: {
    offered: (player) => supports(player, PLAYER.mute) && reportsVolume(player),
    read: ({ attributes }) => attributes.is_volume_muted,
    call: (is_volume_muted) => ['volume_mute', { is_volume_muted }],
    mayToggle: true,
  },
  play: {
    offered: (player) =>
      supports(player, PLAYER.play) && supports(player, PLAYER.pause) && reportsPlaying(player),
    read: ({ state }) => state === 'playing' || state === 'buffering',
    call: (play) => [play ? 'media_play' : 'media_pause'],
  },
  source: {
    offered: (player) =>
      supports(player, PLAYER.source) && Boolean(player.attributes.source_list?.length),
    read: ({ attributes }) => attributes.source,
    choices: ({ attributes }) => ({ sources: attributes.source_list }),
    call: (source) => ['select_source', { source }],
  },
}

/** A Samsung with no volume still reports "not muted", whether it is or not. */
export function reportsVolume(player: Entity) {
  return !isOn(player) || player.attributes.volume_level !== undefined
}

/** Samsung, Bravia and Android TVs say `on` whatever they are doing. */
export function reportsPlaying({ state }: Entity) {
  return state !== 'on'
}
