import { stepTouch, type TouchState } from '../steady-touch'
import { type Driver, NO_FEEDBACK, selectionOf } from './driver'

const RING_FRAME_MS = 16

export function createTouchDriver(): Driver {
  let state: TouchState = null

  return (event, scene, profile) => {
    const { at } = event
    const touchEvent = event.type === 'finger' ? event : ({ type: 'tick', at } as const)
    const step = stepTouch(state, touchEvent, scene, profile)
    state = step.state
    const selection = selectionOf(step.selected, 'touch')
    if (!state?.current) return { feedback: NO_FEEDBACK, selection }

    const leftMs = state.since + profile.touchHoldMs - at
    const progress = profile.touchHoldMs && Math.min(1, 1 - leftMs / profile.touchHoldMs)
    return {
      feedback: { ...NO_FEEDBACK, lit: [state.current], progress },
      dueAt: leftMs > 0 ? at + Math.min(leftMs, RING_FRAME_MS) : undefined,
      heldId: state.current.id,
    }
  }
}
