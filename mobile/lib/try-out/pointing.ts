import { boundsOf, centreOf, distanceTo } from '@/lib/access/geometry'
import { byDwell } from '@/lib/access/trial'
import type { Profile } from '@/lib/profile'
import { CENTRE } from '@/lib/tracking/pointer'
import { median } from '@/lib/utils/numbers'
import { distance, medianPoint, type Point } from '@/lib/utils/point'
import {
  lightsStar,
  type Meter,
  onceSelected,
  onStep,
  type Round,
  type SamplesOf,
  selectsStar,
  usualMost,
} from './meter'

/** Points and distances here are fractions of the screen. */
type Path = { at: number; point: Point; onStar: boolean }[]

const EDGES = [
  { name: 'left', axis: 'x', sign: -1 },
  { name: 'right', axis: 'x', sign: 1 },
  { name: 'up', axis: 'y', sign: -1 },
  { name: 'down', axis: 'y', sign: 1 },
] as const

/** From the middle: a star that counts as at an edge, the edge, and what takes no straining. */
const REACH = { star: 0.35, edge: 0.5, easy: 0.55 }
/** The share of the way to a star's middle that counts as getting there. */
const FAR_ENOUGH = 0.88
const MOST_SPEED_UP = 4
const LEAST_MOVE = 0.04
const STILL = 0.025
const NEAR = 0.08
/** Someone who spends more of the time than this so far off the way is looking about. */
const DETOUR = { distance: 0.15, share: 0.1 }
/** The part of a stay near the star in which the pointer should be at rest. */
const AT_REST_MS = { from: 300, to: 1300 }
/** Each smoothing, and the wobble from which it is proposed. */
const SMOOTHINGS = [
  { smoothing: 0.9, wobble: 0.03 },
  { smoothing: 0.85, wobble: 0.018 },
]
const SHORTEST_DWELL_MS = { steady: 700, slipping: 600 }

export const pointing: Meter = {
  patienceMs: ({ dwellMs }) => 6000 + dwellMs,
  outcome: onceSelected,

  measure(round) {
    const { path, aim } = traced(round)
    if (!headsFor(aim, path)) return null
    const closest = Math.min(...path.map(({ point }) => distance(point, aim)))
    const arrival = path.findIndex(({ point }) => distance(point, aim) <= closest + NEAR)
    const underWay = path
      .slice(0, arrival)
      .filter(({ point }) => distance(point, path[0].point) > NEAR)
    return {
      ...reaches(aim, path),
      wobble: wobbleOf(path.slice(arrival)),
      pauseMs: [longestPauseMs(underWay)],
      brokenStayMs: longestBrokenStayMs(path),
    }
  },

  propose(samplesOf, profile, hitAll) {
    const dwell = byDwell(profile) ? { dwellMs: fittedDwellMs(samplesOf, profile, hitAll) } : {}
    // A mouse or an eye tracker has its own speed and smoothing.
    if (profile.accessMethod === 'hover') return dwell
    const across = speedUp(samplesOf('left'), samplesOf('right'))
    const upright = speedUp(samplesOf('up'), samplesOf('down'))
    const wobble = median(samplesOf('wobble')) * Math.max(across, upright)
    const smoothing = SMOOTHINGS.find((level) => wobble >= level.wobble)?.smoothing ?? 0
    return {
      ...fittedSpeeds(across, upright, profile),
      smoothing: Math.max(smoothing, profile.smoothing),
      ...dwell,
    }
  },
}

function traced({ moments, star, screen }: Round) {
  const inFractions = ({ x, y }: Point) => ({ x: x / screen.width, y: y / screen.height })
  const end = moments.findIndex(selectsStar)
  const path: Path = moments
    .slice(0, end < 0 ? undefined : end)
    .flatMap((moment) =>
      moment.type === 'shown' && moment.feedback.cursor
        ? { at: moment.at, point: inFractions(moment.feedback.cursor), onStar: lightsStar(moment) }
        : []
    )
  return { path, aim: inFractions(centreOf(star)) }
}

function headsFor(aim: Point, path: Path) {
  if (path.length === 0) return false
  const start = path[0].point
  const way = boundsOf([start, CENTRE, aim].map((point) => ({ ...point, width: 0, height: 0 })))
  const detours = path.filter(({ point }) => distanceTo(way, point) > DETOUR.distance)
  const nearer = Math.min(distance(start, aim), distance(CENTRE, aim)) - LEAST_MOVE
  return (
    detours.length <= DETOUR.share * path.length &&
    path.some(({ point }) => distance(point, aim) < nearer)
  )
}

/** How far from the middle the pointer got, towards each edge that the star lies at. */
function reaches(aim: Point, path: Path) {
  return Object.fromEntries(
    EDGES.flatMap(({ name, axis, sign }) => {
      const outwards = (point: Point) => sign * (point[axis] - CENTRE[axis])
      if (outwards(aim) < REACH.star) return []
      const furthest = Math.max(0, ...path.map(({ point }) => outwards(point)))
      return [[name, [furthest >= FAR_ENOUGH * outwards(aim) ? REACH.edge : furthest]]]
    })
  )
}

function wobbleOf(stay: Path) {
  const points = stay
    .filter(({ at }) => at - stay[0].at >= AT_REST_MS.from && at - stay[0].at <= AT_REST_MS.to)
    .map(({ point }) => point)
  if (points.length === 0) return []
  const middle = medianPoint(points)
  return [median(points.map((point) => distance(point, middle)))]
}

/** On a keyboard, a pause on the way selects whatever key lies there. */
function longestPauseMs(path: Path) {
  let [longest, since] = [0, path[0]]
  for (const step of path) {
    if (distance(step.point, since.point) > STILL) since = step
    longest = Math.max(longest, step.at - since.at)
  }
  return longest
}

/** Empty if the pointer never slipped off the star. */
function longestBrokenStayMs(path: Path) {
  const stays: number[] = []
  let enteredAt: number | undefined
  for (const { at, onStar } of path) {
    if (!onStar && enteredAt !== undefined) stays.push(at - enteredAt)
    enteredAt = onStar ? (enteredAt ?? at) : undefined
  }
  // To overshoot once and come back is no sign of a shaky head.
  return stays.length > 1 ? [Math.max(...stays)] : []
}

/** How many times faster the pointer must be for the weaker side of an axis to be in easy reach. */
function speedUp(...sides: number[][]) {
  const measured = sides.filter((side) => side.length > 0)
  const reach = Math.min(REACH.edge, ...measured.map((side) => Math.max(...side)))
  return reach < REACH.edge ? Math.min(MOST_SPEED_UP, REACH.easy / reach) : 1
}

/** The one speed serves both axes, unless they differ by more than a quarter. */
function fittedSpeeds(across: number, upright: number, profile: Profile) {
  const [less, more] = [Math.min(across, upright), Math.max(across, upright)]
  const pointerGain = onStep(
    'pointerGain',
    profile.pointerGain * (more < 1.25 * less ? more : less)
  )
  const leftOver = (needed: number) => Math.max(1, (needed * profile.pointerGain) / pointerGain)
  return {
    pointerGain,
    horizontalGain: onStep('horizontalGain', profile.horizontalGain * leftOver(across)),
    verticalGain: onStep('verticalGain', profile.verticalGain * leftOver(upright)),
  }
}

function fittedDwellMs(samplesOf: SamplesOf, { dwellMs }: Profile, hitAll: boolean) {
  const [pauses, stays] = [samplesOf('pauseMs'), samplesOf('brokenStayMs')]
  const slips = stays.length >= pauses.length / 2
  const held = Math.max(SHORTEST_DWELL_MS.slipping, median(stays))
  const quicker = Math.max(SHORTEST_DWELL_MS.steady, 0.7 * dwellMs)
  const wanted = Math.min(dwellMs, slips ? held : hitAll ? quicker : dwellMs)
  return onStep('dwellMs', Math.max(wanted, 1.5 * usualMost(pauses)))
}
