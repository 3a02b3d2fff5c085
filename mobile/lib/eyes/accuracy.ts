import { ZONE_COUNTS } from '@/lib/profile'
import type { ZoneCount } from './zones'

/** Running means over about the last hundred selections. */
export type Accuracy = {
  selections: number
  squaredMiss: number
  takenBack: number
  retried: number
}

export const NO_ACCURACY: Accuracy = { selections: 0, squaredMiss: 0, takenBack: 0, retried: 0 }

/** The widest scatter, in degrees on each axis, at which so many zones go wrong about 1 time in 50. */
const WIDEST_SCATTER: Record<ZoneCount, number> = { 2: Infinity, 4: 5.6, 6: 4.2, 8: 3.25 }
const SELECTIONS = { toJudge: 60, remembered: 100 }
const TAKEN_BACK = { allowsMore: 0.015, needsFewer: 0.1 }
const MOST_WASTED = 0.18
/** A layout that has been learned is kept until it is clearly too fine. */
const KEEP_MARGIN = 1.25
const WILD_DEGREES = 12

/** `retried`: the look before it came to nothing. */
type Selection = { miss: number; takesBack: boolean; retried: boolean }

export function noteSelection(before: Accuracy, { miss, takesBack, retried }: Selection): Accuracy {
  const selections = before.selections + 1
  const follow = (mean: number, value: number) =>
    mean + (value - mean) / Math.min(selections, SELECTIONS.remembered)
  return {
    selections,
    squaredMiss: follow(before.squaredMiss, Math.min(miss, WILD_DEGREES) ** 2),
    takenBack: follow(before.takenBack, Number(takesBack)),
    retried: follow(before.retried, Number(retried)),
  }
}

/** The number of zones that would suit better than this one, once there is enough to go by. */
export function betterCount(accuracy: Accuracy, count: ZoneCount) {
  const { selections, squaredMiss, takenBack, retried } = accuracy
  if (selections < SELECTIONS.toJudge) return undefined
  const scatter = Math.sqrt(squaredMiss / 2)
  if (takenBack > TAKEN_BACK.needsFewer || scatter > WIDEST_SCATTER[count] * KEEP_MARGIN) {
    return fewerThan(count)
  }
  // Two zones double every selection, which costs more than the retries.
  if (retried + takenBack > MOST_WASTED) return count > 4 ? fewerThan(count) : undefined
  if (takenBack > TAKEN_BACK.allowsMore) return undefined
  return ZONE_COUNTS.find((more) => more > count && scatter <= WIDEST_SCATTER[more])
}

export function fewerThan(count: ZoneCount) {
  return ZONE_COUNTS.findLast((fewer) => fewer < count)
}
