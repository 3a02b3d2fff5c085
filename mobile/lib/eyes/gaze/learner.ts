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
/** A knock to the mount is noticed late, so this many of the latest lessons may be wrong. */
const SUSPECT_LESSONS = 2
/** Degrees of scatter: of looks around a zone, among glances, and of text around the screen's middle. */
const SPREAD = { zone: 4.5, glance: 5, text: 3 }
const SAME_POSE_DEGREES = 6
const GLANCES = { kept: 9, enough: 4, latest: 3 }
/** In degrees: how far past the screen's edge glances must lie before they cannot be reading. */
const MARGIN = { ofAll: 2.5, ofLatest: 7, ofLatestAfterFailure: 1, leastEdge: 7 }
/** Glances agree on a place if it is this many of their spreads away. So is an attempt at a zone. */
const CLEAR_SPREADS = 2.2
/** Attempts are one run if the eyes come back between them, but do not settle down to read. */
const FAILURES = { toStartAfresh: 3, mostLooksBetween: 8 }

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
  let looksSinceFailure = Infinity

  /** The middle of some glances, and how far each lies from it. */
  function cloudOf(readings: Reading[]) {
    const [eye, head, toMiddle] = (['eye', 'head', 'toMiddle'] as const).map((part) =>
      medianPoint(readings.map((each) => each[part]))
    )
    const reading = { eye, head, toMiddle, roll: readings[readings.length - 1].roll }
    const centre = gazeOf(current, reading)
    const distances = readings.map((each) => distance(gazeOf(current, each), centre))
    return { reading, centre, spread: median(distances), widest: Math.max(...distances) }
  }

  function taughtBy(lessons: typeof open) {
    return lessons.reduce((sofar, lesson) => (lesson ? learn(sofar, lesson) : sofar), settled)
  }

  /** All glances together count as one lesson, or long reading at one edge would move the middle. */
  function rework() {
    const taught = taughtBy(open)
    if (glances.length === 0) return void (current = taught)
    const { reading, spread } = cloudOf(glances)
    const error = (1.25 * Math.max(spread, SPREAD.glance)) / Math.sqrt(glances.length)
    current = learn(taught, { reading, gaze: ORIGIN, spread: Math.hypot(error, SPREAD.text) })
  }

  function doubtBias() {
    settled = withBiasInDoubt(taughtBy(open.slice(0, -SUSPECT_LESSONS)))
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

  /** After an attempt the eyes come back. After a pause on a word they go on from there. */
  function readsOnFromFailure(reading: Reading) {
    const failure = failures.at(-1)
    if (!failure || looksSinceFailure > 0) return false
    const gaze = gazeOf(current, reading)
    return distance(gaze, gazeOf(current, failure)) < distance(gaze, cloudOf(glances).centre)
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
    takeBack(newest: number, oldest: number) {
      const isMeant = (back: number) => back >= newest && back <= oldest
      open = open.map((lesson, at) => (isMeant(open.length - at) ? null : lesson))
      rework()
    },

    /** A short look that selected nothing. */
    glance(reading: Reading, edges: Point) {
      if (readsOnFromFailure(reading)) [failures, looksSinceFailure] = [[], Infinity]
      looksSinceFailure++
      glances = [...glances.filter((old) => inOnePose(old, reading)), reading].slice(-GLANCES.kept)
      rework()
      if (glances.length < GLANCES.latest) return

      const isOffScreen = (centre: Point, spread: number, margin: number) =>
        length(centre) > CLEAR_SPREADS * spread &&
        (['x', 'y'] as const).some(
          (axis) => Math.abs(centre[axis]) > Math.max(edges[axis], MARGIN.leastEdge) + margin
        )
      const [all, latest] = [glances, glances.slice(-GLANCES.latest)].map(cloudOf)
      const justFailed = looksSinceFailure <= GLANCES.latest
      const margin = MARGIN[justFailed ? 'ofLatestAfterFailure' : 'ofLatest']
      const hasJumped = isOffScreen(latest.centre, latest.widest, margin)
      const isAstray =
        glances.length >= GLANCES.enough && isOffScreen(all.centre, all.spread, MARGIN.ofAll)
      if (hasJumped) glances = glances.slice(-GLANCES.latest)
      if (hasJumped || isAstray) doubtBias()
    },

    /** A long look that was in no zone. `wanted` is where it was meant to be, if that is known. */
    stare(reading: Reading, aims: Point[], wanted?: Point) {
      if (glances.length === 0) return
      const { centre, spread } = cloudOf(glances)
      const gaze = gazeOf(current, reading)
      const reach = distance(gaze, centre)
      if (reach <= CLEAR_SPREADS * Math.max(spread, 1)) return void looksSinceFailure++
      if (wanted) return teach(reading, wanted)

      const isAlike = failures.every((old) => distance(gazeOf(current, old), gaze) < 0.6 * reach)
      if (!isAlike || looksSinceFailure > FAILURES.mostLooksBetween) failures = []
      if (looksSinceFailure > 0) failures.push(reading)
      looksSinceFailure = 0
      if (failures.length < FAILURES.toStartAfresh) return

      const attempt = cloudOf(failures).reading
      startAfresh()
      doubtBias()
      const seen = gazeOf(current, attempt)
      const aim = nearest(aims, (each) => distance(each, seen)) ?? seen
      settled = learn(settled, { reading: attempt, gaze: aim, spread: SPREAD.zone })
      rework()
    },
  }
}

function inOnePose(a: Reading, b: Reading) {
  return Math.max(distance(a.head, b.head), distance(a.toMiddle, b.toMiddle)) < SAME_POSE_DEGREES
}
