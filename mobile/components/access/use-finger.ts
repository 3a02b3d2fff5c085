import { type RefObject, useEffect, useRef } from 'react'
import type { GestureResponderEvent, View } from 'react-native'
import type { Touch } from '@/lib/access/finger'
import { distanceTo } from '@/lib/access/geometry'
import { fingersIn, isOnlyFinger, othersRemain } from './fingers-in'
import { rectOf } from './rect-of'

const LONG_PRESS_MS = 800
const FORGIVEN_SLIP = 24

type FingerHandlers = {
  onHold(held: boolean): void
  onTap(touch: Touch): void
  onLongPress?(): void
}

type Press = { finger: number; landedAt: number; longPress?: ReturnType<typeof setTimeout> }

/**
 * Follows a finger that lands while no other is down. Pressable would render again whenever a
 * mouse crosses it, and under a head mouse that is always.
 */
export function useFinger(view: RefObject<View | null>, handlers: FingerHandlers) {
  const { onHold, onTap, onLongPress } = handlers
  const press = useRef<Press>(null)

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

  function land(event: GestureResponderEvent) {
    press.current = beginPress(event, onLongPress && endAsLongPress)
    onHold(true)
  }

  function lift(event: GestureResponderEvent) {
    const began = press.current
    const lifted = fingersIn(event).find(({ finger }) => finger === began?.finger)
    if (!began || !lifted) return
    const rect = rectOf(view.current)
    end()
    if (!rect || distanceTo(rect, lifted.point) > FORGIVEN_SLIP) return
    onTap({ landedAt: began.landedAt, point: lifted.point })
  }

  return {
    onStartShouldSetResponder: isOnlyFinger,
    onResponderTerminationRequest: () => false,
    onResponderTerminate: end,
    onResponderGrant: land,
    onResponderEnd: (event: GestureResponderEvent) => othersRemain(event) && lift(event),
    onResponderRelease: lift,
  }
}

function beginPress(event: GestureResponderEvent, onLongPress?: () => void): Press {
  return {
    finger: fingersIn(event)[0].finger,
    landedAt: performance.now(),
    longPress: onLongPress && setTimeout(onLongPress, LONG_PRESS_MS),
  }
}
