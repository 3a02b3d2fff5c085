import { acted } from '../face/acting'
import { formatRecording } from '../face/recording'
import { centre, choose, lookAt, METHODS } from './support/methods'
import { watchReact } from './support/react'
import { expect, test } from './support/test'

const setFace = (app, change) => app.page.evaluate((each) => glancewell.face.set(each), change)
const cursorOf = async (app) => centre(await app.page.getByTestId('cursor').boundingBox())

async function restOn(app, label) {
  await app.wait(600)
  await lookAt(app, centre(await app.control(label).boundingBox()))
  await app.wait(300)
}

async function hold(app, name, ms) {
  await setFace(app, { [name]: true })
  await app.wait(ms)
  await setFace(app, { [name]: false })
}

async function playFromDrawer(app, text) {
  await app.page.getByTestId('dev-drawer').click()
  const chooser = app.page.waitForEvent('filechooser')
  await app.tap('Play a recording')
  await (
    await chooser
  ).setFiles({ name: 'take.csv', mimeType: 'text/csv', buffer: Buffer.from(text) })
  await app.tap('Close the drawer')
}

test('check 5: eyes closed for 1.5 s select nothing, and a blink does', async ({ app }) => {
  await app.launch({ profile: METHODS.blink, pausedClock: true })
  await restOn(app, 'a')
  await hold(app, 'eyesClosed', 1500)
  await app.wait(1000)
  expect(await app.written()).toBe('')
  await hold(app, 'eyesClosed', 300)
  await app.wait(100)
  expect(await app.written()).toBe('a')
})

test('check 6: with no depth camera, head and gaze is disabled with the reason', async ({
  app,
}) => {
  await app.launch({ storage: { 'face-switches': { noDepthCamera: true } } })
  await app.openSettings('/settings/access')
  await expect(app.control('Head')).toBeDisabled()
  await expect(app.control('Head')).toContainText('no depth-sensing front camera')
  await expect(app.control('Head')).toHaveCSS('opacity', '1')
})

test('a smile types', async ({ app }) => {
  await app.launch({ profile: METHODS.smile, pausedClock: true })
  await choose(app, 'smile', 'a', 'l', 'l')
  expect(await app.written()).toBe('all')
})

test('a denied camera falls back to touch, and tracking resumes once it is allowed', async ({
  app,
}) => {
  const storage = { 'face-switches': { permissionDenied: true } }
  await app.launch({ profile: METHODS.dwell, storage, pausedClock: true })
  const banner = app.page.getByText('The camera is not allowed.')
  await expect(banner).toBeVisible()
  await app.type('h')
  await app.tap('Open device settings')
  await expect(banner).toBeHidden()
  await choose(app, 'dwell', 'i')
  expect(await app.written()).toBe('hi')
})

test('"Face not found" shows after 2 s, and no dwell completes meanwhile', async ({ app }) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  await restOn(app, 'a')
  const before = await app.control('a').boundingBox()
  const strip = app.page.getByText('Face not found')
  await setFace(app, { faceAway: true })
  await app.wait(1900)
  await expect(strip).toBeHidden()
  await app.wait(200)
  await expect(strip).toBeVisible()
  expect(await app.control('a').boundingBox()).toEqual(before)
  await setFace(app, { faceAway: false })
  await choose(app, 'dwell', 'b')
  await expect(strip).toBeHidden()
  expect(await app.written()).toBe('b')
})

test('in glare with a squint, dwell types and the Sunlight theme comes on', async ({ app }) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  await setFace(app, { glare: true, squint: true })
  await choose(app, 'dwell', 's', 'u', 'n')
  expect(await app.written()).toBe('sun')
  const keyFace = app.control('a').locator('div').first()
  await expect(keyFace).toHaveCSS('background-color', 'rgb(255, 255, 255)')
})

test('a recording from the drawer moves the cursor, and a still head selects once', async ({
  app,
}) => {
  await app.launch({ profile: METHODS.dwell, pausedClock: true })
  const key = centre(await app.control('e').boundingBox())
  const { width, height } = app.page.viewportSize()
  const turned = { yaw: 4 + (key.x / width - 0.5) * 30, pitch: 18 + (0.5 - key.y / height) * 30 }
  await playFromDrawer(
    app,
    formatRecording(acted(6000, (at) => (at < 800 ? { yaw: 4, pitch: 18 } : turned)))
  )
  await app.wait(7000)
  const cursor = await cursorOf(app)
  expect(Math.hypot(cursor.x - key.x, cursor.y - key.y)).toBeLessThan(3)
  expect(await app.written()).toBe('e')
})

test('Re-centre takes a new resting pose', async ({ app }) => {
  await app.launch({ profile: METHODS.blink, pausedClock: true })
  await app.openSettings('/settings/head-gaze')
  await choose(app, 'blink', '2', 'Re-centre')
  await expect(app.control('2')).toBeChecked()
  await expect(app.page.getByText('Face the cross')).toBeVisible()
  await lookAt(app, { x: 30, y: 700 })
  await app.wait(2500)
  const { width, height } = app.page.viewportSize()
  expect(await cursorOf(app)).toEqual({ x: width / 2, y: height / 2 })
})

test('the meters follow the face with no React commit', async ({ app }) => {
  const { commits } = await watchReact(app.page)
  await app.launch({ profile: METHODS.blink, pausedClock: true })
  await app.openSettings('/settings/head-gaze-advanced')
  await app.wait(1000)
  const before = await commits()
  await setFace(app, { eyesClosed: true, smiling: true })
  // After a whole second, the app would rightly draw "Eyes closed".
  await app.wait(800)
  for (const index of [0, 1]) {
    await expect(app.page.getByTestId('score-meter').nth(index)).toHaveCSS(
      'transform',
      /^matrix\(0.95,/
    )
  }
  expect(before).toBeGreaterThan(0)
  expect(await commits()).toBe(before)
})

test('with the camera banner closed, Settings still gives the reason and the cure', async ({
  app,
  page,
}) => {
  await app.launch({
    profile: METHODS.dwell,
    storage: { 'face-switches': { permissionDenied: true } },
  })
  await app.tap('Close')
  await app.openSettings('/settings/access')
  const reason = page.getByRole('status').getByText('The camera is not allowed.')
  await expect(reason).toBeVisible()
  await app.tap('Open device settings')
  await expect(reason).toBeHidden()
})
