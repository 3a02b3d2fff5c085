import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useBox } from '@/components/ui/use-box'
import type { Message } from '@/lib/message/message'
import { symbolStore } from '@/lib/stores/symbols'
import { illustrate } from '@/lib/symbols/illustrate'
import { fitSegments, SEGMENT_GAP } from '@/lib/symbols/message-strip'
import { useAppStore } from '@/lib/use-app'
import { SymbolPicture } from './symbol-picture'

const MORE_THAN_EVER_FITS = 600

export function IllustratedMessage({ message }: { message: Message }) {
  const vocabulary = useAppStore(symbolStore, (symbols) => symbols.vocabulary)
  const [box, measured] = useBox()
  const from = Math.max(0, message.text.length - MORE_THAN_EVER_FITS)
  const fit = box && fitSegments(illustrate(message, vocabulary, from), box)

  return (
    <View {...measured} className="flex-1 justify-center">
      {fit?.lines.map((line, index) => (
        <View key={index} className="flex-row items-end" style={{ gap: SEGMENT_GAP }}>
          {fit.cut && index === 0 && <Text size={fit.textSize}>…</Text>}
          {line.map((segment) => (
            <View key={segment.start} className="shrink items-center">
              <View style={{ height: fit.pictureSize }}>
                {segment.picture && (
                  <SymbolPicture picture={segment.picture} size={fit.pictureSize} />
                )}
              </View>
              <Text variant="label" size={fit.textSize} numberOfLines={1}>
                {`${segment.text} `}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
