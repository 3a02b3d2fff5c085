import type { App } from './support/app'
import { choose, highlight, METHODS, press, same } from './support/methods'
import { expect, test } from './support/test'

const WATER = 'I need water'

const inDialog = (app: App, name: string) =>
  app.page.getByRole('dialog').getByRole('button', { name, exact: true })

async function save(app: App, text: string, ...choices: string[]) {
  await app.message.waitFor()
  await app.write(text)
  await app.tap('Save', ...choices, inDialog(app, 'Save'))
}

test('check 8: a deleted favourite is back after Undo', async ({ app, page }) => {
  await app.launch({ pausedClock: true })
  await app.type(WATER)
  await app.tap('Save', inDialog(app, 'Save'), 'Favourites', /^More, /, 'Delete', 'Delete')
  await expect(page.getByText('No saved phrases yet')).toBeVisible()
  await app.wait(4900)
  await app.tap('Undo')
  await expect(app.control(WATER)).toBeVisible()
  await app.restart('/favourites')
  await app.tap(WATER)
  await expect.poll(app.spoken).toEqual([WATER])
})

test('check 8: by one switch at a 3000 ms scan, Undo takes one press', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.oneSwitch, scanMs: 3000 }, pausedClock: true })
  await app.write(WATER)
  await choose(app, 'oneSwitch', 'Save', inDialog(app, 'Save'), 'Favourites', /^More, /)
  await choose(app, 'oneSwitch', 'Delete', 'Delete')
  await expect(page.getByText('No saved phrases yet')).toBeVisible()
  await app.wait(4500)
  expect(same(await highlight(app), await app.control('Undo').boundingBox())).toBe(true)
  await press(app, 'Space')
  await expect(app.control(WATER)).toBeVisible()
})

test('once Undo has gone, Recently deleted brings a favourite back', async ({ app }) => {
  await app.launch({ pausedClock: true })
  await save(app, WATER)
  await app.tap('Favourites', /^More, /, 'Delete', 'Delete')
  await expect(app.control('Undo')).toBeVisible()
  await app.wait(5100)
  await expect(app.control('Undo')).toBeHidden()
  await app.openSettings('/settings/deleted')
  await app.tap(`Restore, ${WATER}`, 'Favourites')
  await expect(app.control(WATER)).toBeVisible()
})

test('a blank label and 501 characters are refused, and the text is kept', async ({
  app,
  page,
}) => {
  const long = `${'word '.repeat(100)}x`
  await app.launch()
  await save(app, long, 'Label', 'Clear', 'Done')
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText([
    'Label must not be blank.',
    'This has 501 characters. The limit is 500.',
  ])
  expect(await app.query('SELECT * FROM phrases')).toEqual([])
  await app.tap('Label', 'w', 'Done', `Phrase, ${long}`, 'Backspace', 'Done', 'Save')
  await expect(app.message).toBeVisible()
  expect(await app.written()).toBe(long)
  const stored = await app.query('SELECT label, text FROM phrases')
  expect(stored).toEqual([{ label: 'w', text: long.slice(0, -2) }])
})

test('a duplicate asks to merge, chips filter, and a favourite can be loaded', async ({ app }) => {
  await app.launch()
  await save(app, WATER, 'Needs')
  await save(app, 'Good morning')
  await save(app, ' i need WATER', 'Needs')
  await app.tap('Merge', 'Clear', 'Favourites', 'Needs')
  await expect(app.page.getByRole('button', { name: /^More/ })).toHaveCount(1)
  await app.tap('Add to message', WATER)
  await expect(app.message).toHaveText(WATER)
  expect(await app.spoken()).toEqual([])
})

test('a favourite is moved to another’s place, and stays there', async ({ app, page }) => {
  const first = page.getByRole('button', { name: /^More, / }).first()
  await app.launch()
  for (const text of [WATER, 'Tea']) await save(app, text)
  await app.tap('Favourites', 'More, Tea', 'Move', inDialog(app, WATER))
  await expect(first).toHaveAccessibleName('More, Tea')
  await app.restart('/favourites')
  await expect(first).toHaveAccessibleName('More, Tea')
})

test('the Phrases page types favourites and recent messages, and says quick ones', async ({
  app,
}) => {
  await app.launch()
  await save(app, 'a cup of tea')
  await app.write('May I have')
  await app.tap('Phrases', 'Quick', "Please wait, I'm typing", 'Saved', 'a cup of tea')
  await app.tap(app.page.getByRole('button', { name: 'Speak', exact: true }))
  await expect.poll(app.spoken).toEqual(["Please wait, I'm typing", 'May I have a cup of tea'])
  await app.tap('Clear', 'Recent', 'May I have a cup of tea')
  await expect(app.message).toHaveText('May I have a cup of tea')

  await app.openSettings('/settings/learning')
  await app.tap('Clear history', 'Clear', app.tab('Speak'))
  await expect(app.page.getByText('What you say will show here')).toBeVisible()
  expect(await app.query('SELECT * FROM utterances')).toEqual([])
})
