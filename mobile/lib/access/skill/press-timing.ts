import { RANGES } from '@/lib/profile'
import { clamp } from '@/lib/utils/numbers'
import { SCAN_ORDER, type SceneTarget } from '../scene'
import { learn, PRESSES_TO_SLOW, type Skill, takesBack, withCaution } from './skill'

/**
 * In standard deviations of the press. The scan quickens only while next to no press would be late,
 * and slows only once late presses cost more time than that does.
 */
const MARGIN = { toQuicken: 4.25, toSlow: 2.25, reading: 3 }
/** Shares of the set step. */
const STEP = { least: 0.6, most: 1.5 }
/** A slower scan is safe, so it needs less evidence than a quicker one. */
const PRESSES_NEEDED = { toSlow: PRESSES_TO_SLOW, toQuicken: 60 }
/**
 * What was learned may be from a better hour, or from a supporter's hand. So a quicker scan also
 * needs a run of presses that fit it, and is put off whenever some steps go by with none.
 */
const RUN = { presses: 10, idleSteps: 6, endsAfterMs: 60_000 }
const LONGEST_READING_MS = 3000

/** A step that nearly all of this person's presses fit into. */
export function fittedStepMs(skill: Skill, scanMs: number) {
  const { value, weight } = skill.pressMs
  const [quicker, slower] = (['toQuicken', 'toSlow'] as const).map((aim) =>
    weight < PRESSES_NEEDED[aim] ? scanMs : value + MARGIN[aim] * spreadOf(skill)
  )
  const wanted = slower > scanMs ? slower : Math.min(quicker, scanMs)
  const fitted = clamp(wanted, STEP.least * scanMs, STEP.most * scanMs)
  return clamp(withCaution(fitted, scanMs, skill), RANGES.scanMs.min, RANGES.scanMs.max)
}

/** Time enough for this person to read to the end of a row of suggestions, and then press. */
export function readingStepMs(skill: Skill, row: SceneTarget[]) {
  const { words, squaredWords, readMs, wordsByReadMs, pressMs } = skill
  if (words.weight === 0) return 0
  // The line through the times so far. One plain press, with no words, anchors it while they are few.
  const share = words.weight / (words.weight + 1)
  const meanWords = share * words.value
  const meanMs = share * readMs.value + (1 - share) * pressMs.value
  const together = share * wordsByReadMs.value - meanWords * meanMs
  const wordMs = Math.max(0, together / (share * squaredWords.value - meanWords ** 2))
  const readingMs = meanMs + wordMs * (wordsIn(row) - meanWords) - pressMs.value
  return pressMs.value + Math.min(readingMs, LONGEST_READING_MS) + MARGIN.reading * spreadOf(skill)
}

export const isSuggestion = ({ group, meaning }: SceneTarget) =>
  group.order === SCAN_ORDER.suggestions && meaning !== undefined

/** Undo, Call and the rest are needed most when things go badly, so they are never hurried. */
export const isForWriting = ({ group }: SceneTarget) =>
  group.order === SCAN_ORDER.suggestions || group.order === SCAN_ORDER.content

/** `lateMs` is the press's delay if it was meant for the step before. */
type Press = { lit: SceneTarget[]; ms: number; before?: { lit: SceneTarget[]; lateMs: number } }

/**
 * Learns from the presses that lead to each selection. One that was taken back, or whose row was
 * left, counts as a late press for the step before if it came in the first half of its own.
 */
export function createPressWatcher(skill: Skill) {
  let steps: { lit: SceneTarget[]; since: number }[] = []
  let onRow: Press | undefined
  let unjudged: Press | undefined
  let run = { presses: 0, lastAt: -Infinity }

  function extendRun(at: number, { lit, ms, before }: Press, stepMs: number) {
    const tookThought = lit.length > 1 && (!before || isRowOfSuggestions(lit))
    const goesOn = (tookThought || ms < stepMs) && at - run.lastAt < RUN.endsAfterMs
    run = { presses: goesOn ? run.presses + 1 : 0, lastAt: at }
  }

  function learnPress(ms: number) {
    learn(skill, 'pressMs', ms)
    learn(skill, 'squaredPressMs', ms ** 2)
  }

  function learnReading(read: SceneTarget[], ms: number) {
    const words = wordsIn(read)
    learn(skill, 'words', words)
    learn(skill, 'squaredWords', words ** 2)
    learn(skill, 'readMs', ms)
    learn(skill, 'wordsByReadMs', words * ms)
  }

  function learnMistake({ ms, before }: Press) {
    if (!before || ms > (before.lateMs - ms) / 2) return
    if (isRowOfSuggestions(before.lit)) learnReading(before.lit, before.lateMs)
    else learnPress(before.lateMs)
  }

  return {
    follow(at: number, lit: SceneTarget[]) {
      const last = steps.at(-1)
      const same = last?.lit.length === lit.length && last.lit[0]?.id === lit[0]?.id
      if (same) last.lit = lit
      else steps = [...steps.slice(-2), { lit, since: at }]
    },
    keepsUp: (at: number, scanMs: number) =>
      run.presses >= RUN.presses && at - run.lastAt < RUN.idleSteps * scanMs,
    /** The row was probably entered by a late press. */
    noteEmptyPass: () => void (run.presses = 0),
    /** A row's first key waits for the switch to be let go, and so does its timing. */
    noteHeld(at: number) {
      if (onRow && steps.length === 1) steps[0].since = at
    },
    /** A press that has entered a row, left one, or selected. `stepMs` is the fitted step. */
    notePress(beganAt: number, outcome: 'entered' | 'left' | SceneTarget, stepMs: number) {
      const [step, earlier] = steps.filter(({ since }) => since <= beganAt).reverse()
      const row = onRow
      ;[steps, onRow] = [[], undefined]
      if (!step) return
      const before = earlier && { lit: earlier.lit, lateMs: beganAt - earlier.since }
      const press = { lit: step.lit, ms: beganAt - step.since, before }
      extendRun(beganAt, press, stepMs)
      if (outcome === 'entered') return void (onRow = press)
      if (outcome === 'left') return row && learnMistake(row)

      const undone = takesBack(outcome)
      if (unjudged) {
        learn(skill, 'undone', Number(undone))
        if (undone) learnMistake(unjudged)
        else learnPress(unjudged.ms)
      }
      unjudged = undefined
      if (!isForWriting(outcome)) return

      const first = row ?? press
      const place = first.lit.findIndex(({ id }) => id === outcome.id)
      if (isSuggestion(outcome) && place >= 0) learnReading(first.lit.slice(0, place + 1), first.ms)
      else if (row?.before) learnPress(row.ms)
      if (row && !undone) unjudged = press
    },
  }
}

function spreadOf({ pressMs, squaredPressMs }: Skill) {
  return Math.sqrt(Math.max(0, squaredPressMs.value - pressMs.value ** 2))
}

const isRowOfSuggestions = (lit: SceneTarget[]) => lit.length > 1 && lit.every(isSuggestion)

function wordsIn(targets: SceneTarget[]) {
  return targets.reduce((sum, { label }) => sum + label.split(' ').length, 0)
}
