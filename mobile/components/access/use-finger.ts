import { type RefObject, useEffect, useRef } from 'react'
import type { GestureResponderEvent, View } from 'react-native'
import { distanceTo } from '@/lib/access/geometry'
import { rectOf } from './rect-of'

const LONG_PRESS_MS = 800
const FORGIVEN_SLIP = 24

type FingerHandlers = { onHold(held: boolean): void; onTap(): void; onLongPress?(): void }

/** Pressable renders again whenever a mouse crosses it, and under a head mouse that is always. */
export function useFinger(view: RefObject<View | null>, handlers: FingerHandlers) {
  const { onHold, onTap, onLongPress } = handlers
  const press = useRef<{ longPress?: ReturnType<typeof setTimeout> }>(null)

  useEffect(() => () => clearTimeout(press.current?.longPress), [])

  function end() {
    clearTimeout(press.current?.longPress)
    press.current = null
    onHold(false)
  }

  function endAsLongPress() {
    end()
    onLongPress?.()
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderTerminate: end,
    onResponderGrant() {
      press.current = { longPress: onLongPress && setTimeout(endAsLongPress, LONG_PRESS_MS) }
      onHold(true)
    },
    onResponderRelease({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) {
      const rect = press.current && rectOf(view.current)
      end()
      if (rect && distanceTo(rect, { x, y }) <= FORGIVEN_SLIP) onTap()
    },
  }
}
