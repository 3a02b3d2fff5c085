import { FIRST_WORDS_PAGE_ID } from './first-words'
import { START_PAGE_ID, TOPICS_PAGE_ID } from './starter/ids'
import type { Page, PageSet, Tile } from './tile'

/** A page with its tiles by position, the hidden ones too. */
export type PageGrid = { page: Page; cells: Map<number, Tile> }

export type Vocabulary = { grids: Map<string, PageGrid>; startId: string }

/**
 * Lays what is stored over the starter set. A stored tile keeps its cell against a starter tile,
 * and an older one against a newer. The loser gets a free cell and is listed in `displaced`, to be
 * stored, so that it stays there.
 */
export function buildVocabulary(starter: PageSet, stored: PageSet) {
  const pages = overlay(starter.pages, stored.pages)
  const tiles = overlay(starter.tiles, stored.tiles)

  const grids = new Map<string, PageGrid>()
  for (const { id } of [...starter.pages, ...stored.pages]) {
    const page = pages.get(id)!
    if (page.deletedAt === null || isPermanent(id)) grids.set(id, { page, cells: new Map() })
  }

  const homeless: Tile[] = []
  for (const tile of tiles.values()) {
    const grid = grids.get(tile.pageId)
    const onDeletedPage = !grid && pages.has(tile.pageId)
    if (tile.deletedAt !== null || onDeletedPage || leadsNowhere(tile, grids)) continue
    if (grid && !grid.cells.has(tile.position)) grid.cells.set(tile.position, tile)
    else homeless.push(tile)
  }

  const startId = [...grids.values()].filter(({ page }) => page.opensFirst).pop()?.page.id
  const vocabulary: Vocabulary = { grids, startId: startId ?? START_PAGE_ID }
  const storedIds = new Set(stored.tiles.map(({ id }) => id))
  const own = homeless.filter(({ id }) => storedIds.has(id))
  const untouched = homeless.filter(({ id }) => !storedIds.has(id))
  // A tile that an update brings must not fill a place that was cleared, or that a deleted one returns to.
  const spokenFor = new Set(
    untouched.length ? [...starter.tiles, ...stored.tiles].map(placeKey) : []
  )
  const displaced = [...rehouse(own, grids), ...rehouse(untouched, grids, spokenFor)]
  return { vocabulary, displaced }
}

/** The grid's own keys lead to these, so they cannot be deleted. */
export function isPermanent(pageId: string) {
  return [START_PAGE_ID, TOPICS_PAGE_ID, FIRST_WORDS_PAGE_ID].includes(pageId)
}

/** Down each column in turn, which fills the first screen first. */
export function* freePositions({
  page: { rows, columns },
  cells,
}: PageGrid): Generator<number, never> {
  for (let sheet = 0; ; sheet += rows * columns) {
    for (let index = 0; index < rows * columns; index++) {
      const position = sheet + (index % rows) * columns + Math.floor(index / rows)
      if (!cells.has(position)) yield position
    }
  }
}

export function pagesReachedFrom({ grids }: Vocabulary, ids: string[], avoiding?: string) {
  const reached = new Set(ids)
  for (const id of reached) {
    for (const { opensPageId } of grids.get(id)?.cells.values() ?? []) {
      if (opensPageId && opensPageId !== avoiding && grids.has(opensPageId)) {
        reached.add(opensPageId)
      }
    }
  }
  return reached
}

/** The pages that can be reached only through this one. */
export function pagesBehind(vocabulary: Vocabulary, pageId: string) {
  const ahead = pagesReachedFrom(vocabulary, [pageId])
  const others = [...vocabulary.grids.keys()].filter(
    (id) => id !== pageId && (!ahead.has(id) || isPermanent(id) || id === vocabulary.startId)
  )
  const kept = pagesReachedFrom(vocabulary, others, pageId)
  return [...ahead].filter((id) => id !== pageId && !kept.has(id))
}

export function allTiles({ grids }: Vocabulary) {
  return [...grids.values()].flatMap(({ cells }) => [...cells.values()])
}

/** A stored row, with the starter's words where it still follows the language. */
export function inLanguage<Row extends Page | Tile>(row: Row, original: Row | undefined): Row {
  if (!original || !row.followsLanguage) return row
  if ('name' in original) return { ...row, name: original.name }
  return { ...row, label: original.label, spokenText: original.spokenText }
}

export function byId<Row extends { id: string }>(rows: Row[]) {
  return new Map(rows.map((row) => [row.id, row]))
}

function overlay<Row extends Page | Tile>(starter: Row[], stored: Row[]) {
  const merged = byId(stored)
  for (const original of starter) {
    const changed = merged.get(original.id)
    merged.set(original.id, changed ? inLanguage(changed, original) : original)
  }
  return merged
}

/** Such a tile is out of sight for as long as its page is deleted. */
export function leadsNowhere(tile: Tile, grids: Map<string, PageGrid>) {
  return tile.opensPageId !== null && !grids.has(tile.opensPageId) && tile.spokenText === ''
}

function placeKey({ pageId, position }: Tile) {
  return `${position} ${pageId}`
}

function rehouse(tiles: Tile[], grids: Map<string, PageGrid>, avoided?: Set<string>) {
  const vacancies = new Map<PageGrid, Generator<number, never>>()
  return tiles.map((tile) => {
    const grid = grids.get(tile.pageId) ?? grids.get(START_PAGE_ID)!
    if (!vacancies.has(grid)) vacancies.set(grid, freePositions(grid))
    const moved = { ...tile, pageId: grid.page.id }
    do moved.position = vacancies.get(grid)!.next().value
    while (avoided?.has(placeKey(moved)))
    grid.cells.set(moved.position, moved)
    return moved
  })
}
