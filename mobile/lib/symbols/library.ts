import type { Page, PageSet, Tile } from './tile'
import {
  allTiles,
  buildVocabulary,
  byId,
  inLanguage,
  leadsNowhere,
  type Vocabulary,
} from './vocabulary'

export type Library = ReturnType<typeof createLibrary>

/** Rows to write. Where two of its tiles want one cell, the first gets it. */
export type Change = Partial<PageSet>

/** Every page and tile, the deleted ones too, and the vocabulary that they make. */
export function createLibrary(firstStarter: PageSet, stored: PageSet) {
  let starter = firstStarter
  let originals = { pages: byId(starter.pages), tiles: byId(starter.tiles) }
  const first = buildVocabulary(starter, stored)
  let { vocabulary } = first
  const [pages, tiles] = [byId(stored.pages), byId([...stored.tiles, ...first.displaced])]

  function rebuild() {
    const rows = { pages: [...pages.values()], tiles: [...tiles.values()] }
    return buildVocabulary(starter, rows).vocabulary
  }

  const page = (id: string) => lookUp(pages, originals.pages, id)
  const tile = (id: string) => lookUp(tiles, originals.tiles, id)

  /** Tiles in sight come first, so that nothing which arrives or returns pushes one aside. */
  function buildWith(change: PageSet) {
    const changed = byId(change.tiles)
    const inSight = byId(allTiles(vocabulary).filter(({ id }) => !changed.has(id)))
    const others = [...tiles.values()].filter(({ id }) => !changed.has(id) && !inSight.has(id))
    return buildVocabulary(starter, {
      pages: [...pages.values(), ...change.pages],
      tiles: [...inSight.values(), ...changed.values(), ...others],
    })
  }

  return {
    get vocabulary() {
      return vocabulary
    },
    /** The starter set as it comes. */
    get originals() {
      return originals
    },
    /** The tiles that had to move when it was made. They are to be stored. */
    displaced: first.displaced,
    page,
    tile,
    storedPages: () => [...pages.keys()].map((id) => page(id)!),
    storedTiles: () => [...tiles.keys()].map((id) => tile(id)!),
    setStarter(next: PageSet) {
      starter = next
      originals = { pages: byId(starter.pages), tiles: byId(starter.tiles) }
      vocabulary = rebuild()
    },
    /** Works out a change without making it. `rows` has every tile in the cell that it ends up in. */
    prepare({ pages: changedPages = [], tiles: changedTiles = [] }: Change) {
      const base = vocabulary
      const patched = changedPages.length === 0 && patch(base, changedTiles, tile)
      const built = patched
        ? { vocabulary: patched, displaced: [] }
        : buildWith({ pages: changedPages, tiles: changedTiles })
      const rows = {
        pages: changedPages,
        tiles: [...byId([...changedTiles, ...built.displaced]).values()],
      }
      function commit() {
        for (const row of rows.pages) pages.set(row.id, row)
        for (const row of rows.tiles) tiles.set(row.id, row)
        // The language may have changed while the rows were being stored.
        vocabulary = vocabulary === base ? built.vocabulary : rebuild()
      }
      return { rows, vocabulary: built.vocabulary, commit }
    },
  }
}

function lookUp<Row extends Page | Tile>(
  stored: Map<string, Row>,
  originals: Map<string, Row>,
  id: string
) {
  const row = stored.get(id)
  return row ? inLanguage(row, originals.get(id)) : originals.get(id)
}

/** Copies only the pages that change. Null when a tile's cell is taken or its page is gone. */
function patch(
  vocabulary: Vocabulary,
  changed: Tile[],
  find: (id: string) => Tile | undefined
): Vocabulary | null {
  const former = changed.flatMap(({ id }) => find(id) ?? [])
  const grids = new Map(vocabulary.grids)
  for (const pageId of new Set([...former, ...changed].map((tile) => tile.pageId))) {
    const grid = grids.get(pageId)
    if (!grid) return null
    grids.set(pageId, { ...grid, cells: new Map(grid.cells) })
  }
  for (const { id, pageId, position } of former) {
    const { cells } = grids.get(pageId)!
    if (cells.get(position)?.id === id) cells.delete(position)
  }
  for (const tile of changed) {
    if (tile.deletedAt !== null || leadsNowhere(tile, grids)) continue
    const { cells } = grids.get(tile.pageId)!
    if (cells.has(tile.position)) return null
    cells.set(tile.position, tile)
  }
  return { ...vocabulary, grids }
}
