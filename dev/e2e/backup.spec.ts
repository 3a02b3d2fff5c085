import { BOARD, download, pickFile } from './support/files'
import { choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

test('a supporter moves everything to a new device from Setup', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.twoSwitches, rate: 1.3 } })
  await app.openSettings('/settings/vocabulary')
  await app.tap('Add a list')
  await pickFile(
    app,
    'Choose a file',
    'words.csv',
    '\ufeffWord\r\n\r\n Zorblat \r\nI need my glasses.\r\n'
  )
  await app.tap('Add', 'Back', 'Backup and help', 'Backup and export')
  const backup = await download(app, 'Export a backup')

  await page.evaluate(() => glancewell.reinstall())
  await app.control('Continue').waitFor()
  await pickFile(app, 'Restore a backup', 'backup.zip', backup.subarray(0, -30))
  await expect(page.getByText('cut off or damaged')).toBeVisible()
  await app.tap('Close')
  await pickFile(app, 'Restore a backup', 'backup.zip', backup)
  await app.tap('Restore')
  await choose(app, 'twoSwitches', 'z', 'Zorblat', 'Favourites', 'I need my glasses.')
  expect(await page.evaluate(() => speech.said)).toMatchObject([
    { text: 'I need my glasses.', rate: 1.3 },
  ])
})

test('an imported board is spoken from by switch, and its web picture is not fetched', async ({
  app,
  page,
  baseURL,
}) => {
  const outside = []
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => outside.push(route.request().url())
  )
  await app.launch({ profile: { ...METHODS.twoSwitches, activeKeyboard: 'symbols' } })
  await app.openSettings('/settings/data')
  await pickFile(app, 'Import boards', 'garden.obf', BOARD)
  await expect(page.getByRole('dialog')).toContainText('Pictures only on the web: 1')
  await app.tap('Import', app.tab('Speak'))
  await choose(app, 'twoSwitches', 'Topics', 'Next', 'Next', 'Garden', 'rake', 'Speak')
  expect(await app.spoken()).toEqual(['Pass me the rake'])
  expect(outside).toEqual([])
})
