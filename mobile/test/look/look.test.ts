import { THEMES } from '@glancewell/core/palette'
import { colord, extend } from 'colord'
import a11y from 'colord/plugins/a11y'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { resources } from '@/lib/i18n'
import { paginate } from '@/lib/utils/paginate'
import { widthInEms, wrapLines } from '@/lib/utils/text-fit'

extend([a11y])

const SURFACES = ['page', 'card', 'function']
const CONTRASTS = [
  ...['ink', 'muted', 'accent'].map((text) => [text, [...SURFACES, 'accent-tint'], 4.5]),
  ['on-accent', ['accent'], 4.5],
  ['alert', [...SURFACES, 'alert-tint'], 4.5],
  ['edge', SURFACES, 3],
]

test.each(Object.entries(THEMES))(
  'in the %s theme text has 4.5:1 contrast, and borders 3:1',
  (_, theme) => {
    for (const [front, grounds, least] of CONTRASTS) {
      for (const ground of grounds) {
        expect(
          colord(theme[front]).contrast(theme[ground]),
          `${front} on ${ground}`
        ).toBeGreaterThanOrEqual(least)
      }
    }
  }
)

const entriesOf = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => entriesOf(child, `${path}/${key}`))

test.each(['es', 'fr', 'de'])(
  '%s has every string with its values, and no English sentence',
  (language) => {
    const shapeOf = (strings) =>
      Object.fromEntries(
        entriesOf(strings).map(([path, text]) => [path, text.match(/(?<={{)\w+/g)?.sort()])
      )
    expect(shapeOf(resources[language])).toStrictEqual(shapeOf(resources.en))

    const english = new Map(entriesOf(resources.en))
    const isSentence = (text) => /\p{L}{2} \p{L}{2}/u.test(text.replace(/{{.*?}}/g, ''))
    expect(
      entriesOf(resources[language]).filter(
        ([path, text]) => isSentence(text) && english.get(path) === text
      )
    ).toEqual([])
  }
)

test('wrapped lines fit their width, and together are the text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'Wim -\n🙂'), maxLength: 60, size: 'max' })
  const holds = fc.property(text, fc.integer({ min: 2, max: 15 }), (whole, ems) => {
    const lines = wrapLines(whole, ems)
    expect(lines.join('')).toBe(whole)
    expect(lines.filter((line) => widthInEms(line.trimEnd()) > ems + 1e-9)).toEqual([])
  })
  fc.assert(holds, { seed: 7 })
})

test('cards fill pages in order, and one too tall has a page to itself', () => {
  expect(paginate([40, 50, 10, 0, 200, 30], 100, 10)).toEqual([0, 0, 1, 1, 2, 3])
})
