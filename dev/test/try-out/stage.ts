import { vi } from 'vitest'
import { NO_FEEDBACK } from '@/lib/access/drivers/driver'
import { centreOf } from '@/lib/access/geometry'
import { SCREEN_LAYER } from '@/lib/access/registry'
import { SCAN_ORDER } from '@/lib/access/scene'
import { DEFAULT_PROFILE, type Profile } from '@/lib/profile'
import { accessStore } from '@/lib/stores/access'
import { profileStore } from '@/lib/stores/profile'
import { trackingStore } from '@/lib/stores/tracking'
import { tryOutStore } from '@/lib/stores/try-out'
import type { Face, FaceFrame } from '@/lib/tracking/face-frame'
import { EDGE_PLACES, GRID_PLACES, hasGrid } from '@/lib/try-out/course'
import { NO_STAR, STAR } from '@/lib/try-out/meter'
import { createEmitter } from '@/lib/utils/emitter'
import { createTestDevice } from '@/test/support/test-app'

export const SIZE = { width: 390, height: 844 }
const SITTING_DOWN_MS = 4000

export type Stage = Awaited<ReturnType<typeof createStage>>

/** Someone's acts, and the milliseconds between them. */
export type Person = (stage: Stage, random: () => number) => Iterable<number>

/** The whole app but React, on fake timers. Plain rectangles stand in for the try-out's keys. */
export async function createStage() {
  const frames = createEmitter<FaceFrame>()
  const device = await createTestDevice({ models: { read: () => new Promise(() => {}) } })
  Object.assign(device.services.face, {
    checkSupport: async () => 'supported',
    checkPermission: async () => 'granted',
    onFrame: frames.on,
  })
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] })
  const app = await device.launch()
  const [access, settings, tryOut] = [
    accessStore(app).getState,
    profileStore(app).getState,
    tryOutStore(app).getState,
  ]
  let feedback = NO_FEEDBACK
  let drawn: (() => void)[] = []

  access().resize(SIZE)
  access().onFeedback((shown) => (feedback = shown))
  tryOutStore(app).subscribe(({ course, attempts, findings }, before) => {
    if (attempts === before.attempts) return
    drawn.forEach((remove) => remove())
    const keys = !course || findings ? [] : (hasGrid(course) ? grid : edge)(attempts.length)
    drawn = [...keys, ...OTHER_KEYS].map(({ id, rect, meaning }) =>
      access().registry.register(id, {
        traits: { label: meaning ?? id, meaning },
        group: { id: 'keys', order: SCAN_ORDER.content, oneByOne: true },
        layer: SCREEN_LAYER,
        measure: () => rect,
        select() {},
        hold() {},
      })
    )
    access().send({ type: 'tick' })
  })

  const stage = {
    app,
    device,
    settings,
    tryOut,
    send: access().send,
    starNumber: () => tryOut().attempts.length,
    star() {
      const { targets } = access().measure()
      return centreOf((targets.find(({ meaning }) => meaning === STAR) ?? OTHER_KEYS[0]).rect)
    },
    lit: () => feedback.lit.at(0),
    show: (face: Face) => frames.emit({ at: performance.now(), face, light: null }),
    /** One whole try-out. It stops short only after ten minutes. */
    run(method: Partial<Profile>, person: Person, random: () => number) {
      settings().update({ ...DEFAULT_PROFILE, ...method })
      settings().confirmAccess()
      trackingStore(app).getState().recentre()
      tryOut().close()
      let ms = -SITTING_DOWN_MS
      for (const wait of person(stage, random)) {
        vi.advanceTimersByTime(Math.max(1, Math.round(wait)))
        ms += wait
        if (ms >= 0 && !tryOut().course) tryOut().start()
        if (tryOut().findings || ms > 600_000) break
      }
      return { ...tryOut().findings, seconds: ms / 1000 }
    },
  }
  return stage
}

const OTHER_KEYS = [
  { id: 'skip', rect: { x: 8, y: 790, width: 112, height: 48 } },
  { id: 'header', rect: { x: 124, y: 790, width: 40, height: 48 } },
]

function edge(index: number) {
  const { x, y } = EDGE_PLACES[index]
  const rect = { x: 8 + x * 318, y: 6 + y * 776, width: 56, height: 56 }
  return [{ id: 'star', meaning: STAR, rect }]
}

function grid(index: number) {
  return Array.from({ length: 9 }, (_, place) => ({
    id: `key ${place}`,
    meaning: place === GRID_PLACES[index] ? STAR : NO_STAR,
    rect: {
      x: 8 + (place % 3) * 126,
      y: 122 + Math.floor(place / 3) * 222,
      width: 120,
      height: 216,
    },
  }))
}
