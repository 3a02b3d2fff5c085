import { splitWords } from '@/lib/prediction/text'

/** `start` and `end` are its place in the whole text. */
export type PlacedWord = { text: string; start: number; end: number }

/** About 200 words each way, so that a long note costs no more than a page of it. */
const REACH = 1200
const LONGEST_WORD = 96

/** The words within so many characters of a place. */
export function wordsNear(text: string, place: number, reach = REACH): PlacedWord[] {
  const [from, to] = [Math.max(0, place - reach), place + reach]
  let end = from
  const words = splitWords(text.slice(from, to)).map((word) => {
    const start = text.indexOf(word, end)
    end = start + word.length
    return { text: word, start, end }
  })
  // The outermost may have been cut in two.
  return words.slice(Number(from > 0), words.length - Number(to < text.length))
}

/** The word that a caret stands in, or at the end of. */
export function wordAt(text: string, caret: number) {
  return wordsNear(text, caret, LONGEST_WORD).find((word) => holdsCaret(word, caret))
}

export function holdsCaret({ start, end }: PlacedWord, caret: number) {
  return start < caret && caret <= end
}
