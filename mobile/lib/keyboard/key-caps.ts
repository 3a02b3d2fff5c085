import type { Size } from '@/lib/access/scene'
import type { ScreenShape } from '@/lib/theme'
import { LINE_HEIGHT, widthInEms } from '@/lib/utils/text-fit'
import type { KeySpec } from './layouts'

/** The part of a key that is drawn. All of its cell selects it. */
export type Cap = Size & { letterSize: number }

/** In widths of the page's narrowest key. Any taller, and it looks like a slot. */
const TALLEST = 1.9
const LARGEST_LETTER = 84

export const keyGap = (tablet: boolean) => (tablet ? 8 : 4)

/** A cap for each key. All have one height and one size of letter, which grows with the keys. */
export function capsFor(
  rows: KeySpec[][],
  box: Size,
  { tablet, gutter, textScale }: ScreenShape & { textScale: number }
): Cap[][] {
  const widths = rows.map((row) => {
    const units = row.reduce((sum, { width }) => sum + width, 0)
    const room = box.width - keyGap(tablet) * (row.length - 1)
    return row.map(({ width }) => (room * width) / units)
  })
  const narrowest = Math.min(...widths.flat())
  const rowHeight = (box.height + gutter) / rows.length - gutter
  const height = Math.min(rowHeight, TALLEST * narrowest)
  const usual = Math.min(narrowest / 2 + 9, height * 0.56, LARGEST_LETTER)
  const letterSize = Math.floor(
    Math.min(usual * textScale, (narrowest - 4) / widthInEms('W'), (height - 4) / LINE_HEIGHT)
  )
  return widths.map((row) => row.map((width) => ({ width, height, letterSize })))
}
