import { z } from 'zod'
import type { AccessEvent, Feedback } from '@/lib/access/drivers/driver'
import type { Rect } from '@/lib/access/geometry'
import type { Size } from '@/lib/access/scene'
import { type Profile, type RangedSetting, RANGES } from '@/lib/profile'
import { clamp } from '@/lib/utils/numbers'

/** The meanings of the key that is to be reached, and of the empty keys around it. */
export const [STAR, NO_STAR] = ['<star>', '<no star>']

/** What the person did, what was shown to them, and what they selected. */
export type Moment =
  | AccessEvent
  | { type: 'shown'; at: number; feedback: Feedback }
  | { type: 'selected'; at: number; isStar: boolean }

/** All that has happened since one star appeared. */
export type Round = { moments: Moment[]; star: Rect; screen: Size }

const MEASURES = [
  ...(['left', 'right', 'up', 'down', 'wobble', 'pauseMs', 'brokenStayMs'] as const),
  ...(['delayMs', 'firmMs', 'briefMs', 'echoMs', 'slidOn', 'slidOff'] as const),
  ...(['swipeLength', 'tapLength', 'wrongTries'] as const),
] as const

export type Measure = (typeof MEASURES)[number]

/** `samples` is null for a star that the person did not go for. */
export const attemptSchema = z.object({
  hit: z.boolean(),
  samples: z.partialRecord(z.enum(MEASURES), z.array(z.number())).nullable(),
})

export type Attempt = z.infer<typeof attemptSchema>

/** Every sample of one measure, over all the stars. */
export type SamplesOf = (measure: Measure) => number[]

export type Proposal = Partial<
  Pick<
    Profile,
    | 'pointerGain'
    | 'horizontalGain'
    | 'verticalGain'
    | 'smoothing'
    | 'dwellMs'
    | 'scanMs'
    | 'shortestPressMs'
    | 'switchRepeatMs'
    | 'firstItemPauseMs'
    | 'swipeDistance'
    | 'touchHoldMs'
    | 'touchRepeatMs'
    | 'touchSelectsOnRelease'
  >
>

/** The try-out of one kind of method. */
export type Meter = {
  /** How long a star waits. */
  patienceMs(profile: Profile): number
  /** Undefined for as long as the star may still be reached. */
  outcome(round: Round, profile: Profile): 'hit' | 'miss' | undefined
  measure(round: Round): Attempt['samples']
  propose(samplesOf: SamplesOf, profile: Profile, hitAll: boolean): Proposal
}

export const selectsStar = (moment: Moment) => moment.type === 'selected' && moment.isStar

export const lightsStar = (moment: Moment) =>
  moment.type === 'shown' && moment.feedback.lit.some(({ meaning }) => meaning === STAR)

export const onceSelected: Meter['outcome'] = ({ moments }) =>
  moments.some(selectsStar) ? 'hit' : undefined

export const wrongSelections = (moments: Moment[]) =>
  moments.filter((moment) => moment.type === 'selected' && !moment.isStar).length

/** The second highest, since anyone may be distracted once. Zero if there are none. */
export function usualMost(samples: number[]) {
  const [highest = 0, second = highest] = [...samples].sort((a, b) => b - a)
  return second
}

export const usualLeast = (samples: number[]) => -usualMost(samples.map((sample) => -sample))

/** A value that the setting's stepper could also have reached. */
export function onStep(setting: RangedSetting, value: number, round = Math.ceil) {
  const { min, max, step } = RANGES[setting]
  const tidy = (number: number) => Number(number.toFixed(4))
  return clamp(tidy(round(tidy(value / step)) * step), min, max)
}
