import { mean } from 'd3-array'
import { randomLcg } from 'd3-random'
import { expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { LANGUAGES } from '@/lib/profile'
import { readModel } from '@/scripts/read-model'
import { misspell } from '../bench/prediction/misspell'
import { isOffered, readMisspellings } from '../bench/prediction/misspellings'

test.each(LANGUAGES)('in %s, the meant word is offered after most misspellings', (language) => {
  const { suggest } = createPredictor(openModel(readModel(language)))
  const errors = readMisspellings('tuning', language)
  expect(mean(errors, (error) => Number(isOffered(error, suggest)))).toBeGreaterThan(0.9)
})

test('the generator always changes a word, and in many ways', () => {
  const random = randomLcg(1)
  const written = new Set(Array.from({ length: 100 }, () => misspell('because', 'en', random)))
  expect(written).not.toContain('because')
  expect(written.size).toBeGreaterThan(30)
})
