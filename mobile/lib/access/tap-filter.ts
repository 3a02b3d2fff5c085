import type { Profile } from '@/lib/profile'
import { distance } from '@/lib/utils/point'
import { RESTING_MS, type Touch } from './finger'
import { sameRect } from './geometry'
import type { Scene, SceneTarget } from './scene'

/** A touch that lands this soon after a selection, and this near, may be its second half. */
export const DOUBLE_TAP = { ms: 400, pixels: 48 }
/** A tremor's taps come faster than this, and the whole run of them is one. */
const TREMOR_GAP_MS = 200
/** A supporter's tap is over sooner than this. */
const SLOW_TAP_MS = 700

type Tap = Touch & {
  id: string
  at: number
  /** The communicator does not select by touch, so only a supporter can mean this tap. */
  bySupporter?: boolean
  /** When it landed, by the system's own clock. */
  stamp?: number
}

/** Tells a meant tap from the second half of a double one, and from a resting finger as it lifts. */
export function createTapFilter() {
  let last: (Tap & { scene: Scene; doubledUntil: number }) | undefined

  return function isMeant(tap: Tap, scene: Scene, settings: Pick<Profile, 'touchRepeatMs'>) {
    const target = scene.byId.get(tap.id)
    const mustBeQuick = tap.bySupporter && (target?.risky || target?.touchArea)
    const longestMs = mustBeQuick ? SLOW_TAP_MS : RESTING_MS
    if (tap.at - tap.landedAt > longestMs) return false
    if (last && target) {
      // Another finger has come and gone while this one lay there.
      if (tap.landedAt < last.landedAt) return false
      if (!target.plainTap && tap.at - last.at < settings.touchRepeatMs) return false
      const near = !tap.point || !last.point || distance(tap.point, last.point) < DOUBLE_TAP.pixels
      if (
        near &&
        trueLanding(tap, last) < last.doubledUntil &&
        !mayFollowAtOnce(target, last.id, last.scene)
      ) {
        last.doubledUntil = Math.max(last.doubledUntil, tap.at + TREMOR_GAP_MS)
        return false
      }
    }
    last = { ...tap, scene, doubledUntil: tap.at + DOUBLE_TAP.ms }
    return true
  }
}

/** A second tap is heard only once the first one's result is drawn, however long that takes. */
function trueLanding(tap: Tap, first: Tap) {
  const apartMs = tap.stamp && first.stamp ? tap.stamp - first.stamp : 0
  return apartMs > 0 ? Math.min(tap.landedAt, first.landedAt + apartMs) : tap.landedAt
}

/** A quick second tap counts only on what was in view: a neighbour, or a key that may be doubled. */
function mayFollowAtOnce(target: SceneTarget, firstId: string, sceneThen: Scene) {
  const then = sceneThen.byId.get(target.id)
  if (!then || !sameRect(then.rect, target.rect) || target.risky) return false
  // Shift changes a key's label and nothing else.
  if (target.label.toLowerCase() !== then.label.toLowerCase()) return false
  const typesACharacter = target.isKey && target.meaning !== undefined
  return target.id !== firstId || typesACharacter || target.repeats || target.plainTap
}
