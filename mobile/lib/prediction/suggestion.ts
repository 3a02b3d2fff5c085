import type { Candidate } from './slots'
import { capitalise, textFromWord, type Word } from './text'

export type Suggestion = {
  label: string
  /** The text before the caret once this is picked. */
  before: string
  /** The chance that the message goes on this way. That of "want" includes that of "want to". */
  probability: number
}

/** Whether the row can show these words so that its user understands them. */
export type CanShow = (text: string) => boolean

const LONGEST_LABEL = 44
const WANTS_A_SPACE = /[.,!?…:;)]$/
const OPENING_MARKS = /^[¿¡"(]+/

/** Fits a candidate into the message, in place of the letters typed so far. */
export function present({ text, identity }: Candidate, before: string, typed: Word) {
  const kept = before.slice(0, before.length - typed.text.length)
  const gap = WANTS_A_SPACE.test(before.slice(-1)) ? ' ' : ''
  const opened = kept.endsWith(text[0]) ? text.replace(OPENING_MARKS, '') : text
  const cased = /^\p{Lu}/u.test(typed.text) ? capitalise(opened) : opened
  const followsTyped = identity.startsWith(`${typed.identity} `)
  return {
    label: shorten(textFromWord(cased, followsTyped ? 1 : 0)),
    before: `${kept}${gap}${cased} `,
  }
}

/** Keeps both ends, since long messages often start alike. */
function shorten(label: string) {
  if (label.length <= LONGEST_LABEL) return label
  const start = label.slice(0, LONGEST_LABEL / 2).replace(/\s+\S*$/, '')
  const end = label.slice(-LONGEST_LABEL / 2).replace(/^\S*\s+/, '')
  return `${start} … ${end}`
}
