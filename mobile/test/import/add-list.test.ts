import { expect, test } from 'vitest'
import { freshInstall } from '../support/transfer-app'

async function wordsAfterAdding(text, choices = {}, language = 'en') {
  const { transfer, words, settings } = await freshInstall()
  settings().update({ language })
  await transfer().pasteList(text)
  await transfer().accept(choices)
  return words().words
}

test.each([false, true])('"Say it as" is stored, with tiles: %s', async (listAsTiles) => {
  const words = await wordsAfterAdding('Name;Say it as\nSiobhán;shiv awn', { listAsTiles })
  expect(words).toMatchObject([{ word: 'Siobhán', sayAs: 'shiv awn' }])
})

test.each([
  ['en', 'WATER\nLONDON', ['London', 'water']],
  ['en', 'Water\nBread\nWindow\nNiamh', ['bread', 'Niamh', 'water', 'window']],
  ['en', 'Rose\nNiamh\nOisín', ['Niamh', 'Oisín', 'Rose']],
  ['en', 'WATER\nBREAD\nNIAMH', ['bread', 'Niamh', 'water']],
  ['en', 'BEBER\nDORMIR\nJUGAR', ['beber', 'dormir', 'jugar']],
  ['de', 'HAUS\nTRINKEN', ['Haus', 'trinken']],
])('in %s, %j takes the capitals of the language', async (language, text, expected) => {
  expect((await wordsAfterAdding(text, {}, language)).map(({ word }) => word)).toEqual(expected)
})
