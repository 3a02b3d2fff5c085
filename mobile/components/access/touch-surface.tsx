import { type GestureResponderEvent, View } from 'react-native'
import type { FingerEvent } from '@/lib/access/finger'
import { MODES } from '@/lib/access/mode'
import { accessStore } from '@/lib/stores/access'
import { useActions, useAppStore } from '@/lib/use-app'
import { fingersIn, othersRemain } from './fingers-in'
import { HoverArea } from './hover-area'

/** Takes every touch, where the screen is a switch, takes swipes, steadies a hand or follows a mouse. */
export function TouchSurface() {
  const { send } = useActions(accessStore)
  const mode = useAppStore(accessStore, (access) => access.mode)
  if (!MODES[mode].surface) return null

  const report = (phase: FingerEvent['phase']) => (event: GestureResponderEvent) =>
    fingersIn(event).forEach((finger) => send({ type: 'finger', phase, ...finger }))

  const surface = (
    <View
      aria-hidden
      className="absolute inset-0 web:touch-none web:select-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={report('down')}
      onResponderMove={report('move')}
      onResponderEnd={(event) => othersRemain(event) && report('up')(event)}
      onResponderRelease={report('up')}
      onResponderTerminate={report('cancel')}
    />
  )
  return mode === 'hover' ? <HoverArea>{surface}</HoverArea> : surface
}
