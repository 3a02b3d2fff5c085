import { type Ref, useImperativeHandle, useRef } from 'react'
import { View, type ViewStyle } from 'react-native'
import { rectOf } from '@/components/access/rect-of'
import type { FindCaret } from '@/components/keyboard/message-lines'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import { centreOf, distanceTo, nearest } from '@/lib/access/geometry'
import type { Message } from '@/lib/message/message'
import { symbolStore } from '@/lib/stores/symbols'
import { illustrate, type Segment } from '@/lib/symbols/illustrate'
import { directionRuns, fitAround, isRightToLeft, SEGMENT_GAP } from '@/lib/symbols/message-strip'
import { useAppStore } from '@/lib/use-app'
import { cn } from '@/lib/utils/cn'
import type { Point } from '@/lib/utils/point'
import { SymbolPicture } from './symbol-picture'

const MORE_THAN_EVER_FITS = 600

export function IllustratedMessage({ message, ref }: { message: Message; ref: Ref<FindCaret> }) {
  const { text, caret } = message
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const [box, measured] = useBox()
  const views = useRef(new Map<number, View | null>())
  const near = { ...message, text: text.slice(0, caret + MORE_THAN_EVER_FITS) }
  const segments = illustrate(near, vocabulary, Math.max(0, caret - MORE_THAN_EVER_FITS))
  const fit = box && fitAround(segments, caret, box)
  const afterCaret = segments.find(({ start }) => start >= caret)
  const rightToLeft = isRightToLeft(text) ?? false

  // The caret goes between two pictures, so that a tile never lands inside another's words.
  useImperativeHandle(ref, () => (point: Point) => {
    const drawn = segments.flatMap((segment, at) => {
      const rect = rectOf(views.current.get(segment.start) ?? null)
      return rect ? { ...segment, rect, end: segments.at(at + 1)?.start ?? text.length } : []
    })
    const level = drawn.filter(({ rect }) => distanceTo(rect, { ...point, x: rect.x }) === 0)
    const hit = nearest(level.length > 0 ? level : drawn, ({ rect }) => distanceTo(rect, point))
    if (!hit) return undefined
    const onTheLeft = point.x < centreOf(hit.rect).x
    return onTheLeft === Boolean(isRightToLeft(hit.text)) ? hit.end : hit.start
  })

  return (
    <View {...measured} className="flex-1 justify-center">
      {fit?.lines.map((line, index) => (
        <View key={index} style={flowing(rightToLeft)}>
          {fit.cut && index === 0 && <Text size={fit.textSize}>…</Text>}
          {directionRuns(line, rightToLeft).map((run, place) => (
            <View key={place} className="shrink" style={flowing(run.rightToLeft)}>
              {run.segments.map((segment) => (
                <PicturedWords
                  key={segment.start}
                  ref={(view) => void views.current.set(segment.start, view)}
                  hasCaret={segment === afterCaret}
                  {...segment}
                  {...fit}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

type PicturedWordsProps = Segment & {
  pictureSize: number
  textSize: number
  /** The caret stands in front of it. At the end of the message none is drawn. */
  hasCaret: boolean
  ref: Ref<View>
}

function PicturedWords({ ref, ...props }: PicturedWordsProps) {
  const { text, picture, joined, pictureSize, textSize, hasCaret } = props
  return (
    <View ref={ref} collapsable={false} className="shrink items-center">
      {hasCaret && (
        <View
          className={cn(
            'absolute inset-y-0.5 z-10 w-0.5 bg-accent',
            isRightToLeft(text) ? 'right-0' : 'left-0'
          )}
        />
      )}
      <View className="flex-row" style={{ height: pictureSize }}>
        {picture && <SymbolPicture picture={picture} size={pictureSize} />}
        {joined && <SymbolPicture picture={joined} size={pictureSize} />}
      </View>
      <Text variant="label" size={textSize} numberOfLines={1}>
        {`${text} `}
      </Text>
    </View>
  )
}

function flowing(rightToLeft: boolean): ViewStyle {
  return {
    flexDirection: rightToLeft ? 'row-reverse' : 'row',
    alignItems: 'flex-end',
    gap: SEGMENT_GAP,
  }
}
