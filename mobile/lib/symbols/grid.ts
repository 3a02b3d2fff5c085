import { clamp } from '@/lib/utils/numbers'
import {
  type Area,
  cellSize,
  positionsOn,
  screenShape,
  screensHolding,
  type SymbolSize,
  TILE_GAP,
} from './screens'
import { PAGE_SHAPE } from './starter/ids'
import type { PageGrid } from './vocabulary'

const GRID_KEYS = 4
const KEY_SIDE = { least: 48, most: 112 }

/** The grid's own keys go below the tiles or beside them, whichever shows more or larger tiles. */
export function divideGrid({ width, height }: Area, size: SymbolSize) {
  const keyHeight = keySide(height / 6)
  const keyWidth = keySide(width / 7)
  const below = {
    keysBeside: false,
    key: cellSize({ width, height: keyHeight }, { rows: 1, columns: GRID_KEYS }),
    tiles: { width, height: height - keyHeight - TILE_GAP },
  }
  const beside = {
    keysBeside: true,
    key: cellSize({ width: keyWidth, height }, { rows: GRID_KEYS, columns: 1 }),
    tiles: { width: width - keyWidth - TILE_GAP, height },
  }
  const fitsBeside = beside.key.height >= KEY_SIDE.least
  return fitsBeside && merit(beside.tiles, size) > merit(below.tiles, size) ? beside : below
}

/** What shows after `turns` selections of Next. It skips empty screens and wraps to the first. */
export function openScreen({ page, cells }: PageGrid, area: Area, size: SymbolSize, turns: number) {
  const shape = screenShape(page, area, size)
  const shown = [...cells.values()].flatMap((tile) => (tile.hidden ? [] : tile.position))
  const screens = screensHolding(page, shape, shown)
  const index = turns % screens.length
  const rows = positionsOn(page, shape, screens[index]).map((row) =>
    row.map((position) => {
      const tile = position === null ? undefined : cells.get(position)
      return tile && !tile.hidden ? tile : null
    })
  )
  return { rows, cell: cellSize(area, shape), index, count: screens.length }
}

function keySide(share: number) {
  return clamp(share, KEY_SIDE.least, KEY_SIDE.most)
}

function merit(area: Area, size: SymbolSize) {
  const shape = screenShape(PAGE_SHAPE, area, size)
  const { width, height } = cellSize(area, shape)
  return shape.rows * shape.columns * Math.min(width, height)
}
