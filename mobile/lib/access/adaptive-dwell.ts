import { type Profile, RANGES } from '@/lib/profile'
import { EYE_SHARE, SCREEN_DEGREES } from '@/lib/tracking/aim'
import { clamp } from '@/lib/utils/numbers'
import type { Point } from '@/lib/utils/point'
import { centreOf, distanceTo, grown, overlap } from './geometry'
import { type Scene, type SceneTarget, sitLevel } from './scene'

export type DwellSettings = Pick<Profile, 'dwellMs' | 'pointerSource'>

/** How far from its aim a head comes to rest, as a standard deviation. */
const SCATTER_DEGREES = 0.55
/** Nobody aims nearer than this to the edge of a target, unless that is its middle. */
const AIMED_WITHIN_DEGREES = 1.5
const NEARBY_DEGREES = 2
const CHANCE = { least: 0.0006, unforecast: 0.01 }
/** A border moves by no more than this share of the smaller target. */
const FURTHEST_LEAN = 1 / 6

/** Shares of the set dwell. A target that is 10% likely takes about a third, and 1% about a half. */
const SHARE = { least: 0.25, perSurprise: 0.03, inDoubt: 1.5 }
/** How likely a neighbour must be, against the target, to start lengthening the dwell, and to max it out. */
const DOUBT = { from: 0.0003, full: 0.3 }
/** Eyes point at whatever they read, so their dwell must outlast a glance at a suggestion. */
const SHORTEST_EYE_DWELL_MS = 600

/**
 * Moves a point towards the likelier of the two targets that it lies between, which is the same as
 * moving their border. The middle of the less likely one always stays its own.
 */
export function leanToLikely(scene: Scene, point: Point): Point {
  const [near, far] = scene.forecast ? targetsAround(scene, point) : []
  const [nearChance, farChance] = far ? [chanceOf(scene, near), chanceOf(scene, far)] : []
  if (!nearChance || !farChance) return point
  const [axis, side] = sitLevel(near.rect, far.rect)
    ? (['x', 'width'] as const)
    : (['y', 'height'] as const)
  const scatter = (scene[side] * SCATTER_DEGREES) / SCREEN_DEGREES
  const apart = centreOf(far.rect)[axis] - centreOf(near.rect)[axis]
  const most = Math.min(near.rect[side], far.rect[side]) * FURTHEST_LEAN
  const lean = (scatter ** 2 * Math.log(farChance / nearChance)) / apart
  return { ...point, [axis]: point[axis] + clamp(lean, -most, most) }
}

/** The dwell of Faster typing: short on a likely target, unless a neighbour may well be meant. */
export function weighedDwellMs(
  scene: Scene,
  target: SceneTarget,
  point: Point,
  { dwellMs, pointerSource }: DwellSettings
) {
  const chance = chanceOf(scene, target)
  if (!chance) return dwellMs
  const byChance = SHARE.least + SHARE.perSurprise / Math.sqrt(chance)
  const likelihood = neighbourLikelihood(scene, target, point)
  const doubt = clamp(Math.log(likelihood / DOUBT.from) / Math.log(DOUBT.full / DOUBT.from), 0, 1)
  const share = byChance + (SHARE.inDoubt - byChance) * doubt
  const byEye = EYE_SHARE[pointerSource] > 0
  const shortest = byEye ? Math.min(dwellMs, SHORTEST_EYE_DWELL_MS) : RANGES.dwellMs.min
  return clamp(dwellMs * share, shortest, RANGES.dwellMs.max)
}

function neighbourLikelihood(scene: Scene, target: SceneTarget, point: Point) {
  const weightOf = (aimedAt: SceneTarget) =>
    (chanceOf(scene, aimedAt) ?? CHANCE.unforecast) *
    Math.exp(-0.5 * (degreesOff(scene, aimedAt, point) / SCATTER_DEGREES) ** 2)
  const rivals = targetsAround(scene, point).filter(({ id }) => id !== target.id)
  return rivals.reduce((sum, rival) => sum + weightOf(rival), 0) / weightOf(target)
}

/** How far the point is from anywhere that someone who wants the target would aim. */
function degreesOff(scene: Scene, { rect }: SceneTarget, point: Point) {
  const centre = centreOf(rect)
  function along(axis: keyof Point, side: 'width' | 'height') {
    const degree = scene[side] / SCREEN_DEGREES
    const leeway = Math.max(0, rect[side] / 2 / degree - AIMED_WITHIN_DEGREES)
    return Math.max(0, Math.abs(point[axis] - centre[axis]) / degree - leeway)
  }
  return Math.hypot(along('x', 'width'), along('y', 'height'))
}

/** The nearest first. */
function targetsAround(scene: Scene, point: Point) {
  const reach = NEARBY_DEGREES / SCREEN_DEGREES
  const area = grown({ ...point, width: 0, height: 0 }, reach * scene.width, reach * scene.height)
  return scene.targets
    .filter(({ rect }) => overlap(rect, area))
    .sort((a, b) => distanceTo(a.rect, point) - distanceTo(b.rect, point))
}

function chanceOf({ forecast }: Scene, { meaning }: SceneTarget) {
  const chance = meaning === undefined ? undefined : forecast?.(meaning)
  return chance === undefined ? undefined : Math.max(CHANCE.least, chance)
}
