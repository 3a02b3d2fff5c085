import type { Point } from '@/lib/utils/point'

export type FingerEvent = {
  type: 'finger'
  /** The system's identifier, which a touch keeps from landing to lifting. */
  finger: number
  phase: 'down' | 'move' | 'up' | 'cancel'
  at: number
  point: Point
}

/** The touch that made a selection. It has no point where a tap anywhere selects. */
export type Touch = {
  landedAt: number
  point?: Point
  /** Its finger, if that is still on the glass. */
  finger?: number
  /** It turned out to be a resting hand, so what it has done is to be taken back. */
  wasResting?: boolean
}

/** Nobody presses this slowly. Anything longer is a hand resting on the glass or the switch. */
export const RESTING_MS = 5000

/** How far a finger that means to keep still may move. */
export const SLIP = 16
