import { levelOf } from '@/lib/prediction/model-file'
import { clamp } from '@/lib/utils/numbers'
import { gramShares } from './mix'
import { EMPTY, type NGramIndex, unigramOf } from './ngram-index'

const ENTRY_BYTES = 3
const CONTEXT_BYTES = 7
const LEAST_BACKOFF = 0.02
const PRICE_SEARCH = { cheapest: 1e-12, dearest: 1, rounds: 20 }

type Context = { gram: number; entries: number[]; longer: Context[] }

/** Keeps the n-grams that tell most beyond their shorter forms, for the `maxBytes` that they take. */
export function prune(
  index: NGramIndex,
  model: Float32Array,
  wordShares: Float32Array,
  maxBytes: number
) {
  const entries = Array.from(wordShares.keys(), unigramOf)
  const root: Context = { gram: EMPTY, entries, longer: [] }
  const contexts = new Map([[EMPTY, root]])
  function open(gram: number) {
    let opened = contexts.get(gram)
    if (!opened) {
      contexts.set(gram, (opened = { gram, entries: [], longer: [] }))
      open(index.shorter[gram]).longer.push(opened)
    }
    return opened
  }

  const room = maxBytes - CONTEXT_BYTES - entries.length * ENTRY_BYTES
  for (const gram of bestWithin(index, worthOf(index, model, wordShares), room)) {
    open(index.context[gram]).entries.push(gram)
  }
  return flatten(index, model, root)
}

/** The relative entropy that is lost if an n-gram is left to its context's backoff. */
function worthOf(index: NGramIndex, model: Float32Array, wordShares: Float32Array) {
  const { size, context, shorter, order } = index
  const [left, leftBelow] = [0, 1].map(() => new Float32Array(size).fill(1))
  for (let gram = 1; gram < size; gram++) {
    if (model[gram] <= model[shorter[gram]]) continue
    left[context[gram]] -= model[gram]
    leftBelow[context[gram]] -= model[shorter[gram]]
  }
  return gramShares(index, model, wordShares).map((share, gram) => {
    const backoff = backoffOf(left[context[gram]], leftBelow[context[gram]])
    const lift = model[gram] / (backoff * model[shorter[gram]])
    return order[gram] > 1 && lift > 1 ? share * (Math.log(lift) - 1 + 1 / lift) : 0
  })
}

function backoffOf(left: number, leftBelow: number) {
  return clamp(left / leftBelow, LEAST_BACKOFF, 1)
}

/**
 * Finds the lowest price for a byte at which the n-grams that are worth their bytes fit the `room`.
 * A context costs bytes too, which its entries and its longer contexts pay for together.
 */
function bestWithin({ size, context, shorter }: NGramIndex, worth: Float32Array, room: number) {
  const least = worth.toSorted().at(-Math.ceil(room / ENTRY_BYTES)) ?? 0
  const grams: number[] = []
  worth.forEach((value, gram) => value > least && grams.push(gram))
  const needed = new Set<number>()
  for (const gram of grams) {
    for (let tail = context[gram]; tail !== EMPTY; tail = shorter[tail]) needed.add(tail)
  }
  const shortestFirst = Int32Array.from(needed).sort()
  const profit = new Float32Array(size)

  function buyAt(price: number) {
    for (const gram of shortestFirst) profit[gram] = -CONTEXT_BYTES * price
    const paying = grams.filter((gram) => worth[gram] > ENTRY_BYTES * price)
    for (const gram of paying) profit[context[gram]] += worth[gram] - ENTRY_BYTES * price
    for (const gram of shortestFirst.toReversed())
      profit[shorter[gram]] += Math.max(0, profit[gram])

    const opened = new Set([EMPTY])
    for (const gram of shortestFirst) {
      if (profit[gram] > 0 && opened.has(shorter[gram])) opened.add(gram)
    }
    const kept = paying.filter((gram) => opened.has(context[gram]))
    return { kept, bytes: kept.length * ENTRY_BYTES + (opened.size - 1) * CONTEXT_BYTES }
  }

  let { cheapest, dearest } = PRICE_SEARCH
  for (let round = 0; round < PRICE_SEARCH.rounds; round++) {
    const price = Math.sqrt(cheapest * dearest)
    if (buyAt(price).bytes > room) cheapest = price
    else dearest = price
  }
  return buyAt(dearest).kept
}

/**
 * Lists the contexts breadth first. An entry holds only what its context adds to the shorter
 * context's probability, so the app gets a whole prefix's probability by plain sums.
 */
function flatten({ context, word, order }: NGramIndex, model: Float32Array, root: Context) {
  const firstWord = (gram: number): number =>
    order[gram] > 1 ? firstWord(context[gram]) : word[gram]
  const sections = {
    contextWords: [] as number[],
    backoffLevels: [] as number[],
    longerCounts: [] as number[],
    entryCounts: [] as number[],
    entryWords: [] as number[],
    entryLevels: [] as number[],
  }
  const queue = [{ ...root, fallback: (_id: number) => 0 }]
  for (const { gram, entries, longer, fallback } of queue) {
    const left = entries.reduce((left, entry) => left - model[entry], 1)
    const leftBelow = entries.reduce((left, entry) => left - fallback(word[entry]), 1)
    const backoff = backoffOf(left, leftBelow)
    const added = new Map<number, number>()
    for (const entry of entries.sort((a, b) => word[a] - word[b])) {
      const extra = Math.max(0, model[entry] - backoff * fallback(word[entry]))
      added.set(word[entry], extra)
      sections.entryWords.push(word[entry])
      sections.entryLevels.push(levelOf(extra))
    }
    sections.contextWords.push(firstWord(gram))
    sections.backoffLevels.push(levelOf(backoff))
    sections.longerCounts.push(longer.length)
    sections.entryCounts.push(entries.length)

    const probability = (id: number) => (added.get(id) ?? 0) + backoff * fallback(id)
    for (const next of longer.sort((a, b) => firstWord(a.gram) - firstWord(b.gram))) {
      queue.push({ ...next, fallback: probability })
    }
  }
  return sections
}
