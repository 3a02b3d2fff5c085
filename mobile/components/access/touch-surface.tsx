import { type GestureResponderEvent, View } from 'react-native'
import { MODES } from '@/lib/access/mode'
import type { FingerEvent } from '@/lib/access/steady-touch'
import { accessStore } from '@/lib/stores/access'
import { useActions, useAppStore } from '@/lib/use-app'

/** Takes every touch, where the screen is a switch, takes swipes or steadies a hand. */
export function TouchSurface() {
  const { send } = useActions(accessStore)
  const inUse = useAppStore(accessStore, ({ mode }) => MODES[mode].surface)
  if (!inUse) return null

  const report =
    (phase: FingerEvent['phase']) =>
    ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) =>
      send({ type: 'finger', phase, point: { x, y } })

  return (
    <View
      aria-hidden
      className="absolute inset-0 web:touch-none web:select-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={report('down')}
      onResponderMove={report('move')}
      onResponderRelease={report('up')}
      onResponderTerminate={report('cancel')}
    />
  )
}
