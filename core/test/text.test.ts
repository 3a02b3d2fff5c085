import { expect, test } from 'vitest'
import { foldText } from '../src/text'

test.each([
  ['Está', 'esta'],
  ['esta\u0301', 'esta'],
  ['FÜẞE', 'fusse'],
  ['Sœur', 'soeur'],
  ['Lætitia', 'laetitia'],
  ['कुर्सी', 'कुर्सी'],
])('%s is compared as %s', (text, folded) => {
  expect(foldText(text)).toBe(folded)
})
