import { distance, type Point } from '@/lib/utils/point'
import { type FingerEvent, RESTING_MS, SLIP } from '../finger'
import { START_SWIPE, stepSwipe, type Stroke, strokeBetween } from '../swipe'
import { type Driver, NO_FEEDBACK, selectionOf } from './driver'

/** A swipe up that then stays on the glass for this long goes straight to Call. */
const CALL_HOLD_MS = 2000
/** A finger that touches down again this soon where its swipe ended has bounced. */
const BOUNCE_MS = 200

type Finger = { from: Point; landedAt: number; callsAt: number }

/** Follows each finger apart, so that one at rest holds up no other. */
export function createSwipeDriver(): Driver {
  const fingers = new Map<number, Finger>()
  let state = START_SWIPE
  let swiped: FingerEvent | undefined

  function follow(event: FingerEvent, swipeDistance: number): Stroke | null {
    const { at, phase, point } = event
    if (phase === 'down')
      fingers.set(event.finger, { from: point, landedAt: at, callsAt: Infinity })
    const finger = fingers.get(event.finger)
    if (!finger) return null
    const stroke = strokeBetween(finger.from, point, swipeDistance)
    finger.callsAt = stroke === 'up' ? Math.min(finger.callsAt, at + CALL_HOLD_MS) : Infinity
    if (phase === 'up' || phase === 'cancel') fingers.delete(event.finger)
    if (phase !== 'up') return null

    if (stroke !== 'tap') swiped = event
    const bounced =
      stroke === 'tap' &&
      swiped &&
      finger.landedAt - swiped.at < BOUNCE_MS &&
      distance(finger.from, swiped.point) < 2 * SLIP
    return bounced ? null : stroke
  }

  return (event, scene, profile) => {
    let stroke: Stroke | null = null
    for (const [id, { landedAt, callsAt }] of fingers) {
      if (event.at >= callsAt) stroke = 'toCall'
      if (event.at >= Math.min(callsAt, landedAt + RESTING_MS)) fingers.delete(id)
    }
    const finger = event.type === 'finger' ? fingers.get(event.finger) : undefined
    if (event.type === 'finger') stroke = follow(event, profile.swipeDistance) ?? stroke

    const step = stepSwipe(state, stroke, scene)
    state = step.state
    return {
      feedback: { ...NO_FEEDBACK, look: 'scan', lit: state.current ? [state.current] : [] },
      selection: selectionOf(step.selected, 'swipe', finger && { landedAt: finger.landedAt }),
    }
  }
}
