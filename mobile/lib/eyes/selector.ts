import { DELIBERATE_DWELL_MS, LOCKOUT_MS } from '@/lib/access/scene'
import { type Profile, RANGES } from '@/lib/profile'
import type { FaceGesture } from '@/lib/tracking/pointer-sample'
import type { Visit, Watched } from './gaze/watcher'
import type { Choice, Page } from './pages/choice'

type Settings = Pick<Profile, 'selectGesture' | 'dwellMs' | 'fasterTyping'>

type Moment = Pick<Watched, 'visit' | 'live'> & {
  at: number
  gesture: FaceGesture | null
  wandering: boolean
}

export type Aiming = {
  zone?: number
  progress: number
  /** On the one frame in which the zone lights, and in which it is selected. */
  event?: 'enter' | 'select'
}

const NOWHERE: Aiming = { progress: 0 }
/** A shorter stay is a stray reading, and gets no light or sound. */
const LIGHTS_AFTER_MS = 170
/** In degrees. A look that falls further short of its zone may be a misread look at the screen. */
const MOST_SHORT_BY = 4.5
/** With Faster typing, in a run of writing, a look that is well clear of the screen needs less dwell. */
const HURRY = { withinMs: 5000, clear: 0.3, otherwise: 0.6 }
/** Someone who has long been reading is likelier to be pausing on a word than choosing. */
const READING = { fixations: 12, ms: 6000, dwells: 1.75 }
/** So is someone who has lately paused on the screen, if the look is not well clear of it. */
const PAUSING = { leastMs: 750, withinMs: 10_000, dwells: 2 }

/** Decides when a visit to a zone selects it: by dwell once a visit, and by every blink or smile. */
export function createSelector() {
  let seen: { visit: Visit; key?: string; lit: boolean; spent: boolean; since: number } | undefined
  let [selectedAt, pausedAt] = [-Infinity, -Infinity]
  let fixationsOnScreen = 0
  let steadyMs = 0

  function dwellFor(visit: Visit, choice: Choice, { dwellMs, fasterTyping }: Settings) {
    if (choice.weight === 'emergency') return dwellMs
    if (choice.effect?.type === 'select' && choice.effect.target.deliberate) {
      return Math.max(dwellMs, DELIBERATE_DWELL_MS)
    }
    const isClear = visit.shortBy < MOST_SHORT_BY
    const leadsToCall = choice.sign === 'more' || choice.weight === 'near'
    const hasPaused = visit.beganAt - pausedAt < PAUSING.withinMs
    if (hasPaused && !isClear && !leadsToCall) return dwellMs * PAUSING.dwells
    const idleMs = visit.beganAt - selectedAt
    if (fixationsOnScreen >= READING.fixations && idleMs > READING.ms)
      return dwellMs * READING.dwells
    const inARun = idleMs < HURRY.withinMs
    if (!fasterTyping || !inARun || choice.weight) return dwellMs
    const share = isClear ? HURRY.clear : HURRY.otherwise
    return Math.max(RANGES.dwellMs.min, dwellMs * share)
  }

  return function aim(moment: Moment, page: Page, settings: Settings): Aiming {
    const { at, visit, live, gesture, wandering } = moment
    if (!visit) return NOWHERE
    if (visit.place === 'screen' && visit.steadyMs < steadyMs - LIGHTS_AFTER_MS / 2) {
      fixationsOnScreen++
    }
    steadyMs = visit.steadyMs
    if (visit.place === 'screen' && steadyMs > PAUSING.leastMs) pausedAt = at
    const zone = visit.place
    if (typeof zone !== 'number') return NOWHERE

    const choice = page[zone]
    if (seen?.visit !== visit) {
      seen = { visit, key: choice?.key, lit: false, spent: visit.from === null, since: at }
    }
    if (seen.key !== choice?.key) {
      // What appears under resting eyes was not chosen by them.
      seen.spent ||= visit.ms > LIGHTS_AFTER_MS
      Object.assign(seen, { key: choice?.key, since: at })
    }
    const isStray = wandering && visit.from !== 'screen' && choice?.weight !== 'emergency'
    const byDwell = settings.selectGesture === 'dwell'
    if (!choice || isStray || (byDwell && seen.spent)) return NOWHERE

    const progress = byDwell ? Math.min(1, visit.steadyMs / dwellFor(visit, choice, settings)) : 0
    const gestured = gesture !== null && gesture.beganAt >= seen.since - LIGHTS_AFTER_MS
    if ((byDwell ? live && progress === 1 : gestured) && at >= selectedAt + LOCKOUT_MS) {
      seen.spent = seen.lit = true
      selectedAt = at
      fixationsOnScreen = 0
      return { zone, progress: 0, event: 'select' }
    }
    if (visit.ms < LIGHTS_AFTER_MS) return NOWHERE
    const event = seen.lit ? undefined : 'enter'
    seen.lit = true
    return { zone, progress, event }
  }
}
