import { launchUnlinked } from './support/assistant'
import { expect, test } from './support/test'

test('with no link and no search, a TV is added by address and worked by tile and by text', async ({
  app,
  page,
}) => {
  const tv = () => page.evaluate(() => glancewell.renderers.devices.tv)
  await launchUnlinked(app)
  await app.tap(page.getByTestId('dev-drawer'), 'May search', 'Close the drawer')
  await app.openSettings('/settings/add-device')
  await app.tap('Speaker or TV', 'Its address')
  await app.type('192.168.1.41')
  await app.tap('Done', '[TV] Living room')
  await expect(page.getByText('The device is added')).toBeVisible()

  await app.restart('/home')
  await expect(app.control('TV')).toContainText('25')
  await app.tap('TV', 'Mute')
  await expect(app.control('Mute')).toBeChecked()
  await app.tap('Back', app.tab('Speak'))
  await app.type('pause')
  await app.tap('Send')
  await expect(page.getByRole('log')).toContainText('Done. Pause TV.')
  expect(await tv()).toMatchObject({ mute: true, transport: 'PAUSED_PLAYBACK' })
})
