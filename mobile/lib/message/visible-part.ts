import { charactersOf } from '@/lib/utils/characters'
import { fittingSize, linesIn, type TextBox, widthInEms, wrapLines } from '@/lib/utils/text-fit'
import { wordStart } from './caret'

const LEAST_SIZE = 16
/** More than any message bar can show, so that a long message costs no more than a short one. */
const REACH = 800
export const ELLIPSIS = '…'
/** A tap this near the end of the line, in ems, is on its ellipsis. */
const ELLIPSIS_REACH = 1.4

/** `earlier` and `later` are where the ellipsis at that end leads, if the line has one. */
export type Line = { text: string; start: number; earlier?: number; later?: number }

/**
 * As much of a message as fits a box: in smaller type first, then only some lines. Those that began
 * at `shownFrom` stay for as long as they hold the caret.
 */
export function visiblePart(
  message: { text: string; caret: number },
  box: TextBox,
  largest: number,
  shownFrom = 0
) {
  const offset = Math.max(0, message.caret - REACH)
  const text = message.text.slice(offset, message.caret + REACH)
  const size = fittingSize(text, box, largest, LEAST_SIZE)
  const room = Math.max(1, linesIn(box, size))
  const ellipsisEms = size > LEAST_SIZE ? 0 : room > 1 ? 1 : 2

  // Wrapping starts afresh at the first line on show, so that those lines keep their breaks.
  const seam = shownFrom - offset
  const halves = /^\s\S/.test(text.substring(seam - 1, seam + 1))
    ? [text.slice(0, seam), text.slice(seam)]
    : [text]
  let end = offset
  const all = halves
    .flatMap((half) => wrapLines(half, box.width / size - ellipsisEms))
    .concat(text.endsWith('\n') ? '' : [])
    .map((line): Line => ({ text: line, start: (end += line.length) - line.length }))
  const lineOf = (index: number) => all.findLastIndex(({ start }) => start <= index)
  const [caretLine, kept] = [lineOf(message.caret), lineOf(shownFrom)]
  const stays = kept >= 0 && kept <= caretLine && caretLine < kept + room
  const first = Math.max(0, stays ? Math.min(kept, all.length - room) : caretLine - room + 1)

  const lines = all.slice(first, first + room)
  if (first > 0) lines[0].earlier = all[first - 1].start + wordStart(all[first - 1].text)
  lines[lines.length - 1].later = all.slice(first + room, first + 2 * room).at(-1)?.start
  return { size, lines, caretLine: caretLine - first }
}

/**
 * Where a tap puts the caret, from how far along the line it fell. No platform tells where a character
 * was drawn, so the line's width is shared out by estimate.
 */
export function caretAlong(line: Line, share: number, textLength: number) {
  const { text, start, earlier, later } = line
  const [lead, trail] = [earlier, later].map((to) => (to === undefined ? 0 : widthInEms(ELLIPSIS)))
  const width = lead + widthInEms(text.replace('\n', ' ')) + trail
  if (earlier !== undefined && share * width < ELLIPSIS_REACH) return earlier
  if (later !== undefined && (1 - share) * width < ELLIPSIS_REACH) return later

  let [caret, left] = [start, share * width - lead]
  // Past a line's last space the caret would be drawn on the next line.
  for (const character of charactersOf(start + text.length < textLength ? text.trimEnd() : text)) {
    const ems = widthInEms(character)
    if (left < ems / 2) break
    left -= ems
    caret += character.length
  }
  return caret
}
