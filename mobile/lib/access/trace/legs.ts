import { FRAME_MS, LONGEST_FRAME_MS } from '@/lib/tracking/face-frame'
import { followShare } from '@/lib/tracking/filtering'
import { clamp } from '@/lib/utils/numbers'
import { distance, type Point, towards } from '@/lib/utils/point'

/** Points are in degrees, and speeds in degrees a second. */
export type LegState = {
  sampledAt: number
  /** Frames arrive in bunches after a stall, so speed goes by their usual spacing. */
  frameMs: number
  recent: Point[]
  rest: { point: Point; since: number }
  leg?: { pausedMs: number; fastest: number; slowest?: { speed: number; point: Point } }
}

/** `pausedMs` is how long the pointer had rested before it set off. */
export type LegEnd = { point: Point; pausedMs: number }

const SPEED_OVER_MS = 67
const FRAMES_AVERAGED = 20
const SET_OFF_DEGREES = 1.1
/** The resting place follows the pointer this slowly, so a drift never sets off. */
const DRIFT_MS = 1000
const STOPPED = { speed: 3.5, shareOfFastest: 0.12 }
/** A head that rounds a corner does not stop there. It slows, and speeds up again. */
const CORNER = { shareOfFastest: 0.45, speedRegained: 6 }

export function restingAt(point: Point, since: number, frameMs = FRAME_MS): LegState {
  return { sampledAt: since, frameMs, recent: [point], rest: { point, since } }
}

/** Cuts the pointer's path into legs, each of which ends where it stops or rounds a corner. */
export function stepLegs(
  before: LegState,
  at: number,
  point: Point,
  pointerGain: number
): { state: LegState; ended?: LegEnd } {
  const gapMs = clamp(at - before.sampledAt, 1, LONGEST_FRAME_MS)
  const frameMs = before.frameMs + (gapMs - before.frameMs) / FRAMES_AVERAGED
  const recent = [...before.recent.slice(-Math.round(SPEED_OVER_MS / frameMs)), point]
  const speed = (1000 * distance(recent[0], point)) / ((recent.length - 1) * frameMs)
  const state = { ...before, sampledAt: at, frameMs, recent }

  const { rest } = before
  if (!before.leg && distance(rest.point, point) < SET_OFF_DEGREES * Math.sqrt(pointerGain)) {
    const drifted = towards(rest.point, point, followShare(frameMs, DRIFT_MS))
    return { state: { ...state, rest: { ...rest, point: drifted } } }
  }

  const leg = { ...(before.leg ?? { pausedMs: at - rest.since, fastest: 0 }) }
  if (!leg.slowest) leg.fastest = Math.max(leg.fastest, speed)
  if (speed < (leg.slowest?.speed ?? CORNER.shareOfFastest * leg.fastest)) {
    leg.slowest = { speed, point: towards(recent[0], point, 0.5) }
  }
  const stopped = speed < Math.max(STOPPED.speed, STOPPED.shareOfFastest * leg.fastest)
  const corner =
    leg.slowest && speed > leg.slowest.speed + CORNER.speedRegained && leg.slowest.point
  const end = stopped ? point : corner
  if (!end) return { state: { ...state, leg } }
  return {
    state: { ...state, rest: { point: end, since: at }, leg: undefined },
    ended: { point: end, pausedMs: leg.pausedMs },
  }
}
