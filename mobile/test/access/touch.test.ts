import { expect, test } from 'vitest'
import { createSwipeDriver } from '@/lib/access/drivers/swipe-driver'
import { createTouchDriver } from '@/lib/access/drivers/touch-driver'
import { drive, keysOf } from './drive'

function stroke(run, right: number, down: number) {
  run.finger('down', { x: 200, y: 200 })
  run.finger('up', { x: 200 + right, y: 200 + down })
  return run.lit()
}

test('swipes wrap round and keep their column, and a tap anywhere selects with no lockout', () => {
  const run = drive(createSwipeDriver())
  const moves = [
    [-50, 0],
    [0, 50],
    [0, 50],
    [0, 50],
    [50, 10],
  ]
  expect(moves.map(([right, down]) => stroke(run, right, down)).join('')).toBe('d<!da')
  stroke(run, 3, 3)
  stroke(run, 0, 0)
  expect(run.selected).toBe('aa')
})

test('a stroke short of the set distance neither moves nor selects', () => {
  const run = drive(createSwipeDriver(), { swipeDistance: 100 })
  expect([stroke(run, 90, 0), stroke(run, 100, 0), run.selected]).toEqual(['a', 'b', ''])
})

test('a hold starts again on each key that the finger slides to, and selects once', () => {
  const run = drive(createTouchDriver(), { touchHoldMs: 500 })
  run.finger('down', 'a')
  run.wait(400)
  run.finger('move', 'b')
  run.wait(400)
  expect(run.selected).toBe('')
  run.wait(5000)
  run.finger('up', 'b')
  expect(run.selected).toBe('b')
})

test('what appears under a finger is not selected when it lifts', () => {
  const run = drive(createTouchDriver(), { touchSelectsOnRelease: true })
  run.finger('down', 'a')
  run.show(keysOf(['x']))
  run.finger('up', 'x')
  expect(run.selected).toBe('')
})

test('a resting finger neither blocks swipes nor taps as it lifts', () => {
  const run = drive(createSwipeDriver())
  run.finger('down', 'g', 1)
  expect(stroke(run, 50, 0)).toBe('b')
  run.wait(6000)
  run.finger('up', 'g', 1)
  expect(run.selected).toBe('')
})

test('a finger that bounces at the end of its swipe selects nothing', () => {
  const run = drive(createSwipeDriver())
  stroke(run, 50, 0)
  run.wait(30)
  for (const phase of ['down', 'up']) run.finger(phase, { x: 252, y: 200 })
  expect(run.selected).toBe('')
})

test('a swipe up that stays on the glass goes to Call', () => {
  const run = drive(createSwipeDriver())
  run.show(keysOf(['abcd', 'efgC', 'h']))
  run.finger('down', 'f')
  run.finger('move', 'b')
  run.wait(2100)
  run.finger('up', 'b')
  expect([run.lit(), run.selected]).toEqual(['C', ''])
})

test('the swipe highlight does not start on a risky target', () => {
  const run = drive(createSwipeDriver())
  run.wait(10)
  run.show(keysOf(['Xy']))
  run.wait(10)
  expect(run.lit()).toBe('y')
})

test('a finger that rests on nothing holds up no other, and selects nothing that opens under it', () => {
  const run = drive(createTouchDriver(), { touchHoldMs: 500 })
  run.finger('down', { x: 350, y: 350 }, 1)
  run.finger('down', 'a')
  run.wait(600)
  run.show(keysOf(['', '', '', 'wxyz']))
  run.finger('move', { x: 353, y: 350 }, 1)
  run.wait(600)
  expect(run.selected).toBe('a')
})
