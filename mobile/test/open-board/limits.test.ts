import fc from 'fast-check'
import { expect, test } from 'vitest'
import { countJsonValues } from '@/lib/transfer/archive/contents'
import { refusalOf, zipOf } from '../support/memory-files'
import { board, PNG, read } from './board-files'

const repeated = (item, times) => `[${`${item},`.repeat(times - 1)}${item}]`
const setOf = (boards, contents) =>
  zipOf(Object.fromEntries(Array.from({ length: boards }, (_, at) => [`${at}.obf`, contents])))

// Each is also faulty in a way that parsing or checking would name, had either come first.
test.each([
  ['one board', () => `{"buttons":${repeated('{}', 600_000)}`],
  ['many boards', () => setOf(3, `{"buttons":${repeated('7', 40_000)}}`)],
  ['a grid', () => `{"buttons":[7],"grid":{"order":[${repeated('1', 100_001)}]}}`],
])('too many tiles in %s are refused by counting', async (_, make) => {
  expect(await refusalOf(read(make()))).toContain('100,000 tiles')
})

test('punctuation inside a text is never counted as values', () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\,[]{}aé') })
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (texts) => {
      expect(countJsonValues(Buffer.from(JSON.stringify(texts)))).toBe(texts.length)
    }),
    { seed: 16, numRuns: 200 }
  )
})

function pngStating(width, height) {
  const bytes = Buffer.from(PNG)
  bytes.writeUInt32BE(width, 16)
  bytes.writeUInt32BE(height, 20)
  return `data:image/png;base64,${bytes.toString('base64')}`
}

test('a picture is left out by its stated size, also inside a drawing', async () => {
  const huge = pngStating(20_000, 20_000)
  const drawing = `data:image/svg+xml,${encodeURIComponent(`<svg><image href="${huge}"/></svg>`)}`
  const images = [huge, pngStating(20_000, 1), drawing, pngStating(4032, 3024)].map(
    (data, index) => ({ id: `image ${index}`, data })
  )
  const buttons = images.map(({ id }) => ({ label: id, image_id: id }))
  const { tiles, leftOut } = await read(board('B', buttons, { images }))
  expect(tiles.map(({ picture }) => picture !== null)).toEqual([false, false, false, true])
  expect(leftOut).toMatchObject({ hugePictures: 3, pictures: 0 })
})
