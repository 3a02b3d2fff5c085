import type { App } from './support/app'
import { chooseByEye, EYES } from './support/eyes'
import { fingersOn } from './support/fingers'
import { centre, choose, METHODS } from './support/methods'
import { expect, test } from './support/test'

const MEANT =
  'please tell the nurse that I did not sleep well last night at all because my left leg was hurting and I could not reach the bell again'
const MISSPELT = MEANT.replace('because', 'becuase')

const withCaret = ({ page }: App) =>
  page.evaluate(() => {
    const { text, caret } = glancewell.message().message
    return `${text.slice(0, caret)}|${text.slice(caret)}`
  })

/** Where Chromium has drawn the gap that follows so many letters of a word in the message. */
const gapIn = (app: App, word: string, letters: number) =>
  app.message.evaluate(
    (bar, { word, letters }) => {
      const texts = document.createTreeWalker(bar, NodeFilter.SHOW_TEXT)
      while (texts.nextNode() && !texts.currentNode.data.includes(word));
      const range = new Range()
      const end = texts.currentNode.data.indexOf(word) + letters
      range.setStart(texts.currentNode, end - 1)
      range.setEnd(texts.currentNode, end)
      const { right, y, height } = range.getBoundingClientRect()
      return { x: right, y: y + height / 2 }
    },
    { word, letters }
  )

async function countSelections({ page }: App) {
  await page.evaluate(() => {
    window.selections = 0
    glancewell.accessStore.getState().onSelected(() => selections++)
  })
  return () => page.evaluate(() => selections)
}

for (const method of ['dwell', 'oneSwitch', 'swipe'] as const) {
  test(`by ${method} a typo amid 28 words is corrected in 2 selections`, async ({ app }) => {
    expect(MEANT.split(' ')).toHaveLength(28)
    await app.launch({ profile: METHODS[method], pausedClock: true })
    await app.write(MISSPELT)
    await expect(app.page.getByTestId('doubtful-word')).toHaveText(['becuase'])
    const selections = await countSelections(app)
    await choose(app, method, 'Fix', 'because')
    expect([await withCaret(app), await selections()]).toEqual([`${MEANT}|`, 2])
    await expect(app.control('Fix')).toBeHidden()
    await choose(app, method, 'Undo')
    expect(await app.written()).toBe(MISSPELT)
  })
}

test('a wrong word that is spelled right is corrected in 4 selections', async ({ app }) => {
  await app.launch({ profile: METHODS.twoSwitches, pausedClock: true })
  await app.write(MEANT.replace('left', 'lift'))
  const selections = await countSelections(app)
  await choose(app, 'twoSwitches', 'Edit', 'Pick word', 'lift', 'left')
  expect([await withCaret(app), await selections()]).toEqual([`${MEANT}|`, 4])
  await expect(app.control('q')).toBeVisible()
})

test('the eyes correct a typo', async ({ app }) => {
  await app.launch({ profile: EYES, pausedClock: true })
  await app.write(MISSPELT)
  await app.wait(1000)
  await chooseByEye(app, 'Fix', 'because')
  expect(await withCaret(app)).toBe(`${MEANT}|`)
})

test('Fix moves no key and puts none later in the scan, and Keep sends it away', async ({
  app,
  page,
}) => {
  const rows = () =>
    page.evaluate(() => {
      const { rows } = glancewell.accessStore.getState().measure()
      return rows.map(({ targets }) => targets.map(({ rect }) => rect))
    })
  await app.launch()
  await app.write('tell her that I ')
  const clean = await rows()
  await app.write('tell okafr that I ')
  const fix = await app.control('Fix').boundingBox()
  expect(await rows()).toEqual([...clean, [fix]])
  await app.tap('Fix', 'Keep')
  expect([await withCaret(app), await rows()]).toEqual(['tell okafr that I |', clean])
})

test('a switch corrects a note on a phone on its side', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 })
  await app.launch({ pausedClock: true })
  await app.tap('More', 'Notes', 'Write')
  await app.type('hlep me')
  await app.set(METHODS.twoSwitches)
  await choose(app, 'twoSwitches', 'Fix', 'help', '?')
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('help me?')
})

test('by dwell a stare at Shift locks nothing, and a second visit does', async ({ app, page }) => {
  await app.launch({ profile: { ...METHODS.dwell, repeatEveryKey: true }, pausedClock: true })
  await app.wait(1000)
  const { x, y } = centre(await app.control('Shift').boundingBox())
  await page.mouse.move(x, y)
  await app.wait(3000)
  await choose(app, 'dwell', 'Shift', 'H', 'E', 'L', 'HELP', 'Caps lock', 'm')
  expect(await app.written()).toBe('HELP m')
})

test.describe('by touch', () => {
  test.use({ hasTouch: true })

  async function touching(app: App, profile = {}) {
    await app.launch({ profile, pausedClock: true })
    const fingers = await fingersOn(app.page)
    async function press(point, ms = 50, pauseMs = 500) {
      await fingers.down(point)
      await app.wait(ms)
      await fingers.up()
      await app.wait(pauseMs)
    }
    return { ...fingers, press }
  }

  test('a tap places the caret, and neither a tremor nor a resting hand moves it', async ({
    app,
  }) => {
    const { press } = await touching(app)
    await app.write(MEANT)
    for (const place of ['nu|rse', 'nigh|t', 'hur|ting', 'r|each']) {
      await press(await gapIn(app, place.replace('|', ''), place.indexOf('|')))
      expect(await withCaret(app)).toContain(place)
    }
    const { x, y } = await gapIn(app, 'sleep', 3)
    await press({ x, y }, 50, 100)
    await press({ x: x + 14, y })
    await press(await gapIn(app, 'please', 2), 6000)
    expect(await withCaret(app)).toContain('sle|ep')
  })

  test('Hold time governs the caret and a held Backspace too', async ({ app }) => {
    const { press } = await touching(app, { touchHoldMs: 500 })
    await app.write('one two three')
    await press(await gapIn(app, 'three', 4), 300)
    expect(await withCaret(app)).toBe('one two three|')
    await press(await gapIn(app, 'three', 4), 600)
    await press(centre(await app.control('Backspace').boundingBox()), 1900, 3000)
    expect(await withCaret(app)).toBe('one two t|e')
  })

  test('a held Backspace repeats, with one Undo, and a resting hand deletes nothing', async ({
    app,
  }) => {
    const fingers = await touching(app)
    const backspace = centre(await app.control('Backspace').boundingBox())
    await app.write(MEANT)
    await fingers.press(backspace, 2030)
    expect(await app.written()).toBe(MEANT.slice(0, -9))
    await app.tap('Undo')
    await fingers.press(backspace, 5500)
    await fingers.down(backspace, 1)
    await app.wait(2000)
    await fingers.press(centre(await app.control('?').boundingBox()))
    await fingers.up(1)
    await app.wait(1000)
    expect(await app.written()).toBe(`${MEANT}?`)
  })

  test("a slow presser's Backspace deletes one letter, after a restart too", async ({ app }) => {
    const { press } = await touching(app)
    await app.write('hello')
    await press(centre(await app.control('o').boundingBox()), 1200, 2000)
    await app.restart()
    await press(centre(await app.control('Backspace').boundingBox()), 1500)
    expect(await app.written()).toBe('hello')
  })

  test('a double tap on Shift gives one capital', async ({ app }) => {
    const { press } = await touching(app)
    const shift = centre(await app.control('Shift').boundingBox())
    await press(shift, 50, 200)
    await press(shift)
    await app.tap('O', 'k')
    expect(await app.written()).toBe('Ok')
  })

  test('among pictures a tap goes between two, where Delete and the next tile work', async ({
    app,
    page,
  }) => {
    const { press } = await touching(app, { activeKeyboard: 'symbols' })
    const tile = (name) =>
      page.getByTestId('symbol-grid').getByRole('button', { name, exact: true })
    await app.tap(tile('I'), tile('want'), tile('more'))
    await press(await gapIn(app, 'want', 3))
    await app.tap('Delete', tile('like'), 'Resume')
    expect(await withCaret(app)).toBe('I like more |')
  })
})
