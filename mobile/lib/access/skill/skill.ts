import { z } from 'zod'
import { ERASING, type TargetTraits } from '../scene'

/** A mean follows about this many of the latest selections, so that it keeps up with a tiring day. */
const MEMORY = 100
export const PRESSES_TO_SLOW = 10

/** `weight` is how many selections the first guess counts as. */
const mean = (value: number, weight: number) =>
  z.object({ value: z.number().min(0), weight: z.number().min(0) }).catch({ value, weight })

/** What has been learned of how this person points and presses. */
export const skillSchema = z.object({
  /** How far from its aim the head first comes to rest, in degrees along one axis. */
  squaredMiss: mean(1, 5),
  /** From the highlight's arrival to the press. */
  pressMs: mean(0, 0),
  squaredPressMs: mean(0, 0),
  /** For each suggestion that was taken: the words up to it, and the time to the row's press. */
  words: mean(0, 0),
  squaredWords: mean(0, 0),
  readMs: mean(0, 0),
  wordsByReadMs: mean(0, 0),
  /** The share of selections that were taken back at once. */
  undone: mean(0, 20),
  /** How long a finger lay on each of the latest keys. */
  touchesMs: z.array(z.number().min(0)).catch([]),
})

export type Skill = z.infer<typeof skillSchema>

type Mean = Exclude<keyof Skill, 'touchesMs'>

export const newSkill = (): Skill => skillSchema.parse({})

export function learn(skill: Skill, name: Mean, sample: number) {
  const { value } = skill[name]
  const weight = Math.min(MEMORY, skill[name].weight + 1)
  skill[name] = { value: value + (sample - value) / weight, weight }
}

/** After a change of switch, method or speed, what was learned may slow the scan but not quicken it. */
export function keepAsFirstGuess(skill: Skill) {
  for (const name of ['squaredMiss', 'pressMs', 'squaredPressMs'] as const) {
    skill[name] = { ...skill[name], weight: Math.min(skill[name].weight, PRESSES_TO_SLOW) }
  }
}

export function takesBack({ shortcut, meaning }: TargetTraits) {
  return shortcut === 'undo' || meaning === ERASING
}

/** Everyone changes their mind now and then. Beyond that, the pace may be what makes them err. */
const UNDONE = { usual: 0.06, tooMany: 0.16 }

/** Brings a shortened time back towards the set one, for someone who takes much back. */
export function withCaution(ms: number, setMs: number, { undone }: Skill) {
  const caution = (undone.value - UNDONE.usual) / (UNDONE.tooMany - UNDONE.usual)
  return ms >= setMs || caution <= 0 ? ms : ms + (setMs - ms) * Math.min(1, caution)
}
