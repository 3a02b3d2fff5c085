import type { Picture } from '@/lib/symbols/picture'
import { type Area, cellSize, type Shape, TILE_GAP } from '@/lib/symbols/screens'

/** On their sides, in points, as is every length in this folder. */
export const PAPERS = { a4: { width: 842, height: 595 }, letter: { width: 792, height: 612 } }
export type Paper = keyof typeof PAPERS

export const MARGIN = 28
export const HEADER = 30
export const FOOTER = 36

export type Box = Area & { x: number; y: number }

export type Cell = Box & {
  label?: string
  /** The label shrinks from this size until it fits. */
  textSize?: number
  picture?: Picture | null
  fill?: string
  ink?: string
  cutOut?: boolean
  opensPageId?: string | null
}

export type Sheet = { title: string; note: string; cells: Cell[]; pageId?: string }

/** What is left for the cells. */
export function boardArea(paper: Paper): Area {
  const { width, height } = PAPERS[paper]
  return { width: width - 2 * MARGIN, height: height - 2 * MARGIN - HEADER - FOOTER }
}

export function boxInGrid(
  area: Area & Partial<Box>,
  shape: Shape,
  row: number,
  column: number
): Box {
  const size = cellSize(area, shape)
  return {
    ...size,
    x: (area.x ?? 0) + column * (size.width + TILE_GAP),
    y: (area.y ?? 0) + row * (size.height + TILE_GAP),
  }
}
