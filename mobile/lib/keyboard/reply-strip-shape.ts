import type { Size } from '@/lib/access/scene'
import { screenShape } from '@/lib/theme'

const KEY_WIDTH = { upright: 112, sideways: 88 }
const MOST_OF_THE_WIDTH = 0.55

/** A tablet's quick replies stand beside the message, where they take no height from the letters. */
export function replyStripShape(keys: number, { width, height }: Size) {
  const { gutter, target } = screenShape(width, height)
  const upright = height > width
  const rows = upright && keys > 1 ? 2 : 1
  const columns = Math.ceil(keys / rows)
  const pitch = Math.min(
    KEY_WIDTH[upright ? 'upright' : 'sideways'] + gutter,
    Math.floor((width * MOST_OF_THE_WIDTH) / columns)
  )
  return {
    rows,
    columns,
    keyWidth: pitch - gutter,
    width: columns * pitch - gutter,
    leastHeight: rows * (target + gutter) - gutter,
  }
}
