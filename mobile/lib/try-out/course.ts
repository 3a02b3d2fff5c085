import type { AccessMode } from '@/lib/access/mode'
import type { Profile } from '@/lib/profile'
import type { Attempt, Measure, Proposal } from './meter'
import { pointing } from './pointing'
import { pressing } from './pressing'
import { swiping } from './swiping'
import { touching } from './touching'

export const METERS = { pointing, pressing, swiping, touching }

export type Course = keyof typeof METERS

/** The eyes have a practice of their own. */
export const COURSES: Record<AccessMode, Course | null> = {
  tap: 'touching',
  steadyTouch: 'touching',
  pointer: 'pointing',
  hover: 'pointing',
  switch: 'pressing',
  screenSwitch: 'pressing',
  swipe: 'swiping',
  eyes: null,
}

/** For a pointer or a finger: each edge at least twice, and clear of Skip, Rest and Call. */
export const EDGE_PLACES = [
  { x: 0, y: 0.35 },
  { x: 1, y: 0.65 },
  { x: 0.25, y: 0 },
  { x: 0.65, y: 1 },
  { x: 0, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 0.6 },
  { x: 1, y: 0.35 },
]

/** For a highlight, among nine keys: never where a scan starts, and with room after it for a late press. */
export const GRID_PLACES = [4, 2, 3, 2, 4, 3, 2, 4]
export const GRID_SIDE = 3

export const STARS = EDGE_PLACES.length

export const hasGrid = (course: Course) => course === 'pressing' || course === 'swiping'

const LEAST_TRIED = 5
const IDLE_IN_A_ROW = 3

/** It ends early for someone who has dozed off, or can do nothing by this method. */
export function isOver(attempts: Attempt[]) {
  const idle = attempts.slice(-IDLE_IN_A_ROW).filter(({ hit, samples }) => !hit && !samples)
  return attempts.length >= STARS || idle.length === IDLE_IN_A_ROW
}

export type Findings = {
  /** `hard`: most stars were missed at the first try, and no setting would help. */
  verdict: 'proposes' | 'fits' | 'hard' | 'unmeasured'
  hits: number
  /** They may not be able to answer in the usual places. */
  struggled: boolean
  /** Only what differs from the present settings. */
  proposal: Proposal
}

export function findingsOf(course: Course, attempts: Attempt[], profile: Profile): Findings {
  const hits = attempts.filter(({ hit }) => hit).length
  const tried = attempts.flatMap(({ samples }) => samples ?? [])
  const score = { hits, struggled: hits < STARS - 1 }
  if (tried.length < LEAST_TRIED) {
    return { ...score, verdict: score.struggled ? 'unmeasured' : 'fits', proposal: {} }
  }

  const samplesOf = (measure: Measure) => tried.flatMap((samples) => samples[measure] ?? [])
  const changes = Object.entries(METERS[course].propose(samplesOf, profile, hits === STARS)).filter(
    ([name, value]) => value !== profile[name as keyof Proposal]
  )
  const clean = attempts.filter(({ hit, samples }) => hit && !samples?.wrongTries?.[0])
  const verdict = changes.length > 0 ? 'proposes' : clean.length > STARS / 2 ? 'fits' : 'hard'
  return { ...score, verdict, proposal: Object.fromEntries(changes) }
}
