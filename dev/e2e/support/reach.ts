import type { CDPSession, Page } from '@playwright/test'
import type { App } from './app'
import { METHODS } from './methods'
import { unreachableByEyes } from './reach-by-eyes'

const INTERACTIVE_ROLES = [
  'button',
  'tab',
  'radio',
  'switch',
  'checkbox',
  'link',
  'textbox',
  'slider',
]

/** A traced letter is passed through, and selected only after Spell. */
const PLAINLY = { switchSource: 'keys', pointerSource: 'head', traceWords: false }

const sessions = new WeakMap<Page, CDPSession>()

/** What Chromium itself tells a screen reader can be worked. Our registry has no part in it. */
export async function listControls(page: Page) {
  // Detaching a session would also end the page's offline emulation, so one serves throughout.
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page))
  const session = sessions.get(page)
  const { nodes } = await session.send('Accessibility.getFullAXTree')
  const interactive = nodes.filter(({ ignored, role, properties = [] }) => {
    const is = (state: string) =>
      properties.some(({ name, value }) => name === state && value.value)
    if (ignored || role.value === 'RootWebArea' || is('disabled')) return false
    return is('focusable') || INTERACTIVE_ROLES.includes(role.value)
  })
  return Promise.all(
    interactive.map(async ({ name, backendDOMNodeId }) => {
      const { model } = await session.send('DOM.getBoxModel', { backendNodeId: backendDOMNodeId })
      const [left, top, right, , , bottom] = model.border
      return {
        name: name?.value || 'a control with no name',
        x: (left + right) / 2,
        y: (top + bottom) / 2,
      }
    })
  )
}

/** Needs a paused clock. Leaves the screen and the settings as they were. */
export async function unreachableControls({ page }: App) {
  const original = await page.evaluate(() => glancewell.profile().profile)
  await page.evaluate(() => glancewell.accessStore.getState().setSupporterTouching(false))
  const adopt = async (profile) => {
    await page.evaluate((next) => glancewell.profileStore.setState({ profile: next }), profile)
    await page.clock.runFor(20)
  }
  const missed = await unreachableByEyes(page, await listControls(page))
  for (const method of ['dwell', 'oneSwitch', 'twoSwitches', 'swipe']) {
    await adopt({ ...original, accessMethod: 'touch' })
    await adopt({ ...original, ...PLAINLY, ...METHODS[method] })
    const controls = await listControls(page)
    if (controls.length === 0) missed.push(`${method}: the screen has no controls`)
    const names = await page.evaluate(selectEach, { method, controls })
    missed.push(...names.map((name) => `${method} cannot reach "${name}"`))
  }
  await adopt(original)
  return missed
}

/**
 * Runs in the page, on a clock of its own. It works towards each control as that method's user
 * would, and notes the selection in place of carrying it out.
 */
function selectEach({ method, controls }) {
  const store = glancewell.accessStore
  const { send, select, onFeedback, registry } = store.getState()
  const { dwellMs, scanMs, advanceKey, selectKey } = glancewell.profile().profile
  const { noDepthCamera, permissionDenied } = glancewell.face.switches.getState()
  if (method === 'dwell' && (noDepthCamera || permissionDenied)) return []

  const realNow = performance.now
  let now = performance.now()
  let lit = []
  let selected
  performance.now = () => now
  store.setState({ select: (id) => (selected ??= registry.get(id).measure()) })
  const stopWatching = onFeedback(
    (feedback) => (lit = feedback.look === 'exit' ? [] : feedback.lit.map(({ rect }) => rect))
  )

  const offBy = (rect, { x, y }) => ({
    x: x - rect.x - rect.width / 2,
    y: y - rect.y - rect.height / 2,
  })
  const isAt = (rect, control) => Math.hypot(...Object.values(offBy(rect, control))) < 2
  const wait = (ms) => send({ type: 'tick', at: (now += ms) })
  function look({ x, y }, ms) {
    const point = { x: x / innerWidth, y: y / innerHeight }
    for (const until = now + ms; now < until; now += 100) {
      send({ type: 'face', point, live: true, faceLost: false, gesture: null })
    }
  }
  function press(code) {
    for (const type of ['keydown', 'keyup']) {
      document.body.dispatchEvent(new KeyboardEvent(type, { code, key: code, bubbles: true }))
    }
  }
  function stroke(right, down) {
    const surface = document.elementFromPoint(180, 200)
    for (const [type, length] of [
      ['mousedown', 0],
      ['mouseup', 170],
    ]) {
      const place = { clientX: 180 + right * length, clientY: 200 + down * length }
      surface.dispatchEvent(
        new MouseEvent(type, { ...place, buttons: Number(!length), bubbles: true })
      )
    }
  }
  function scan(control, advance) {
    wait(200)
    if (lit.some((rect) => isAt(rect, control))) press(selectKey)
    else advance()
  }

  const stepTowards = {
    dwell(control) {
      look({ x: control.x, y: control.y + innerHeight }, 200)
      for (let ms = 0; ms < dwellMs + 2300 && !selected; ms += 100) look(control, 100)
    },
    oneSwitch: (control) => scan(control, () => wait(scanMs - 200)),
    twoSwitches: (control) => scan(control, () => press(advanceKey)),
    swipe(control) {
      if (lit.length === 0) return stroke(1, 0)
      if (isAt(lit[0], control)) return stroke(0, 0)
      const start = lit[0]
      do stroke(1, 0)
      while (lit[0] !== start && !isAt(lit[0], control))
      if (lit[0] === start) stroke(0, 1)
    },
  }[method]

  try {
    return controls
      .filter((control) => {
        selected = undefined
        wait(600)
        for (let step = 0; step < 100 && !selected; step++) stepTowards(control)
        return !selected || !isAt(selected, control)
      })
      .map(({ name }) => name)
  } finally {
    stopWatching()
    store.setState({ select })
    performance.now = realNow
  }
}
