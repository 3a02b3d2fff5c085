import { BOUNDARY_ID, packModel } from '@/lib/prediction/model-file'
import { lowerCase } from '@/lib/prediction/text'
import { classSections } from './class-lifts'
import type { Corpus } from './corpus'
import { kneserNey } from './kneser-ney'
import { fitWeights, mix, scaleWords, sortByLikeness } from './mix'
import { indexNGrams } from './ngram-index'
import { prune } from './prune'
import { chooseVocabulary, type Sentence, type Vocabulary } from './vocabulary'

const ORDER = 5
const HEADER_ROOM = 64
const CARE_WEIGHT = 0.03
const CLOSEST_SHARES = [0.02, 0.08, 0.3]

/** Tatoeba's stock people and places, which would otherwise be among the commonest words. */
const STOCK_NAMES =
  /^(d'|qu')?(Tom|Tomás|Mary|Maria|María|Marie|Sami|Layla|Ziri|Rima|Yanni|Boston)('?s)?$/
const STOCK_NAME_SCALE = 0.03

export function buildModel(corpus: Corpus, maxBytes: number) {
  const vocabulary = chooseVocabulary(corpus)
  const { spellings, encode } = vocabulary
  const parts = chooseParts(corpus, vocabulary)
  const care = encode(corpus.care)
  const tuning = encode(corpus.tuning)
  const index = indexNGrams([...parts.everything, ...care, ...tuning], spellings.length, ORDER)

  const texts = [...Object.values(parts), care]
  const models = texts.map((text) => kneserNey(index, text))
  const fitted = fitWeights(index, models.slice(0, -1), tuning)
  const weights = [...fitted.map((weight) => weight * (1 - CARE_WEIGHT)), CARE_WEIGHT]
  const scales = spellings.map((word) => (STOCK_NAMES.test(word) ? STOCK_NAME_SCALE : 1))
  const model = scaleWords(index, mix(models, weights), scales)

  const words = {
    spellings: Buffer.from(spellings.join('')),
    spellingLengths: spellings.map((word) => Buffer.byteLength(word)),
    heldBack: spellings.flatMap((word, id) => (corpus.isHeldBack(lowerCase(word)) ? [id] : [])),
    ...classSections([...parts.everything, ...care], spellings.length),
  }
  const wordBytes =
    words.spellings.length +
    words.liftLevels.length +
    2 * (spellings.length + words.heldBack.length)
  const shares = texts.map((text) => wordShares(text, spellings.length))
  const ngrams = prune(index, model, mix(shares, weights), maxBytes - wordBytes - HEADER_ROOM)

  const logs = tuning.flatMap(index.gramsOf).map((gram) => Math.log(model[gram]))
  const names = [...Object.keys(parts), 'care']
  return {
    packed: packModel({ ...words, ...ngrams }),
    summary: {
      words: spellings.length,
      ngrams: ngrams.entryWords.length,
      weights: names.map((name, at) => `${name} ${weights[at].toFixed(2)}`).join(', '),
      perplexity: Math.exp(-logs.reduce((sum, log) => sum + log, 0) / logs.length).toFixed(1),
    },
  }
}

/** The texts that each get a model of their own in the mix. */
function chooseParts({ sources }: Corpus, { encode, spellings }: Vocabulary) {
  const { 'aac-train': messages = [], ...others } = Object.fromEntries(
    Object.entries(sources).map(([name, lines]) => [name, encode(lines)])
  )
  const pool = Object.values(others).flat()
  const parts: Record<string, Sentence[]> = { everything: [...pool, ...messages] }
  if (others.tatoeba) parts.tatoeba = others.tatoeba
  if (messages.length === 0) return parts

  const sorted = sortByLikeness(pool, messages, spellings.length)
  for (const share of CLOSEST_SHARES) {
    parts[`closest ${share * 100}%`] = [...sorted.slice(0, share * sorted.length), ...messages]
  }
  return { ...parts, messages } as typeof parts
}

function wordShares(text: Sentence[], wordCount: number) {
  const counts = new Float32Array(wordCount)
  for (const sentence of text) for (const id of sentence) counts[id]++
  counts[BOUNDARY_ID] = text.length
  const total = counts.reduce((sum, count) => sum + count, 0)
  return counts.map((count) => count / total)
}
