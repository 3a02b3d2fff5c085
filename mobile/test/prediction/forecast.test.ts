import { expect, test, vi } from 'vitest'
import { FINISHING, forecastFor, pickingSlot } from '@/lib/prediction/forecast'
import { openModel } from '@/lib/prediction/model'
import { createPredictor } from '@/lib/prediction/predictor'
import { readModel } from '@/scripts/read-model'

const { suggest, nextCharacters } = createPredictor(openModel(readModel('en')))
const withNoRow = (before: string) => forecastFor(before, [], nextCharacters)

test('a letter is as likely as the words that it leads to, and a group as its letters', () => {
  const chanceOf = withNoRow('a glass of wat')
  expect(chanceOf('e')).toBeGreaterThan(0.9)
  expect(chanceOf('z')).toBe(0)
  expect(chanceOf('é')).toBe(chanceOf('e'))
  expect(chanceOf('ce,')).toBe(chanceOf('c') + chanceOf('e'))
})

test('a suggestion takes most of the chance of its first letter', () => {
  const chanceOf = forecastFor('thank ', suggest('thank '), nextCharacters)
  expect(chanceOf(pickingSlot(0))).toBeGreaterThan(0.8)
  expect(withNoRow('thank ')('y')).toBeGreaterThan(0.8)
  expect(chanceOf('y')).toBeLessThan(0.2)
})

test('Speak is likely where a sentence may end, and is never called unlikely', () => {
  expect(withNoRow('what time is it ')(FINISHING)).toBeGreaterThan(0.3)
  expect(withNoRow('what time is it')(FINISHING)).toBeGreaterThan(0.3)
  expect(withNoRow('')(FINISHING)).toBeUndefined()
})

test('nothing is forecast for a digit, an empty slot, or inside an unknown name', () => {
  expect(['7', pickingSlot(0)].map(withNoRow('I am '))).toEqual([undefined, undefined])
  expect(withNoRow('ask Zorbl')('i')).toBeUndefined()
})

test('the sums are done once, and only when something asks', () => {
  const counted = vi.fn(nextCharacters)
  const chanceOf = forecastFor('I ', [], counted)
  expect(counted).not.toHaveBeenCalled()
  for (const letter of 'abc') chanceOf(letter)
  expect(counted).toHaveBeenCalledOnce()
})
