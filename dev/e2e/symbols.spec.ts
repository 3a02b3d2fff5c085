import type { App } from './support/app'
import { choose, METHODS } from './support/methods'
import { onGrid } from './support/symbols'
import { expect, test } from './support/test'

const SYMBOLS = { activeKeyboard: 'symbols' } as const

const tapOnGrid = (app: App, ...labels: string[]) =>
  app.tap(...labels.map((label) => onGrid(app, label)))

const drawnWidths = (holder) =>
  holder.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth))

function placesOnGrid(app: App) {
  return onGrid(app, '.*').evaluateAll((tiles) =>
    Object.fromEntries(
      tiles.map((tile) => [tile.ariaLabel, JSON.stringify(tile.getBoundingClientRect())])
    )
  )
}

async function openEditor(app: App, ...steps: string[]) {
  await app.openSettings('/settings/vocabulary')
  await app.tap(...steps)
}

async function enter(app: App, text: string) {
  await app.tap('Clear')
  await app.type(text)
  await app.tap('Done')
}

/** Six megapixels, taken with the phone upright, and with a place in its Exif block. */
async function cameraPhoto(app: App) {
  const base64 = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 })
    Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' }).fillRect(0, 0, 2000, 2000)
    return canvas.toDataURL('image/jpeg').split(',')[1]
  })
  const header = 'ffe10040 457869660000 4d4d002a00000008'
  const orientationAndGpsLink = '0002 011200030000000100060000 882500040000000100000026 00000000'
  const north = '0001 00010002000000024e000000 00000000'
  const exif = Buffer.from((header + orientationAndGpsLink + north).replaceAll(' ', ''), 'hex')
  const jpeg = Buffer.from(base64, 'base64')
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)])
}

async function choosePhoto(app: App, buffer: Buffer) {
  const chooser = app.page.waitForEvent('filechooser')
  await app.tap('Choose a photo')
  await (await chooser).setFiles({ name: 'mum.jpg', mimeType: 'image/jpeg', buffer })
}

test('a child who cannot read says "I want juice" with one switch, by pictures alone', async ({
  app,
}) => {
  await app.launch({ profile: { ...SYMBOLS, ...METHODS.oneSwitch }, pausedClock: true })
  for (const label of ['I', 'want', 'Topics', 'Food', 'juice']) {
    await expect.poll(async () => (await drawnWidths(onGrid(app, label)))[0]).toBeGreaterThan(0)
    await choose(app, 'oneSwitch', onGrid(app, label))
  }
  await expect(app.message.locator('img')).toHaveCount(3)
  await choose(app, 'oneSwitch', 'Speak')
  await expect.poll(app.spoken).toEqual(['I want juice'])
})

test('pictures of pages never opened show offline, and Delete takes a whole symbol', async ({
  app,
  context,
}) => {
  await app.launch({ profile: { ...SYMBOLS, sayEachSymbol: true } })
  await expect(onGrid(app, 'help').locator('img')).toBeAttached()
  await context.setOffline(true)
  await tapOnGrid(app, 'help', 'Topics', 'Care and position', 'toilet')
  await expect(app.message).toHaveText('help I need the toilet')
  expect(await drawnWidths(onGrid(app, '.*'))).not.toContain(0)
  await expect.poll(app.spoken).toEqual(['help', 'I need the toilet'])
  await tapOnGrid(app, 'Delete')
  await expect(app.message).toHaveText('help')
})

test('no tile shifts when others are hidden, deleted or added, and undo brings one back', async ({
  app,
}) => {
  await app.launch({ profile: SYMBOLS })
  await tapOnGrid(app, 'Topics', 'Food')
  const { water, juice, ...others } = await placesOnGrid(app)
  expect(water).toBeDefined()

  await openEditor(app, 'Symbol pages', 'Food', 'water', 'Hide this tile', 'Back')
  await app.tap('milk', 'Delete', 'Delete', 'Undo')
  await app.tap('juice', 'Delete', 'Cancel', 'Delete', 'Delete', 'Empty place, row 2, column 2')
  await enter(app, 'mango')
  await app.tap('Back', app.tab('Speak'))
  await expect.poll(() => placesOnGrid(app)).toEqual({ ...others, mango: juice })
})

test('a photo is made small, upright and placeless, and shows after the cache is cleared', async ({
  app,
  page,
  context,
}) => {
  await app.launch({ profile: SYMBOLS })
  await openEditor(app, 'Symbol pages', 'People', 'Mum')
  await choosePhoto(app, Buffer.from('not a picture'))
  await expect(page.getByText('That photo could not be read')).toBeVisible()
  await choosePhoto(app, await cameraPhoto(app))
  await expect
    .poll(() => app.query('SELECT picture FROM symbol_tiles'))
    .toEqual([{ picture: expect.stringMatching(/^photo:photos\/[\w-]+\.jpg$/) }])
  const stored = await page.evaluate(async () => {
    const { userFiles } = glancewell.services
    return [...(await userFiles.read((await userFiles.list('photos'))[0][0]))]
  })
  expect(Buffer.from(stored).includes('Exif')).toBe(false)

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache')
  await app.restart()
  await tapOnGrid(app, 'Topics', 'People', 'Mum')
  await expect.poll(() => drawnWidths(onGrid(app, 'Mum'))).toEqual([341])
  await expect.poll(() => drawnWidths(app.message)).toEqual([341])
})

test('edits to starter tiles survive a restart and a change of language', async ({ app }) => {
  await app.launch({ profile: SYMBOLS })
  await openEditor(app, 'Symbol pages', 'People', 'Mum', 'Label')
  await enter(app, 'mam')
  await app.tap('Back', 'Dad', 'Move', 'Other page', 'Core words', 'it')
  await app.set({ language: 'de' })
  await app.restart()
  await tapOnGrid(app, 'Papa', 'Themen', 'Leute', 'mam', 'es')
  await expect(app.page.getByRole('status', { name: 'Nachricht' })).toHaveText('Papa mam es')
})

test('a new page takes a tile with a searched symbol and a spoken text', async ({ app }) => {
  await app.launch({ profile: SYMBOLS })
  await openEditor(app, 'Symbol pages', 'New page')
  await enter(app, 'zoo')
  await app.tap('School', 'Empty place, row 1, column 1')
  await enter(app, 'pip')
  await app.tap('Spoken text')
  await enter(app, 'see pip')
  await app.tap('Find a symbol', 'Search for')
  await enter(app, 'pengu')
  await app.tap('penguin')
  await app.restart()
  await tapOnGrid(app, 'Topics', 'zoo', 'pip')
  await expect(app.message).toHaveText('see pip')
  expect(await app.query("SELECT picture FROM symbol_tiles WHERE label = 'pip'")).toEqual([
    { picture: 'emoji:1F427' },
  ])
})

test('a word is said by its "say it as" spelling, and a deleted one comes back', async ({
  app,
}) => {
  await app.launch()
  await openEditor(app, 'My words', 'Add a word')
  await enter(app, 'niamh')
  await app.tap('Say it as')
  await enter(app, 'neev')
  await app.tap('Word')
  await enter(app, '')
  await expect(app.page.getByText('Not saved: this cannot be empty.')).toBeVisible()
  await app.tap('Delete', 'Delete', 'Undo')
  await expect(app.control('niamh')).toBeVisible()
  await app.tap(app.tab('Speak'))
  await app.type('hi niamh')
  await app.tap('Speak')
  await expect.poll(app.spoken).toEqual(['hi neev'])
})

test('each suggestion has a picture, and no two the same', async ({ app }) => {
  await app.launch({ profile: SYMBOLS })
  for (const tile of ['I', 'want', 'more']) {
    await tapOnGrid(app, tile)
    const pictures = app.suggestions.locator('img')
    const different = () => pictures.evaluateAll((all) => new Set(all.map(({ src }) => src)).size)
    await expect.poll(different).toBe(4)
    expect((await pictures.first().boundingBox()).height).toBeGreaterThan(32)
  }
})

test('Delete takes one tile, also after a restart, and Undo brings that tile back', async ({
  app,
}) => {
  await app.launch({ profile: SYMBOLS })
  await tapOnGrid(app, 'I', 'Topics')
  for (const label of ['Actions', 'feel']) {
    for (let turns = 0; turns < 5 && !(await onGrid(app, label).isVisible()); turns++)
      await tapOnGrid(app, 'Next')
    await tapOnGrid(app, label)
  }
  await app.restart()
  await tapOnGrid(app, 'Delete')
  await expect(app.message).toHaveText('I')
  await app.tap('Undo')
  await expect(app.message.locator('img')).toHaveCount(2)
})
