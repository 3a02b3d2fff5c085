import type { Profile } from '@/lib/profile'
import { switchesInUse } from './drivers/switch-driver'

/** The act that selects, as an instruction names it. */
export function wayOf(profile: Profile) {
  const { accessMethod, selectGesture } = profile
  if (accessMethod === 'headGaze') return selectGesture
  if (accessMethod === 'switch') return switchesInUse(profile) === 1 ? 'oneSwitch' : 'twoSwitches'
  return accessMethod === 'hover' ? 'dwell' : accessMethod
}
