import type { Locator } from '@playwright/test'
import type { App } from './support/app'
import { chooseByEye, EYES } from './support/eyes'
import { choose, highlight, holds, METHODS, press } from './support/methods'
import { listControls } from './support/reach'
import { onGrid } from './support/symbols'
import { expect, test } from './support/test'

const SYMBOLS = { activeKeyboard: 'symbols' } as const
const SIX_TILES = { ...SYMBOLS, simpleTiles: 6, scanEachTile: true } as const

const controlsOn = async ({ page }: App) =>
  (await listControls(page)).map(({ name }) => name).sort()
const pointedAt = ({ page }: App) => page.getByRole('button', { name: /Select this next$/ })

test('whoever chooses pictures in Setup hears each tile and suggestion', async ({ app }) => {
  await app.launch({ profile: null })
  await app.tap('Continue', 'Continue', 'Pictures', 'Continue', 'Continue', 'Start talking')
  await app.tap(onGrid(app, 'more'))
  const suggested = await app.suggestions.first().textContent()
  await app.tap(app.suggestions.first())
  await expect.poll(app.spoken).toEqual(['more', suggested])
})

test('a beginner says "I want juice" by one switch within 16 s', async ({ app, page }) => {
  await app.launch({ profile: { ...SIX_TILES, ...METHODS.oneSwitch }, pausedClock: true })
  await choose(app, 'oneSwitch', 'yes', 'I want', 'juice')
  const [yes, , juice] = await page.evaluate(() => speech.said)
  expect(await app.spoken()).toEqual(['yes', 'I want', 'I want juice'])
  // The clock is the test's own, so this counts scan steps and nothing of the machine.
  expect(juice.at - yes.at).toBeLessThan(16_000)
})

test('on either lock, the first press leads back to the pictures', async ({ app, page }) => {
  await app.launch({ profile: { ...SIX_TILES, ...METHODS.oneSwitch }, pausedClock: true })
  for (const [pin, sign] of [
    [null, 'Hold for 3 seconds'],
    ['1234', 'I forgot the PIN'],
  ]) {
    await page.evaluate((digits) => glancewell.lock().setPin(digits), pin)
    await choose(app, 'oneSwitch', app.tab('Settings'))
    await app.control(sign).waitFor()
    await app.wait(700)
    await press(app, 'Space')
    await expect(app.tab('Speak')).toHaveAttribute('aria-selected', 'true')
  }
})

test('a trial is scanned one key at a time for someone who scans tiles so', async ({
  app,
  page,
}) => {
  await app.launch({ profile: { ...SIX_TILES, ...METHODS.oneSwitch }, pausedClock: true })
  await page.evaluate(() => glancewell.profile().update({ switchSource: 'screen' }))
  const key = await app.control('Keep it').boundingBox()
  await app.wait(300)
  expect((await highlight(app)).width).toBeCloseTo(key.width, 0)
})

test('a favourite shows its pictures, and no row of words is scanned on the way to it', async ({
  app,
  page,
}) => {
  async function isLitFirst(target: Locator) {
    await target.waitFor()
    await app.wait(600)
    return holds(await highlight(app), await target.boundingBox())
  }
  const save = page.getByRole('dialog').getByRole('button', { name: 'Save' })
  await app.launch({ profile: { ...SYMBOLS, ...METHODS.oneSwitch }, pausedClock: true })
  await app.tap(...['I', 'want', 'more'].map((label) => onGrid(app, label)), 'Save')
  expect(await isLitFirst(save)).toBe(true)
  await choose(app, 'oneSwitch', save, app.tab('Favourites'))
  expect(await isLitFirst(app.control('I want more'))).toBe(true)
  await expect(app.control('I want more').locator('img')).toHaveCount(3)
})

test('the eyes say "I want juice", and follow the way to a word', async ({ app }) => {
  await app.launch({ profile: { ...SIX_TILES, ...EYES }, pausedClock: true })
  await chooseByEye(app, 'I want', 'juice')
  expect((await app.spoken()).at(-1)).toBe('I want juice')
  await app.set({ simpleTiles: 0 })
  await chooseByEye(app, 'Topics', 'Find a word', 'what', 'Show the way')
  await expect(pointedAt(app)).toHaveText('Start')
  await chooseByEye(app, 'Start', 'what')
  await expect(app.message).toHaveText('what')
})

test('with every key and tab hidden, Call and the way to the lock stay', async ({ app }) => {
  await app.launch()
  await app.openSettings('/settings/beginner')
  await app.tap('2', 'Keys and tabs', 'Rest key', 'Message', app.tab('Speak'))
  await app.restart()
  await expect.poll(() => controlsOn(app)).toEqual(['Call', 'Settings', 'Speak', 'no', 'yes'])
  await app.tap('no')
  expect(await app.spoken()).toEqual(['no'])
})

test('Find a word lights one step at a time, also after a wrong turn', async ({ app, page }) => {
  await app.launch({ profile: SYMBOLS })
  await app.tap('Find a word')
  await app.type('jucie')
  await app.tap('juice')
  await expect(pointedAt(app)).toHaveText('Topics')
  await app.tap('Topics', 'People')
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible()
  for (const step of ['Topics', 'Food', 'juice']) {
    await expect(pointedAt(app)).toHaveText(step)
    await app.tap(pointedAt(app))
  }
  await expect(app.message).toHaveText('juice')
  await expect(pointedAt(app)).toHaveCount(0)
})

test('the editor opens at the tiles on view, hides several, and starts on the device’s keys', async ({
  app,
  page,
}) => {
  await app.launch({ profile: SYMBOLS })
  await app.tap('Next')
  await app.openSettings()
  await app.tap(
    'Edit “Core words”',
    'Hide or show',
    'eat',
    'drink',
    'Hide or show',
    'good',
    'Label'
  )
  await expect(page.getByRole('textbox')).toBeFocused()
  await page.getByRole('textbox').fill('great')
  await page.keyboard.press('Enter')
  await app.tap(app.tab('Speak'))
  await expect(onGrid(app, '(eat|drink|look|great)')).toHaveText(['great', 'look'])
})

test('a field that a switch opens starts on our own keys', async ({ app, page }) => {
  await app.launch({ profile: METHODS.twoSwitches, pausedClock: true })
  await app.openSettings('/settings/vocabulary/words')
  await choose(app, 'twoSwitches', 'Add a word', 'q')
  await expect(page.getByRole('status', { name: 'Add a word' })).toHaveText('q')
})
