import { expect, test } from 'vitest'
import { QUICK_PICTURES } from '@/lib/favourites/quick-pictures'
import {
  illustrate,
  pictureForText,
  picturesForPhrase,
  tileForSuggestion,
} from '@/lib/symbols/illustrate'
import { importedPageId } from '@/lib/symbols/imported-ids'
import { directionRuns } from '@/lib/symbols/message-strip'
import { pictureIndex } from '@/lib/symbols/picture-index'
import { starterSet } from '@/lib/symbols/starter'
import { starterId, TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import { pageSchema, tileSchema } from '@/lib/symbols/tile'
import { buildVocabulary } from '@/lib/symbols/vocabulary'
import { quick } from '@/locales/en/favourites.json'

const starter = starterSet('en')
const build = (stored = {}, set = starter) =>
  buildVocabulary(set, { pages: [], tiles: [], ...stored }).vocabulary
const hide = (...keys: string[]) =>
  keys.map((key) => ({ ...starter.tiles.find(({ id }) => id === starterId(key)), hidden: true }))
const suggested = (texts: string[], vocabulary, pageId?: string) =>
  texts.map((text) => tileForSuggestion(text, pictureIndex(vocabulary, pageId))?.picture)

test.each([
  ['en', 'I am in trouble'],
  ['en', 'It is hard to breathe'],
  ['en', 'Ask me yes or no questions'],
  ['en', "I don't want water"],
  ['en', 'Please come back'],
  ['en', 'Tea or coffee?'],
  ['es', 'Hazme preguntas de sí o no'],
  ['fr', "J'ai été malade"],
  ['de', 'Ich möchte kein Wasser'],
])('in %s, "%s" gets no picture of a word that is not its meaning', (language, text) => {
  expect(pictureForText(text, build({}, starterSet(language)))).toBeNull()
})

test('short phrases that were built from tiles each have a row of pictures of their own', () => {
  const vocabulary = build()
  const texts = [
    'I want juice',
    'I like juice',
    "I don't want juice",
    'I want more',
    'my head hurts',
    'my leg hurts',
    'I want to go',
  ]
  const rows = texts.map((text) => picturesForPhrase(text, vocabulary))
  expect(Math.min(...rows.map((row) => row.length))).toBe(3)
  expect(new Set(rows.map(String)).size).toBe(texts.length)
})

test('a row of pictures leaves out neither a denial nor what the phrase is about', () => {
  expect(picturesForPhrase('I shouldnt drink', build())).toEqual([
    'drawing:i',
    'drawing:not',
    'drawing:drink',
  ])
  expect(picturesForPhrase('I want Zbigniew', build())).toEqual([])
})

test('"a lot" is not shown by a face in pain', () => {
  expect(pictureForText('a lot', build())).not.toBe('drawing:pain-lot')
})

test('each quick phrase has a picture of its own', () => {
  expect(Object.keys(QUICK_PICTURES)).toEqual(Object.keys(quick))
})

test('the words of a hidden tile or page are not suggested', () => {
  const texts = ['want', 'want music', 'juice', 'music']
  expect(suggested(texts, build())).not.toContain(undefined)
  const vocabulary = build({ tiles: hide('start:want', 'topics:Food') })
  expect(suggested(texts, vocabulary).map(Boolean)).toEqual([false, false, false, true])
})

test('an import changes the suggestions on its own pages only', () => {
  const id = importedPageId('a'.repeat(16), 0)
  const tile = (label: string, place) =>
    tileSchema.parse({ id: label, label, spokenText: label, picture: 'emoji:1F427', ...place })
  const vocabulary = build({
    pages: [pageSchema.parse({ id, name: 'Set', rows: 1, columns: 2 })],
    tiles: [
      tile('Set', { pageId: TOPICS_PAGE_ID, position: 40, opensPageId: id, spokenText: '' }),
      ...['water', 'gravy'].map((label, position) => tile(label, { pageId: id, position })),
    ],
  })
  expect(suggested(['water', 'gravy'], vocabulary)).toEqual(['emoji:1F4A7', undefined])
  expect(suggested(['water', 'gravy'], vocabulary, id)).toEqual(['emoji:1F427', 'emoji:1F427'])
})

test('Hebrew runs from the right, around a name that runs from the left', () => {
  const runs = directionRuns(illustrate({ text: 'אני רוצה Dr Who עכשיו' }, build()), true)
  expect(runs.map(({ rightToLeft, segments }) => [rightToLeft, segments.length])).toEqual([
    [true, 2],
    [false, 2],
    [true, 1],
  ])
})
