import { isQuestion, readMood } from '../mood'
import { besides, has, is, namesSetting, PADDING, type Token, without } from '../tokens'
import { choose, decline, movesBed, order, type Understanding } from '../understanding'
import { ACTS, FACETS, type Meaning, NOUNS } from '../words/meanings'
import { readBedStep } from './bed'
import { splitClauses } from './clauses'
import { usualCommands } from './commands'
import type { Context } from './home'
import { ofImplied } from './implied'
import { findSearch, findSource } from './media'
import { ofNamed } from './named'
import { isNaming, type Naming, readNaming } from './naming'
import type { Reading } from './reading'
import { readRoutine } from './routines'
import { isFor } from './stop'
import { best, locate, type Request } from './targets'
import { COLOURS, readWishes, type Wish } from './wish'

/** The words that a request about a device can hold. Any other is a stray. */
const EXPECTED: Meaning[] = [
  ...PADDING,
  ...ACTS,
  ...FACETS,
  ...COLOURS,
  'maybeOff',
  'scene',
  'aside',
  ...(['on', 'up', 'down', 'more', 'less', 'high', 'low', 'too', 'most', 'least', 'half'] as const),
  ...(['bit', 'lot', 'number', 'percent', 'degrees', 'set', 'want', 'all', 'here', 'but'] as const),
  ...(['plural', 'press', 'ok', 'back', 'menu', 'left', 'right', 'distress', 'past'] as const),
  ...(['negation', 'later', 'doubt', 'question', 'opener', 'tell', 'copula', 'still'] as const),
]
const MOST_CLAUSES = 5
const MOST_STRAYS = { ignored: 2, withName: 4, withoutName: 1 }
/** More commands than this may reach a whole care home, so the user is asked first. */
const MOST_COMMANDS_UNASKED = 30

/** Undefined when the text is not about a device. */
export function readOrders(
  tokens: Token[],
  text: string,
  context: Context
): Understanding | undefined {
  const readings = readClauses(tokens, text, context)
  if (!readings) return undefined
  const [first] = readings
  const rest = readings.flatMap((reading) => reading.rest)
  const mood = readMood(rest)

  if (mood === 'question' || mood === 'statement') {
    const isAboutOne = readings.length === 1 && first.devices.length === 1
    const isPlain = besides(rest, [...EXPECTED, 'head', 'feet']).length === 0 && !has(tokens, 'all')
    return isAboutOne && isPlain ? { kind: 'state', device: first.devices[0] } : undefined
  }
  if (mood === 'later') return decline('later')
  // "No more TV" names no change to refuse, so the likely ones are offered.
  if (
    mood === 'negated' &&
    (first.devices.length === 0 || has(rest, [...ACTS, 'on', 'up', 'down', 'set', 'number']))
  ) {
    return decline('negated')
  }
  if (mood === 'negated') {
    const options = first.devices.flatMap(usualCommands)
    return options.length > 0 ? choose(options.map(order)) : decline('negated')
  }
  const stuck = readings.find(({ options }) => options.length === 0)
  const possible = readings.filter(({ options }) => options.length > 0)
  if (possible.length === 0) return decline(stuck?.reason ?? 'cannot')

  const commands = possible.flatMap(({ options }) => options[0])
  const movesBedToo = commands.length > 1 && movesBed(commands)
  if (movesBedToo) return choose(possible.flatMap(({ options }) => options).map(order))
  const isSure = mood === 'order' && readings.every(({ sure }) => sure)
  if (isSure && commands.length <= MOST_COMMANDS_UNASKED) {
    return { ...order(commands), ...(first.fromState && { fromState: true }) }
  }
  const open = possible.find(({ options }) => options.length > 1) ?? possible[0]
  return choose(
    open.options.map((option) =>
      order(possible.flatMap((each) => (each === open ? option : each.options[0])))
    )
  )
}

function readClauses(tokens: Token[], text: string, context: Context) {
  const whole = readRoutine(tokens, context) ?? readSearch(tokens, text, context)
  if (whole) return [whole]
  if (isQuestion(tokens) && !tokens.some((token) => isNaming(token, context.home))) return undefined
  const clauses = splitClauses(tokens, context.home)
  if (!clauses || clauses.length > MOST_CLAUSES) return undefined

  const readings: Reading[] = []
  let { lastDeviceIds } = context
  for (const clause of clauses) {
    const reading =
      readBedStep(clause, context) ?? readDevices(clause, { ...context, lastDeviceIds })
    if (!reading) return undefined
    readings.push(reading)
    lastDeviceIds = reading.options.at(0)?.map(({ endpointId }) => endpointId)
  }
  return readings
}

function readSearch(tokens: Token[], text: string, context: Context): Reading | undefined {
  const search = findSearch(tokens, text, context.home)
  if (!search || findSource(tokens, context.home)?.sure) return undefined
  const words = without(tokens, search.used)
  const naming = readNaming(words, context.home)
  const wish: Wish = { act: 'search', query: search.query, facet: 'music' }
  const { options, sure } = optionsFor({ tokens: words, naming, wish, context })
  if (
    options.length === 0 ||
    (!search.namesPlayer && has(search.used, [...NOUNS, 'joke', 'news', 'story']))
  ) {
    return undefined
  }
  // A title may hold any word, but "play nothing" and "play jazz later" still must not act.
  const rest = [...naming.rest, ...search.used.filter((token) => is(token, 'negation'))]
  const isPlain = search.namesPlayer && readMood(search.used) !== 'later'
  return { options, sure: sure && isPlain, rest, devices: [] }
}

function readDevices(clause: Token[], context: Context): Reading | undefined {
  const { keys, bySourceKey } = context.home
  const unnamed = besides(clause, [...EXPECTED, ...NOUNS]).filter(
    ({ key }) => !keys.has(key) && !bySourceKey.has(key)
  )
  if (has(unnamed, 'errand') || unnamed.length > MOST_STRAYS.withName) return undefined

  const source = findSource(clause, context.home)
  const tokens = without(clause, source?.used ?? []).filter(
    (token, index, all) => !isFor(token, all.slice(0, index))
  )
  const naming = readNaming(tokens, context.home)
  const { rest, namesDevice } = naming
  const wishes = withSource(readWishes(rest), source?.sources, rest)
  const strays = besides(rest, EXPECTED)
  const nothing = { options: [], sure: false, rest, devices: [] }

  if (has(strays, 'barrier')) return { ...nothing, reason: 'barred' }
  const names = namesDevice || has(rest, ['volume', 'brightness'])
  const isClearWish = wishes.some(({ faint }) => !faint)
  const mostStrays =
    names && isClearWish ? MOST_STRAYS.withName : names || isClearWish ? MOST_STRAYS.withoutName : 0
  if (strays.length > mostStrays || has(strays, 'errand')) return undefined
  if (!namesDevice && wishes.length === 0) return undefined
  if (naming.matches.length === 0)
    return wishes.length > 0 ? { ...nothing, reason: 'noDevice' } : undefined

  const devices = namesDevice ? devicesNamed(naming, tokens, context) : []
  const ways = wishes.map((wish) => optionsFor({ tokens, naming, wish, context }))
  const options = ways.flatMap((way) => way.options)
  if (options.length === 0) {
    if (!namesDevice)
      return isClearWish && strays.length === 0 ? { ...nothing, reason: 'noDevice' } : undefined
    return { ...nothing, devices, options: devices.slice(0, MOST_CLAUSES).flatMap(usualCommands) }
  }
  // "Red at 20%" is two wishes that go together.
  const goTogether = wishes.length === 2 && wishes[0].act === 'colour' && wishes[1].act !== 'colour'
  const sure =
    (wishes.length === 1 || goTogether) &&
    ways.every((way) => way.sure) &&
    source?.sure !== false &&
    (strays.length === 0 || mayIgnore(strays, wishes[0], tokens))
  return {
    options: sure ? [options.flat()] : options,
    sure,
    rest,
    devices: naming.complete ? devices : [],
  }
}

function optionsFor(request: Request) {
  return request.naming.namesDevice ? ofNamed(request) : ofImplied(request)
}

function withSource(
  wishes: Wish[],
  sources: Map<string, string> | undefined,
  rest: Token[]
): Wish[] {
  if (wishes.length === 0 && has(rest, 'swing')) return [{ act: 'start', facet: 'swing' }]
  if (!sources) return wishes
  const switches = wishes.every(({ act }) => act === 'start' || act === 'open' || act === 'play')
  // "Pause Netflix" is about whatever plays it.
  return switches
    ? [{ act: 'source', sources }]
    : wishes.map((wish) => ({ ...wish, facet: wish.facet ?? 'channel' }))
}

function devicesNamed(naming: Naming, tokens: Token[], context: Context) {
  const { pool } = locate(naming, tokens, context)
  const meant = has(tokens, 'plural') ? pool : best(pool, ({ closeness }) => closeness)
  return meant.map(({ device }) => device)
}

/**
 * One step of light or sound is easily taken back, so a word or two may go unread. Not where it may
 * name a device that we lack: "the aquarium light", "the light in the porch".
 */
function mayIgnore(strays: Token[], wish: Wish, tokens: Token[]) {
  const isSetting = (token?: Token) =>
    is(token, ['light', 'lamp']) || (namesSetting(token) && is(token, ['volume', 'brightness']))
  const mayName = ({ before, after }: Token) => {
    const [previous, next] = [
      is(before, 'article') ? before?.before : before,
      is(after, 'article') ? after?.after : after,
    ]
    const namesNext = isSetting(next) && (next === after || after?.word === 's')
    return namesNext || is(previous, ['in', 'of', 'on', 'at', 'for'])
  }
  const isHarmless = wish.act === 'step' && !wish.faint && tokens.some(isSetting)
  return (
    isHarmless &&
    strays.length <= MOST_STRAYS.ignored &&
    strays.every(
      (stray) => stray.means.length === 0 && /^\p{L}/u.test(stray.word) && !mayName(stray)
    )
  )
}
