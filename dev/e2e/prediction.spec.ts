import { METHODS } from './support/methods'
import { expect, test } from './support/test'

async function say(app, text: string, times: number) {
  for (let time = 0; time < times; time++) {
    await app.type(text)
    await app.tap('Speak')
  }
}

test('check 9: after "I want" is spoken five times, "want" comes first after "I"', async ({
  app,
}) => {
  await app.launch()
  await say(app, 'I want', 5)
  await app.type('I')
  await expect(app.suggestions.first()).toHaveText('want')
  await app.restart()
  await expect(app.suggestions.first()).toHaveText('want')
  await app.tap(app.suggestions.first())
  expect(await app.written()).toBe('I want ')
})

test('"esta" offers "está" in Spanish, and only that model is loaded', async ({ app, page }) => {
  await app.launch({ profile: { language: 'es' } })
  await app.restart()
  await app.type('esta')
  await app.tap(app.control(/^está$/))
  expect(await app.written()).toBe('está ')
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name)
  )
  expect(loaded.filter((name) => name.endsWith('.bin'))).toEqual([expect.stringMatching(/\/es\./)])
})

test('a misspelling is mended only by a pick, before or after its space', async ({ app }) => {
  await app.launch()
  await app.type('i nede')
  await app.tap(app.control(/^need$/))
  await app.type('hlep ')
  expect(await app.written()).toBe('i need hlep ')
  await app.tap('Change hlep to help')
  expect(await app.written()).toBe('i need help ')
  await app.tap('Undo', 'Speak')
  await expect.poll(() => app.spoken()).toEqual(['i need hlep'])
})

test('under a waiting highlight, the row still follows erasing and the language', async ({
  app,
  page,
}) => {
  await app.launch()
  await say(app, 'zorblat', 2)
  await expect(app.control('zorblat')).toBeVisible()
  await app.tap('Clear')
  await app.set(METHODS.twoSwitches)
  await expect(page.getByTestId('scan-highlight')).toBeVisible()
  await page.evaluate(() => glancewell.prediction().clearLearning())
  await expect(app.control('zorblat')).toBeHidden()
  await app.set({ language: 'de' })
  await expect(app.control(/^ich\b/)).toBeVisible()
})

test('keys type and speak while the model is still on its way', async ({ app, page }) => {
  await page.route('**/*.bin', () => {})
  await app.launch({ profile: null })
  await app.tap(...Array(4).fill('Continue'), 'Start talking')
  await say(app, 'hi', 1)
  await expect(app.suggestions).toHaveText(['Suggestions are on their way'])
  expect(await app.spoken()).toEqual(['hi'])
})

test('a word is learned once spoken twice, on every keyboard, and can be forgotten', async ({
  app,
}) => {
  await app.launch()
  await say(app, 'zorblat', 2)
  await app.tap('ABC', 'z', 'o')
  await expect(app.control('zorblat')).toBeVisible()
  await app.openSettings('/settings/learning')
  await app.tap('Forget a word', 'zorblat', 'Forget')
  await expect(app.page.getByText('Nothing learned yet')).toBeVisible()
  await app.restart()
  await expect(app.control('ABC')).toBeChecked()
  await expect(app.suggestions).toHaveCount(6)
  await expect(app.suggestions.filter({ hasText: 'zorblat' })).toBeHidden()
})
