import type { Size } from '@/lib/access/scene'
import { screenShape } from '@/lib/theme'

const KEY_WIDTH = { upright: 112, sideways: 88 }
const MOST_OF_THE_WIDTH = 0.55
/** Between the zones for the eyes, the row is much narrower than the screen. */
const MOST_OF_THE_ROW = 0.65

/** A tablet's quick replies stand beside the message, where they take no height from the letters. */
export function replyStripShape(keys: number, { width, height }: Size, rowWidth = width) {
  const { gutter, target } = screenShape(width, height)
  const upright = height > width
  const rows = upright && keys > 1 ? 2 : 1
  const columns = Math.ceil(keys / rows)
  const pitch = Math.min(
    KEY_WIDTH[upright ? 'upright' : 'sideways'] + gutter,
    Math.floor(Math.min(width * MOST_OF_THE_WIDTH, rowWidth * MOST_OF_THE_ROW) / columns)
  )
  return {
    rows,
    columns,
    keyWidth: pitch - gutter,
    width: columns * pitch - gutter,
    leastHeight: rows * (target + gutter) - gutter,
  }
}
