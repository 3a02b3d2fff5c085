import { distance, length, type Point, scale } from '@/lib/utils/point'

/** A zone's number, or somewhere that selects nothing. */
export type Place = number | 'screen' | 'between' | 'far'

/** All in degrees. `usual` is as far as eyes turn in comfort, and about a hand past the edge. */
const REACH = { usual: 22, pastEdge: 6 }
const ZONE = {
  startsAtShare: 0.6,
  gapsStartAtShare: 0.7,
  pastEdge: 1,
  endsBeyondAim: 13,
  widestMiss: 14,
  gap: 3,
}

/** Where the eyes go for each direction. A screen held close pushes them further out. */
export function aimsOf(directions: Point[], edges: Point) {
  return directions.map((way) => {
    const toEdge = Math.min(edges.x / Math.abs(way.x), edges.y / Math.abs(way.y))
    return scale(way, Math.max(REACH.usual, toEdge + REACH.pastEdge))
  })
}

/**
 * The whole screen is safe to look at: every zone lies past its edge. While the gain is in `doubt`,
 * zones reach further in and out, so that the first looks of any eyes land in one.
 */
export function placeOf(gaze: Point, aims: Point[], edges: Point, doubt: number): Place {
  const [first, second] = aims
    .map((aim, zone) => ({ zone, reach: length(aim), miss: distance(aim, gaze) }))
    .sort((a, b) => a.miss - b.miss)
  const shrunk = 1 - 0.4 * doubt
  const slack = 2.5 * doubt * first.reach
  const isWithin = (axis: 'x' | 'y') =>
    Math.abs(gaze[axis]) < (edges[axis] + ZONE.pastEdge) * shrunk

  if (isWithin('x') && isWithin('y')) return 'screen'
  if (length(gaze) < ZONE.startsAtShare * first.reach * shrunk) return 'screen'
  if (length(gaze) > first.reach + ZONE.endsBeyondAim + slack) return 'far'
  const isClear = second.miss - first.miss > ZONE.gap && first.miss < ZONE.widestMiss + slack
  if (isClear) return first.zone
  return length(gaze) < ZONE.gapsStartAtShare * (first.reach + slack / 2) ? 'screen' : 'between'
}
