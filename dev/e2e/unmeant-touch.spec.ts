import type { App } from './support/app'
import { launchLinked } from './support/assistant'
import { fingersOn } from './support/fingers'
import { centre, METHODS } from './support/methods'
import { expect, test } from './support/test'

const CALL = 'I need help, please come.'
const RESTING = 1

test.use({ hasTouch: true })

const placeOf = async (app: App, target) => centre(await app.locate(target).boundingBox())

async function doubleTap(app: App, { x, y }) {
  await app.wait(1000)
  for (const ms of [150, 1000]) {
    await app.page.touchscreen.tap(x, y)
    await app.wait(ms)
  }
}

test('a double tap skips no step of Setup, and does not keep Swipe', async ({ app, page }) => {
  await app.launch({ profile: null, pausedClock: true })
  await doubleTap(app, await placeOf(app, 'Continue'))
  await expect(page.getByText('Step 2 of')).toBeVisible()
  await doubleTap(app, await placeOf(app, 'Swipe'))
  await expect(app.control('Keep it')).toBeVisible()
  await app.wait(30_000)
  await expect(app.control('Touch')).toBeChecked()
})

test('a double tap on Start talking opens no tab, though the phone stalls between the two', async ({
  app,
  page,
}) => {
  await app.launch({ profile: null })
  await app.tap(...Array(4).fill('Continue'))
  const place = await placeOf(app, 'Start talking')
  const session = await page.context().newCDPSession(page)
  await app.wait(500)
  const began = Date.now()
  async function tapStamped(afterMs: number) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const timestamp = (began + afterMs) / 1000
      const event = { type, ...place, button: 'left', clickCount: 1, timestamp }
      await session.send('Input.dispatchMouseEvent', event)
    }
  }

  await tapStamped(0)
  await app.message.waitFor()
  await app.wait(600)
  await tapStamped(250)
  await app.type('hi')
  await expect(app.message).toHaveText('hi')
})

test('a double tap types both of a doubled letter, but confirms no Delete and picks nothing from a folder', async ({
  app,
  page,
}) => {
  await app.launch({ pausedClock: true })
  await app.type('he')
  await doubleTap(app, await placeOf(app, 'l'))
  await app.tap('o', 'Symbols')
  await doubleTap(
    app,
    await placeOf(app, page.getByTestId('symbol-grid').getByRole('button', { name: /^Topics/ }))
  )
  expect(await app.written()).toBe('hello')
  await doubleTap(app, await placeOf(app, /^Food/))
  expect(await app.written()).toBe('hello')

  await app.tap('Save', page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }))
  await app.tap(app.tab('Favourites'), /^More, /)
  const { x, y, width } = await app.control('Delete').boundingBox()
  const edge = { x: x + width / 2, y: y + 4 }
  await doubleTap(app, edge)
  await expect(app.control('Cancel')).toBeVisible()
  await page.touchscreen.tap(edge.x, edge.y)
  await expect(page.getByText('No saved phrases yet')).toBeVisible()
})

test('a double tap on the bed opens it and moves nothing, and one on a step is one step', async ({
  app,
}) => {
  const relay = await launchLinked(app, { pausedClock: true })
  const moves = () => relay.sentTo('/home/command').filter(({ action }) => action !== 'stop')
  await app.tap(app.tab('Home'), 'Bedroom')
  await doubleTap(app, await placeOf(app, 'Bed'))
  await doubleTap(app, await placeOf(app, 'Feet down'))
  await expect.poll(moves).toMatchObject([{ action: 'lower_feet' }])
})

for (const [where, target] of [
  ['a key', () => 'z'],
  ['the message', (app) => app.message],
] as const) {
  test(`a finger resting on ${where} blocks neither keys nor Call, and types nothing`, async ({
    app,
    page,
  }) => {
    await app.launch({ pausedClock: true })
    const fingers = await fingersOn(page)
    await fingers.down(await placeOf(app, target(app)), RESTING)
    for (const label of ['h', 'i', 'Call']) {
      await app.wait(300)
      await fingers.tap(await placeOf(app, label))
    }
    await fingers.up(RESTING)
    await app.wait(1000)
    expect([await app.written(), await app.spoken()]).toEqual(['hi', [CALL]])
  })
}

test('a resting finger blocks neither a screen switch, a swipe nor Hold time', async ({
  app,
  page,
}) => {
  await app.launch({ pausedClock: true })
  const fingers = await fingersOn(page)
  const somewhere = { x: 300, y: 400 }
  async function restingWith(settings, work: () => Promise<unknown>) {
    await app.set(settings)
    await fingers.down(await placeOf(app, app.message), RESTING)
    await app.wait(500)
    await work()
    await app.wait(500)
    await fingers.up(RESTING)
    await app.wait(500)
  }

  await restingWith({ touchHoldMs: 500 }, async () => {
    await fingers.down(await placeOf(app, 'a'))
    await app.wait(600)
    await fingers.up()
  })
  await restingWith(METHODS.swipe, async () => {
    for (let line = 0; line < 2; line++) {
      await fingers.down(somewhere)
      await fingers.move({ ...somewhere, y: 500 })
      await fingers.up()
    }
    await fingers.tap(somewhere)
  })
  expect(await app.written()).toMatch(/^a[qw]$/)

  await app.write('')
  await app.wait(500)
  const word = await app.suggestions.first().innerText()
  await restingWith({ ...METHODS.oneSwitch, switchSource: 'screen' }, () => fingers.tap(somewhere))
  expect(await app.written()).toBe(`${word} `)
})
