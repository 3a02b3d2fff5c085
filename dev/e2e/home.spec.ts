import type { App } from './support/app'
import { holdCalls, launchLinked } from './support/assistant'
import { centre, choose, highlight, lookAt, METHODS, same } from './support/methods'
import { expect, test } from './support/test'

const COMMAND = '/home/command'
const LIGHT_ON = { endpointId: 'bedside-light', action: 'power', value: true }
const HEAD_UP = { endpointId: 'bed', action: 'raise_head', value: null }

const standing = (app: App) => app.page.getByRole('dialog').getByRole('status')

for (const method of ['touch', 'dwell', 'oneSwitch'] as const) {
  test(`check 10: by ${method}, a light shows pending, then on, and greys out offline`, async ({
    app,
    context,
  }) => {
    const relay = await launchLinked(app, { profile: METHODS[method], pausedClock: true })
    const select = (...targets) =>
      method === 'touch' ? app.tap(...targets) : choose(app, method, ...targets)
    const light = app.control('Bedside light')
    const colour = () => light.evaluate((tile) => getComputedStyle(tile).backgroundColor)
    const answer = await holdCalls(app, COMMAND)

    await select(app.tab('Home'))
    await expect(light).toHaveAccessibleName('Bedside light, Off')
    const offColour = await colour()
    await select('Bedside light', 'Power')
    await expect(standing(app)).toContainText('Turning on…')
    await expect(standing(app).getByRole('progressbar', { name: 'Pending' })).toBeVisible()
    await expect(app.control('Power')).not.toBeChecked()

    answer()
    await expect(app.control('Power')).toBeChecked()
    await select('Back')
    await expect(light).toHaveAccessibleName('Bedside light, On · 60%')
    expect(relay.sentTo(COMMAND)).toEqual([LIGHT_ON])
    const onColour = await colour()

    await context.setOffline(true)
    await expect(light).toHaveAccessibleName('Bedside light, Offline')
    expect([offColour, onColour]).not.toContain(await colour())
  })
}

test('after 8 s with no answer a command says so and reverts', async ({ app, context, page }) => {
  const relay = await launchLinked(app, { pausedClock: true })
  relay.setBehaviour({ mode: 'never', path: COMMAND })
  const level = page.getByRole('group', { name: 'Brightness' })
  await app.tap(app.tab('Home'), 'Floor lamp', 'Increase Brightness')
  await expect.poll(() => relay.sentTo(COMMAND)).toHaveLength(1)

  await app.wait(7900)
  await expect(level).toContainText('90%')
  const readings = () => relay.sentTo('/home/devices').length
  const readingsBefore = readings()
  await app.wait(100)
  await expect(page.getByText('Device did not respond')).toBeVisible()
  await expect(level).toContainText('80%')
  await expect.poll(readings).toBeGreaterThan(readingsBefore)

  const marks = standing(app).getByTestId(/^(failed|queued)$/)
  await expect(marks).toHaveAttribute('data-testid', 'failed')
  await context.setOffline(true)
  await app.tap('Power, Select to queue')
  await expect(standing(app)).toContainText('Queued')
  await expect(marks).toHaveAttribute('data-testid', 'queued')
})

test('a greyed tile queues a command, which goes when the network is back', async ({
  app,
  context,
}) => {
  const relay = await launchLinked(app)
  await app.tap(app.tab('Home'), 'Bedroom')
  await context.setOffline(true)
  await app.tap('Bedside light, Offline', 'Power, Select to queue', 'Back')
  await expect(app.control('Bedside light')).toContainText('Offline · Queued')
  await app.tap('Fan', 'Power', 'Cancel queued', 'Back')

  await context.setOffline(false)
  await expect(app.control('Bedside light')).toContainText('On · 60%')
  expect(relay.sentTo(COMMAND)).toEqual([LIGHT_ON])
})

test('a bed command is never sent late or twice', async ({ app, context, page }) => {
  const relay = await launchLinked(app, { pausedClock: true })
  await app.tap(app.tab('Home'), 'Bed')
  await context.setOffline(true)
  await expect(app.control('Head up')).toBeDisabled()
  await app.control('Head up').click({ force: true })
  await context.setOffline(false)

  relay.setBehaviour({ mode: 'never', path: COMMAND })
  await app.tap('Head up')
  await expect.poll(() => relay.sentTo(COMMAND)).toHaveLength(1)
  await expect(app.control('Stop the bed')).toBeEnabled()
  await app.wait(8000)
  await expect(page.getByText('Device did not respond')).toBeVisible()
  await app.restart('/home')
  await expect(app.control('Bed')).toContainText('Head 20%')
  expect(relay.sentTo(COMMAND)).toEqual([HEAD_UP])
})

test('a stare makes one step of the bed, even where every key repeats', async ({ app }) => {
  const profile = { ...METHODS.dwell, repeatEveryKey: true }
  const relay = await launchLinked(app, { profile, pausedClock: true })
  await choose(app, 'dwell', app.tab('Home'), 'Bed')
  await lookAt(app, centre(await app.control('Head up').boundingBox()))
  await app.wait(2000)
  await expect(standing(app)).toContainText('Head 30%')
  const { x, y } = centre(await app.control('Head up').boundingBox())
  for (const drift of [-50, 50, 0]) {
    await lookAt(app, { x: x + drift, y: y + drift })
    await app.wait(2000)
  }
  await expect(standing(app)).toContainText('Head 30%')
  expect(relay.sentTo(COMMAND)).toEqual([HEAD_UP])
})

test('after each step of the bed the scan goes straight to Stop', async ({ app }) => {
  await launchLinked(app, { profile: METHODS.oneSwitch, pausedClock: true })
  await choose(app, 'oneSwitch', app.tab('Home'), 'Bed')
  for (const reached of ['Head 30%', 'Head 40%']) {
    await choose(app, 'oneSwitch', 'Head up')
    await expect(standing(app)).toContainText(reached)
    await app.wait(200)
    expect(same(await highlight(app), await app.control('Stop the bed').boundingBox())).toBe(true)
  }
})
