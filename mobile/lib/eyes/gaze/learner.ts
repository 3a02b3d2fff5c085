import { nearest } from '@/lib/access/geometry'
import { median } from '@/lib/utils/numbers'
import { distance, length, medianPoint, ORIGIN, type Point } from '@/lib/utils/point'
import {
  aged,
  doubtAboutGain,
  gazeOf,
  learn,
  type Learned,
  learnedIn,
  type Lesson,
  startCalibration,
  withBiasInDoubt,
} from './calibration'
import type { Reading } from './reading'

/** A lesson can be taken back for this many selections, which is enough to reach Undo. */
const OPEN_LESSONS = 8
/** In degrees: of a look about its zone, of a glance about the others, and of text about the middle. */
const SPREAD = { zone: 4.5, glance: 5, text: 3 }
const GLANCES = { kept: 9, toOverrule: 4 }
const SAME_POSE_DEGREES = 6
/** Glances whose middle lies further out than the screen, and than this, cannot be reading. */
const OFF_SCREEN = { least: 7, margin: 2.5, spreads: 2 }
/** A stare this many spreads out from the glances is an attempt at a zone. */
const ATTEMPT_SPREADS = 2.2
const FAILURES = { toDoubtBias: 2, toStartAfresh: 3 }

export type Learner = ReturnType<typeof createLearner>

/**
 * Learns how the camera errs for these eyes, with no step for the user. Each selection is a lesson.
 * Short glances are mostly at the screen, so they show where its middle is before any lesson, and
 * overrule the lessons after a knock. Attempts that keep failing discard everything.
 */
export function createLearner(remembered?: Learned | null) {
  let settled = startCalibration(remembered)
  let current = settled
  /** One entry a selection, the newest last. Null once it has been taken back. */
  let open: (Lesson | null)[] = []
  let glances: Reading[] = []
  let failures: Reading[] = []

  /** The middle of the glances, and how far they lie from it. */
  function cloud() {
    const middleOf = (part: 'eye' | 'head' | 'toMiddle') =>
      medianPoint(glances.map((glance) => glance[part]))
    const { roll } = glances[glances.length - 1]
    const reading = {
      eye: middleOf('eye'),
      head: middleOf('head'),
      toMiddle: middleOf('toMiddle'),
      roll,
    }
    const centre = gazeOf(current, reading)
    const spread = median(glances.map((glance) => distance(gazeOf(current, glance), centre)))
    return { reading, centre, spread }
  }

  /** The glances count once, afresh each time, or long reading at one edge would move the middle. */
  function rework() {
    const taught = open.reduce((sofar, lesson) => (lesson ? learn(sofar, lesson) : sofar), settled)
    if (glances.length === 0) return void (current = taught)
    const { reading, spread } = cloud()
    const error = (1.25 * Math.max(spread, SPREAD.glance)) / Math.sqrt(glances.length)
    current = learn(taught, { reading, gaze: ORIGIN, spread: Math.hypot(error, SPREAD.text) })
  }

  function doubtBias() {
    settled = withBiasInDoubt(settled)
    open = []
    rework()
  }

  function teach(reading: Reading, aim: Point) {
    open.push({ reading, gaze: aim, spread: SPREAD.zone })
    const oldest = open.length > OPEN_LESSONS && open.shift()
    if (oldest) settled = learn(settled, oldest)
    failures = []
    rework()
  }

  function startAfresh(from?: Learned | null) {
    settled = startCalibration(from)
    open = []
    failures = []
    rework()
  }

  return {
    gazeOf: (reading: Reading) => gazeOf(current, reading),
    doubt: () => doubtAboutGain(current),
    learned: () => learnedIn(settled),
    knowsTheMiddle: () => glances.length > 0,
    age: (ms: number) => void (settled = aged(settled, ms)),
    teach,
    startAfresh,

    /** Forgets the lessons of some recent selections. The newest is 1. */
    takeBack(newest = 1, oldest = OPEN_LESSONS) {
      const isMeant = (back: number) => back >= newest && back <= oldest
      open = open.map((lesson, at) => (isMeant(open.length - at) ? null : lesson))
      rework()
    },

    /** A short look that selected nothing. */
    glance(reading: Reading, edges: Point) {
      glances = [...glances.filter((old) => inOnePose(old, reading)), reading].slice(-GLANCES.kept)
      rework()
      const { centre, spread } = cloud()
      const isOff = (axis: 'x' | 'y') =>
        Math.abs(centre[axis]) > Math.max(edges[axis], OFF_SCREEN.least) + OFF_SCREEN.margin
      const agree =
        glances.length >= GLANCES.toOverrule && length(centre) > OFF_SCREEN.spreads * spread
      if (agree && (isOff('x') || isOff('y'))) doubtBias()
    },

    /** A long look that was in no zone. `wanted` is where it was meant to be, if that is known. */
    stare(reading: Reading, aims: Point[], wanted?: Point) {
      if (glances.length === 0) return
      const { centre, spread } = cloud()
      const gaze = gazeOf(current, reading)
      const reach = distance(gaze, centre)
      if (reach <= ATTEMPT_SPREADS * Math.max(spread, 1)) return void (failures = [])
      if (wanted) return teach(reading, wanted)

      failures = [...failures, reading].slice(-OPEN_LESSONS)
      if (failures.length === FAILURES.toDoubtBias) doubtBias()
      const alike = failures.filter((old) => distance(gazeOf(current, old), gaze) < reach / 2)
      if (alike.length < FAILURES.toStartAfresh || glances.length < GLANCES.toOverrule) return
      startAfresh()
      const seen = medianPoint(alike.map((attempt) => gazeOf(current, attempt)))
      const aim = nearest(aims, (each) => distance(each, seen))
      if (aim) for (const attempt of alike) teach(attempt, aim)
    },
  }
}

function inOnePose(a: Reading, b: Reading) {
  return Math.max(distance(a.head, b.head), distance(a.toMiddle, b.toMiddle)) < SAME_POSE_DEGREES
}
