import { isQuestion } from '../mood'
import { besides, has, is, PADDING, type Token, without } from '../tokens'
import type { Understanding } from '../understanding'
import type { Meaning } from '../words/meanings'
import { readDay } from './when'

const ASKING: Meaning[] = [
  ...PADDING,
  'clock',
  'date',
  'question',
  'opener',
  'tell',
  'copula',
  'want',
  'on',
  'next',
  'here',
  'still',
  'today',
]

/** Every word but a lead-in must fit, since "what time is the train?" does not ask for the clock. */
export function readClockQuestion(tokens: Token[], now: number): Understanding | undefined {
  const day = readDay(tokens, now)
  const asking = without(tokens, day?.used ?? [])
  const strays = besides(asking, ASKING)
  const subject = asking.findIndex((token) => is(token, ['clock', 'date']))
  const question = asking.slice(asking.indexOf(strays[strays.length - 1]) + 1, Math.max(subject, 0))
  // "I forgot my watch, what time is it?"
  if (strays.length > 0 && (!has(question, ['question', 'tell']) || has(strays, 'errand')))
    return undefined
  if (has(tokens, 'clock')) return { kind: 'time', tell: 'clock', at: now }
  if (has(tokens, 'next') && !day) return undefined
  const asksForDay =
    day && isQuestion(tokens) && has(tokens, ['copula', 'question']) && !has(tokens, 'on')
  if (!has(tokens, 'date') && !asksForDay) return undefined
  return { kind: 'time', tell: 'date', at: day?.date.getTime() ?? now }
}
