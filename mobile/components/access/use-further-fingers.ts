import { useState } from 'react'
import type { GestureResponderEvent } from 'react-native'
import { createTouchDriver } from '@/lib/access/drivers/touch-driver'
import type { FingerEvent } from '@/lib/access/finger'
import { MODES } from '@/lib/access/mode'
import { PLAIN_TAP } from '@/lib/access/steady-touch'
import type { App } from '@/lib/runtime/app'
import { accessStore } from '@/lib/stores/access'
import { profileStore } from '@/lib/stores/profile'
import { supporterTurnStore } from '@/lib/stores/supporter-turn'
import { useApp } from '@/lib/use-app'
import { fingersIn, isOnlyFinger } from './fingers-in'

/**
 * Handlers for the outermost view, which takes each finger that lands while another is down. No
 * target could: there is one responder at a time, and Android sends every finger to the first's view.
 */
export function useFurtherFingers() {
  const app = useApp()
  return useState(() => followFurtherFingers(app))[0]
}

function followFurtherFingers(app: App) {
  const driver = createTouchDriver(PLAIN_TAP)
  const followed = new Set<number>()

  const report = (phase: FingerEvent['phase']) => (event: GestureResponderEvent) => {
    const { mode, measure, registry, select } = accessStore(app).getState()
    const { profile } = profileStore(app).getState()
    if (phase === 'down' && (MODES[mode].surface || isOnlyFinger(event))) return followed.clear()

    for (const { finger, point } of fingersIn(event)) {
      if (phase === 'down') followed.add(finger)
      if (!followed.has(finger)) continue
      const step = { type: 'finger', phase, finger, point, at: performance.now() } as const
      const { selection, heldId } = driver(step, measure(), profile)
      registry.hold(heldId)
      if (selection) select(selection.id, selection.via, selection.touch)
    }
  }

  return {
    onStartShouldSetResponderCapture(event: GestureResponderEvent) {
      accessStore(app).getState().stampLanding(event.nativeEvent.timestamp)
      supporterTurnStore(app).getState().noteLanding(fingersIn(event)[0].point)
      return false
    },
    onTouchStart: report('down'),
    onTouchMove: report('move'),
    onTouchEnd: report('up'),
    onTouchCancel: report('cancel'),
  }
}
