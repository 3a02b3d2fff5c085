import { centre, choose, lookAt, METHODS, PARKING } from './support/methods'
import { watchReact } from './support/react'
import { expect, test } from './support/test'

const UTTERANCES = 'SELECT text, was_offline FROM utterances'

test('check 1: a fresh install leads through Setup to an empty Speak and Favourites', async ({
  app,
  page,
}) => {
  await app.launch({ profile: null })
  await app.tap('English', 'Continue', 'Touch', 'Continue', 'Continue', 'Tenor')
  expect(await page.evaluate(() => speech.said)).toMatchObject([{ voice: 'Tenor' }])
  await app.tap('Continue', 'Start talking')
  await expect(app.message).toHaveText('')
  await app.tap('Favourites')
  await expect(page.getByText('No saved phrases yet')).toBeVisible()
  await app.restart()
  await expect(app.tab('Speak')).toHaveAttribute('aria-selected', 'true')
})

test('check 2: quick taps give "hello", which is spoken and stored', async ({ app, page }) => {
  await app.launch()
  const keys = await Promise.all([...'hello'].map((key) => app.control(key).boundingBox()))
  for (const { x, y } of keys.map(centre)) await page.mouse.click(x, y)
  await app.tap('Speak')
  expect(await app.spoken()).toEqual(['hello'])
  expect(await app.query(UTTERANCES)).toEqual([{ text: 'hello', was_offline: 0 }])
  await expect(app.message).toHaveText('hello')
})

test('check 3: a new sentence is spoken offline, and stored as such', async ({ app, context }) => {
  await app.launch()
  await context.setOffline(true)
  await app.type('my otter needs a kite')
  await app.tap('Speak')
  expect(await app.spoken()).toEqual(['my otter needs a kite'])
  expect(await app.query(UTTERANCES)).toEqual([{ text: 'my otter needs a kite', was_offline: 1 }])
})

test('check 4: a 1 s dwell adds "a" once, and nothing follows it', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.dwell, dwellMs: 1000 }, pausedClock: true })
  const { x, y } = centre(await app.control('a').boundingBox())
  await app.wait(1000)
  await page.mouse.move(x, y)
  await app.wait(990)
  await expect(page.getByTestId('dwell-ring')).toHaveCSS('opacity', '1')
  expect(await app.written()).toBe('')
  await app.wait(160)
  expect(await app.written()).toBe('a')
  await app.wait(5000)
  expect(await app.written()).toBe('a')
})

test("jitter of 6 px across a key's edge gives one letter", async ({ app }) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  const key = await app.control('s').boundingBox()
  await app.wait(1000)
  for (let step = 0; step < 30; step++) {
    await lookAt(app, { x: key.x + key.width + 2 + (step % 2 ? 6 : -6), y: centre(key).y })
    await app.wait(150)
  }
  expect(await app.written()).toMatch(/^[sd]$/)
})

test('a pointer resting behind a dialog selects nothing there', async ({ app, page }) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  const behind = centre(await app.control('Clear').boundingBox())
  await choose(app, 'dwell', 'a', 'Save')
  await lookAt(app, behind)
  await app.wait(5000)
  await expect(page.getByRole('dialog')).toBeVisible()
  expect(await app.written()).toBe('a')
})

test('ten seconds of pointer movement cause no React commit', async ({ app, page }) => {
  const { commits } = await watchReact(page)
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  await page.mouse.move(PARKING.x, PARKING.y)
  await app.wait(1000)
  const before = await commits()
  const cursorPlaces = new Set()
  for (let step = 0; step < 50; step++) {
    await page.mouse.move(195 + 170 * Math.cos(step), 450 + 300 * Math.sin(step))
    await app.wait(200)
    cursorPlaces.add((await page.getByTestId('cursor').boundingBox()).x)
  }
  expect(cursorPlaces.size).toBe(50)
  expect(before).toBeGreaterThan(0)
  expect(await commits()).toBe(before)
})

test('a key press renders no other key again', async ({ app, page }) => {
  const { rendered } = await watchReact(page)
  await app.launch()
  const keys = await page
    .getByTestId('keyboard-qwerty')
    .locator('[aria-label]')
    .evaluateAll((all) => all.map((key) => key.ariaLabel))
  await rendered()
  await app.tap('h')
  await expect(app.message).toHaveText('h')
  const again = new Set(await rendered())
  expect([...keys, 'Speak', 'Clear', 'ABC'].filter((key) => again.has(key))).toEqual(['h'])
})

test('a saved voice that is gone gives the default voice and a notice', async ({ app, page }) => {
  await app.launch({ profile: { voiceId: 'uninstalled' } })
  await app.tap('a', 'Speak')
  expect(await page.evaluate(() => speech.said)).toMatchObject([{ text: 'a', voice: 'Alto' }])
  await expect(page.getByRole('alert')).toContainText('the default voice is speaking')
})

for (const behaviour of ['fails', 'silent']) {
  test(`an engine that is "${behaviour}" gives the message in large type`, async ({
    app,
    page,
  }) => {
    await app.launch({ pausedClock: true })
    await page.evaluate((value) => (speech.behaviour = value), behaviour)
    await app.type('help')
    await app.tap('Speak')
    // 5 s for the cold voice, and 2 s for the default one.
    await app.wait(7000)
    const shown = page.getByRole('dialog').getByText('help', { exact: true })
    expect((await shown.boundingBox()).height).toBeGreaterThan(100)
    await expect(page.getByText('speech engine did not start')).toBeVisible()
  })
}

test('Stop is at hand on every tab while speech runs', async ({ app, page }) => {
  await app.launch({ pausedClock: true })
  await page.evaluate(() => (speech.behaviour = 'neverEnds'))
  await app.tap('a', 'Speak', 'Favourites', 'Stop')
  expect(await page.evaluate(() => speech.stops)).toBe(1)
  await expect(app.control('Stop')).toBeHidden()
})

test('the draft survives rotation and a restart, and no key moves as it grows', async ({
  app,
  page,
}) => {
  await app.launch()
  const place = await app.control('g').boundingBox()
  await app.write('long '.repeat(400))
  await app.tap('123', '4', 'Accents', 'é')
  expect(await app.control('g').boundingBox()).toEqual(place)
  await page.setViewportSize({ width: 844, height: 390 })
  await expect(app.message).toContainText('4é')
  await app.restart()
  expect(await app.written()).toBe(`${'long '.repeat(400)}4é`)
})
