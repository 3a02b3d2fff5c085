import { isCommonVerb } from '@/lib/grammar'
import type { Language } from '@/lib/profile'
import type { Picture } from './picture'
import { wordsKey } from './picture-index'
import { starterSet } from './starter'
import { shorten } from './tile'

/**
 * How a new tile starts out. A word of the starter set looks as it does there, also where that is
 * with no picture. An emoji is named for a thing, so it is no picture of a verb that is spelt alike.
 */
export function createTileStyles(language: Language, named: (label: string) => Picture | null) {
  const tiles = starterSet(language).tiles.filter(({ spokenText }) => spokenText !== '')
  const byLabel = new Map(tiles.map((tile) => [wordsKey(tile.label), tile] as const).reverse())

  return (label: string) => {
    const known = byLabel.get(wordsKey(label))
    const wordClass = known?.wordClass ?? (isCommonVerb(label, { language }) ? 'action' : 'thing')
    const found = named(label)
    const misleads = found?.startsWith('emoji:') && (known || wordClass === 'action')
    const picture = misleads ? (known?.picture ?? null) : found
    return { label: shorten(label), spokenText: label, picture, wordClass }
  }
}
