import type { App } from './app'
import { lookAt } from './methods'

export const EYES = { accessMethod: 'headGaze', pointerSource: 'eyes' } as const

const MOST_LOOKS = 40
const EDGE = 12

/** Runs in the page. The zone that shows this label, or else the one that leads through the menu. */
function zoneTowards(label: string) {
  const { page } = glancewell.face.zones()
  const holds = (choice) => choice && (choice.label === label || choice.members?.some(holds))
  const zone = page.findIndex(holds)
  return zone < 0 ? { zone: page.length - 1 } : { zone, final: page[zone].label === label }
}

const isAsked = ({ page }: App) =>
  page.evaluate(() =>
    glancewell.face.zones().page.some((choice) => choice?.key.startsWith('check'))
  )

/** One look from the middle to a card's arrow, on a paused clock. Tells whether it selected. */
export async function lookAtZone(app: App, zone: number) {
  await lookAtMiddle(app)
  return (await lookAtArrow(app, zone)) !== undefined
}

async function lookAtMiddle(app: App) {
  const { width, height } = app.page.viewportSize()
  await lookAt(app, { x: width / 2, y: height / 2 })
  await app.wait(400)
}

/** Gives the zone that was selected, which for poorly read eyes may be another. */
async function lookAtArrow(app: App, zone: number) {
  const { width, height } = app.page.viewportSize()
  const card = await app.page.getByTestId(`zone-${zone}`).boundingBox()
  const [x, y] = [card.x + card.width / 2, card.y + card.height / 2]
  const toEdge = (at: number, side: number) => (at < side / 2 ? EDGE : side - EDGE)
  await app.page.evaluate(() => {
    let lit: number | undefined
    window.stopWatchingZones?.()
    window.stopWatchingZones = glancewell.accessStore
      .getState()
      .onFeedback(({ gaze }) => (lit = gaze?.zone))
    window.selectedZone = undefined
    glancewell.app.services.playSound = (name) => {
      if (name === 'select') window.selectedZone ??= lit
    }
  })
  await lookAt(app, height > width ? { x, y: toEdge(y, height) } : { x: toEdge(x, width), y })
  for (const ms of [1300, 1000, 1000]) {
    await app.wait(ms)
    const selected = await app.page.evaluate(() => window.selectedZone)
    if (selected !== undefined) return selected
  }
}

/** Chooses each label by eye, from wherever it is in the groups or the menu, and confirms if asked. */
export async function chooseByEye(app: App, ...labels: string[]) {
  for (const label of labels) {
    for (let looks = 0, done = false; !done; looks++) {
      if (looks === MOST_LOOKS) throw new Error(`The eyes never reached "${label}".`)
      // The cards are read from the middle, once the last selection has dealt them anew.
      await lookAtMiddle(app)
      const { zone, final } = await app.page.evaluate(zoneTowards, label)
      done = (await lookAtArrow(app, zone)) === zone && final && !(await isAsked(app))
    }
  }
}

/** The same by a supporter's finger on the cards, which is never asked to confirm. */
export async function chooseByCard({ page }: App, ...labels: string[]) {
  for (const label of labels) {
    for (let taps = 0, done = false; !done; taps++) {
      if (taps === MOST_LOOKS) throw new Error(`No card ever showed "${label}".`)
      const { zone, final } = await page.evaluate(zoneTowards, label)
      await page.getByTestId(`zone-${zone}`).evaluate((card: HTMLElement) => card.click())
      done = final
    }
  }
}
