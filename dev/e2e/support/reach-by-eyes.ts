import type { Page } from '@playwright/test'
import { directionsOf } from '@/lib/eyes/zones'

const COUNTS = [4, 2]

/** The controls that eyes cannot select with four zones, and with two. */
export function unreachableByEyes(page: Page, controls: unknown[]) {
  const directions = Object.fromEntries(
    COUNTS.map((count) => [count, directionsOf(count, page.viewportSize())])
  )
  return page.evaluate(lookForEach, { controls, directions, counts: COUNTS })
}

/**
 * Runs in the page, on a clock of its own, and notes each selection in place of carrying it out.
 * The settings are back before React can draw, which is what keeps it quick.
 */
function lookForEach({ controls, directions, counts }) {
  const { accessStore, profileStore, face } = glancewell
  const { noDepthCamera, permissionDenied } = face.switches.getState()
  if (noDepthCamera || permissionDenied) return []

  const { send, select, registry, measure } = accessStore.getState()
  const { profile } = profileStore.getState()
  const real = { now: performance.now, measure: registry.measure }
  const scene = measure()
  let now = performance.now()
  let selected

  const isAt = ({ x, y, width, height }, control) =>
    Math.hypot(control.x - x - width / 2, control.y - y - height / 2) < 2
  const cards = [...document.querySelectorAll('button[data-testid^=zone-]')]
  const isCard = (control) => cards.some((card) => isAt(card.getBoundingClientRect(), control))

  function look({ x, y }) {
    const head = { yaw: 0, pitch: 0, roll: 0, x: 0, y: 0, z: 50 }
    const sample = { angles: { x: 11 * x, y: 8.5 * y }, face: head, cameraSide: { x: 0, y: 0 } }
    now += 200
    send({ type: 'face', point: null, faceLost: false, gesture: null, eyes: sample })
  }

  function stepTowards(control) {
    const zoneWith = (wish) => {
      const holds = (choice) => choice && (wish(choice) || choice.members?.some(holds))
      return face.zones().page.findIndex(holds)
    }
    look({ x: 0, y: 0 })
    look({ x: 0, y: 0 })
    const view = face.zones()
    const zone = [
      zoneWith(({ effect }) => effect?.target && isAt(effect.target.rect, control)),
      zoneWith(({ key }) => ['screen', 'leave', 'carryOn'].includes(key)),
      view.page.length - 1,
    ].find((found) => found >= 0)
    for (let frame = 0; frame < 14 && face.zones() === view; frame++) {
      look(directions[view.page.length][zone])
    }
  }

  performance.now = () => now
  registry.measure = () => scene
  accessStore.setState({ select: (id) => (selected ??= scene.byId.get(id).rect) })
  try {
    return counts.flatMap((eyeZones) => {
      const method = { accessMethod: 'headGaze', pointerSource: 'eyes', selectGesture: 'dwell' }
      const quiet = { eyeSounds: false, offerZones: false, dwellMs: 300 }
      profileStore.setState({ profile: { ...profile, ...method, ...quiet, eyeZones } })
      return controls
        .filter((control) => !isCard(control))
        .filter((control) => {
          selected = undefined
          for (let step = 0; step < 60 && !selected; step++) stepTowards(control)
          // After a search in vain, waiting closes the menu.
          if (!selected) now += 60_000
          return !selected || !isAt(selected, control)
        })
        .map(({ name }) => `eyes with ${eyeZones} zones cannot reach "${name}"`)
    })
  } finally {
    profileStore.setState({ profile: { ...profile, accessMethod: 'touch' } })
    accessStore.setState({ select })
    registry.measure = real.measure
    performance.now = real.now
    profileStore.setState({ profile })
  }
}
