import { foldText } from '@glancewell/core/text'

/** Stands for the start of a sentence in a context, and for its end as a next word. */
export const BOUNDARY = '.'

/** The "l'" of "l'eau", in a word's identity. */
export const ELISION = /^(?:[cdjlmnst]|qu)'(?=.)/

/** "don't", "a-t-il", "2.5", "10:30" and "95%" are each one word. */
const WORD =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:(?:['’\u2010\u2011-]|(?<=\d)[.,:/](?=\d))[\p{L}\p{M}\p{N}]+)*(?:(?<=\d)%)?/gu
const SENTENCE_BREAK = /[!?…¿¡\n]|(?<!\d)\.|\.(?!\d)/
const JOINER_AT_END = /['’\u2010\u2011-]$/
const BROKEN_OFF_NUMBER = /\d[.,:/]$/
const LEADING_MARKS = /[¿¡("“„£$€#@+-]+$/
const NEEDS_FOLDING = /[^a-z ]/

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? []
}

export function splitSentences(text: string): string[][] {
  return text
    .split(SENTENCE_BREAK)
    .map(splitWords)
    .filter((words) => words.length > 0)
}

/** The text without its first `skipped` words. The next keeps its sign or opening mark. */
export function textFromWord(text: string, skipped: number) {
  if (skipped === 0) return text
  const { index } = [...text.matchAll(WORD)][skipped]
  return text.slice(index - (LEADING_MARKS.exec(text.slice(0, index))?.[0].length ?? 0))
}

/** Whether the word is in the text, if only as in "Anne's", "d'Anne" or "Anne-Marie". */
export function mentions(text: string, word: string) {
  const sought = lowerCase(word)
  return splitWords(lowerCase(text)).some((written) => {
    const stem = written.replace(ELISION, '').replace(/'s$/, '')
    return written === sought || `-${stem}-`.includes(`-${sought}-`)
  })
}

export function withoutMentions(text: string, word: string) {
  if (!mentions(text, word)) return text
  return text
    .replace(WORD, (written) => (mentions(written, word) ? '' : written))
    .replace(/ {2,}/g, ' ')
}

/**
 * The finished words of the last sentence, and the letters of the word that is being typed. "2."
 * ends a sentence, unless it `beginsAWord` such as "2.5".
 */
export function splitAtCaret(
  before: string,
  beginsAWord?: (letters: string) => boolean
): { words: string[]; letters: string } {
  if (beginsAWord && BROKEN_OFF_NUMBER.test(before.slice(-2))) {
    const { words, letters } = splitAtCaret(before.slice(0, -1))
    const number = letters + before.slice(-1)
    if (beginsAWord(number)) return { words, letters: number }
  }
  const sentence = before.split(SENTENCE_BREAK).pop() ?? ''
  const words = splitWords(sentence)
  const joiner = JOINER_AT_END.exec(sentence.slice(-1))?.[0] ?? ''
  const open = words.length > 0 && sentence.endsWith(words[words.length - 1] + joiner)
  const letters = open ? words.pop() + joiner : ''
  return { words, letters }
}

/** A word's identity: "Está" and "está" are one word, "esta" is another. */
export function lowerCase(text: string) {
  const lower = text.toLowerCase()
  if (!NEEDS_FOLDING.test(lower)) return lower
  return lower
    .normalize('NFC')
    .replace(/’/g, "'")
    .replace(/[\u2010\u2011]/g, '-')
}

/** What a word is looked up by: no case, accent, apostrophe or hyphen, since each may be left out. */
export function searchKey(text: string) {
  const folded = foldText(text)
  return NEEDS_FOLDING.test(folded) ? folded.replace(/['’]|(?<!\d)-/g, '') : folded
}

export function initialsOf(words: string) {
  return words.replace(/(\S)\S* ?/g, '$1')
}

export function capitalise(word: string) {
  return word.charAt(0).toUpperCase() + word.slice(1)
}

export type Word = { text: string; identity: string; key: string }

export function wordOf(text: string): Word {
  const identity = lowerCase(text)
  return { text, identity, key: searchKey(identity) }
}

/** Several words as one, with their punctuation left out of the identity and the key. */
export function phraseOf(text: string): Word {
  return { ...wordOf(splitWords(text).join(' ')), text }
}
