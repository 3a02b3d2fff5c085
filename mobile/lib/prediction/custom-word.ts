import { z } from 'zod'
import { lowerCase, splitWords } from './text'

export const WORD_LIMITS = { word: 40, sayAs: 80 }
export const MAX_CUSTOM_WORDS = 50_000

export type WordDraft = { word: string; sayAs?: string | null }
export type CustomWord = { id: string; word: string; sayAs: string | null }
export type WordProblem = 'blank' | 'wordTooLong' | 'sayAsTooLong' | 'duplicate' | 'tooMany'

const tidyText = z.string().overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())

export const wordDraftSchema = z.object({
  word: tidyText
    .max(WORD_LIMITS.word, 'wordTooLong')
    .refine((word) => splitWords(word).length > 0, 'blank'),
  sayAs: tidyText
    .max(WORD_LIMITS.sayAs, 'sayAsTooLong')
    .nullish()
    .transform((sayAs) => sayAs || null),
})

export function findWordProblem(draft: WordDraft) {
  return wordDraftSchema.safeParse(draft).error?.issues[0].message as WordProblem | undefined
}

const PIECE = /[\p{L}\p{M}\p{N}]+|\s+|[^\p{L}\p{M}\p{N}\s]/gu

/** Swaps each whole custom word for its "say it as" spelling. The longest entry wins. */
export function createPronouncer(words: WordDraft[]) {
  const spoken = new Map<string, string>()
  let mostPieces = 0
  for (const { word, sayAs } of words) {
    if (!sayAs) continue
    spoken.set(lowerCase(word), sayAs)
    mostPieces = Math.max(mostPieces, word.match(PIECE)?.length ?? 0)
  }

  return (text: string) => {
    if (spoken.size === 0) return text
    const pieces = text.match(PIECE) ?? []
    const lower = pieces.map((piece) => (piece.trim() ? lowerCase(piece) : ' '))
    let result = ''
    for (let at = 0; at < pieces.length;) {
      let found = { text: pieces[at], end: at + 1 }
      let entry = ''
      for (let end = at + 1; end <= Math.min(at + mostPieces, pieces.length); end++) {
        entry += lower[end - 1]
        const sayAs = spoken.get(entry)
        if (sayAs) found = { text: sayAs, end }
      }
      result += found.text
      at = found.end
    }
    return result
  }
}
