import { z } from 'zod'
import { hasAutomaticLabel, phraseDraftSchema, suggestLabel } from '@/lib/favourites/phrase'
import { sentencesOf } from '@/lib/message/sentences'
import { sharedStart } from '@/lib/message/spans'
import type { Language } from '@/lib/profile'

export const NOTE_LIMITS = { characters: 100_000, notes: 200 } as const

/** So that Again and Pause still serve in a text with no full stops. */
const LONGEST_SENTENCE = 300
const SAYABLE = /[\p{L}\p{N}\p{Extended_Pictographic}]/u

export const noteSchema = z.object({
  id: z.string().min(1),
  label: phraseDraftSchema.shape.label,
  text: z.string().min(1).max(NOTE_LIMITS.characters),
  /** Where in the text its reading stopped. */
  bookmark: z.int().nonnegative(),
  updatedAt: z.int(),
})

export type Note = z.infer<typeof noteSchema>

export function findNoteProblem(text: string) {
  if (text.length > NOTE_LIMITS.characters) return 'tooLong'
  return SAYABLE.test(text) ? null : 'blank'
}

/** A ruled line or a row of stars is left out, since a voice would stall on it. */
export function sentencesToSay(text: string, language: Language) {
  return sentencesOf(text, language, LONGEST_SENTENCE)
    .filter((sentence) => SAYABLE.test(sentence.text))
    .map((sentence) => ({ ...sentence, text: sentence.text.replace(/[ \t\r\n]+/g, ' ') }))
}

/** The bookmark stays with its sentence, and an automatic label follows the text. */
export function withText(note: Note, text: string): Note {
  const changedAt = sharedStart(note.text, text)
  const shifted = Math.max(changedAt, note.bookmark + text.length - note.text.length)
  return {
    ...note,
    text,
    label: hasAutomaticLabel(note) ? suggestLabel(text) : note.label,
    bookmark: changedAt < note.bookmark ? shifted : note.bookmark,
  }
}

/** No text here is overwritten, so a newer version of a note comes in beside it. */
export function notesToAdd(held: Note[], incoming: Note[], newId: () => string) {
  const texts = new Set(held.map(({ text }) => text))
  const times = new Map(held.map(({ id, updatedAt }) => [id, updatedAt]))
  return incoming
    .filter(({ id, text, updatedAt }) => !texts.has(text) && updatedAt > (times.get(id) ?? -1))
    .map((note) => (times.has(note.id) ? { ...note, id: newId() } : note))
}
