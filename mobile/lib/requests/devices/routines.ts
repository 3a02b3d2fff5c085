import type { Device } from '@glancewell/core/contract/home'
import { besides, has, is, PADDING, type Token, without } from '../tokens'
import type { Meaning } from '../words/meanings'
import { type Context, createNameFinder } from './home'
import type { Reading } from './reading'
import { best, prefer } from './targets'

const RUNNING: Meaning[] = [...PADDING, 'start', 'on', 'set', 'want', 'play', 'scene', 'here']
const MOODS: Meaning[] = ['negation', 'later', 'doubt']

/** Scenes and scripts. One runs only on its whole name, and part of a name is offered. */
export function readRoutine(tokens: Token[], { home, room }: Context): Reading | undefined {
  const findName = createNameFinder(tokens)
  // German runs a script "aus", which otherwise means off.
  const running = tokens.some(({ word }) => word === 'fuhre')
    ? [...RUNNING, 'off' as const]
    : RUNNING
  const named = home.routines.flatMap(({ device, shortNames, names, placeKeys }) => {
    const used = [...names, ...shortNames].map(findName).find(Boolean)
    if (!used) return []
    const rest = without(tokens, used).filter(({ key }) => !placeKeys.has(key))
    return besides(rest, [...running, ...MOODS]).length === 0 ? { device, used, rest } : []
  })
  const found = prefer(
    best(named, ({ used }) => used.length),
    ({ device }) => device.room === room
  )
  if (found.length > 0) {
    // A scene called "TV" must not stand in for the TV.
    const isDeviceToo = found[0].used.every(({ key }) => home.keys.has(key) && key.startsWith('#'))
    if (isDeviceToo && !has(tokens, 'scene')) return undefined
    return readingOf(
      found.map(({ device }) => device),
      found[0].rest,
      found.length === 1
    )
  }

  if (!has(tokens, ['start', 'scene'])) return undefined
  const words = besides(tokens, running)
  if (words.some((token) => home.keys.has(token.key) || is(token, MOODS))) return undefined
  const partly = home.routines.filter(({ nameKeys }) => words.every(({ key }) => nameKeys.has(key)))
  if (partly.length === 0 || (words.length === 0 && !has(tokens, 'scene'))) return undefined
  return readingOf(
    partly.map(({ device }) => device),
    without(tokens, words),
    false
  )
}

function readingOf(devices: Device[], rest: Token[], sure: boolean): Reading {
  const options = devices.map(({ endpointId }) => [
    { endpointId, action: 'run', value: true } as const,
  ])
  return { options, sure, rest, devices: [] }
}
