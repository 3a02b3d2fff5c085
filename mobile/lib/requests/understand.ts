import { QUICK_TOPICS } from '@glancewell/core/contract/assistant'
import { isBedStep } from '@glancewell/core/contract/home'
import { namesOtherDevice } from './devices/bed'
import { CHANGES } from './devices/clauses'
import { type Context, indexHome } from './devices/home'
import { readOrders } from './devices/orders'
import { readOrderWithReason } from './devices/reasons'
import { readRoom } from './devices/room'
import { asksBedToStop, criesOut, isBedMoving, mentionsStop, stopCommands } from './devices/stop'
import { lexicons } from './lexicon'
import { hasQuestionMark, isQuestion } from './mood'
import { readClockQuestion } from './time/clock'
import { readReminder } from './time/reminders'
import { has, is, namesSetting, type Token, tokensOf, type Word, wordsIn } from './tokens'
import { readTopic } from './topics'
import { respell } from './typos'
import {
  choose,
  distinct,
  movesBed,
  order,
  type Situation,
  type Understanding,
} from './understanding'
import { FACETS, THINGS } from './words/meanings'

/** A longer text is read only for a stop. */
const MOST_WORDS = 60
const SUBJECTS = [
  ...THINGS,
  ...FACETS,
  ...QUICK_TOPICS,
  'kettle',
  'stop',
  'clock',
  'date',
  'timer',
  'reminder',
] as const

/** What a request means. It reads nothing but its arguments, and changes nothing. */
export function understand(text: string, situation: Situation): Understanding {
  const context = { ...situation, home: indexHome(situation.devices, situation.language) }
  const words = wordsIn(text)
  const tokens = readTokens(words, context)
  const isShort = words.length <= MOST_WORDS

  if (isBedMoving(context) && (mentionsStop(tokens) || criesOut(tokens))) {
    const also =
      isShort && (namesOtherDevice(tokens) || !mentionsStop(tokens))
        ? readOrders(tokens, text, context)
        : undefined
    const others = also?.kind === 'command' ? also.commands : []
    return order([...stopCommands(context), ...others.filter(({ action }) => !isBedStep(action))])
  }
  if (!isShort) return { kind: 'unknown' }
  const asWritten = interpret(tokens, text, context)
  return withTyposMended(asWritten, { words, tokens, text }, context)
}

/** In the user's language, unless another knows every word and theirs does not. */
function readTokens(words: Word[], context: Context) {
  const read = (lexicon = lexicons().byLanguage[context.language]) =>
    tokensOf(words, lexicon, context.home.nouns)
  const knowsAll = (tokens: Token[]) => !tokens.some((token) => isUnknown(token, context))
  const own = read()
  if (knowsAll(own) || has(own, ['negation', 'later']) || words.length > MOST_WORDS) return own
  return Object.values(lexicons().byLanguage).map(read).find(knowsAll) ?? own
}

function isUnknown({ means, word, key }: Token, { home }: Context) {
  return means.length === 0 && !home.words.has(word) && !home.keys.has(key)
}

function interpret(tokens: Token[], text: string, context: Context): Understanding {
  const stops = stopCommands(context)
  if (stops.length > 0 && asksBedToStop(tokens, context)) return order(stops)

  const orders = readOrders(tokens, text, context)
  if (orders?.kind === 'command') return orders
  const aboutDevice = orders?.kind !== 'state' && has(tokens, THINGS) ? orders : undefined
  return (
    readReminder(tokens, text, context.now) ??
    readClockQuestion(tokens, context.now) ??
    readRoom(tokens, context) ??
    readOrderWithReason(tokens, text, context) ??
    aboutDevice ??
    readTopic(tokens, context) ??
    orders ?? { kind: isQuestion(tokens) || hasQuestionMark(tokens) ? 'question' : 'unknown' }
  )
}

/** Nearly any word is one slip from a known one, so a guess must at least be about something. */
function hasSubject(tokens: Token[]) {
  const isOneLongWord = tokens.length === 1 && tokens[0].word.length > 4
  return (
    isOneLongWord ||
    tokens.some((token) => token.means.length === 0 || is(token, SUBJECTS)) ||
    (has(tokens, ['head', 'feet']) && has(tokens, ['up', 'down']))
  )
}

/** "I want fun" is a slip from "I want fan", so a guess acts only with a device and what to do. */
function isFullOrder(tokens: Token[]) {
  if (is(tokens[0], 'stop') || (tokens.length === 2 && is(tokens[1], 'stop'))) return true
  const namesDevice = (token: Token) =>
    token.means.length === 0 || is(token, [...THINGS, 'kettle']) || namesSetting(token)
  return tokens.some(namesDevice) && has(tokens, [...CHANGES, 'number', 'maybeOff'])
}

type Written = { words: Word[]; tokens: Token[]; text: string }

/** Tries each way to spell the unknown words, and takes one only if no other makes sense. */
function withTyposMended(
  asWritten: Understanding,
  { words, tokens, text }: Written,
  context: Context
): Understanding {
  const takesAnyWord =
    asWritten.kind === 'command' &&
    asWritten.commands.some(({ action }) => action === 'search' || action === 'stop')
  const isOpen = ['command', 'choose', 'question', 'unknown'].includes(asWritten.kind)
  if (takesAnyWord || !isOpen) return asWritten

  const lexicon = lexicons().byLanguage[context.language]
  const unknown = words.filter(
    ({ word, from }) =>
      /^\p{L}/u.test(word) &&
      tokens.some((token) => token.from === from && isUnknown(token, context))
  )
  const guesses = respell(words, unknown, [lexicon.words, context.home.words]).flatMap(
    ({ words: mended, sure }) => {
      const read = tokensOf(mended, lexicon, context.home.nouns)
      if (read.some((token) => isUnknown(token, context)) || !hasSubject(read)) return []
      const meaning = interpret(read, text, context)
      return { meaning, sure: sure && (meaning.kind !== 'command' || isFullOrder(read)) }
    }
  )
  if (guesses.length === 0) return asWritten
  const likely = distinct(guesses.filter(({ sure }) => sure).map(({ meaning }) => meaning))

  const orders = distinct(
    guesses.flatMap(({ meaning }) => (meaning.kind === 'command' ? meaning : []))
  )
  const mayHoldBack = guesses.some(
    ({ meaning }) =>
      meaning.kind === 'declined' && (meaning.reason === 'negated' || meaning.reason === 'later')
  )
  const likelyOrders = likely.filter((meaning) => meaning.kind === 'command')
  const [meant, ...rivals] =
    likelyOrders.length === 0 && asWritten.kind === 'command' ? [asWritten] : likelyOrders
  if (meant) {
    return rivals.length > 0 || mayHoldBack || movesBed(meant.commands)
      ? choose([meant, ...rivals])
      : meant
  }
  const answer = likely.find(({ kind }) => !['choose', 'question', 'unknown'].includes(kind))
  if (answer && (answer.kind !== 'declined' || asWritten.kind === 'choose')) return answer
  const offered = [...likely, asWritten].flatMap((meaning) =>
    meaning.kind === 'choose' ? meaning.choices : []
  )
  const choices = [...orders, ...offered]
  return choices.length > 0 && asWritten.kind !== 'question' ? choose(choices) : asWritten
}
