import type { Device, DeviceKind } from '@glancewell/core/contract/home'
import { has, namesSetting } from '../tokens'
import type { Facet } from '../words/meanings'
import { changesAnything, commandsFor, isPlayer } from './commands'
import type { Match } from './naming'
import {
  act,
  byRoom,
  each,
  isLast,
  isPlainEnough,
  isPlug,
  locate,
  offer,
  type Options,
  prefer,
  type Request,
} from './targets'
import type { Wish } from './wish'

const PLAYERS: DeviceKind[] = ['tv', 'speaker']
const KINDS_WITH: Record<Facet, DeviceKind[]> = {
  brightness: ['light'],
  speed: ['fan'],
  swing: ['fan'],
  temperature: ['thermostat'],
  volume: PLAYERS,
  channel: PLAYERS,
  music: PLAYERS,
}
const PLAYER_ACTS: Wish['act'][] = [
  'play',
  'pause',
  'stop',
  'mute',
  'unmute',
  'next',
  'previous',
  'key',
  'source',
  'search',
]
/** "Everything" leaves out plugs and heating, on which someone's health may hang. */
const EVERYTHING: DeviceKind[] = ['light', 'fan', ...PLAYERS]
/** In a home with more, a player in another room is likely to be someone else's. */
const FEW_PLAYERS = 3

export function ofImplied(request: Request): Options {
  const { tokens, naming, wish, context } = request
  const kinds = kindsImplied(wish)
  const isAtHand = ({ device }: Match) => device.room === context.room || isLast(device, context)
  const mayBeAnywhere = kinds || !context.room || naming.namesPlace || has(tokens, 'all')
  const able = (mayBeAnywhere ? naming.matches : prefer(naming.matches, isAtHand)).filter(
    ({ device }) => (kinds?.includes(device.kind) ?? true) && commandsFor(device, wish).length > 0
  )
  if (!kinds) return ofUnspoken(able, request)
  if (kinds === PLAYERS) return ofPlayers(able, request)

  const { pool, located } = locate({ ...naming, matches: able }, tokens, context)
  const last =
    naming.namesPlace || has(tokens, ['here', 'all'])
      ? []
      : able.filter(({ device }) => isLast(device, context))
  if (wish.facet === 'temperature' && wish.faint) return ofDiscomfort(pool, request)
  // A bare "red" or "dark" may be about anything.
  const isBare =
    wish.act === 'colour'
      ? !has(tokens, 'set') && !naming.namesPlace
      : wish.act === 'set' && wish.faint
  if (last.length > 0) return act(last, request, !wish.faint || wish.act === 'step')
  if (!located) return offer(byRoom(pool), request)
  if (pool.length > 1 && !kinds.includes('light')) return offer(each(pool), request)
  const lit = prefer(
    pool,
    ({ device }) => device.state.power && changesAnything(device, commandsFor(device, wish))
  )
  // "Slow down" is said to people more often than to a fan.
  const mayNotMeanFan = wish.facet === 'speed' && !tokens.some(namesSetting)
  return act(lit, request, !isBare && !mayNotMeanFan)
}

function kindsImplied(wish: Wish) {
  if (wish.act === 'colour') return KINDS_WITH.brightness
  if (wish.facet) return KINDS_WITH[wish.facet]
  return PLAYER_ACTS.includes(wish.act) ? PLAYERS : undefined
}

/** Someone who is hot may want the fan as much as the thermostat. */
function ofDiscomfort(thermostats: Match[], request: Request): Options {
  const { wish, context } = request
  const isHot =
    wish.act === 'step' ? wish.direction === -1 : wish.act === 'set' && wish.to === 'high'
  const step: Wish = { act: 'step', direction: isHot ? -1 : 1, size: 'usual' }
  const fans = context.devices
    .filter(
      ({ kind, room, state }) =>
        kind === 'fan' && state.power !== isHot && (!context.room || room === context.room)
    )
    .map((fan) => commandsFor(fan, { act: isHot ? 'start' : 'off' }))
  return {
    options: [...offer(each(thermostats), { ...request, wish: step }).options, ...fans],
    sure: false,
  }
}

function ofPlayers(able: Match[], request: Request): Options {
  const { tokens, naming, wish, context } = request
  if (has(tokens, 'all') && wish.act !== 'key')
    return act(
      prefer(able, ({ device }) => isSounding(device)),
      request,
      true
    )
  const starts = ['play', 'start', 'source', 'search'].includes(wish.act)
  const wantsSpeaker = wish.facet === 'music' && !has(tokens, 'tv')
  const isNear = ({ room }: Device) => naming.namesPlace || room === context.room
  const likelyKind = wish.facet === 'channel' ? 'tv' : starts && wantsSpeaker && 'speaker'
  const pool = prefer(able, ({ device }) => device.kind === likelyKind)
  const ranks = [
    (device: Device) => isLast(device, context) && device.state.power !== false,
    (device: Device) => isNear(device) || !device.room,
    (device: Device) => device.state.available && device.state.power !== false,
    (device: Device) => (wish.act === 'unmute' ? device.state.mute : isSounding(device) !== starts),
    isNear,
  ]
  let likeliest = ranks.reduce((left, passes) => prefer(left, ({ device }) => passes(device)), pool)
  if (likeliest.every(({ device }) => isNear(device))) {
    likeliest = prefer(likeliest, ({ device }) => device.kind === (wantsSpeaker ? 'speaker' : 'tv'))
  }
  const [only] = likeliest
  if (likeliest.length !== 1) return offer(each(likeliest), request)
  const isMine =
    isNear(only.device) ||
    isLast(only.device, context) ||
    context.devices.filter(isPlayer).length <= FEW_PLAYERS
  const isImplied =
    wish.act === 'start'
      ? wish.facet === 'music'
      : wish.act === 'key'
        ? isLast(only.device, context)
        : isPlainEnough(wish, only.device) && (!wish.complaint || has(tokens, 'too'))
  const isClear = !wish.faint || isImplied
  return act(likeliest, request, isMine && isClear)
}

/** "Turn it off", "everything off" or "kitchen off". */
function ofUnspoken(able: Match[], request: Request): Options {
  const { tokens, naming, wish, context } = request
  if (wish.faint && wish.act !== 'step') return { options: [], sure: false }
  const everyday = able.filter(({ device }) => EVERYTHING.includes(device.kind))
  const near = locate({ ...naming, matches: everyday }, tokens, context)
  if (has(tokens, 'all')) return act(near.pool, request, near.located && wish.act === 'off')

  const meant = able.filter(({ device, inFull }) =>
    naming.namesPlace ? inFull : isLast(device, context)
  )
  if (meant.length > 0) {
    const isClear = naming.namesPlace ? meant.length === 1 : !meant.some(isPlug)
    return act(meant, request, isClear && !wish.faint)
  }
  // People turn sound up and down far more often than anything else.
  const sounding = near.pool.filter(({ device }) => isPlayer(device) && isSounding(device))
  if (
    wish.act === 'step' &&
    !wish.faint &&
    has(tokens, ['set', 'more', 'less']) &&
    near.located &&
    sounding.length > 0
  ) {
    return ofPlayers(sounding, request)
  }
  const changing = near.pool.filter(({ device }) =>
    changesAnything(device, commandsFor(device, wish))
  )
  return offer(each(changing), request)
}

/** Many TVs never report that they are playing. */
function isSounding({ kind, state }: Device) {
  return state.available && state.power !== false && (kind === 'tv' || state.play !== false)
}
