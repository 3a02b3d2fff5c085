import Animated from 'react-native-reanimated'
import { Circle } from 'react-native-svg'

export const AnimatedCircle = Animated.createAnimatedComponent(Circle)

/** Each part of an overlay starts at the top left, and `shownAt` moves it from there. */
export const CORNER = { position: 'absolute', left: 0, top: 0 } as const

export function shownAt(x: number, y: number, shown: boolean) {
  'worklet'
  return { opacity: Number(shown), transform: [{ translateX: x }, { translateY: y }] }
}
