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
 * Whether a responder's End must be taken as a lift. Release comes only for the last finger, and
 * End also comes when the system cancels them all.
 */
export function othersRemain({ nativeEvent }: GestureResponderEvent) {
  return nativeEvent.touches.length > 0
}
