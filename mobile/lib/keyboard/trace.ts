import type { TargetTraits, Turn } from '@/lib/access/scene'
import { SPELLING } from '@/lib/prediction/forecast'
import type { Predictor } from '@/lib/prediction/predictor'
import type { Suggestion } from '@/lib/prediction/suggestion'
import { lowerCase, splitAtCaret } from '@/lib/prediction/text'
import { ALPHABET, LONG_PAUSE_MS } from '@/lib/prediction/trace/beginnings'
import type { Profile } from '@/lib/profile'
import { EYE_SHARE } from '@/lib/tracking/aim'
import type { KeyboardState } from './keyboard'
import { type KeySpec, letterLayoutFor } from './layouts'

/** The word that is being traced. None of it is in the message until a suggestion is picked. */
export type Trace = {
  /** The text that the word follows. */
  before: string
  turns: Turn[]
  /** The suggestions that the user has had time to read, and has gone past. */
  passed: string[]
  /** This word is typed by dwell instead. */
  spelling: boolean
  /** The trace of the word before, which Undo brings back. */
  earlier?: Trace
}

export const NO_TRACE: Trace = { before: '', turns: [], passed: [], spelling: false }

const READING_MS = 300
/** More than any word needs, so the pointer has been wandering. */
const MOST_TURNS = 30
/** Letters count as likely, so that an overshoot of the top row is slow to pick a suggestion. */
const CHANCE = { letter: 0.12, spell: 0.01 }

/** The eyes stop on whatever they read, so their turns would say nothing. */
export function tracesWords(profile: Profile) {
  const { traceWords, accessMethod, selectGesture, pointerSource } = profile
  const byHead = accessMethod === 'headGaze' && EYE_SHARE[pointerSource] === 0
  return (
    traceWords && byHead && selectGesture === 'dwell' && letterLayoutFor(profile) !== 'largeAbc'
  )
}

/** Letters are typed as usual inside a word, after Spell, and after Shift, which starts a name. */
export function isTracing({ before, spelling }: Trace, { page, shifted, capsLock }: KeyboardState) {
  return page === 'letters' && !(shifted && !capsLock) && !spelling && !endsInAWord(before)
}

/** `shown` is the row of suggestions from which the pointer set off. */
export function withTurns(trace: Trace, turns: Turn[], shown: Suggestion[]): Trace {
  if (trace.turns.length >= MOST_TURNS) return { ...rubbedOut(trace), turns }
  const { pausedMs } = turns[0]
  const read = pausedMs > READING_MS ? shown.map(({ label }) => lowerCase(label)) : []
  const passed = pausedMs > LONG_PAUSE_MS ? [] : [...trace.passed, ...read]
  return { ...trace, turns: [...trace.turns, ...turns], passed }
}

/** A change of the text ends the trace. Spelling goes on until its word ends. */
export function afterText(trace: Trace, before: string): Trace {
  if (before === trace.before) return trace
  const added = before.length - trace.before.length
  const wordEnded = added >= 0 && endsInAWord(trace.before) && !endsInAWord(before)
  return {
    ...NO_TRACE,
    before,
    spelling: trace.spelling && Math.abs(added) <= 1 && !wordEnded,
    earlier: trace.turns.length > 0 && added > 0 ? { ...trace, earlier: undefined } : undefined,
  }
}

/** Call it before the selection is carried out. Any that does not write gives the word up. */
export function afterSelecting(trace: Trace, target: TargetTraits | undefined): Trace {
  if (target?.shortcut === 'undo' && trace.earlier) return trace.earlier
  return target?.meaning === undefined ? rubbedOut(trace) : trace
}

/** Undefined for a key that does its usual work. */
export function afterKey(trace: Trace, spec: KeySpec): Trace | undefined {
  if (spec.kind === 'spell') return { ...rubbedOut(trace), spelling: true }
  const rubsOut = spec.kind === 'edit' && spec.name === 'backspace' && trace.turns.length > 0
  return rubsOut ? rubbedOut(trace) : undefined
}

/** In place of the predictor's `nextCharacters`, for the forecast. */
export function nextWhileTracing({ turns }: Trace, usual: Predictor['nextCharacters']) {
  const anyLetter = ALPHABET.map((letter) => [letter, CHANCE.letter] as const)
  return (before: string) =>
    new Map(turns.length > 0 ? anyLetter : usual(before)).set(SPELLING, CHANCE.spell)
}

export function rubbedOut(trace: Trace): Trace {
  return trace.turns.length > 0 ? { ...trace, turns: [], passed: [] } : trace
}

function endsInAWord(text: string) {
  return splitAtCaret(text.slice(text.lastIndexOf(' ') + 1)).letters !== ''
}
