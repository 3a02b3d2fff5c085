import { z } from 'zod'
import { photoPathOf, pictureSchema } from './picture'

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

/**
 * What an imported board's key may do in place of adding words. `spell` types its spoken text, `say`
 * speaks that text at once, and `speak` speaks the message.
 */
export const TILE_ACTIONS = ['spell', 'say', 'backspace', 'clear', 'speak', 'home'] as const

export type TileAction = (typeof TILE_ACTIONS)[number]

const id = z.string().min(1).max(200)

const history = {
  /** A starter tile or page whose words the user has left alone takes them from the language. */
  followsLanguage: z.boolean().default(false),
  /** When the user last changed it. Zero for one that is as it was made or imported. */
  updatedAt: z.int().default(0),
  deletedAt: z.int().nullable().default(null),
}

export const pageSchema = z.object({
  id,
  name: z.string().max(SYMBOL_LIMITS.label),
  rows: z.int().min(1).max(SYMBOL_LIMITS.side),
  columns: z.int().min(1).max(SYMBOL_LIMITS.side),
  opensFirst: z.boolean().default(false),
  ...history,
  /** The page whose deletion took this one along, and that brings it back. */
  deletedWith: id.nullable().default(null),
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
  action: z.enum(TILE_ACTIONS).nullable().default(null),
  hidden: z.boolean().default(false),
  ...history,
})

export type Page = z.infer<typeof pageSchema>
export type Tile = z.infer<typeof tileSchema>
export type PageSet = { pages: Page[]; tiles: Tile[] }

const DATES = ['updatedAt', 'deletedAt', 'deletedWith']

/** Whether two rows differ in nothing but when they were changed or deleted. */
export function isSameWork<Row extends Page | Tile>(one: Row, other: Row) {
  const fields = Object.keys(one) as (keyof Row & string)[]
  return fields.every((field) => one[field] === other[field] || DATES.includes(field))
}

export function isEmpty({ pages, tiles }: PageSet) {
  return pages.length + tiles.length === 0
}

/** Only what is shown is ever shortened. What is spoken stays whole. */
export function shorten(label: string) {
  if (label.length <= SYMBOL_LIMITS.label) return label
  return `${label.slice(0, SYMBOL_LIMITS.label - 1).replace(/[\ud800-\udbff]$/, '')}…`
}

/** What selecting the tile adds or speaks. */
export function wordsOf({ action, spokenText }: Tile) {
  return action === null || action === 'spell' || action === 'say' ? spokenText : ''
}

export function photosUsedBy(tiles: Tile[]) {
  return new Set(tiles.flatMap((tile) => photoPathOf(tile.picture) ?? []))
}
