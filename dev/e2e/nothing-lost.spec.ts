import { misfits } from './support/fit'
import { expect, test } from './support/test'

const UPRIGHT = { width: 390, height: 844 }
const ON_ITS_SIDE = { width: 844, height: 390 }

test('a notice covers nothing, and moves no key', async ({ app, page }) => {
  const keys = () =>
    page
      .locator('button:not([data-testid=notice] *), [role=tab], [role=radio]')
      .evaluateAll((all) => all.map((key) => JSON.stringify(key.getBoundingClientRect())))
  const show = (withUndo: boolean) =>
    page.evaluate((withUndo) => {
      const text = glancewell.app.i18n.t('speak:voiceGone', { lng: 'de' })
      glancewell.notices().show({ text, undo: withUndo ? () => {} : undefined })
    }, withUndo)

  await app.launch({ pausedClock: true })
  await app.write('I need water')
  const before = await keys()
  for (const withUndo of [false, true]) {
    await show(withUndo)
    await app.wait(50)
    await expect(page.getByTestId('notice')).toBeVisible()
    expect(await keys()).toEqual(before)
    expect(await misfits(app, () => expect(page.getByText('I need water')).toBeVisible())).toEqual(
      []
    )
  }
})

test("a turn of the phone keeps what is typed in a favourite's fields", async ({ app, page }) => {
  await page.setViewportSize(UPRIGHT)
  await app.launch()
  await app.write('tea')
  await app.tap('Save')
  for (const [field, size, text] of [
    ['Label', ON_ITS_SIDE, 'teapot'],
    ['New category', UPRIGHT, 'pot'],
  ] as const) {
    await app.tap(field)
    await app.type('po')
    await page.setViewportSize(size)
    await app.type('t')
    await expect(page.getByRole('status', { name: field })).toHaveText(text)
    await app.tap('Done')
  }
})

test('a field stays open when a turn of the phone moves it to another page', async ({
  app,
  page,
}) => {
  await page.setViewportSize(UPRIGHT)
  await app.launch()
  await app.openSettings('/settings/vocabulary/tile?id=starter:start:want')
  await app.tap('Spoken text')
  await page.setViewportSize({ width: 640, height: 320 })
  await expect(page.getByText(/^1 of [3-9]$/)).toBeAttached()
  await app.type('s')
  await expect(page.getByRole('status', { name: 'Spoken text' })).toHaveText('wants')
})

test('a support draft outlives a restart with the keyboard still open', async ({ app, page }) => {
  await app.launch()
  await app.openSettings('/settings/support')
  await app.tap('Write')
  await app.type('hi')
  await app.restart()
  await app.openSettings('/settings/support')
  await app.tap('Finish draft')
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('hi')
})

test('Setup stores the voice that it ticks', async ({ app, page }) => {
  await app.launch({ profile: null })
  await app.tap('Continue', 'Continue', 'Continue')
  await expect(page.getByRole('radio', { name: 'Alto', checked: true })).toBeVisible()
  await app.tap('Continue', 'Start talking')
  await app.restart()
  expect(await page.evaluate(() => glancewell.profile().profile.voiceId)).not.toBeNull()
})

test('a slow touch gets the suggestion that it pressed, though the row has learned since', async ({
  app,
  page,
}) => {
  await app.launch()
  const pressed = await app.suggestions.first().textContent()
  await app.suggestions.first().hover()
  await page.mouse.down()
  await app.query(`INSERT INTO learned_messages VALUES ('en', 'tea now', 'tea now', 90, 1)`)
  await page.evaluate(() => glancewell.prediction().reload())
  expect(await page.evaluate(() => glancewell.prediction().suggest('')[0].label)).toBe('tea now')
  await page.mouse.up()
  expect(await app.written()).toBe(`${pressed} `)
})

test('a Hebrew message runs from the right on Symbols', async ({ app }) => {
  await app.launch({ profile: { activeKeyboard: 'symbols' } })
  await app.write('אני רוצה מים')
  const leftOf = async (word: string) => (await app.message.getByText(word).boundingBox()).x
  expect(await leftOf('אני')).toBeGreaterThan(await leftOf('מים'))
})

test('Stop, Undo, the text of its notice and "Face not found" all show at once', async ({
  app,
  page,
}) => {
  await page.setViewportSize(UPRIGHT)
  await app.launch({
    profile: { accessMethod: 'headGaze', selectGesture: 'blink' },
    pausedClock: true,
  })
  await page.evaluate(() => glancewell.face.set({ faceAway: true }))
  await page.evaluate(() => (speech.behaviour = 'neverEnds'))
  await app.wait(3000)
  await app.tap('h', 'i', 'Speak')
  await page.evaluate(() => glancewell.notices().show({ text: 'Favourite deleted', undo() {} }))
  await app.wait(50)
  await expect(app.control('Stop')).toBeVisible()
  const text = await page.getByText('Favourite deleted').last().boundingBox()
  const strip = await page.getByText('Face not found').boundingBox()
  expect(text.width).toBeGreaterThan(100)
  expect(strip.y).toBeGreaterThan(text.y + text.height)
})
