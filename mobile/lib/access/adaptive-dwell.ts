import { type Profile, RANGES } from '@/lib/profile'
import { EYE_SHARE, SCREEN_DEGREES } from '@/lib/tracking/aim'
import { clamp } from '@/lib/utils/numbers'
import type { Point } from '@/lib/utils/point'
import { distanceTo, grown, nearest, overlap } from './geometry'
import { targetAt } from './hit-test'
import type { Scene, SceneTarget } from './scene'
import { scatterOf } from './skill/scatter'
import { type Skill, withCaution } from './skill/skill'

export type DwellSettings = Pick<Profile, 'dwellMs' | 'pointerSource' | 'pointerGain'>

/** Nobody aims nearer than this to the edge of a target, unless that is its middle. */
const AIMED_WITHIN_DEGREES = 1.5
const NEARBY_DEGREES = 2.5
/** Names and misspellings need letters that no forecast expects, so each keeps a claim on its own key. */
const CHANCE = { least: 0.0006, leastClaim: 0.003, unforecast: 0.01 }
/** How much of a neighbour a target can take, and how much it can keep once the pointer has settled. */
const REACH = { toTake: 0.22, toKeep: 0.4 }
/** A target holds a pointer that has settled on it against sway, but lets go of one that is passing. */
const GRIP = { degrees: 1, fullAfterMs: 400 }

/** Shares of the set dwell. A target that is 10% likely takes about a third, and 1% about a half. */
const SHARE = { least: 0.25, perSurprise: 0.03, inDoubt: 1.2, inDoubtIfSteady: 1.6 }
/** The odds that a neighbour is meant at which the dwell starts to grow, and at which it stops. */
const DOUBT = { from: 0.01, full: 0.3 }
/** A head with less scatter than this is seldom in doubt, so it can afford to wait at longer odds. */
const STEADY = { belowDegrees: 0.95, power: 5 }
/** How often a pointer that steps off a key goes to any one place beside it. */
const STEPPING_OFF = 0.03
/** Eyes point at whatever they read, so their dwell must outlast a glance at a suggestion. */
const SHORTEST_EYE_DWELL_MS = 600

/**
 * The key or suggestion that is most likely meant by a point in pixels. The middle of each is always
 * its own. There is none where the forecast has nothing to say about `hit`, the plain answer.
 */
export function likeliestAt(
  scene: Scene,
  point: Point,
  hit: SceneTarget | undefined,
  scatter: number,
  current?: { id: string; forMs: number }
) {
  const under = hit && chanceOf(scene, hit) && targetAt(scene, point)
  if (!under || !chanceOf(scene, under)) return undefined
  const gripOf = ({ id }: SceneTarget) =>
    id === current?.id ? Math.min(1, current.forMs / GRIP.fullAfterMs) : 0

  const reaches = (target: SceneTarget) => {
    const share = REACH.toTake + (REACH.toKeep - REACH.toTake) * gripOf(target)
    const byX = share * Math.min(target.rect.width, under.rect.width)
    const byY = share * Math.min(target.rect.height, under.rect.height)
    return chanceOf(scene, target) && distanceTo(grown(target.rect, byX, byY), point) === 0
  }
  return nearest(
    targetsAround(scene, point).filter(reaches),
    (target) => -claimOf(scene, target, point, scatter, GRIP.degrees * gripOf(target))
  )
}

/** The dwell of Faster typing: short on a likely target, unless a neighbour may well be meant. */
export function weighedDwellMs(
  scene: Scene,
  target: SceneTarget,
  point: Point,
  { dwellMs, pointerSource, pointerGain }: DwellSettings,
  skill: Skill,
  lastSelectedId?: string
) {
  const chance = chanceOf(scene, target)
  if (!chance) return dwellMs
  const scatter = scatterOf(skill, pointerGain)
  const claim = (one: SceneTarget) => claimOf(scene, one, point, scatter)
  const rivals = targetsAround(scene, point).filter(({ id }) => id !== target.id)
  // To select a key again, the pointer must step off it, and so onto its neighbour.
  const steppedOff = rivals.find(({ id }) => id === lastSelectedId)
  const returning = STEPPING_OFF * ((steppedOff && chanceOf(scene, steppedOff)) ?? 0)
  const odds = rivals.reduce((sum, rival) => sum + claim(rival), returning) / claim(target)
  const haste = Math.min(1, scatter / STEADY.belowDegrees) ** STEADY.power
  const doubt = clamp(Math.log(odds / haste / DOUBT.from) / Math.log(DOUBT.full / DOUBT.from), 0, 1)
  const byChance = SHARE.least + SHARE.perSurprise / Math.sqrt(chance)
  const inDoubt = haste * SHARE.inDoubt + (1 - haste) * SHARE.inDoubtIfSteady
  const share = byChance + Math.max(0, inDoubt - byChance) * doubt
  const byEye = EYE_SHARE[pointerSource] > 0
  const shortest = byEye ? Math.min(dwellMs, SHORTEST_EYE_DWELL_MS) : RANGES.dwellMs.min
  return clamp(withCaution(dwellMs * share, dwellMs, skill), shortest, RANGES.dwellMs.max)
}

/** The chance that the target is wanted, times that of a pointer aimed at it landing here. */
function claimOf(scene: Scene, target: SceneTarget, point: Point, scatter: number, slack = 0) {
  const { x, y, width, height } = target.rect
  const across = Math.max(0, degreesOff(point.x - x, width, scene.width) - slack)
  const down = Math.max(0, degreesOff(point.y - y, height, scene.height) - slack)
  const chance = Math.max(CHANCE.leastClaim, chanceOf(scene, target) ?? CHANCE.unforecast)
  return chance * Math.exp((-0.5 * (across ** 2 + down ** 2)) / scatter ** 2)
}

/** How far a place along one side of a target is from anywhere that someone who wants it would aim. */
function degreesOff(along: number, side: number, screen: number) {
  const degree = screen / SCREEN_DEGREES
  const leeway = Math.max(0, side / 2 / degree - AIMED_WITHIN_DEGREES)
  return Math.abs(along - side / 2) / degree - leeway
}

function targetsAround(scene: Scene, { x, y }: Point) {
  const reach = NEARBY_DEGREES / SCREEN_DEGREES
  const area = grown({ x, y, width: 0, height: 0 }, reach * scene.width, reach * scene.height)
  return scene.targets.filter(({ rect }) => overlap(rect, area))
}

function chanceOf({ forecast }: Scene, { meaning }: SceneTarget) {
  const chance = meaning === undefined ? undefined : forecast?.(meaning)
  return chance === undefined ? undefined : Math.max(CHANCE.least, chance)
}
