import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createRegistry, SCREEN_LAYER } from '@/lib/access/registry'
import { pressKey, traitsOf } from '@/lib/keyboard/keyboard'
import { editMessage, messageOf } from '@/lib/message/message'
import { DEFAULT_PROFILE } from '@/lib/profile'
import { createHeldKey } from '@/lib/runtime/held-key'
import { createLifetime } from '@/lib/runtime/lifetime'
import { KEYS, SIZE } from './drive'

const LENGTH = 100
const SPECS = {
  a: { kind: 'character', text: 'a', width: 1 },
  '<': { kind: 'edit', name: 'backspace', width: 1 },
} as const

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function keyboard(settings = {}) {
  const registry = createRegistry()
  let message = messageOf('x'.repeat(LENGTH))
  const edit = (change) => void (message = editMessage(message, change))
  for (const [id, spec] of Object.entries(SPECS)) {
    const { rect, group } = KEYS.find((key) => key.id === id)
    registry.register(id, {
      ...{ group, layer: SCREEN_LAYER, measure: () => rect },
      traits: { ...traitsOf(spec), label: id },
      select: (_, touch) => edit(pressKey({ page: 'letters' }, spec, undefined, touch).edit),
    })
  }
  const held = createHeldKey({
    timer: createLifetime().createTimer(),
    registry,
    measure: () => registry.measure(SIZE, SCREEN_LAYER),
    profile: () => ({ ...DEFAULT_PROFILE, ...settings }),
    skill: { touchesMs: [] },
    onLearned() {},
  })
  const deleted = () => LENGTH - message.text.length
  function hold(id: string, ms: number) {
    held.press(id, { landedAt: performance.now(), finger: 0, point: { x: 0, y: 0 } })
    vi.advanceTimersByTime(ms)
    return deleted()
  }
  return { ...held, edit, deleted, hold }
}

test('a held Backspace starts slowly and speeds up, and one Undo takes back one run', () => {
  expect([650, 1000, 2000, 4000].map((ms) => keyboard().hold('<', ms))).toEqual([0, 2, 9, 29])
  const keys = keyboard()
  for (let run = 0; run < 2; run++) {
    keys.hold('<', 2000)
    keys.lift()
  }
  vi.advanceTimersByTime(10_000)
  expect(keys.deleted()).toBe(18)
  keys.edit({ type: 'undo' })
  expect(keys.deleted()).toBe(9)
})

test('someone who has pressed a letter slowly must hold for longer', () => {
  const keys = keyboard()
  keys.hold('a', 1400)
  keys.lift()
  expect(keys.hold('<', 2600)).toBe(0)
  keys.lift()
  expect(keys.hold('<', 3300)).toBe(3)
})

test('for someone whose every press is very slow, nothing repeats', () => {
  const keys = keyboard()
  keys.hold('a', 3500)
  keys.lift()
  expect(keys.hold('<', 4500)).toBe(0)
})

test.each([
  ['lies there for 5 s', () => vi.advanceTimersByTime(3000)],
  ['outlasts another selection', (keys) => keys.interrupt()],
])('what a hand deleted comes back if it %s', (_, rest) => {
  const keys = keyboard()
  expect(keys.hold('<', 2000)).toBe(9)
  rest(keys)
  expect(keys.deleted()).toBe(0)
})

test('a resting hand that found nothing to delete undoes nothing else', () => {
  const keys = keyboard()
  keys.edit({ type: 'clear' })
  expect(keys.hold('<', 9000)).toBe(LENGTH)
})

test.each([
  [{ touchRepeatMs: 1000 }, 3],
  [{ touchHoldMs: 1500 }, 2],
  [{ accessMethod: 'switch' }, 0],
])('with %o a hold of 3 s repeats %i times', (settings, times) => {
  expect(keyboard(settings).hold('<', 3000)).toBe(times)
})

test('a tremor keeps the run going, and a finger that is dragged away ends it', () => {
  const keys = keyboard()
  keys.hold('<', 500)
  for (const x of [20, 60]) {
    keys.follow({ type: 'finger', finger: 0, phase: 'move', point: { x, y: 0 } })
    vi.advanceTimersByTime(500)
    expect(keys.deleted()).toBe(2)
  }
})
