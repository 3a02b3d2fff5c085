import { holdAndSlide, METHODS } from './support/methods'
import { expect, test } from './support/test'

const SCREEN_SWITCH = { ...METHODS.oneSwitch, switchSource: 'screen' } as const
const DIGITS = 'zero one two three four five six seven eight nine'.split(' ')

const modeOf = (app) => app.page.evaluate(() => glancewell.accessStore.getState().mode)

for (const [mode, profile] of Object.entries({
  screenSwitch: SCREEN_SWITCH,
  swipe: METHODS.swipe,
})) {
  test(`${mode}: a slow press neither takes the screen nor buys, and a supporter's turn ends`, async ({
    app,
    page,
  }) => {
    await app.launch({ profile, pausedClock: true })
    await app.hold(app.tab('Settings'), 1200)
    expect(await modeOf(app)).toBe(mode)
    await page.evaluate(() => glancewell.router.navigate('/home'))
    await app.wait(1000)
    await app.hold('Lifetime', 1100)
    await app.wait(3000)
    await expect(page.getByText('No plan yet')).toBeVisible()

    await holdAndSlide(app, app.tab('Settings'))
    expect(await modeOf(app)).toBe('tap')
    await page.evaluate(() => glancewell.router.back())
    await expect.poll(() => modeOf(app)).toBe(mode)

    await holdAndSlide(app, app.tab('Settings'))
    for (let press = 0; press < 3; press++) {
      await app.tap(app.tab('Settings'), 'Hold for 3 seconds')
      await app.wait(10_000)
    }
    expect(await modeOf(app)).toBe(mode)
  })
}

test("a supporter's turn lasts through a PIN reset", async ({ app, page }) => {
  await app.launch({ profile: SCREEN_SWITCH, pausedClock: true })
  await page.evaluate(() => void glancewell.lock().setPin('2580'))
  await expect
    .poll(() => app.wait(100).then(() => page.evaluate(() => glancewell.lock().hasPin)))
    .toBe(true)
  await holdAndSlide(app, app.tab('Settings'))
  await app.tap('I forgot the PIN')
  const challenge = await page.getByText(/^(\w+, ){5}\w+$/).innerText()
  await app.tap(...challenge.split(', ').map((word) => String(DIGITS.indexOf(word))), 'Enter')
  await app.wait(60_100)
  await expect(page.getByTestId('settings-menu')).toBeVisible()
  expect(await modeOf(app)).toBe('tap')
})

test('the touch filters leave the PIN pad alone', async ({ app, page }) => {
  await app.launch({ profile: { touchHoldMs: 2000, touchRepeatMs: 2000 } })
  await page.evaluate(() => glancewell.lock().setPin('2255'))
  await page.evaluate(() => glancewell.router.navigate('/settings'))
  for (const key of [...'2255', 'Enter']) {
    await app.control(key).hover({ force: true })
    await page.mouse.down()
    await page.mouse.up()
  }
  await expect(page.getByTestId('settings-menu')).toBeVisible()
})

test("scattered presses end a supporter's turn, and aimed ones do not", async ({ app, page }) => {
  await app.launch({ profile: SCREEN_SWITCH, pausedClock: true })
  await holdAndSlide(app, app.tab('Settings'))
  await app.hold('Hold for 3 seconds', 3100)
  await app.tap('Eyes', 'Back', 'Eyes', 'Back', 'Eyes')
  expect(await modeOf(app)).toBe('tap')
  for (const x of [20, 150, 30, 160]) {
    await app.wait(1000)
    await page.mouse.click(x, 30)
  }
  expect(await modeOf(app)).toBe('screenSwitch')
})

test('with a PIN set, a purchase starts only behind it', async ({ app, page }) => {
  await app.launch()
  await page.evaluate(() => glancewell.lock().setPin('2580'))
  await app.tap(app.tab('Settings'), app.tab('Home'), 'Lifetime', ...'2580', 'Enter')
  await expect(page.getByText('No plan yet').filter({ visible: true }).last()).toBeVisible()
  await app.tap('Lifetime')
  await expect(page.getByText('Lifetime plan')).toBeVisible()
  await app.tap('Back')
  await expect(page.getByTestId('settings-menu')).toBeVisible()
})
