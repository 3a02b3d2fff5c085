import type { Size } from '@/lib/access/scene'
import type { EyeSample } from '@/lib/tracking/eye-reader'
import { distance, length, type Point } from '@/lib/utils/point'
import { directionsOf } from '../zones'
import { createFixationFinder, type Fixation, SETTLED_MS } from './fixations'
import type { Learner } from './learner'
import { aimsOf, type Place, placeOf } from './places'
import { edgesOf, landingOf, readingOf, viewpointOf } from './reading'

/** The eyes' stay in one place, over one fixation or many. */
export type Visit = {
  place: Place
  /** Where they were before. Null if they have only just been found, and so chose nothing. */
  from: Place | null
  /** The look before it was a short one, as in reading. */
  afterGlance: boolean
  /** How many of its own looks have been long ones. */
  stares: number
  beganAt: number
  ms: number
  /** The part of it for which the eyes have been still. */
  steadyMs: number
  /** Degrees from the zone's aim, and how many of them are towards the screen. */
  miss: number
  shortBy: number
  selected: boolean
}

export type Watched = {
  visit: Visit | null
  /** On the one frame after it. */
  ended?: Visit
  /** In points. It may lie off the screen. */
  point: Point | null
  /** The eyes were read in this very frame. */
  live: boolean
}

/** A longer wait between samples is a stall, and the user heard and saw nothing during it. */
const LONGEST_FRAME_MS = 250
/** Longer than any blink. */
const LOST_MS = 900
const LONGEST_GLANCE_MS = 750
/** A fixation keeps its place until it has crept this far, so that no border flickers. */
const CREEP_DEGREES = 1

/** Follows the eyes from place to place, and shows the learner what they do. */
export function createWatcher(learner: Learner) {
  const fixations = createFixationFinder(learner.gazeOf)
  let placed: {
    fixation: Fixation
    gaze: Point
    aims: Point[]
    edges: Point
    selected?: boolean
  } | null = null
  let visit: Visit | null = null
  let point: Point | null = null
  let afterGlance = false
  let [sampledAt, readAt, taughtAt] = [-Infinity, -Infinity, Infinity]

  function endFixation(wantedZone: number | undefined) {
    if (!placed || !visit) return
    const { fixation, aims, edges, selected } = placed
    placed = null
    afterGlance = fixation.ms < LONGEST_GLANCE_MS
    if (selected) return
    visit.stares += Number(!afterGlance)
    if (afterGlance) learner.glance(fixation.reading, edges)
    else if (typeof visit.place !== 'number') {
      learner.stare(fixation.reading, aims, wantedZone === undefined ? undefined : aims[wantedZone])
    }
  }

  return {
    /** `wantedZone` is where the user has been asked to look. */
    step(
      at: number,
      eyes: EyeSample | undefined,
      size: Size,
      zones: number,
      wantedZone?: number
    ): Watched {
      const frameMs = at - sampledAt <= LONGEST_FRAME_MS ? Math.max(0, at - sampledAt) : 0
      sampledAt = at
      if (at - readAt > LOST_MS) {
        fixations.lose()
        placed = visit = point = null
      }
      if (!eyes?.angles) return { visit, point, live: false }
      readAt = at

      const viewpoint = viewpointOf(eyes, size)
      const fixation = fixations.follow(readingOf(viewpoint, eyes.angles), frameMs)
      if (fixation !== placed?.fixation) endFixation(wantedZone)
      let ended: Visit | undefined
      if (fixation.ms >= SETTLED_MS && !placed?.selected) {
        if (!learner.knowsTheMiddle()) learner.glance(fixation.reading, edgesOf(viewpoint))
        const gaze = learner.gazeOf(fixation.reading)
        if (!placed || distance(gaze, placed.gaze) > CREEP_DEGREES) {
          const edges = edgesOf(viewpoint)
          const aims = aimsOf(directionsOf(zones, size), edges)
          const place = placeOf(gaze, aims, edges, learner.doubt())
          placed = { fixation, gaze, aims, edges }
          point = place === 'far' ? null : landingOf(viewpoint, gaze)
          if (place !== visit?.place) {
            ended = visit ?? undefined
            const from = visit?.place ?? null
            const ms = SETTLED_MS - frameMs
            visit = {
              place,
              from,
              afterGlance,
              beganAt: at,
              ms,
              steadyMs: 0,
              stares: 0,
              miss: 0,
              shortBy: 0,
              selected: false,
            }
          }
          if (typeof place === 'number') {
            visit.miss = distance(gaze, aims[place])
            visit.shortBy = length(aims[place]) - length(gaze)
          }
        }
      }
      if (visit) {
        visit.ms += frameMs
        visit.steadyMs = Math.min(visit.ms, fixation.ms)
      }
      return { visit, ended, point, live: true }
    },

    /** The present visit has selected. `meant` is false if it is known to have been a mistake. */
    select(at: number, meant: boolean) {
      if (!visit) return
      visit.selected = true
      const aim = typeof visit.place === 'number' && placed?.aims[visit.place]
      if (!placed || !aim) return
      placed.selected = true
      learner.age(Math.max(0, at - taughtAt))
      taughtAt = at
      if (meant) learner.teach(placed.fixation.reading, aim)
    },
  }
}
