import type { GestureResponderEvent } from 'react-native'

/** The fingers that an event is about. Its own `pageX` may be that of any finger on the glass. */
export function fingersIn({ nativeEvent }: GestureResponderEvent) {
  return Array.from(nativeEvent.changedTouches, ({ identifier, pageX: x, pageY: y }) => ({
    finger: Number(identifier),
    point: { x, y },
  }))
}

export function isOnlyFinger({ nativeEvent }: GestureResponderEvent) {
  return nativeEvent.touches.length <= 1
}

/**
 * Responder handlers that report a lift at least once. Release waits for the last finger, and End
 * alone also comes when the system cancels the touches.
 */
export function onEachLift(lift: (event: GestureResponderEvent) => void) {
  return {
    onResponderRelease: lift,
    onResponderEnd(event: GestureResponderEvent) {
      if (event.nativeEvent.touches.length > 0) lift(event)
    },
  }
}
