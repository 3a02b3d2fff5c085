import { QUICK_TOPICS } from '@glancewell/core/contract/assistant'
import { hasQuestionMark, isQuestion } from './mood'
import { besides, has, is, PADDING, type Token } from './tokens'
import { decline, type Situation, type Understanding } from './understanding'
import { NOUNS } from './words/meanings'

/** "Story" and "fact" turn up in all sorts of sentences, so they must stand nearly alone. */
const MOST_UNKNOWN = { news: Infinity, weather: Infinity, joke: Infinity, story: 2, fact: 2 }

export function readTopic(tokens: Token[], situation: Situation): Understanding | undefined {
  const isErrand = is(besides(tokens, [...PADDING, 'set', 'want'])[0], 'errand')
  if (isErrand && !has(tokens, 'news')) return undefined
  const asks = isQuestion(tokens) || hasQuestionMark(tokens)
  const found = readNamedTopic(tokens) ?? readHintedTopic(tokens, asks, situation)
  return found && has(tokens, 'negation') && !asks ? decline('negated') : found
}

function readNamedTopic(tokens: Token[]): Understanding | undefined {
  const unknown = tokens.filter((token) => token.means.length === 0 || is(token, 'errand')).length
  const named = tokens.flatMap((token) => QUICK_TOPICS.filter((topic) => is(token, topic)))
  // In "a funny story" the last word is the thing wanted, and "news stories" are news.
  const kind = named.includes('news') ? 'news' : named.at(-1)
  return kind && unknown <= MOST_UNKNOWN[kind] ? { kind } : undefined
}

function readHintedTopic(
  tokens: Token[],
  asks: boolean,
  situation: Situation
): Understanding | undefined {
  if (has(tokens, [...NOUNS, 'errand', 'barrier'])) return undefined
  const allKnown = tokens.every(({ means }) => means.length > 0)
  const isOutdoors = has(tokens, ['outside', 'today', 'tomorrow', 'weekday', 'later', 'pm'])
  const words = besides(tokens, PADDING)

  if (has(tokens, 'weatherHint') && (asks || (allKnown && isOutdoors) || words.length === 1)) {
    return { kind: 'weather' }
  }
  if (has(tokens, 'outside') && asks && allKnown) return { kind: 'weather' }
  if (has(tokens, ['temperature', 'degrees']) && !has(tokens, 'number')) {
    if (isOutdoors) return { kind: 'weather' }
    if (allKnown && (asks || (words.length === 1 && !has(words, ['high', 'low', 'up', 'down'])))) {
      return readTemperature(tokens, situation)
    }
  }
  return has(tokens, 'newsHint') ? { kind: 'news' } : undefined
}

/** "What is the temperature?" may mean indoors or out, so both are told. */
function readTemperature(tokens: Token[], { devices, room }: Situation): Understanding | undefined {
  const measuring = devices.filter(({ state }) => state.roomTemperature !== undefined)
  const thermostat =
    measuring.find((device) => device.room === room) ??
    (measuring.length === 1 ? measuring[0] : undefined)
  if (!has(tokens, 'here')) return { kind: 'weather', thermostat }
  return thermostat && { kind: 'state', device: thermostat }
}
