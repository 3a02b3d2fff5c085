import { expect, test } from 'vitest'
import { createPointerDriver } from '@/lib/access/drivers/pointer-driver'
import { drive, KEYS, keysOf } from './drive'

const NOWHERE = { x: 300, y: 350 }

function point(settings = {}) {
  const run = drive(createPointerDriver(), { accessMethod: 'headGaze', ...settings })
  run.look(NOWHERE, 100)
  return run
}

test.each([300, 1000, 3000])(
  'a dwell of %i ms fills the ring, then selects once a visit',
  (dwellMs) => {
    const run = point({ dwellMs })
    run.look('a', dwellMs / 2 + 10)
    expect(run.outcome.feedback.progress).toBeCloseTo(0.5)
    run.look('a', dwellMs / 2 - 10)
    expect(run.selected).toBe('')
    run.look('a', 10)
    expect(run.selected).toBe('a')
    run.look('a', 10_000)
    expect(run.selected).toBe('a')
  }
)

test('moving off a target empties its ring', () => {
  const run = point()
  for (const key of 'aba') run.look(key, 900)
  expect(run.selected).toBe('')
})

test('nothing is selected for 500 ms after a selection', () => {
  const run = point({ dwellMs: 300 })
  run.look('a', 310)
  run.look('b', 490)
  expect(run.selected).toBe('a')
  run.look('b', 10)
  expect(run.selected).toBe('ab')
})

test('backspace repeats, a setting makes every key repeat, and nothing else does', () => {
  const run = point()
  run.look('<', 3200)
  expect(run.selected).toBe('<<')
  const repeating = point({ repeatEveryKey: true })
  repeating.look('a', 3200)
  repeating.look('!', 9000)
  expect(repeating.selected).toBe('aa!')
})

test('a gap belongs to the nearest key, which keeps the pointer past its edge', () => {
  const run = point()
  const litAt = (x: number) => (run.look({ x, y: 50 }, 10), run.lit())
  expect([99, 106, 108, 94, 92].map(litAt)).toEqual(['a', 'a', 'b', 'b', 'a'])
})

test('what appears under a resting pointer waits until the pointer has moved', () => {
  const run = point()
  run.look('a', 900)
  run.show(keysOf(['xy']))
  run.look('x', 5000)
  run.look({ x: 55, y: 55 }, 5000)
  expect(run.selected).toBe('')
  run.look({ x: 80, y: 80 }, 1010)
  expect(run.selected).toBe('x')
})

test('a covered key cannot be dwelt on', () => {
  const run = point()
  run.show(KEYS, [KEYS[0].rect])
  run.look(NOWHERE, 10)
  run.look('a', 2000)
  run.look('b', 2000)
  expect(run.selected).toBe('b')
})

test('neither a held pose nor a stalled thread adds to a dwell', () => {
  const run = point()
  run.look('a', 500)
  run.look('a', 300, { live: false })
  run.now += 3000
  run.look('a', 400)
  expect(run.selected).toBe('')
  run.look('a', 200)
  expect(run.selected).toBe('a')
})

test('a face that comes back selects nothing where its pointer lands', () => {
  const run = point()
  run.look('a', 100, { faceLost: true, live: false })
  expect(run.outcome.feedback.cursor).toBeNull()
  run.look('a', 5000)
  expect(run.selected).toBe('')
})

test('a touch mutes the pointer', () => {
  const run = point()
  run.look('a', 900)
  run.send({ type: 'touched' })
  run.look('a', 5000)
  expect(run.selected).toBe('')
})

test('a blink selects the target from before the lids moved, and each blink selects', () => {
  const run = point({ selectGesture: 'blink' })
  const reopenOn = (key) => run.look(key, 10, { gesture: { beganAt: run.now - 300 } })
  run.look('a', 3000)
  run.look('e', 200)
  reopenOn('e')
  run.look('a', 400)
  reopenOn('a')
  expect(run.selected).toBe('a')
  run.look('a', 100)
  reopenOn('a')
  expect(run.selected).toBe('aa')
})

test('looking far away selects nothing, and Re-centre is offered along that edge', () => {
  const run = point()
  run.look({ x: 600, y: 50 }, 2100)
  expect(run.selected).toBe('')
  expect(run.outcome.rescueAt).toEqual({ x: 400, y: 170 })
})

test('looking past a corner does not select Re-centre, but a pointer stuck there can', () => {
  const run = point()
  run.look({ x: 700, y: -200 }, 2100)
  const { x, y } = run.outcome.rescueAt
  const rect = { x: x - 44, y, width: 88, height: 88 }
  run.show([...KEYS, { ...keysOf(['r'])[0], rect, floating: true, catchesStrayPointer: true }])
  for (const aside of [0, 40, -40, 80]) run.look({ x: 700 + aside, y: -200 + aside }, 1500)
  expect(run.selected).toBe('')
  run.look({ x: 580, y: -200 }, 1100)
  expect(run.selected).toBe('r')
})

test('a head that sags slowly across the keys selects nothing more', () => {
  const run = point()
  run.look('d', 1100)
  for (let y = 50; y < 190; y += 0.4) run.look({ x: 350, y }, 100)
  expect([run.selected, run.lit()]).toEqual(['d', '<'])
})

test('Backspace stops repeating after a stare of 10 s, and a move starts it again', () => {
  const run = point()
  run.look('<', 60_000)
  expect(run.selected).toHaveLength(7)
  run.look({ x: 375, y: 150 }, 1100)
  expect(run.selected).toHaveLength(8)
})

test('a face that comes back on a key is told to move, until it does', () => {
  const run = point()
  run.look('a', 100, { faceLost: true, live: false })
  run.look('a', 100)
  expect(run.outcome.hint).toBe('move')
  run.look('b', 10)
  expect(run.outcome.hint).toBeUndefined()
})

test('a deliberate target takes 2 s, however short the dwell', () => {
  const run = point({ dwellMs: 300 })
  run.show([{ ...KEYS[0], deliberate: true }])
  run.look(NOWHERE, 10)
  run.look('a', 1950)
  expect(run.selected).toBe('')
  run.look('a', 100)
  expect(run.selected).toBe('a')
})

test('a blink does not select something risky that has opened under the pointer', () => {
  const run = point({ selectGesture: 'blink' })
  run.look('a', 500)
  run.show(keysOf(['X']))
  const blinkOn = (place) => {
    run.look(place, 600)
    run.look(place, 10, { gesture: { beganAt: run.now - 300 } })
    return run.selected
  }
  expect([blinkOn('X'), blinkOn({ x: 80, y: 80 })]).toEqual(['', 'X'])
})
