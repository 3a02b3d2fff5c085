import type { Locator } from '@playwright/test'
import { DELIBERATE_DWELL_MS } from '@/lib/access/scene'
import type { App } from './app'

type Box = { x: number; y: number; width: number; height: number }

/** The settings of each way of selecting. Launch with one, and with `pausedClock`. */
export const METHODS = {
  dwell: { accessMethod: 'headGaze', selectGesture: 'dwell' },
  blink: { accessMethod: 'headGaze', selectGesture: 'blink' },
  smile: { accessMethod: 'headGaze', selectGesture: 'smile' },
  oneSwitch: { accessMethod: 'switch', switchCount: 1 },
  twoSwitches: { accessMethod: 'switch', switchCount: 2 },
  swipe: { accessMethod: 'swipe' },
} as const

export type Method = keyof typeof METHODS

const MOST_STEPS = 80

/** Selects each target as a user of that method would, going only by what is on screen. */
export async function choose(app: App, method: Method, ...targets: (string | RegExp | Locator)[]) {
  for (const target of targets) {
    await app.locate(target).waitFor()
    await app.wait(PAST_THE_LOCKOUT_MS)
    await CHOOSERS[method](app, await app.locate(target).boundingBox())
  }
}

const PAST_THE_LOCKOUT_MS = 520

const CHOOSERS: Record<Method, (app: App, box: Box) => Promise<void>> = {
  async dwell(app, box) {
    await arriveAt(app, box)
    await app.wait(await app.page.evaluate(dwellAt, { ...centre(box), least: DELIBERATE_DWELL_MS }))
    await lookAt(app, PARKING)
    await app.wait(150)
  },
  blink: (app, box) => gesture(app, box, 'eyesClosed'),
  smile: (app, box) => gesture(app, box, 'smiling'),
  oneSwitch: (app, box) => scanTo(app, box, () => app.wait(400)),
  twoSwitches: (app, box) => scanTo(app, box, () => press(app, 'Space')),
  async swipe(app, box) {
    for (let step = 0; step < MOST_STEPS; step++) {
      const lit = await highlight(app)
      if (same(lit, box)) return swipe(app, 0, 0)
      const [from, to] = [centre(lit), centre(box)]
      const level = Math.abs(to.y - from.y) < Math.min(lit.height, box.height) / 2
      await (level
        ? swipe(app, Math.sign(to.x - from.x), 0)
        : swipe(app, 0, Math.sign(to.y - from.y)))
    }
    throw new Error('Swiping never reached the target.')
  },
}

/** A place on the title, where there is nothing to select. */
export const PARKING = { x: 100, y: 20 }

export const centre = ({ x, y, width, height }: Box) => ({ x: x + width / 2, y: y + height / 2 })

export function lookAt(app: App, point: { x: number; y: number }) {
  return app.page.evaluate(
    ({ x, y }) => glancewell.face.lookAt({ x: x / innerWidth, y: y / innerHeight }),
    point
  )
}

/** Turns the head to each letter of the keyboard on top, and leaves it on the last. */
export async function trace(app: App, letters: string) {
  for (const name of letters) {
    const key = app.page.getByRole('button', { name, exact: true }).last()
    await lookAt(app, centre(await key.boundingBox()))
    await app.wait(350)
  }
}

export function highlight(app: App): Promise<Box> {
  return app.page.evaluate(() =>
    document.querySelector('[data-testid=scan-highlight]').getBoundingClientRect().toJSON()
  )
}

export function atRowExit(app: App) {
  return app.page.evaluate(
    () => getComputedStyle(document.querySelector('[data-testid=row-exit]')).opacity === '1'
  )
}

/** A supporter's way to a target while the whole screen is a switch or takes swipes. */
export async function holdAndSlide(app: App, target: string | Locator) {
  await app.locate(target).hover({ force: true })
  await app.page.mouse.down()
  await app.wait(1100)
  for (let ring = 0; ring < 2; ring++) {
    await app.page.getByTestId('supporter-ring').hover({ force: true })
    await app.wait(200)
  }
  await app.page.mouse.up()
  await app.wait(500)
}

export async function press(app: App, key: string) {
  await app.page.keyboard.press(key)
  await app.wait(40)
}

export async function swipe(app: App, right: number, down: number) {
  await app.page.mouse.move(180, 200)
  await app.page.mouse.down()
  await app.page.mouse.move(180 + 90 * right, 200 + 90 * down)
  await app.page.mouse.up()
  await app.wait(40)
}

/** Runs in the page. */
function dwellAt({ x, y, least }) {
  const { targets } = glancewell.accessStore.getState().measure()
  const deliberate = targets.some(
    ({ deliberate, rect }) =>
      deliberate && Math.hypot(rect.x + rect.width / 2 - x, rect.y + rect.height / 2 - y) < 2
  )
  return Math.max(glancewell.profile().profile.dwellMs, deliberate ? least : 0)
}

async function arriveAt(app: App, box: Box) {
  for (const point of [PARKING, centre(box)]) {
    await lookAt(app, point)
    await app.wait(250)
  }
}

async function gesture(app: App, box: Box, name: 'eyesClosed' | 'smiling') {
  await arriveAt(app, box)
  for (const on of [true, false]) {
    await app.page.evaluate((change) => glancewell.face.set(change), { [name]: on })
    await app.wait(350)
  }
}

async function scanTo(app: App, box: Box, advance: () => Promise<void>) {
  for (let step = 0; step < MOST_STEPS * 4; step++) {
    const lit = await highlight(app)
    if (holds(lit, box) === (await atRowExit(app))) {
      await advance()
      continue
    }
    await press(app, 'Enter')
    if (same(lit, box)) return
    await app.wait(160)
  }
  throw new Error('The scan never reached the target.')
}

export function holds(outer: Box, inner: Box) {
  return (
    outer.x <= inner.x + 1 &&
    outer.y <= inner.y + 1 &&
    outer.x + outer.width >= inner.x + inner.width - 1 &&
    outer.y + outer.height >= inner.y + inner.height - 1
  )
}

export const same = (a: Box, b: Box) => holds(a, b) && holds(b, a)
