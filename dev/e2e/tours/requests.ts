import { launchLinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const choosing: Tour = async (app, stop) => {
  await launchLinked(app)
  await app.type('lights off')
  await app.tap('Send')
  await app.control('Kitchen light off').waitFor()
  await stop('choices')
  await app.tap('Type a request')
  await app.type('timer one sec')
  await app.tap('Send')
  await app.control('In 5 minutes').waitFor()
  await stop('reminder')
  await app.tap('Done')
  await app.openSettings('/settings/assistant')
  await app.tap('Your room')
  await app.control('Kitchen').waitFor()
  await stop('room')
}
