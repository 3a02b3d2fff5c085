import { pagesNeededBy, revivePages } from './deletion'
import type { Library } from './library'
import { isSameWork, type Page, type PageSet, type Tile } from './tile'
import { byId } from './vocabulary'

/** `before` lacks the rows that the edit made. */
export type Edit = { before: PageSet; after: PageSet }

/** Fields that are taken back together or not at all. */
const TILE_PARTS: (keyof Tile)[][] = [
  ['pageId', 'position'],
  ['label', 'spokenText', 'followsLanguage', 'opensPageId', 'action'],
  ['picture'],
  ['wordClass'],
  ['hidden'],
]
const PAGE_PARTS: (keyof Page)[][] = [['name', 'followsLanguage'], ['opensFirst']]

/** Takes back what the edit changed, and nothing that has been changed again since. */
export function undoEdit(library: Library, { before, after }: Edit, now: number): PageSet {
  const [pagesBefore, tilesBefore] = [byId(before.pages), byId(before.tiles)]
  const isLive = (pageId: string) => library.vocabulary.grids.has(pageId)

  const tiles = after.tiles.flatMap((edited) => {
    const [was, tile] = [tilesBefore.get(edited.id), library.tile(edited.id)]
    if (tile?.deletedAt !== edited.deletedAt) return []
    if (tile.deletedAt !== null) return { ...tile, deletedAt: null }
    if (was?.deletedAt !== null)
      return isSameWork(tile, edited) ? (was ?? { ...tile, deletedAt: now }) : []
    const undone = takeBack(tile, edited, was, TILE_PARTS)
    return pagesNeededBy([undone]).every(isLive) ? undone : []
  })

  const pages = after.pages.flatMap((edited) => {
    const [was, page] = [pagesBefore.get(edited.id), library.page(edited.id)]
    return was && page && isLive(page.id) ? takeBack(page, edited, was, PAGE_PARTS) : []
  })
  const deleted = after.pages.filter(
    ({ id, deletedAt }) => library.page(id)?.deletedAt === deletedAt
  )
  const needed = pagesNeededBy(tiles.filter((tile) => tile.deletedAt === null))
  const revived = revivePages(library, [...deleted.map(({ id }) => id), ...needed])
  return { pages: [...pages, ...revived], tiles }
}

function takeBack<Row>(row: Row, edited: Row, was: Row, parts: (keyof Row)[][]) {
  const undone = { ...row }
  for (const part of parts) {
    if (part.some((field) => row[field] !== edited[field])) continue
    for (const field of part) undone[field] = was[field]
  }
  return undone
}
