import type { Size } from '@/lib/access/scene'
import type { ScreenShape } from '@/lib/theme'

/**
 * - `steady`: a cell's place never depends on how many there are, so that it can be learned.
 * - `filling`: a few cells grow to use a tablet's page.
 * - Otherwise a few cells only grow a little taller.
 */
export type Sizing = 'steady' | 'filling'

type Contents = { count: number; cell: Size; sizing?: Sizing; hasFooter: boolean }

const TABLET_SCALE = 1.25
const FILLING_SCALES = [2.25, 2, 1.75, 1.5]
const MOST_STRETCH = 1.5

/** How a `Pager` divides its area. `cell` is the least size of one on a phone. */
export function pageGrid(
  area: Size,
  { count, cell, sizing, hasFooter }: Contents,
  { gutter, target, tablet, textScale }: ScreenShape & { textScale: number }
) {
  const fit = (room: number, side: number) =>
    Math.max(1, Math.floor((room + gutter) / (side + gutter)))
  const share = (room: number, parts: number) => (room + gutter) / parts - gutter
  const steady = sizing === 'steady'

  function gridAt(scale: number) {
    const leastHeight = cell.height * scale * textScale
    const columns = fit(area.width, cell.width * scale)
    const hasControls = steady || hasFooter || count > columns * fit(area.height, leastHeight)
    const room = hasControls ? area.height - target - gutter : area.height
    const rows = fit(room, leastHeight)
    const rowsInUse = steady ? rows : Math.min(rows, Math.ceil(count / columns))
    return {
      places: rows * columns,
      size: {
        // A little under its share, so that rounding never wraps a row early.
        width: Math.floor(share(area.width, columns) * 4 - 1) / 4,
        height: Math.min(share(room, rowsInUse), leastHeight * MOST_STRETCH),
      },
    }
  }

  const larger = tablet && sizing === 'filling' ? FILLING_SCALES.map(gridAt) : []
  return larger.find(({ places }) => places >= count) ?? gridAt(tablet ? TABLET_SCALE : 1)
}
