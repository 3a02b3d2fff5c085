import { createMemo } from '@/lib/utils/memo'
import {
  BOUNDARY_ID,
  CLASSES,
  FIRST_WORD_ID,
  type ModelFile,
  PROBABILITY_AT_LEVEL,
  TOP_LEVEL,
  UNKNOWN_ID,
} from './model-file'
import { placesOfLargest, type Span } from './sorted'

/** In a long run of word ids, only about this many of the commonest can become suggestions. */
const CONTENDERS = 60
const PAIRS_KEPT = 4000
const NO_LIFTS = new Uint8Array(CLASSES).fill(TOP_LEVEL)

/** `byClass` is kept only where it is shorter than the span. */
type Survey = { contenders: number[]; byClass?: Float32Array }

/**
 * The model's last resort, for a word never seen after these words: its own probability, raised or
 * lowered by how well its class follows theirs. That is what gets gender and number right.
 */
export function openFallback({ wordClasses, liftLevels, entryLevels }: ModelFile) {
  // Once bundled, each use of an import is a call, which these loops cannot afford with no JIT.
  const valueOf = PROBABILITY_AT_LEVEL
  /** The product of two levels' values, by the sum of the levels. */
  const productOf = Float64Array.from(
    { length: 2 * TOP_LEVEL + 1 },
    (_, sum) => valueOf[sum >> 1] * valueOf[sum - (sum >> 1)]
  )
  /** The weight of all words after each pair of classes, and lastly after none. */
  const totals = new Float32Array(CLASSES * CLASSES + 1)
  const surveys = new Map<number, Survey>()
  const likeliestOfAll = createMemo<number[]>(PAIRS_KEPT)

  function surveyLong({ from, to }: Span) {
    const name = from * wordClasses.length + to
    const known = surveys.get(name)
    if (known || to - from <= CONTENDERS) return known
    const byClass = new Float32Array(CLASSES)
    const survey: Survey = { contenders: [], byClass: to - from > CLASSES ? byClass : undefined }
    const atLevel = new Uint16Array(valueOf.length)
    for (let id = from; id < to; id++) {
      byClass[wordClasses[id]] += valueOf[entryLevels[id]]
      atLevel[entryLevels[id]]++
    }
    let least = atLevel.length
    for (let count = 0; count < CONTENDERS; count += atLevel[least]) least--
    for (let id = from; id < to; id++) if (entryLevels[id] >= least) survey.contenders.push(id)
    surveys.set(name, survey)
    return survey
  }

  return (history: number[]) => {
    // The training text's unknown words are a mixed bag, and say nothing of a user's names.
    const isLifted = (history.at(-1) ?? UNKNOWN_ID) !== UNKNOWN_ID
    const last = isLifted ? wordClasses[history[history.length - 1]] : 0
    const lastButOne = wordClasses[history.at(-2) ?? BOUNDARY_ID]
    const lifts = isLifted ? liftLevels : NO_LIFTS
    const near = last * CLASSES
    const far = isLifted ? (CLASSES + lastButOne) * CLASSES : 0

    function weightOf(id: number) {
      const next = wordClasses[id]
      return valueOf[entryLevels[id]] * productOf[lifts[near + next] + lifts[far + next]]
    }

    function weightWithin(ids: Span) {
      const byClass = surveyLong(ids)?.byClass
      let sum = 0
      if (!byClass) for (let id = ids.from; id < ids.to; id++) sum += weightOf(id)
      else {
        for (let next = byClass.length; next--;) {
          sum += byClass[next] * productOf[lifts[near + next] + lifts[far + next]]
        }
      }
      return sum
    }

    function likeliest(ids: Span, count: number) {
      const contenders = surveyLong(ids)?.contenders ?? everyIdOf(ids)
      const all = { from: 0, to: contenders.length }
      return placesOfLargest(contenders.map(weightOf), all, count).map((at) => contenders[at])
    }

    const pair = isLifted ? near + lastButOne : CLASSES * CLASSES
    totals[pair] ||=
      weightWithin({ from: 0, to: FIRST_WORD_ID }) +
      weightWithin({ from: FIRST_WORD_ID, to: wordClasses.length })
    const total = totals[pair]

    return {
      probabilityOf: (id: number) => weightOf(id) / total,
      probabilityWithin: (ids: Span) => weightWithin(ids) / total,
      likeliest(ids: Span, count: number) {
        if (ids.to - ids.from < wordClasses.length - FIRST_WORD_ID) return likeliest(ids, count)
        return likeliestOfAll.answer(`${pair} ${count}`, () => likeliest(ids, count))
      },
    }
  }
}

function everyIdOf({ from, to }: Span) {
  return Array.from({ length: to - from }, (_, at) => from + at)
}
