import { expect, test } from 'vitest'
import { composerStore } from '@/lib/stores/composer'
import { messageStore } from '@/lib/stores/message'
import { profileStore } from '@/lib/stores/profile'
import { illustrate } from '@/lib/symbols/illustrate'
import { openKeyboard } from '../symbols/open-keyboard'

const FREE = { pageId: 'starter:start', position: 48 }

async function open(settings = {}) {
  const phone = await openKeyboard(settings)
  const composer = () => composerStore(phone.app).getState().composer
  const { edit } = messageStore(phone.app).getState()
  const starter = (key: string) =>
    phone.symbols().library.tile(`starter:${key.includes(':') ? key : `start:${key}`}`)
  return {
    ...phone,
    edit,
    pick: (...keys: string[]) => keys.forEach((key) => phone.keyboard().select(starter(key))),
    shows: (key: string) => composer().labelOf(starter(key)),
    forms: () =>
      Object.fromEntries(
        composer()
          .forms()
          .map(({ form, text }) => [form, text])
      ),
    take: (wanted?: string) =>
      edit(
        composer()
          .forms()
          .find(({ form }) => form === wanted).edit
      ),
  }
}

test('a tile shows and speaks the form that it adds', async () => {
  const { pick, shows, heard, written } = await open({ sayEachSymbol: true })
  pick('he')
  expect(['want', 'not', 'is', 'more'].map(shows)).toEqual(['wants', "doesn't", 'is', 'more'])
  pick('want')
  expect(shows('go')).toBe('to go')
  pick('go')
  expect(written()).toBe('he wants to go')
  await expect.poll(() => heard().at(-1)).toBe('to go')
})

test('Delete takes back the last selection wherever its words went, also after a restart', async () => {
  const { pick, written, launch } = await open({ language: 'fr' })
  pick('he', 'actions:hit', 'little:me')
  expect(written()).toBe('il me frappe')
  const { app } = await launch()
  profileStore(app).getState().update({ language: 'fr' })
  messageStore(app).getState().edit(composerStore(app).getState().composer.removeLast())
  expect(messageStore(app).getState().message.text).toBe('il frappe ')
})

test('two tiles that share a word keep both pictures, and Delete parts them', async () => {
  const { app, pick, symbols, keyboard, written } = await open({ language: 'fr' })
  pick('I', 'like')
  expect(illustrate(messageStore(app).getState().message, symbols().vocabulary)).toMatchObject([
    { text: "j'aime", picture: 'drawing:i', joined: 'drawing:like' },
  ])
  keyboard().deleteLast()
  expect(written()).toBe('je')
})

test('Forms changes the last word or the tense, and each change can be taken back', async () => {
  const { pick, forms, take, edit, written } = await open()
  pick('I', 'eat')
  expect(forms()).toMatchObject({ past: 'ate', future: 'will eat' })
  pick('describing:big')
  take('comparative')
  pick('food:sandwich')
  take('plural')
  take('past')
  expect(written()).toBe('I ate bigger sandwiches')
  take(undefined)
  expect(written()).toBe('I ate bigger sandwich')
  edit({ type: 'undo' })
  expect(written()).toBe('I ate bigger sandwiches')
})

test('a word can be had as its tile stands', async () => {
  const { pick, take, written } = await open()
  pick('he', 'want')
  take('plain')
  expect(written()).toBe('he want')
})

test('with grammar off, tiles add their own words and there is no Forms key', async () => {
  const { pick, shows, view, written } = await open({ grammar: false })
  pick('he', 'want')
  expect([written(), shows('go')]).toEqual(['he want', 'go'])
  expect(view().keys).not.toContain('forms')
})

test.each([
  ['en', 'Niamh ', 'want', 'Niamh wants'],
  ['en', 'No. She wanted', 'go', 'No. She wanted to go'],
  ['en', 'he want a ', 'food:apple', 'he want a apple'],
  ['en', 'He wants a ', 'food:apple', 'He wants an apple'],
  ['fr', 'Je', 'like', "J'aime"],
])('in %s, typed "%s" leads a tile and is never corrected', async (language, typed, key, said) => {
  const { pick, edit, written } = await open({ language })
  edit({ type: 'type', text: typed })
  pick(key)
  expect(written()).toBe(said)
})

test('a spoken message, or one in the language before, is not rewritten', async () => {
  const { pick, edit, update, written } = await open()
  pick('he')
  edit({ type: 'finish' })
  pick('want', 'go')
  update({ language: 'de' })
  pick('here')
  expect(written()).toBe('want to go hier')
})

test.each([
  ['en', 'giggle', 'he giggles', { past: 'giggled' }],
  ['es', 'merendar', 'él merienda', { past: 'merendó' }],
  ['fr', 'bondir', 'il bondit', { past: 'a bondi' }],
  ['de', 'aufstehen', 'er steht auf', { past: 'ist aufgestanden' }],
])('in %s, an own tile "%s" has forms', async (language, label, said, others) => {
  const { editor, symbols, keyboard, pick, forms, written } = await open({ language })
  const tile = await editor.addTile(FREE, label)
  await editor.revise(tile, { wordClass: 'action' })
  pick('he')
  keyboard().select(symbols().library.tile(tile.id))
  expect(written()).toBe(said)
  expect(forms()).toMatchObject(others)
})

test('a new tile for a verb is an action, and gets no picture of a thing by that name', async () => {
  const { editor } = await open()
  for (const label of ['hit', 'fly', 'explore']) {
    const { wordClass, picture } = await editor.addTile(FREE, label)
    expect(wordClass).toBe('action')
    expect(['emoji:1F3AF', 'emoji:1FAB0']).not.toContain(picture)
  }
})

test('Find a word knows a verb by its forms', async () => {
  const { keyboard } = await open()
  expect(keyboard().openSearch()('threw').tiles[0].label).toBe('throw')
})
