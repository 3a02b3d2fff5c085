import { type Colour, HUES, type RemoteKey, WHITES } from '@glancewell/core/contract/home'
import { has, is, isNumber, namesSetting, type Token } from '../tokens'
import { type Act, ACTS, type Facet, FACETS, type Meaning } from '../words/meanings'

export type Direction = 1 | -1

/** `exact` says that the number came with its unit. */
export type LevelChange =
  | {
      act: 'step'
      direction: Direction
      size: 'bit' | 'usual' | 'lot'
      by?: number
      /** Half of what is left in that direction. */
      halfway?: boolean
      exact?: boolean
    }
  | {
      act: 'set'
      to: number | 'most' | 'least' | 'high' | 'low'
      exact?: boolean
      direction?: Direction
    }

type Change =
  | { act: Act }
  | LevelChange
  | { act: 'colour'; colour: Colour }
  | { act: 'key'; key: RemoteKey }
  | { act: 'source'; sources: Map<string, string> }
  | { act: 'search'; query: string }

/** What is wanted, of no device in particular. A `faint` wish is only implied: "I want the TV". */
export type Wish = Change & { facet?: Facet; faint?: boolean; complaint?: boolean }

export const COLOURS = [...WHITES, ...HUES]

const KEYS: [Meaning, RemoteKey][] = [
  ['left', 'left'],
  ['right', 'right'],
  ['back', 'back'],
  ['menu', 'home'],
  ['ok', 'ok'],
]

/** The second adds nothing to the first: "stop playing", "play the next". */
const ABSORBED: [Act, Act][] = [
  ['stop', 'play'],
  ['pause', 'play'],
  ['pause', 'stop'],
  ['next', 'play'],
  ['previous', 'play'],
  ['play', 'start'],
  ['mute', 'start'],
  ['off', 'close'],
]

/** More than one wish means that the words pull different ways. */
export function readWishes(tokens: Token[]): Wish[] {
  const acts = readActs(tokens)
  const complaint = isComplaint(tokens)
  const switchesOn = tokens.some(isParticleOn)
  // In "I am hot, fan on" the complaint only gives the reason.
  const words =
    complaint && (acts.length > 0 || switchesOn)
      ? tokens.filter((token) => !is(token, ['high', 'low']))
      : tokens
  // "Slow down the volume" is not about a speed.
  const facet =
    facetIn(words.filter((word) => namesSetting(word) && !is(word, 'music'))) ?? facetIn(words)
  const colours = COLOURS.filter((colour) => has(words, colour))
  const levels = readLevels(words, isComplaint(words))

  if (has(words, 'press') && !facet && levels[0]?.act === 'step') {
    return [{ act: 'key', key: levels[0].direction === 1 ? 'up' : 'down' }]
  }
  const specific: Wish[] = [
    ...colours.map((colour): Wish => ({ act: 'colour', colour })),
    ...levels,
  ]
  const wishes = combine(acts, specific, words)
  if (switchesOn && wishes.some(({ act }) => act === 'off' || act === 'stop')) {
    wishes.unshift({ act: 'start' })
  }
  return (wishes.length > 0 ? wishes : readImplied(words)).map((wish) => ({ ...wish, facet }))
}

function facetIn(tokens: Token[]) {
  return FACETS.find((facet) => has(tokens, facet))
}

function readActs(tokens: Token[]): Act[] {
  // German's "auf" and "zu" open and close only at the end of a sentence.
  const isPreposition = (token: Token) =>
    is(token, 'to') && token.after && !is(token.after, ['break', 'polite', 'filler', 'set', 'and'])
  const words = tokens.filter((token) => !isPreposition(token))
  const acts = ACTS.filter((act) => has(words, act))
  if (acts.includes('mute') && (acts.includes('off') || acts.includes('stop'))) return ['unmute']
  return acts.filter((act) => !ABSORBED.some(([by, lost]) => lost === act && acts.includes(by)))
}

function combine(acts: Act[], specific: Wish[], tokens: Token[]): Wish[] {
  const [act] = acts
  const [level] = specific
  if (acts.length === 1 && (act === 'open' || act === 'close')) {
    const direction = act === 'open' ? 1 : -1
    if (level?.act === 'set' && typeof level.to === 'number') return [level]
    if (has(tokens, ['bit', 'more'])) return [{ act: 'step', direction, size: 'bit' }]
    return [{ act }]
  }
  // "Play it louder" asks only for the volume.
  const isImplied = (each: Act) => each === 'start' || (each === 'play' && level.act === 'step')
  const kept = specific.length > 0 ? acts.filter((each) => !isImplied(each)) : acts
  return [...kept.map((each) => ({ act: each })), ...specific]
}

function readImplied(tokens: Token[]): Wish[] {
  if (tokens.some((token) => is(token, 'on') && (!is(token, 'article') || isParticleOn(token)))) {
    return [{ act: 'start' }]
  }
  const endsOrFollowsVerb = (token: Token) => isLast(token) || is(token.before, 'set')
  if (tokens.some((token) => is(token, 'maybeOff') && endsOrFollowsVerb(token)))
    return [{ act: 'off' }]
  const key = KEYS.find(([meaning]) => has(tokens, meaning))?.[1]
  if (key) return [{ act: 'key', key, faint: !has(tokens, 'press') }]
  return has(tokens, 'want') ? [{ act: 'start', faint: true }] : []
}

function isLast({ after }: Token) {
  return !after || is(after, ['break', 'polite', 'and', 'but'])
}

function isParticleOn(token: Token) {
  return (
    is(token, 'on') &&
    (isLast(token) || (is(token.before, 'set') && !is(token, 'article')) || is(token.after, 'off'))
  )
}

function isComplaint(tokens: Token[]) {
  const isAdjective = (token?: Token) => is(token, ['high', 'low'])
  const isToo = (token: Token) =>
    is(token, 'too') && (isAdjective(token) || isAdjective(token.after))
  return tokens.some(isToo) || (has(tokens, 'copula') && tokens.some(isAdjective))
}

function readLevels(tokens: Token[], complaint: boolean): Wish[] {
  const named = ([1, -1] as const).filter((sign) => has(tokens, sign === 1 ? 'up' : 'down'))
  const size = (['bit', 'lot'] as const).find((each) => has(tokens, each)) ?? 'usual'
  if (named.length > 1) return named.map((direction) => ({ act: 'step', direction, size }))

  const adjective = tokens.filter((token) => is(token, ['high', 'low'])).at(-1)
  const leaning = is(adjective, 'low') ? -1 : 1
  const turned = complaint || has(tokens, 'less')
  const compares = turned || has(tokens, 'more')
  const direction =
    named.at(0) ?? (compares ? ((turned ? -leaning : leaning) as Direction) : undefined)

  const numbers = tokens.filter(isNumber)
  if (numbers.length > 0) {
    return numbers.map(({ value, before, after }): Wish => {
      const exact = is(after, ['percent', 'degrees'])
      const isGoal = is(before, 'to') || (is(before, 'at') && !is(before, 'by'))
      return direction && !isGoal
        ? { act: 'step', direction, size, by: value, exact }
        : { act: 'set', to: value, exact, direction }
    })
  }
  const half = tokens.find((token) => is(token, 'half'))
  // From 30, "down by half" must not go up to 50.
  if (half && direction && !is(half.before, ['to', 'at'])) {
    return [{ act: 'step', direction, size: 'usual', halfway: true }]
  }
  if (half) return [{ act: 'set', to: 50, exact: true }]
  if (has(tokens, 'least')) return [{ act: 'set', to: 'least' }]
  if (has(tokens, 'most') && !has(tokens, 'off')) {
    return [{ act: 'set', to: (direction ?? leaning) === 1 ? 'most' : 'least' }]
  }
  if (direction) {
    const faint = named.length === 0 && (complaint || !adjective)
    return [{ act: 'step', direction, size, faint, complaint }]
  }
  if (!adjective) return []
  return [
    {
      act: 'set',
      to: leaning === 1 ? 'high' : 'low',
      faint: !has(tokens, ['set', 'want', 'polite']),
    },
  ]
}
