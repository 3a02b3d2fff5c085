import { byDwell, byTimedScan } from '@/lib/access/trial'
import { type Profile, RANGES } from '@/lib/profile'
import { clamp } from '@/lib/utils/numbers'

/** Against the time that was set when the supporter allowed changes. */
const SHARES = { least: 0.7, most: 2 }

/** The speed that the communicator may set outside the lock, and how far. */
export function ownSpeedOf(profile: Profile) {
  const setting = byDwell(profile) ? 'dwellMs' : byTimedScan(profile) ? 'scanMs' : null
  if (!setting || !profile.ownSpeed) return null
  const { min, max, step } = RANGES[setting]
  const allowedAt = profile.ownSpeed[setting]
  const bound = (share: number) => clamp(Math.round((allowedAt * share) / step) * step, min, max)
  const value = profile[setting]
  // The supporter may since have set a time outside the bounds, and one step must not leap from it.
  const range = {
    min: Math.min(value, bound(SHARES.least)),
    max: Math.max(value, bound(SHARES.most)),
    step,
  }
  return { setting, range } as const
}
