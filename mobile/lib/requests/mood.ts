import { besides, has, is, isNumber, PADDING, type Token } from './tokens'
import { ACTS, NOUNS } from './words/meanings'

/** Only an `order` may act. An `unsure` one is offered as a choice. */
export type Mood = 'question' | 'negated' | 'later' | 'statement' | 'unsure' | 'order'

export const TIME_UNITS = ['seconds', 'minutes', 'hours', 'days'] as const

/** Takes the tokens that name no device, so that "Night light" puts nothing off until night. */
export function readMood(tokens: Token[]): Mood {
  if (isQuestion(tokens)) return 'question'
  if (has(tokens, 'negation')) return 'negated'
  if (tokens.some((token) => putsOff(token, tokens))) return 'later'
  if (isStatement(tokens)) return has(tokens, ['set', 'want', 'polite']) ? 'unsure' : 'statement'
  const asks = has(tokens, ['want', 'polite'])
  const mayOnlyAsk = hasQuestionMark(tokens) && !has(tokens, 'polite')
  const mayOnlyTell = (has(tokens, 'past') && !asks) || tokens.some(followsItsSubject)
  return mayOnlyAsk || mayOnlyTell || has(tokens, 'doubt') ? 'unsure' : 'order'
}

export function isQuestion(tokens: Token[]) {
  const [first] = besides(tokens, PADDING)
  // "When" asks at the start of a sentence, and puts off anywhere else.
  const asks = (token: Token) => is(token, 'question') && (token === first || !is(token, 'later'))
  const opens = (token: Token) =>
    is(token, 'opener') && (!token.before || is(token.before, ['break', 'polite', 'and']))
  return has(tokens, 'tell') || tokens.some((token) => opens(token) || asks(token))
}

export function hasQuestionMark(tokens: Token[]) {
  return tokens.some(({ word }) => word === '?' || word === '¿')
}

function putsOff(token: Token, tokens: Token[]) {
  if (
    is(token, [
      'later',
      'tomorrow',
      'weekday',
      'timeOfDay',
      'pm',
      'noon',
      'midnight',
      'oClock',
      'repeating',
    ])
  ) {
    return true
  }
  // "Min" and "am" are times only after a number.
  if (is(token, [...TIME_UNITS, 'am'])) {
    return !is(token, ['least', 'copula']) || is(token.before, ['number', 'article'])
  }
  if (!isNumber(token) || is(token.after, ['percent', 'degrees'])) return false
  const mayBeHour = is(token.before, 'at') && token.value <= 24
  return is(token.before, 'in') || (mayBeHour && has(tokens, [...ACTS, 'on', 'want', 'up', 'down']))
}

/** "It is too loud" asks for a change, but "the lamp is off" does not. */
function isStatement(tokens: Token[]) {
  if (has(tokens, ['high', 'low'])) return false
  const isThis = (token: Token) => is(token, 'article') && is(token.after, NOUNS)
  if (tokens.some((token) => is(token, 'copula') && !isThis(token))) return true
  return has(tokens, 'still') && has(tokens, ['on', 'start', 'off', 'open', 'close'])
}

/** "Le lit monte" says that the bed is rising. */
function followsItsSubject(verb: Token) {
  if (!is(verb, 'finite')) return false
  let word = verb.before
  while (is(word, [...NOUNS, 'head', 'feet', 'volume', 'of'])) word = word?.before
  return word !== verb.before && is(word, 'article')
}
