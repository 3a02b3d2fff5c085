import fc from 'fast-check'
import { expect, test } from 'vitest'
import { type Edit, editMessage, type Message, messageOf } from '@/lib/message/message'
import { messageStore } from '@/lib/stores/message'
import { illustrate } from '@/lib/symbols/illustrate'
import { starterSet } from '@/lib/symbols/starter'
import { allTiles, buildVocabulary } from '@/lib/symbols/vocabulary'
import { createTestDevice } from '../support/test-app'

const { vocabulary } = buildVocabulary(starterSet('en'), { pages: [], tiles: [] })
const tiles = allTiles(vocabulary).filter(({ spokenText }) => spokenText !== '')
const saying = (text: string) => tiles.filter(({ spokenText }) => spokenText === text)
const choose = ({ id, spokenText }): Edit => ({ type: 'words', text: spokenText, tileId: id })
const after = (...edits: Edit[]) => edits.reduce(editMessage, messageOf(''))
const shown = (message: Message) =>
  illustrate(message, vocabulary).map(({ text, picture }) => [text, picture])
const deleteLast = (message: Message) =>
  editMessage(message, { type: 'deleteFrom', index: illustrate(message, vocabulary).at(-1)!.start })

const [[I], [FEEL]] = [saying('I'), saying('feel')]
const I_THEN_FEEL = [
  ['I', I.picture],
  ['feel', FEEL.picture],
]

test('two tiles stay two although a third says both, through Delete and Undo', () => {
  expect(shown(messageOf('I feel'))).toHaveLength(1)
  const deleted = deleteLast(after(choose(I), choose(FEEL)))
  expect(deleted.text).toBe('I ')
  expect(shown(editMessage(deleted, { type: 'undo' }))).toEqual(I_THEN_FEEL)
})

test('two suggestions stay two as well', () => {
  const picked = after({ type: 'complete', before: 'I ' }, { type: 'complete', before: 'I feel ' })
  expect(deleteLast(picked).text).toBe('I ')
})

test('one word chosen from two tiles shows both pictures, and keeps them past punctuation', () => {
  const own = { ...FEEL, id: 'own', row: FEEL.row + 10, picture: 'photo:own' }
  const withOwn = buildVocabulary(starterSet('en'), { pages: [], tiles: [own] }).vocabulary
  const message = after(choose(FEEL), choose(own), { type: 'type', text: '?' })
  expect(illustrate(message, withOwn)).toMatchObject([
    { text: 'feel', picture: FEEL.picture },
    { text: 'feel?', picture: own.picture },
  ])
})

test("a tile's word that is typed into another word is no longer that tile", () => {
  expect(after(choose(I), { type: 'backspace' }, { type: 'type', text: 't' }).spans).toEqual([])
})

test.each(["'t", '’t', '-do'])(
  '"can" with %s typed onto it loses the picture of "can"',
  (ending) => {
    const [can] = saying('can')
    const typed = [...ending].map((text): Edit => ({ type: 'type', text }))
    const [[, picture]] = shown(after(choose(can), { type: 'backspace' }, ...typed))
    expect(picture).not.toBe(can.picture)
  }
)

test('Delete takes a question mark that was chosen as a tile, and leaves the word before it', () => {
  const asked = after(choose(I), choose(FEEL), choose({ id: 'mark', spokenText: '?' }))
  expect(deleteLast(asked).text).toBe('I feel ')
})

test('a new message keeps no tile of the one that was spoken', () => {
  expect(after(choose(I), { type: 'finish' }, { type: 'type', text: 'I' }).spans).toEqual([])
})

test('after any edits, each span lies over the words of its tile, in order', () => {
  const anyEdit = fc.oneof(
    fc.constantFrom(...tiles).map(choose),
    fc.constantFrom('a', ' ', '.', '🙂').map((text) => ({ type: 'type', text })),
    fc.constantFrom('left', 'wordLeft', 'start', 'end').map((to) => ({ type: 'move', to })),
    fc.constantFrom('backspace', 'deleteWord', 'undo', 'finish').map((type) => ({ type }))
  )
  const holds = fc.property(fc.array(anyEdit, { maxLength: 30, size: 'max' }), (edits) => {
    const { text, spans } = after(...edits)
    spans.forEach(({ start, end, tileId }, index) => {
      expect(text.slice(start, end)).toBe(tiles.find(({ id }) => id === tileId)!.spokenText)
      expect(start).toBeGreaterThanOrEqual(spans[index - 1]?.end ?? 0)
    })
  })
  fc.assert(holds, { seed: 13, numRuns: 500 })
})

test('a tile put in front moves the others along, and a restart keeps them all', async () => {
  const device = await createTestDevice()
  const { edit } = messageStore(await device.launch()).getState()
  for (const step of [choose(FEEL), { type: 'move', to: 'start' }, choose(I)]) edit(step)
  expect(shown(messageStore(await device.launch()).getState().message)).toEqual(I_THEN_FEEL)
})
