import { damageWordPairs, restartOnDamagedFile } from './support/damage'
import { BOARD, download, pickFile } from './support/files'
import { choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

async function importGarden(app) {
  await app.openSettings('/settings/data')
  await pickFile(app, 'Import boards', 'garden.obf', BOARD)
  await app.tap('Import')
  await expect(app.page.getByRole('dialog')).toBeHidden()
}

async function say(app, text) {
  await app.write(text)
  await app.page.evaluate(() => glancewell.message().speak())
  await expect.poll(() => app.query('SELECT 1 FROM ngrams')).not.toEqual([])
}

const pages = (app) => app.query('SELECT name FROM symbol_pages WHERE deleted_at IS NULL')

function snapshotsHolding({ page }, text) {
  return page.evaluate(async (text) => {
    const { userFiles } = glancewell.services
    const files = await Promise.all(
      (await userFiles.list('snapshots')).map(([path]) => userFiles.read(path))
    )
    return files.map((bytes) => new TextDecoder().decode(bytes).includes(text))
  }, text)
}

test('a damaged file is repaired at launch, and a switch user is told and talks on', async ({
  app,
  page,
}) => {
  await app.launch({ profile: METHODS.twoSwitches })
  await say(app, 'more rooibos')
  const pairs = await app.query('SELECT * FROM ngrams')
  await importGarden(app)

  await restartOnDamagedFile(app, 'ngrams')
  await expect(page.getByRole('dialog')).toContainText('the rest comes from the snapshot of')
  expect([await app.query('SELECT * FROM ngrams'), await pages(app)]).toEqual([
    pairs,
    [{ name: 'Garden' }],
  ])

  await restartOnDamagedFile(app)
  await expect(page.getByRole('dialog')).toContainText('A damaged file was set aside')
  // The page is in no snapshot, but can still be read from the file that was set aside first.
  expect([await app.query('SELECT * FROM ngrams'), await pages(app)]).toEqual([
    pairs,
    [{ name: 'Garden' }],
  ])
  await choose(app, 'twoSwitches', 'Close', 'Speak')
  expect(await app.spoken()).toEqual(['more rooibos'])
})

test('with damage during use, the backup is made and then restores after Repair', async ({
  app,
  page,
}) => {
  await app.launch()
  await importGarden(app)
  await damageWordPairs(app)
  const backup = await download(app, 'Export a backup')
  await expect(page.getByRole('dialog')).toContainText('Learned word pairs')
  await app.tap('Close')
  await pickFile(app, 'Restore a backup', 'backup.zip', backup)
  await app.tap('Restore', 'Repair')
  await page.getByText('Your data was repaired').waitFor()
  await app.tap('Close')
  await app.openSettings('/settings/data')
  await pickFile(app, 'Restore a backup', 'backup.zip', backup)
  await app.tap('Replace', 'Restore')
  await expect(page.getByTestId('notice')).toContainText('Backup restored')
  expect(await pages(app)).toEqual([{ name: 'Garden' }])
})

test('a supporter goes back to before an import, and what was cleared does not return', async ({
  app,
  page,
}) => {
  await app.launch()
  await say(app, 'my bank pin is secretword')
  await importGarden(app)
  expect(await snapshotsHolding(app, 'secretword')).toEqual([true])
  await app.tap(
    'Back',
    'Voice and typing',
    'Learning',
    'Clear history',
    'Clear',
    'Clear learning',
    'Clear'
  )
  await expect.poll(() => snapshotsHolding(app, 'secretword')).toEqual([false])

  await app.tap('Back', 'Backup and help', 'Backup and export', 'Snapshots', /Before an import$/)
  await expect(page.getByRole('dialog')).toContainText('Will be removedPages: 1Garden')
  await app.tap('Restore')
  await expect.poll(() => pages(app)).toEqual([])
  expect(await app.query('SELECT text FROM utterances')).toEqual([])
})

test('a set goes with its Topics tile, and for good once Recently deleted is emptied', async ({
  app,
  page,
}) => {
  await app.launch()
  await importGarden(app)
  await app.tap('Back', 'Words and pictures', 'Vocabulary', 'Symbol pages', 'Topics')
  await app.control('Chat').waitFor()
  while (!(await app.control('Garden').isVisible())) await app.tap('Next')
  await app.tap('Garden', 'Delete', 'Delete')
  await expect.poll(() => pages(app)).toEqual([])
  await app.tap('Back', 'Back', 'Recently deleted', 'Empty', 'Empty')
  await expect(page.getByText('Nothing has been deleted')).toBeVisible()
  expect(await app.query('SELECT id FROM symbol_tiles')).toEqual([])
})

test('erasing everything leads to Setup, also after a restart', async ({ app }) => {
  await app.launch()
  await say(app, 'private words')
  await importGarden(app)
  await app.tap('Erase everything')
  await expect(app.control('Erase')).toBeDisabled()
  await app.tap('I know that this cannot be undone', 'Erase')
  await app.control('Continue').waitFor()
  await app.restart()
  await app.control('Continue').waitFor()
  expect([await pages(app), await snapshotsHolding(app, 'private')]).toEqual([[], []])
})
