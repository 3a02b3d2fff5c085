import { enterCode, expectAdded, launchAmong } from '../support/matter'
import type { Tour } from '../support/tour'

export const addingMatter: Tour = async (app, stop) => {
  const { plug } = await launchAmong(app, ['plug'])
  await app.tap(app.tab('Home'))
  await stop('no hub')
  await app.openSettings('/settings/add-device')
  await stop('kinds')
  await app.tap('Light, plug, fan or blind', 'Scan the QR code')
  await app.page.getByText('The camera cannot be used').waitFor()
  await stop('no camera')

  await app.page.evaluate(() => glancewell.wifi.setAway(true))
  await app.tap('Back')
  await enterCode(app, plug.codes.manualPairingCode)
  await app.page.getByText('You are not on Wi-Fi').waitFor()
  await stop('failure')
  await app.tap('Type the code')
  await stop('code')

  await app.page.evaluate(() => glancewell.wifi.setAway(false))
  plug.setConnected(false)
  await app.tap('Add')
  await app.page.getByRole('status', { name: 'Checking the code' }).waitFor()
  await stop('progress')
  await app.page.evaluate(() => glancewell.pairing().cancel())
  plug.setConnected(true)
  await app.tap('Type the code', 'Add')
  await expectAdded(app)
  await stop('added')
  await app.tap('Done')
  await stop('listed')
}
