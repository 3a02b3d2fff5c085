import type { Point } from '@/lib/utils/point'
import { dwellProgress, mutePointer, startPointer, stepPointer, toPixels } from '../pointer'
import { NOT_STRAY, stepStray } from '../stray-pointer'
import { type Driver, selectionOf } from './driver'

const TOUCH_MUTE_MS = 1000

export function createPointerDriver(): Driver {
  let state = startPointer()
  let stray = NOT_STRAY
  let cursor: Point | null = null

  return (event, scene, profile) => {
    let selected: string | undefined
    if (event.type === 'touched') state = mutePointer(state, event.at + TOUCH_MUTE_MS)
    if (event.type === 'face') {
      const step = stepPointer(state, event, scene, profile)
      const point = event.faceLost ? null : event.point
      state = step.state
      selected = step.selected
      stray = stepStray(stray, event.at, point, scene)
      cursor = point && toPixels(point, scene)
    }
    const lit = cursor && state.current ? [state.current] : []
    return {
      feedback: { lit, look: 'hover', progress: dwellProgress(state, profile), cursor },
      selection: selectionOf(selected, 'pointer'),
      rescueAt: stray.rescueAt,
    }
  }
}
