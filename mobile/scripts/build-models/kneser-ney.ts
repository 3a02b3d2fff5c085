import { EMPTY, type NGramIndex } from './ngram-index'
import type { Sentence } from './vocabulary'

/** Each n-gram's probability given its context, by modified Kneser-Ney (Chen and Goodman 1998). */
export function kneserNey(index: NGramIndex, text: Sentence[]) {
  const { size, context, shorter, order } = index
  const counts = new Int32Array(size)
  for (const sentence of text) for (const gram of index.gramsOf(sentence)) counts[gram]++

  const withCount = Array.from({ length: index.maxOrder + 1 }, () => [0, 1, 1, 1, 1])
  for (let gram = size - 1; gram > EMPTY; gram--) {
    if (counts[gram] === 0) continue
    counts[shorter[gram]]++
    if (counts[gram] <= 4) withCount[order[gram]][counts[gram]]++
  }
  const discounts = withCount.map(discountsFrom)
  const discount = (gram: number) => discounts[order[gram]][Math.min(3, counts[gram])]

  const totals = new Float32Array(size)
  const spare = new Float32Array(size)
  for (let gram = 1; gram < size; gram++) {
    if (counts[gram] === 0) continue
    totals[context[gram]] += counts[gram]
    spare[context[gram]] += discount(gram)
  }

  const probabilities = new Float32Array(size)
  probabilities[EMPTY] = 1 / index.wordCount
  for (let gram = 1; gram < size; gram++) {
    const total = totals[context[gram]]
    const fallback = probabilities[shorter[gram]]
    probabilities[gram] = total
      ? (counts[gram] - discount(gram) + spare[context[gram]] * fallback) / total
      : fallback
  }
  return probabilities
}

function discountsFrom(withCount: number[]) {
  const ratio = withCount[1] / (withCount[1] + 2 * withCount[2])
  const discountAt = (count: number) =>
    Math.max(0.1, count - ((count + 1) * ratio * withCount[count + 1]) / withCount[count])
  return [0, discountAt(1), discountAt(2), discountAt(3)]
}
