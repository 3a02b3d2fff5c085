import { BOUNDARY_ID, CLASSES, levelOf } from '@/lib/prediction/model-file'
import type { Sentence } from './vocabulary'
import { chooseClasses, companyIn } from './word-classes'

/** Pairs that the text has no more often than this stand in for those that it lacks. */
const RARE_PAIR = 3
const WORDS_BACK = 2
const SMOOTHING = 2
const GREATEST_LIFT = 1000
/** The classes were fitted to these very pairs, so they say a little less about new ones. */
const TRUST = 0.8

/** Each word's class, and how much likelier a class is after each class one and two words back. */
export function classSections(text: Sentence[], wordCount: number) {
  const company = companyIn(text, wordCount)
  const wordClasses = chooseClasses(company)
  const cases = text.flatMap((sentence) => {
    const words = [BOUNDARY_ID, ...sentence, BOUNDARY_ID]
    const classBefore = (at: number, back: number) => wordClasses[words[Math.max(0, at - back)]]
    return [...words.keys()]
      .filter((at) => at > 0 && (company.after[words[at - 1]].get(words[at]) ?? 0) <= RARE_PAIR)
      .map((at) => Array.from({ length: WORDS_BACK + 1 }, (_, back) => classBefore(at, back)))
  })

  const usual = new Float64Array(CLASSES)
  const histories = new Map<string, { classes: number[]; count: number }>()
  for (const classes of cases) {
    usual[classes[0]]++
    const history = classes.slice(1).join()
    histories.set(history, { classes, count: (histories.get(history)?.count ?? 0) + 1 })
  }
  const lifts: Float64Array[] = []
  for (let back = 1; back <= WORDS_BACK; back++) {
    const [seen, expected] = [0, 1].map(() => new Float64Array(CLASSES ** 2).fill(SMOOTHING * back))
    for (const classes of cases) seen[classes[back] * CLASSES + classes[0]]++
    for (const { classes, count } of histories.values()) {
      const chances = usual.slice()
      lifts.forEach((lift, nearer) => {
        const row = classes[nearer + 1] * CLASSES
        for (let next = 0; next < CLASSES; next++) chances[next] *= lift[row + next]
      })
      const scale = count / chances.reduce((sum, chance) => sum + chance)
      const row = classes[back] * CLASSES
      for (let next = 0; next < CLASSES; next++) expected[row + next] += scale * chances[next]
    }
    lifts.push(seen.map((count, at) => count / expected[at]))
  }
  const liftLevels = lifts.flatMap((table) =>
    [...table].map((lift) => levelOf(lift ** TRUST / GREATEST_LIFT))
  )
  return { wordClasses, liftLevels }
}
