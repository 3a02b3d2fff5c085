import { LINE_HEIGHT, widthInEms } from '@/lib/utils/text-fit'
import type { Segment } from './illustrate'
import type { Area } from './screens'

export const SEGMENT_GAP = 8

const LINE_HEIGHTS = [120, 96, 80, 68, 58, 50, 44, 38]
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/

/** As large as still shows every segment. When even the least size is too large, the oldest go. */
function fitSegments(segments: Segment[], area: Area) {
  const fits = LINE_HEIGHTS.map((height) => fitAt(Math.min(height, area.height), segments, area))
  return fits.find(({ cut }) => !cut) ?? fits[fits.length - 1]
}

/** The same, but the newest go too if that is needed to show both sides of the caret. */
export function fitAround(segments: Segment[], caret: number, area: Area) {
  const fit = fitSegments(segments, area)
  if (!fit.cut || fit.lines[0][0].start < caret) return fit
  const next = segments.findIndex(({ start }) => start >= caret)
  return fitSegments(segments.slice(0, Math.max(next + 1, fit.lines.flat().length - 1)), area)
}

function fitAt(lineHeight: number, segments: Segment[], { width, height }: Area) {
  const textSize = Math.max(12, Math.round(lineHeight / 4.6))
  const pictureSize = Math.floor(lineHeight - textSize * LINE_HEIGHT)
  const widthOf = ({ text, picture, joined }: Segment) =>
    Math.max(widthInEms(text) * textSize, picture ? pictureSize * (joined ? 2 : 1) : 0) +
    SEGMENT_GAP

  function wrap(inOrder: Segment[]) {
    const lines: Segment[][] = []
    let left = 0
    for (const segment of inOrder) {
      if (widthOf(segment) > left) {
        lines.push([])
        // Room is kept for the mark that stands for older words.
        left = width - textSize
      }
      lines[lines.length - 1].push(segment)
      left -= widthOf(segment)
    }
    return lines
  }

  const mostLines = Math.floor(height / lineHeight)
  const whole = wrap(segments)
  if (whole.length <= mostLines) return { lines: whole, textSize, pictureSize, cut: false }
  const newest = wrap([...segments].reverse()).slice(0, mostLines)
  return { lines: newest.reverse().map((line) => line.reverse()), textSize, pictureSize, cut: true }
}

/** Whether the first letter is of a script such as Hebrew or Arabic. Undefined with no letter. */
export function isRightToLeft(text: string) {
  const letter = /\p{L}/u.exec(text)?.[0]
  return letter === undefined ? undefined : RIGHT_TO_LEFT.test(letter)
}

/** A line parted wherever the direction of writing changes. A number goes with the word before it. */
export function directionRuns(line: Segment[], lineRightToLeft: boolean) {
  const runs: { rightToLeft: boolean; segments: Segment[] }[] = []
  for (const segment of line) {
    const run = runs.at(-1)
    const rightToLeft = isRightToLeft(segment.text) ?? run?.rightToLeft ?? lineRightToLeft
    if (run?.rightToLeft === rightToLeft) run.segments.push(segment)
    else runs.push({ rightToLeft, segments: [segment] })
  }
  return runs
}
