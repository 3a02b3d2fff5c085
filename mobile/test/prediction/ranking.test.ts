import { expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { createOwnWords } from '@/lib/prediction/own-words'
import { rankAfter } from '@/lib/prediction/ranking'
import { BOUNDARY, wordOf } from '@/lib/prediction/text'
import { LANGUAGES } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'

const HOUR_MS = 3_600_000
const model = openModel(readModel('en'))
const history = ['cup', 'of'].map(wordOf)

function ownWordsOf(uses: [word: string, hour: number][]) {
  const own = createOwnWords(model)
  const words = uses.map(([word, hour]) => ({ word, frequency: 1, lastUsedAt: hour * HOUR_MS }))
  own.learn({ words, ngrams: [], messages: [] })
  return own
}

test('a score is 0.6 n-gram probability + 0.3 personal frequency + 0.1 recency', () => {
  const own = ownWordsOf([
    ['coffee', 100],
    ['tea', 102],
  ])
  const { scoreOf } = rankAfter(history, model, own)
  for (const [text, freshness] of [
    ['tea', 1],
    ['coffee', 0.25],
  ] as const) {
    const ngram = model.after(history).amountOf(wordOf(text))
    const frequency = 1 / (2 + model.size)
    const recency = freshness / (1.25 + 0.1 * model.size)
    expect(scoreOf(wordOf(text))).toBeCloseTo(0.6 * ngram + 0.3 * frequency + 0.1 * recency, 12)
  }
})

test.each([3, 300])('recency halves each hour, with %i words learned', (count) => {
  const earlier = Array.from({ length: count }, (_, at): [string, number] => [`word${at}`, 100])
  const { recency } = ownWordsOf([...earlier, ['tea', 103]])
  expect(recency.amountOf(wordOf('word1')) / recency.amountOf(wordOf('tea'))).toBeCloseTo(1 / 8)
})

test.each(LANGUAGES)('the %s model fits 3 MB, and its probabilities sum to 1', (language) => {
  const file = readModel(language)
  expect(file.byteLength).toBeLessThanOrEqual(3_000_000)
  const sentence = [wordOf(BOUNDARY)]
  while (sentence.length < 5) {
    const next = openModel(file).after(sentence)
    const known = next.amountUnder('') + next.amountOf(wordOf(BOUNDARY))
    // The rest is the chance of a word outside the vocabulary.
    expect(known).toBeGreaterThan(0.85)
    expect(known).toBeLessThan(1.05)
    sentence.push(next.largest('', 1).at(-1).word)
  }
})

test('a word that never followed another still agrees with it', () => {
  const spanish = openModel(readModel('es'))
  const feminineOddsAfter = (words: string) => {
    const { amountOf } = spanish.after(words.split(' ').map(wordOf))
    return amountOf(wordOf('amarilla')) / amountOf(wordOf('amarillo'))
  }
  expect(feminineOddsAfter('una cuchara') / feminineOddsAfter('un cuchillo')).toBeGreaterThan(3)
})

test('a model that is cut short is refused', () => {
  expect(() => openModel(readModel('en').slice(0, 100_000))).toThrow('not a whole language model')
})
