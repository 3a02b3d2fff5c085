import { z } from 'zod'

export const PHRASE_LIMITS = { label: 40, text: 500, category: 30 } as const

/** The category that needs no name. Screens show it as "General" in the user's language. */
export const GENERAL = ''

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
  return [...text.trim()].length
}

/** The opening words of a message, as many as a label holds. */
export function suggestLabel(text: string) {
  const characters = [...text.trim().replace(/\s+/g, ' ')]
  if (characters.length <= PHRASE_LIMITS.label) return characters.join('')
  const lastSpace = characters.lastIndexOf(' ', PHRASE_LIMITS.label - 1)
  return `${characters.slice(0, lastSpace > 0 ? lastSpace : PHRASE_LIMITS.label - 1).join('')}…`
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
  return incoming.flatMap((phrase) => {
    const key = duplicateKey(phrase)
    const twin = byKey.get(key)
    if (twin) return twin.useCount < phrase.useCount ? { ...twin, useCount: phrase.useCount } : []
    const added = {
      ...phrase,
      id: taken.has(phrase.id) ? newId() : phrase.id,
      category: spellings.get(fold(phrase.category)) ?? phrase.category,
    }
    byKey.set(key, added)
    return added
  })
}

/** In order of first use, so that a new category never moves the others. */
export function listCategories(phrases: Phrase[]) {
  return [...new Set(phrases.map((phrase) => phrase.category))]
}

function fits(field: keyof typeof PHRASE_LIMITS) {
  return (value: string) => countCharacters(value) <= PHRASE_LIMITS[field]
}
