import { z } from 'zod'
import { pictureSchema } from './picture'

export const SYMBOL_LIMITS = { label: 100, spokenText: 500, side: 40, position: 99_999 }

/** The classes of the modified Fitzgerald key, by which tiles are coloured. */
export const WORD_CLASSES = [
  'person',
  'action',
  'describing',
  'thing',
  'social',
  'question',
  'urgent',
  'little',
] as const

export type WordClass = (typeof WORD_CLASSES)[number]

const id = z.string().min(1).max(200)

const starterChanges = {
  /** A starter tile or page whose words the user has left alone takes them from the language. */
  followsLanguage: z.boolean().default(false),
  deleted: z.boolean().default(false),
}

export const pageSchema = z.object({
  id,
  name: z.string().max(SYMBOL_LIMITS.label),
  rows: z.int().min(1).max(SYMBOL_LIMITS.side),
  columns: z.int().min(1).max(SYMBOL_LIMITS.side),
  opensFirst: z.boolean().default(false),
  ...starterChanges,
})

export const tileSchema = z.object({
  id,
  pageId: id,
  /** `row * columns + column`. Past the last cell, the page goes on in sheets of the same shape. */
  position: z.int().min(0).max(SYMBOL_LIMITS.position),
  label: z.string().max(SYMBOL_LIMITS.label),
  /** What the tile adds to the message. Empty for one that only opens a page. */
  spokenText: z.string().max(SYMBOL_LIMITS.spokenText),
  picture: pictureSchema.nullable().default(null),
  wordClass: z.enum(WORD_CLASSES).default('little'),
  opensPageId: id.nullable().default(null),
  hidden: z.boolean().default(false),
  ...starterChanges,
})

export type Page = z.infer<typeof pageSchema>
export type Tile = z.infer<typeof tileSchema>
export type PageSet = { pages: Page[]; tiles: Tile[] }
