import { centre, METHODS, PARKING } from './support/methods'
import { expect, test } from './support/test'

test('with no depth camera, a mouse passes the trial and writes by dwell, and its clicks work', async ({
  app,
  page,
}) => {
  await app.launch({ storage: { 'face-switches': { noDepthCamera: true } }, pausedClock: true })
  async function restOn(target, ms = 1200) {
    const { x, y } = centre(await app.locate(target).boundingBox())
    await page.mouse.move(PARKING.x, PARKING.y + 20, { steps: 2 })
    await app.wait(600)
    await page.mouse.move(x, y, { steps: 2 })
    await app.wait(ms)
  }
  await app.openSettings('/settings/access')
  await app.tap('Mouse or eye tracker')
  for (const target of [...Array(4).fill('Keep it'), app.tab('Speak')]) await restOn(target)

  await restOn('x', 800)
  await restOn('h', 5000)
  await app.control('i').click({ force: true })
  await app.wait(31_000)
  expect(await app.written()).toBe('hi')
  expect(await page.evaluate(() => glancewell.profile().profile.accessMethod)).toBe('hover')
})

test('a hardware keyboard types on Speak, unless a dialog is open or it is the switch', async ({
  app,
  page,
}) => {
  await app.launch()
  await page.keyboard.type('Hi, Bn!x')
  for (const key of ['Backspace', 'ArrowLeft', 'ArrowLeft']) await page.keyboard.press(key)
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('e')
  await page.keyboard.up('e')
  await page.keyboard.press('Enter')
  await expect.poll(app.spoken).toEqual(['Hi, Ben!'])

  for (const [away, back] of [
    ['Save', 'Cancel'],
    [app.tab('Favourites'), app.tab('Speak')],
  ]) {
    await app.tap(away)
    await expect(app.control('q')).toBeHidden()
    await page.keyboard.type('no')
    await app.tap(back)
  }
  await app.set(METHODS.oneSwitch)
  await page.keyboard.type('no')
  expect(await app.written()).toBe('Hi, Ben!')
})
