import { chooseByEye, EYES } from './support/eyes'
import { choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

const HALF = 'could you pass the sa'
const WAIT = "Please wait, I'm typing"
const PHONE = { width: 390, height: 844 }
const TABLET = { width: 1180, height: 820 }

for (const [device, size, route] of [
  ['a tablet', TABLET, ['Yes']],
  ['a phone', PHONE, ['More', 'Yes']],
] as const) {
  test(`on ${device} Yes takes ${route.length}, keeps the message and shrinks no letter`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(size)
    await app.launch({ profile: METHODS.dwell, pausedClock: true })
    await app.write(HALF)
    await choose(app, 'dwell', ...route, 'l')
    expect(await app.spoken()).toEqual(['Yes'])
    expect(await app.written()).toBe(`${HALF}l`)

    const letter = await app.control('q').boundingBox()
    await app.set({ hiddenControls: ['more'] })
    await expect(app.control('More')).toBeHidden()
    const without = await app.control('q').boundingBox()
    expect(letter.width).toBeGreaterThanOrEqual(without.width)
    expect(letter.height).toBeGreaterThanOrEqual(without.height)
  })
}

test('the eyes say Wait from their menu', async ({ app }) => {
  await app.launch({ profile: { ...EYES, eyeZones: 6 }, pausedClock: true })
  await app.write(HALF)
  await app.wait(500)
  await chooseByEye(app, WAIT)
  expect(await app.spoken()).toEqual([WAIT])
  expect(await app.written()).toBe(HALF)
})

test('a phrase of the user’s own becomes a quick reply', async ({ app }) => {
  await app.launch()
  await app.tap('More', 'Edit quick phrases', 'New phrase', 'Phrase', 'o', 'k', 'Done')
  await app.tap('Quick reply', 'Save')
  await expect(app.page.getByText('Saved “ok”')).toBeVisible()
  await app.restart()
  await app.tap('More', 'ok')
  await expect.poll(app.spoken).toEqual(['ok'])
})

test('Show, Copy and Share add capitals, and leave the message as typed', async ({
  app,
  page,
  context,
}) => {
  const [typed, shown] = ["i'm tired. can i rest?", "I'm tired. Can I rest?"]
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.addInitScript(() => (navigator.share = async ({ text }) => (window.shared = text)))
  await app.launch()
  await app.write(typed)
  await app.tap('More', 'Show', 'Face the other way')
  await expect(page.locator('[style*="rotate(180deg)"]')).toHaveText(shown)
  await app.tap('Back', 'More', 'Copy')
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(shown)
  await app.tap('More', 'Share')
  await expect.poll(() => page.evaluate(() => window.shared)).toBe(shown)
  expect(await app.written()).toBe(typed)
})
