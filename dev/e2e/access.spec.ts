import {
  choose,
  highlight,
  holdAndSlide,
  holds,
  type Method,
  METHODS,
  press,
} from './support/methods'
import { watchReact } from './support/react'
import { expect, test } from './support/test'

const CALL = 'I need help, please come.'

async function waitUntilLit(app, label: string) {
  const box = await app.control(label).boundingBox()
  while (holds(await highlight(app), box)) await app.wait(100)
  while (!holds(await highlight(app), box)) await app.wait(100)
}

test('check 7: a press during row 2, then on item 3, enters "e"', async ({ app }) => {
  await app.launch({ pausedClock: true })
  await app.set({ ...METHODS.oneSwitch, scanMs: 1000 })
  await app.wait(1500)
  await press(app, 'Space')
  await app.wait(2500)
  await press(app, 'Space')
  await expect(app.message).toHaveText('e')
})

for (const method of Object.keys(METHODS) as Method[]) {
  test(`by ${method} alone: write, correct a middle word, speak, change tab, Call, Rest and wake`, async ({
    app,
    page,
  }) => {
    await app.launch({ profile: METHODS[method], pausedClock: true })
    await choose(app, method, 'i', 'space', 'q', 'space', 'o', 'k')
    await choose(app, method, 'Edit', 'Word left', 'Delete word', 'abc', 'a', 'm', 'Speak')
    expect(await app.spoken()).toEqual(['i am ok'])

    await choose(app, method, 'Favourites', 'Call')
    await app.wait(1000)
    await choose(app, method, 'Calling…', 'Stop calling', 'Rest', 'Call')
    expect(await app.spoken()).toEqual(['i am ok', CALL])
    await choose(app, method, 'Yes, call')
    await app.wait(1000)
    expect(await app.spoken()).toEqual(['i am ok', CALL, CALL])
    await choose(app, method, 'Wake', 'Yes, wake')
    await expect(page.getByRole('button', { name: 'Go to Speak' })).toBeVisible()
  })
}

for (const [choice, method] of [
  ['Switch', 'oneSwitch'],
  ['Head', 'dwell'],
] as const) {
  test(`Setup is finished by ${method} as soon as that is chosen`, async ({ app }) => {
    await app.launch({ profile: null, pausedClock: true })
    await app.tap('Continue', choice)
    await app.wait(1100)
    await choose(app, method, ...Array(4).fill('Continue'), 'Start talking', 'e')
    await expect(app.message).toHaveText('e')
  })
}

test('a wrong row left alone returns to the rows, with nothing typed and no React commit', async ({
  app,
  page,
}) => {
  const { commits } = await watchReact(page)
  await app.launch({ profile: METHODS.oneSwitch, pausedClock: true })
  await waitUntilLit(app, 'q')
  const before = await commits()
  await press(app, 'Space')
  await app.wait(21_400)
  expect(holds(await highlight(app), await app.suggestions.last().boundingBox())).toBe(true)
  expect(await app.written()).toBe('')
  expect(await commits()).toBe(before)
})

test('at a 400 ms scan the first item can be chosen, and a held key is one press', async ({
  app,
  page,
}) => {
  await app.launch({ profile: { ...METHODS.oneSwitch, scanMs: 400 }, pausedClock: true })
  await waitUntilLit(app, 'q')
  await press(app, 'Space')
  await app.wait(350)
  for (let repeat = 0; repeat < 40; repeat++) {
    await page.keyboard.down('Space')
    await app.wait(250)
  }
  expect(await app.written()).toBe('q')
})

test('the halves of the screen are two switches, and a held finger still reaches the lock', async ({
  app,
  page,
}) => {
  await app.launch({
    profile: { ...METHODS.twoSwitches, switchSource: 'screen' },
    pausedClock: true,
  })
  for (const x of [50, 340, 50, 340]) {
    await app.wait(600)
    await page.mouse.click(x, 500)
  }
  expect(await app.written()).toBe('w')
  await holdAndSlide(app, app.tab('Settings'))
  await app.hold('Hold for 3 seconds', 3100)
  await expect(page.getByTestId('settings-menu')).toBeVisible()
})

test('a smile serves as the switch', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.oneSwitch, switchSource: 'smile' }, pausedClock: true })
  await waitUntilLit(app, 'q')
  await app.wait(350)
  for (const smiling of [true, false, true, false]) {
    await page.evaluate((change) => glancewell.face.set(change), { smiling })
    await app.wait(350)
  }
  expect(await app.written()).toBe('q')
})

test('with the repeat filter at 600 ms, two taps 200 ms apart give one', async ({ app }) => {
  await app.launch({ profile: { touchRepeatMs: 600 }, pausedClock: true })
  for (const gap of [200, 401, 0]) {
    await app.tap('a')
    await app.wait(gap)
  }
  expect(await app.written()).toBe('aa')
})

test('a hold time ignores a brush, and select on release lets a finger slide', async ({
  app,
  page,
}) => {
  await app.launch({ profile: { touchHoldMs: 500 }, pausedClock: true })
  await app.hold('a', 400)
  await app.hold('b', 2000)
  await app.set({ touchHoldMs: 0, touchSelectsOnRelease: true })
  await page.mouse.down()
  await app.control('e').hover({ force: true })
  await page.mouse.up()
  expect(await app.written()).toBe('be')
})

test('a screen reader fires a target whatever the access method', async ({ app }) => {
  await app.launch({ pausedClock: true })
  for (const settings of Object.values(METHODS)) {
    await app.set(settings)
    await app.control('a').dispatchEvent('click')
  }
  expect(await app.written()).toBe('aaaaaa')
})

test("other methods are told that the system's sheets need a supporter", async ({ app, page }) => {
  await app.launch({ profile: METHODS.twoSwitches, pausedClock: true })
  await choose(app, 'twoSwitches', app.tab('Home'), 'Lifetime')
  await expect(page.getByRole('alert')).toContainText('ask a supporter')
  await expect(page.getByText('No plan yet')).toBeVisible()
})
