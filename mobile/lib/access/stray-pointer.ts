import { clamp } from '@/lib/utils/numbers'
import type { Point } from '@/lib/utils/point'
import { toPixels } from './pointer'
import type { Size } from './scene'

/** Top and bottom come first, so that a pointer past a corner slides sideways. */
const EDGES = [
  { across: 'y', along: 'x', side: -1 },
  { across: 'y', along: 'x', side: 1 },
  { across: 'x', along: 'y', side: -1 },
  { across: 'x', along: 'y', side: 1 },
] as const

/** Past which edge a pointer is, and how far along it in screen fractions. */
type Stray = { edge: (typeof EDGES)[number]; position: number }

export type StrayState = { stray?: Stray; since: number; offer?: Stray & { place: Point } }

export const NOT_STRAY: StrayState = { since: 0 }

const STUCK_AFTER_MS = 2000
/** Long enough for the longest dwell, as the pointer may come back on screen over the offer. */
const OFFER_OUTLASTS_MS = 4000
const SLIDE = 0.3
/** A pointer that goes further than this along the edge is stuck somewhere else, if at all. */
const WANDER = 0.5

/**
 * Finds a place for Re-centre that a pointer stuck past an edge can reach. It lies a little way
 * along that edge, so that merely looking away does not select it.
 */
export function stepStray(state: StrayState, at: number, point: Point | null, size: Size) {
  if (!point) return NOT_STRAY
  const { stray } = state
  const edge = [stray?.edge, ...EDGES].find((each) => each && isPast(each, point))
  if (edge !== stray?.edge || (stray && !isNear(stray, point))) {
    return { ...state, stray: edge && { edge, position: point[edge.along] }, since: at }
  }
  if (!stray) return at - state.since > OFFER_OUTLASTS_MS ? NOT_STRAY : state
  if (at - state.since < STUCK_AFTER_MS) return state

  const stuck = { ...stray, position: point[stray.edge.along] }
  const shown = clamp(stuck.position, 0, 1)
  const slid = { ...point, [stray.edge.along]: shown + (shown < 0.5 ? SLIDE : -SLIDE) }
  return { stray: stuck, since: Infinity, offer: { ...stuck, place: toPixels(slid, size) } }
}

/**
 * A pointer that is stuck past a corner could never slide to the offer, so it is counted from the
 * corner. It is kept well outside the edge, where nothing else can be selected.
 */
export function freedFromCorner({ offer }: StrayState, point: Point): Point {
  const beyond = offer ? offer.position - clamp(offer.position, 0, 1) : 0
  if (!offer || beyond === 0 || !isPast(offer.edge, point) || !isNear(offer, point)) return point
  const { along, across, side } = offer.edge
  return { ...point, [along]: point[along] - beyond, [across]: point[across] + side }
}

function isPast({ across, side }: Stray['edge'], point: Point) {
  return (point[across] - 0.5) * side > 0.5
}

function isNear({ edge, position }: Stray, point: Point) {
  return Math.abs(point[edge.along] - position) <= WANDER
}
