import type { Profile } from '@/lib/profile'
import { clamp } from '@/lib/utils/numbers'
import { lidsOf } from './blink'
import type { Sighting } from './face-frame'
import { TIGHTEST_SQUINT } from './lid-baseline'

const RESTING_AFTER_MS = 1000
const ASLEEP_AFTER_MS = 5000
/** Lids flutter open during a doze, so it ends only when they have been open for about this long. */
const AWAKE_AFTER_MS = 3000

export const WIDE_AWAKE = { shut: false, resting: false }

/** `shut` is true of any frame with closed eyes, and `resting` of a closure that is no blink. */
export function createDozeWatch() {
  let shutMs = 0
  /** From 0 to 1. Shut eyes raise it and open ones lower it. */
  let drowsiness = 0
  let asleep = false

  return function read({ frameMs, face }: Sighting, settings: Pick<Profile, 'blinkThreshold'>) {
    // Lids that droop read as nearly shut, and a higher blink threshold allows for them.
    const shut = lidsOf(face) > Math.max(TIGHTEST_SQUINT, settings.blinkThreshold)
    shutMs = shut ? shutMs + frameMs : 0
    drowsiness = clamp(drowsiness + frameMs / (shut ? ASLEEP_AFTER_MS : -AWAKE_AFTER_MS), 0, 1)
    asleep = asleep ? drowsiness > 0 : drowsiness === 1
    return { shut, resting: asleep || shutMs >= RESTING_AFTER_MS }
  }
}
