import { z } from 'zod'
import { splitWords } from './text'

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
