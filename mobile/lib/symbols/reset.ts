import { pagesNeededBy, revivePages } from './deletion'
import type { Library } from './library'
import { isSameWork, type PageSet } from './tile'

/** A starter tile as it came. It stays where it is if another tile now has its place. */
export function resetTile(library: Library, id: string): PageSet {
  const [original, tile] = [library.originals.tiles.get(id), library.tile(id)]
  if (!original || !tile) return { pages: [], tiles: [] }
  const home = library.vocabulary.grids.get(original.pageId)
  const { pageId, position } = home && !home.cells.has(original.position) ? original : tile
  const reset = { ...original, pageId, position }
  const tiles = isSameWork(reset, tile) ? [] : [reset]
  return { pages: revivePages(library, pagesNeededBy(tiles)), tiles }
}

/**
 * A starter page as it came, with each of its tiles in its place, and any starter page that they
 * open. Other tiles stay on it, and move to a free place if they are in the way.
 */
export function resetPage(library: Library, id: string): PageSet {
  const [original, grid] = [library.originals.pages.get(id), library.vocabulary.grids.get(id)]
  if (!original || !grid) return { pages: [], tiles: [] }
  const own = [...library.originals.tiles.values()].filter((tile) => tile.pageId === id)
  const returning = own.filter((tile) => {
    const present = grid.cells.get(tile.position)
    return !present || !isSameWork(tile, present)
  })
  const inTheWay = returning
    .flatMap(({ position }) => grid.cells.get(position) ?? [])
    .filter((tile) => !own.some((each) => each.id === tile.id))
  const renamed = grid.page.followsLanguage
    ? []
    : [{ ...original, opensFirst: grid.page.opensFirst }]
  return {
    pages: [...renamed, ...revivePages(library, pagesNeededBy(returning))],
    tiles: [...returning, ...inTheWay],
  }
}
