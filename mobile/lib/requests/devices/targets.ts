import type { Command, Device } from '@glancewell/core/contract/home'
import { has, type Token } from '../tokens'
import { MOST_CHOICES } from '../understanding'
import { commandsFor, isPlayer } from './commands'
import type { Context } from './home'
import { CLOSENESS, type Match, type Naming } from './naming'
import type { Wish } from './wish'

/** Each option is one way to grant a wish, the likeliest first. */
export type Options = { options: Command[][]; sure: boolean }

export type Request = { tokens: Token[]; naming: Naming; wish: Wish; context: Context }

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

/** "More light" and "TV too loud" are clear. "More TV", "TV loud" and "I am cold" are not. */
export function isPlainEnough(wish: Wish, device: Device) {
  if (wish.act !== 'step' && wish.act !== 'set') return true
  if (device.kind === 'light' || device.kind === 'fan') return true
  if (wish.complaint) return isPlayer(device)
  return wish.facet === 'volume' && !(wish.act === 'set' && wish.to === 'high')
}

export function act(matches: Match[], { wish }: Request, sure: boolean): Options {
  const commands = together(matches, wish)
  return commands.length > 0 ? { options: [commands], sure } : { options: [], sure: false }
}

export function offer(groups: Match[][], { wish, context }: Request): Options {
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
export function together(matches: Match[], wish: Wish) {
  const reachable = prefer(matches, ({ device }) => device.state.available)
  const dims = wish.act === 'step' && isDimming(wish)
  const chosen = dims ? prefer(reachable, ({ device }) => device.state.power !== false) : reachable
  return chosen.flatMap(({ device }) => commandsFor(device, wish))
}

export function each(matches: Match[]) {
  return matches.map((match) => [match])
}

export function byRoom(matches: Match[]) {
  const rooms = new Map<string, Match[]>()
  for (const match of matches)
    rooms.set(match.device.room, [...(rooms.get(match.device.room) ?? []), match])
  return [...rooms.values()]
}

export function isDimming(wish: Wish) {
  return wish.act === 'off' || (wish.act === 'step' && wish.direction === -1)
}

export function isPlug({ device }: Match) {
  return device.kind === 'other'
}

export function isLast({ endpointId }: Device, { lastDeviceIds = [] }: Context) {
  return lastDeviceIds.includes(endpointId)
}
