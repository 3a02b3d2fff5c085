import type { Size } from '@/lib/access/scene'
import { clamp } from '@/lib/utils/numbers'
import { CLOSE_LINE_HEIGHT, type TextBox } from '@/lib/utils/text-fit'
import { fitLabel } from './fit-label'

/** At each side of the face. */
export const MARGIN = 3
const MOST_GROWTH = 1.8
const LEAST_SIZE_BESIDE = 13

type FaceSizes = {
  /** The least height of a control. */
  target: number
  /** Zero where there is none. */
  icon: number
  text: number
  /** The text's size under the icon of a small button. */
  caption: number
}

/** How much larger than usual the words and icons of a large control are drawn. */
export function growthIn({ width, height }: Size, target: number) {
  return clamp(Math.sqrt(Math.min(height, width * 0.85) / (target * 1.35)), 1, MOST_GROWTH)
}

/**
 * Unless `stacked` says otherwise, the button's shape decides whether the icon goes above the label,
 * so that equal buttons in a row look alike.
 */
export function layOutFace(label: string, box: Size, sizes: FaceSizes, stacked?: boolean) {
  const { target, icon } = sizes
  const { height } = box
  const growth = growthIn(box, target)
  const isNarrow = box.width < 1.8 * target
  const isTall = height > 1.6 * target && box.width < 3 * height
  const width = isNarrow ? box.width : box.width - 6 * growth ** 2
  const largest = sizes.text * growth

  if (!icon || !(stacked ?? (isNarrow || isTall))) {
    const iconSize = Math.round(icon * growth)
    const gap = Math.round(iconSize / 3)
    const room = { width: icon ? width - iconSize - gap : width, height, lines: icon ? 2 : 3 }
    const text = inFewLines(label, room, largest)
    if (!icon || text.size >= LEAST_SIZE_BESIDE) return { ...text, stacked: false, iconSize, gap }
  }

  const iconSize = Math.round(icon * growth ** 2)
  const room = { width, height: height - iconSize - 1, lines: 2, lineHeight: CLOSE_LINE_HEIGHT }
  const text = inFewLines(label, room, Math.min(largest, sizes.caption * growth ** 2))
  const gap = Math.floor(clamp((room.height - text.height) / 6, 0, iconSize / 4))
  return { ...text, stacked: true, iconSize, gap }
}

/** One line is worth a slightly smaller size. */
function inFewLines(label: string, box: TextBox, largest: number) {
  const room = { ...box, spare: 2 * MARGIN }
  const wrapped = fitLabel(label, room, largest)
  if (wrapped.height === wrapped.lineHeight) return wrapped
  const oneLine = fitLabel(label, { ...room, lines: 1 }, largest)
  return oneLine.fits && oneLine.size >= 0.85 * wrapped.size ? oneLine : wrapped
}
