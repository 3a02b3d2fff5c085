import { download, pickFile } from './support/files'
import { centre, choose, lookAt, METHODS } from './support/methods'
import { tamperWithStorage } from './support/storage'
import { expect, test } from './support/test'

const CALL = 'I need help, please come.'

async function expectVoice(app, method) {
  await choose(app, method, 'e', 'Speak', 'Call')
  await app.wait(1000)
  expect((await app.spoken()).slice(-2)).toEqual([expect.stringMatching(/e$/), CALL])
}

test('killed in the middle of the migration, the app starts cleanly', async ({ app, page }) => {
  const storage = await tamperWithStorage(page, { on: 'user_version =', does: 'hang' })
  await page.goto('/')
  await storage.killOnceHit()
  await app.launch()
  await app.tap('a', 'Speak')
  expect(await app.query('SELECT text FROM utterances')).toEqual([{ text: 'a' }])
})

test('killed in the middle of a write, it keeps all that came before and none of that write', async ({
  app,
  page,
}) => {
  const storage = await tamperWithStorage(page)
  await app.launch()
  await app.write('first words')
  await app.tap('Speak')
  await expect.poll(() => app.query('SELECT word FROM vocab_words')).toHaveLength(2)
  await storage.set({ on: 'INTO ngrams', does: 'hang' })
  await app.write('second thoughts')
  await app.tap('Speak')
  await storage.killOnceHit()
  await expect(app.message).toHaveText('second thoughts')
  expect(await app.query('SELECT text FROM utterances')).toHaveLength(2)
  expect(await app.query('SELECT word FROM vocab_words')).toHaveLength(2)
  expect(await app.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
})

test('killed in the middle of a restore, it has changed nothing and can restore again', async ({
  app,
  page,
}) => {
  const storage = await tamperWithStorage(page)
  const stored = async () => [
    (await app.query('SELECT * FROM vocab_words')).length,
    await page.evaluate(() => glancewell.profile().profile.rate),
  ]
  const restore = async (backup) => {
    await pickFile(app, 'Restore a backup', 'backup.zip', backup)
    await app.tap('Restore')
  }
  await app.launch({ profile: { rate: 1.5 } })
  await app.write('two words')
  await app.tap('Speak')
  await expect.poll(stored).toEqual([2, 1.5])
  await app.openSettings('/settings/data')
  const backup = await download(app, 'Export a backup')
  await page.evaluate(() => glancewell.prediction().clearLearning())
  await app.set({ rate: 1 })

  await storage.set({ on: 'INTO ngrams', does: 'hang' })
  await restore(backup)
  await storage.killOnceHit()
  await app.message.waitFor()
  expect(await stored()).toEqual([0, 1])
  await app.openSettings('/settings/data')
  await restore(backup)
  await expect.poll(stored).toEqual([2, 1.5])
})

for (const method of ['dwell', 'oneSwitch', 'swipe'] as const) {
  test(`with storage failing from the start, the user still speaks and calls by ${method}`, async ({
    app,
    page,
  }) => {
    await app.launch({ profile: METHODS[method], pausedClock: true })
    await tamperWithStorage(page, { on: '.', does: 'fail' })
    await app.restart()
    await expect(page.getByTestId('notice')).toContainText('could not save or read')
    await expectVoice(app, method)
  })

  test(`after a screen crashes, the user still speaks and calls by ${method}`, async ({
    app,
    page,
  }) => {
    await app.launch({ profile: METHODS[method], pausedClock: true })
    await app.crashSpeak()
    await expect(page.getByText('Something went wrong')).toBeVisible()
    await expectVoice(app, method)
  })
}

test('storage that never answers does not hold the splash for ever', async ({ app, page }) => {
  await app.launch({ profile: METHODS.twoSwitches, pausedClock: true })
  await tamperWithStorage(page, { on: '.', does: 'hang' })
  await app.restart()
  await expectVoice(app, 'twoSwitches')
})

test('a thread that stalls during a dwell selects nothing by itself', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.dwell, dwellMs: 3000 } })
  await expect(page.getByTestId('cursor')).toHaveCSS('opacity', '1')
  await expect(page.getByText('Face the cross')).toBeHidden()
  await lookAt(app, centre(await app.control('a').boundingBox()))
  await expect(page.getByTestId('dwell-ring')).toHaveCSS('opacity', '1')
  const afterStall = await page.evaluate(async () => {
    for (const end = performance.now() + 4000; performance.now() < end;);
    await new Promise((resolve) => setTimeout(resolve, 300))
    return glancewell.message().message.text
  })
  expect(afterStall).toBe('')
  await expect(app.message).toHaveText('a')
})

test('a clock that is moved selects nothing and stops nothing', async ({ app, page }) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  await app.wait(1000)
  await lookAt(app, centre(await app.control('a').boundingBox()))
  for (const year of ['2040', '2001']) {
    await app.wait(300)
    await page.clock.setSystemTime(year)
  }
  await app.wait(300)
  expect(await app.written()).toBe('')
  await expectVoice(app, 'dwell')
})

test('a crash is in the error log, and the app talks after it is stopped and started', async ({
  app,
  page,
}) => {
  await app.launch({ profile: METHODS.twoSwitches })
  await app.crashSpeak()
  await page.getByText('DEV', { exact: true }).click()
  await page.getByText('Restart the app').click()
  await app.tap('Clear')
  await expectVoice(app, 'twoSwitches')
  await app.openSettings('/settings/error-log')
  await expect(page.getByText(/^draw screen: TypeError/)).toBeVisible()
})

test("the router's own sitemap, which has no Call, leads to Speak", async ({ app }) => {
  await app.launch()
  await app.restart('/_sitemap')
  await expect(app.message).toBeVisible()
})
