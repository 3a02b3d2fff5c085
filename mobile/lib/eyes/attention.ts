import { clamp } from '@/lib/utils/numbers'
import type { Visit } from './gaze/watcher'
import type { Choice } from './pages/choice'

/**
 * Eyes that are choosing go from the screen to a zone, stay, and come back. Eyes that are looking
 * round the room land between the zones, beyond them, or go from one straight to another.
 */
export type Attention = {
  /** Rises with each selection that looks meant, and falls faster with anything else. */
  trust: number
  /** Rises with each look that comes to nothing. */
  strays: number
  straysInARow: number
  /** The share of strays among the last dozen or so looks off the screen. A lucky run cannot hide it. */
  strayShare: number
  lastPlace?: Visit['place']
}

export const NO_ATTENTION: Attention = { trust: 0, strays: 0, straysInARow: 0, strayShare: 0 }

const TRUST = { most: 5, toAct: 3, toSend: 5, afterLapse: 1 }
const STRAYS = { most: 5, wandering: 3 }
const STRAY_SHARE = { overLooks: 12, mostAVisit: 3, unsettled: 0.05, aimless: 0.25 }
const CHECKS = { most: 2, whenAimless: { near: 1, acts: 2, sends: 3, emergency: 0 } }
/** The reading of a short glance at the screen is sometimes wild, and is no stray. */
const SHORTEST_STRAY_MS = { near: 500, far: 250 }

export const isWandering = ({ strays }: Attention) => strays >= STRAYS.wandering

export const isAimless = ({ strayShare }: Attention) => strayShare > STRAY_SHARE.aimless

/** One stray may be a miss, by someone who is struggling and must not be sent back to the start. */
export const hasLeft = (attention: Attention) =>
  isWandering(attention) && attention.straysInARow > 1

export function afterVisit(attention: Attention, visit: Visit): Attention {
  const { place, ms, selected, stares } = visit
  if (place === 'screen' && stares > 1) {
    // One stare is a rest. Several in a row are not reading, and may be the room behind the screen.
    const kept = (1 - 1 / STRAY_SHARE.overLooks) ** Math.min(stares - 1, STRAY_SHARE.mostAVisit)
    return { ...attention, strayShare: 1 - (1 - attention.strayShare) * kept }
  }
  const far = place === 'far'
  if (place === 'screen' || selected || ms < SHORTEST_STRAY_MS[far ? 'far' : 'near']) {
    return attention
  }
  const straysInARow = attention.straysInARow + 1
  return { ...moved(attention, far ? -4 : -2, far ? 2 : 1), straysInARow }
}

/** `byHeart`: the page is one of writing, where practised eyes go from zone to zone on purpose. */
export function afterSelection(
  attention: Attention,
  { place, from }: Visit,
  byHeart: boolean
): Attention {
  // A face or a television beside the screen draws the eyes to one zone again and again.
  const earned = place === attention.lastPlace ? 0 : 1
  const next =
    from === 'screen' ? moved(attention, earned, -1) : moved(attention, byHeart ? 0 : -2, -0.25)
  return { ...next, straysInARow: 0, lastPlace: place }
}

export function afterLapse(attention: Attention): Attention {
  return { ...attention, trust: Math.min(attention.trust, TRUST.afterLapse) }
}

/** How many times to ask before acting on a choice. */
export function checksFor({ weight }: Choice, attention: Attention) {
  if (weight && isAimless(attention)) return CHECKS.whenAimless[weight]
  const lacking = (needed: number) => Math.min(CHECKS.most, needed - attention.trust)
  if (weight === 'sends') return Math.max(1, lacking(TRUST.toSend))
  if (weight === 'acts') return Math.max(0, lacking(TRUST.toAct))
  const isUnsettled = attention.trust < TRUST.toAct && attention.strayShare > STRAY_SHARE.unsettled
  return Number(weight === 'near' && (isUnsettled || isWandering(attention)))
}

/** How much of a check one answer settles. Aimless eyes that did not read the question count for less. */
export function worthOfAnswer({ afterGlance }: Visit, attention: Attention) {
  return isAimless(attention) && !afterGlance ? 0.4 : 1
}

function moved(attention: Attention, trust: number, strays: number): Attention {
  return {
    ...attention,
    trust: clamp(attention.trust + trust, 0, TRUST.most),
    strayShare:
      attention.strayShare + (Number(strays > 0) - attention.strayShare) / STRAY_SHARE.overLooks,
    strays: clamp(attention.strays + strays, 0, STRAYS.most),
  }
}
