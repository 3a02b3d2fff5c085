import fc from 'fast-check'
import { expect, test } from 'vitest'
import { SYMBOL_SIZES } from '@/lib/profile'
import { blankPage, blankTile } from '@/lib/symbols/edits'
import { divideGrid, openScreen } from '@/lib/symbols/grid'

const SEEDED = { seed: 6, numRuns: 150 }
const side = fc.integer({ min: 1, max: 14 })
const areas = fc.record({
  width: fc.integer({ min: 340, max: 1300 }),
  height: fc.integer({ min: 110, max: 900 }),
})
const sizes = fc.constantFrom(...SYMBOL_SIZES, 2, 4, 6, 12)
const grids = fc
  .tuple(side, side, fc.uniqueArray(fc.nat(250), { minLength: 1, maxLength: 40 }))
  .map(([rows, columns, positions]) => ({
    page: { ...blankPage('page', 'Page'), rows, columns },
    cells: new Map(
      positions.map((position) => [
        position,
        blankTile(`${position}`, { pageId: 'page', position }),
      ])
    ),
  }))

function cellsSeen(grid, area, size) {
  const { count } = openScreen(grid, area, size, 0)
  return Array.from({ length: count }, (_, turns) => openScreen(grid, area, size, turns)).flatMap(
    ({ rows, cell }) =>
      rows.flatMap((tiles, row) =>
        tiles.flatMap((tile, column) => (tile ? { id: tile.id, row, column, cell } : []))
      )
  )
}

test('every tile of any grid shows exactly once, in a cell of 48 points or more', () => {
  fc.assert(
    fc.property(grids, areas, sizes, fc.nat(7), (grid, area, size, keys) => {
      const { tiles, key } = divideGrid(area, size, keys)
      const seen = cellsSeen(grid, tiles, size)
      expect(seen.map(({ id }) => id).sort()).toEqual([...grid.cells.keys()].map(String).sort())
      for (const { width, height } of [key, seen[0].cell]) {
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48)
      }
    }),
    SEEDED
  )
})

test('hiding, deleting or adding a tile moves no other', () => {
  fc.assert(
    fc.property(grids, areas, sizes, (grid, area, size) => {
      const [first, ...rest] = grid.cells
      const others = cellsSeen(grid, area, size).filter(({ id }) => id !== first[1].id)
      const hidden = [first[0], { ...first[1], hidden: true }]
      for (const cells of [rest, [hidden, ...rest]]) {
        expect(cellsSeen({ ...grid, cells: new Map(cells) }, area, size)).toEqual(others)
      }
    }),
    SEEDED
  )
})
