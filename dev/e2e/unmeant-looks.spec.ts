import { REST_LAYOUT } from '../bench/clumsy/screens'
import { centre, choose, lookAt, METHODS } from './support/methods'
import { expect, test } from './support/test'

const setFace = (app, change) => app.page.evaluate((each) => glancewell.face.set(each), change)

test('a pointer that strays onto Touch in Setup comes back by itself', async ({ app, page }) => {
  await app.launch({ profile: null, pausedClock: true })
  await app.tap('Continue', /^Head/)
  await app.wait(1100)
  await choose(app, 'dwell', 'Touch')
  await expect(app.control('Keep it')).toBeVisible()
  await app.wait(30_000)
  await choose(app, 'dwell', 'Continue')
  await expect(page.getByText('Step 3 of')).toBeVisible()
})

test('a doze on Backspace erases nothing, and whoever wakes is told to move', async ({
  app,
  page,
}) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  await app.write('keep me')
  await app.wait(600)
  await lookAt(app, centre(await app.control('Backspace').boundingBox()))
  await app.wait(400)
  await setFace(app, { eyesClosed: true })
  await app.wait(6000)
  await expect(page.getByText('Eyes closed')).toBeVisible()
  await setFace(app, { eyesClosed: false })
  await app.wait(6000)
  await expect(page.getByText('Move a little')).toBeVisible()
  expect(await app.written()).toBe('keep me')
  await choose(app, 'dwell', 'Backspace')
  await expect(page.getByText('Move a little')).toBeHidden()
  expect(await app.written()).toBe('keep m')
})

test('Rest is laid out as the simulation of aimless looking takes it to be', async ({ app }) => {
  await app.launch()
  await app.tap('Rest')
  const wake = await app.control('Wake').boundingBox()
  await app.tap('Wake')
  const stay = await app.control('Keep resting').boundingBox()
  const confirm = await app.control('Yes, wake').boundingBox()
  expect({ wake, stay, confirm }).toEqual(REST_LAYOUT)
})
