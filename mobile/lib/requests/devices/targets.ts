import type { Command, Device, DeviceKind } from '@glancewell/core/contract/home'
import { has, type Token } from '../tokens'
import { MOST_CHOICES } from '../understanding'
import type { Facet } from '../words/meanings'
import { changesAnything, commandsFor, isPlayer } from './commands'
import type { Context } from './home'
import { CLOSENESS, type Match, type Naming } from './naming'
import type { Wish } from './wish'

/** Each option is one way to grant a wish, the likeliest first. */
export type Options = { options: Command[][]; sure: boolean }

type Request = { tokens: Token[]; naming: Naming; wish: Wish; context: Context }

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

export function optionsFor(request: Request): Options {
  return request.naming.namesDevice ? ofNamed(request) : ofImplied(request)
}

/** Those that pass, or all of them if none does. */
export function prefer<Item>(items: Item[], passes: (item: Item) => unknown) {
  const passing = items.filter(passes)
  return passing.length > 0 ? passing : items
}

export function best<Item>(items: Item[], score: (item: Item) => number) {
  const top = Math.max(...items.map(score))
  return items.filter((item) => score(item) === top)
}

/** Narrows the matches to where the user means. `located` is false if that could be anywhere. */
export function locate({ matches, namesPlace }: Naming, tokens: Token[], context: Context) {
  const pool = prefer(matches, ({ ofKind }) => ofKind)
  const last = pool.find(({ device }) => context.lastDeviceIds?.includes(device.endpointId))
  const room = context.room || last?.device.room
  const isHere = ({ device }: Match) => Boolean(room) && device.room === room
  const inOneRoom = (some: Match[]) =>
    some.every(({ device }) => device.room === some[0].device.room)

  if (namesPlace) {
    const named = pool.filter(({ placeInFull }) => placeInFull)
    const found = named.length > 0 ? named : prefer(pool, isHere)
    return { pool: found, located: named.length > 0 || inOneRoom(found) }
  }
  if (has(tokens, 'all') && !has(tokens, 'here')) return { pool, located: true }

  const here = pool.filter(isHere)
  const byName = pool.filter(({ closeness }) => closeness >= CLOSENESS.part)
  const anyWillDo = byName.length === 0 || has(tokens, 'light')
  if (here.length > 0 && (anyWillDo || byName.some(isHere))) return { pool: here, located: true }
  const found = prefer([...here, ...(anyWillDo ? pool : byName)], ({ inFull }) => inFull)
  return { pool: found, located: found.length === 1 || (!context.room && inOneRoom(found)) }
}

function ofNamed(request: Request): Options {
  const { tokens, naming, wish, context } = request
  const { pool, located } = locate(naming, tokens, context)
  const anyLight = has(tokens, 'light')
  const many = has(tokens, ['plural', 'all'])
  const changes = ({ device }: Match) => changesAnything(device, commandsFor(device, wish))

  const meant = anyLight ? pool : prefer(pool, ({ closeness }) => closeness >= CLOSENESS.part)
  const able = meant.filter(({ device }) => commandsFor(device, wish).length > 0)
  if (!located) return offer(many ? byRoom(able) : each(prefer(able, changes)), request)

  let chosen = many
    ? able
    : best(
        best(able, (match) => match.closeness),
        (match) => match.sameWords
      )
  // "Light off" means the lamp too, when the lamp is all that is on.
  if (anyLight && isDimming(wish) && !chosen.some(({ device }) => device.state.power)) {
    chosen = able.filter((match) => chosen.includes(match) || match.device.state.power)
  }
  if (!many && !anyLight && !chosen.some(isPlug)) {
    chosen = prefer(prefer(chosen, changes), ({ device }) => isLast(device, context))
  }
  if (chosen.length > 1 && !many && !anyLight) return offer(each(chosen), request)

  const isCertain = (match: Match) => {
    if (!naming.complete) return chosen.length === 1 && isOnlyOneHere(match, request)
    if (isPlug(match)) return !wish.faint && (anyLight || match.closeness === CLOSENESS.whole)
    if (wish.faint && !isPlainEnough(wish, match.device)) return false
    return match.ofKind || match.closeness === CLOSENESS.whole
  }
  return act(chosen, request, chosen.every(isCertain))
}

/** "Bedside lamp" is the room's one "Lamp". */
function isOnlyOneHere({ device, closeness }: Match, { naming, tokens, context }: Request) {
  const others = naming.matches.filter((match) => match.device.kind !== device.kind)
  const isPlain = closeness === CLOSENESS.whole && device.kind === 'light' && others.length === 0
  return (
    isPlain &&
    device.room === context.room &&
    !naming.namesPlace &&
    has(tokens, ['bedside', 'table', 'ceiling'])
  )
}

/** "More light" and "TV too loud" are clear. "More TV", "TV loud" and "I am cold" are not. */
function isPlainEnough(wish: Wish, device: Device) {
  if (wish.act !== 'step' && wish.act !== 'set') return true
  if (device.kind === 'light' || device.kind === 'fan') return true
  if (wish.complaint) return isPlayer(device)
  return wish.facet === 'volume' && !(wish.act === 'set' && wish.to === 'high')
}

function ofImplied(request: Request): Options {
  const { tokens, naming, wish, context } = request
  const kinds = kindsImplied(wish)
  const able = naming.matches.filter(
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
  return act(lit, request, !isBare)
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
  const pool =
    starts && wantsSpeaker ? prefer(able, ({ device }) => device.kind === 'speaker') : able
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
  const isClear =
    !wish.faint ||
    (wish.act === 'key' ? isLast(only.device, context) : isPlainEnough(wish, only.device))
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

function act(matches: Match[], { wish }: Request, sure: boolean): Options {
  const commands = together(matches, wish)
  return commands.length > 0 ? { options: [commands], sure } : { options: [], sure: false }
}

function offer(groups: Match[][], { wish, context }: Request): Options {
  const bedRoom = context.devices.find(({ kind }) => kind === 'bed')?.room
  const rank = ([{ device }]: Match[]) =>
    4 * Number(device.state.available) +
    2 * Number(isLast(device, context)) +
    Number(device.room === (context.room || bedRoom))
  const ranked = groups
    .map((group) => ({ group, rank: rank(group) }))
    .sort((a, b) => b.rank - a.rank)
  const options = ranked.slice(0, MOST_CHOICES).map(({ group }) => together(group, wish))
  return { options: options.filter((commands) => commands.length > 0), sure: false }
}

/** Dimming a room's lights turns none of them on. */
function together(matches: Match[], wish: Wish) {
  const reachable = prefer(matches, ({ device }) => device.state.available)
  const dims = wish.act === 'step' && isDimming(wish)
  const chosen = dims ? prefer(reachable, ({ device }) => device.state.power !== false) : reachable
  return chosen.flatMap(({ device }) => commandsFor(device, wish))
}

function each(matches: Match[]) {
  return matches.map((match) => [match])
}

function byRoom(matches: Match[]) {
  const rooms = new Map<string, Match[]>()
  for (const match of matches)
    rooms.set(match.device.room, [...(rooms.get(match.device.room) ?? []), match])
  return [...rooms.values()]
}

function isDimming(wish: Wish) {
  return wish.act === 'off' || (wish.act === 'step' && wish.direction === -1)
}

function isPlug({ device }: Match) {
  return device.kind === 'other'
}

function isLast({ endpointId }: Device, { lastDeviceIds = [] }: Context) {
  return lastDeviceIds.includes(endpointId)
}

/** Many TVs never report that they are playing. */
function isSounding({ kind, state }: Device) {
  return state.available && state.power !== false && (kind === 'tv' || state.play !== false)
}
