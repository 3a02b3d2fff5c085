import type { Point } from '@/lib/utils/point'
import { dwellProgress, isAway, mutePointer, startPointer, stepPointer, toPixels } from '../pointer'
import { EMPTY_SCENE, isTraced, type Turn } from '../scene'
import { createAimWatcher } from '../skill/scatter'
import { newSkill } from '../skill/skill'
import { freedFromCorner, NOT_STRAY, stepStray } from '../stray-pointer'
import { createTurnWatcher } from '../trace/turns'
import { type Driver, selectionOf } from './driver'

const TOUCH_MUTE_MS = 1000

export function createPointerDriver(skill = newSkill()): Driver {
  const aim = createAimWatcher(skill)
  const path = createTurnWatcher(skill)
  let state = startPointer()
  let stray = NOT_STRAY
  let cursor: Point | null = null
  let eyesShut = false
  let returning = false

  return (event, scene, profile) => {
    let selected: string | undefined
    let turns: Turn[] | undefined
    if (event.type === 'touched') state = mutePointer(state, event.at + TOUCH_MUTE_MS)
    if (event.type === 'face') {
      const seen = isAway(event) ? null : event.point
      stray = stepStray(stray, event.at, seen, scene)
      const point = seen && freedFromCorner(stray, seen)
      const step = stepPointer(state, { ...event, point }, scene, profile, skill)
      state = step.state
      selected = step.selected
      turns = path.follow({ ...event, point }, scene, state.current, profile.pointerGain)
      if (point && selected) path.noteSelection(event.at, point)
      if (point && event.live) aim.follow(event.at, point, isTraced(scene, state.current))
      const target = scene.forecast && scene.byId.get(selected ?? '')
      if (point && target) aim.noteSelection(target, point, scene, profile.pointerGain)
      eyesShut = event.eyesShut ?? false
      returning = (returning || isAway(event)) && state.visited === EMPTY_SCENE
      cursor = point && toPixels(point, scene)
    }
    const lit = cursor && state.current ? [state.current] : []
    const mustMove = returning && lit.length > 0 && profile.selectGesture === 'dwell'
    return {
      feedback: { lit, look: 'hover', progress: dwellProgress(state, profile), cursor },
      selection: selectionOf(selected, 'pointer'),
      turns,
      rescueAt: stray.offer?.place,
      hint: eyesShut ? 'eyesShut' : mustMove ? 'move' : undefined,
    }
  }
}
