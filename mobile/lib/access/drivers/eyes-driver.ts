import { betterCount, NO_ACCURACY, noteSelection } from '@/lib/eyes/accuracy'
import {
  afterLapse,
  afterSelection,
  afterVisit,
  checksFor,
  hasLeft,
  isAimless,
  isWandering,
  NO_ATTENTION,
  worthOfAnswer,
} from '@/lib/eyes/attention'
import type { Learner } from '@/lib/eyes/gaze/learner'
import { createWatcher, type Visit } from '@/lib/eyes/gaze/watcher'
import { createNavigator } from '@/lib/eyes/navigator'
import { AT_THE_TOP, type Choice, type Effect, type World } from '@/lib/eyes/pages/choice'
import { blinkSwitchChoice } from '@/lib/eyes/pages/questions'
import type { EyesView } from '@/lib/eyes/pages/view'
import { afterStar, STAR_MS } from '@/lib/eyes/practice'
import { type Aiming, createSelector } from '@/lib/eyes/selector'
import { createSignReader } from '@/lib/eyes/signs'
import { FINISHING } from '@/lib/prediction/forecast'
import type { Profile } from '@/lib/profile'
import type { EyeSample } from '@/lib/tracking/eye-reader'
import type { PointerSample } from '@/lib/tracking/pointer-sample'
import type { Scene } from '../scene'
import { type AccessEvent, type Feedback, NO_FEEDBACK, type Outcome } from './driver'

export type EyesOutcome = Outcome & {
  view: EyesView
  /** The eyes seem to be looking round the room, so only a look that starts on the screen counts. */
  wandering: boolean
  /** What a choice does, if that is not to select a target. */
  effect?: Exclude<Effect, { type: 'select' }>
  sound?: Aiming['event']
}

/** After this long with no selection, whatever was left open closes. */
const LAPSE_MS = 30_000
/** On a page with no zone for the menu, a look held this much longer opens it. */
const HELD_FOR_MENU_MS = 3000
const SELECTIONS_BETWEEN_OFFERS = { more: 1000, fewer: 100 }

/** Eyes alone: the scene is dealt into a few zones that lie past the screen's edges. */
export function createEyesDriver(learner: Learner, worldNow: () => World) {
  const watcher = createWatcher(learner)
  const aim = createSelector()
  const readSigns = createSignReader()
  const navigator = createNavigator()
  let attention = NO_ATTENTION
  let judged = { zones: 0, accuracy: NO_ACCURACY, offerAt: 0 }
  let feedback: Feedback = NO_FEEDBACK
  let lastEyes: EyeSample | undefined
  let [actedAt, proven, unreadable] = [Infinity, false, false]
  /** The letters as they stood when the eyes were last seen to be choosing. */
  let meantDraft = navigator.position().draft
  /** Selections since the menu was opened. */
  let inMenu = 0

  function viewOf(scene: Scene, profile: Profile) {
    return navigator.view({ scene, profile, world: worldNow(), unreadable })
  }

  function scoreStar(at: number, hit: boolean) {
    const { practice } = navigator.position()
    if (practice) navigator.move({ practice: afterStar(practice, hit, lastEyes) })
    actedAt = at
  }

  function noteEnded(visit: Visit) {
    const before = attention
    attention = afterVisit(attention, visit)
    if (attention.straysInARow === before.straysInARow) return
    const isDoubted = attention.strays > 1 || isAimless(attention)
    if (navigator.position().check && isDoubted) navigator.move({ check: null })
    if (!hasLeft(attention) || navigator.position().practice) return
    navigator.move({ ...AT_THE_TOP, draft: meantDraft })
    learner.takeBack(1, 1)
  }

  /** `visit` is the look that chose. A finger on the card has none, and is never doubted. */
  function choose(at: number, zone: number, view: EyesView, profile: Profile, visit?: Visit) {
    const picked = view.page[zone]
    if (!picked) return undefined
    const { menu, check } = navigator.position()
    const wanted = view.star
    actedAt = at
    inMenu = menu === null ? 1 : inMenu + 1
    if (visit) {
      proven = true
      judged.accuracy = noteSelection(judged.accuracy, {
        miss: visit.miss,
        takesBack: picked.takesBack ?? false,
        retried: attention.straysInARow > 0,
      })
      attention = afterSelection(attention, visit, view.writing !== undefined)
      watcher.select(at, wanted === undefined || wanted === zone)
      // The mistake was either the last thing before the menu, or the opening of the menu itself.
      if (picked.takesBack) learner.takeBack(inMenu, inMenu + 1)
      if (check?.zone === zone && visit.from !== 'screen') return navigator.move(AT_THE_TOP)
    }
    if (wanted !== undefined) scoreStar(at, wanted === zone)

    // A trial is a check itself, and has no time for more.
    const isProof = worldNow().onTrial && picked.weight === 'acts'
    const doubt =
      visit && !isProof
        ? { checks: checksFor(picked, attention), worth: worthOfAnswer(visit, attention) }
        : { checks: 0, worth: Infinity }
    const done = navigator.choose(zone, picked, profile.eyeZones, doubt)
    if (!isWandering(attention)) meantDraft = navigator.position().draft
    if (done) offerZones(done, profile)
    return done
  }

  /** More zones can wait for the end of a message. Someone who needs fewer may never get there. */
  function offerZones({ effect }: Choice, { eyeZones, offerZones }: Profile) {
    const { accuracy, offerAt } = judged
    const { settled, resting } = worldNow()
    if (!effect || !offerZones || !settled || resting || accuracy.selections < offerAt) return
    const offer = betterCount(accuracy, eyeZones)
    const spoke = effect.type === 'select' && effect.target.meaning === FINISHING
    const isAGoodMoment = spoke || (effect.type === 'edit' && offer && offer < eyeZones)
    if (!offer || !isAGoodMoment) return
    judged.offerAt =
      accuracy.selections + SELECTIONS_BETWEEN_OFFERS[offer > eyeZones ? 'more' : 'fewer']
    navigator.move({ offer })
  }

  function look(sample: PointerSample, view: EyesView, scene: Scene, profile: Profile) {
    const { at, eyes, gesture, faceLost, eyesShut } = sample
    const awake = eyesShut ? undefined : eyes
    const watched = watcher.step(at, awake, scene, view.page.length, view.star)
    const { visit, ended, point, live } = watched
    lastEyes = faceLost ? undefined : (eyes ?? lastEyes)
    if (ended) noteEnded(ended)

    const wandering = isWandering(attention)
    const { zone, progress, event } = aim(
      { at, visit, live, gesture, wandering },
      view.page,
      profile
    )
    const { gaze } = feedback
    const drawn = worldNow().resting ? null : point
    if (gaze?.point !== drawn || gaze.zone !== zone || gaze.progress !== progress) {
      feedback = { ...NO_FEEDBACK, gaze: { point: drawn, zone, progress } }
    }
    if (event === 'select' && zone !== undefined && visit) {
      return { sound: event, done: choose(at, zone, view, profile, visit) }
    }

    const signs = readSigns(at, eyes, point, proven)
    const { surface, menu } = navigator.position()
    const held = typeof visit?.place === 'number' ? visit.steadyMs : 0
    const asksForMenu = signs.closings > 0 || held > profile.dwellMs + HELD_FOR_MENU_MS
    unreadable = signs.unreadable
    if (asksForMenu && surface === 'yesNo' && menu === null && profile.eyeZones === 2) {
      navigator.move({ ...AT_THE_TOP, menu: 0 })
      actedAt = at
    }
    const takesBlink = signs.closings === 2 && view.placard?.sign === 'blink'
    // Ticks would nag someone who is resting or looking about.
    const sound = event && (wandering || worldNow().resting) ? undefined : event
    return { sound, done: takesBlink ? blinkSwitchChoice(worldNow()) : undefined }
  }

  function passTime(at: number, { star }: EyesView, profile: Profile) {
    if (star !== undefined) {
      actedAt = Math.min(actedAt, at)
      if (at - actedAt > STAR_MS + profile.dwellMs) scoreStar(at, false)
    } else if (at - actedAt > LAPSE_MS) {
      navigator.move(AT_THE_TOP)
      attention = afterLapse(attention)
      actedAt = Infinity
    }
  }

  return function drive(event: AccessEvent, scene: Scene, profile: Profile): EyesOutcome {
    const { at } = event
    if (judged.zones !== profile.eyeZones) {
      judged = { zones: profile.eyeZones, accuracy: NO_ACCURACY, offerAt: 0 }
    }
    if (event.type === 'practise') {
      navigator.move({ ...AT_THE_TOP, practice: { hits: [] } })
      actedAt = at
    }
    passTime(at, viewOf(scene, profile), profile)

    const looked =
      event.type === 'face' ? look(event, viewOf(scene, profile), scene, profile) : undefined
    const tapped =
      event.type === 'zone' ? choose(at, event.zone, viewOf(scene, profile), profile) : undefined
    const effect = (looked?.done ?? tapped)?.effect
    const selects = effect?.type === 'select'
    return {
      feedback,
      view: viewOf(scene, profile),
      wandering: isWandering(attention),
      selection: selects
        ? { id: effect.target.id, via: tapped ? 'assistive' : 'pointer' }
        : undefined,
      effect: selects ? undefined : effect,
      sound: looked?.sound,
    }
  }
}
