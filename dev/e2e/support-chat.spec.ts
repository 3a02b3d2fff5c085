import { STAFF_TEST_PASSWORD } from '../relay/start'
import { launchUnlinked } from './support/assistant'
import { choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

const thread = (app) => app.page.getByRole('log', { name: 'Messages with support' })

test('a message written offline reaches the inbox once, and the replies reach the app', async ({
  app,
  page,
  context,
  browser,
}) => {
  const relay = await launchUnlinked(app, { relay: { echo: false } })
  await app.openSettings('/settings/support')
  await context.setOffline(true)
  await app.tap('Write', 'Device keys')
  await page.getByRole('textbox').fill('<b>The pointer</b> drifts')
  await app.tap('Send')
  await expect(thread(app)).toContainText('Offline. Queued')
  for (const offline of [false, true, false]) await context.setOffline(offline)
  await expect(thread(app)).toContainText('Sent ·')

  const inbox = await browser.newPage()
  const reply = async (text: string) => {
    await inbox.getByLabel('Reply').fill(text)
    await inbox.getByRole('button', { name: 'Send reply' }).click()
  }
  await inbox.goto(`${relay.url}/staff`)
  await inbox.getByLabel('Password').fill(STAFF_TEST_PASSWORD)
  await inbox.getByRole('button', { name: 'Sign in' }).click()
  await inbox.getByRole('link', { name: 'drifts' }).click()
  await expect(inbox.getByRole('listitem')).toHaveText([/<b>The pointer<\/b> drifts/])
  await reply('Try Re-centre.')
  await expect(thread(app)).toContainText('Try Re-centre.')

  await app.tap(app.tab('Speak'))
  await reply('Did it help?')
  await expect(inbox.getByRole('listitem')).toHaveCount(3)
  await app.restart()
  await expect(app.tab('Settings, 1 unread')).toBeVisible()
  await inbox.close()
})

test('a refused message shows as failed, and Send again sends it, all by switch', async ({
  app,
}) => {
  const relay = await launchUnlinked(app, { profile: METHODS.twoSwitches })
  relay.setBehaviour({ mode: 'refuse', error: 'invalid_request', path: '/support/messages' })
  await app.openSettings('/settings/support')
  await choose(app, 'twoSwitches', 'Write', 'q', 'Send')
  await expect(thread(app)).toContainText('Failed to send')
  relay.setBehaviour({ mode: 'normal' })
  await choose(app, 'twoSwitches', 'Send again')
  await expect(thread(app)).toContainText('Sent ·')
})

test('on a phone on its side, the error log is attached from the row of buttons', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 667, height: 375 })
  const relay = await launchUnlinked(app, { relay: { echo: false } })
  await page.evaluate(() => glancewell.app.log.record('save draft', { code: 'SQLITE_FULL' }))
  await app.openSettings('/settings/support')
  await app.tap('Attach the error log')
  const topOf = async (label: string) => (await app.control(label).boundingBox()).y
  expect(await topOf('Attach the error log')).toBe(await topOf('Write'))
  await app.tap('Write', 'q', 'Send')
  await expect
    .poll(() => relay.sentTo('/support/messages').flatMap((sent) => sent?.body ?? []))
    .toEqual(['q', expect.stringContaining('save draft: SQLITE_FULL')])
})
