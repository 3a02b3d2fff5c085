import { expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { countUsage } from '@/lib/prediction/usage-counts'
import { readModel } from '@/scripts/read-model'

const model = openModel(readModel('fr'))
const first = (before: string) => createPredictor(model).suggest(before)[0].label

test.each(['est-ce ', 'pouvez-vous ', "qu'est-ce "])(
  'a space for the hyphen of "%s" changes no next word',
  (before) => expect(first(before.replace('-', ' '))).toBe(first(before))
)

test('a number is never learned without its sign or its point', () => {
  const { words } = countUsage('give .5 ml at -7 or 2.5', 1)
  expect(words.map(({ word }) => word)).toEqual(['give', 'ml', 'at', 'or', '2.5'])
})
