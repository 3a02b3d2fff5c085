import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readWordList, readWordListFile } from '@/lib/transfer/word-list'
import { fileOf, refusalOf } from '../support/memory-files'

const WORDS = ['apple', 'Zoë', 'Yes, please', 'ice cream']

test.each([
  ['one a line', 'apple\nZoë\nYes, please\nice cream'],
  ['a byte-order mark and CRLF', '\ufeffapple\r\nZoë\r\nYes, please\r\nice cream\r\n'],
  ['decomposed accents and hard spaces', 'apple\nZoe\u0308\nYes, please\nice\u00a0 cream'],
  ['a code fence', '```text\napple\nZoë\nYes, please\nice cream\n```'],
  ['repeats', 'apple\nZoë\napple\nYes, please\nice cream'],
  ['a title and bullets', 'For school:\n- apple\n• Zoë\n* Yes, please\n- ice cream'],
  ['numbering', '# Words\n1. apple\n2. Zoë\n3) Yes, please\n4. ice cream'],
  ['one spreadsheet column', 'Word\napple\nZoë\n"Yes, please"\nice cream'],
  ['a title over one column', 'Our list\n\nWord\napple\nZoë\n"Yes, please"\nice cream'],
  ['a line break in a cell', 'apple\r\nZoë\r\n"Yes, please"\r\n"ice\ncream"\r\n'],
  ['a row of totals', 'apple;12\nZoë;3\nYes, please;1\nice cream;9\nTotal;25'],
  ['empty columns and rows', 'apple,,\n,,\nZoë,,\n"Yes, please",,\nice cream,,'],
  ['a column of counts', 'apple\t12\nZoë\t3\nYes, please\t1\nice cream\t9'],
  [
    'a headed table',
    'Our list\n\nTopic;WORD\nfood;apple\nme;Zoë\nchat;Yes, please\nfood;ice cream',
  ],
  ['one line with semicolons', 'apple; Zoë; Yes, please; ice cream'],
  ['one line with commas', 'apple,Zoë,"Yes, please",ice cream'],
])('a list reads the same with %s', async (_, text) => {
  expect(await readWordListFile(fileOf('words.txt', text))).toEqual(WORDS)
})

test('no mix of line ends, empty rows and stray spaces changes a list', () => {
  const blank = fc.string({ unit: fc.constantFrom(' ', '\t', '\u00a0'), maxLength: 3 })
  const gap = fc.tuple(blank, fc.constantFrom('\n', '\r\n', '\r', '\n \n', '\r\n\r\n'), blank)
  fc.assert(
    fc.property(fc.array(gap, { minLength: 5, maxLength: 5 }), (gaps) => {
      const text = gaps.map((parts, index) => parts.join('') + (WORDS[index] ?? '')).join('')
      expect(readWordList(text)).toEqual(WORDS)
    }),
    { seed: 6, numRuns: 500 }
  )
})

test.each([
  ['Yes, please\nNo, thank you', ['Yes, please', 'No, thank you']],
  ["Please wait, I'm typing", ["Please wait, I'm typing"]],
  ['Well, yes, I think so.', ['Well, yes, I think so.']],
  ['Anna, Ben, Carla', ['Anna', 'Ben', 'Carla']],
  ['It costs 1,000 pounds', ['It costs 1,000 pounds']],
  ['1,5 Liter\n2,5 Liter', ['1,5 Liter', '2,5 Liter']],
  ['3. Oktober\nGeburtstag', ['3. Oktober', 'Geburtstag']],
  ['"Hi" she said, twice\n"open\ntea', ['"Hi" she said, twice', '"open', 'tea']],
  ['book\nword\nzoo\n112', ['book', 'word', 'zoo', '112']],
  ['add;7\ncount;4\ntotal;3', ['add', 'count', 'total']],
  ['tea\nWords, words, words\ncake', ['tea', 'Words, words, words', 'cake']],
])('punctuation is told from layout in %j', (text, entries) => {
  expect(readWordList(text)).toEqual(entries)
})

test.each([
  ['apple,fruit\ndog,animal', 'several columns, as in “apple, fruit”'],
  ['word,topic\n"apple,fruit\ndog,animal', 'quotation mark'],
  [' \n,,\n', 'no words'],
  ['', 'empty'],
  ['a'.repeat(501), 'limit is 500 characters'],
  [Array.from({ length: 20_001 }, (_, index) => `w${index}`).join('\n'), 'limit is 20,000 entries'],
  ['a\n'.repeat(1_000_001), 'limit is 2 MB'],
  [Buffer.from('Zoë', 'latin1'), 'UTF-8'],
  [Buffer.from('apple', 'utf16le'), 'UTF-8'],
  ['{\\rtf1\\ansi apple}', 'not plain text'],
])('a list that cannot be read is refused with the cause (%#)', async (contents, cause) => {
  expect(await refusalOf(readWordListFile(fileOf('words.txt', contents)))).toContain(cause)
})
