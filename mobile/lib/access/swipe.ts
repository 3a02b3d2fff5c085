import { distance, type Point } from '@/lib/utils/point'
import { centreOf, distanceTo, nearest } from './geometry'
import { linesOf, type Scene, type SceneTarget, type Step } from './scene'

export type Stroke = 'left' | 'right' | 'up' | 'down' | 'tap' | 'toCall'

export type SwipeState = {
  current: SceneTarget | undefined
  /** Kept through moves up and down, so that crossing a wide key does not change the column. */
  column: number
  urgentId: string | undefined
}

export const START_SWIPE: SwipeState = { current: undefined, column: 0, urgentId: undefined }

/** A stroke too long for a tap and too short for a swipe is nothing, so a weak swipe never selects. */
export function strokeBetween(from: Point, to: Point, swipeDistance: number): Stroke | null {
  const length = distance(from, to)
  if (length < swipeDistance) return length <= swipeDistance / 2 ? 'tap' : null
  if (Math.abs(to.x - from.x) > Math.abs(to.y - from.y)) return to.x > from.x ? 'right' : 'left'
  return to.y > from.y ? 'down' : 'up'
}

export function stepSwipe(
  before: SwipeState,
  stroke: Stroke | null,
  scene: Scene
): Step<SwipeState> {
  const state = followScene(before, scene)
  const { current } = state
  if (!current || !stroke) return { state }
  if (stroke === 'tap') return { state, selected: current.id }
  if (stroke === 'toCall') {
    return {
      state: moveTo(state, scene.targets.find(({ shortcut }) => shortcut === 'call') ?? current),
    }
  }

  const lines = linesOf(scene.targets)
  const lineIndex = lines.findIndex((line) => line.includes(current))
  const step = stroke === 'right' || stroke === 'down' ? 1 : -1
  if (stroke === 'left' || stroke === 'right') {
    const line = lines[lineIndex]
    return { state: moveTo(state, around(line, line.indexOf(current) + step)) }
  }
  const next = nearest(around(lines, lineIndex + step), ({ rect }) =>
    distanceTo(rect, { x: state.column, y: rect.y })
  )
  return { state: { ...state, current: next } }
}

function followScene(state: SwipeState, scene: Scene): SwipeState {
  const urgent = scene.targets.find((target) => target.urgent)
  if (urgent && urgent.id !== state.urgentId)
    return moveTo({ ...state, urgentId: urgent.id }, urgent)
  const last = state.current
  const kept = last && scene.byId.get(last.id)
  if (kept) return { ...state, current: kept }
  const safe = scene.rows.flatMap(({ targets }) => targets.filter(({ risky }) => !risky))
  const successor =
    last &&
    nearest(
      safe.filter(({ group }) => group.id === last.group.id),
      ({ rect }) => distanceTo(rect, centreOf(last.rect))
    )
  return moveTo(state, successor ?? safe[0])
}

function moveTo(state: SwipeState, current: SceneTarget | undefined): SwipeState {
  return { ...state, current, column: current ? centreOf(current.rect).x : 0 }
}

function around<Item>(items: Item[], index: number) {
  return items[(index + items.length) % items.length]
}
