import { View } from 'react-native'
import Svg, { Circle, Polyline } from 'react-native-svg'
import { useStore } from 'zustand'
import { useLook } from '@/components/ui/use-look'
import type { Size } from '@/lib/access/scene'
import { clamp } from '@/lib/utils/numbers'
import type { Keyboard } from './use-keyboard'

/** The path of the word so far, faint enough for the letters under it to be read. */
export function TraceLine({ keyboard, box }: { keyboard: Keyboard; box: Size }) {
  const { colours, tablet } = useLook()
  const turns = useStore(keyboard.tracing, ({ trace }) => trace.turns)
  if (turns.length === 0) return null

  const radius = tablet ? 18 : 11
  const along = (share: number, side: number) => clamp(share * side, radius, side - radius)
  const points = turns.map(({ place }) => [along(place.x, box.width), along(place.y, box.height)])

  return (
    <View
      aria-hidden
      testID="trace-line"
      className="pointer-events-none absolute inset-0 overflow-hidden opacity-30">
      <Svg width={box.width} height={box.height}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colours.accent}
          strokeWidth={radius / 2}
          strokeLinejoin="round"
        />
        {points.map(([x, y], at) => (
          <Circle key={at} cx={x} cy={y} r={radius} fill={colours.accent} />
        ))}
      </Svg>
    </View>
  )
}
