import type { Size } from '@/lib/access/scene'
import { CLOSE_LINE_HEIGHT, LEAST_TEXT_SIZE } from '@/lib/utils/text-fit'
import { fitLabel } from './fit-label'

const INSET = 6
const TWO_LINES = Math.ceil(2 * LEAST_TEXT_SIZE * CLOSE_LINE_HEIGHT)

/** The label is fitted first, and the picture has the rest. */
export function layOutSymbol(
  label: string,
  pictured: boolean,
  cell: Size,
  { tablet, textScale }: { tablet: boolean; textScale: number }
) {
  const [width, height] = [cell.width - INSET, cell.height - INSET]
  const beside = pictured && width > 2.4 * height
  const room = {
    width: beside ? width - height - INSET : width,
    spare: INSET / 2,
    height: pictured && !beside ? Math.max(TWO_LINES, height * 0.4) : height,
    lineHeight: CLOSE_LINE_HEIGHT,
  }
  const usual = (pictured ? 13 : 17) + (tablet ? 3 : 0)
  const largest = Math.max(usual, Math.min(width, height) / (beside ? 3.4 : 6)) * textScale
  const text = label ? fitLabel(label, room, largest) : null
  const below = text ? text.height + text.size / 8 : 0
  return {
    beside,
    text,
    pictureSize: Math.floor(beside ? height : Math.min(width, height - below)),
  }
}
