import { foldText } from '@glancewell/core/text'
import type { Picture } from './picture'
import type { PictureWords } from './picture-pack'

export type Found = { picture: Picture; name: string }

export type SymbolSearch = {
  /** Every word of a query must begin a word of the name or keywords. The best match is first. */
  find(query: string): Found[]
  /** Only a picture of exactly this name, since a near miss would put a wrong meaning on a tile. */
  named(text: string): Picture | null
}

/** Case and accents don't count. Of two equal matches, the earlier in the catalogue wins. */
export function createSymbolSearch(catalogue: PictureWords[]): SymbolSearch {
  const entries = catalogue.map(({ picture, name, keywords }) => ({
    found: { picture, name },
    name: spaced(name),
    everything: spaced(`${name} ${keywords.join(' ')}`),
  }))
  const byName = new Map(entries.map(({ name, found }) => [name, found.picture] as const).reverse())

  function find(query: string) {
    const whole = spaced(query)
    const starts = whole.split(' ').flatMap((word) => (word ? ` ${word}` : []))
    const closeness = ({ name, everything }: (typeof entries)[number]) =>
      [
        name === whole,
        name.includes(whole),
        everything.includes(whole),
        name.includes(whole.trimEnd()),
        true,
      ].indexOf(true)
    const ranked = entries
      .filter(({ everything }) => starts.every((start) => everything.includes(start)))
      .map((entry) => ({ found: entry.found, rank: closeness(entry) }))
      .sort((a, b) => a.rank - b.rank)

    const best = new Map<Picture, Found>()
    for (const { found } of ranked) if (!best.has(found.picture)) best.set(found.picture, found)
    return [...best.values()]
  }

  return { find, named: (text) => byName.get(spaced(text)) ?? null }
}

function spaced(text: string) {
  const words = foldText(text).replace(/[\s\-:,.'’?!¿¡()]+/g, ' ')
  return ` ${words.trim()} `
}
