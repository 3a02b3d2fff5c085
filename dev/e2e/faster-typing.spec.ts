import type { App } from './support/app'
import { centre, choose, lookAt, METHODS, PARKING, press } from './support/methods'
import { watchReact } from './support/react'
import { expect, test } from './support/test'

const STEP_MS = 50

async function launch(app: App, profile) {
  await app.launch({ profile, pausedClock: true })
  await expect.poll(() => app.wait(500).then(() => app.control('the word I').count())).toBe(1)
}

/** The time from turning to a target until it changes the message or speaks. */
async function dwellMsOn(app: App, label: string) {
  const outcome = async () => [await app.written(), ...(await app.spoken())].join()
  await lookAt(app, PARKING)
  await app.wait(1000)
  const before = await outcome()
  await lookAt(app, centre(await app.control(label).boundingBox()))
  for (let ms = STEP_MS; ms < 3000; ms += STEP_MS) {
    await app.wait(STEP_MS)
    if ((await outcome()) !== before) return ms
  }
  throw new Error(`${label} was never selected.`)
}

/** Goes by counting steps, from the moment of the last selection. */
async function scanTo(app: App, row: number, item: number) {
  for (const step of [row, item]) {
    await app.wait((step - 1) * 1000 + 600)
    await press(app, 'Enter')
  }
}

test('by dwell, likely targets are quicker, unlikely ones slower, and the rest as set', async ({
  app,
}) => {
  await launch(app, METHODS.dwell)
  const usual = await dwellMsOn(app, 'w')
  expect(usual).toBeGreaterThanOrEqual(1000)

  await lookAt(app, PARKING)
  await app.set({ fasterTyping: true })
  expect(await dwellMsOn(app, 'x')).toBeGreaterThan(usual + 300)
  expect(await dwellMsOn(app, 'Clear')).toBeGreaterThanOrEqual(1000)
  for (const label of ['what', 'time']) {
    expect(await dwellMsOn(app, label), label).toBeLessThan(usual - 300)
  }
  await app.write('what time is it ')
  expect(await dwellMsOn(app, 'Speak')).toBeLessThan(usual - 300)
  expect(await app.spoken()).toEqual(['what time is it'])
  expect(await dwellMsOn(app, 'w')).toBeLessThan(usual - 300)
})

test('a new forecast renders no key, and a pointer on its way renders nothing', async ({
  app,
  page,
}) => {
  const react = await watchReact(page)
  await launch(app, { ...METHODS.dwell, fasterTyping: true })
  await dwellMsOn(app, 'w')
  await react.rendered()
  await dwellMsOn(app, 'h')
  const rendered = await react.rendered()
  expect(rendered).toContain('Message')
  expect(rendered.filter((name) => name.length === 1 || name === 'Speak')).toEqual([])

  await app.wait(1000)
  const commits = await react.commits()
  for (const letter of 'eaoq') {
    await lookAt(app, centre(await app.control(letter).boundingBox()))
    await app.wait(200)
  }
  expect(await react.commits()).toBe(commits)
})

test('by one switch, the commonest letter and Speak are the first keys', async ({ app }) => {
  await launch(app, { ...METHODS.oneSwitch, fasterTyping: true })
  await choose(app, 'oneSwitch', 'Clear')
  await scanTo(app, 2, 2)
  expect(await app.written()).toBe('t')
  await scanTo(app, 1, 1)
  await scanTo(app, 2, 1)
  expect(await app.spoken()).toEqual([expect.stringMatching(/^t\w+/)])

  await choose(app, 'oneSwitch', 'j q x z', 'z', 'o', 'ABC', 'o')
  expect(await app.written()).toBe('zoo')
})

test('in a text field, the first key is Done', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.oneSwitch, fasterTyping: true } })
  await app.type('tea')
  await app.tap('Save', 'Label')
  const keys = page.getByTestId('keyboard-frequency').last().getByRole('button')
  await expect(keys.first()).toHaveAccessibleName('Done')
  await app.tap(keys.filter({ hasText: /^s$/ }), keys.first())
  await expect(app.control('Label')).toContainText('teas')
  expect(await app.spoken()).toEqual([])
})

test('Settings turns it on, and it outlives a restart', async ({ app }) => {
  await app.launch({ profile: METHODS.oneSwitch })
  await expect(app.control('QWERTY')).toBeChecked()
  await app.openSettings('/settings/keyboard')
  await app.tap('Faster typing')
  await app.restart()
  await expect(app.control('Fast')).toBeChecked()
})

test('Fewer suggestions leaves three, on one line', async ({ app, page }) => {
  await app.launch()
  const slots = page.getByRole('group', { name: 'Suggestions' }).getByRole('button')
  await expect(slots).toHaveCount(6)
  await app.openSettings('/settings/keyboard')
  await app.tap('Fewer suggestions')
  await app.restart()
  await expect(slots).toHaveCount(3)
  await app.type('than')
  await app.tap('thank', 'you', 'Speak')
  expect(await app.spoken()).toEqual(['thank you'])
})

test('initials bring a sentence that was never said', async ({ app }) => {
  await app.launch()
  await app.type('cyhm')
  await app.tap('can you help me', 'Speak')
  expect(await app.spoken()).toEqual(['can you help me'])
})
