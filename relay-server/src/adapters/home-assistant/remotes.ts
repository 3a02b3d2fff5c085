import type { RemoteKey } from '@glancewell/core/contract/home'
import { isAvailable, serviceCall, supports, type Entity } from './entity'
import type { HomeView } from './mirror'
import { PLAYER, reportsPlaying, reportsVolume } from './players'
import type { Message } from './socket'

const PAD = [
  'up',
  'down',
  'left',
  'right',
  'ok',
  'back',
  'home',
  'channel_up',
  'channel_down',
] as const

/** Each integration's own names for the keys of PAD, in that order. */
const KEY_NAMES = new Map(
  Object.entries({
    samsungtv:
      'KEY_UP,KEY_DOWN,KEY_LEFT,KEY_RIGHT,KEY_ENTER,KEY_RETURN,KEY_HOME,KEY_CHUP,KEY_CHDOWN',
    webostv: 'UP,DOWN,LEFT,RIGHT,ENTER,BACK,HOME,CHANNELUP,CHANNELDOWN',
    braviatv: 'Up,Down,Left,Right,Confirm,Return,Home,ChannelUp,ChannelDown',
    androidtv_remote:
      'DPAD_UP,DPAD_DOWN,DPAD_LEFT,DPAD_RIGHT,DPAD_CENTER,BACK,HOME,CHANNEL_UP,CHANNEL_DOWN',
    androidtv: 'UP,DOWN,LEFT,RIGHT,CENTER,BACK,HOME,input keyevent 166,input keyevent 167',
    philips_js:
      'CursorUp,CursorDown,CursorLeft,CursorRight,Confirm,Back,Home,ChannelStepUp,ChannelStepDown',
    panasonic_viera: 'up,down,left,right,enter,back,home,ch_up,ch_down',
    roku: 'up,down,left,right,select,back,home,channel_up,channel_down',
    apple_tv: 'up,down,left,right,select,menu,home,channel_up,channel_down',
  }).map(([integration, names]) => [integration, names.split(',')])
)

/** These take a channel's number through `play_media`. */
const TUNERS = ['samsungtv', 'webostv', 'braviatv', 'androidtv_remote', 'philips_js', 'roku']

export function hasRemote(home: HomeView, player: Entity) {
  const entry = home.registry.get(player.entity_id)
  // Apple's speakers share their integration with its TVs.
  return (
    KEY_NAMES.has(entry?.integration ?? '') && !entry?.appliance?.description.includes('HomePod')
  )
}

export function canTune(home: HomeView, player: Entity) {
  const integration = home.registry.get(player.entity_id)?.integration ?? ''
  return TUNERS.includes(integration) && !isStreamingBox(player)
}

export function playerKeys(home: HomeView, player: Entity): [RemoteKey, Message][] {
  const is_volume_muted = !player.attributes.is_volume_muted
  const standard: [key: RemoteKey, features: number | false, service: string, data?: object][] = [
    ['volume_up', PLAYER.volumeStep, 'volume_up'],
    ['volume_down', PLAYER.volumeStep, 'volume_down'],
    ['mute', !reportsVolume(player) && PLAYER.mute, 'volume_mute', { is_volume_muted }],
    ['play', !reportsPlaying(player) && PLAYER.play, 'media_play'],
    ['pause', !reportsPlaying(player) && PLAYER.pause, 'media_pause'],
    ['previous', PLAYER.previous, 'media_previous_track'],
    ['next', PLAYER.next, 'media_next_track'],
  ]
  return padKeys(home, player).concat(
    standard
      .filter(([, features]) => features && supports(player, features))
      .map(([key, , service, data]) => [key, serviceCall(player, service, data)])
  )
}

function padKeys(home: HomeView, player: Entity): [RemoteKey, Message][] {
  const entry = home.registry.get(player.entity_id)
  if (!entry || !hasRemote(home, player)) return []
  const remote = home.entities.get(entry.remoteId ?? '')

  function press(name: string) {
    // LG's integration has a service of its own, and no remote entity.
    if (entry?.integration === 'webostv') {
      return { ...serviceCall(player, 'button', { button: name }), domain: 'webostv' }
    }
    return remote && isAvailable(remote) && serviceCall(remote, 'send_command', { command: name })
  }

  const keys = isStreamingBox(player) ? PAD.filter((key) => !key.startsWith('channel')) : PAD
  return keys.flatMap((key, place) => {
    const call = press(KEY_NAMES.get(entry.integration)?.[place] ?? '')
    return call ? [[key, call]] : []
  })
}

function isStreamingBox({ attributes }: Entity) {
  return attributes.device_class === 'receiver'
}
