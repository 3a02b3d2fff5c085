import type { App } from './support/app'
import { centre, choose, lookAt, METHODS, PARKING, trace } from './support/methods'
import { watchReact } from './support/react'
import { expect, test } from './support/test'

async function launch(app: App, settings = {}) {
  await app.launch({ pausedClock: true })
  await lookAt(app, PARKING)
  await app.set({ ...METHODS.dwell, traceWords: true, ...settings })
  await app.wait(2000)
}

test('by head alone, words are traced, a name is spelled, and the message is said', async ({
  app,
  page,
}) => {
  await launch(app)
  const line = page.getByTestId('trace-line')
  await trace(app, 'xq')
  await expect(line).toBeVisible()
  await choose(app, 'dwell', 'Backspace')
  await expect(line).toBeHidden()

  await trace(app, 'helo')
  await app.wait(3000)
  expect(await app.written()).toBe('')
  await choose(app, 'dwell', 'help', 'Undo', 'hello', 'Spell', 'k', 'o', 'space')
  await trace(app, 'welcom')
  await choose(app, 'dwell', 'welcome', 'Speak')
  expect(await app.spoken()).toEqual(['hello ko welcome'])
  await expect(line).toBeHidden()
})

test('a turn renders no key, and a pointer at rest or on its way renders nothing', async ({
  app,
  page,
}) => {
  const react = await watchReact(page)
  await launch(app)
  await react.rendered()
  await trace(app, 'wat')
  const rendered = await react.rendered()
  expect(rendered).toContain('water')
  expect(rendered.filter((name) => name.length === 1 || name === 'Spell')).toEqual([])

  const commits = await react.commits()
  await app.wait(2000)
  await lookAt(app, centre(await app.control('Speak').boundingBox()))
  await app.wait(400)
  expect(await react.commits()).toBe(commits)
})

test('a text field takes traced words, and they stay out of the message', async ({ app }) => {
  await launch(app)
  await app.type('tea')
  await app.tap('Save', 'Label', 'Clear')
  await trace(app, 'drink')
  await choose(app, 'dwell', 'drink', 'Done')
  await expect(app.control('Label')).toContainText('drink')
  expect(await app.written()).toBe('tea')
})

test('with the suggestions hidden, letters are typed by dwell', async ({ app }) => {
  await launch(app)
  await trace(app, 'wa')
  await app.set({ hiddenControls: ['suggestions'] })
  await choose(app, 'dwell', 'h', 'i', 'space', 'x', 'Backspace')
  expect(await app.written()).toBe('hi ')
})
