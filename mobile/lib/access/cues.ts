import type { i18n } from 'i18next'
import { withoutEmoji } from '@/lib/speech/emoji'
import type { Feedback } from './drivers/driver'

/** A voice says nothing for a mark that stands alone. */
const MARKS = {
  '.': 'fullStop',
  ',': 'comma',
  '?': 'question',
  '!': 'exclamation',
  '¿': 'openQuestion',
  '¡': 'openExclamation',
  "'": 'apostrophe',
  '"': 'quote',
  '-': 'hyphen',
  '/': 'slash',
  ':': 'colon',
  ';': 'semicolon',
  '(': 'openBracket',
  ')': 'closeBracket',
  '&': 'ampersand',
  '@': 'at',
  '#': 'hash',
  '%': 'percent',
  '*': 'star',
  '+': 'plus',
  '=': 'equals',
  _: 'underscore',
  '£': 'pound',
  $: 'dollar',
  '€': 'euro',
} as const

const LONGEST_ROW_READ_WHOLE = 3

/**
 * What the highlight has reached. A long row goes by its name, or else by its ends. Pictures have no
 * order that tells what lies between two of them, so they are all read.
 */
export function cueFor({ lit, look }: Feedback, words: i18n) {
  if (look === 'exit') return words.t('access:leaveRow')
  if (look !== 'scan') return ''
  const isLong = lit.length > LONGEST_ROW_READ_WHOLE
  if (isLong && lit[0].group.name) return lit[0].group.name
  const arePictures = lit.every(({ picture }) => picture !== undefined)
  const named = isLong && !arePictures ? [lit[0], lit[lit.length - 1]] : lit
  return named.map(({ label }) => spokenLabel(label, words)).join(', ')
}

export function spokenLabel(label: string, words: i18n) {
  const parts = label.split(' ')
  const isKeyCap = parts.every((part) => part.length === 1)
  if (!isKeyCap) return withoutEmoji(label)
  return parts
    .map((part) => (isMark(part) ? words.t(`access:marks.${MARKS[part]}`) : part))
    .join(', ')
}

function isMark(text: string): text is keyof typeof MARKS {
  return text in MARKS
}
