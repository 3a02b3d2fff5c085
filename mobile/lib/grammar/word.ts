import { z } from 'zod'
import { WORD_CLASSES } from '@/lib/symbols/tile'

export const TENSES = ['past', 'future', 'present', 'imperfect', 'conditional'] as const

/** What the Forms key can ask of a word. `plain` says it as its tile stands, with no grammar. */
export const FORMS = [
  ...TENSES,
  ...(['ongoing', 'perfect', 'command', 'plural', 'singular', 'possessive'] as const),
  ...(['comparative', 'superlative', 'feminine', 'masculine', 'american', 'plain'] as const),
] as const

/** All that grammar is told of one selection. */
export const wordSchema = z.object({
  text: z.string(),
  /** A typed word that no tile says has none. */
  wordClass: z.enum(WORD_CLASSES).optional(),
  form: z.enum(FORMS).optional(),
  isName: z.boolean().optional(),
  /** With no subject, it is about the speaker. */
  isFeeling: z.boolean().optional(),
  tileId: z.string().optional(),
})

export type Tense = (typeof TENSES)[number]
export type Form = (typeof FORMS)[number]
export type Word = z.infer<typeof wordSchema>
