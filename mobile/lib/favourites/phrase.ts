import { z } from 'zod'
import { charactersOf } from '@/lib/utils/characters'

export const PHRASE_LIMITS = { label: 40, text: 500, category: 30 } as const

/** The category that needs no name. Screens show it as "General" in the user's language. */
export const GENERAL = ''

/** In UTF-16 units. Accents can be piled up without end, and a limit must still be one. */
const LONGEST_CHARACTER = 16

const time = z.number().int()

export const phraseDraftSchema = z.object({
  text: z.string().trim().min(1).refine(fits('text')),
  label: z.string().trim().min(1).refine(fits('label')),
  category: z.string().trim().refine(fits('category')),
})

export const phraseSchema = phraseDraftSchema.extend({
  id: z.string().min(1),
  useCount: z.number().int().nonnegative(),
  lastUsedAt: time.nullable(),
  createdAt: time,
  updatedAt: time,
})

export type PhraseDraft = z.infer<typeof phraseDraftSchema>
export type Phrase = z.infer<typeof phraseSchema>
export type PhraseField = keyof PhraseDraft
export type DraftProblems = Partial<Record<PhraseField, 'blank' | 'tooLong'>>

export function findProblems(draft: PhraseDraft): DraftProblems | null {
  const issues = phraseDraftSchema.safeParse(draft).error?.issues
  if (!issues) return null
  return Object.fromEntries(
    issues.map((issue) => [issue.path[0], issue.code === 'too_small' ? 'blank' : 'tooLong'])
  )
}

export function newPhrase(id: string, draft: PhraseDraft, now: number): Phrase {
  return { id, ...draft, useCount: 0, lastUsedAt: null, createdAt: now, updatedAt: now }
}

export function draftOf(text: string): PhraseDraft {
  return { text, label: suggestLabel(text), category: GENERAL }
}

/** Counts as a person would, so an emoji is one character. */
export function countCharacters(text: string) {
  return charactersOf(text.trim()).length
}

/** The opening words of a message, as many as a label holds. */
export function suggestLabel(text: string) {
  const line = text.trim().replace(/\s+/g, ' ')
  if (fits('label')(line)) return line
  const characters = charactersOf(line.slice(0, PHRASE_LIMITS.label * LONGEST_CHARACTER - 1))
  const lastSpace = characters.lastIndexOf(' ', PHRASE_LIMITS.label - 1)
  return `${characters.slice(0, lastSpace > 0 ? lastSpace : PHRASE_LIMITS.label - 1).join('')}…`
}

/** Whether the label is only the opening of the text, and not a name that the user gave it. */
export function hasAutomaticLabel({ label, text }: Pick<Phrase, 'label' | 'text'>) {
  return fold(label) === fold(suggestLabel(text))
}

/** An automatic label that was left alone follows the text. */
export function reviseDraft(draft: PhraseDraft, change: Partial<PhraseDraft>): PhraseDraft {
  const revised = { ...draft, ...change }
  const follows =
    revised.text !== draft.text && revised.label === draft.label && hasAutomaticLabel(draft)
  return follows ? { ...revised, label: suggestLabel(revised.text) } : revised
}

/** A label that was just typed wins a merge, and any name that the user gave beats an automatic one. */
export function labelAfterMerge(existing: PhraseDraft, draft: PhraseDraft, formerLabel?: string) {
  const preferred = draft.label !== formerLabel || hasAutomaticLabel(existing)
  return preferred && !hasAutomaticLabel(draft) ? draft.label : existing.label
}

/** Upper case first, because that is what makes "ß" and "SS" meet. */
export function fold(text: string) {
  return text.trim().replace(/\s+/g, ' ').normalize('NFC').toUpperCase().toLowerCase()
}

/** Two phrases with the same key are duplicates. */
export function duplicateKey({ category, text }: Pick<Phrase, 'category' | 'text'>) {
  return `${fold(category)}\n${fold(text)}`
}

export function mergePhrases(a: Phrase, b: Phrase, now: number): Phrase {
  const used = [a.lastUsedAt, b.lastUsedAt].filter((at) => at !== null)
  return {
    ...(b.createdAt < a.createdAt ? b : a),
    useCount: a.useCount + b.useCount,
    lastUsedAt: used.length > 0 ? Math.max(...used) : null,
    updatedAt: now,
  }
}

/** The rows to write so that every incoming text is held once. No stored text is overwritten. */
export function phrasesToAdd(stored: Phrase[], incoming: Phrase[], newId: () => string) {
  const byKey = new Map(stored.map((phrase) => [duplicateKey(phrase), phrase]))
  const spellings = new Map(stored.map(({ category }) => [fold(category), category]))
  const taken = new Set(stored.map(({ id }) => id))
  const seen = new Set<string>()
  return incoming.flatMap((phrase) => {
    const key = duplicateKey(phrase)
    const twin = byKey.get(key)
    if (twin) return twin.useCount < phrase.useCount ? { ...twin, useCount: phrase.useCount } : []
    // Recently deleted can leave one text under two labels, and a backup brings both.
    if (seen.has(`${fold(phrase.label)}\n${key}`)) return []
    seen.add(`${fold(phrase.label)}\n${key}`)
    return {
      ...phrase,
      id: taken.has(phrase.id) ? newId() : phrase.id,
      category: spellings.get(fold(phrase.category)) ?? phrase.category,
    }
  })
}

/** In order of first use, so that a new category never moves the others. */
export function listCategories(phrases: Phrase[]) {
  return [...new Set(phrases.map((phrase) => phrase.category))]
}

function fits(field: keyof typeof PHRASE_LIMITS) {
  const limit = PHRASE_LIMITS[field]
  return (value: string) =>
    value.length <= limit ||
    (value.length <= limit * LONGEST_CHARACTER && countCharacters(value) <= limit)
}
