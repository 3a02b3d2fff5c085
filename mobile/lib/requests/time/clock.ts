import { isQuestion } from '../mood'
import { besides, has, PADDING, type Token, without } from '../tokens'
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

/** Every word must fit, since "what time is the train?" does not ask for the clock. */
export function readClockQuestion(tokens: Token[], now: number): Understanding | undefined {
  const day = readDay(tokens, now)
  if (besides(without(tokens, day?.used ?? []), ASKING).length > 0) return undefined
  if (has(tokens, 'clock')) return { kind: 'time', tell: 'clock', at: now }
  if (has(tokens, 'next') && !day) return undefined
  const asksForDay =
    day && isQuestion(tokens) && has(tokens, ['copula', 'question']) && !has(tokens, 'on')
  if (!has(tokens, 'date') && !asksForDay) return undefined
  return { kind: 'time', tell: 'date', at: day?.date.getTime() ?? now }
}
