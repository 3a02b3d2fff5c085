import { BED_ENDS, BED_STEP_PERCENT, type BedEnd } from '@glancewell/core/bed-rules'
import type { Command, Device } from '@glancewell/core/contract/home'
import { besides, has, is, isNumber, PADDING, type Token } from '../tokens'
import { FACETS, type Meaning, THINGS } from '../words/meanings'
import type { Context } from './home'
import { CLOSENESS, readNaming } from './naming'
import type { Reading } from './reading'
import { best, prefer } from './targets'

const OTHER_DEVICES = [...THINGS.filter((thing) => thing !== 'bed'), ...FACETS]
/** One word outside these, and the step is only offered. */
const PLAIN_WORDS: Meaning[] = [
  ...PADDING,
  'head',
  'feet',
  'end',
  'back',
  'up',
  'down',
  'more',
  'bit',
  'most',
  'set',
  'want',
]
const MOST_OTHER_WORDS = 3

export function namesOtherDevice(tokens: Token[]) {
  return has(tokens, OTHER_DEVICES)
}

/** One step of one end, and only for words that can mean nothing else. */
export function readBedStep(tokens: Token[], context: Context): Reading | undefined {
  if (namesOtherDevice(tokens)) return undefined
  const { home, room } = context
  const naming = readNaming(tokens, home, home.beds)
  const { rest } = naming
  const byOwnName =
    naming.complete && naming.namesDevice && naming.matches.some(({ inFull }) => inFull)
  if (!has(tokens, ['bed', 'head', 'feet', 'flat']) && !byOwnName) return undefined
  // "Bed warmer on" is about a plug.
  if (
    !naming.complete &&
    readNaming(tokens, home).matches.some(({ device, inFull }) => inFull && device.kind !== 'bed')
  ) {
    return undefined
  }

  const goal = rest.find(
    (token) =>
      isNumber(token) &&
      (is(token.before, 'to') || (is(token.after, 'percent') && !has(rest, ['up', 'down'])))
  )
  // Assist calls the ends of a bed covers, so "open the bed head" has always raised it.
  const asCover = has(tokens, 'bed') && has(rest, BED_ENDS) && !goal && !has(rest, ['up', 'down'])
  const ways = [true, false].filter(
    (up) => has(rest, up ? 'up' : 'down') || (asCover && has(rest, up ? 'open' : 'close'))
  )
  const allowed: Meaning[] = goal ? ['percent'] : asCover ? ['open', 'close'] : []
  const others = besides(rest, [...PLAIN_WORDS, ...allowed]).filter((token) => token !== goal)
  const strangers = others.filter(({ means }) => means.length === 0).length
  if (has(rest, 'errand') || strangers > (ways.length > 0 ? MOST_OTHER_WORDS : 0)) return undefined

  const named = naming.matches.length > 0 ? naming.matches : readNaming([], home, home.beds).matches
  const here = prefer(named, ({ device }) => room && device.room === room)
  const isSpecific = besides(tokens, 'bed').some((token) => !rest.includes(token))
  const beds = (
    isSpecific ? best(here, ({ closeness }) => Math.max(closeness, CLOSENESS.part)) : here
  ).map(({ device }) => device)
  const reading = { rest, devices: beds, fromState: Boolean(goal) }
  if (beds.length === 0) return { ...reading, options: [], sure: false, reason: 'noBed' }

  const namedEnds = BED_ENDS.filter((end) => has(rest, end))
  const ends =
    namedEnds.length > 0
      ? namedEnds
      : BED_ENDS.slice(0, has(rest, ['end', 'flat']) || (ways.length === 0 && !goal) ? 2 : 1)
  const options = beds.flatMap((bed) =>
    ends.flatMap((end) => waysFor(bed, end).flatMap((up) => stepOf(bed, end, up)))
  )
  function waysFor({ state }: Device, end: BedEnd) {
    const position = state[end]
    if (goal?.value === undefined || position === undefined) {
      return ways.length > 0 ? ways : has(rest, 'flat') ? [false] : [true, false]
    }
    return Math.abs(goal.value - position) < BED_STEP_PERCENT ? [] : [goal.value > position]
  }

  const [bed] = beds
  const isMine = isSpecific || !room || !bed.room || bed.room === room
  const agrees = ways.every((up) => options[0]?.action.startsWith(up ? 'raise' : 'lower'))
  const isPlain = naming.complete && others.length === 0 && beds.length === 1 && ends.length === 1
  // Without its accent, French "a deux lits" (has two beds) reads as "to two".
  const isPosition =
    is(goal?.after, 'percent') ||
    ((namedEnds.length > 0 || ways.length > 0) && !is(goal?.after, ['bed', ...BED_ENDS]))
  const hasWay = goal ? isPosition && Number(goal.value) <= 100 : ways.length === 1
  return {
    ...reading,
    options: options.map((step) => [step]),
    sure: isPlain && isMine && hasWay && agrees && options.length === 1,
    reason: goal && bed.state[ends[0]] !== undefined ? 'bedNearlyThere' : 'cannot',
  }
}

function stepOf({ endpointId, capabilities }: Device, end: BedEnd, up: boolean): Command[] {
  const action = `${up ? 'raise' : 'lower'}_${end}` as const
  return capabilities.includes(action) ? [{ endpointId, action, value: null }] : []
}
