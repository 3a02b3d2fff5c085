import { RESTING_MS } from '../finger'
import { settingsFor, stepTouch, type TouchSettings, type TouchState } from '../steady-touch'
import { type Driver, NO_FEEDBACK, type Outcome, selectionOf } from './driver'

export const RING_FRAME_MS = 16

/** Follows each finger apart, so that one at rest holds up no other. `fixed` overrides the profile. */
export function createTouchDriver(fixed?: TouchSettings): Driver {
  const fingers = new Map<number, TouchState>()

  return (event, scene, profile) => {
    const { at } = event
    const settings = fixed ?? profile
    if (event.type === 'finger' && event.phase === 'down') {
      fingers.set(event.finger, { current: undefined, since: at, point: event.point })
    }

    let selection: Outcome['selection']
    for (const [finger, before] of fingers) {
      const own = event.type === 'finger' && event.finger === finger
      const step = stepTouch(before, own ? event : { type: 'tick', at }, scene, settings)
      const { since: landedAt, point } = step.state
      if (step.ended) fingers.delete(finger)
      else fingers.set(finger, step.state)
      const lifted = own && event.phase === 'up'
      const touch = { landedAt, point, finger: lifted ? undefined : finger }
      selection ??= selectionOf(step.selected, 'touch', touch)
    }

    const newest = [...fingers.values()].findLast(
      ({ current, since }) => current && at - since <= RESTING_MS
    )
    if (!newest?.current) return { feedback: NO_FEEDBACK, selection }

    const { touchHoldMs } = settingsFor(newest.current, settings)
    const leftMs = newest.since + touchHoldMs - at
    const progress = touchHoldMs && Math.min(1, 1 - leftMs / touchHoldMs)
    return {
      feedback: { ...NO_FEEDBACK, lit: [newest.current], progress },
      selection,
      dueAt: leftMs > 0 ? at + Math.min(leftMs, RING_FRAME_MS) : undefined,
      heldId: newest.current.id,
    }
  }
}
