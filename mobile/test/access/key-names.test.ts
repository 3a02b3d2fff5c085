import { expect, test } from 'vitest'
import { keyName } from '@/lib/device/key-names'

test.each([
  ['Space', 44, 62],
  ['Enter', 40, 66],
  ['Tab', 43, 61],
  ['KeyZ', 29, 54],
  ['Digit0', 39, 7],
  ['Digit3', 32, 10],
  ['ArrowUp', 82, 19],
  ['ArrowRight', 79, 22],
  ['F12', 69, 142],
  ['Backslash', 49, 73],
  ['Slash', 56, 76],
  ['MetaRight', 231, 118],
])('a switch stored as %s is found on iOS and on Android', (name, ios, android) => {
  expect([keyName('ios', ios), keyName('android', android)]).toEqual([name, name])
})

test('a switch that sends Volume Up keeps the number that it was stored under', () => {
  expect(keyName('android', 24)).toBe('24')
})
