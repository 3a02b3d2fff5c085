// `npm run build:manual` takes the pictures in docs/pictures. It needs ImageMagick.
import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { launchLinked } from './support/assistant'
import { chooseByCard, EYES } from './support/eyes'
import { centre, lookAt, METHODS, PARKING } from './support/methods'
import { onGrid } from './support/symbols'
import { test as base } from './support/test'

const FOLDER = join(__dirname, '../../docs/pictures')
const IN_A_ROW = '-bordercolor #8C8172 -border 12 +append +dither -colors 255 -strip'

/** Each test takes some screens, which are joined into one picture that has the test's name. */
const test = base.extend<{ take: () => Promise<void> }>({
  async take({ app }, provide, info) {
    const screens: string[] = []
    await provide(async () => {
      const path = info.outputPath(`${screens.length}.png`)
      await app.wait(200)
      await app.page.evaluate(() =>
        Promise.allSettled([...document.images].map((one) => one.decode()))
      )
      await app.page.screenshot({ path, style: '[data-testid=dev-drawer] { display: none }' })
      screens.push(path)
    })
    if (info.status !== 'passed') return
    const picture = `PNG8:${join(FOLDER, `${info.title}.png`)}`
    execFileSync('convert', [...screens, ...IN_A_ROW.split(' '), picture])
  },
})

test('overview', async ({ app, take }) => {
  await launchLinked(app, { profile: METHODS.dwell, pausedClock: true })
  await app.write('Can I have some w')
  await lookAt(app, PARKING)
  await app.wait(1000)
  const word = centre(await app.suggestions.first().boundingBox())
  await lookAt(app, { x: word.x + 40, y: word.y + 4 })
  await app.wait(550)
  await take()

  await app.set(EYES)
  await lookAt(app, { x: 195, y: 422 })
  await app.write('Can I have some ')
  await app.wait(1000)
  await chooseByCard(app, 'rstuvwxyz')
  await app.wait(600)
  await chooseByCard(app, 'abcdefgh')
  await take()

  await app.set({ accessMethod: 'touch', activeKeyboard: 'symbols' })
  await app.write('')
  await app.wait(1000)
  await app.tap(...['I', 'want', 'to go'].map((label) => onGrid(app, label)))
  await app.set(METHODS.oneSwitch)
  await app.wait(2200)
  await take()

  await app.set({ accessMethod: 'touch', theme: 'dark' })
  await app.wait(1000)
  await app.tap(app.tab('Home'))
  await app.wait(1000)
  await app.control('Bed').waitFor()
  await take()
})

test('setup', async ({ app, take }) => {
  await app.launch({ profile: null })
  await app.control('Continue').waitFor()
  await take()
  await app.tap('Continue')
  await take()
  await app.tap('Touch', 'Try-out')
  await take()
  await app.tap('Skip', 'Continue')
  await take()
})

test('settings', async ({ app, take }) => {
  await app.launch()
  await app.tap(app.tab('Settings'))
  await take()
  await app.openSettings()
  await take()
  await app.tap('Switch')
  await take()
})

test('eyes', async ({ app, take }) => {
  await app.launch({ profile: EYES })
  await app.write('I would like some ')
  await take()
  await chooseByCard(app, 'rstuvwxyz', 'abcdefgh', 'abcdefgh')
  await take()
  await chooseByCard(app, 'Words')
  await take()
})

test('talking', async ({ app, take }) => {
  await app.launch()
  await app.write('Please open the w')
  await take()
  await app.write('Please open the window')
  await app.tap('Phrases', 'Quick')
  await take()
  await app.tap('More')
  await take()
})

test('symbols', async ({ app, take }) => {
  await app.launch({ profile: { activeKeyboard: 'symbols' } })
  await app.tap(...['I', 'like'].map((label) => onGrid(app, label)))
  await take()
  await app.write('')
  await app.set({ simpleTiles: 6 })
  await take()
  await app.openSettings('/settings/vocabulary/pages')
  await app.tap('Food', 'apple')
  await take()
})

test('night', async ({ app, take }) => {
  await app.launch()
  await app.tap('Call')
  await app.control('Stop').waitFor({ state: 'hidden' })
  await take()
  await app.tap('Calling…')
  await take()
  await app.tap('I’m here', 'Rest')
  await app.page.evaluate(() => glancewell.notices().dismiss())
  await take()
})

test('home', async ({ app, take }) => {
  await launchLinked(app)
  await app.tap(app.tab('Assistant'), 'Fact')
  await app.control('Read out').waitFor()
  await app.tap(app.tab('Speak'))
  await app.write('bedside light on')
  await app.tap('Send')
  await app.wait(1500)
  await take()
  await app.tap(app.tab('Home'))
  await app.control('Bed').waitFor()
  await take()
  await app.tap('Bed')
  await take()
})
