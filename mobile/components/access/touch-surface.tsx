import { type GestureResponderEvent, View } from 'react-native'
import type { FingerEvent } from '@/lib/access/finger'
import { MODES } from '@/lib/access/mode'
import { accessStore } from '@/lib/stores/access'
import { useActions, useAppStore } from '@/lib/use-app'
import { fingersIn, othersRemain } from './fingers-in'
import { HoverArea } from './hover-area'

/** Takes every touch, where the screen is a switch, takes swipes, steadies a hand or follows a mouse. */
export function TouchSurface() {
  const mode = useAppStore(accessStore, (access) => access.mode)
  if (!MODES[mode].surface) return null
  const surface = <FingerSurface />
  return mode === 'hover' ? <HoverArea>{surface}</HoverArea> : surface
}

/** Fills its parent, and reports each finger to the access store. */
export function FingerSurface() {
  const { send } = useActions(accessStore)
  const report = (phase: FingerEvent['phase']) => (event: GestureResponderEvent) =>
    fingersIn(event).forEach((finger) => send({ type: 'finger', phase, ...finger }))

  return (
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
}
