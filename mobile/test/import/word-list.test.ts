import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readListFile, readWordList } from '@/lib/transfer/word-list'
import { keptEntries } from '@/lib/transfer/word-list/entries'
import { createTestJob, fileOf, refusalOf } from '../support/memory-files'

const WORDS = ['apple', 'Zoë', 'Yes, please', 'ice cream']

const read = (text, wanted?) => readWordList(text, createTestJob(), wanted)
const kept = async (text, wanted?) =>
  keptEntries((await read(text, wanted)).entries).map((entry) => entry.text)
const keptInFile = async (file) => kept(await readListFile(file))

/** A word as it is, a favourite in quotes, and what is left out in brackets. */
async function outline(text, wanted?) {
  const forms = { word: '$&', phrase: '"$&"', leftOut: '[$&]' }
  return (await read(text, wanted)).entries
    .map(
      (entry) => entry.text.replace(/.+/, forms[entry.use]) + (entry.sayAs ? `=${entry.sayAs}` : '')
    )
    .join('/')
}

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
  expect(await keptInFile(fileOf('words.txt', text))).toEqual(WORDS)
})

test('no mix of line ends, empty rows and stray spaces changes a list', async () => {
  const blank = fc.string({ unit: fc.constantFrom(' ', '\t', '\u00a0'), maxLength: 3 })
  const gap = fc.tuple(blank, fc.constantFrom('\n', '\r\n', '\r', '\n \n', '\r\n\r\n'), blank)
  await fc.assert(
    fc.asyncProperty(fc.array(gap, { minLength: 5, maxLength: 5 }), async (gaps) => {
      const text = gaps.map((parts, index) => parts.join('') + (WORDS[index] ?? '')).join('')
      expect(await kept(text)).toEqual(WORDS)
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
])('punctuation is told from layout in %j', async (text, entries) => {
  expect(await kept(text)).toEqual(entries)
})

test.each([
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
  expect(await refusalOf(keptInFile(fileOf('words.txt', contents)))).toContain(cause)
})

test('no kind of bullet, box or numbering changes a list, with or without a title', async () => {
  const bullets = [
    '•\t',
    '•',
    '  ◦ ',
    'o\t',
    '\uf0b7\t',
    '-',
    '-\t',
    '+ ',
    '– ',
    '- [ ] ',
    '* [x] ',
    '[ ] ',
    '☐ ',
    '✔️ ',
    '\u2010 ',
    '▶ ',
    '★ ',
    '» ',
    '-> ',
    '🔹 ',
    '➡️ ',
    '- [-] ',
  ]
  const marks = [
    ...bullets.map((bullet) => () => bullet),
    ...['#. ', '#.\t', '#)', '(#) ', '# - ', '#.- ', '# ', '#\t', '#. [ ] ', '1.#\t'].map(
      (form) => (index) => form.replace('#', index + 1)
    ),
    (index) => `${index + 11}. `,
    (index) => `#${index + 1} `,
    (index) => `${'abcd'[index]}) `,
    (index) => `${['i', 'ii', 'iii', 'iv'][index]}. `,
  ]
  for (const title of ['', 'Spelling words\n', 'Week 3 list\n\n', '**Class 2**\n']) {
    for (const mark of marks) {
      const text = title + WORDS.map((word, index) => mark(index) + word).join('\n')
      expect(await kept(text), text).toEqual(WORDS)
    }
  }
})

test.each([
  ['Autumn term\n1. because', '[Autumn term]/because'],
  ['Class 2, autumn term\n1. because\n2. friend', '[Class 2, autumn term]/because/friend'],
  ['1. because\t3. said\n2. friend\t4. was', 'because/said/friend/was'],
  ['1. because 2. friend 3. said', 'because/friend/said'],
  ['Food\n- pasta\n- rice\nDrinks\n- tea', '[Food]/pasta/rice/[Drinks]/tea'],
  ['Food\npasta\nrice\n\nDrinks\ntea\nmilk', '[Food]/pasta/rice/[Drinks]/tea/milk'],
  ['Food: pasta, hummus, mango', '[Food:]/pasta/hummus/mango'],
  ['Food: pasta,rice\nDrinks: tea,milk', '[Food:]/pasta/rice/[Drinks:]/tea/milk'],
  [
    '- Food: fish and chips, pasta\n- Chat: Yes, please',
    '[Food:]/fish and chips/pasta/[Chat:]/"Yes, please"',
  ],
  ['Anna, Ben, Carla,\nDavid, Emma and Finn.', 'Anna/Ben/Carla/David/Emma/Finn'],
  ['Anna, Aunt May\nDr. Patel, Mary Jane Smith', 'Anna/Aunt May/Dr. Patel/Mary Jane Smith'],
  ['Anna,Ben,Carla\nDavid,Emma,Finn', 'Anna/Ben/Carla/David/Emma/Finn'],
  [
    'pasta, rice, tea\nMum, come here\nNo, thank you',
    'pasta/rice/tea/"Mum, come here"/"No, thank you"',
  ],
  ['tea\nPeople:\nAnna\nLieux :\nparc', 'tea/[People:]/Anna/[Lieux :]/parc'],
  ['Food – pasta, hummus and mango', '[Food –]/pasta/hummus/mango'],
  ['Pets: cat, dog. Food: pasta, rice', '[Pets:]/cat/dog/[Food:]/pasta/rice'],
  ['Topic,Words\nFood,"pasta, rice"\nChat,"Come here, Mum"', 'pasta/rice/"Come here, Mum"'],
  ['FOOD\npasta\nrice\nDRINKS\ntea\nmilk', '[FOOD]/pasta/rice/[DRINKS]/tea/milk'],
  ['Food\n====\npasta\n---\ntea', '[Food]/pasta/tea'],
  ['“pasta”\n**tea**\n<b>rice</b>&nbsp;', 'pasta/tea/rice'],
  ['Word\tSay it as (optional)\nNiamh\tneev\ntea\t', 'Niamh=neev/tea'],
  ['apple,noun\nrun,verb\npear,noun\neat,verb', 'apple/run/pear/eat'],
  ['Food;apple\nFood;pear\nDrink;tea\nDrink;milk', 'apple/pear/tea/milk'],
  ['tea\nAnna (sister: older)', 'tea/"Anna (sister: older)"'],
  ['Name\nAnna\nBen', '[Name]/Anna/Ben'],
  ['name\nage\nschool', 'name/age/school'],
  ['Remember: no nuts\nWake me at 7:30\n-ing', '"Remember: no nuts"/"Wake me at 7:30"/-ing'],
  ['24. Dezember\n25. Dezember', '24. Dezember/25. Dezember'],
  ['Name,Relation\nAnna,sister\nBen,friend', 'Anna/Ben'],
  ['Word,Say it as\nSiobhán,shiv awn\ntea\ncake', 'Siobhán=shiv awn/tea/cake'],
  ['| Who | Pronunciation |\n|---|---|\n| Niamh | neev |', 'Niamh=neev'],
  ['Nr.\tWort\tAussprache\n1.\tJoël\tscho ell', 'Joël=scho ell'],
  ['COMER\nBAÑO\nTV\n¿DÓNDE ESTÁ?', 'comer/baño/TV/"¿Dónde está?"'],
  ["NAMES:\nANNE-MARIE\nCHAT:\nYES, I'M COLD", `[NAMES:]/Anne-Marie/[CHAT:]/"Yes, I'm cold"`],
  ['WORD;SAY IT AS\nUS;YOU ESS\nQUINOA;KEEN WAH', 'US=you ess/quinoa=keen wah'],
  ['NASA\nrocket\nmoon', 'NASA/rocket/moon'],
])('%j is read as %s', async (text, expected) => {
  expect(await outline(text)).toBe(expected)
})

test.each([
  ['Smith, John\nJones, Mary', { splitLines: false }, '"Smith, John"/"Jones, Mary"'],
  ['Yes, please\nNo, thanks', { splitLines: true }, 'Yes/please/No/thanks'],
  ['NASA\nUNICEF', { smallLetters: false }, 'NASA/UNICEF'],
  ['apple,fruit\ndog,animal', { column: 1 }, 'fruit/animal'],
  ['apple,fruit\ndog,animal', { column: 'all' }, 'apple/fruit/dog/animal'],
])('the supporter can have %j read with %j', async (text, wanted, expected) => {
  expect(await outline(text, wanted)).toBe(expected)
  expect((await read(text, wanted)).choices).toEqual(wanted)
})

test('columns of words with no heading wait for a choice, and a plain list raises none', async () => {
  expect(await read('apple,fruit\ndog,animal')).toMatchObject({
    entries: [],
    columns: [{ sample: ['apple', 'dog'] }, { sample: ['fruit', 'animal'] }],
  })
  expect((await read('apple\ndog')).choices).toEqual({})
})

test('a long list is read a little at a time, and its progress never goes back', async () => {
  const text = Array.from({ length: 2000 }, (_, index) => `${index + 1}. Tea${index}`).join('\n')
  const shares = []
  const lookUps = [0]
  const job = {
    ...createTestJob(),
    async advance(done) {
      shares.push(done)
      lookUps.push(0)
    },
  }
  const { entries } = await readWordList(text, job, {}, (word) => {
    lookUps[shares.length]++
    return word.toLowerCase()
  })
  expect(entries).toHaveLength(2000)
  expect(entries.at(-1).text).toBe('tea1999')
  expect(Math.max(...lookUps)).toBeLessThanOrEqual(300)
  expect(shares).toEqual([...shares].sort((a, b) => a - b))
})
