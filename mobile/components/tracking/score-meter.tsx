import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { Section } from '@/components/ui/card'
import { useLook } from '@/components/ui/use-look'
import { trackingStore } from '@/lib/stores/tracking'
import type { Face } from '@/lib/tracking/face-frame'
import { useActions } from '@/lib/use-app'

type ScoreMeterProps = { label: string; marks: number[]; scoreOf(face: Face): number }

/** A live score from 0 to 1. It moves on a shared value, with no render. */
export function ScoreMeter({ label, marks, scoreOf }: ScoreMeterProps) {
  const { onFace } = useActions(trackingStore)
  const { colours } = useLook()
  const score = useSharedValue(0)
  useEffect(() => onFace((face) => score.set(face ? scoreOf(face) : 0)), [onFace, score, scoreOf])
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: score.get() }] }))

  return (
    <Section label={label}>
      <View
        aria-hidden
        className="h-6 overflow-hidden rounded-lg border border-edge bg-card tablet:h-8">
        <Animated.View
          testID="score-meter"
          style={[
            {
              flex: 1,
              marginVertical: 4,
              backgroundColor: colours.accent,
              transformOrigin: 'left',
            },
            fill,
          ]}
        />
        {marks.map((mark, index) => (
          <View
            key={index}
            className="absolute inset-y-0 w-[3px] bg-ink"
            style={{ left: `${mark * 100}%` }}
          />
        ))}
      </View>
    </Section>
  )
}
