import { z } from 'zod'
import { learnedMessageRowSchema } from '@/db/learned-messages'
import { learnedWordRowSchema } from '@/db/learned-words'
import { ngramRowSchema } from '@/db/ngrams'
import type { Utterance } from '@/db/utterances'
import { phraseSchema } from '@/lib/favourites/phrase'
import { wordDraftSchema } from '@/lib/prediction/custom-word'
import type { Profile } from '@/lib/profile'
import { pageSchema, type PageSet, tileSchema } from '@/lib/symbols/tile'

/** Rises with any change that an older app would misread or drop. */
export const BACKUP_VERSION = 1
export const PROFILE_ENTRY = 'profile.json'

/** Few enough that one part is written, checked or stored without holding up the pointer. */
export const ROWS_PER_PART = 500

export const versionSchema = z.object({ version: z.int().positive() })

export const manifestSchema = versionSchema.extend({
  createdAt: z.iso.datetime(),
  /** Every other entry, in the order of its rows. The unzipper checks no checksum of its own. */
  sha256: z.record(z.string(), z.string()),
})

const utteranceSchema: z.ZodType<Utterance> = z.object({
  id: z.string().min(1),
  text: z.string(),
  spokenAt: z.int(),
  wasOffline: z.boolean(),
})

export const sectionsSchema = z.object({
  phrases: z.array(phraseSchema),
  words: z.array(wordDraftSchema),
  learnedWords: z.array(learnedWordRowSchema),
  ngrams: z.array(ngramRowSchema),
  learnedMessages: z.array(learnedMessageRowSchema),
  pages: z.array(pageSchema),
  tiles: z.array(tileSchema),
  history: z.array(utteranceSchema),
})

export const SECTIONS = sectionsSchema.keyof().options

export type Sections = z.infer<typeof sectionsSchema>

export type Backup = Sections & {
  createdAt: string
  profile: Profile
  /** By relative path. */
  photos: Map<string, Uint8Array>
}

export function inParts<Row>(rows: readonly Row[]) {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PART) }, (_, part) =>
    rows.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART)
  )
}

/** A backup also carries deleted rows, or a deleted starter tile would come back. */
export function withoutDeleted({ pages, tiles }: PageSet): PageSet {
  const gone = new Set(pages.filter((page) => page.deletedAt !== null).map((page) => page.id))
  return {
    pages: pages.filter((page) => !gone.has(page.id)),
    tiles: tiles.filter((tile) => tile.deletedAt === null && !gone.has(tile.pageId)),
  }
}
