import { SCREEN_DEGREES } from '@/lib/tracking/aim'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import { type Point, scale } from '@/lib/utils/point'
import { boundsOf, centreOf, distanceTo, type Rect } from '../geometry'
import { isTraced, type Scene, type SceneTarget, type Turn } from '../scene'
import { inDegrees, scatterOf } from '../skill/scatter'
import type { Skill } from '../skill/skill'
import { type LegEnd, type LegState, restingAt, stepLegs } from './legs'

const FURTHEST_OVERSHOOT_DEGREES = 2
/** Nobody aims at the very middle of a key, and least of all of a large one. */
const SPREAD_PER_SIDE = 0.13
const LEAST_CHANCE = 0.001

/** Watches the pointer for the places where it turns among the letters. It selects nothing. */
export function createTurnWatcher(skill: Skill) {
  let legs: LegState | undefined
  /** A turn just outside the letters counts only if the next is on them. */
  let overshoot: Turn | undefined

  return {
    /** `sample.point` is null while the face is away. */
    follow(
      { at, point, live }: PointerSample,
      scene: Scene,
      current: SceneTarget | undefined,
      pointerGain: number
    ): Turn[] | undefined {
      if (!point || !scene.tracer) return (legs = overshoot = undefined)
      if (!live) return undefined
      const place = scale(point, SCREEN_DEGREES)
      const step = stepLegs(legs ?? restingAt(place, at), at, place, pointerGain)
      legs = step.state
      if (!step.ended) return undefined

      const onLetters = isTraced(scene, current)
      const turn = turnAt(step.ended, scene, scatterOf(skill, pointerGain), onLetters)
      const turns = turn && onLetters ? [...(overshoot ? [overshoot] : []), turn] : undefined
      overshoot = onLetters ? undefined : turn
      return turns
    },
    /** The move that ended in a selection is no part of the next word. */
    noteSelection(at: number, point: Point) {
      legs &&= restingAt(scale(point, SCREEN_DEGREES), at, legs.frameMs)
      overshoot = undefined
    },
  }
}

function turnAt({ point, pausedMs }: LegEnd, scene: Scene, scatter: number, onLetters: boolean) {
  const keys = scene.targets
    .filter(({ isKey }) => isKey)
    .map((key) => ({ ...key, rect: inDegrees(key.rect, scene) }))
  const traced = keys.filter((key) => isTraced(scene, key))
  if (traced.every(({ rect }) => distanceTo(rect, point) > FURTHEST_OVERSHOOT_DEGREES)) {
    return undefined
  }

  const fits = traced.map(({ rect }) => fitOf(rect, point, scatter))
  const total = fits.reduce((sum, fit) => sum + fit)
  const chances = traced.map(({ meaning = '' }, at) => [meaning, fits[at] / total] as const)
  const { x, y, width, height } = boundsOf(keys.map(({ rect }) => rect))
  return {
    chances: new Map(chances.filter(([, chance]) => chance > LEAST_CHANCE)),
    place: { x: (point.x - x) / width, y: (point.y - y) / height },
    pausedMs,
    onLetters,
  } satisfies Turn
}

/** How well a pointer that landed here fits one that was aimed at this key. */
function fitOf(rect: Rect, point: Point, scatter: number) {
  const middle = centreOf(rect)
  const across = (point.x - middle.x) / Math.hypot(scatter, SPREAD_PER_SIDE * rect.width)
  const down = (point.y - middle.y) / Math.hypot(scatter, SPREAD_PER_SIDE * rect.height)
  return Math.exp(-0.5 * (across ** 2 + down ** 2))
}
