import type { Point } from '@/lib/utils/point'
import { toPixels } from './pointer'
import type { Size } from './scene'

type Side = -1 | 0 | 1

export type StrayState = { sideX: Side; sideY: Side; since: number; rescueAt?: Point }

export const NOT_STRAY: StrayState = { sideX: 0, sideY: 0, since: 0 }

const STUCK_AFTER_MS = 2000
/** Long enough for the longest dwell, as the pointer may come back on screen over the offer. */
const OFFER_OUTLASTS_MS = 4000
const SLIDE = 0.22

/**
 * Finds a place for Re-centre that a pointer stuck past an edge can reach. It lies a little way
 * along that edge, so that merely looking away does not select it. In a corner the pointer cannot
 * slide, so it lies in the corner.
 */
export function stepStray(state: StrayState, at: number, point: Point | null, size: Size) {
  if (!point) return NOT_STRAY
  const [sideX, sideY] = [sideOf(point.x), sideOf(point.y)]
  if (sideX !== state.sideX || sideY !== state.sideY) return { ...state, sideX, sideY, since: at }
  if (sideX === 0 && sideY === 0) return at - state.since > OFFER_OUTLASTS_MS ? NOT_STRAY : state
  if (at - state.since < STUCK_AFTER_MS) return state
  const rescueAt = toPixels({ x: slide(point.x), y: slide(point.y) }, size)
  return { ...state, since: Infinity, rescueAt }
}

function sideOf(fraction: number): Side {
  return fraction < 0 ? -1 : fraction > 1 ? 1 : 0
}

function slide(fraction: number) {
  if (sideOf(fraction) !== 0) return fraction
  return fraction < 0.5 ? fraction + SLIDE : fraction - SLIDE
}
