import type { Library } from './library'
import type { Picture } from './picture'
import { PAGE_SHAPE, TOPICS_PAGE_ID } from './starter/ids'
import { type Page, pageSchema, type PageSet, type Tile, tileSchema } from './tile'
import {
  allTiles,
  freePositions,
  isPermanent,
  pagesReachedFrom,
  type Vocabulary,
} from './vocabulary'

export type Place = Pick<Tile, 'pageId' | 'position'>

export type TileChange = Partial<
  Pick<Tile, 'label' | 'spokenText' | 'picture' | 'wordClass' | 'opensPageId' | 'hidden'>
>

/** With no spoken text of its own, a tile says its label, unless it is there to do something else. */
export function reviseTile(tile: Tile, change: TileChange): Tile {
  const revised = { ...tile, ...change }
  const label = revised.label.trim()
  const saidLabel = tile.spokenText !== '' && tile.spokenText === tile.label
  const becomesLink = revised.opensPageId !== null && tile.opensPageId === null
  const labelText = becomesLink ? '' : label
  const ownText = change.spokenText?.trim() ?? (saidLabel ? labelText : tile.spokenText)
  const spokenText = ownText || (revised.opensPageId || tile.action ? '' : label)
  const sameWords = label === tile.label && spokenText === tile.spokenText
  return { ...revised, label, spokenText, followsLanguage: tile.followsLanguage && sameWords }
}

export function blankPage(id: string, name: string): Page {
  return pageSchema.parse({ id, name: name.trim(), ...PAGE_SHAPE })
}

export function blankTile(id: string, place: Place): Tile {
  return tileSchema.parse({ id, ...place, label: '', spokenText: '', wordClass: 'thing' })
}

/** A tile that is already there takes the cell that this one leaves. No other tile moves. */
export function moveTile({ grids }: Vocabulary, tile: Tile, to: Place): Tile[] {
  const occupant = grids.get(to.pageId)?.cells.get(to.position)
  const moved = { ...tile, ...to }
  if (!occupant || occupant.id === tile.id) return [moved]
  return [moved, { ...occupant, pageId: tile.pageId, position: tile.position }]
}

/** Nothing, when some tile on the Topics page opens the page already. A deleted one comes back. */
export function linkFromTopics(library: Library, page: Page, picture: Picture | null): Tile[] {
  const topics = library.vocabulary.grids.get(TOPICS_PAGE_ID)!
  const opensIt = (tile: Tile) => tile.pageId === TOPICS_PAGE_ID && tile.opensPageId === page.id
  const links = [...topics.cells.values(), ...library.storedTiles()].filter(opensIt)
  if (links.some((tile) => tile.deletedAt === null)) return []
  if (links.length > 0) return [{ ...links[links.length - 1], hidden: false, deletedAt: null }]

  const place = { pageId: TOPICS_PAGE_ID, position: freePositions(topics).next().value }
  const link = linkTo(page, place, picture)
  // The first such tile may have been moved, or given another job.
  while (library.tile(link.id)) link.id += '+'
  return [link]
}

/** Whether the grid has a way to the page that is not hidden. */
export function isShown(vocabulary: Vocabulary, page: Page) {
  return waysInto(vocabulary, page).some((tile) => !tile.hidden)
}

/** A page that no tile opens any more gets one on the Topics page. */
export function showPage(
  library: Library,
  page: Page,
  shown: boolean,
  vocabulary = library.vocabulary
): Tile[] {
  const ways = waysInto(vocabulary, page)
  if (shown && ways.length === 0) return linkFromTopics(library, page, null)
  return ways.map((tile) => ({ ...tile, hidden: !shown }))
}

/** A tile that opens the page under its old name takes the new one. */
export function renamePage(vocabulary: Vocabulary, page: Page, name: string): PageSet {
  return {
    pages: [{ ...page, name, followsLanguage: false }],
    tiles: allTiles(vocabulary)
      .filter((tile) => tile.opensPageId === page.id && tile.label === page.name)
      .map((tile) => ({ ...tile, label: name, followsLanguage: false })),
  }
}

/** The page that opened first until now stays within reach. */
export function openFirst(library: Library, pageId: string): PageSet {
  const { grids, startId } = library.vocabulary
  const former = grids.get(startId)!.page
  const reachable = [pageId, TOPICS_PAGE_ID].includes(startId)
  return {
    pages: [...grids.values()]
      .filter(({ page }) => page.opensFirst !== (page.id === pageId))
      .map(({ page }) => ({ ...page, opensFirst: !page.opensFirst })),
    tiles: reachable ? [] : showPage(library, former, true, { grids, startId: pageId }),
  }
}

/** For another app, which has no Topics key: the start page comes first and leads to the topics. */
export function standAlone(vocabulary: Vocabulary): PageSet {
  const { grids, startId } = vocabulary
  const start = grids.get(startId)!
  const place = { pageId: startId, position: freePositions(start).next().value }
  const link = linkTo(grids.get(TOPICS_PAGE_ID)!.page, place, null)
  return {
    pages: [...new Set([start, ...grids.values()])].map(({ page }) => page),
    tiles: [...allTiles(vocabulary), ...(startId === TOPICS_PAGE_ID ? [] : [link])],
  }
}

/** The page that nothing but this tile leads to, if there is one. */
export function pageOnlyBehind(vocabulary: Vocabulary, tile: Tile) {
  const page = vocabulary.grids.get(tile.opensPageId ?? '')?.page
  if (!page || isPermanent(page.id) || page.id === vocabulary.startId) return null
  const ways = waysInto(vocabulary, page)
  return ways.length === 1 && ways[0].id === tile.id ? page : null
}

export function waysInto(vocabulary: Vocabulary, { id }: Page) {
  const reached = pagesReachedFrom(vocabulary, [vocabulary.startId, TOPICS_PAGE_ID], id)
  return allTiles(vocabulary).filter(
    ({ opensPageId, pageId }) => opensPageId === id && pageId !== id && reached.has(pageId)
  )
}

export function linkTo(page: Page, place: Place, picture: Picture | null): Tile {
  return {
    ...blankTile(`link:${page.id}`, place),
    label: page.name,
    picture: picture ?? 'drawing:topics',
    wordClass: 'little',
    opensPageId: page.id,
  }
}
