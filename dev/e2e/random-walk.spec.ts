import { randomLcg } from 'd3-random'
import { launchLinked } from './support/assistant'
import {
  centre,
  choose,
  lookAt,
  type Method,
  METHODS,
  PARKING,
  press,
  swipe,
} from './support/methods'
import { tamperWithStorage } from './support/storage'
import { expect, test } from './support/test'

const SEED = Number(process.env.SEED ?? 1)
const STEPS = 150
/** The first of these that is in reach leads a step nearer to the Speak tab. */
const WAYS_OUT = ['Keep calling', 'Yes, wake', 'Wake', 'Discard', 'Close', 'Done', 'Cancel', 'Back']
const FACE_AT_EASE = { faceAway: false, glare: false, dropouts: false, squint: false }

for (const [index, method] of (Object.keys(METHODS) as Method[]).entries()) {
  test(`after ${STEPS} random events nothing is lost, and a user by ${method} can speak and call`, async ({
    app,
    page,
    context,
  }) => {
    test.setTimeout(400_000)
    const random = randomLcg(SEED * 10 + index)
    const oneOf = (items) => items[Math.floor(random() * items.length)]
    const anywhere = () => [random() * 390, 20 + random() * 370] as const
    const setFace = (change) => page.evaluate((each) => glancewell.face.set(each), change)
    const selections = () => page.evaluate(() => window.selections)

    const storage = await tamperWithStorage(page)
    await launchLinked(app, { profile: METHODS[method], pausedClock: true })
    await app.write('keep me')
    await choose(app, method, 'Speak', 'Save', 'Save')
    await page.evaluate(() => {
      void glancewell.lock().setPin('13572468')
      const { select } = glancewell.accessStore.getState()
      window.selections = 0
      glancewell.accessStore.setState({ select: (...target) => (selections++, select(...target)) })
    })

    const aim = async () => {
      const controls = page
        .getByRole('button', { disabled: false })
        .or(page.getByRole('radio'))
        .or(page.getByRole('tab'))
      return oneOf(
        await controls.evaluateAll((all) =>
          all.map((each) => each.getBoundingClientRect().toJSON())
        )
      )
    }
    const screenReader = async () =>
      page.evaluate(
        ({ x, y }) =>
          document
            .elementsFromPoint(x, y)
            .find((each) => each.tabIndex === 0)
            ?.click(),
        centre(await aim())
      )
    const events = [
      ...Array(6).fill(screenReader),
      async () => lookAt(app, centre(await aim())),
      () => page.mouse.click(...anywhere()),
      () => press(app, oneOf(['Space', 'Enter', 'KeyX'])),
      () => swipe(app, oneOf([-1, 0, 1]), oneOf([-1, 0, 1])),
      async () => {
        await setFace({ [oneOf(['eyesClosed', 'smiling'])]: true })
        await app.wait(random() * 800)
        await setFace({ eyesClosed: false, smiling: false })
      },
      () => setFace({ ...FACE_AT_EASE, [oneOf(Object.keys(FACE_AT_EASE))]: random() < 0.5 }),
      () => context.setOffline(random() < 0.5),
      () => storage.set(random() < 0.4 ? { on: 'INSERT|UPDATE|SELECT', does: 'fail' } : undefined),
      () => page.clock.setSystemTime(oneOf(['2020', '2027', '2027-01-20'])),
      () =>
        page.setViewportSize(
          oneOf([
            { width: 390, height: 844 },
            { width: 844, height: 390 },
          ])
        ),
      async () => {
        await lookAt(app, { ...PARKING, y: -2000 })
        await setFace({ faceAway: true })
        await app.wait(700)
        const before = await selections()
        await app.wait(4000)
        expect(await selections(), 'with nobody there, nothing is selected').toBe(before)
        await setFace(FACE_AT_EASE)
        await lookAt(app, PARKING)
      },
    ]
    for (let step = 0; step < STEPS; step++) {
      await oneOf(events)()
      await app.wait(oneOf([20, 20, 200, 1200]))
      await expect(page.getByText('Something went wrong')).toBeHidden()
      await expect(app.control('Call')).toBeVisible()
    }
    expect(await selections()).toBeGreaterThan(STEPS / 5)

    await page.setViewportSize({ width: 390, height: 844 })
    await setFace(FACE_AT_EASE)
    await page.evaluate(() => glancewell.face.play(null))
    await lookAt(app, PARKING)
    await app.wait(31_000)
    for (let step = 0; step < 10 && !(await app.tab('Speak').isVisible()); step++) {
      const offered = await Promise.all(WAYS_OUT.map((label) => app.control(label).isVisible()))
      await choose(app, method, WAYS_OUT[offered.indexOf(true)])
    }
    if (await app.control('Calling…').isVisible())
      await choose(app, method, 'Calling…', 'Stop calling')
    if (await app.control('Yes, end it').isVisible()) await choose(app, method, 'Yes, end it')
    await choose(app, method, app.tab('Speak'), 'Symbols', 'QWERTY', 'Clear', 'e', 'Speak', 'Call')
    await app.wait(1000)
    expect((await app.spoken()).slice(-2)).toEqual(['e', 'I need help, please come.'])

    await storage.set(undefined)
    for (const table of ['phrases', 'utterances']) {
      expect(await app.query(`SELECT * FROM ${table} WHERE rowid = 1`)).toHaveLength(1)
    }
  })
}
