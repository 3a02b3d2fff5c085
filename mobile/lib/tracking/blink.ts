import type { Profile } from '@/lib/profile'
import { type Face, LONGEST_FRAME_MS, type Sighting } from './face-frame'
import { createLidBaseline } from './lid-baseline'
import { createOnset } from './onset'
import type { GestureReading } from './pointer-sample'

export type BlinkSettings = Pick<Profile, 'blinkThreshold' | 'shortestBlinkMs'>

export const LONGEST_BLINK_MS = 600

const ABOVE_BASELINE = 0.15
/** A squint passes the threshold too, so a blink must go this much further at its deepest. */
const DEEPER_BY = 1.55
const DEEPEST_ASKED = 0.8
const LONGEST_UNSEEN_MS = 100
const CLOSING_MS = { brisk: 170, slowest: 350 }
/** Lids count as held shut while they stay this far from the threshold to their peak. */
const HELD_SHARE = 0.7
const BRISK_OPENING = { ms: 30, timesClosing: 2.4 }
const SLOW_LIDS = { ms: 45, evenness: 0.8 }
/** Reflexes come in runs, so a closure this soon after another must be held for longer. */
const FLUTTER = { withinMs: 300, extraMs: 100 }

/** `seenMs` is a clock that stands still in a dropout, so that a dropout lengthens no blink. */
type Lids = { at: number; seenMs: number; score: number }

type Closure = { level: number; beganAt: number; flutters: boolean; course: Lids[] }

/** Both eyes must close, so a blink is as deep as the more open one. */
export const lidsOf = (face: Face) => Math.min(face.blinkLeft, face.blinkRight)

/** Tells a meant blink from a reflex, a squint, a rest and a dropout. It selects on reopening. */
export function createBlinkDetector() {
  const baselineOf = createLidBaseline()
  const onsetOf = createOnset(400)
  let last: Lids | null = null
  let closure: Closure | null = null
  let openedAt = -Infinity

  return function read({ at, frameMs, face }: Sighting, settings: BlinkSettings): GestureReading {
    const before = last
    const lids = { at, seenMs: (before?.seenMs ?? 0) + frameMs, score: lidsOf(face) }
    last = lids
    const level = Math.max(
      settings.blinkThreshold,
      baselineOf(lids.score, frameMs) + ABOVE_BASELINE
    )
    const { beganAt } = onsetOf(at, lids.score)

    if (!closure) {
      if (lids.score <= level) return { underWay: false }
      const flutters = at - openedAt < FLUTTER.withinMs
      closure = { level, beganAt, flutters, course: [before ?? lids] }
    }
    const resting = at - closure.course[0].at > LONGEST_BLINK_MS + 2 * LONGEST_FRAME_MS
    if (!resting) closure.course.push(lids)
    if (lids.score > (resting ? level : closure.level)) return { underWay: !resting }

    const ended = closure
    closure = null
    openedAt = at
    const meant = !resting && isMeant(ended, settings)
    return { underWay: false, completedFrom: meant ? ended.beganAt : undefined }
  }
}

/** The score that both lids must pass at the deepest point of a blink. */
export function shutScore(blinkThreshold: number) {
  return Math.max(blinkThreshold, Math.min(blinkThreshold * DEEPER_BY, DEEPEST_ASKED))
}

function isMeant({ course, level, beganAt, flutters }: Closure, settings: BlinkSettings) {
  const [first, final] = [course[0], course[course.length - 1]]
  const unseenMs = final.at - first.at - (final.seenMs - first.seenMs)
  if (first.score > level || unseenMs > LONGEST_UNSEEN_MS) return false

  const shut = course.find(
    ({ score }) => score > Math.max(level, shutScore(settings.blinkThreshold))
  )
  if (!shut) return false

  const closed = spanAbove(course, level)
  if (closed.to - closed.from + unseenMs > LONGEST_BLINK_MS) return false

  const peak = Math.max(...course.map(({ score }) => score))
  const held = spanAbove(course, level + (peak - level) * HELD_SHARE)
  const [closingMs, openingMs] = [held.from - closed.from, closed.to - held.to]
  const creptMs = isSlowBothWays(closingMs, openingMs) ? 0 : shut.at - beganAt
  if (creptMs > CLOSING_MS.slowest) return false

  // A reflex snaps shut and drifts open, and a squint creeps shut. Their travel does not count.
  const driftsOpen = openingMs > Math.max(BRISK_OPENING.ms, BRISK_OPENING.timesClosing * closingMs)
  const { from, to } = driftsOpen || creptMs > CLOSING_MS.brisk ? held : closed
  return to - from >= settings.shortestBlinkMs + (flutters ? FLUTTER.extraMs : 0)
}

/** Weak lids are as slow to open as to close, which neither a reflex nor a squint is. */
function isSlowBothWays(closingMs: number, openingMs: number) {
  const [quicker, slower] = [Math.min(closingMs, openingMs), Math.max(closingMs, openingMs)]
  return quicker > Math.max(SLOW_LIDS.ms, SLOW_LIDS.evenness * slower)
}

/** From the first rise through a level to the last fall, timed between frames. */
function spanAbove(course: Lids[], level: number) {
  const isAbove = ({ score }: Lids) => score > level
  const [first, final] = [course.findIndex(isAbove), course.findLastIndex(isAbove)]
  function crossing(above: Lids, below: Lids | undefined) {
    if (!below) return above.seenMs
    const share = (above.score - level) / (above.score - below.score)
    return above.seenMs + (below.seenMs - above.seenMs) * share
  }
  return {
    from: crossing(course[first], course[first - 1]),
    to: crossing(course[final], course[final + 1]),
  }
}
