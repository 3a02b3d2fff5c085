import { launchLinked } from './support/assistant'
import { expect, test } from './support/test'

const COMMAND = '/home/command'

test('Stop is on every screen from the moment of asking, and cancels the step', async ({
  app,
  page,
}) => {
  const relay = await launchLinked(app, { pausedClock: true })
  await app.tap(app.tab('Home'), 'Bed')
  let letStepThrough
  await page.route(`**${COMMAND}`, (route) => void (letStepThrough = () => route.continue()), {
    times: 1,
  })
  await app.tap('Head up')
  await expect.poll(() => letStepThrough).toBeTruthy()
  await app.tap('Back', app.tab('Speak'), 'Stop bed')
  await expect(page.getByText('The bed has stopped')).toBeVisible()

  const [reply] = await Promise.all([page.waitForResponse(`**${COMMAND}`), letStepThrough()])
  expect((await reply.json()).error).toBe('bed_request_late')
  expect(relay.sentTo(COMMAND).at(-1)).toMatchObject({ action: 'raise_head' })
})
