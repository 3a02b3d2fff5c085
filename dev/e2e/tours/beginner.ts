import type { Tour } from '../support/tour'

export const firstSteps: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/beginner')
  await app.tap('12', 'Scan one tile at a time')
  await stop('settings')
  await app.tap('Keys and tabs')
  await stop('keys and tabs')
  await app.tap(app.tab('Speak'), 'I want')
  await stop('simple screen')
  await app.openSettings()
  await app.tap(/^Edit/, 'Hide or show', 'milk')
  await stop('hiding tiles')
}

export const findingAWord: Tour = async (app, stop) => {
  await app.launch({ profile: { activeKeyboard: 'symbols' } })
  await app.tap('Find a word')
  await app.type('ba')
  await stop('matches')
  await app.type('nana')
  await app.tap('Show the way', 'Topics')
  await stop('the way')
}
