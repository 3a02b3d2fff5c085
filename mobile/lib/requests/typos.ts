import type { Word } from './tokens'

export type Respelling = { words: Word[]; sure: boolean }

const MOST_TYPOS = 2
const MOST_RESPELLINGS = 8
/** Misspellings in their own right, and one slip from "late", "life" and "likes". */
const NEVER_MEANT = ['lite', 'lites']

/** The texts that may have been meant, if each unknown word is one slip from known ones. */
export function respell(words: Word[], unknown: Word[], dictionaries: Set<string>[]): Respelling[] {
  if (unknown.length === 0 || unknown.length > MOST_TYPOS) return []
  // Two short words can be mended into almost anything.
  const sure = unknown.length === 1 || unknown.some(({ word }) => word.length > 4)
  let texts: Respelling[] = [{ words, sure }]
  for (const typed of unknown) {
    const guesses = guessesFor(typed.word, dictionaries)
    texts = texts.flatMap((text) =>
      guesses.map((parts) => ({
        words: text.words.flatMap((each) =>
          each === typed ? parts.map((word) => ({ ...typed, word })) : each
        ),
        sure: text.sure && isLikely(typed.word, parts),
      }))
    )
  }
  return texts.sort((a, b) => Number(b.sure) - Number(a.sure)).slice(0, MOST_RESPELLINGS)
}

function guessesFor(typed: string, dictionaries: Set<string>[]): string[][] {
  const isKnown = (word: string) => dictionaries.some((words) => words.has(word))
  const unrepeated = [typed.replace(/(.)\1{2,}/g, '$1$1'), withoutRepeats(typed)].find(isKnown)
  if (unrepeated) return [[unrepeated]]

  const near = new Set<string>()
  for (const words of dictionaries) {
    for (const word of words) {
      if (Math.abs(word.length - typed.length) < 2 && isOneSlipFrom(typed, word)) near.add(word)
    }
  }
  const guesses = [...near].filter((word) => !NEVER_MEANT.includes(word)).map((word) => [word])
  for (let cut = 2; cut < typed.length - 1; cut++) {
    const parts = [typed.slice(0, cut), typed.slice(cut)]
    if (parts.every(isKnown)) guesses.push(parts)
  }
  return guesses
}

/** A key that was pressed twice, or rested on, types its letter again. */
export function withoutRepeats(word: string) {
  return word.replace(/(.)\1+/g, '$1')
}

/** One letter is wrong, missing or extra, or two have changed places. */
export function isOneSlipFrom(typed: string, word: string) {
  let at = 0
  while (at < typed.length && typed[at] === word[at]) at++
  const typedRest = typed.slice(at + 1)
  const wordRest = word.slice(at + 1)
  if (typedRest === wordRest || typedRest === word.slice(at) || typed.slice(at) === wordRest) {
    return true
  }
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at]
  return swapped && typedRest.slice(1) === wordRest.slice(1)
}

/** A new first letter or two long halves more often make another word: "flights", "highlights". */
function isLikely(typed: string, parts: string[]) {
  const [word] = parts
  if (parts.length > 1) return parts.some((part) => part.length <= 3)
  return (
    typed.length > 2 && (typed[0] === word[0] || (typed[0] === word[1] && typed[1] === word[0]))
  )
}
