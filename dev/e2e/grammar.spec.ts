import { choose, METHODS } from './support/methods'
import { onGrid } from './support/symbols'
import { expect, test } from './support/test'

const SYMBOLS = { activeKeyboard: 'symbols' } as const

test('"I wanted to go" is said by one switch, with the Forms key', async ({ app }) => {
  await app.launch({ profile: { ...SYMBOLS, ...METHODS.oneSwitch }, pausedClock: true })
  for (const label of ['I', 'want', 'Forms']) await choose(app, 'oneSwitch', onGrid(app, label))
  await choose(app, 'oneSwitch', 'wanted')
  await choose(app, 'oneSwitch', onGrid(app, 'to go'))
  await choose(app, 'oneSwitch', 'Speak')
  await expect.poll(app.spoken).toEqual(['I wanted to go'])
})

test('"he hit me" takes no Forms key, which offers "hits"', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 })
  await app.launch({ profile: SYMBOLS })
  const way = ['Next', 'he', 'Actions', 'Next', 'hit', 'Little words', 'me']
  await app.tap(...way.map((label) => onGrid(app, label)))
  await expect(app.message).toHaveText('he hit me')
  await app.tap(onGrid(app, 'Forms'), 'hits')
  await expect(app.message).toHaveText('he hits me')
})

test('a supporter turns grammar off, and the Forms key goes with it', async ({ app }) => {
  await app.launch({ profile: SYMBOLS })
  await app.openSettings('/settings/vocabulary')
  await app.tap('Grammar', app.tab('Speak'))
  await app.tap(...['I', 'not', 'want', 'go'].map((label) => onGrid(app, label)))
  await expect(app.message).toHaveText('I not want go')
  await expect(onGrid(app, 'Forms')).toHaveCount(0)
})
