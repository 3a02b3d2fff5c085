import { randomLcg, randomNormal } from 'd3-random'
import type { Face } from '@/lib/tracking/face-frame'
import {
  add,
  length,
  ORIGIN,
  type Point,
  RADIANS,
  rotate,
  scale,
  subtract,
  towards,
} from '@/lib/utils/point'
import type { Person } from './people'
import { RESTING_FACE } from './resting-face'

/** Lengths are centimetres from the middle of the screen, with up positive. */
export type Seat = {
  camera: Point
  head: Point
  distance: number
  /** Where the nose points, in degrees. */
  turn: Point
  roll: number
}

const FURTHEST_LOOK_DEGREES = 22
const MISS_PAST_EDGE_DEGREES = 3
const WILD = { share: 1 / 20, times: 3 }
const NOISE_DEGREES = 0.1
const SWAY = { degrees: 0.19, ms: 500 }

/** A person's eyes as the camera reports them. It knows nothing of how the app reads them. */
export function createEyes(person: Person, seat: Seat, seed: number) {
  const random = randomLcg(seed)
  const normal = randomNormal.source(random)()
  const noise = (size: number) => ({ x: size * normal(), y: size * normal() })
  let saccade = { from: ORIGIN, to: ORIGIN, ms: 0, doneMs: 0 }
  let [sway, wander] = [ORIGIN, ORIGIN]

  function bearingOf(spot: Point): Point {
    const { x, y } = subtract(spot, seat.head)
    return {
      x: Math.atan2(x, seat.distance) / RADIANS,
      y: Math.atan2(y, Math.hypot(x, seat.distance)) / RADIANS,
    }
  }

  const gaze = () =>
    saccade.doneMs < saccade.ms
      ? towards(saccade.from, saccade.to, saccade.doneMs / saccade.ms)
      : saccade.to

  /** `degrees` are from the middle of the screen. */
  function turnTo(degrees: Point, ms: number) {
    const scatter = person.scatter * (random() < WILD.share ? WILD.times : 1)
    saccade = { from: gaze(), to: add(degrees, noise(scatter)), ms, doneMs: 0 }
  }

  return {
    seat,
    turnTo,
    lookAt(spot: Point, pastEdge: boolean, ms = 0) {
      const degrees = subtract(bearingOf(spot), bearingOf(ORIGIN))
      if (!pastEdge) return turnTo(degrees, ms)
      const within = scale(degrees, Math.min(1, FURTHEST_LOOK_DEGREES / length(degrees)))
      turnTo(add(within, noise(MISS_PAST_EDGE_DEGREES)), ms)
    },
    /** The reading jumps although the head is still, as when glasses slip. */
    slip: (by: Point) => void (wander = add(wander, by)),

    faceAfter(ms: number): Face {
      saccade.doneMs += ms
      const kept = Math.exp(-ms / SWAY.ms)
      sway = add(scale(sway, kept), noise(SWAY.degrees * Math.sqrt(1 - kept ** 2)))
      wander = add(wander, noise(person.drift * Math.sqrt(ms / 600_000)))
      const head = add(seat.turn, sway)
      const eye = rotate(subtract(add(bearingOf(ORIGIN), gaze()), head), -seat.roll)
      const leaking = rotate(head, -seat.roll)
      const off = add(wander, noise(NOISE_DEGREES))
      const { gain, headLeak, bias } = person
      return {
        ...RESTING_FACE,
        x: seat.head.x - seat.camera.x,
        y: seat.head.y - seat.camera.y,
        z: seat.distance,
        yaw: head.x,
        pitch: head.y,
        roll: seat.roll,
        eyeYaw: gain[0] * eye.x + headLeak[0] * leaking.x + bias[0] + off.x,
        eyePitch: gain[1] * eye.y + headLeak[1] * leaking.y + bias[1] + off.y,
      }
    },
  }
}
