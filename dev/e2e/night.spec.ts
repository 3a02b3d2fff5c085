import { CALL_LAYOUT } from '../bench/clumsy/screens'
import { launchLinked } from './support/assistant'
import { chooseByEye, EYES } from './support/eyes'
import { METHODS } from './support/methods'
import { expect, test } from './support/test'

const CALL = 'I need help, please come.'

const held = (app) => app.page.evaluate(() => glancewell.brightness.getState().held)

test('a Call moves no key, repeats through a restart, and ends when someone comes', async ({
  app,
}) => {
  await app.launch({ pausedClock: true })
  const key = await app.control('h').boundingBox()
  await app.tap('Call')
  await app.wait(1000)
  expect(await app.control('h').boundingBox()).toEqual(key)
  await app.tap('h', 'i', 'Speak')
  await app.wait(21_000)
  expect(await app.spoken()).toEqual([CALL, 'hi', CALL])

  await app.restart()
  await expect(app.control('Calling…')).toBeVisible()
  await app.wait(1000)
  expect(await app.control('Calling…').boundingBox()).toEqual(CALL_LAYOUT.calling)
  await app.tap('Calling…')
  expect(await app.control('Stop calling').boundingBox()).toEqual(CALL_LAYOUT.stop)
  await app.tap('I’m here')
  await app.wait(45_000)
  expect(await app.spoken()).toEqual([CALL])
})

test('after many taps, ending a Call takes a third step', async ({ app }) => {
  await app.launch({ pausedClock: true })
  await app.tap('Call')
  await app.type('my mask')
  await app.tap('Calling…', 'Stop calling')
  expect(await app.control('Yes, end it').boundingBox()).toEqual(CALL_LAYOUT.confirm)
  expect(await app.control('Keep calling').boundingBox()).toEqual(CALL_LAYOUT.keepWhenDoubted)
  await app.tap('Keep calling', 'Calling…', 'I’m here', 'Yes, end it')
  await expect(app.page.getByText('The Call has stopped')).toBeVisible()

  await app.tap('Call', 'Calling…', 'I’m here')
  await expect(app.page.getByRole('dialog')).toBeHidden()
  await expect(app.control('Calling…')).toBeHidden()
})

test('each step of ending a Call waits its own minute', async ({ app }) => {
  await app.launch({ pausedClock: true })
  await app.tap('Call')
  await app.type('my mask')
  await app.tap('Calling…')
  await app.wait(50_000)
  await app.tap('Stop calling')
  await app.wait(50_000)
  await expect(app.control('Yes, end it')).toBeVisible()
  await app.wait(10_000)
  await expect(app.page.getByRole('dialog')).toBeHidden()
  await expect(app.control('Calling…')).toBeVisible()
})

test('the eyes call from Rest, and stop calling', async ({ app }) => {
  await app.launch({ profile: EYES, pausedClock: true })
  await app.wait(1500)
  await chooseByEye(app, 'Rest', 'Call', 'Yes, call', 'Calling…', 'Stop calling')
  expect(await app.page.evaluate(() => glancewell.calls().ended?.how)).toBe('cancelled')
})

test('Rest dims the screen, lights a face that the dark hides, and tells of a pulled charger', async ({
  app,
  page,
}) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  await app.tap('Rest')
  await expect.poll(() => held(app)).toBe(0.15)
  await page.evaluate(() => {
    glancewell.face.set({ darkRoom: true, faceAway: true })
    glancewell.power.setState({ plugged: false })
  })
  await app.wait(7000)
  expect(await held(app)).toBe(0.4)
  expect(await app.spoken()).toEqual(['The charger is unplugged. The battery is at 80%.'])
})

test('a lamp that is picked in Settings flashes on a Call from Rest, after a restart', async ({
  app,
}) => {
  const relay = await launchLinked(app)
  await app.openSettings('/settings/night')
  await app.tap('Flash a lamp on Call', /^Bedside/, 'Rest')
  await app.restart()
  await expect(app.control('Wake')).toBeVisible()
  await expect.poll(() => held(app)).toBe(0.05)
  await app.tap('Call', 'Yes, call')
  await expect
    .poll(() => relay.sentTo('/home/command').slice(0, 2))
    .toMatchObject([
      { endpointId: 'bedside-light', value: true },
      { endpointId: 'bedside-light', value: false },
    ])
})

test('a private message is said and never stored, and another is forgotten', async ({
  app,
  page,
}) => {
  const stored = () => app.query('SELECT text FROM utterances UNION ALL SELECT next FROM ngrams')
  await app.launch()
  await app.type('no more')
  await app.tap('More', 'Don’t remember this', 'Speak', 'Save')
  await expect(page.getByTestId('notice')).toContainText('would store a private message')
  expect([await app.spoken(), await stored()]).toEqual([['no more'], []])

  await app.type('go away')
  await app.tap('Speak')
  await expect.poll(stored).toContainEqual({ text: 'away' })
  await app.tap('More', 'Forget that', 'Forget')
  await expect(page.getByTestId('notice')).toContainText('Forgotten')
  expect([await app.written(), await stored()]).toEqual(['', []])
})
