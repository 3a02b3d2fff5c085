import type { Point } from '@/lib/utils/point'
import { targetAt } from '../hit-test'
import { START_SWIPE, stepSwipe, type Stroke, strokeBetween } from '../swipe'
import { type Driver, NO_FEEDBACK, selectionOf } from './driver'

/** With `directUntilSwiped`, a tap selects what is under it until the first swipe. */
export function createSwipeDriver({ directUntilSwiped = false } = {}): Driver {
  let state = START_SWIPE
  let from: Point | undefined
  let direct = directUntilSwiped

  return (event, scene, profile) => {
    let stroke: Stroke | null = null
    if (event.type === 'finger' && event.phase === 'down') from = event.point
    if (event.type === 'finger' && event.phase === 'up' && from) {
      stroke = strokeBetween(from, event.point, profile.swipeDistance)
    }
    if (stroke && stroke !== 'tap') direct = false

    const step = stepSwipe(state, stroke, scene)
    state = step.state
    return {
      feedback: {
        ...NO_FEEDBACK,
        look: 'scan',
        lit: state.current && !direct ? [state.current] : [],
      },
      selection:
        direct && stroke && from
          ? selectionOf(targetAt(scene, from)?.id, 'touch')
          : selectionOf(step.selected, 'swipe'),
    }
  }
}
