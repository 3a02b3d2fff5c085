import { expect, test } from 'vitest'
import { MODES } from '@/lib/access/mode'
import { SCAN_ORDER } from '@/lib/access/scene'
import { assignKey } from '@/lib/access/switch-keys'
import { drive, KEYS, keysOf } from './drive'

function scan(settings = {}, mode = MODES.switch) {
  const run = drive(mode.createDriver(), { accessMethod: 'switch', ...settings })
  run.wait(100)
  return run
}

const watch = (run, steps: number) =>
  Array.from({ length: steps }, () => (run.wait(1000), run.lit())).join(' ')

test('rows are scanned in a ring, and a row is left after two empty passes', () => {
  const run = scan()
  expect(watch(run, 4)).toBe('efg< ! abcd efg<')
  run.press()
  run.wait(100)
  expect(watch(run, 9)).toBe('f g < efg< e f g < abcd')
  expect(run.selected).toBe('')
})

test('a row of one selects at once, by either key and no other', () => {
  const run = scan()
  run.wait(2000)
  run.press('KeyX')
  expect(run.selected).toBe('')
  run.press('Enter')
  expect(run.selected).toBe('!')
})

test('with two switches nothing moves by itself, and a selection locks out the next for 500 ms', () => {
  const run = scan({ switchCount: 2 })
  for (const key of ['Space', 'Enter', 'Space', 'Enter']) {
    run.wait(60_000)
    run.press(key)
  }
  run.wait(490)
  run.press('Enter')
  expect([run.selected, run.lit()]).toEqual(['f', 'abcd'])
})

test('a short press is ignored, and a long one counts for what was lit when it began', () => {
  const run = scan({ shortestPressMs: 600 })
  run.press('Space', 590)
  expect(run.lit()).toBe('abcd')
  run.press('Space', 610)
  expect(run.lit()).toBe('a')
})

test('a bouncing contact does not select the first item', () => {
  const run = scan()
  run.press('Space', 30)
  run.press()
  expect([run.selected, run.lit()]).toEqual(['', 'a'])
})

test('a slower second press selects the first item, unless repeats are ignored', () => {
  const selected = [0, 500].map((switchRepeatMs) => {
    const run = scan({ switchRepeatMs })
    run.press('Space', 100)
    run.wait(350)
    run.press('Space', 100)
    return run.selected
  })
  expect(selected).toEqual(['a', ''])
})

test.each([
  [300, 260],
  [900, 350],
  [2500, 490],
])('a selecting press of %i ms, and another %i ms after it, select once', (ms, gapMs) => {
  const run = scan()
  run.show(keysOf(['y', 'n']))
  run.wait(1100)
  run.press('Space', ms)
  run.wait(gapMs)
  run.press('Space', 50)
  expect([run.selected, run.lit()]).toEqual(['n', 'y'])
  run.wait(300)
  run.press()
  expect(run.selected).toBe('ny')
})

test('Call, offered by a press that also selected, waits for no lockout', () => {
  const run = scan()
  run.show(keysOf(['y', 'C']))
  run.press('Space', 3100)
  run.wait(250)
  run.press()
  expect(run.selected).toBe('yC')
})

test('the first item can be given a pause', () => {
  expect(watch(scan({ firstItemPauseMs: 2000 }), 4)).toBe('abcd abcd efg< !')
})

test('backspace stays lit for another press', () => {
  const run = scan()
  for (const ms of [1000, 3100, 600]) {
    run.wait(ms)
    run.press()
  }
  run.wait(1100)
  expect([run.selected, run.lit()]).toEqual(['<<', 'abcd'])
})

test('the highlight goes straight to Undo and stays for its 5 s, but a press already coming misses it', () => {
  const run = scan({ scanMs: 400 })
  const [undo] = keysOf(['u'])
  run.show([...KEYS, { ...undo, urgent: true, group: { id: 'notice', order: SCAN_ORDER.notice } }])
  run.wait(200)
  run.press()
  expect(run.selected).toBe('')
  run.wait(4700)
  run.press()
  expect(run.selected).toBe('u')
})

test('on a screen switch a tap on the way to the lock is a press, and a slide is the supporter', () => {
  const run = scan({ switchSource: 'screen' }, MODES.screenSwitch)
  run.finger('down', '!')
  run.finger('up', '!')
  expect([run.selected, run.lit()]).toEqual(['', 'a'])
  run.finger('down', '!')
  run.wait(1010)
  for (let ring = 0; ring < 2; ring++) run.finger('move', run.outcome.slideTo)
  expect(run.selected).toBe('!')
})

test('two switches never share a key', () => {
  const keys = { advanceKey: 'Space', selectKey: 'Enter' }
  expect(assignKey(keys, 'selectKey', 'Space')).toEqual({ advanceKey: 'Enter', selectKey: 'Space' })
})

test.each([1200, 2900])('a press of %i ms over the lock is still a press', (ms) => {
  const run = scan({ switchSource: 'screen' }, MODES.screenSwitch)
  run.finger('down', '!')
  run.wait(ms)
  run.finger('up', '!')
  expect([run.selected, run.lit(), run.outcome.slideTo]).toEqual(['', 'a', undefined])
})

test('no straight stroke from the lock passes both rings in order', () => {
  const run = scan({ switchSource: 'screen' }, MODES.screenSwitch)
  run.show(keysOf(['abcd', '', '', 'e!']))
  run.finger('down', { x: 190, y: 390 })
  run.wait(1100)
  for (let y = 390; y > 0; y -= 10) run.finger('move', { x: 195, y })
  expect(run.selected).toBe('')
})

test.each([5, 150])('a switch that closes again %i ms after a slow press selects nothing', (ms) => {
  const run = scan()
  run.press('Space', 1500)
  run.now += ms
  run.press('Space', 10)
  expect([run.selected, run.lit()]).toEqual(['', 'a'])
})

test('a contact that bounces as it closes still makes a long enough press', () => {
  const run = scan({ shortestPressMs: 300 })
  run.press('Space', 10)
  run.press('Space', 320)
  expect(run.lit()).toBe('a')
})

test('the scan starts to move when two switches become one, and stops when they are two again', () => {
  const run = scan({ switchCount: 2 })
  run.profile.switchCount = 1
  run.wait(1100)
  run.profile.switchCount = 2
  expect(watch(run, 2)).toBe('efg< efg<')
})

test('a row ends with its exit, which selects nothing', () => {
  const run = scan()
  run.wait(1000)
  run.press()
  run.wait(4100)
  expect(run.outcome.feedback.look).toBe('exit')
  run.press()
  expect([run.selected, run.lit(), run.outcome.feedback.look]).toEqual(['', 'abcd', 'scan'])
})

test.each([
  [['X', 'a'], 'a', 'scan'],
  [['Xa'], 'Xa', 'exit'],
])('no highlight starts on the risky target of %j', (rows, lit, look) => {
  const run = scan()
  run.show(keysOf(rows))
  run.wait(600)
  if (rows.length === 1) run.press()
  expect([run.lit(), run.outcome.feedback.look]).toEqual([lit, look])
})

function scanWithCall(settings) {
  const run = scan({ scanMs: 3000, ...settings })
  run.show(keysOf(['abcd', 'efg<', '!C']))
  return run
}

test.each([1, 2])('with %i switches, a press held for 3 s is offered Call', (switchCount) => {
  const run = scanWithCall({ switchCount })
  run.press('Enter', 3100)
  run.wait(2500)
  run.press('Enter')
  expect(run.selected).toBe('C')
})

test.each([
  [2500, 'X'],
  [3100, 'C'],
  [8000, ''],
])('a press of %i ms on a risky target, and another, select "%s"', (ms, selected) => {
  const run = scan({ scanMs: 3000 })
  run.show(keysOf(['aXb', '!C']))
  run.press()
  run.wait(3100)
  run.press('Enter', ms)
  run.wait(600)
  run.press()
  expect(run.selected).toBe(selected)
})

test('someone whose every press is that slow goes on from where they were', () => {
  const run = scanWithCall()
  run.press('Enter', 3500)
  run.wait(3100)
  run.press('Enter', 3500)
  expect(run.selected).toBe('a')
})

test.each([
  [500, 'abcd'],
  [1500, 'C'],
  [4000, 'efg<'],
])('by a face switch, eyes taken as shut for %i ms lead to %s', (ms, lit) => {
  const run = scanWithCall({ switchSource: 'smile' })
  run.look('a', ms, { eyesShut: true })
  run.look('a', 10)
  expect(run.lit()).toBe(lit)
})

test('a resting finger is one press, and holds up no other', () => {
  const run = scan({ switchSource: 'screen' }, MODES.screenSwitch)
  run.finger('down', 'g', 1)
  run.wait(500)
  run.finger('down', 'd')
  run.finger('up', 'd')
  expect(run.selected).toBe('a')
})
