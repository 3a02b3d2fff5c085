import type { Tour } from '../support/tour'

const PHRASES = [
  ['I need water', 'Needs'],
  ['Please could you move my pillow a little higher, and then open the window?', 'Needs'],
  ['Good morning! How did you sleep?', 'General'],
  ['I love you', 'General'],
]

export const favourites: Tour = async (app, stop) => {
  const save = app.page.getByRole('dialog').getByRole('button', { name: 'Save' })

  await app.launch()
  await app.tap('Favourites')
  await stop('empty')
  await app.tap('Go to Speak', 'Phrases')
  await stop('quick phrases')
  for (const [text, category] of PHRASES) {
    await app.write(text)
    await app.tap('Save', category, save)
    await save.waitFor({ state: 'detached' })
  }
  await app.write('My legs are stiff')
  await app.tap('Save', 'New category')
  await app.type('physiotherapists')
  await app.tap('Done', save)
  await save.waitFor({ state: 'detached' })
  await app.write('I love you')
  await app.tap('Saved')
  await stop('in the keyboard')
  await app.tap('Save')
  await stop('save')
  await app.tap(save, app.page.getByRole('heading', { name: 'Merge the two?' }))
  await stop('merge')
  await app.tap('Cancel', 'Label', 'Clear', 'Done')
  await stop('refused')
  await app.tap('Cancel')
  await stop('discard')
  await app.tap('Discard', 'Favourites')
  await stop('list')
  await app.tap(/^More, Please/)
  await stop('more')
  await app.tap('Move')
  await stop('move')
  await app.tap('Back', /^More, Please/, 'Delete')
  await stop('delete')
  await app.tap('Delete')
  await app.openSettings('/settings/deleted')
  await stop('recently deleted')
}
