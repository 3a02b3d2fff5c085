import type { Picture } from '@/lib/symbols/picture'
import type { SymbolSearch } from '@/lib/symbols/search'
import { TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import type { PageSet } from '@/lib/symbols/tile'
import type { Vocabulary } from '@/lib/symbols/vocabulary'

/** The picture for a set's tile on the Topics page: of its name or its words, and like no other there. */
export function chooseCover(
  { pages: [{ name }], tiles }: PageSet,
  { grids }: Vocabulary,
  named: SymbolSearch['named'] = () => null
) {
  const topics = [...grids.get(TOPICS_PAGE_ID)!.cells.values()]
  const taken = new Set([null, ...topics.map((tile) => tile.picture)])
  const isFree = (picture: Picture | null) => !taken.has(picture)
  const pictureOf = (texts: string[]) => named(texts.find((text) => isFree(named(text))) ?? '')
  const shown = tiles.filter(({ hidden, action }) => !hidden && !action)
  return (
    pictureOf([name]) ??
    shown.map(({ picture }) => picture).find(isFree) ??
    pictureOf(shown.map(({ spokenText, label }) => spokenText || label)) ??
    pictureOf(
      [name, ...shown.map(({ label }) => label)].flatMap((text) => text.split(' ').reverse())
    )
  )
}
