import { SCREEN_DEGREES } from '@/lib/tracking/aim'
import { clamp } from '@/lib/utils/numbers'
import { distance, type Point, scale } from '@/lib/utils/point'
import { centreOf, distanceTo, type Rect } from '../geometry'
import type { SceneTarget, Size } from '../scene'
import { learn, type Skill, takesBack } from './skill'

const SCATTER_DEGREES = { least: 0.4, most: 2.5 }
const REST = { degrees: 0.6, ms: 150 }
/** A rest this near to the last selection is only the wait before the next move. */
const SET_OFF_DEGREES = 1.2
/** A rest further than this from a target was not aimed at it. */
const FURTHEST_MISS_DEGREES = 3
/** Along a longer side than this, nobody knows where the user aimed. */
const LONGEST_TELLING_DEGREES = 4
const RESTS_KEPT = 4

/** The standard deviation of the pointer's landing, where the screen is 30° across. */
export function scatterOf({ squaredMiss }: Skill, pointerGain: number) {
  const degrees = Math.sqrt(squaredMiss.value) * pointerGain
  return clamp(degrees, SCATTER_DEGREES.least, SCATTER_DEGREES.most)
}

/**
 * Learns from where the pointer first stopped near each key. Where it selected would say too little,
 * since a wide miss is put right before that. Points are in screen fractions.
 */
export function createAimWatcher(skill: Skill) {
  let still: { point: Point; since: number } | undefined
  let rests: Point[] = []
  let selected: { id: string; point: Point } | undefined
  /** Only the next selection shows whether the last one was meant. */
  let unjudged: { rests: Point[]; rect: Rect; undone: boolean } | undefined

  function judge(next: Rect, pointerGain: number) {
    if (!unjudged) return
    learn(skill, 'undone', Number(unjudged.undone))
    const meant = unjudged.undone ? next : unjudged.rect
    for (const miss of missesOf(unjudged.rests, meant)) {
      learn(skill, 'squaredMiss', (miss / pointerGain) ** 2)
    }
  }

  return {
    /** A rest on a traced letter is no miss of whatever is selected next. */
    follow(at: number, place: Point, onTracedLetter: boolean) {
      const point = scale(place, SCREEN_DEGREES)
      if (!still || distance(still.point, point) > REST.degrees) still = { point, since: at }
      if (at - still.since < REST.ms) return
      still = { point, since: Infinity }
      const setOff = !selected || distance(selected.point, point) > SET_OFF_DEGREES
      if (setOff && !onTracedLetter) rests = [...rests.slice(1 - RESTS_KEPT), point]
    },
    noteSelection(target: SceneTarget, place: Point, screen: Size, pointerGain: number) {
      const point = scale(place, SCREEN_DEGREES)
      if (takesBack(target)) {
        // Taking back more than one selection is a change of mind, not a slip.
        unjudged = unjudged && !unjudged.undone ? { ...unjudged, undone: true } : undefined
      } else {
        const rect = inDegrees(target.rect, screen)
        judge(rect, pointerGain)
        // To type a key twice, the pointer leaves it on purpose.
        unjudged = {
          rests: target.id === selected?.id ? [] : [...rests, point],
          rect,
          undone: false,
        }
      }
      selected = { id: target.id, point }
      rests = []
    },
  }
}

export function inDegrees({ x, y, width, height }: Rect, screen: Size): Rect {
  const [perX, perY] = [SCREEN_DEGREES / screen.width, SCREEN_DEGREES / screen.height]
  return { x: x * perX, y: y * perY, width: width * perX, height: height * perY }
}

function missesOf(rests: Point[], meant: Rect) {
  const landing = rests.find((rest) => distanceTo(meant, rest) < FURTHEST_MISS_DEGREES)
  if (!landing) return []
  const middle = centreOf(meant)
  return [
    ...(meant.width < LONGEST_TELLING_DEGREES ? [landing.x - middle.x] : []),
    ...(meant.height < LONGEST_TELLING_DEGREES ? [landing.y - middle.y] : []),
  ]
}
