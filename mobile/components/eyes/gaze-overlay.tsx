import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Circle } from 'react-native-svg'
import { AnimatedCircle, CORNER, shownAt } from '@/components/access/overlay-parts'
import { useLook } from '@/components/ui/use-look'
import type { ZoneLayout } from '@/lib/eyes/zones'
import { accessStore } from '@/lib/stores/access'
import { useActions } from '@/lib/use-app'
import type { Point } from '@/lib/utils/point'

const RING_WIDTH = 5
/** Faint and hollow, since eyes chase a sharp cursor and it must not hide what they read. */
const HALO_SIDE = 56

/** Where the eyes are, the zone that they dwell on and its ring. All move with no render. */
export function GazeOverlay({ layout: { cards } }: { layout: ZoneLayout }) {
  const { onFeedback } = useActions(accessStore)
  const { colours } = useLook()
  const { left, top } = useSafeAreaInsets()
  const point = useSharedValue<Point | null>(null)
  const zone = useSharedValue(-1)
  const progress = useSharedValue(0)
  const side = cards[0].badge.width + 2 * RING_WIDTH
  const radius = (side - RING_WIDTH) / 2
  const ringLength = 2 * Math.PI * radius

  useEffect(
    () =>
      onFeedback(({ gaze }) => {
        point.set(gaze?.point ?? null)
        zone.set(gaze?.zone ?? -1)
        progress.set(gaze?.progress ?? 0)
      }),
    [onFeedback, point, zone, progress]
  )

  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = (cards[zone.get()] ?? cards[0]).rect
    return { ...shownAt(x, y, zone.get() >= 0), width, height }
  })
  const ringStyle = useAnimatedStyle(() => {
    const { rect, badge } = cards[zone.get()] ?? cards[0]
    const inset = 1 - RING_WIDTH
    return shownAt(rect.x + badge.x + inset, rect.y + badge.y + inset, progress.get() > 0)
  })
  const ringFill = useAnimatedProps(() => ({ strokeDashoffset: ringLength * (1 - progress.get()) }))
  const haloStyle = useAnimatedStyle(() => {
    const at = point.get()
    return shownAt((at?.x ?? 0) - left - HALO_SIDE / 2, (at?.y ?? 0) - top - HALO_SIDE / 2, !!at)
  })

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View testID="zone-highlight" style={[CORNER, outlineStyle]}>
        <View className="absolute -inset-0.5 rounded-[18px] border-4 border-accent" />
      </Animated.View>
      <Animated.View testID="zone-ring" style={[CORNER, ringStyle]}>
        <View className="-rotate-90">
          <Svg width={side} height={side}>
            <AnimatedCircle
              {...{ cx: side / 2, cy: side / 2, r: radius, fill: 'none' }}
              stroke={colours.halo}
              strokeWidth={RING_WIDTH}
              strokeDasharray={ringLength}
              animatedProps={ringFill}
            />
          </Svg>
        </View>
      </Animated.View>
      <Animated.View testID="gaze" style={[CORNER, haloStyle]}>
        <Svg width={HALO_SIDE} height={HALO_SIDE}>
          <Circle
            {...{ cx: HALO_SIDE / 2, cy: HALO_SIDE / 2, r: HALO_SIDE / 2 - 2, strokeWidth: 2 }}
            fill={colours.accent}
            fillOpacity={0.07}
            stroke={colours.accent}
            strokeOpacity={0.4}
          />
        </Svg>
      </Animated.View>
    </View>
  )
}
