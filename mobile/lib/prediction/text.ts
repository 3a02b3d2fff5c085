import { foldText } from '@glancewell/core/text'

/** Stands for the start of a sentence in a context, and for its end as a next word. */
export const BOUNDARY = '.'

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’][\p{L}\p{M}\p{N}]+)*/gu
const SENTENCE_BREAK = /[.!?…¿¡\n]/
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

/** The text without its first `skipped` words. */
export function textFromWord(text: string, skipped: number) {
  return skipped === 0 ? text : text.slice([...text.matchAll(WORD)][skipped].index)
}

/** The finished words of the last sentence, and the letters of the word that is being typed. */
export function splitAtCaret(before: string) {
  const sentence = before.split(SENTENCE_BREAK).pop() ?? ''
  const words = splitWords(sentence)
  const apostrophe = /['’]$/.exec(sentence)?.[0] ?? ''
  const open = words.length > 0 && sentence.endsWith(words[words.length - 1] + apostrophe)
  const letters = open ? words.pop() + apostrophe : ''
  return { words, letters }
}

/** A word's identity: "Está" and "está" are one word, "esta" is another. */
export function lowerCase(text: string) {
  const lower = text.toLowerCase()
  return NEEDS_FOLDING.test(lower) ? lower.normalize('NFC').replace(/’/g, "'") : lower
}

/** What a word is looked up by: no case, accent or apostrophe, since each may be left out. */
export function searchKey(text: string) {
  const folded = foldText(text)
  return NEEDS_FOLDING.test(folded) ? folded.replace(/['’]/g, '') : folded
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
