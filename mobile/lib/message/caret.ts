import { splitAtCaret, splitWords } from '@/lib/prediction/text'
import { charactersOf } from '@/lib/utils/characters'

export type CaretMove = 'left' | 'right' | 'wordLeft' | 'wordRight' | 'start' | 'end'

/** Longer than any character or word. A multiple of a flag's length, so that a row of them pairs up. */
const REACH = 96

/** Word moves stop at the ends of words, where Delete word and Backspace correct them. */
export function caretAfter({ text, caret }: { text: string; caret: number }, move: CaretMove) {
  switch (move) {
    case 'start':
      return 0
    case 'end':
      return text.length
    case 'left':
      return caret - (charactersOf(text.substring(caret - REACH, caret)).at(-1)?.length ?? 0)
    case 'right':
      return caret + (charactersOf(text.slice(caret, caret + REACH)).at(0)?.length ?? 0)
    case 'wordLeft': {
      const before = text.slice(0, caret)
      const withoutWord = /\s$/.test(before) ? before : before.slice(0, wordStart(before))
      return withoutWord.trimEnd().length
    }
    case 'wordRight':
      return caret + (/^\s*\S*/.exec(text.slice(caret))?.[0].length ?? 0)
  }
}

export function wordStart(before: string) {
  const trimmed = before.trimEnd()
  return Math.max(trimmed.lastIndexOf(' '), trimmed.lastIndexOf('\n')) + 1
}

/** The two halves of the word that a caret between these texts stands in. */
export function wordAround(before: string, after: string) {
  const { letters } = splitAtCaret(before.slice(-REACH), () => /^\d/.test(after))
  const [whole] = letters ? splitWords(letters + after.slice(0, REACH)) : ['']
  return { letters, rest: whole.slice(letters.length) }
}
