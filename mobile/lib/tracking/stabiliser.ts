import { followShare, length, ORIGIN, subtract, towards } from './maths'
import type { Point } from './pointer-sample'

const SWAY_DEGREES = 0.3
const NOISE_SLACK = 1.3
const CREEP_MS = 900
const FOLLOW_MS = 200
const PULL_MS_PER_DEGREE = 120

/**
 * A low-pass filter that creeps while the aim stays within the sway and noise of a still head,
 * and opens steeply once the aim keeps pulling one way.
 */
export function createStabiliser(start: Point) {
  let position = start
  let pull = ORIGIN

  return function follow(aim: Point, elapsedMs: number, noise: number) {
    const pullShare = followShare(elapsedMs, PULL_MS_PER_DEGREE * noise)
    pull = towards(pull, subtract(aim, position), pullShare)
    const strain = length(pull) / Math.hypot(SWAY_DEGREES, NOISE_SLACK * noise)
    const rate = 1 / CREEP_MS + strain ** 4 / FOLLOW_MS
    position = towards(position, aim, followShare(elapsedMs, 1 / rate))
    return position
  }
}
