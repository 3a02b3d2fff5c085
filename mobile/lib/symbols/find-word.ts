import { foldText } from '@glancewell/core/text'
import { isOneSlipFrom, withoutRepeats } from '@/lib/requests/typos'
import { wordsKey } from './picture-index'
import { type Tile, wordsOf } from './tile'

/** A shorter word is one slip from too many others. */
const SHORTEST_MISSPELT = 4

/**
 * Finds tiles by what they show or say, the best match first, and of equals the earlier tile. Case,
 * accents and one slip don't count.
 */
export function createWordFinder(tiles: Tile[], formsOf: (tile: Tile) => string[] = () => []) {
  const distinct = new Map<string, Tile>()
  for (const tile of tiles.filter(wordsOf)) {
    const look = `${tile.label} ${tile.picture}`
    if (!distinct.has(look)) distinct.set(look, tile)
  }
  const entries = [...distinct.values()].map((tile) => ({
    tile,
    names: [tile.label, tile.spokenText].map(searchKey),
    forms: formsOf(tile).map(searchKey),
  }))

  return (query: string) => {
    const typed = searchKey(query)
    const isMisspelt = (name: string) =>
      withoutRepeats(typed) === withoutRepeats(name) ||
      (typed.length >= SHORTEST_MISSPELT && isOneSlipFrom(typed, name))
    const tests: ((entry: (typeof entries)[number]) => boolean)[] = [
      ({ names }) => names.includes(typed),
      ({ forms }) => forms.includes(typed),
      ({ names }) => names.some((name) => name.startsWith(typed)),
      ({ names }) => names.some((name) => name.includes(` ${typed}`)),
      ({ names }) => names.some(isMisspelt),
    ]
    return (typed ? entries : [])
      .map((entry) => ({ tile: entry.tile, rank: tests.findIndex((passes) => passes(entry)) }))
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank)
      .map(({ tile, rank }) => ({ tile, exact: rank <= 1 }))
  }
}

/** An apostrophe is easily left out in English, and parts two words in French. */
function searchKey(text: string) {
  return foldText(wordsKey(text))
    .replace(/\b([cdjlmnst]|qu)'/g, '$1 ')
    .replace(/'/g, '')
    .replace(/-/g, ' ')
}
