import { paginate } from './paginate'
import { LINE_HEIGHT, wrapLines } from './text-fit'

type Said = { text: string; note?: string; action?: unknown }

export type ChatMetrics = {
  height: number
  gap: number
  /** What a bubble's padding and border add to its text, down the page. */
  frame: number
  textSize: number
  noteSize: number
  actionHeight: number
  textWidth: number
}

/** A whole message, or as much of it as a page holds. Its note and action go with the last part. */
export type Bubble<Message> = { message: Message; text: string; last: boolean; height: number }

/** Pages are filled from the newest message back, so the last page is never nearly empty. */
export function pageChat<Message extends Said>(messages: Message[], metrics: ChatMetrics) {
  const newestFirst = messages.flatMap((message) => cutToPages(message, metrics)).reverse()
  const heights = newestFirst.map(({ height }) => height)
  const pages: Bubble<Message>[][] = []
  paginate(heights, metrics.height, metrics.gap).forEach((page, index) =>
    (pages[page] ??= []).unshift(newestFirst[index])
  )
  return pages.reverse()
}

function cutToPages<Message extends Said>(message: Message, metrics: ChatMetrics) {
  const { height, frame, textWidth, textSize, noteSize, actionHeight } = metrics
  const lines = wrapLines(message.text, textWidth / textSize)
  const noteLines = message.note ? wrapLines(message.note, textWidth / noteSize).length : 0
  const around = frame + noteLines * noteSize * LINE_HEIGHT
  const lineHeight = textSize * LINE_HEIGHT
  const parts = Math.ceil(lines.length / Math.max(1, Math.floor((height - around) / lineHeight)))
  const startOf = (part: number) => Math.ceil((part * lines.length) / parts)

  return Array.from({ length: parts }, (_, part): Bubble<Message> => {
    const own = lines.slice(startOf(part), startOf(part + 1))
    return {
      message,
      text: own.join('').trim(),
      last: part === parts - 1,
      height: Math.max(own.length * lineHeight + around, message.action ? actionHeight : 0),
    }
  })
}
