import { linkFromTopics, waysInto } from './edits'
import type { Change, Library } from './library'
import type { Picture } from './picture'
import type { Page, PageSet, Tile } from './tile'
import { pagesBehind } from './vocabulary'

/** The pages that only this one leads to go with it. */
export function deletePage({ vocabulary }: Library, id: string, deletedAt: number): Change {
  const grids = [id, ...pagesBehind(vocabulary, id)].flatMap(
    (each) => vocabulary.grids.get(each) ?? []
  )
  return {
    pages: grids.map(({ page }) => ({
      ...page,
      deletedAt,
      deletedWith: page.id === id ? null : id,
    })),
  }
}

export function restoreTile(library: Library, id: string): Change {
  const tile = library.tile(id)
  if (!tile) return {}
  const tiles = [{ ...tile, deletedAt: null }]
  return withinReach(library, { pages: revivePages(library, pagesNeededBy(tiles)), tiles })
}

export function restorePage(library: Library, id: string): Change {
  return withinReach(library, { pages: revivePages(library, [id]), tiles: [] })
}

/** Rows that are here already keep their edits, so a set that was deleted comes back as it was. */
export function addPages(library: Library, added: PageSet, picture: Picture | null): Change {
  const revived = revivePages(
    library,
    added.pages.map(({ id }) => id)
  )
  return {
    pages: [...added.pages.filter(({ id }) => !library.page(id)), ...revived],
    tiles: [
      ...added.tiles.filter(({ id }) => !library.tile(id)),
      ...linkFromTopics(library, library.page(added.pages[0].id) ?? added.pages[0], picture),
    ],
  }
}

/** Without these, a tile is out of sight: the page that it is on, and one that it only opens. */
export function pagesNeededBy(tiles: Tile[]) {
  return tiles.flatMap(({ pageId, opensPageId, spokenText }) =>
    opensPageId && spokenText === '' ? [pageId, opensPageId] : pageId
  )
}

/** Those of the pages that are deleted, each with all that were deleted along with it. */
export function revivePages(library: Library, ids: string[]): Page[] {
  const leaderOf = (page: Page) => page.deletedWith ?? page.id
  const wanted = new Set(ids)
  const deleted = library.storedPages().filter((page) => page.deletedAt !== null)
  const leaders = new Set(deleted.filter(({ id }) => wanted.has(id)).map(leaderOf))
  const startChosen = library.page(library.vocabulary.startId)!.opensFirst
  return deleted
    .filter((page) => leaders.has(leaderOf(page)))
    .map((page) => ({
      ...page,
      opensFirst: page.opensFirst && !startChosen,
      deletedAt: null,
      deletedWith: null,
    }))
}

/** A page that returns with nothing leading to it gets a tile on the Topics page. */
function withinReach(library: Library, change: PageSet): PageSet {
  const { vocabulary } = library.prepare(change)
  const strays = change.pages.filter(
    (page) =>
      !library.page(page.id)!.deletedWith &&
      page.id !== vocabulary.startId &&
      waysInto(vocabulary, page).length === 0
  )
  const links = strays.flatMap((page) => linkFromTopics(library, page, null))
  return { pages: change.pages, tiles: [...change.tiles, ...links] }
}
