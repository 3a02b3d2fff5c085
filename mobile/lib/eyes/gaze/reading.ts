import type { Size } from '@/lib/access/scene'
import type { EyeSample } from '@/lib/tracking/eye-reader'
import { clamp } from '@/lib/utils/numbers'
import { type Point, RADIANS, rotate, subtract } from '@/lib/utils/point'
import { pointsACm } from '../zones'

/** One moment of a face, in degrees along the face's own axes, where its errors stay when it lies down. */
export type Reading = {
  /** The eyes' turn as the camera reports it. */
  eye: Point
  head: Point
  /** The turn that would truly put the eyes on the middle of the screen. */
  toMiddle: Point
  roll: number
}

const DISTANCE_CM = { least: 15, most: 120 }

/** The screen as a face sees it, in centimetres. A gaze is in degrees from its middle, up positive. */
export function viewpointOf({ face, cameraSide }: EyeSample, size: Size) {
  const perCm = pointsACm(size)
  const half = { x: size.width / perCm / 2, y: size.height / perCm / 2 }
  const side = cameraSide ?? (half.y >= half.x ? { x: 0, y: 1 } : { x: -1, y: 0 })
  const middle = { x: -side.x * half.x - face.x, y: -side.y * half.y - face.y }
  const z = clamp(face.z, DISTANCE_CM.least, DISTANCE_CM.most)
  const bearing = { x: angleTo(middle.x, z), y: angleTo(middle.y, z) }
  return { face, perCm, half, middle, z, bearing }
}

type Viewpoint = ReturnType<typeof viewpointOf>

export function readingOf({ face: { yaw, pitch, roll }, bearing }: Viewpoint, eye: Point): Reading {
  const head = { x: yaw, y: pitch }
  return { eye, head: rotate(head, -roll), toMiddle: rotate(subtract(bearing, head), -roll), roll }
}

/** From the screen's middle to its edges, in degrees. */
export function edgesOf({ middle, half, z }: Viewpoint): Point {
  return {
    x: (angleTo(middle.x + half.x, z) - angleTo(middle.x - half.x, z)) / 2,
    y: (angleTo(middle.y + half.y, z) - angleTo(middle.y - half.y, z)) / 2,
  }
}

/** Where a gaze meets the plane of the screen, in points from its top left. */
export function landingOf({ middle, half, z, bearing, perCm }: Viewpoint, gaze: Point): Point {
  return {
    x: (half.x + z * Math.tan((bearing.x + gaze.x) * RADIANS) - middle.x) * perCm,
    y: (half.y - z * Math.tan((bearing.y + gaze.y) * RADIANS) + middle.y) * perCm,
  }
}

function angleTo(offset: number, distance: number) {
  return Math.atan(offset / distance) / RADIANS
}
