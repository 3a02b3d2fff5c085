import type { Page } from '@playwright/test'
import { startInstance } from '../relay/instance'
import { createScratchDatabase } from '../relay/scratch-database'
import { ANNA_FOR_SAM, showPairingCode } from './support/other-room'
import { expectAccessible } from './support/relay-page'
import { test as base, expect } from './support/test'

const test = base.extend<{ carer: Page }>({
  /** A second browser, paired and listening on another instance than the app's. There is no plan. */
  async carer({ app, browser }, provide) {
    const database = await createScratchDatabase(process.env.DATABASE_URL)
    const far = await startInstance(database.url)
    const near = await startInstance(database.url, far.url)
    const carer = await (await browser.newContext()).newPage()
    const uncaught = []
    carer.on('pageerror', (error) => uncaught.push(error.stack))
    await carer.addInitScript(measureLoudness)
    try {
      await app.launch({ storage: { 'relay-address': near.url } })
      await app.openSettings('/settings/other-room')
      await app.tap('Pair a browser')
      await carer.goto(`${far.url}/listen?code=${await showPairingCode(app, ANNA_FOR_SAM)}`)
      await press(carer, 'Pair this browser')
      await expect(app.control('Anna, Not listening')).toBeVisible()
      await press(carer, 'Start listening')
      await expect(mark(app, 'Anna is listening')).toBeVisible()
      await app.tap(app.tab('Speak'))
      await provide(carer)
      expect(uncaught).toEqual([])
    } finally {
      await carer.context().close()
      near.stop()
      far.stop()
      await database.drop()
    }
  },
})

test.skip(!process.env.DATABASE_URL, 'DATABASE_URL is not set, so there is no PostgreSQL to share')

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()
const mark = (app, name: string) => app.page.getByRole('img', { name })
const expectSound = (page: Page) =>
  expect.poll(() => page.evaluate(() => loudness()), { intervals: [100] }).toBeGreaterThan(0.5)

/** Gives the page a `loudness()`: the peak of what has lately gone to its speaker. */
function measureLoudness() {
  const { connect } = AudioNode.prototype
  const samples = new Float32Array(32768)
  let meter
  AudioNode.prototype.connect = function (target) {
    connect.call(this, (meter ??= new AnalyserNode(this.context, { fftSize: samples.length })))
    return connect.call(this, target)
  }
  window.loudness = () => {
    meter?.getFloatTimeDomainData(samples)
    return Math.max(...samples)
  }
}

test('a Call rings in a second browser, which answers, chats and is revoked', async ({
  app,
  page,
  carer,
}) => {
  await app.tap('Call')
  await expect(carer.getByRole('alert')).toHaveText('Sam is calling')
  await expectSound(carer)
  await expect(app.control(/Ringing for Anna/)).toBeVisible()
  await expectAccessible(carer)
  await press(carer, 'Coming')
  await expect(page.getByTestId('call-status')).toContainText('Anna is coming')
  await expect.poll(() => carer.evaluate(() => loudness())).toBe(0)

  await app.write('Tea <b>please</b>')
  await app.tap('More', 'Send to other room')
  await expect(carer.getByRole('log')).toContainText('Tea <b>please</b>')
  await expect(page.getByRole('log')).toContainText('Delivered to Anna')
  for (const reply of ['Milk?', 'Five minutes']) {
    await carer.getByLabel('A short reply').fill(reply)
    await press(carer, 'Send')
    await expect(page.getByRole('log')).toContainText(reply)
  }
  await expect(carer.getByText('Reached the app')).toHaveCount(3)

  await carer.getByRole('link', { name: 'Deutsch' }).click()
  await expect(carer.getByRole('status')).toContainText('Du hörst nicht zu')
  await expect(carer.getByRole('log')).toContainText('Tea <b>please</b>')
  await expect(mark(app, 'No other room is listening')).toBeVisible()

  await app.restart()
  await app.openSettings('/settings/other-room')
  await app.tap('Anna', page.getByRole('dialog').getByRole('button', { name: 'Unpair' }))
  await expect(carer.getByRole('status')).toContainText('Dieser Browser wurde entkoppelt')
  await expect(carer.getByText('Tea')).toHaveCount(0)
  await expect(app.control('Anna')).toBeHidden()
})

test('a line that falls silent shows on both sides, and Call does not wait for it', async ({
  app,
  page,
  carer,
}) => {
  test.slow()
  const patiently = expect.configure({ timeout: 60_000 })

  await page.route('**/intercom/sync', () => {})
  await app.tap('Call')
  await expect.poll(app.spoken).toContain('I need help, please come.')
  await patiently(mark(app, 'No line to the other room')).toBeVisible()
  await patiently(carer.getByRole('status')).toContainText('The app cannot be reached')
  await expectSound(carer)
  await expectAccessible(carer)
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await patiently(carer.getByRole('alert')).toHaveText('Sam is calling')

  await carer.context().setOffline(true)
  await press(carer, 'Coming')
  await expect(carer.getByRole('log')).toContainText('Not sent')
  await patiently(carer.getByRole('status')).toContainText('This page has lost its connection')
  await patiently(mark(app, 'No other room is listening')).toBeVisible()
  await carer.context().setOffline(false)
  await press(carer, 'Send again')
  await expect(page.getByTestId('call-status')).toContainText('Anna is coming')
})
