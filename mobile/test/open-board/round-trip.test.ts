import fc from 'fast-check'
import { expect, test } from 'vitest'
import { TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import { pageSchema, tileSchema, WORD_CLASSES } from '@/lib/symbols/tile'
import { writeBoards } from '@/lib/transfer/open-board/write-boards'
import { createTestJob, fileOf, zipOf } from '../support/memory-files'
import { freshInstall } from '../support/transfer-app'
import { board, PNG, read } from './board-files'

const words = fc.constantFrom(
  'tea',
  'Go to Food',
  'Speak',
  'I want',
  '🍎 apple',
  ':home',
  '+s',
  '7',
  'שלום'
)
const doing = fc.oneof(
  { weight: 3, arbitrary: fc.record({ spokenText: fc.oneof(words, fc.constant('')) }) },
  fc.record({ action: fc.constantFrom('say', 'spell'), spokenText: words }),
  fc.record({ action: fc.constantFrom('backspace', 'clear', 'speak', 'home') })
)
const tile = fc.record({
  position: fc.nat(200),
  label: words,
  doing,
  opens: fc.option(fc.nat(), { freq: 2 }),
  hidden: fc.boolean(),
  wordClass: fc.constantFrom(...WORD_CLASSES),
  picture: fc.constantFrom(null, 'photo:photos/a.png'),
})
const page = fc.record({
  name: words,
  rows: fc.integer({ min: 1, max: 40 }),
  columns: fc.integer({ min: 1, max: 40 }),
  tiles: fc.uniqueArray(tile, { selector: ({ position }) => position, maxLength: 12 }),
})
const vocabulary = fc.array(page, { minLength: 1, maxLength: 4 }).map((pages) => ({
  pages: pages.map((each, index) => pageSchema.parse({ ...each, id: `page ${index}` })),
  tiles: pages.flatMap(({ tiles }, index) =>
    tiles.map(({ doing, opens, ...rest }) =>
      tileSchema.parse({
        spokenText: '',
        ...rest,
        ...doing,
        id: `${index} ${rest.position}`,
        pageId: `page ${index}`,
        opensPageId: opens === null ? null : `page ${opens % pages.length}`,
      })
    )
  ),
}))

async function exportThenImport(set) {
  const readPicture = async () => ({ bytes: PNG, extension: 'png' })
  const sounds = { recordings: new Map(), read: async () => null }
  return read(Buffer.concat(await writeBoards(set, 'en', readPicture, sounds, createTestJob())))
}

function places({ pages, tiles }) {
  const numberOf = (id) => pages.findIndex((each) => each.id === id)
  return pages.map(({ id, name, rows, columns }) => {
    const cells = tiles
      .filter(({ pageId }) => pageId === id)
      .map(({ position, label, spokenText, action, hidden, wordClass, picture, opensPageId }) => [
        position,
        [label, spokenText, action, hidden, wordClass, picture !== null, numberOf(opensPageId)],
      ])
    return { name, rows, columns, cells: Object.fromEntries(cells) }
  })
}

test('export then import keeps every place, and shows no page that was out of sight', () =>
  fc.assert(
    fc.asyncProperty(vocabulary, async (set) => {
      const back = await exportThenImport(set)
      expect(places(back)).toEqual(places(set))
      expect(back.links.filter(({ hidden }) => !hidden)).toEqual([])
    }),
    { seed: 16, numRuns: 150 }
  ))

test('only a board that nothing leads to gets a tile', async () => {
  const { links } = await read(
    zipOf({
      'a.obf': board('Root', [{ label: 'later', hidden: true, load_board: { id: 'Hidden' } }]),
      'b.obf': board('Hidden', []),
      'c.obf': board('Behind', []),
      'd.obf': board('Stray', [{ label: 'on', load_board: { id: 'Behind' } }]),
    })
  )
  expect(links).toMatchObject([{ label: 'Stray', hidden: false }])
})

test("the Home key of an imported set still leads to that set's first page after an export", async () => {
  const install = await freshInstall()
  await install.take(
    'boards',
    fileOf('a.obf', board('Garden', [{ label: 'top', action: ':home' }]))
  )
  const { pages, tiles } = await exportThenImport(await install.symbols().whole())
  const home = tiles.find(({ action }) => action === 'home')
  expect(home.opensPageId).toBe(pages.find(({ name }) => name === 'Garden').id)
})

test('each set gets a picture of its own, even when two begin alike', async () => {
  const install = await freshInstall()
  for (const name of ['Zib', 'Zob']) {
    const images = ['same', name].map((id) => ({ id, data: `data:,<svg id="${id}"/>` }))
    const buttons = images.map(({ id }) => ({ label: id, image_id: id }))
    await install.take('boards', fileOf('a.obf', board(name, buttons, { images })))
  }
  const covers = [...install.symbols().vocabulary.grids.get(TOPICS_PAGE_ID).cells.values()]
    .map(({ picture }) => picture)
    .filter((picture) => picture.startsWith('photo:'))
  expect(new Set(covers).size).toBe(2)
})
