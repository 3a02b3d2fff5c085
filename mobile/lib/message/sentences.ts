import type { Language } from '@/lib/profile'

/** `start` and `end` are its place in the whole text. */
export type Sentence = { text: string; start: number; end: number }

type Word = Sentence & { opensLine: boolean }

/** Abbreviations that lead into what follows, so a capital after one starts nothing. */
const LEADING: Record<Language, RegExp> = {
  en: /^(mr|mrs|mx|dr|prof|rev|st|mt|vs|approx|e\.g|i\.e)\.$/i,
  es: /^(sr|sra|srta|dr|dra|dña|prof|avda|núm|pág|aprox|ej|p\.ej)\.$/i,
  fr: /^(mme|mlle|dr|pr|st|ste|av|bd|env|cf|ex|p\.ex)\.$/i,
  de: /^(dr|med|prof|hr|fr|st|nr|ca|bzw|evtl|ggf|inkl|vgl|z\.b|d\.h|u\.a)\.$/i,
}
const ONE_LETTER_WORDS: Record<Language, string> = { en: 'iI', es: '', fr: 'aày', de: '' }
/** These may close a sentence or stand inside one: "etc.", "p.m.", dots, and the end of a quote. */
const DOUBTFUL_END = /^(etc|usw|uds?|(\p{L}\.)+\p{L})\.$|(\.\.|…|[?!]\s?["'”’“»«)\]]+)$/iu
const END = /[.?!…]\s?["'”’“»«)\]]*$/
const OPENING_MARKS = /^["'“‘„«»¿¡([]+/
/** French sets some marks off by a space, and they still belong to the word before them. */
const WORD = /\S+(?:[ \u00a0\u202f][?!:;»][?!».,]*(?!\S)){0,2}/g
/** A line this long that breaks in mid-sentence was wrapped by a mail program or a PDF. */
const WRAPPED_LINE = 55

/** It needs no capitals, since the keyboard starts in lower case. A line's end closes one too. */
export function sentencesOf(text: string, language: Language, longest = Infinity): Sentence[] {
  const words = wordsIn(text)
  const sentences: Sentence[] = []
  let first: Word | undefined
  let lineStart = 0

  function closes(word: Word, next: Word, start: number) {
    if (endsSentence(word, next, language)) return true
    const length = next.end - start
    if (length > longest || (length > 0.7 * longest && /[,;:]$/.test(word.text))) return true
    if (!next.opensLine) return false
    const blankLine = /\n\s*\n/.test(text.slice(word.end, next.start))
    return blankLine || word.end - lineStart < WRAPPED_LINE || !/^\p{Ll}/u.test(next.text)
  }

  for (const [at, word] of words.entries()) {
    const next = words.at(at + 1)
    const { start } = (first ??= word)
    if (word.opensLine) lineStart = word.start
    if (next && !closes(word, next, start)) continue
    sentences.push({ text: text.slice(start, word.end), start, end: word.end })
    first = undefined
  }
  return sentences
}

function wordsIn(text: string) {
  let end = 0
  return Array.from(text.matchAll(WORD), ({ 0: word, index: start }): Word => {
    const opensLine = end === 0 || text.slice(end, start).includes('\n')
    end = start + word.length
    return { text: word, start, end, opensLine }
  })
}

function endsSentence(word: Word, next: Word, language: Language) {
  if (!END.test(word.text)) return false
  const bare = word.text.replace(OPENING_MARKS, '')
  // In any other case "Ms." is an illness that many of our users have.
  if (LEADING[language].test(bare) || bare === 'Ms.') return false
  if (/^\p{L}\.$/u.test(bare)) return ONE_LETTER_WORDS[language].includes(bare[0])
  // A list's number, or a German ordinal as in "am 3. Mai".
  if (/^\d{1,2}\.$/.test(bare)) return !word.opensLine && language !== 'de'
  return !DOUBTFUL_END.test(bare) || /^\p{Lu}/u.test(next.text.replace(OPENING_MARKS, ''))
}
