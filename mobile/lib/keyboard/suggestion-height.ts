import { FEW_SLOTS, SLOTS } from '@/lib/prediction/slots'
import type { Profile } from '@/lib/profile'
import { screenShape } from '@/lib/theme'
import { clamp } from '@/lib/utils/numbers'

const TABLET_HEIGHT = 80
/** A head's scatter is a share of the screen, and a short dwell needs a target well beyond it. */
const SHARE_FOR_A_POINTER = { all: 0.1, few: 0.14 }
const SHARE_FOR_PICTURES = 0.088

export function wordRowShape(profile: Profile, width: number, height: number) {
  const { tablet, wide, target } = screenShape(width, height)
  const slots = profile.fewerSuggestions ? FEW_SLOTS : SLOTS
  const lines = tablet || wide ? 1 : slots / FEW_SLOTS
  // The other keyboards have more rows, and no height to spare.
  const roomy =
    profile.fasterTyping &&
    ['headGaze', 'hover'].includes(profile.accessMethod) &&
    profile.activeKeyboard === 'qwerty'
  const share = SHARE_FOR_A_POINTER[profile.fewerSuggestions ? 'few' : 'all']
  const least = tablet ? TABLET_HEIGHT : target
  return { slots, lines, height: roomy ? Math.max(least, Math.round(height * share)) : least }
}

/** A row of pictures. An upright phone has four places, and is given the height for a word under each. */
export function pictureRowShape(width: number, height: number) {
  const { tablet, wide, target } = screenShape(width, height)
  if (wide) return { columns: SLOTS, height: tablet ? TABLET_HEIGHT : target }
  return {
    columns: 4,
    height: clamp(Math.round(height * SHARE_FOR_PICTURES), target, TABLET_HEIGHT),
  }
}
