import { kneserNey } from './kneser-ney'
import { indexNGrams, type NGramIndex } from './ngram-index'
import type { Sentence } from './vocabulary'

const FITTING_ROUNDS = 60

/** The pool's sentences, those most like the sample first (Moore and Lewis 2010). */
export function sortByLikeness(pool: Sentence[], sample: Sentence[], wordCount: number) {
  const index = indexNGrams([...pool, ...sample], wordCount, 2)
  const like = kneserNey(index, sample)
  const usual = kneserNey(index, pool)
  return pool
    .map((sentence) => {
      const grams = index.gramsOf(sentence)
      const sum = grams.reduce((sum, gram) => sum + Math.log(0.2 + like[gram] / usual[gram]), 0)
      return { sentence, likeness: sum / grams.length }
    })
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ sentence }) => sentence)
}

/** The weights under which the mix finds the tuning text likeliest, by expectation-maximisation. */
export function fitWeights(index: NGramIndex, models: Float32Array[], tuning: Sentence[]) {
  const rows = tuning.flatMap(index.gramsOf).map((gram) => models.map((model) => model[gram]))
  let weights = models.map(() => 1 / models.length)
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    const next = models.map(() => 0)
    for (const row of rows) {
      const mixed = row.reduce((sum, probability, at) => sum + weights[at] * probability, 0)
      row.forEach((probability, at) => (next[at] += (weights[at] * probability) / mixed))
    }
    weights = next.map((share) => share / rows.length)
  }
  return weights
}

export function mix(models: Float32Array[], weights: number[]) {
  const mixed = new Float32Array(models[0].length)
  models.forEach((model, at) => {
    for (let gram = 0; gram < mixed.length; gram++) mixed[gram] += weights[at] * model[gram]
  })
  return mixed
}

/** Scales some words' probability in every context, and shares what is freed among the rest. */
export function scaleWords(index: NGramIndex, model: Float32Array, scales: number[]) {
  const { size, context, shorter, word } = index
  const totals = new Float32Array(size).fill(1)
  for (let gram = 1; gram < size; gram++) {
    const scale = scales[word[gram]]
    if (scale !== 1) totals[context[gram]] += (scale - 1) * model[gram]
  }
  return model.map((probability, gram) =>
    gram === shorter[gram]
      ? probability
      : (probability * scales[word[gram]]) / totals[context[gram]]
  )
}
