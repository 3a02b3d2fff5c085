import { centreOf, distanceTo } from '@/lib/access/geometry'
import type { Size } from '@/lib/access/scene'
import { pointsACm, zoneLayout } from '@/lib/eyes/zones'
import { screenShape } from '@/lib/theme'
import { add, distance, ORIGIN, type Point, rotate, scale } from '@/lib/utils/point'
import { createEyes } from './eyes'
import type { Person } from './people'

const HAND_CM = 10
/** A mouse cannot leave the window, so this near its edge it stands for a look past it. */
const EDGE_POINTS = 40
const NEW_LOOK = { points: 20, restsMs: 50 }
const FIRST_GLANCES = { count: 5, ms: 160, cm: 2 }

/** Where a card's arrow tells someone to look: a hand's width past the edge. */
export function alongArrow(size: Size, zones: number, zone: number, perCm: number) {
  const { rect, arrow } = zoneLayout(size, zones).cards[zone]
  const [from, way] = [centreOf(rect), rotate({ x: 1, y: 0 }, arrow)]
  const toEdge = Math.min(
    (way.x > 0 ? size.width - from.x : from.x) / Math.abs(way.x),
    (way.y > 0 ? size.height - from.y : from.y) / Math.abs(way.y)
  )
  return add(from, scale(way, toEdge + HAND_CM * perCm))
}

/** A person who glances over the screen, and from then on looks wherever the mouse comes to rest. */
export function createMouseEyes(person: Person, size: Size) {
  const perCm = pointsACm(size)
  const inCm = ({ x, y }: Point) =>
    scale({ x: x - size.width / 2, y: size.height / 2 - y }, 1 / perCm)
  const upright = size.height >= size.width
  const camera = inCm(upright ? { x: size.width / 2, y: 0 } : { x: 0, y: size.height / 2 })
  const far = screenShape(size.width, size.height).tablet ? 50 : 35
  const eyes = createEyes(
    person,
    { camera, head: ORIGIN, turn: ORIGIN, roll: 0, distance: far },
    0.5
  )
  let [ms, glances] = [0, 0]
  let resting = { point: ORIGIN, ms: 0, looked: false }

  function lookAt(point: Point, zones: number) {
    const fromEdge = Math.min(point.x, point.y, size.width - point.x, size.height - point.y)
    const zone = zoneLayout(size, zones).cards.findIndex(({ rect }) => distanceTo(rect, point) < 12)
    const pastEdge = fromEdge < EDGE_POINTS && zone >= 0
    eyes.lookAt(inCm(pastEdge ? alongArrow(size, zones, zone, perCm) : point), pastEdge)
  }

  /** `mouse` is in fractions of the screen. */
  return function faceAfter(frameMs: number, mouse: Point, zones: number) {
    const point = { x: mouse.x * size.width, y: mouse.y * size.height }
    if (distance(point, resting.point) > NEW_LOOK.points) resting = { point, ms: 0, looked: false }
    ms += frameMs
    resting.ms += frameMs
    if (ms < FIRST_GLANCES.count * FIRST_GLANCES.ms) {
      if (ms > glances * FIRST_GLANCES.ms) {
        eyes.lookAt(rotate({ x: glances && FIRST_GLANCES.cm, y: 0 }, 90 * glances++), false)
      }
    } else if (!resting.looked && resting.ms >= NEW_LOOK.restsMs) {
      resting.looked = true
      lookAt(point, zones)
    }
    return eyes.faceAfter(frameMs)
  }
}
