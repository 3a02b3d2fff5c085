import { View, type ViewStyle } from 'react-native'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import type { Message } from '@/lib/message/message'
import { symbolStore } from '@/lib/stores/symbols'
import { illustrate, type Segment } from '@/lib/symbols/illustrate'
import { directionRuns, fitSegments, isRightToLeft, SEGMENT_GAP } from '@/lib/symbols/message-strip'
import { useAppStore } from '@/lib/use-app'
import { SymbolPicture } from './symbol-picture'

const MORE_THAN_EVER_FITS = 600

export function IllustratedMessage({ message }: { message: Message }) {
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const [box, measured] = useBox()
  const from = Math.max(0, message.text.length - MORE_THAN_EVER_FITS)
  const fit = box && fitSegments(illustrate(message, vocabulary, from), box)
  const rightToLeft = isRightToLeft(message.text) ?? false

  return (
    <View {...measured} className="flex-1 justify-center">
      {fit?.lines.map((line, index) => (
        <View key={index} style={flowing(rightToLeft)}>
          {fit.cut && index === 0 && <Text size={fit.textSize}>…</Text>}
          {directionRuns(line, rightToLeft).map((run, place) => (
            <View key={place} className="shrink" style={flowing(run.rightToLeft)}>
              {run.segments.map((segment) => (
                <PicturedWords key={segment.start} {...segment} {...fit} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

type PicturedWordsProps = Segment & { pictureSize: number; textSize: number }

function PicturedWords({ text, picture, joined, pictureSize, textSize }: PicturedWordsProps) {
  return (
    <View className="shrink items-center">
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
