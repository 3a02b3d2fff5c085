import { launchLinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const bedroom: Tour = async (app, stop) => {
  await launchLinked(app)
  await app.openSettings('/settings/devices')
  await app.tap('Good night', 'Favourite: Good night')
  await stop('ticks')
  await app.tap(app.tab('Home'), 'Bedroom', 'Good night')
  await stop('scene')
  await app.tap('Back', 'Blind')
  await stop('blind')
  await app.tap('Back', 'Thermostat')
  await stop('thermostat')
  await app.tap('Back', 'More rooms', 'Living room', 'TV', 'Channel number', '1')
  await stop('channel')
  await app.tap('Watch', 'More controls')
  await stop('more of a tv')
}
