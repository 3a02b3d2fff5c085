import { DAY_MS, MINUTE_MS } from '@/lib/utils/time'
import { hasQuestionMark, isQuestion } from '../mood'
import { besides, has, is, isNumber, PADDING, type Token, without } from '../tokens'
import { choose, decline, type Remind, type Understanding, type When } from '../understanding'
import type { Meaning } from '../words/meanings'
import { readClock, readDay, readDuration } from './when'

const OFFERED_MINUTES = [5, 15, 30, 60]
const FURTHEST_MS = 366 * DAY_MS
const BEFORE_A_NOTE: Meaning[] = [
  'filler',
  'polite',
  'break',
  'to',
  'of',
  'for',
  'in',
  'at',
  'on',
  'question',
]
const AFTER_A_NOTE: Meaning[] = ['polite', 'break', 'to', 'of', 'for', 'in', 'at', 'and', 'article']

export function readReminder(
  tokens: Token[],
  text: string,
  now: number
): Understanding | undefined {
  const trigger = tokens.find((token) => is(token, ['timer', 'reminder']))
  if (!trigger) {
    const asksWhatIsLeft =
      has(tokens, 'remaining') &&
      has(tokens, ['question', 'clock']) &&
      besides(tokens, [...PADDING, 'remaining', 'question', 'clock', 'copula', 'lot', 'still'])
        .length === 0
    return asksWhatIsLeft ? { kind: 'listReminders' } : undefined
  }
  const lead = tokens.slice(0, tokens.indexOf(trigger))
  const { whens, used } = readWhens(tokens, trigger, now)
  // What follows "remind me" is the note, and may hold any word.
  const hasNote = tokens.some(({ means }) => means.length === 0) || is(trigger.after, 'filler')
  const own = hasNote ? lead : without(tokens, used)

  if (has(own, 'negation')) return decline('negated')
  if (
    isQuestion(own) ||
    has(own, 'remaining') ||
    (hasQuestionMark(own) && !has(tokens, 'polite') && !whens)
  ) {
    return besides(tokens, PADDING).filter(({ means }) => means.length === 0).length > 1
      ? undefined
      : { kind: 'listReminders' }
  }
  if (
    own.some(
      (token) =>
        is(token, ['cancel', 'off', 'stop']) && !(is(token, 'for') && !lead.includes(token))
    )
  ) {
    return { kind: 'cancelReminders', all: has(own, 'all') }
  }
  if (has(tokens, 'repeating')) return decline('repeating')

  const note = noteIn(tokens, [trigger, ...used], text)
  const remind = (when: When): Remind => ({ kind: 'remind', note, when })
  if (!whens) {
    if (trigger.word.endsWith('s') && !note) return { kind: 'listReminders' }
    return choose(OFFERED_MINUTES.map((minutes) => remind({ afterMs: minutes * MINUTE_MS })))
  }
  const inRange = whens.filter((when) => {
    const wait = 'at' in when ? when.at - now : when.afterMs
    return wait > 0 && wait <= FURTHEST_MS
  })
  if (inRange.length === 0) return decline('timeOutOfRange')
  return inRange.length === 1 ? remind(inRange[0]) : choose(inRange.map(remind))
}

/** More than one when the words fit several times. */
function readWhens(
  tokens: Token[],
  trigger: Token,
  now: number
): { whens?: When[]; used: Token[] } {
  const clock = readClock(tokens)
  const day = readDay(without(tokens, clock?.used ?? []), now)
  const at = (date: Date | number, minutes: number, daysOn = 0) => {
    const time = new Date(date)
    time.setDate(time.getDate() + daysOn)
    return { at: time.setHours(0, minutes, 0, 0) }
  }

  if (clock && day) {
    return {
      whens: clock.times.map((time) => at(day.date, time)),
      used: [...clock.used, ...day.used],
    }
  }
  if (clock) {
    const coming = [0, 1].flatMap((daysOn) => clock.times.map((time) => at(now, time, daysOn)))
    return { whens: coming.filter((when) => when.at > now).slice(0, 1), used: clock.used }
  }
  const duration = readDuration(tokens)
  if (duration) return { whens: [{ afterMs: duration.ms }], used: duration.used }
  if (day) return { whens: [9, 12, 15, 19].map((hour) => at(day.date, hour * 60)), used: day.used }

  const bare = tokens.find(
    (token) =>
      isNumber(token) && (is(trigger, 'timer') || is(token.before, ['in', 'for', 'reminder']))
  )
  if (bare?.value === undefined) return { used: [] }
  const wait = { afterMs: bare.value * MINUTE_MS }
  const mayBeHour = !is(trigger, 'timer') && !is(bare.before, 'in') && bare.value < 24
  const hour = [at(now, bare.value * 60), at(now, bare.value * 60, 1)].filter(
    (when) => when.at > now
  )
  return { whens: mayBeHour ? [hour[0], wait] : [wait], used: [bare] }
}

/** The user's own words, without those that asked for the reminder or gave its time. */
function noteIn(tokens: Token[], taken: Token[], text: string) {
  const runs: Token[][] = [[]]
  for (const token of tokens) {
    if (taken.includes(token)) runs.push([])
    else runs[runs.length - 1].push(token)
  }
  return runs
    .filter((run) => besides(run, [...PADDING, 'set', 'want', 'start', 'on', 'errand']).length > 0)
    .map((run) => {
      const leadsIn = run.at(-1)?.after === taken[0]
      while (
        is(run[0], BEFORE_A_NOTE) ||
        (leadsIn && is(run[0], ['set', 'want', 'start', 'article']))
      )
        run.shift()
      const introducesDay = (token?: Token) =>
        is(token, ['on', 'next', 'filler']) && is(token?.after, ['weekday', 'month', 'number'])
      while (is(run.at(-1), AFTER_A_NOTE) || introducesDay(run.at(-1))) run.pop()
      return run.length > 0 ? text.slice(run[0].from, run.at(-1)?.to) : ''
    })
    .join(' ')
    .trim()
}
