import { SYMBOL_LIMITS } from '@/lib/symbols/tile'
import { Refusal } from '@/lib/transfer/archive/refusal'
import type { Board, BoardButton } from './format'

/** Some converters write a grid of one cell for a list, which would show one button a screen. */
const MOST_SHEETS = 4

/** Buttons keep their cells. Any that the grid leaves out follow on a further sheet. */
export function layOut(
  { grid: stated, buttons, ext_glancewell_rows: sheetRows }: Board,
  name: string
) {
  const grid = buttons.length > MOST_SHEETS * countCells(stated) ? null : stated
  const order = grid?.order ?? []
  const widest = order.reduce((most, row) => Math.max(most, usedWidth(row)), grid?.columns ?? 0)
  const square = Math.min(SYMBOL_LIMITS.side, Math.ceil(Math.sqrt(buttons.length)))
  const columns = widest || square || 1
  const rows = Math.max(grid?.rows ?? 0, order.length) || Math.ceil(buttons.length / columns) || 1

  const byId = new Map([...buttons].reverse().map((button) => [button.id, button]))
  const cells = order.flatMap((ids, row) =>
    ids.flatMap((id, column) => {
      const button = id ? byId.get(id) : undefined
      return button ? [{ button, position: row * columns + column }] : []
    })
  )
  const placed = new Set(cells.map(({ button }) => button))
  let free = cells.length > 0 ? rows * columns : 0
  for (const button of buttons.filter((each) => !placed.has(each)).sort(inReadingOrder)) {
    cells.push({ button, position: free++ })
  }

  const { side, position } = SYMBOL_LIMITS
  if (columns > side || free > position + 1) {
    throw new Refusal('boardTooLarge', { name, columns: side, cells: position + 1 })
  }
  return { rows: Math.min(sheetRows || rows, side), columns, cells }
}

function countCells(grid: Board['grid']) {
  return grid ? Math.max(grid.rows * grid.columns, grid.order?.flat().length ?? 0, grid.columns) : 0
}

function usedWidth(row: unknown[]) {
  return row.map(Boolean).lastIndexOf(true) + 1
}

function inReadingOrder(a: BoardButton, b: BoardButton) {
  return a.top - b.top || a.left - b.left
}
