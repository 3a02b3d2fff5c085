import { download, pickFile } from './support/files'
import { choose, METHODS } from './support/methods'
import { AS_ON_IPHONE, listenForRecordings, pickBank } from './support/recordings'
import { expect, test } from './support/test'

test('fifty recordings survive a backup and restore, one plays, and a broken one is spoken', async ({
  app,
  page,
}) => {
  const played = await listenForRecordings(app)
  await app.launch()
  await app.openSettings('/settings/recordings')
  const others = Array.from({ length: 48 }, (_, index) => `I have ${index} sheep.wav`)
  await pickBank(app, ['01_Sleep_tight.WAV', 'Mind the step.wav', ...others], {
    'Mind the step.wav': Buffer.from('RIFF....WAVE and then nothing'),
  })
  await app.tap('Import')
  await expect(app.control('Find a recording')).toBeVisible()
  await app.tap('Back', 'Backup and help', 'Backup and export')
  const backup = await download(app, 'Export a backup')

  await page.evaluate(() => glancewell.reinstall())
  await app.control('Continue').waitFor()
  await page.evaluate(async () => {
    const { list, remove } = glancewell.services.userFiles
    for (const [path] of await list('audio')) await remove(path)
  })
  await pickFile(app, 'Restore a backup', 'backup.zip', backup)
  await expect(page.getByRole('dialog')).toContainText('Recordings: 50')
  await app.tap('Restore', 'Favourites', 'Sleep tight')
  await expect.poll(played).toEqual([expect.closeTo(0.4, 1)])
  expect(await app.spoken()).toEqual([])
  const stored = await page.evaluate(() => glancewell.services.userFiles.list('audio'))
  expect(stored).toHaveLength(50)

  await app.tap('Mind the step')
  await expect.poll(app.spoken).toEqual(['Mind the step'])
  expect(await page.evaluate(() => glancewell.voice.asked)).toEqual([])
})

test('a switch user records a favourite, and it plays after a restart', async ({ app, page }) => {
  const played = await listenForRecordings(app)
  await app.launch({
    profile: METHODS.twoSwitches,
    storage: { 'permission-microphone': 'granted' },
  })
  await app.write('Sleep tight')
  await choose(app, 'twoSwitches', 'Save', 'Record', 'Start recording')
  await expect(page.getByText('Say the words now')).toBeVisible()
  await page.evaluate(() => (glancewell.voice.talking = false))
  await expect.poll(played).toHaveLength(1)
  await choose(app, 'twoSwitches', 'Done', 'Save')

  await app.restart()
  await choose(app, 'twoSwitches', 'Favourites', 'Sleep tight')
  await expect.poll(played).toHaveLength(1)
  expect(await app.spoken()).toEqual([])
})

test('Setup offers Personal Voice, and Settings speech in calls', async ({ app, page }) => {
  await app.launch({ profile: null, storage: AS_ON_IPHONE })
  await app.tap('Continue', 'Continue', 'Continue', 'Use my Personal Voice')
  await expect(app.control('My voice')).toBeChecked()
  await app.tap('Continue', 'Start talking')
  await app.openSettings('/settings/voice')
  await app.tap('Speak in phone calls')
  await expect(app.control('Speak in phone calls')).toBeChecked()
  expect(await page.evaluate(() => glancewell.voice)).toMatchObject({
    asked: ['personalVoice', 'phoneCalls'],
    sendsToCalls: true,
  })
})
