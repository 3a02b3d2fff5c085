import { strToU8, zipSync } from 'fflate'
import { pickFile } from './support/files'
import { onGrid } from './support/symbols'
import { expect, test } from './support/test'

test('a supporter corrects a list in its summary, and a turn of the phone keeps that', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary')
  await app.tap('Add a list')
  await pickFile(app, 'Choose a file', 'a.csv', 'FOOD:,\nPASTA,DINNER\nMORE TEA,DRINK\nKALE,NEVER')
  await app.tap('Column 1', 'kale', 'more tea')
  const { width, height } = page.viewportSize()
  await page.setViewportSize({ width: height, height: width })
  await app.tap('kale')
  await expect(page.getByText('Words to suggest: 1. Favourites: 1. Left out: 2.')).toBeVisible()
  await app.tap('Add')
  await expect.poll(() => app.query('SELECT text FROM phrases')).toEqual([{ text: 'more tea' }])
  expect(await app.query('SELECT word FROM vocab_words')).toEqual([{ word: 'pasta' }])
})

test('imported keys say only what they mean, and Home stays in their set', async ({ app }) => {
  const board = (name, buttons) => strToU8(JSON.stringify({ id: name, name, buttons }))
  const set = zipSync({
    'a.obf': board('Garden', [
      { label: '🌱 seeds' },
      { label: 'Talk', vocalization: 'Go to Talk', load_board: { id: 'Talk' } },
    ]),
    'b.obf': board('Talk', [
      { label: 'Hot', vocalization: 'It is too hot', action: ':speak' },
      { label: 'Inside', vocalization: 'Take me inside', action: ':speak' },
      { label: 'Top', vocalization: 'Go home', action: ':home' },
    ]),
  })
  await app.launch({ profile: { activeKeyboard: 'symbols' } })
  await app.openSettings('/settings/data')
  await pickFile(app, 'Import boards', 'garden.obz', set)
  await app.tap('Import', app.tab('Speak'))
  await app.tap(
    ...['Topics', 'Next', 'Next', 'Garden', 'Talk', 'Hot'].map((label) => onGrid(app, label))
  )
  await expect.poll(app.spoken).toEqual(['It is too hot'])
  await app.tap(onGrid(app, 'Top'), onGrid(app, '🌱 seeds'))
  await expect(app.message).toHaveText('seeds')
})

const svg = (side) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"><circle cx="20" cy="20" r="9"/></svg>`
const CLEAR_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64')

test('a photo keeps its clear ground whatever its type or name, and a huge one is refused', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary')
  await app.tap('Symbol pages', 'People', 'Mum')
  async function choosePhoto(mimeType: string, contents) {
    const chooser = page.waitForEvent('filechooser')
    await app.tap('Choose a photo')
    await (await chooser).setFiles({ name: 'photo', mimeType, buffer: Buffer.from(contents) })
  }
  const storedPath = async () =>
    (await app.query('SELECT picture FROM symbol_tiles'))[0]?.picture.replace('photo:', '')
  const cornerOpacity = (path: string) =>
    page.evaluate(async (path) => {
      const image = await createImageBitmap(
        new Blob([await glancewell.services.userFiles.read(path)])
      )
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')
      canvas.drawImage(image, 0, 0)
      return canvas.getImageData(0, 0, 1, 1).data[3]
    }, path)

  await choosePhoto('image/svg+xml', svg(20_000))
  await expect(page.getByText('Too large')).toBeVisible()

  const blank = await page.evaluate(() => document.createElement('canvas').toDataURL('image/webp'))
  const webp = Buffer.from(blank.split(',')[1], 'base64')
  const files = {
    'image/gif': CLEAR_GIF,
    'image/svg+xml': svg(40),
    'image/webp': webp,
    'image/jpeg': webp,
  }
  for (const [mimeType, contents] of Object.entries(files)) {
    const before = await storedPath()
    await choosePhoto(mimeType, contents)
    await expect.poll(storedPath).not.toBe(before)
    expect(await cornerOpacity(await storedPath()), mimeType).toBe(0)
  }
})
