import { BOUNDARY_ID, CLASSES, FIRST_WORD_ID } from '@/lib/prediction/model-file'
import type { Sentence } from './vocabulary'

const ROUNDS = 8
const TABULATED = 1 << 22

/** For each word, how often each other word stands on one side of it. */
type Company = Map<number, number>[]

export function companyIn(text: Sentence[], wordCount: number) {
  const [before, after] = [0, 1].map((): Company =>
    Array.from({ length: wordCount }, () => new Map())
  )
  for (const sentence of text) {
    let last = BOUNDARY_ID
    for (const next of [...sentence, BOUNDARY_ID]) {
      after[last].set(next, (after[last].get(next) ?? 0) + 1)
      last = next
    }
  }
  after.forEach((counts, word) => counts.forEach((count, next) => before[next].set(word, count)))
  return { before, after }
}

/**
 * Groups words that keep the same company, such as feminine plural nouns. Each word in turn moves
 * to the class that makes the text likeliest under a bigram model of classes.
 */
export function chooseClasses({ before, after }: ReturnType<typeof companyIn>) {
  const uses = after.map((counts) => [...counts.values()].reduce((sum, count) => sum + count, 0))
  const words = [...uses.keys()].slice(FIRST_WORD_ID).sort((a, b) => uses[b] - uses[a])
  const classes = Uint8Array.from(uses.keys())
  words.forEach((word, rank) => (classes[word] = Math.min(FIRST_WORD_ID + rank, CLASSES - 1)))

  const pairs = new Int32Array(CLASSES ** 2)
  const sizes = new Int32Array(CLASSES)
  after.forEach((counts, word) => {
    sizes[classes[word]] += uses[word]
    counts.forEach((count, next) => (pairs[classes[word] * CLASSES + classes[next]] += count))
  })
  const table = Float64Array.from({ length: TABULATED }, (_, n) => n && n * Math.log(n))
  const nLogN = (n: number) => (n < TABULATED ? table[n] : n * Math.log(n))
  const growth = (n: number, by: number) => nLogN(n + by) - nLogN(n)

  function place(word: number) {
    const [left, right] = [before, after].map((side) => {
      const byClass = new Int32Array(CLASSES)
      side[word].forEach((count, other) => other !== word && (byClass[classes[other]] += count))
      return { byClass, present: [...byClass.keys()].filter((other) => byClass[other] > 0) }
    })
    const doubled = after[word].get(word) ?? 0

    function join(own: number, sign: number) {
      for (const other of left.present) pairs[other * CLASSES + own] += sign * left.byClass[other]
      for (const other of right.present) pairs[own * CLASSES + other] += sign * right.byClass[other]
      pairs[own * CLASSES + own] += sign * doubled
      sizes[own] += sign * uses[word]
    }

    function gainIn(own: number) {
      const within = doubled + left.byClass[own] + right.byClass[own]
      let gain = growth(pairs[own * CLASSES + own], within) - 2 * growth(sizes[own], uses[word])
      for (const other of left.present) {
        if (other !== own) gain += growth(pairs[other * CLASSES + own], left.byClass[other])
      }
      for (const other of right.present) {
        if (other !== own) gain += growth(pairs[own * CLASSES + other], right.byClass[other])
      }
      return gain
    }

    join(classes[word], -1)
    let most = -Infinity
    for (let own = FIRST_WORD_ID; own < CLASSES; own++) {
      const gain = gainIn(own)
      if (gain > most) [most, classes[word]] = [gain, own]
    }
    join(classes[word], 1)
  }

  for (let round = 0; round < ROUNDS; round++) words.forEach(place)
  return classes
}
