import { clamp } from '@/lib/utils/numbers'
import {
  type Area,
  cellSize,
  LEAST_SIDE,
  mostThatFit,
  positionsOn,
  screenShape,
  screensHolding,
  type SymbolSize,
  TILE_GAP,
} from './screens'
import { PAGE_SHAPE } from './starter/ids'
import type { PageGrid } from './vocabulary'

const LARGEST_KEY_SIDE = 112
/** Only a tablet's keyboard is this large. */
const ROOM_FOR_SHORTCUTS = { width: 570, height: 290 }
const SHORTCUT = { narrowest: 80, tallest: 68 }

export type GridFrame = {
  tiles: Area
  key: Area
  keysBeside: boolean
  keyColumns: number
  keyGap: number
}

/**
 * The grid's own keys go below the tiles or beside them, whichever shows more or larger tiles in the
 * `whole` area, of which shortcuts may have taken some.
 */
export function divideGrid(area: Area, size: SymbolSize, keys: number, whole = area): GridFrame {
  if (keys === 0) return { ...keysBelow(area, 1), tiles: area }
  const beside = keysBeside(area, keys)
  const isBetter =
    typeof size === 'number'
      ? whole.width > whole.height
      : merit(keysBeside(whole, keys).tiles, size) > merit(keysBelow(whole, keys).tiles, size)
  return beside.keyColumns <= 2 && isBetter ? beside : keysBelow(area, keys)
}

/** Takes a strip for so many shortcuts off the top, if there is the room. */
export function setAsideShortcuts({ width, height }: Area, count: number) {
  const { narrowest, tallest } = SHORTCUT
  if (count === 0 || width < ROOM_FOR_SHORTCUTS.width || height < ROOM_FOR_SHORTCUTS.height)
    return null
  const rows = width / count < narrowest ? 2 : 1
  const columns = Math.ceil(count / rows)
  const taken = rows * (clamp(height / 6.5 / rows, LEAST_SIDE, tallest) + TILE_GAP)
  return {
    columns,
    cell: cellSize({ width, height: taken - TILE_GAP }, { rows, columns }),
    rest: { width, height: height - taken },
  }
}

/**
 * What shows after `turns` selections of Next. It skips empty screens and wraps to the first. The page
 * is cut as it would be for the `whole` area, so that shortcuts shrink its tiles and move none.
 */
export function openScreen(
  { page, cells }: PageGrid,
  area: Area,
  size: SymbolSize,
  turns: number,
  whole = area
) {
  const usual = screenShape(page, whole, size)
  const fits = usual.rows <= mostThatFit(area.height) && usual.columns <= mostThatFit(area.width)
  const shape = fits ? usual : screenShape(page, area, size)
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

/** On a narrow phone the keys close up rather than take a second line from the tiles. */
function keysBelow({ width, height }: Area, keys: number): GridFrame {
  const rows = Math.ceil(keys / Math.max(1, Math.floor(width / LEAST_SIDE)))
  const columns = Math.ceil(keys / rows)
  const strip = { width, height: stripSide(height / 6, rows) }
  const key = cellSize(strip, { rows, columns })
  const cramped = key.width < LEAST_SIDE && columns > 1
  return {
    tiles: { width, height: height - strip.height - TILE_GAP },
    key: cramped ? { ...key, width: LEAST_SIDE } : key,
    keysBeside: false,
    keyColumns: columns,
    keyGap: cramped ? (width - columns * LEAST_SIDE) / (columns - 1) : TILE_GAP,
  }
}

function keysBeside({ width, height }: Area, keys: number): GridFrame {
  const columns = Math.ceil(keys / mostThatFit(height))
  const strip = { width: stripSide(width / 7, columns), height }
  return {
    tiles: { width: width - strip.width - TILE_GAP, height },
    key: cellSize(strip, { rows: Math.ceil(keys / columns), columns }),
    keysBeside: true,
    keyColumns: columns,
    keyGap: TILE_GAP,
  }
}

function stripSide(share: number, lines: number) {
  const least = lines * (LEAST_SIDE + TILE_GAP) - TILE_GAP
  return clamp(share, least, Math.max(least, LARGEST_KEY_SIDE))
}

function merit(area: Area, size: SymbolSize) {
  const shape = screenShape(PAGE_SHAPE, area, size)
  const { width, height } = cellSize(area, shape)
  return shape.rows * shape.columns * Math.min(width, height)
}
