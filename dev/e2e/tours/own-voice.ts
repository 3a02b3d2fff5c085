import { AS_ON_IPHONE, pickBank } from '../support/recordings'
import type { Tour } from '../support/tour'

export const recordings: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/recordings')
  await stop('no recordings')
  await pickBank(app, [
    'Sleep tight.wav',
    'Sleep tight (2).wav',
    'REC0001.wav',
    'Please could you move my pillow a little higher and open the window.wav',
  ])
  await stop('bank found')
  await app.tap('Check the words')
  await stop('its words')
}

export const recording: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/recordings')
  await pickBank(app, ['Sleep tight.wav', 'I love you more than you will ever know.wav'])
  await app.tap('Import')
  await app.control('Sleep tight').waitFor()
  await stop('list')
  await app.tap('Sleep tight')
  await stop('recorded')
  await app.tap('Record again')
  await app.control('Finish').waitFor()
  await stop('listening')
}

export const personalVoice: Tour = async (app, stop) => {
  await app.launch({ storage: AS_ON_IPHONE })
  await app.page.evaluate(() => (glancewell.voice.allows = false))
  await app.openSettings('/settings/voices')
  await stop('offered')
  await app.tap('Use my Personal Voice')
  await app.control('Close').waitFor()
  await stop('not allowed')
}
