import { z } from 'zod'
import { fold, PHRASE_LIMITS, phraseDraftSchema } from '@/lib/favourites/phrase'
import { withoutEmoji } from '@/lib/speech/emoji'
import { AUDIO_TYPES, RECORDING_FOLDER } from './audio-file'

export const MAX_RECORDED_TEXT = PHRASE_LIMITS.text

const FILE = new RegExp(
  `^${RECORDING_FOLDER}/[\\w-]{1,80}\\.(${Object.keys(AUDIO_TYPES).join('|')})$`
)

export const recordingSchema = z.object({
  id: z.string().min(1).max(200),
  text: phraseDraftSchema.shape.text,
  file: z.string().regex(FILE),
  updatedAt: z.int(),
  deletedAt: z.int().nullable(),
})

/** It belongs to its words, and not to any one favourite, quick phrase or tile that says them. */
export type Recording = z.infer<typeof recordingSchema>

export type RecordingDraft = Pick<Recording, 'text' | 'file'>

/**
 * Texts with the same key are said the same way. Accents, apostrophes, question marks and pauses
 * count, or "well" would be played for "we'll", "Yes?" for "Yes", and "No more" for "No, more".
 */
export function keyOfWords(text: string) {
  const words = withoutEmoji(text)
    .replace(/[‘’]/g, "'")
    .replace(/[¡¿"“”„«»]/g, ' ')
    .replace(/[.,:](?!\d)|[!;…]/g, ', ')
  return fold(words)
    .replace(/( ?[,?])+/g, (marks) => (marks.includes('?') ? '?' : ','))
    .replace(/^, |,$/g, '')
}

export function canBeRecorded(text: string) {
  return keyOfWords(text) !== '' && recordingSchema.shape.text.safeParse(text).success
}

/** Those in use, by the key of their words. */
export function indexByWords(recordings: Recording[]) {
  const inUse = recordings.filter(({ deletedAt }) => deletedAt === null)
  return new Map(inUse.map((recording) => [keyOfWords(recording.text), recording]))
}

/** One for the whole text, or one for each sentence. Else none, so no voice changes in mid-message. */
export function recordingsFor(text: string, index: Map<string, Recording>): Recording[] {
  if (index.size === 0) return []
  const whole = index.get(keyOfWords(text))
  if (whole) return [whole]
  const sentences = text.replace(/([.!?…])\s+/g, '$1\n').split('\n')
  const keys = sentences.map(keyOfWords).filter(Boolean)
  return keys.every((key) => index.has(key)) ? keys.map((key) => index.get(key)!) : []
}

/** The rows to write. A banked voice cannot be recorded again, so what they replace is only deleted. */
export function withReplaced(held: Recording[], incoming: Recording[], now: number) {
  const index = indexByWords(held)
  const ids = new Set(incoming.map(({ id }) => id))
  const replaced = incoming.flatMap(({ text }) => index.get(keyOfWords(text)) ?? [])
  return [
    ...replaced.filter(({ id }) => !ids.has(id)).map((old) => ({ ...old, deletedAt: now })),
    ...incoming,
  ]
}

/** Those of a backup that are missing here, or newer than what is here. */
export function newerRecordings(held: Recording[], backup: Recording[]) {
  const byWords = indexByWords(held)
  const byId = new Map([...byWords.values()].map((own) => [own.id, own]))
  return [...indexByWords(backup)].flatMap(([key, recording]) => {
    const rivals = [byWords.get(key), byId.get(recording.id)]
    const isOutdated = rivals.some((own) => own && own.updatedAt >= recording.updatedAt)
    return isOutdated || rivals[0]?.file === recording.file ? [] : recording
  })
}
