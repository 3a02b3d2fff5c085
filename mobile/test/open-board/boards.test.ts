import { strFromU8, unzipSync } from 'fflate'
import { expect, test } from 'vitest'
import { TOPICS_PAGE_ID } from '@/lib/symbols/starter/ids'
import { pagesReachedFrom } from '@/lib/symbols/vocabulary'
import { fileOf, refusalOf, zipOf } from '../support/memory-files'
import { freshInstall } from '../support/transfer-app'
import { board, PNG, PNG_BASE64, read } from './board-files'

const SVG = '<svg xmlns="http://www.w3.org/2000/svg"/>'

const linkedSet = zipOf({
  'boards/drinks.obf': board('Drinks', [{ label: 'tea', vocalization: 'Tea, please' }]),
  'boards/letters.obf': board('Letters', [
    { label: 'A', action: '+a' },
    { label: 'space', action: ':space' },
    { label: 'wipe', actions: [':ext_other', ':clear'] },
    { label: 'later', hidden: true },
  ]),
  'boards/stray.obf': board('Stray', [{ label: 'lost' }]),
  'boards/home.obf': board(
    'Home',
    [
      { label: 'drinks', image_id: 'cup', load_board: { path: './boards/drinks.obf' } },
      { label: 'letters', load_board: { id: 'Letters' }, background_color: 'rgb(170, 255, 170)' },
    ],
    { images: [{ id: 'cup', path: 'images/cup.png' }] }
  ),
  'images/cup.png': PNG,
  'manifest.json': { format: 'open-board-0.1', root: 'boards/home.obf' },
})

/** Ids are ours to choose, so pages are compared by name. */
function outline({ pages, tiles }) {
  const nameOf = (id) => pages.find((page) => page.id === id)?.name
  return tiles
    .map(({ id, followsLanguage, ...tile }) => ({
      ...tile,
      pageId: nameOf(tile.pageId),
      opensPageId: nameOf(tile.opensPageId),
      picture: tile.picture?.endsWith('.png') ? tile.picture : tile.picture && 'a drawing',
    }))
    .sort((a, b) => a.pageId.localeCompare(b.pageId) || a.position - b.position)
}

test('an archive brings its links, spoken texts, actions, colours and pictures', async () => {
  const set = await read(linkedSet)
  expect(set.pages[0].name).toBe('Home')
  expect([...set.photos.values()]).toEqual([PNG])
  expect(outline(set)).toMatchObject([
    { label: 'tea', spokenText: 'Tea, please' },
    { opensPageId: 'Drinks', spokenText: '', picture: `photo:${[...set.photos.keys()]}` },
    { opensPageId: 'Letters', wordClass: 'action' },
    { action: 'spell', spokenText: 'a' },
    { action: 'spell', spokenText: ' ' },
    { action: 'clear', spokenText: '' },
    { label: 'later', hidden: true },
    { label: 'lost', spokenText: 'lost' },
  ])
})

test('buttons keep their cells, and one that the grid omits follows on the next sheet', async () => {
  const order = [
    [null, 1, null],
    ['0', 'gone', 1],
  ]
  const buttons = [{ label: 'yes' }, { label: 7 }, { label: 'spare' }]
  const { pages, tiles } = await read(board('B', buttons, { grid: { rows: 2, columns: 3, order } }))
  expect(pages).toMatchObject([{ rows: 2, columns: 3 }])
  const cells = tiles.map(({ position, label }) => `${position} ${label}`)
  expect(cells).toEqual(['1 7', '3 yes', '5 7', '6 spare'])
})

test('a grid of one cell does not spread a long list over a screen for each button', async () => {
  const buttons = Array.from({ length: 30 }, (_, index) => ({ label: `word ${index}` }))
  const grid = { rows: 1, columns: 1, order: [[0]] }
  const { pages, tiles } = await read(board('B', buttons, { grid }))
  expect(pages).toMatchObject([{ rows: 5, columns: 6 }])
  expect(tiles.map(({ position }) => position)).toEqual([...buttons.keys()])
})

test('what cannot come along is counted, and its tile keeps its label', async () => {
  const images = [
    { id: 'inline', data: `data:image/jpeg;base64,${PNG_BASE64}`, url: 'https://example.com/a' },
    { id: 'drawn', url: `data:image/svg+xml,${encodeURIComponent(SVG)}` },
    { id: 'web', url: 'https://example.com/b.png' },
    { id: 'licensed', symbol: { set: 'other', filename: 'c.png' } },
  ]
  const buttons = [
    ...images.map(({ id }) => ({ label: id, image_id: id })),
    { label: 'away', load_board: { url: 'https://example.com/board' }, sound_id: 1 },
    { label: 'flip', action: ':ext_other_flip' },
  ]
  const { tiles, leftOut } = await read(board('B', buttons, { images }))
  expect(tiles.map(({ label }) => label)).toEqual(buttons.map(({ label }) => label))
  expect(tiles.flatMap(({ picture }) => picture?.slice(-3) ?? [])).toEqual(['png', 'svg'])
  expect(leftOut).toMatchObject({ webPictures: 1, pictures: 1, links: 1, actions: 1, sounds: 1 })
})

test("string lists give the user's language, then the board's", async () => {
  const strings = { en: { ':time': 'time' }, 'es-ES': { happy: 'contento' } }
  const file = board('B', [{ label: 'happy' }, { label: ':time' }], { locale: 'en', strings })
  expect((await read(file, 'es')).tiles.map(({ label }) => label)).toEqual(['contento', 'time'])
})

test.each([
  ['holds a JSON list', [{ a: 1 }]],
  ['no list of buttons', { a: 1 }],
  ['It is cut off', JSON.stringify(board('B', [])).slice(0, -5)],
  ['“open-board-2.0”', board('B', [], { format: 'open-board-2.0' })],
  ['“buttons.0.label”', board('B', [{ label: {} }])],
  ['40 columns', board('B', [{ label: 'a' }], { grid: { rows: 1, columns: 1e9 } })],
  ['500 characters', board('B', [{ label: 'a', vocalization: 'a'.repeat(501) }])],
  ['nested too deeply', `{"buttons":${'['.repeat(40)}${']'.repeat(40)}}`],
  ['no Open Board Format boards', zipOf({ 'notes.txt': 'hello' })],
  ['“a.obf” is missing', zipOf({ 'manifest.json': { root: 'a.obf' }, 'b.obf': board('B', []) })],
  ['leads outside', zipOf({ '../a.obf': board('B', []) })],
  ['cut off or damaged', linkedSet.subarray(0, 600)],
])('refuses with "%s"', async (message, contents) => {
  expect(await refusalOf(read(contents))).toContain(message)
})

test('every imported page can be reached, and a second import is refused', async () => {
  const install = await freshInstall()
  expect(await install.take('boards', fileOf('set.obz', linkedSet))).toBe(true)
  const reached = pagesReachedFrom(install.symbols().vocabulary, [TOPICS_PAGE_ID])
  expect([...reached].filter((id) => id.startsWith('board-'))).toHaveLength(4)
  expect([...install.photos.files.values()]).toEqual([PNG])

  expect(await install.take('boards', fileOf('copy.obz', linkedSet))).toBe(false)
  expect(install.transfer().step.message).toContain('already')
})

test('an export reads back as the same vocabulary, and its manifest lists every file', async () => {
  const install = await freshInstall()
  await install.take('boards', fileOf('set.obz', linkedSet))
  await install.transfer().exportBoards()
  const bytes = await install.files.shared[0].read()
  expect(outline(await read(bytes))).toEqual(outline(await install.symbols().whole()))

  const { 'manifest.json': manifest, ...files } = unzipSync(bytes)
  const { paths } = JSON.parse(strFromU8(manifest))
  expect(Object.values({ ...paths.images, ...paths.boards })).toEqual(Object.keys(files))
  const boards = Object.values(paths.boards).map((path) => JSON.parse(strFromU8(files[path])))
  expect(boards.flatMap(({ images }) => images)).toContainEqual(
    expect.objectContaining({ content_type: 'image/png', width: 1, height: 1 })
  )
})
