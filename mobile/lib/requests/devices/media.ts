import { besides, has, is, PADDING, type Token } from '../tokens'
import { FACETS, THINGS } from '../words/meanings'
import { createNameFinder, type Home } from './home'
import { isNaming } from './naming'

const LONGEST_QUERY = 255

/** The source that the words name, for each player that has it: "Netflix", "HDMI 2", "canal 3". */
export function findSource(tokens: Token[], home: Home) {
  const findName = createNameFinder(tokens)
  const strangers = tokens.filter((token) => token.means.length === 0 && !isNaming(token, home))
  const players = new Set(tokens.flatMap(({ key }) => [...(home.bySourceKey.get(key) ?? [])]))
  const found = [...players].flatMap(({ device, sources }) =>
    sources.flatMap(({ source, name }) => {
      const whole = findName(name)
      const isPart = strangers.length > 0 && strangers.every(({ key }) => name.includes(key))
      const used = whole && standsOut(whole, tokens, home) ? whole : isPart ? strangers : []
      return used.length > 0 ? { id: device.endpointId, source, used, whole: used === whole } : []
    })
  )
  if (found.length === 0) return undefined
  const scoreOf = ({ used, whole }: (typeof found)[number]) => used.length + Number(whole) / 2
  const top = Math.max(...found.map(scoreOf))
  const closest = found.filter((each) => scoreOf(each) === top)
  const sources = new Map([...closest].reverse().map(({ id, source }) => [id, source]))
  const asks = has(tokens, ['set', 'want', 'play', 'on', 'tv'])
  return {
    sources,
    used: closest[0].used,
    sure: sources.size === closest.length && (closest[0].whole || asks),
  }
}

/** A source may be called "TV" or "News", which names it only after "to" and beside its player. */
function standsOut(name: Token[], tokens: Token[], home: Home) {
  const [first] = name
  if (name.some((token) => token.means.length === 0 && !isNaming(token, home))) return true
  if (name.length > 1 && has(name, 'number')) return true
  return (
    is(first.before, 'to') && tokens.some((token) => !name.includes(token) && is(token, THINGS))
  )
}

/** Splits "play some jazz on the radio" into what to look for and the rest. */
export function findSearch(tokens: Token[], text: string, home: Home) {
  const [verb] = besides(tokens, PADDING).filter((token) => !is(token, 'want') || is(token, 'set'))
  if (!is(verb, 'play') && !(is(verb, 'set') && is(verb, 'want'))) return undefined
  const after = tokens.slice(tokens.indexOf(verb) + 1)
  const namesPlayer = (token: Token, index: number) => {
    const tail = besides(after.slice(index + 1), PADDING)
    return (
      is(token, ['on', 'in', 'to']) && tail.length > 0 && tail.every((each) => isNaming(each, home))
    )
  }
  const cut = after.findIndex(namesPlayer)
  const sought = cut < 0 ? after : after.slice(0, cut)
  while (is(sought[0], PADDING)) sought.shift()
  while (is(sought.at(-1), ['polite', 'break'])) sought.pop()
  const isTitle = (token: Token) =>
    !is(token, [...PADDING, ...FACETS, 'next', 'previous']) && !isNaming(token, home)
  const hasStranger = sought.some((token) => token.means.length === 0 && !isNaming(token, home))
  if (!hasStranger && !(cut >= 0 && is(verb, 'play') && sought.some(isTitle))) return undefined
  const query = text.slice(sought[0].from, sought.at(-1)?.to)
  return query.length <= LONGEST_QUERY ? { query, used: sought, namesPlayer: cut >= 0 } : undefined
}
