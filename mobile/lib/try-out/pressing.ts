import { REBOUND_MS } from '@/lib/access/switch-presses'
import { byTimedScan } from '@/lib/access/trial'
import type { Profile } from '@/lib/profile'
import { gestureOf } from '@/lib/tracking/tracker'
import { byLength, type Contact, contactsIn, leastLengthMs, repeatMs } from './contacts'
import {
  lightsStar,
  type Meter,
  type Moment,
  onceSelected,
  onStep,
  type Proposal,
  type SamplesOf,
  usualMost,
  wrongSelections,
} from './meter'

/** Nine keys, Skip, and the header's keys. */
const STEPS_A_PASS = 11
const SLOWEST_PRESS_MS = 3500
/** A press that comes later than this after the last is a second try. */
const LONGEST_ECHO_MS = 900
/** On a keyboard the key must also be found, which a lone star spares. */
const HEADROOM = 1.5
const QUICKEST_SCAN_MS = 800

export const pressing: Meter = {
  patienceMs: (profile) =>
    byTimedScan(profile)
      ? STEPS_A_PASS * profile.scanMs + profile.firstItemPauseMs + SLOWEST_PRESS_MS
      : 20_000,

  outcome(round, profile) {
    const litAt = round.moments.find(lightsStar)?.at ?? Infinity
    const late = round.moments.some(({ type, at }) => type === 'selected' && at > litAt)
    return onceSelected(round, profile) ?? (late && byTimedScan(profile) ? 'miss' : undefined)
  },

  measure({ moments }) {
    const presses = contactsIn(moments).filter(
      (press, index, all) => index === 0 || gapBetween(all[index - 1], press) >= REBOUND_MS.select
    )
    const lengths = byLength(presses)
    const arrivals = arrivalsIn(moments)
    const [answer, again] = presses.filter(
      ({ beganAt, ms }) => beganAt >= arrivals[0] && lengths.firmMs.includes(ms)
    )
    if (!answer) return null
    const litAt = Math.max(...arrivals.filter((at) => at <= answer.beganAt))
    // Whoever sees a press do nothing presses again on purpose.
    const counted = moments.some(
      ({ type, at }) =>
        type === 'selected' && at >= answer.beganAt && at <= answer.beganAt + answer.ms
    )
    const gapMs = again && counted ? gapBetween(answer, again) : Infinity
    return {
      ...lengths,
      wrongTries: [wrongSelections(moments)],
      delayMs: [answer.beganAt - litAt],
      echoMs: gapMs < LONGEST_ECHO_MS ? [gapMs] : [],
    }
  },

  propose: (samplesOf, profile, hitAll) => ({
    ...(byTimedScan(profile) && { scanMs: fittedScanMs(samplesOf('delayMs'), profile, hitAll) }),
    ...(!gestureOf(profile) && fittedFilters(samplesOf, profile)),
  }),
}

/** When the press that was down at `since` is over, along with a second one that follows it. */
export function endOfPresses(moments: Moment[], since: number) {
  const ends = contactsIn(moments)
    .map(({ beganAt, ms, ended }) => beganAt + (ended ? ms : SLOWEST_PRESS_MS))
    .filter((at) => at > since)
  return Math.max(since, ...ends.slice(0, 2))
}

const gapBetween = (first: Contact, next: Contact) => next.beganAt - first.beganAt - first.ms

/** Each time that the highlight came to the star. */
function arrivalsIn(moments: Moment[]) {
  const shown = moments.filter(({ type }) => type === 'shown')
  return shown
    .filter((moment, index) => lightsStar(moment) && !(index > 0 && lightsStar(shown[index - 1])))
    .map(({ at }) => at)
}

function fittedScanMs(delays: number[], { scanMs }: Profile, hitAll: boolean) {
  const quickest = hitAll ? Math.min(scanMs, Math.max(QUICKEST_SCAN_MS, 0.7 * scanMs)) : scanMs
  return onStep('scanMs', Math.max(quickest, HEADROOM * usualMost(delays)))
}

function fittedFilters(samplesOf: SamplesOf, profile: Profile): Proposal {
  const shortestPressMs = leastLengthMs('shortestPressMs', samplesOf, profile)
  const switchRepeatMs = onStep('switchRepeatMs', repeatMs(samplesOf))
  // With two switches, one press follows another on purpose.
  if (!byTimedScan(profile) || switchRepeatMs <= profile.switchRepeatMs) return { shortestPressMs }
  const pauseMs = Math.max(profile.firstItemPauseMs, switchRepeatMs)
  return { shortestPressMs, switchRepeatMs, firstItemPauseMs: onStep('firstItemPauseMs', pauseMs) }
}
