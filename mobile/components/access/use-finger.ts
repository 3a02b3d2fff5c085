import { type RefObject, useEffect, useRef } from 'react'
import type { GestureResponderEvent, View } from 'react-native'
import type { Touch } from '@/lib/access/finger'
import { distanceTo } from '@/lib/access/geometry'
import type { Point } from '@/lib/utils/point'
import { fingersIn, isOnlyFinger, othersRemain } from './fingers-in'
import { rectOf } from './rect-of'

const LONG_PRESS_MS = 800
const FORGIVEN_SLIP = 24

type FingerHandlers = {
  onHold?(held: boolean): void
  /** As the finger lands, and with null once it has lifted or slid off. */
  onPress?(touch: Touch | null): void
  onTap(touch: Touch): void
  onLongPress?(): void
}

type Press = { finger: number; landedAt: number; longPress?: ReturnType<typeof setTimeout> }

/**
 * Follows a finger that lands while no other is down. Pressable would render again whenever a
 * mouse crosses it, and under a head mouse that is always.
 */
export function useFinger(view: RefObject<View | null>, handlers: FingerHandlers) {
  const { onHold, onPress, onTap, onLongPress } = handlers
  const press = useRef<Press>(null)

  useEffect(() => () => clearTimeout(press.current?.longPress), [])

  function end() {
    clearTimeout(press.current?.longPress)
    press.current = null
    onHold?.(false)
    onPress?.(null)
  }

  function endAsLongPress() {
    end()
    onLongPress?.()
  }

  function land(event: GestureResponderEvent) {
    press.current = beginPress(event, onLongPress && endAsLongPress)
    onHold?.(true)
    onPress?.({ landedAt: press.current.landedAt })
  }

  const placeIn = (event: GestureResponderEvent) =>
    fingersIn(event).find(({ finger }) => finger === press.current?.finger)?.point

  function isOn(point: Point) {
    const rect = rectOf(view.current)
    return rect !== undefined && distanceTo(rect, point) <= FORGIVEN_SLIP
  }

  function slide(event: GestureResponderEvent) {
    const point = placeIn(event)
    if (point && !isOn(point)) onPress?.(null)
  }

  function lift(event: GestureResponderEvent) {
    const began = press.current
    const point = placeIn(event)
    if (!began || !point) return
    end()
    if (isOn(point)) onTap({ landedAt: began.landedAt, point })
  }

  return {
    onStartShouldSetResponder: isOnlyFinger,
    onResponderTerminationRequest: () => false,
    onResponderTerminate: end,
    onResponderGrant: land,
    onResponderMove: slide,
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
