import type { Profile } from '@/lib/profile'
import { screenShape } from '@/lib/theme'

const TABLET_HEIGHT = 80
/** A head's scatter is a share of the screen, and a short dwell needs a target well beyond it. */
const SHARE_FOR_A_POINTER = 0.1

export function suggestionHeight(profile: Profile, width: number, height: number) {
  const { tablet, target } = screenShape(width, height)
  // The other keyboards have more rows, and no height to spare.
  const roomy =
    profile.fasterTyping &&
    ['headGaze', 'hover'].includes(profile.accessMethod) &&
    profile.activeKeyboard === 'qwerty'
  const least = tablet ? TABLET_HEIGHT : target
  return roomy ? Math.max(least, Math.round(height * SHARE_FOR_A_POINTER)) : least
}
