import { BOUNDARY_ID } from '@/lib/prediction/model-file'
import { kneserNey } from './kneser-ney'
import { indexNGrams, type NGramIndex, unigramOf } from './ngram-index'
import type { Sentence } from './vocabulary'

const FITTING_ROUNDS = 60
const SMOOTHING = 0.1

type Part = ReturnType<typeof trainPart>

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

/** A model of one kind of text. It has more `say` after an n-gram that is common in that kind. */
export function trainPart(index: NGramIndex, text: Sentence[]) {
  const model = kneserNey(index, text)
  const counts = new Float32Array(index.wordCount)
  for (const sentence of text) for (const id of sentence) counts[id]++
  counts[BOUNDARY_ID] = text.length
  const total = counts.reduce((sum, count) => sum + count, 0)
  const wordShares = counts.map(
    (count, id) => ((1 - SMOOTHING) * count) / total + SMOOTHING * model[unigramOf(id)]
  )
  return { model, wordShares, say: gramShares(index, model, wordShares).map(Math.sqrt) }
}

/** How often each n-gram occurs in text that follows the model. */
export function gramShares(index: NGramIndex, model: Float32Array, wordShares: Float32Array) {
  const { size, context, word, order } = index
  const shares = new Float32Array(size).fill(1)
  for (let gram = 1; gram < size; gram++) {
    shares[gram] = order[gram] === 1 ? wordShares[word[gram]] : shares[context[gram]] * model[gram]
  }
  return shares
}

/** The weights under which the mix finds the tuning text likeliest. */
export function fitWeights(index: NGramIndex, parts: Part[], tuning: Sentence[]) {
  const rows = tuning.flatMap(index.gramsOf).map((gram) => ({
    before: parts.map(({ say }) => say[index.context[gram]]),
    after: parts.map(({ say, model }) => say[index.context[gram]] * model[gram]),
  }))
  let weights = parts.map(() => 1 / parts.length)

  /** Each part's share of the mix, before or after the next word is known. */
  function credit(when: 'before' | 'after') {
    const credits = parts.map(() => 0)
    for (const row of rows) {
      const portions = normalise(row[when].map((amount, at) => weights[at] * amount))
      portions.forEach((portion, at) => (credits[at] += portion))
    }
    return credits
  }

  for (let round = 0; round < FITTING_ROUNDS; round++) {
    const [given, earned] = [credit('before'), credit('after')]
    weights = normalise(weights.map((weight, at) => (weight * earned[at]) / given[at]))
  }
  return weights
}

/** Mixes the parts anew for each context, so the care text leads where it fits and only there. */
export function mix({ size, context, wordCount }: NGramIndex, parts: Part[], weights: number[]) {
  const sums = new Float32Array(size)
  const says = new Float32Array(size)
  const wordShares = new Float32Array(wordCount)
  parts.forEach((part, at) => {
    for (let gram = 0; gram < size; gram++) {
      const say = weights[at] * part.say[context[gram]]
      sums[gram] += say * part.model[gram]
      says[gram] += say
    }
    part.wordShares.forEach((share, id) => (wordShares[id] += weights[at] * share))
  })
  return { model: sums.map((sum, gram) => sum / says[gram]), wordShares }
}

function normalise(amounts: number[]) {
  const total = amounts.reduce((sum, amount) => sum + amount)
  return amounts.map((amount) => amount / total)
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
