import { add, distance, ORIGIN, type Point, scale, subtract, towards } from '@/lib/utils/point'

const SLACK_DEGREES = 1
const NOISE_ALLOWANCE = 4.5
/** Degrees a millisecond squared: more than a neck can do. */
const FASTEST_ACCELERATION = 0.0025
const WIDEST_DEGREES = 6
const LONGEST_FORECAST_MS = 50
/** A jump that lasts this long, and for two frames, is a real movement. */
const CONFIRM_MS = 25

/** Refuses a pose that the head could not have reached, until later frames bear it out. */
export function createSpikeGate() {
  let last: { at: number; aim: Point } | null = null
  let doubted: { at: number; aim: Point; since: number } | null = null
  let velocity = ORIGIN

  return function admits(at: number, aim: Point, noise: number) {
    if (last) {
      const elapsed = at - last.at
      const expected = add(last.aim, scale(velocity, Math.min(elapsed, LONGEST_FORECAST_MS)))
      const reach = Math.min(SLACK_DEGREES + FASTEST_ACCELERATION * elapsed ** 2, WIDEST_DEGREES)
      const miss = Math.min(distance(aim, expected), distance(aim, last.aim))
      // Two wrong frames that point different ways do not bear each other out.
      if (doubted && distance(aim, doubted.aim) > distance(aim, last.aim)) doubted = null

      if (miss <= reach + NOISE_ALLOWANCE * noise) {
        velocity = towards(velocity, scale(subtract(aim, last.aim), 1 / elapsed), 0.6)
      } else if (doubted && at - doubted.since >= CONFIRM_MS) {
        velocity = scale(subtract(aim, doubted.aim), 1 / (at - doubted.at))
      } else {
        doubted = { at, aim, since: doubted?.since ?? at }
        return false
      }
    }
    last = { at, aim }
    doubted = null
    return true
  }
}
