import fc from 'fast-check'
import { expect, test } from 'vitest'
import { type Edit, editMessage, messageOf } from '@/lib/message/message'
import { splitForSpeech } from '@/lib/speech/segments'

const SEEDED = { seed: 7 }
const FINISH = { type: 'finish' } as const

const typed = (text: string): Edit => ({ type: 'type', text })
const words = (text: string): Edit => ({ type: 'words', text })
const move = (to): Edit => ({ type: 'move', to })
const after = (text: string, ...edits: Edit[]) => edits.reduce(editMessage, messageOf(text))

test.each([
  ['a letter', typed('é'), 'é'],
  ['a symbol', words('more'), 'more '],
  ['a space', typed(' '), 'yes '],
  ['punctuation', typed('!'), 'yes!'],
  ['backspace', { type: 'backspace' }, 'ye'],
  ['Clear', { type: 'clear' }, ''],
])('after "yes" is spoken, %s follows the rule, and Undo takes it back', (_, edit, expected) => {
  expect(after('yes', FINISH, edit).text).toBe(expected)
  expect(after('yes', FINISH, edit, { type: 'undo' })).toEqual(after('yes', FINISH))
})

test('punctuation goes in front of the space that came with a word', () => {
  expect(after('no', words('thanks'), typed(','), words('later'), typed('.')).text).toBe(
    'no thanks, later. '
  )
})

test('a middle word is replaced by a suggestion with no double space', () => {
  const edits = [move('wordLeft'), { type: 'deleteWord' }, { type: 'complete', before: 'I need ' }]
  expect(after('I want tea', ...edits).text).toBe('I need tea')
})

const anyEdit = fc.oneof(
  fc.constantFrom('a', ' ', '.', '🙂').map(typed),
  fc.constantFrom('tea', 'thank you').map(words),
  fc.constantFrom('left', 'right', 'wordLeft', 'wordRight', 'start', 'end').map(move),
  fc.constantFrom('backspace', 'deleteWord', 'clear', 'finish').map((type) => ({ type }))
)

test('no edit splits a character or loses the caret, and Undo takes back each change', () => {
  const holds = fc.property(
    fc.array(anyEdit, { maxLength: 40, size: 'max' }),
    anyEdit,
    (edits, last) => {
      const before = after('', ...edits)
      const now = editMessage(before, last)
      expect(now.caret).toBeLessThanOrEqual(now.text.length)
      expect(now.text.slice(0, now.caret).isWellFormed() && now.text.isWellFormed()).toBe(true)
      if (now.text !== before.text) expect(editMessage(now, { type: 'undo' })).toEqual(before)
    }
  )
  fc.assert(holds, { ...SEEDED, numRuns: 500 })
})

test('long text is cut after a sentence, else a word, and nothing is dropped', () => {
  expect(splitForSpeech('Hi. It is so cold today', 14)).toEqual(['Hi.', 'It is so cold', 'today'])
  const text = fc.string({ unit: fc.constantFrom(...'ab .?'), maxLength: 80, size: 'max' })
  const holds = fc.property(text, fc.integer({ min: 1, max: 20 }), (whole, limit) => {
    const pieces = splitForSpeech(whole, limit)
    expect(pieces.filter(({ length }) => length > limit || length === 0)).toEqual([])
    expect(pieces.join('').replaceAll(' ', '')).toBe(whole.replaceAll(' ', ''))
  })
  fc.assert(holds, SEEDED)
})
