import Undo2 from 'lucide-react-native/icons/undo-2'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useLook } from '@/components/ui/use-look'
import type { Feedback } from '@/lib/access/drivers/driver'
import { boundsOf, type Rect, sameRect } from '@/lib/access/geometry'
import { accessStore } from '@/lib/stores/access'
import { useActions, useSetting } from '@/lib/use-app'
import type { Point } from '@/lib/utils/point'
import { AnimatedCircle, CORNER, shownAt } from './overlay-parts'

const RING_SIDE = 52
const RING_RADIUS = 21
const RING_LENGTH = 2 * Math.PI * RING_RADIUS
const UNLIT = { x: 0, y: 0, width: 0, height: 0, look: null }

/** The cursor, the dwell ring and the highlight. They move on shared values, with no render. */
export function Overlay() {
  const { t } = useTranslation('access')
  const { onFeedback } = useActions(accessStore)
  const { colours, tablet } = useLook()
  const [cursorSize] = useSetting('cursorSize')
  const lit = useSharedValue<Rect & { look: Feedback['look'] | null }>(UNLIT)
  const cursor = useSharedValue<Point | null>(null)
  const progress = useSharedValue(0)

  useEffect(() => {
    let shown = lit.get()
    return onFeedback((feedback) => {
      const rects = feedback.lit.map(({ rect }) => rect)
      const next = rects.length > 0 ? { ...boundsOf(rects), look: feedback.look } : UNLIT
      if (next.look !== shown.look || !sameRect(next, shown)) lit.set((shown = next))
      cursor.set(feedback.cursor)
      progress.set(feedback.progress)
    })
  }, [onFeedback, lit, cursor, progress])

  const hoverStyle = useAnimatedStyle(() => placeAt(lit.get(), lit.get().look === 'hover'))
  const scanStyle = useAnimatedStyle(() =>
    placeAt(lit.get(), lit.get().look === 'scan' || lit.get().look === 'exit')
  )
  const exitStyle = useAnimatedStyle(() => placeAt(lit.get(), lit.get().look === 'exit'))
  const ringStyle = useAnimatedStyle(() => placeAt(lit.get(), progress.get() > 0))
  const cursorStyle = useAnimatedStyle(() => {
    const { x, y } = cursor.get() ?? UNLIT
    return shownAt(x - cursorSize / 2, y - cursorSize / 2, cursor.get() !== null)
  })
  const ringFill = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }))
  const ring = { cx: RING_SIDE / 2, cy: RING_SIDE / 2, r: RING_RADIUS, fill: 'none' }

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View testID="hover-highlight" style={[CORNER, hoverStyle]}>
        <View className="absolute -inset-0.5 rounded-[14px] border-[3px] border-accent" />
      </Animated.View>
      <Animated.View testID="row-exit" style={[CORNER, exitStyle]}>
        <View className="flex-1 flex-row flex-wrap content-center items-center justify-center gap-2 overflow-hidden rounded-xl bg-ink opacity-95">
          <Icon shape={Undo2} tone="page" size={tablet ? 32 : 22} />
          <Text variant={tablet ? 'title' : 'heading'} tone="page" className="text-center">
            {t('leaveRow')}
          </Text>
        </View>
      </Animated.View>
      <Animated.View testID="scan-highlight" style={[CORNER, scanStyle]}>
        <View className="absolute -inset-1.5 rounded-[18px] border-[3px] border-halo" />
        <View className="absolute -inset-[3px] rounded-[15px] border-4 border-ink" />
      </Animated.View>
      <Animated.View testID="dwell-ring" style={[CORNER, ringStyle]}>
        <View className="flex-1 items-center justify-center">
          <View className="-rotate-90">
            <Svg width={RING_SIDE} height={RING_SIDE}>
              <Circle {...ring} stroke={colours.card} strokeWidth={9} opacity={0.85} />
              <Circle {...ring} stroke={colours.accent} strokeWidth={5} opacity={0.2} />
              <AnimatedCircle
                {...ring}
                stroke={colours.accent}
                strokeWidth={5}
                strokeDasharray={RING_LENGTH}
                animatedProps={ringFill}
              />
            </Svg>
          </View>
        </View>
      </Animated.View>
      <Animated.View testID="cursor" style={[CORNER, cursorStyle]}>
        <View
          className="rounded-full border-[3px] border-card bg-ink"
          style={{ width: cursorSize, height: cursorSize }}
        />
      </Animated.View>
    </View>
  )
}

function placeAt({ x, y, width, height }: Rect, shown: boolean) {
  'worklet'
  return { width, height, ...shownAt(x, y, shown) }
}
