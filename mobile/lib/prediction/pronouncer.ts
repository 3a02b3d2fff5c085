import type { WordDraft } from './custom-word'
import { ELISION, lowerCase } from './text'

/** "2.5" is one piece, so that an entry for "5" leaves it alone. */
const PIECE = /\d+(?:[.,:]\d+)+|[\p{L}\p{M}\p{N}]+|\s+|[^\p{L}\p{M}\p{N}\s]/gu
const WORD_PIECE = /^[\p{L}\p{N}]/u

/** How the language writes these letters, if they are an everyday word. */
export type EverydaySpelling = (text: string) => string | undefined

type Entry = { word: string; sayAs: string }

/** With no dictionary at hand, any entry in capitals may spell a word, as "US" does. */
export const guessSpelling: EverydaySpelling = (text) =>
  /^\p{Lu}+$/u.test(text) ? text.toLowerCase() : undefined

/**
 * Swaps each whole custom word for its "say it as" spelling. The longest entry wins. Letter case
 * counts only where it is all that tells the entry from another word.
 */
export function createPronouncer(words: WordDraft[], everydaySpelling = guessSpelling) {
  const entries = new Map<string, Entry>()
  let mostPieces = 0
  for (const { word, sayAs } of words) {
    if (!sayAs) continue
    entries.set(lowerCase(word), { word, sayAs })
    mostPieces = Math.max(mostPieces, word.match(PIECE)?.length ?? 0)
  }

  return (text: string) => {
    if (entries.size === 0) return text
    const pieces = text.match(PIECE) ?? []
    const lower = pieces.map((piece) => (piece.trim() ? lowerCase(piece) : ' '))
    const shouted = text === text.toUpperCase()

    function isMeant({ word }: Entry, start: number, end: number) {
      if (isPartOfAContraction(lower, start, end)) return false
      const everyday = everydaySpelling(word)
      const hasTwin = everyday !== undefined && countCapitals(everyday) < countCapitals(word)
      if (!hasTwin && !joinedBy('-', lower, start, end).some(Boolean)) return true
      const inOwnCase = pieces.slice(start, end).join('').normalize('NFC') === word
      return inOwnCase && !(shouted && countCapitals(text) > countCapitals(word))
    }

    let result = ''
    for (let at = 0; at < pieces.length;) {
      let found = { text: pieces[at], end: at + 1 }
      let written = ''
      for (let end = at + 1; end <= Math.min(at + mostPieces, pieces.length); end++) {
        written += lower[end - 1]
        const entry = entries.get(written)
        if (entry && isMeant(entry, at, end)) found = { text: entry.sayAs, end }
      }
      result += found.text
      at = found.end
    }
    return result
  }
}

/** "Don's" and "d'Anne" hold a name, but "don't" and "o'clock" are words of their own. */
function isPartOfAContraction(pieces: string[], start: number, end: number) {
  const [head, ending] = joinedBy("'", pieces, start, end)
  return (head !== '' && !ELISION.test(`${head}'${pieces[start]}`)) || !['', 's'].includes(ending)
}

/** What this mark joins to the pieces from `start` to `end`, in front and behind. */
function joinedBy(mark: string, pieces: string[], start: number, end: number) {
  const across = (joint: number, beyond: number) =>
    pieces[joint] === mark && WORD_PIECE.test(pieces[beyond] ?? '') ? pieces[beyond] : ''
  return [across(start - 1, start - 2), across(end, end + 1)]
}

function countCapitals(text: string) {
  return text.match(/\p{Lu}/gu)?.length ?? 0
}
