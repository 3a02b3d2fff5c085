import type { Driver, Outcome } from '@/lib/access/drivers/driver'
import { centreOf } from '@/lib/access/geometry'
import { buildScene, SCAN_ORDER } from '@/lib/access/scene'
import { DEFAULT_PROFILE, type Profile } from '@/lib/profile'

export const SIZE = { width: 400, height: 400 }

const GROUP = { id: 'keys', order: SCAN_ORDER.content }
const FRAME_MS = 10

/** Keys of 96 px with gaps of 4. Each is named by its character, "<" repeats, "X" is risky and "C" calls. */
export function keysOf(rows: string[]) {
  return rows.flatMap((row, line) =>
    [...row].map((id, column) => ({
      id,
      label: id,
      group: GROUP,
      isKey: !'!XC'.includes(id),
      repeats: id === '<',
      supporterHold: id === '!',
      risky: id === 'X',
      shortcut: id === 'C' ? 'call' : undefined,
      rect: { x: column * 100 + 2, y: line * 100 + 2, width: 96, height: 96 },
    }))
  )
}

export const KEYS = keysOf(['abcd', 'efg<', '!'])

/** Runs a driver on a clock of the test's own. */
export function drive(driver: Driver, settings: Partial<Profile> = {}) {
  const profile = { ...DEFAULT_PROFILE, ...settings }
  const run = {
    now: 0,
    profile,
    scene: buildScene(SIZE, KEYS),
    selected: '',
    outcome: undefined as Outcome,
    placeOf: (where) =>
      typeof where === 'string' ? centreOf(run.scene.byId.get(where).rect) : where,
    lit: () => run.outcome.feedback.lit.map(({ id }) => id).join(''),
    show: (targets, covers = []) => void (run.scene = buildScene(SIZE, targets, covers)),
    send(event) {
      run.outcome = driver({ ...event, at: run.now }, run.scene, profile)
      run.selected += run.outcome.selection?.id ?? ''
    },
    repeat(event, ms: number) {
      for (const end = run.now + ms; run.now < end; run.now += FRAME_MS) run.send(event)
    },
    wait: (ms: number) => run.repeat({ type: 'tick' }, ms),
    look(where, ms: number, sample = {}) {
      const { x, y } = run.placeOf(where)
      const point = { x: x / SIZE.width, y: y / SIZE.height }
      run.repeat({ type: 'face', point, live: true, faceLost: false, gesture: null, ...sample }, ms)
    },
    press(key = 'Space', ms = 0) {
      run.send({ type: 'key', key, down: true })
      run.wait(ms)
      run.send({ type: 'key', key, down: false })
    },
    finger: (phase, where, finger = 0) =>
      run.send({ type: 'finger', finger, phase, point: run.placeOf(where) }),
  }
  return run
}
