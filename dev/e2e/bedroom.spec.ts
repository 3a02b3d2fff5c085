import { launchLinked } from './support/assistant'
import { centre, choose, lookAt, METHODS } from './support/methods'
import { expect, test } from './support/test'

const COMMAND = '/home/command'

test.use({ viewport: { width: 820, height: 1180 } })

test('a remote sends keys and a whole channel number, and no key offline', async ({
  app,
  context,
}) => {
  const relay = await launchLinked(app)
  const sent = () => relay.sentTo(COMMAND).map(({ value }) => value)
  await app.tap(app.tab('Home'), 'TV', 'Down', 'OK', 'Pause', 'Channel number', '1', '2', 'Watch')
  await expect.poll(sent).toEqual(['down', 'ok', 'pause', 12])
  await context.setOffline(true)
  await expect(app.control('Channel up')).toBeDisabled()
})

test('a stare changes the channel once, even where every key repeats', async ({ app }) => {
  const profile = { ...METHODS.dwell, repeatEveryKey: true }
  const relay = await launchLinked(app, { profile, pausedClock: true })
  await choose(app, 'dwell', app.tab('Home'), 'TV')
  await lookAt(app, centre(await app.control('Channel up').boundingBox()))
  await app.wait(5000)
  await choose(app, 'dwell', 'OK')
  await expect
    .poll(() => relay.sentTo(COMMAND).map(({ value }) => value))
    .toEqual(['channel_up', 'ok'])
})

test('a scene appears once it is ticked, first once it is starred, and shows what it did', async ({
  app,
}) => {
  await launchLinked(app)
  await app.tap(app.tab('Home'))
  await expect(app.control('Blind')).toContainText('Open · 70%')
  await expect(app.control('Good night')).toBeHidden()
  const firstPlace = await app.control('Bed').boundingBox()

  await app.openSettings('/settings/devices')
  await app.tap('Good night', 'Favourite: Good night', app.tab('Home'))
  await expect
    .poll(() => app.control('Good night, Ready').boundingBox())
    .toMatchObject({ x: firstPlace.x, y: firstPlace.y })
  await app.tap('Good night', 'Start', 'Back')
  await expect(app.control('Blind')).toContainText('Closed', { timeout: 5000 })
})

test('a blind, a thermostat and a colour are set from their tiles', async ({ app }) => {
  await launchLinked(app)
  await app.tap(app.tab('Home'), 'Blind', '25%', 'Back', 'Thermostat', 'Warmer', 'Back')
  await expect(app.control('Blind')).toContainText('Open · 25%')
  await expect(app.control('Thermostat')).toContainText('21° · room 19.5°')
  await app.tap('Bedside light', 'Blue')
  await expect(app.control('Blue')).toBeChecked()
})

test('a home with only unticked plugs says who can allow them', async ({ app, page }) => {
  const { provider } = (await launchLinked(app)).services
  const { listDevices } = provider
  provider.listDevices = async (household) =>
    (await listDevices(household)).filter(({ endpointId }) => endpointId === 'socket')
  await app.tap(app.tab('Home'))
  await expect(page.getByText('No devices are allowed yet')).toBeVisible()
  await app.tap('Open Settings')
  await expect(app.tab('Settings')).toHaveAttribute('aria-selected', 'true')
})
