import type { Tour } from '../support/tour'

export const symbolKeyboard: Tour = async (app, stop) => {
  await app.launch({ profile: { activeKeyboard: 'symbols' } })
  await app.tap('I', 'want')
  await stop('core words')
  await app.tap('Forms')
  await stop('forms of a verb')
  await app.tap('wanted')
  await app.tap('Topics')
  await stop('topics')
  await app.tap('Care and position', 'not comfy', 'sit up', 'turn left', 'too cold', 'blanket')
  await stop('a topic and a long message')
  await app.set({ symbolSize: 'large' })
  await stop('large tiles')
  await app.set({ symbolSize: 'small' })
  await stop('small tiles')
}

export const tileEditor: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary')
  await stop('menu')
  await app.tap('Symbol pages')
  await stop('pages')
  await app.tap('Food', 'Options')
  await stop('page options')
  await app.tap('Back', 'apple', 'Hide this tile')
  await stop('tile')
  await app.tap('Find a symbol')
  await stop('symbol search')
  await app.tap('Back', 'Opens a page')
  await stop('page chooser')
  await app.tap('Back', 'Delete')
  await stop('deleting')
  await app.tap('Cancel', 'Move')
  await stop('moving')
  await app.tap('Back', 'Back', 'Previous')
  await stop('page with empty places')
}

export const wordEditor: Tour = async (app, stop) => {
  await app.launch()
  await app.openSettings('/settings/vocabulary/words')
  await stop('no words')
  await app.tap('Add a word')
  await app.type('Niamh')
  await app.tap('Done', 'Say it as')
  await app.type('neev')
  await app.tap('Done')
  await stop('word')
  await app.tap('Done')
  await stop('words')
}
