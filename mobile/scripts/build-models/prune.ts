import { levelOf } from '@/lib/prediction/model-file'
import { EMPTY, type NGramIndex } from './ngram-index'

const ENTRY_BYTES = 3
const CONTEXT_BYTES = 7
const LEAST_BACKOFF = 0.02

type Context = { gram: number; entries: number[]; longer: Context[] }

/** Keeps the n-grams that tell most beyond their shorter forms, until `maxBytes` are spent. */
export function prune(
  index: NGramIndex,
  model: Float32Array,
  wordShares: Float32Array,
  maxBytes: number
) {
  const { size, context, shorter, word, order } = index
  const root: Context = { gram: EMPTY, entries: [], longer: [] }
  const shares = new Float32Array(size)
  const worth = new Float32Array(size)
  for (let gram = 1; gram < size; gram++) {
    if (order[gram] === 1) {
      shares[gram] = wordShares[word[gram]]
      root.entries.push(gram)
      continue
    }
    shares[gram] = shares[context[gram]] * model[gram]
    const lift = model[gram] / model[shorter[gram]]
    if (lift > 1) worth[gram] = shares[gram] * (Math.log(lift) - 1 + 1 / lift)
  }

  const least = worth.toSorted().at(-Math.ceil(maxBytes / ENTRY_BYTES)) ?? 0
  const ranked: number[] = []
  worth.forEach((value, gram) => value > least && ranked.push(gram))
  ranked.sort((a, b) => worth[b] - worth[a])

  const contexts = new Map([[EMPTY, root]])
  let bytes = CONTEXT_BYTES + root.entries.length * ENTRY_BYTES
  function open(gram: number) {
    let opened = contexts.get(gram)
    if (!opened) {
      contexts.set(gram, (opened = { gram, entries: [], longer: [] }))
      open(shorter[gram]).longer.push(opened)
      bytes += CONTEXT_BYTES
    }
    return opened
  }
  for (const gram of ranked) {
    if (bytes + ENTRY_BYTES + index.maxOrder * CONTEXT_BYTES > maxBytes) break
    open(context[gram]).entries.push(gram)
    bytes += ENTRY_BYTES
  }
  return flatten(index, model, root)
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
    const backoff = Math.min(1, Math.max(LEAST_BACKOFF, left / leftBelow))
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
