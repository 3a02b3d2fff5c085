import { fittingSize, linesIn, type TextBox, wrapLines } from '@/lib/utils/text-fit'

const LEAST_SIZE = 16
/** More than any message bar can show, so that a long message costs no more than a short one. */
const REACH = 800

/** As much of a message as fits a box: in smaller type first, then only the lines up to the caret. */
export function visiblePart(
  message: { text: string; caret: number },
  box: TextBox,
  largest: number
) {
  const offset = Math.max(0, message.caret - REACH)
  const text = message.text.slice(offset, message.caret + REACH)
  const caret = message.caret - offset
  const size = fittingSize(text, box, largest, LEAST_SIZE)
  const room = Math.max(1, linesIn(box, size))
  const ellipsisEms = size === LEAST_SIZE ? 1 : 0

  const starts = [0]
  for (const line of wrapLines(text, box.width / size - ellipsisEms)) {
    starts.push(starts[starts.length - 1] + line.length)
  }
  const caretLine = Math.max(
    0,
    starts.findLastIndex((start) => start < caret)
  )
  const firstLine = Math.max(0, caretLine - room + 1)
  const [from, to = text.length] = [starts[firstLine], starts[firstLine + room]]

  return {
    size,
    before: (offset + from > 0 ? '…' : '') + text.slice(from, caret),
    after: text.slice(caret, to) + (offset + to < message.text.length ? '…' : ''),
  }
}
