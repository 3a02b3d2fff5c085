import { packModel } from '@/lib/prediction/model-file'
import { lowerCase } from '@/lib/prediction/text'
import { classSections } from './class-lifts'
import type { Corpus } from './corpus'
import { fitWeights, mix, scaleWords, sortByLikeness, trainPart } from './mix'
import { indexNGrams } from './ngram-index'
import { prune } from './prune'
import { chooseVocabulary, type Sentence } from './vocabulary'

const ORDER = 5
const HEADER_ROOM = 64
const CLOSEST_SHARES = [0.02, 0.08, 0.3]
/** Given before the rest of the mix is fitted, since the tuning text says little about care. */
const RESERVED_WEIGHTS: Record<string, number> = { care: 0.12, 'closest 8%': 0.05 }

/** Tatoeba's stock people and places, which would otherwise be among the commonest words. */
const STOCK_NAMES =
  /^(d'|qu')?(Tom|Tomás|Mary|Maria|María|Marie|Sami|Layla|Ziri|Rima|Yanni|Boston)('?s)?$/
const STOCK_NAME_SCALE = 0.03

export function buildModel(corpus: Corpus, maxBytes: number) {
  const { spellings, encode } = chooseVocabulary(corpus)
  const sources = Object.fromEntries(
    Object.entries(corpus.sources).map(([name, lines]) => [name, encode(lines)])
  )
  const care = encode(corpus.care)
  const tuning = encode(corpus.tuning)
  const everything = [...Object.values(sources).flat(), ...care]
  const index = indexNGrams([...everything, ...tuning], spellings.length, ORDER)

  const texts = chooseTexts(sources, care, spellings.length)
  const names = Object.keys(texts)
  const parts = names.map((name) => trainPart(index, texts[name]))
  const fittedShare = Object.values(RESERVED_WEIGHTS).reduce((left, weight) => left - weight, 1)
  const weights = fitWeights(index, parts, tuning).map(
    (weight, at) => fittedShare * weight + (RESERVED_WEIGHTS[names[at]] ?? 0)
  )
  const mixed = mix(index, parts, weights)
  const scales = spellings.map((word) => (STOCK_NAMES.test(word) ? STOCK_NAME_SCALE : 1))
  const model = scaleWords(index, mixed.model, scales)

  const words = {
    spellings: Buffer.from(spellings.join('')),
    spellingLengths: spellings.map((word) => Buffer.byteLength(word)),
    heldBack: spellings.flatMap((word, id) => (corpus.isHeldBack(lowerCase(word)) ? [id] : [])),
    ...classSections(everything, spellings.length),
  }
  const wordBytes =
    words.spellings.length +
    words.liftLevels.length +
    2 * (spellings.length + words.heldBack.length)
  const ngrams = prune(index, model, mixed.wordShares, maxBytes - wordBytes - HEADER_ROOM)

  const logs = tuning.flatMap(index.gramsOf).map((gram) => Math.log(model[gram]))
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
function chooseTexts(sources: Record<string, Sentence[]>, care: Sentence[], wordCount: number) {
  // Requests to a bank's assistant only look like those to a carer: "can you move my money".
  const { 'aac-train': messages = [], clinc150: lookalikes = [], ...others } = sources
  const wanted = [...messages, ...care]
  const pool = sortByLikeness(Object.values(others).flat(), wanted, wordCount)

  const texts: typeof sources = { everything: [...pool, ...lookalikes, ...wanted], care }
  for (const share of CLOSEST_SHARES) {
    texts[`closest ${share * 100}%`] = [...pool.slice(0, share * pool.length), ...wanted]
  }
  if (others.tatoeba) texts.tatoeba = others.tatoeba
  if (messages.length > 0) texts.messages = messages
  return texts
}
