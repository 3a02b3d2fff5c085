import { expect, test } from 'vitest'
import { withNames } from '@/lib/prediction/names'

const NAMES = ['Bedside light', 'Fan', 'Lámpara', 'Kitchen light', 'Kitchen']
const results = (before: string) => withNames([], before, NAMES).map((one) => one.before)

test.each([
  ['turn on the be', ['turn on the Bedside light ']],
  ['lam', ['Lámpara ']],
  ['dim li', ['dim Bedside light ', 'dim Kitchen light ']],
  ['kitchen ', ['kitchen light ']],
  ['', ['Bedside light ', 'Fan ']],
  ['fan ', []],
  ['wea', []],
])('"%s" is offered %j', (before, expected) => {
  expect(results(before)).toEqual(expected)
})

test('a name takes the place of the least likely word, and is never shown twice', () => {
  const row = ['kind', 'kit', 'kitchen', 'kid', 'king', 'kiss'].map((label) => ({
    label,
    before: `${label} `,
    probability: label === 'kit' ? 0.02 : label === 'kitchen' ? 0.01 : 0.1,
  }))
  const labels = withNames(row, 'ki', NAMES).map(({ label }) => label)
  expect(labels).toEqual(['kind', 'Kitchen light', 'kitchen', 'kid', 'king', 'kiss'])
})
