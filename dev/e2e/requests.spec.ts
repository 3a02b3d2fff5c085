import { launchLinked } from './support/assistant'
import { expect, test } from './support/test'

test('a request is written from a suggested name, and finished by a choice', async ({
  app,
  page,
}) => {
  const relay = await launchLinked(app)
  await expect.poll(() => relay.sentTo('/home/devices').length).toBeGreaterThan(0)
  await app.tap(app.tab('Assistant'), 'Type a request')
  await app.type('fl')
  await app.tap('Floor lamp', 'Send')
  await expect(page.getByText('Which would you like?')).toBeVisible()
  expect(relay.sentTo('/home/command')).toEqual([])

  await app.tap('Floor lamp off')
  await expect(page.getByText('Done. Floor lamp off.')).toBeVisible()
  await expect(app.control('Joke')).toBeVisible()
  expect(relay.sentTo('/assistant/ask')).toEqual([])
})

test('a reminder that has come stays through a restart until it is answered', async ({
  app,
  page,
}) => {
  await launchLinked(app)
  await app.type('timer one sec tea')
  await app.tap('Send')
  const reminder = page.getByRole('dialog').getByText('tea', { exact: true })
  await expect(reminder).toBeVisible()
  await page.reload()
  await expect(reminder).toBeVisible()
  await app.tap('Done')
  await expect(reminder).toBeHidden()
})
