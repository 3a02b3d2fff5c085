import type { Tour } from '../support/tour'

export const comfort: Tour = async (app, stop) => {
  await app.launch()
  await app.write('I want to stop treatment')
  await app.tap('More', 'Don’t remember this', 'Speak', 'More', 'Forget that')
  await app.control('Forget').waitFor()
  await stop('forget')
  await app.tap('Cancel', 'More', 'Comfort')
  await stop('comfort')
  await app.tap('Back')
  await app.openSettings('/settings/night')
  await stop('night settings')
}

export const calling: Tour = async (app, stop) => {
  await app.launch()
  await app.tap('Call', 'Rest')
  await app.control('Stop').waitFor({ state: 'hidden' })
  await stop('calling in Rest')
  await app.tap('Calling…')
  await stop('ending a Call')
  for (let times = 0; times < 4; times++) await app.tap('Keep calling', 'Calling…')
  await app.tap('Stop calling')
  await stop('ending a Call after many taps')
}
