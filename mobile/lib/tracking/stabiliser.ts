import { length, ORIGIN, type Point, subtract, towards } from '@/lib/utils/point'
import { followShare } from './filtering'

const SWAY_DEGREES = 0.6
const NOISE_SLACK = 0.8
const CREEP_MS = 1700
const FOLLOW_MS = 200
const PULL_MS_PER_DEGREE = 120

/**
 * A low-pass filter that creeps while the aim stays within the sway and noise of a still head,
 * and opens steeply once the aim keeps pulling one way.
 */
export function createStabiliser(start: Point) {
  let position = start
  let pull = ORIGIN

  return function follow(aim: Point, elapsedMs: number, noise: number, pointerGain: number) {
    // A high speed means a small range of movement, in which small moves are meant.
    const sway = SWAY_DEGREES / Math.sqrt(Math.max(1, pointerGain))
    const pullShare = followShare(elapsedMs, PULL_MS_PER_DEGREE * noise)
    pull = towards(pull, subtract(aim, position), pullShare)
    const strain = length(pull) / Math.hypot(sway, NOISE_SLACK * noise)
    const rate = 1 / CREEP_MS + strain ** 4 / FOLLOW_MS
    position = towards(position, aim, followShare(elapsedMs, 1 / rate))
    return position
  }
}
