import { besides, has, is, isNumber, PADDING, type Token } from '../tokens'
import { ACTS, FACETS, THINGS } from '../words/meanings'
import type { Home } from './home'
import { isNaming, isPlace } from './naming'
import { COLOURS } from './wish'

type Part = { tokens: Token[]; joiner?: Token }

/** The words that say what to do. */
export const CHANGES = [
  ...ACTS,
  ...COLOURS,
  'on',
  'up',
  'down',
  'more',
  'less',
  'high',
  'low',
  'most',
  'least',
  'half',
  'percent',
] as const

/**
 * Splits a request for several devices into one for each, and lends each the words that it shares
 * with its neighbour: "kitchen and hall lights off". Undefined where that would be a guess.
 */
export function splitClauses(tokens: Token[], home: Home): Token[][] | undefined {
  const placesIn = (part: Part) =>
    part.tokens.filter((token) => isNaming(token, home) && isPlace(token, home))
  const thingsIn = (part: Part) =>
    part.tokens.filter(
      (token) => is(token, ['head', 'feet']) || (isNaming(token, home) && !isPlace(token, home))
    )
  const acts = (part: Part) =>
    has(part.tokens, CHANGES) ||
    part.tokens.some((token) => isNumber(token) && is(token.before, ['to', ...FACETS]))

  function standsApart(part: Part, previous: Part) {
    const both = (find: (part: Part) => Token[]) =>
      find(part).length > 0 && find(previous).length > 0
    if (both(thingsIn) || both(placesIn)) return true
    return is(part.joiner, ['and', 'but']) && acts(part) && acts(previous)
  }

  const parts: Part[] = []
  for (const part of partsOf(tokens).flatMap((each) => splitRunOn(each, home))) {
    const previous = parts.at(-1)
    if (!previous || standsApart(part, previous)) parts.push(part)
    else previous.tokens.push(...part.tokens)
  }
  if (parts.length === 1) return [tokens]
  // "All lights off but the lamp" shares nothing.
  if (parts.some((part) => is(part.joiner, 'but') && !acts(part))) return undefined

  return parts.map((part, index) => {
    const neighbours = [...parts.slice(0, index).reverse(), ...parts.slice(index + 1)]
    const lacksThing = thingsIn(part).length === 0 && placesIn(part).length > 0
    const things = lacksThing ? neighbours.map(thingsIn).find((found) => found.length > 0) : []
    const lender = acts(part) ? undefined : neighbours.find(acts)
    const lent = lender?.tokens.filter(
      (token) => !isNaming(token, home) && !isNamePart(token, home) && !is(token, ['all', 'here'])
    )
    return [...part.tokens, ...(things ?? []), ...(lent ?? [])]
  })
}

/** "Lamp on TV off" has no "and", but each half has a device and says what to do with it. */
function splitRunOn({ tokens, joiner }: Part, home: Home): Part[] {
  const roleOf = (token: Token) => {
    if (
      is(token, THINGS) ||
      (token.means.length === 0 && isNaming(token, home) && !isPlace(token, home))
    )
      return 'thing'
    return is(token, CHANGES) &&
      !is(token, 'article') &&
      !(is(token, 'on') && is(token.after, 'article') && !is(token.before, 'set'))
      ? 'change'
      : undefined
  }
  const marked = tokens.filter(roleOf)
  const turns = marked.filter(
    (token, index) => index === 0 || roleOf(token) !== roleOf(marked[index - 1])
  )
  if (turns.length !== 4) return [{ tokens, joiner }]
  let cut = tokens.indexOf(turns[2])
  while (roleOf(turns[2]) === 'thing' && isNaming(tokens[cut - 1], home)) cut--
  return [{ tokens: tokens.slice(0, cut), joiner }, { tokens: tokens.slice(cut) }]
}

/** The 2 of "lamp 2". */
function isNamePart(token: Token, home: Home) {
  const { before, after } = token
  return isNumber(token) && before && isNaming(before, home) && !is(after, 'percent')
}

function partsOf(tokens: Token[]) {
  const parts: Part[] = [{ tokens: [] }]
  for (const token of tokens) {
    const part = parts[parts.length - 1]
    if (!is(token, ['and', 'but', 'break'])) part.tokens.push(token)
    else if (besides(part.tokens, PADDING).length > 0)
      parts.push({ tokens: [token], joiner: token })
    else {
      part.tokens.push(token)
      if (!is(token, 'break')) part.joiner = token
    }
  }
  return parts
}
