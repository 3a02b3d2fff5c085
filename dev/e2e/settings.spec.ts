import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { DEFAULT_PROFILE, RANGES, SIMPLE_TILES } from '@/lib/profile'
import { fingersOn } from './support/fingers'
import { centre, choose, lookAt, METHODS } from './support/methods'
import { expect, test } from './support/test'

const HOLD = 'Hold for 3 seconds'
const DIGITS = 'zero one two three four five six seven eight nine'.split(' ')

const menu = (app) => app.page.getByTestId('settings-menu')
const profileOf = (app) => app.page.evaluate(() => glancewell.profile().profile)

test('a finger opens the lock in 3 s, and leaving closes it', async ({ app }) => {
  await app.launch({ pausedClock: true })
  await app.tap('Settings')
  await app.hold(HOLD, 2800)
  await app.wait(1000)
  await expect(menu(app)).toBeHidden()
  await app.hold(HOLD, 3100)
  await app.tap('Switch', app.tab('Speak'), 'Settings')
  await expect(app.control(HOLD)).toBeVisible()
})

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true })

  test('a finger that slides off the tab opens nothing, and one that opens the lock picks no topic', async ({
    app,
    page,
  }) => {
    await app.launch()
    const fingers = await fingersOn(page)
    const tab = centre(await app.tab('Settings').boundingBox())
    await fingers.down(tab)
    await app.wait(300)
    await fingers.move(centre(await app.message.boundingBox()))
    await fingers.up()
    await expect(app.tab('Speak')).toHaveAttribute('aria-selected', 'true')

    await fingers.tap(tab)
    await fingers.down(centre(await app.control(HOLD).boundingBox()))
    await menu(app).waitFor()
    await fingers.up()
    await app.wait(500)
    await expect(menu(app)).toBeVisible()
  })
})

test('a stare leaves Settings locked, and two deliberate dwells open it', async ({ app }) => {
  await app.launch({ profile: { ...METHODS.dwell, repeatEveryKey: true }, pausedClock: true })
  await app.wait(1000)
  for (const target of ['Settings', HOLD]) {
    await lookAt(app, centre(await app.control(target).boundingBox()))
    for (let second = 0; second < 30; second++) await app.wait(1000)
    await expect(app.control(HOLD)).toBeVisible()
  }
  await choose(app, 'dwell', HOLD)
  for (let second = 0; second < 4; second++) await app.wait(1000)
  await choose(app, 'dwell', 'Open Settings')
  await expect(menu(app)).toBeVisible()
})

test('a leaned-on switch leaves Settings locked', async ({ app, page }) => {
  await app.launch({ profile: METHODS.oneSwitch, pausedClock: true })
  await choose(app, 'oneSwitch', 'Settings')
  for (let second = 0; second < 30; second++) {
    await app.wait(800)
    await page.keyboard.down('Enter')
    await app.wait(200)
  }
  await expect(app.control(HOLD)).toBeVisible()
})

test('a deep link meets the lock', async ({ app }) => {
  await app.launch()
  for (const path of ['/settings/access', '/settings/vocabulary/words']) {
    await app.restart(path)
    await expect(app.control(HOLD)).toBeVisible()
    await expect(app.control('Back')).toBeHidden()
  }
})

test('with a PIN only the PIN opens it, and a forgotten one is reset with nothing lost', async ({
  app,
  page,
}) => {
  await page.clock.install()
  await app.launch()
  await app.write('keep this')
  await app.openSettings('/settings/lock')
  await app.tap('Set a PIN', ...'2580', 'Enter', ...'2580', 'Enter')
  await app.control('Change the PIN').waitFor()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/\b2580\b/)
  await app.restart('/settings')
  await app.tap(...'1111', 'Enter')
  await expect(page.getByText('That is not the PIN')).toBeVisible()
  await expect(app.control(HOLD)).toBeHidden()
  await app.tap(...'2580', 'Enter', 'Switch', app.tab('Speak'), 'Settings', 'I forgot the PIN')

  const challenge = await page.getByText(/^(\w+, ){5}\w+$/).innerText()
  await app.tap(...challenge.split(', ').map((word) => String(DIGITS.indexOf(word))))
  await app.whilePaused(async () => {
    await app.tap('Enter')
    await app.wait(59_000)
    await expect(menu(app)).toBeHidden()
    await app.wait(1100)
  })
  await expect(menu(app)).toBeVisible()
  expect(await app.written()).toBe('keep this')
})

test('a new method reverts unless it is confirmed in the new way', async ({ app }) => {
  await app.launch({ pausedClock: true })
  await app.openSettings('/settings/access')
  await app.tap('Switch')
  await app.wait(30_100)
  await expect(app.control('Touch')).toBeChecked()

  await app.wait(5000)
  await app.tap('Swipe')
  await app.restart()
  expect((await profileOf(app)).accessMethod).toBe('touch')

  await app.openSettings('/settings/access')
  await app.tap('Switch')
  await choose(app, 'oneSwitch', ...Array(4).fill('Keep it'))
  await app.wait(31_000)
  await app.restart()
  expect((await profileOf(app)).accessMethod).toBe('switch')
})

test('a group and a topic open every page, with no paging on a small phone', async ({
  app,
  page,
}) => {
  test.setTimeout(240_000)
  await page.setViewportSize({ width: 360, height: 640 })
  await app.launch()
  await app.openSettings()
  const opened = []
  for (const group of await menu(app).getByRole('radio').all()) {
    await app.tap(group)
    for (const topic of await menu(app)
      .getByRole('button', { name: /^(?!Try-out)/ })
      .all()) {
      await app.tap(topic)
      await page.waitForURL('**/settings/**')
      opened.push(new URL(page.url()).pathname.replace('/settings/', ''))
      await app.tap('Back')
      await page.waitForURL('**/settings')
    }
  }
  const pages = readdirSync(join(__dirname, '../../mobile/app/(tabs)/settings'), {
    recursive: true,
  })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => file.replace(/(\/index)?\.tsx$/, ''))
  const aboutOneThing = /^(_layout|index|add-.*|device|vocabulary\/(page|tile))$/
  expect(opened.sort()).toEqual(pages.filter((name) => !aboutOneThing.test(name)).sort())
})

test('Try it is on every page of a method, and the voice in use is named', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 })
  await app.launch({ profile: { voiceId: 'tenor' } })
  await app.openSettings('/settings/head-gaze')
  await app.tap('Increase Dwell time', '2', 'Next', '3', 'Back', 'Voice and typing', 'Voice')
  await expect(app.control('Choose a voice')).toContainText('In use: Tenor')
})

test('a stepper stops at the end of its range', async ({ app }) => {
  await app.launch({ profile: { scanMs: 500 } })
  await app.openSettings('/settings/switch')
  await app.tap('Decrease Scan speed', 'Decrease Scan speed')
  expect((await profileOf(app)).scanMs).toBe(400)
})

test('each setting survives a restart', async ({ app }) => {
  const others = {
    ...METHODS.twoSwitches,
    language: 'fr',
    theme: 'sunlight',
    selectGesture: 'smile',
    pointerSource: 'nose',
    switchSource: 'screen',
    advanceKey: 'KeyA',
    selectKey: 'KeyB',
    voiceId: 'rivière',
    cueVoiceId: 'ruisseau',
    voicesByLanguage: { en: 'brook' },
    activeKeyboard: 'abc',
    symbolSize: 'large',
    favouriteAction: 'load',
    replyRoute: 'silent',
    town: { name: 'Lyon', area: 'France', latitude: 45.75, longitude: 4.85 },
    temperatureUnit: 'fahrenheit',
    eyeZones: 6,
    volume: 0.4,
    brightness: 0.6,
    ownSpeed: { dwellMs: 800, scanMs: 1200 },
    callLamp: 'bedside-light',
    room: 'Lounge',
    starredDevices: ['fan'],
    simpleTiles: SIMPLE_TILES.at(-1),
    simpleControls: ['message'],
    hiddenControls: ['save'],
  }
  const changed = Object.fromEntries(
    Object.entries(DEFAULT_PROFILE).map(([name, value]) => [
      name,
      others[name] ?? RANGES[name]?.max ?? !value,
    ])
  )
  await app.launch()
  await app.set(changed)
  await app.restart()
  expect(await profileOf(app)).toEqual(changed)
})
