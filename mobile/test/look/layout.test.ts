import fc from 'fast-check'
import { expect, test } from 'vitest'
import { layOutFace } from '@/lib/look/button-face'
import { fitLabel } from '@/lib/look/fit-label'
import { pageGrid } from '@/lib/look/page-grid'
import { layOutSymbol } from '@/lib/look/symbol-face'
import { starterSet } from '@/lib/symbols/starter'
import { screenShape } from '@/lib/theme'

const PHONE = { ...screenShape(360, 640), textScale: 1 }
const TABLET = { ...screenShape(820, 1180), textScale: 1 }
const NARROW = { width: 48, height: 44 }

test('a label is never under 11 pt, and loses no character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'Wmschae '), maxLength: 60, size: 'max' })
  const side = fc.integer({ min: 20, max: 300 })
  const holds = fc.property(text, side, side, (whole, width, height) => {
    const fitted = fitLabel(whole, { width, height }, 20)
    expect(fitted.size).toBeGreaterThanOrEqual(11)
    expect(fitted.text.replaceAll('-\n', '')).toBe(whole)
  })
  fc.assert(holds, { seed: 7 })
})

test.each([
  ['wheelchair', 'wheel-\nchair'],
  ['vorsichtig', 'vor-\nsichtig'],
  ['toilet', 'toilet'],
  ['relay.example.org', 'relay.example.org'],
])('in a narrow box, %j is drawn as %j', (label, drawn) => {
  expect(fitLabel(label, NARROW, 13).text).toBe(drawn)
})

test.each(['en', 'es', 'fr', 'de'])(
  'each starter label in %s fits a medium tile of the smallest phone',
  (language) => {
    const cut = starterSet(language).tiles.filter(({ label, picture }) => {
      const { text } = layOutSymbol(label, picture !== null, { width: 83, height: 58 }, PHONE)
      return !text.fits
    })
    expect(cut.map(({ label }) => label)).toEqual([])
  }
)

test('equal buttons put their icons in the same place, and a large one has larger words', () => {
  const sizes = { target: 48, icon: 18, text: 15, caption: 13 }
  const stackedAt = (width) =>
    ['Back', 'Previous'].map((label) => layOutFace(label, { width, height: 46 }, sizes).stacked)
  expect(stackedAt(70)).toEqual([true, true])
  expect(stackedAt(110)).toEqual([false, false])
  expect(layOutFace('Head up', { width: 180, height: 46 }, sizes).size).toBe(15)
  expect(layOutFace('Head up', { width: 180, height: 200 }, sizes).size).toBeGreaterThan(20)
})

test('steady cells are the same however many there are, and a few filling ones grow', () => {
  const grid = (count, sizing) =>
    pageGrid(
      { width: 796, height: 700 },
      { count, cell: { width: 160, height: 68 }, sizing },
      TABLET
    )
  for (let count = 2; count < 60; count++) expect(grid(count, 'steady')).toEqual(grid(1, 'steady'))
  expect(grid(4, 'filling').size.height).toBeGreaterThan(2 * grid(59, 'filling').size.height)
  expect(grid(4, 'filling').places).toBeGreaterThanOrEqual(4)
})
