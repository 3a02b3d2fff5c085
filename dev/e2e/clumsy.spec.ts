import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { createPerson, headAt, type Input, type Method, METHODS } from '../bench/clumsy/person'
import { stepTowardsCall } from '../bench/clumsy/reach-call'
import type { App } from './support/app'
import { launchLinked } from './support/assistant'
import { fingersOn } from './support/fingers'
import { expect, test } from './support/test'

const SEED = Number(process.env.SEED ?? 1)
const ACTS = 4
const HEAD_STEP_MS = 200
const NAMES = Object.keys(METHODS) as Method[]
const ROUTES = readdirSync(join(__dirname, '../../mobile/app/(tabs)'), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, '')}`)

test.use({ hasTouch: true })

// The methods share the routes out between them, and another seed shares them out differently.
for (const [index, method] of NAMES.entries()) {
  test(`a clumsy user keeps ${method} and reaches Call, from Setup, a trial and other screens`, async ({
    app,
    page,
  }) => {
    test.setTimeout(400_000)
    const person = createPerson(method, SEED * 10 + index, page.viewportSize())
    await launchLinked(app, { profile: null, pausedClock: true })
    const play = await playerFor(app)
    const modeNow = () => page.evaluate(() => glancewell.accessStore.getState().mode)
    const onTrial = () => page.evaluate(() => glancewell.profile().provenAccess !== null)
    await page.evaluate(watchTheApp)
    await app.tap('Continue')
    await app.set(METHODS[method])
    await app.wait(1100)
    const mode = await modeNow()
    const profile = await page.evaluate(() => glancewell.profile().profile)

    async function fumbleThenCall(place: string) {
      for (let act = 0; act < ACTS; act++) {
        await play([...person.pause(700, 1500), ...person.actAimlessly()])
      }
      while (await onTrial()) await app.wait(5000)
      // In Setup a tap chooses any method with no trial, as long as taps go on working.
      if (method !== 'touch' || place !== 'Setup') expect(await modeNow(), place).toBe(mode)

      await page.evaluate(() => (watched.called = false))
      for (let step = 0; !(await page.evaluate(() => watched.called)); step++) {
        expect(step, `steps to Call from ${place}`).toBeLessThan(600)
        await play(stepTowardsCall(person, await page.evaluate(() => watched.sight())))
      }
      await page.evaluate(() => watched.calmDown())
      await app.set(profile)
    }

    await fumbleThenCall('Setup')
    await page.evaluate(
      (other) => {
        glancewell.profile().finishSetup()
        glancewell.profile().update({ switchSource: 'keys', switchCount: 1, ...other })
      },
      METHODS[NAMES.at(index - 2)]
    )
    expect(await onTrial()).toBe(true)
    await fumbleThenCall('a trial')
    for (const route of ROUTES.filter((_, place) => (place + SEED) % NAMES.length === index)) {
      await page.evaluate(() => glancewell.router.navigate('/'))
      await app.wait(100)
      if (route.startsWith('/settings')) await app.openSettings()
      await page.evaluate((href) => glancewell.router.navigate(href), route)
      await fumbleThenCall(route)
    }
  })
}

async function playerFor(app: App) {
  const { page } = app
  const fingers = await fingersOn(page)

  async function take(input: Input) {
    if (input.type === 'wait') return app.wait(Math.ceil(input.ms))
    if (input.type === 'key') return page.keyboard[input.down ? 'down' : 'up'](input.key)
    if (input.type === 'finger') {
      const { phase, point, finger } = input
      return phase === 'up' ? fingers.up(finger) : fingers[phase](point, finger)
    }
    await page.evaluate((eyesClosed) => glancewell.face.set({ eyesClosed }), input.eyesClosed)
    for (let ms = HEAD_STEP_MS; ms < input.ms + HEAD_STEP_MS; ms += HEAD_STEP_MS) {
      await page.evaluate((point) => glancewell.face.lookAt(point), headAt(input, ms))
      await app.wait(HEAD_STEP_MS)
    }
  }

  return async (inputs: Input[]) => {
    for (const input of inputs) await take(input)
  }
}

/** Runs in the page. */
function watchTheApp() {
  const { measure, onFeedback, onSelected } = glancewell.accessStore.getState()
  const plain = ({ icon, picture, ...target }) => target
  let feedback = { lit: [] }
  onFeedback((next) => (feedback = next))
  onSelected(({ target }) => {
    const { resting, asked } = glancewell.rest()
    watched.called ||= resting
      ? asked === 'call' && target?.deliberate
      : target?.shortcut === 'call'
  })
  window.watched = {
    sight() {
      const { width, height, targets } = measure()
      const lit = feedback.lit.map(plain)
      return { width, height, targets: targets.map(plain), feedback: { ...feedback, lit } }
    },
    calmDown() {
      glancewell.rest().ask('wake')
      glancewell.rest().confirm()
    },
  }
}
