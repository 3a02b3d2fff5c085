import type { App } from './support/app'
import { centre, choose, highlight, holds, lookAt, METHODS, press, same } from './support/methods'
import { expect, test } from './support/test'
import { starPlace, tapStarsTwice } from './support/try-out'

const SIDEWAYS = { width: 844, height: 390 }

const profileOf = ({ page }: App) => page.evaluate(() => glancewell.profile().profile)

test('each step is one page on a small phone, with its main action in one place', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await app.launch({ profile: null })
  const place = await app.control('Continue').boundingBox()
  expect([place.x + place.width, place.y + place.height]).toEqual([352, 636])
  for (const next of ['Continue', 'Continue', 'Continue', 'Start talking']) {
    await app.tap('Continue')
    await expect(app.control('Next')).toBeHidden()
    expect(await app.control(next).boundingBox()).toEqual(place)
  }
  await app.tap('Try Call')
  await expect.poll(app.spoken).toEqual(['I need help, please come.'])
  await expect(app.control('Calling…')).toBeHidden()
})

test('a restart and a turn of the phone lose nothing of Setup', async ({ app, page }) => {
  await app.launch({ profile: null })
  await app.tap('Continue', 'Switch', 'Continue', 'Two switches', 'Continue', 'Pictures')
  await app.tap('Continue', 'Tenor')
  await app.restart()
  await page.setViewportSize(SIDEWAYS)
  await expect(app.control('Tenor, Standard voice · United States')).toBeChecked()
  await app.tap('Continue')
  await choose(app, 'twoSwitches', 'Start talking')
  await expect(page.getByTestId('symbol-grid')).toBeVisible()
})

test('a switch alone finishes Setup', async ({ app, page }) => {
  await app.launch({ profile: null, pausedClock: true })
  await press(app, 'Space')
  await choose(app, 'oneSwitch', ...Array(3).fill('Continue'), 'Pictures')
  await choose(app, 'oneSwitch', 'Continue', 'Continue', 'Start talking')
  await expect(page.getByTestId('symbol-grid')).toBeVisible()
})

test('a keyboard that moves about Welcome is no switch', async ({ app, page }) => {
  await app.launch({ profile: null })
  await page.keyboard.press('Tab')
  await app.control('Continue').press('Space')
  await expect(app.control('Touch')).toBeChecked()

  await app.control('Back').press('Enter', { delay: 300 })
  await app.wait(1000)
  await app.tap('Continue')
  await expect(app.control('Touch')).toBeChecked()
})

test('a shaky first press of a switch keeps the language', async ({ app, page }) => {
  await app.launch({ profile: null, pausedClock: true })
  await app.tap('Español')
  for (let presses = 0; presses < 3; presses++) {
    await press(app, 'Space')
    await app.wait(250)
  }
  await app.wait(500)
  await expect(page.getByTestId('scan-highlight')).toBeVisible()
  await expect(app.control('Español')).toBeChecked()
})

test('Welcome leaves a camera that is not allowed alone', async ({ app, page }) => {
  await app.launch({ profile: null, storage: { 'face-switches': { permissionDenied: true } } })
  await expect(page.getByText('You write, it speaks')).toBeVisible()
  await expect(page.getByText('To go on by eye alone')).toBeHidden()
  await page.evaluate(() => glancewell.face.set({ permissionDenied: false }))
  const isFilming = () => page.evaluate(() => glancewell.face.isRunning())
  await expect.poll(isFilming).toBe(true)
  await app.tap('Continue')
  await expect.poll(isFilming).toBe(false)
})

test('the first hint moves no key, and ends with the first message', async ({ app, page }) => {
  await app.launch({ profile: null })
  await app.tap(...Array(4).fill('Continue'), 'Start talking')
  const hint = page.getByText('Tap a key to write. Speak says it aloud.')
  await expect(hint).toBeVisible()
  const key = await app.control('h').boundingBox()
  await app.tap('h', 'i', 'Speak', 'Clear')
  await expect(app.message).toHaveText('')
  await expect(hint).toBeHidden()
  expect(await app.control('h').boundingBox()).toEqual(key)
})

test('a try-out outlasts a turn and a restart, and changes nothing unless it is accepted', async ({
  app,
  page,
}) => {
  await app.launch({ profile: null, pausedClock: true })
  await app.tap('Continue', 'Try-out')
  await tapStarsTwice(app, 3)
  await page.setViewportSize(SIDEWAYS)
  await app.restart()
  await expect(page.getByText('Star 4 of 8')).toBeVisible()
  await tapStarsTwice(app)
  await expect(page.getByText('Ignore repeats: Off → 0.4 s')).toBeVisible()
  await app.tap('No change')
  expect((await profileOf(app)).touchRepeatMs).toBe(0)
})

test('a neck that reaches no star can accept a faster pointer alone, and prove it', async ({
  app,
  page,
}) => {
  test.setTimeout(240_000)
  await app.launch({ profile: null, pausedClock: true })
  await app.tap('Continue', 'Head')
  await app.wait(1100)
  await app.tap('Continue', 'Try-out')

  /** It turns 6° each way, and the screen spans 30°. */
  async function turnTowards({ x, y }, ms: number) {
    const { pointerGain } = await profileOf(app)
    const { width, height } = page.viewportSize()
    const turn = (at: number, side: number) =>
      side * (0.5 + Math.max(-0.2, Math.min(0.2, (at / side - 0.5) / pointerGain)))
    await lookAt(app, { x: turn(x, width), y: turn(y, height) })
    await app.wait(ms)
  }
  const restOn = async (label: string, ms: number) =>
    turnTowards(centre(await app.control(label).boundingBox()), ms)

  await app.wait(500)
  for (let place; (place = await starPlace(app));) await turnTowards(place, 1000)
  await expect(page.getByRole('dialog')).toContainText('Stars reached: 0 of 8')
  await restOn('Accept', 2600)
  await app.wait(4000)
  for (let key = 0; key < 4; key++) await restOn('Keep it', 1900)
  await restOn('Continue', 1900)
  await expect(page.getByText('Step 4 of 6')).toBeVisible()
  expect((await profileOf(app)).pointerGain).toBe(2.8)
})

test('a slow presser gets a slower scan from Settings', async ({ app, page }) => {
  await app.launch({ profile: METHODS.oneSwitch, pausedClock: true })
  await app.openSettings()
  await app.tap('Try-out')
  await app.control('Star').waitFor()
  while (await starPlace(app)) {
    const star = await app.control('Star').boundingBox()
    while (!same(await highlight(app), star)) await app.wait(200)
    await app.wait(1400)
    await press(app, 'Enter')
    await app.wait(1100)
  }
  await expect(page.getByRole('dialog')).toContainText('Stars reached: 0 of 8')
  await app.wait(2500)
  await press(app, 'Enter')
  await app.restart()
  expect((await profileOf(app)).scanMs).toBeGreaterThan(2000)
})

test('someone who presses twice can accept the setting that ignores it', async ({ app, page }) => {
  async function pressTwiceOn(label: string) {
    const box = await app.control(label).boundingBox()
    while (!holds(await highlight(app), box)) await app.wait(300)
    await press(app, 'Enter')
    await app.wait(300)
    await press(app, 'Enter')
    await app.wait(1700)
  }
  await app.launch({ profile: null, pausedClock: true })
  await app.tap('Continue', 'Switch', 'Continue', 'Try-out')
  await app.control('Star').waitFor()
  while (await starPlace(app)) await pressTwiceOn('Star')
  await expect(page.getByRole('dialog')).toContainText('Stars reached: 8 of 8')
  await pressTwiceOn('Accept')
  expect((await profileOf(app)).switchRepeatMs).toBeGreaterThan(300)
})
