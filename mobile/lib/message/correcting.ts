import { z } from 'zod'
import type { Edit, Snapshot } from './message'
import { addSpan } from './spans'
import { type PlacedWord, wordAt } from './words'
import { move, write, writeSpaced } from './write'

/** The caret has left the place where the user was writing, and will go back there. */
export const correctingSchema = z.object({
  home: z.object({
    caret: z.int(),
    softSpace: z.boolean(),
    inWord: z.boolean(),
    finished: z.boolean(),
  }),
  /** The word that it went to. That has an `end` until it is edited by hand. */
  start: z.int().optional(),
  end: z.int().optional(),
  /** A tap brought it here, and nothing has been edited since. */
  byTap: z.boolean().optional(),
})

type Home = z.infer<typeof correctingSchema>['home']

export type Correction = { type: 'correct' } & (
  | { step: 'goTo'; caret: number; byTap?: boolean }
  /** The same word again keeps it, and ends any doubt about it. */
  | { step: 'replace'; text: string }
  | { step: 'retype' | 'resume' }
)

/** The word whose corrections are on offer. */
export function wordInHand({ text, correcting }: Pick<Snapshot, 'text' | 'correcting'>) {
  const { start, end } = correcting ?? {}
  if (start === undefined || end === undefined) return undefined
  return { text: text.slice(start, end), start, end } satisfies PlacedWord
}

export const goTo = ({ end }: PlacedWord): Correction => ({
  type: 'correct',
  step: 'goTo',
  caret: end,
})

export const replaceWith = (text: string): Correction => ({
  type: 'correct',
  step: 'replace',
  text,
})
export const RETYPE: Correction = { type: 'correct', step: 'retype' }

/** Gives the same snapshot back where the step has nothing to work on, as when it comes twice. */
export function correct(now: Snapshot, correction: Correction): Snapshot {
  const { caret, softSpace, inWord, finished } = now
  const home = now.correcting?.home ?? { caret, softSpace, inWord, finished }
  if (correction.step === 'goTo') return leave(now, home, correction.caret, correction.byTap)
  if (correction.step === 'resume') return resume(now)

  const word = wordInHand(now)
  if (!word) return now
  const { start } = word
  const [head, tail] = [now.text.slice(0, start), now.text.slice(word.end)]
  if (correction.step !== 'replace') {
    const emptied = writeSpaced(now, head, tail, true)
    return { ...emptied, correcting: { start, home: follow(home, now, emptied) } }
  }
  const written = write(now, head + correction.text, tail)
  const isATiles = written.spans.some(
    (span) => span.tileId && span.start <= start && start < span.end
  )
  const spans = isATiles ? written.spans : addSpan(written.spans, { start, end: written.caret })
  return resume({ ...written, spans, correcting: { home: follow(home, now, written) } })
}

export function resume(now: Snapshot): Snapshot {
  if (!now.correcting) return now
  const { caret, ...writing } = now.correcting.home
  return { ...move(now, caret), ...writing }
}

/** Keeps the way back through an ordinary edit. A suggestion that stands in for the word takes it. */
export function goOnCorrecting(now: Snapshot, next: Snapshot, { type }: Edit): Snapshot {
  if (!now.correcting || type === 'replace') return next
  const { start } = now.correcting
  const home = follow(now.correcting.home, now, next)
  if (next.caret === home.caret || (type === 'move' && next.caret === next.text.length)) return next

  const away = { ...next, correcting: { start, home } }
  const inThatWord =
    start !== undefined &&
    start <= now.caret + Number(now.softSpace) &&
    !/\s/.test(now.text.slice(start, now.caret))
  return type === 'complete' && inThatWord ? resume(away) : away
}

function leave(now: Snapshot, home: Home, caret: number, byTap?: boolean): Snapshot {
  if (byTap && caret === home.caret) return resume(now)
  const moved = move(now, caret)
  if (byTap && moved.caret === moved.text.length) return moved
  const { start, end } = wordAt(moved.text, moved.caret) ?? {}
  return { ...moved, correcting: { home: follow(home, now, moved), start, end, byTap } }
}

/** The same place in the text, after an edit at the caret. */
function follow(home: Home, now: Snapshot, next: Snapshot): Home {
  if (next.text === now.text) return home
  const edited = { ...home, finished: false }
  if (home.caret < now.caret) {
    return next.text.startsWith(now.text.slice(0, home.caret))
      ? edited
      : { ...edited, caret: next.caret }
  }
  const rest = now.text.slice(home.caret)
  const isIntact = next.text.slice(next.caret).endsWith(rest)
  return { ...edited, caret: isIntact ? next.text.length - rest.length : next.caret }
}
