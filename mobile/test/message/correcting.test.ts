import fc from 'fast-check'
import { expect, test } from 'vitest'
import { replaceWith, RETYPE, wordInHand } from '@/lib/message/correcting'
import { findDoubts, fixStep } from '@/lib/message/doubts'
import { editMessage, markedPrivate, messageOf, snapshotSchema } from '@/lib/message/message'

const FIX = 'the Fix key'
const UNDO = { type: 'undo' }
const FINISH = { type: 'finish' }
const BACKSPACE = { type: 'backspace' }

const typed = (text: string) => [...text].map((text) => ({ type: 'type', text }))
const tap = (caret: number) => ({ type: 'correct', step: 'goTo', caret, byTap: true })
const doubtsIn = (message, names?) => findDoubts(message, (word) => /x/i.test(word), names)
const marked = (message, names?) => doubtsIn(message, names).map(({ text }) => text)
const keyOf = (message) => fixStep(message, doubtsIn(message))
const step = (message, edit) => editMessage(message, edit === FIX ? keyOf(message).edit : edit)
const after = (text: string, ...edits) => edits.flat().reduce(step, messageOf(text))
const withCaret = ({ text, caret }) => `${text.slice(0, caret)}|${text.slice(caret)}`

test('Fix goes to the nearest doubtful word, to each further one, and back, and changes nothing', () => {
  const text = 'ax b cx, d ex'
  const presses = [0, 1, 2, 3].map((count) => after(text, Array(count).fill(FIX)))
  expect(presses.map((now) => [wordInHand(now)?.text, keyOf(now).name])).toEqual([
    [undefined, 'fix'],
    ['cx', 'next'],
    ['ax', 'resume'],
    [undefined, 'fix'],
  ])
  expect({ ...presses[3], past: [] }).toEqual(messageOf(text))
})

test('there is no key for clean text, an address, a name of the field or a word in the making', () => {
  expect(['', 'a b ', 'ax@bx.com ', 'a bx'].map((text) => keyOf(after(text)))).toEqual(
    Array(4).fill(undefined)
  )
  expect(marked(after('the lux lamp fx '), ['Lux lamp'])).toEqual(['fx'])
  expect(marked(after('a bx', FINISH))).toEqual(['bx'])
})

test('a correction returns to the half-typed word, and each Undo takes back one selection', () => {
  const corrected = after('I wxnt, to g', FIX, replaceWith('wanted'))
  expect(withCaret(corrected)).toBe('I wanted, to g|')
  expect(step(corrected, replaceWith('went'))).toEqual(corrected)
  expect(step(corrected, UNDO)).toEqual(after('I wxnt, to g', FIX))
  expect([UNDO, UNDO].reduce(step, corrected)).toEqual(messageOf('I wxnt, to g'))
})

test('a mark still closes up to the last chosen word after a correction', () => {
  const edits = [{ type: 'words', text: 'tea' }, FIX, replaceWith('want'), typed('?')]
  expect(after('wxnt', ...edits).text).toBe('want tea? ')
})

test('Keep ends the doubt about a name wherever it stands, through a restart too', () => {
  const kept = after('Max and max bx ', FIX, FIX, replaceWith('max'))
  expect(withCaret(kept)).toBe('Max and max bx |')
  expect(marked(snapshotSchema.parse(JSON.parse(JSON.stringify(kept))))).toEqual(['bx'])
})

test.each([
  ['a suggestion', [RETYPE, typed('ne'), { type: 'complete', before: 'I need ' }], 'I need tea|'],
  ['letters, then Resume', [RETYPE, typed('do not '), FIX], 'I do not tea|'],
  ['nothing, then Resume', [RETYPE, FIX], 'I tea|'],
  ['Backspace, then Speak', [BACKSPACE, typed('t'), FINISH], 'I want tea|'],
])('a word is retyped with %s', (_, edits, expected) => {
  expect(withCaret(after('I wanx tea', FIX, ...edits))).toBe(expected)
})

test('a word in front of a mark is retyped by a suggestion', () => {
  const edits = [FIX, RETYPE, { type: 'complete', before: 'oh yes ' }]
  expect(withCaret(after('oh yxs, do', edits))).toBe('oh yes, do|')
})

test('a tap takes a real word in hand, brings no key, and can be undone', () => {
  const tapped = after('a letter form you', FINISH, tap(11))
  expect([withCaret(tapped), wordInHand(tapped).text]).toEqual(['a letter fo|rm you', 'form'])
  expect(keyOf(tapped)).toBeUndefined()
  expect(keyOf(step(tapped, BACKSPACE)).name).toBe('resume')
  expect(withCaret(step(tapped, replaceWith('from')))).toBe('a letter from you|')
  for (const back of [UNDO, tap(17), replaceWith('form')]) {
    expect([back, ...typed('hi')].reduce(step, tapped).text).toBe('hi')
  }
})

test('a private message stays private through a correction', () => {
  let message = markedPrivate(messageOf('ax b'))
  for (const edit of [FIX, replaceWith('a'), tap(1), FINISH]) {
    expect((message = step(message, edit)).privacy).toBe('this')
  }
})

test('whatever is done meanwhile, the way back splits no character and the word in hand is whole', () => {
  const anyEdit = fc.constantFrom<any>(
    ...[FIX, FIX, FIX, RETYPE, replaceWith('long one'), UNDO, FINISH, BACKSPACE],
    ...[...typed('x .🙂'), { type: 'words', text: 'tea' }, { type: 'deleteWord' }],
    ...['left', 'wordLeft', 'wordRight', 'start'].map((to) => ({ type: 'move', to }))
  )
  const holds = fc.property(fc.array(anyEdit, { maxLength: 25, size: 'max' }), (edits) => {
    let now = messageOf('ax 🙂 bx, 🙂🙂 cx 🙂')
    for (const edit of edits) {
      if (edit !== FIX || keyOf(now)) now = step(now, edit)
      const carets = [now.caret, now.correcting?.home.caret ?? 0]
      const isSound = (at) => at <= now.text.length && now.text.slice(0, at).isWellFormed()
      if (!carets.every(isSound) || !/^\w+$/.test(wordInHand(now)?.text ?? 'none')) return false
    }
    return true
  })
  fc.assert(holds, { seed: 7, numRuns: 300 })
})
