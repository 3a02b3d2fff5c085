import { TEST_LOGIN } from '../relay/stand-in-sign-in'
import type { App } from './support/app'
import { launchLinked, launchUnlinked } from './support/assistant'
import { expect, test } from './support/test'

const ASK = '/assistant/ask'
const MINUTE = 60_000

const conversation = (app: App) => app.page.getByRole('log', { name: 'Conversation' })
const stored = async (app: App, column: string) =>
  (await app.query(`SELECT ${column} AS value FROM assistant_exchanges ORDER BY rowid`)).map(
    ({ value }) => value
  )

test("a supporter links through the relay's own page", async ({ app, page, context }) => {
  const relay = await launchUnlinked(app)
  await app.tap(app.tab('Assistant'), 'Sign in')
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible()
  await expect(page.getByText(`${relay.url}/link`)).toBeVisible()

  const opened = context.waitForEvent('page')
  await app.tap('Open on this device')
  const browser = await opened
  await expect(browser.getByLabel('Code')).toHaveValue(
    await page.getByTestId('link-code').innerText()
  )
  await browser.getByRole('button', { name: 'Confirm code' }).click()
  await browser.getByLabel('Home Assistant address').fill('https://home.example')
  await browser.getByRole('button', { name: 'Sign in to Home Assistant' }).click()
  await browser.getByLabel('Username').fill(TEST_LOGIN.username)
  await browser.getByLabel('Password').fill(TEST_LOGIN.password)
  await browser.getByRole('button', { name: 'Log in' }).click()
  await expect(browser.getByRole('heading', { name: 'The assistant is linked' })).toBeVisible()
  await browser.close()

  await expect(app.control('Type a request')).toBeVisible()
  await expect(app.control('Sign in')).toBeHidden()
  await app.restart('/home')
  await expect(app.control('Bedside light')).toBeVisible()
})

test('with no sign-in, Send and each tile answer, and a supporter picks the town', async ({
  app,
  context,
}) => {
  await launchUnlinked(app)
  await app.type('time')
  await app.tap('Send')
  await expect(conversation(app)).toContainText('It is')
  await app.tap('News')
  await expect(conversation(app)).toContainText('Otters return')
  await app.tap('Weather')
  await expect(conversation(app)).toContainText('choose your town')

  await app.openSettings('/settings/assistant')
  await app.tap('Weather and stories', 'Town for the weather')
  await app.type('york')
  await app.tap('Search', 'York, United Kingdom')
  await app.restart('/assistant')
  await app.tap('Weather')
  await expect(conversation(app)).toContainText('York. Now: partly cloudy, 12 degrees.')

  await context.setOffline(true)
  await expect(app.control('News')).toContainText('Offline')
  await app.tap('Joke')
  await expect(conversation(app)).toContainText('a lot to prove')
})

test('with no plan, Send asks nothing and keeps the text', async ({ app }) => {
  await app.launch()
  await app.type('joke')
  await app.tap('Send', 'Lifetime')
  await expect(app.control('Type a request')).toHaveText('joke')
  expect(await stored(app, 'status')).toEqual([])
})

test('Send asks without speaking the request, and Home shows what it did', async ({ app }) => {
  await launchLinked(app)
  await app.type('turn on the fan')
  await app.tap('Send')
  await expect(conversation(app)).toContainText('turn on the fanDone.')
  expect(await app.spoken()).toEqual(['Done. Fan on.'])
  await app.tap(app.tab('Home'))
  await expect(app.control('Fan')).toContainText('On')
})

test('the tiles, our keyboard and a favourite each get an answer, here in silence', async ({
  app,
  page,
}) => {
  const relay = await launchLinked(app)
  await app.type('fact')
  await app.tap('Save', page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }))
  await app.tap(app.tab('Assistant'), 'Aloud', 'News', 'Weather', 'Story', 'Fact', 'Joke')
  await app.tap('Type a request')
  await app.type('joke')
  await app.tap('Send', 'Favourite', 'fact')

  await expect.poll(() => stored(app, 'status')).toEqual(Array(7).fill('answered'))
  expect(new Set(await stored(app, 'reply_text')).size).toBe(7)
  expect(relay.sentTo(ASK)).toEqual([
    { text: 'What is the news?' },
    { text: 'What is the weather?' },
  ])
  expect(await app.spoken()).toEqual([])
})

for (const [minutes, status] of [
  [4, 'answered'],
  [5, 'failed'],
] as const) {
  test(`a request queued ${minutes} minutes before a restart is ${status}`, async ({
    app,
    page,
    context,
  }) => {
    const relay = await launchLinked(app, { pausedClock: true })
    await app.tap(app.tab('Assistant'))
    await context.setOffline(true)
    await app.tap('News, Offline', 'Queue it')
    await expect.poll(() => stored(app, 'status')).toEqual(['queued'])

    const queuedAt = await page.evaluate(() => Date.now())
    await page.goto('about:blank')
    await page.clock.setSystemTime(queuedAt + minutes * MINUTE)
    await page.clock.resume()
    await context.setOffline(false)
    await page.goto('/')
    await expect(app.message).toBeVisible()
    await expect.poll(() => stored(app, 'status')).toEqual([status])
    expect(relay.sentTo(ASK)).toHaveLength(status === 'answered' ? 1 : 0)
  })
}

test('text sent offline moves no bed until it is asked again, and then Stop is at hand', async ({
  app,
  page,
  context,
}) => {
  const relay = await launchLinked(app)
  await app.type('bed up')
  await context.setOffline(true)
  await app.tap('Send')
  await expect(conversation(app)).toContainText('the bed did not move')
  await context.setOffline(false)
  await expect(app.control('News')).not.toContainText('Offline')

  await app.tap('Ask again')
  await expect(conversation(app)).toContainText('Raising the head')
  await app.tap('Stop the bed')
  await expect(page.getByText('The bed has stopped').first()).toBeVisible()
  expect(relay.sentTo('/home/command').map(({ action }) => action)).toEqual(['raise_head', 'stop'])
  await app.tap(app.tab('Home'))
  await expect(app.control('Bed')).toContainText('Head 30%')
})

test('a 401 leads to the sign-in prompt', async ({ app, page }) => {
  const relay = await launchLinked(app)
  relay.setBehaviour({ mode: 'refuse', error: 'unauthorized' })
  await app.tap(app.tab('Assistant'), 'News')
  await expect(page.getByText('Please sign in again')).toBeVisible()
  await app.restart('/home')
  await expect(app.control('Sign in')).toBeVisible()
})

test('changing the relay address asks first, then drops the tokens', async ({ app, page }) => {
  const relay = await launchLinked(app)
  await app.openSettings('/settings/assistant')
  async function enter(address: string) {
    await app.tap('Relay address', 'Device keys')
    await page.getByRole('textbox').fill(address)
    await app.tap('Done')
  }
  const token = () => page.evaluate(() => glancewell.services.secrets.read('refreshToken'))

  await enter('not an address')
  await expect(page.getByText('That is not a web address')).toBeVisible()
  await enter(`${relay.url}/other`)
  await app.tap('Cancel')
  expect(await token()).toBeTruthy()
  await enter(`${relay.url}/other`)
  await app.tap('Change')
  await expect(page.getByText('Not linked')).toBeVisible()
  expect(await token()).toBeNull()
})
