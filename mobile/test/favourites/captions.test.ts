import fc from 'fast-check'
import { expect, test } from 'vitest'
import { captionOf, shortCaptionOf } from '@/lib/favourites/caption'
import { draftOf } from '@/lib/favourites/phrase'
import { abridge } from '@/lib/message/abridge'

const WANT =
  'If my breathing gets much worse in the night I want to be taken to the hospital at once'
const REFUSE = WANT.replace('I want', 'I do not want')
const tilesFor = (phrases) => phrases.map((phrase) => shortCaptionOf(phrase, phrases))

test('two long phrases show where they differ, under automatic labels or one name', () => {
  const phrases = [WANT, REFUSE].map(draftOf)
  const named = phrases.map((phrase) => ({ ...phrase, label: 'Night' }))
  const difference = [expect.stringContaining('I want'), expect.stringContaining('do not want')]
  expect(tilesFor(phrases)).toEqual(difference)
  expect(tilesFor(named)).toEqual(difference)
  expect(named.map((phrase) => captionOf(phrase, named).detail)).toEqual(difference)
})

test.each([
  [REFUSE, 'do not want'],
  ['Si por la noche respiro mucho peor no quiero que me lleven al hospital', 'no quiero'],
  ['Si je respire moins bien cette nuit je ne veux pas être emmené à l’hôpital', 'ne veux pas'],
  ['Wenn ich nachts schlechter atme, will ich nicht ins Krankenhaus gebracht werden', 'nicht ins'],
  ['When the pain comes back please give me 2.5 mg of the medicine in the red box', '2.5 mg'],
])('"%s" shows "%s" even with no twin', (text, telling) => {
  for (const label of [abridge(text), ...tilesFor([draftOf(text)])]) {
    expect(label).toContain(telling)
    expect(label.length).toBeLessThanOrEqual(56)
  }
})

test('a capital or a comma does not hide a later difference', () => {
  const phrases = [WANT, WANT.replace('If my', 'if, my').replace('hospital', 'hospice')]
  expect(tilesFor(phrases.map(draftOf))).toEqual([
    expect.stringContaining('hospital'),
    expect.stringContaining('hospice'),
  ])
})

test('phrases that differ in any words never share a tile', () => {
  const words = WANT.split(' ')
  const variant = fc
    .array(fc.tuple(fc.nat(words.length - 1), fc.constantFrom('left', 'right')), { maxLength: 2 })
    .map((swaps) => words.map((word, at) => new Map(swaps).get(at) ?? word).join(' '))
  const holds = fc.property(fc.uniqueArray(variant, { maxLength: 6 }), (texts) => {
    expect(new Set(tilesFor(texts.map(draftOf))).size).toBe(texts.length)
  })
  fc.assert(holds, { seed: 16, numRuns: 200 })
})
