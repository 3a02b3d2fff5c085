import type { Profile } from '@/lib/profile'
import { PAGE_SHAPE } from './starter/ids'
import type { Page } from './tile'

export type Area = { width: number; height: number }
export type Shape = Pick<Page, 'rows' | 'columns'>
/** A size of tile, or the simple screen's number of them. */
export type SymbolSize = Profile['symbolSize'] | 'mediumInLongRows' | keyof typeof SIMPLE_SHAPES

export const TILE_GAP = 4
export const LEAST_SIDE = 48

/** Each holds the one before at its top left, however the device is turned. */
const SIMPLE_SHAPES = {
  2: { rows: 1, columns: 2 },
  4: { rows: 2, columns: 2 },
  6: { rows: 3, columns: 2 },
  12: { rows: 4, columns: 3 },
}

const SIZES = {
  large: { narrowest: 96, shortest: 72, mostTiles: 9 },
  medium: { narrowest: 68, shortest: LEAST_SIDE, mostTiles: 32 },
  small: { narrowest: LEAST_SIDE, shortest: LEAST_SIDE, mostTiles: 144 },
}

/**
 * The part of a page that shows at once. A page is cut into equal blocks, so neighbours stay
 * neighbours, and the cut never depends on which cells are filled.
 */
export function screenShape(page: Shape, area: Area, size: SymbolSize): Shape {
  if (typeof size === 'number') {
    const { rows, columns } = SIMPLE_SHAPES[size]
    return {
      rows: Math.min(rows, page.rows, mostThatFit(area.height)),
      columns: Math.min(columns, page.columns, mostThatFit(area.width)),
    }
  }
  const { narrowest, shortest, mostTiles } = SIZES[size === 'mediumInLongRows' ? 'medium' : size]
  let best = { shape: { rows: 1, columns: 1 }, screens: Infinity, side: 0 }
  for (let rows = 1; rows <= page.rows; rows++) {
    for (let columns = 1; columns <= page.columns && rows * columns <= mostTiles; columns++) {
      const shape = { rows, columns }
      const { width, height } = cellSize(area, shape)
      if ((columns > 1 && width < narrowest) || (rows > 1 && height < shortest)) continue
      const screens = screensInSheet(page, shape)
      // Half of the rows, at full width, would put half of a topic's first words on its second screen.
      const isStrip = size === 'medium' && columns >= PAGE_SHAPE.columns && rows < page.rows
      const side = isStrip ? 0 : Math.min(width, height)
      if (screens < best.screens || (screens === best.screens && side > best.side)) {
        best = { shape, screens, side }
      }
    }
  }
  return best.shape
}

export function mostThatFit(length: number) {
  return Math.max(1, Math.floor((length + TILE_GAP) / (LEAST_SIDE + TILE_GAP)))
}

export function cellSize({ width, height }: Area, { rows, columns }: Shape): Area {
  return {
    width: (width - TILE_GAP * (columns - 1)) / columns,
    height: (height - TILE_GAP * (rows - 1)) / rows,
  }
}

/** Screens are numbered down the page, then across it, then on through its further sheets. */
export function screenOf(page: Shape, shape: Shape, position: number) {
  const sheet = Math.floor(position / (page.rows * page.columns))
  const down = Math.floor((Math.floor(position / page.columns) % page.rows) / shape.rows)
  const across = Math.floor((position % page.columns) / shape.columns)
  return sheet * screensInSheet(page, shape) + across * Math.ceil(page.rows / shape.rows) + down
}

/** Row by row. Null where a screen overhangs the page's edge. */
export function positionsOn(page: Shape, shape: Shape, screen: number): (number | null)[][] {
  const inSheet = screensInSheet(page, shape)
  const deep = Math.ceil(page.rows / shape.rows)
  const sheetStart = Math.floor(screen / inSheet) * page.rows * page.columns
  const top = (screen % deep) * shape.rows
  const left = Math.floor((screen % inSheet) / deep) * shape.columns
  return countFrom(top, shape.rows).map((row) =>
    countFrom(left, shape.columns).map((column) =>
      row < page.rows && column < page.columns ? sheetStart + row * page.columns + column : null
    )
  )
}

/** The screens that hold any of these positions, in order. An empty page has its first. */
export function screensHolding(page: Shape, shape: Shape, positions: number[]) {
  const screens = new Set(positions.map((position) => screenOf(page, shape, position)))
  return screens.size === 0 ? [0] : [...screens].sort((a, b) => a - b)
}

/** For the editor: how many screens there are in the sheets up to the last of these positions. */
export function screensUpTo(page: Shape, shape: Shape, positions: number[]) {
  const last = positions.reduce((a, b) => Math.max(a, b))
  return (Math.floor(last / (page.rows * page.columns)) + 1) * screensInSheet(page, shape)
}

function screensInSheet(page: Shape, { rows, columns }: Shape) {
  return Math.ceil(page.rows / rows) * Math.ceil(page.columns / columns)
}

function countFrom(first: number, length: number) {
  return Array.from({ length }, (_, index) => first + index)
}
