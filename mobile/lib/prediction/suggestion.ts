import { abridge, isLong } from '@/lib/message/abridge'
import { readyForAWord } from '@/lib/message/spacing'
import type { Candidate } from './slots'
import { capitalise, textFromWord, type Word, wordOf } from './text'

export type Suggestion = {
  label: string
  /** The text before the caret once this is picked. */
  before: string
  /** The chance that the message goes on this way. That of "want" includes that of "want to". */
  probability: number
  /** The words that this takes the place of, if it does not add to the text. */
  replaces?: string
}

/** Whether the row can show these words so that its user understands them. */
export type CanShow = (text: string) => boolean

/** What a row of pictures multiplies these words' score by. Zero for those that it cannot show. */
export type Appeal = (text: string, opensSentence: boolean) => number

const MARKS_AT_START = /^[^\p{L}\p{N}]+/u
const ALL_IN_CAPITALS = /^\p{Lu}\P{Ll}*\p{Lu}$/u

/**
 * Fits a candidate into the message, in place of the letters typed so far. Its label shows where it
 * differs from the `others`.
 */
export function present(
  candidate: Candidate,
  before: string,
  typed: Word,
  others: Candidate[] = []
) {
  const kept = typed.text ? before.slice(0, -typed.text.length) : readyForAWord(before)

  function written({ text }: Candidate) {
    const marks = MARKS_AT_START.exec(text)?.[0] ?? ''
    const opened = marks && kept.endsWith(marks.trim().slice(-1)) ? text.slice(marks.length) : text
    return /^\p{Lu}/u.test(typed.text) ? capitalise(opened) : opened
  }
  const added = (one: Candidate) =>
    textFromWord(written(one), one.identity.startsWith(`${typed.identity} `) ? 1 : 0)

  return {
    label: abridge(added(candidate), isLong(candidate.text) ? others.map(added) : []),
    before: `${candidate.identity.startsWith('-') ? kept.trimEnd() : kept}${written(candidate)} `,
  }
}

/** Puts a correction in place of what was `written` after `before`. Its score is its chance. */
export function presentInPlaceOf(
  correction: Candidate,
  before: string,
  written: string
): Suggestion {
  const text = ALL_IN_CAPITALS.test(written) ? correction.text.toUpperCase() : correction.text
  return {
    ...present({ ...correction, text }, before + written, wordOf(written)),
    probability: correction.score,
    replaces: written,
  }
}
