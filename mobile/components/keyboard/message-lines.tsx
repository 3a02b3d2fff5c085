import { Fragment, type Ref, useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'
import { rectOf } from '@/components/access/rect-of'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { useLook } from '@/components/ui/use-look'
import { centreOf, nearest } from '@/lib/access/geometry'
import { wordInHand } from '@/lib/message/correcting'
import type { Message } from '@/lib/message/message'
import { caretAlong, ELLIPSIS, type Line, visiblePart } from '@/lib/message/visible-part'
import type { PlacedWord } from '@/lib/message/words'
import { isRightToLeft } from '@/lib/symbols/message-strip'
import { cn } from '@/lib/utils/cn'
import type { Point } from '@/lib/utils/point'

/** The place in the text that is drawn nearest to a point on the screen. */
export type FindCaret = (point: Point) => number | undefined

type MessageLinesProps = { message: Message; doubts?: PlacedWord[]; ref: Ref<FindCaret> }

/** Each line is a view of its own, since a phone can measure a view but no part of a text. */
export function MessageLines({ message, doubts = [], ref }: MessageLinesProps) {
  const { tablet, textScale } = useLook()
  const [box, measured] = useBox()
  const [shownFrom, setShownFrom] = useState(0)
  const views = useRef<(View | null)[]>([])
  const part =
    box && visiblePart(message, box, Math.round((tablet ? 38 : 24) * textScale), shownFrom)
  if (part && part.lines[0].start !== shownFrom) setShownFrom(part.lines[0].start)
  const side = isRightToLeft(message.text) ? 'items-end' : 'items-start'

  useImperativeHandle(ref, () => ({ x, y }: Point) => {
    const drawn = (part?.lines ?? []).flatMap((line, at) => {
      const rect = rectOf(views.current[at])
      return rect ? { line, rect } : []
    })
    const hit = nearest(drawn, ({ rect }) => Math.abs(centreOf(rect).y - y))
    if (!hit) return undefined
    const share = (x - hit.rect.x) / (hit.rect.width || 1)
    return caretAlong(
      hit.line,
      isRightToLeft(hit.line.text) ? 1 - share : share,
      message.text.length
    )
  })

  return (
    <View {...measured} className={cn('flex-1 justify-center', side)}>
      {part?.lines.map((line, at) => (
        <View
          key={at}
          ref={(view) => void (views.current[at] = view)}
          collapsable={false}
          className="max-w-full">
          <MarkedLine
            line={line}
            size={part.size}
            caret={at === part.caretLine ? message.caret : undefined}
            doubts={doubts}
            inHand={wordInHand(message)}
          />
        </View>
      ))}
    </View>
  )
}

type MarkedLineProps = {
  line: Line
  size: number
  caret?: number
  doubts: PlacedWord[]
  inHand?: PlacedWord
}

function MarkedLine({ line, size, caret, doubts, inHand }: MarkedLineProps) {
  const { colours } = useLook()
  const { text, start, earlier, later } = line
  const end = start + text.length
  const marked = [...(inHand ? [inHand] : []), ...doubts]
  const cuts = [
    ...new Set([start, end, caret ?? end, ...marked.flatMap((word) => [word.start, word.end])]),
  ]
    .filter((cut) => start <= cut && cut <= end)
    .sort((a, b) => a - b)

  function piece(from: number, to = end) {
    const letters = text.slice(from - start, to - start).replace('\n', ' ')
    const word = marked.find((one) => one.start <= from && from < one.end)
    if (!word || !letters) return letters
    const isInHand = word === inHand
    return (
      <Text
        testID={isInHand ? 'word-in-hand' : 'doubtful-word'}
        variant="label"
        size={size}
        tone={isInHand ? 'accent' : 'ink'}
        style={{
          textDecorationLine: 'underline',
          textDecorationStyle: isInHand ? 'solid' : 'dotted',
          textDecorationColor: colours[isInHand ? 'accent' : 'alert'],
          backgroundColor: isInHand ? colours['accent-tint'] : undefined,
        }}>
        {letters}
      </Text>
    )
  }

  return (
    <Text variant="label" size={size}>
      {earlier !== undefined && ELLIPSIS}
      {cuts.map((cut, at) => (
        <Fragment key={at}>
          {cut === caret && (
            <View className="w-0.5 translate-y-1 bg-accent" style={{ height: size * 0.95 }} />
          )}
          {piece(cut, cuts[at + 1])}
        </Fragment>
      ))}
      {later !== undefined && ELLIPSIS}
    </Text>
  )
}
