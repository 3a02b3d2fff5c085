import type { Command } from '@glancewell/core/contract/home'
import { lexicons } from '../lexicon'
import { isQuestion } from '../mood'
import { besides, has, is, PADDING, type Token } from '../tokens'
import { isOneSlipFrom, withoutRepeats } from '../typos'
import { type Meaning, THINGS } from '../words/meanings'
import { commandsFor } from './commands'
import type { Context } from './home'
import { isNaming, isPlace } from './naming'
import { prefer } from './targets'

const NOT_THE_BED: Meaning[] = [
  ...THINGS.filter((thing) => thing !== 'bed'),
  ...(['music', 'channel', 'swing', 'play', 'mute', 'timer', 'reminder', 'errand'] as const),
]

/** Stops every bed, and a blind that was the last thing moved. */
export function stopCommands({ devices, movingBedId, lastDeviceIds = [] }: Context): Command[] {
  const beds = devices.filter(({ kind }) => kind === 'bed')
  const blinds = devices.filter(
    ({ kind, endpointId }) => kind === 'blind' && lastDeviceIds.includes(endpointId)
  )
  const bedIds = new Set(prefer(beds, ({ state }) => state.available).map((bed) => bed.endpointId))
  if (movingBedId) bedIds.add(movingBedId)
  return [
    ...[...bedIds].map((endpointId): Command => ({ endpointId, action: 'stop', value: null })),
    ...blinds.flatMap((blind) => commandsFor(blind, { act: 'stop' })),
  ]
}

export function isBedMoving({ devices, movingBedId }: Context) {
  return Boolean(movingBedId) || devices.some(({ kind, state }) => kind === 'bed' && state.moving)
}

/** A stop anywhere, however it is spelled and whatever stands around it. */
export function mentionsStop(tokens: Token[]) {
  const stopWords = lexicons().stops.map(withoutRepeats)
  return tokens.some((token, index) => {
    if (is(token, 'stop')) return true
    const typed = withoutRepeats(token.word)
    if (typed.includes('stop')) return true
    // Symbol tiles write "stop" and "up" as "para arriba", which also means upwards.
    if (token.means.length > 0) return index === 0 && stopWords.includes(typed.split('-')[0])
    return stopWords.some((word) => isOneSlipFrom(typed, word))
  })
}

/** "Ow", "wait" or "no, my legs hurt", with nothing else asked for. */
export function criesOut(tokens: Token[]) {
  const asksForMore = has(tokens, [...NOT_THE_BED, 'up', 'down', 'more'])
  const onlyRefuses = has(tokens, 'no') && besides(tokens, [...PADDING, 'no', 'more']).length === 0
  return onlyRefuses || (has(tokens, 'distress') && !asksForMore && !isQuestion(tokens))
}

/** A stop that is meant for the bed, even one that is not known to be moving. */
export function asksBedToStop(tokens: Token[], { home }: Context) {
  const stop = tokens.find(
    (token, index) => is(token, 'stop') && !isFor(token, tokens.slice(0, index))
  )
  if (!stop) return false
  if (has(tokens, 'distress')) return true
  if (isQuestion(tokens) || tokens.some((token) => is(token, 'negation') && !is(token, 'no')))
    return false

  const isBedName = ({ key }: Token) => home.beds.some(({ keys }) => keys.has(key))
  const namesOther = (token: Token) =>
    is(token, NOT_THE_BED) ||
    (is(token, 'volume') && !is(token, 'high')) ||
    (isNaming(token, home) && !isPlace(token, home) && !isBedName(token))
  if (tokens.some(namesOther)) return has(tokens, 'bed') && has(tokens, 'and')
  if (has(tokens, ['bed', 'head', 'feet']) || tokens.every(({ means }) => means.length > 0))
    return true
  // "Stop, my arm" is a cry, and "the nearest stop" is not.
  return besides(tokens, [...PADDING, 'no'])[0] === stop && !is(stop.before, 'article')
}

/** Spanish "para" is also "for", as in "sube la cama para comer". */
export function isFor(token: Token, earlier: Token[]) {
  const leadsOn = token.after && !is(token.after, ['break', 'stop', 'polite', 'distress'])
  const isCry = besides(earlier, [...PADDING, ...THINGS, 'stop', 'no', 'distress']).length === 0
  return is(token, 'for') && leadsOn && !isCry && !is(token.before, ['break', 'and'])
}
