import { expect, test } from 'vitest'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { readModel } from '@/scripts/read-model'

const model = openModel(readModel('fr'))
const first = (before: string) => createPredictor(model).suggest(before)[0].label

test.each(['est-ce ', 'pouvez-vous ', "qu'est-ce "])(
  'a space for the hyphen of "%s" changes no next word',
  (before) => expect(first(before.replace('-', ' '))).toBe(first(before))
)
