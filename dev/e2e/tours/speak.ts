import type { Tour } from '../support/tour'

export const keyboards: Tour = async (app, stop) => {
  await app.launch()
  await app.type('Can I have some wa')
  await stop('qwerty')
  await app.tap('123')
  await stop('digits')
  await app.tap('Accents')
  await stop('accents')
  await app.tap('abc', 'Edit')
  await stop('editing')
  await app.tap('ABC')
  await stop('abc')
  await app.set({ largeKeys: true })
  await stop('large keys')
  await app.tap('a b c d e f')
  await stop('large keys, second step')
}

export const correcting: Tour = async (app, stop) => {
  await app.launch()
  await app.write('I thnk my leg hurts becuase it is cold')
  await app.tap('Shift', 'Shift', 'Fix')
  await stop('a word in hand')
  await app.tap('Edit', 'Pick word')
  await stop('which word')
}

export const interruptions: Tour = async (app, stop) => {
  await app.launch()
  await app.tap('Rest')
  await stop('resting')
  await app.tap('Wake')
  await stop('waking')
  await app.tap('Yes, wake')
  await app.page.evaluate(() => (speech.behaviour = 'fails'))
  await app.type('please turn me over')
  await app.tap('Speak')
  await stop('large type')
  await app.tap('Close')
  await app.crashSpeak()
  await stop('crashed')
}
