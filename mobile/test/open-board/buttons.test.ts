import { expect, test } from 'vitest'
import { wordsOf } from '@/lib/symbols/tile'
import { zipOf } from '../support/memory-files'
import { board, read } from './board-files'

const FOOD = { load_board: { id: 'Food' } }
const ELSEWHERE = { load_board: { url: 'https://example.com/board' } }
const WORDS = ['I', 'want', 'more', 'stop'].map((label) => ({ label }))
const speaking = (label, vocalization?) => ({ label, vocalization, action: ':speak' })

async function tilesOf(buttons) {
  const set = zipOf({ 'a.obf': board('Root', buttons), 'b.obf': board('Food', []) })
  return (await read(set)).tiles
}

test.each([
  [{ label: 'Food', vocalization: 'Go to Food', ...FOOD }, ''],
  [{ label: 'Food', vocalization: 'Food', ...FOOD }, ''],
  [{ label: 'Food', vocalization: 'Go to Food', ...ELSEWHERE }, ''],
  [{ label: 'Top page', ...ELSEWHERE }, ''],
  [{ label: 'eat', ext_coughdrop_add_vocalization: true, ...FOOD }, 'eat'],
  [{ label: 'I want…', vocalization: 'I want', ...FOOD }, 'I want'],
  [{ label: 'tea', load_board: {} }, 'tea'],
  [{ label: 'Back', vocalization: 'Go back', action: ':back' }, ''],
  [{ label: 'Louder', vocalization: 'Volume up', actions: ['ext_other_volume'] }, ''],
  [{ label: 'Clear', vocalization: 'Clear the message', action: ':Clear' }, ''],
  [{ label: 'tea', action: ':add' }, 'tea'],
  [{ label: '🍎 apple' }, 'apple'],
  [{ label: '👨‍👩‍👧‍👦\nfamily 🇬🇧' }, 'family'],
  [{ label: 'hi', vocalization: 'Hello 👋🏽! I love you ❤️‍🔥' }, 'Hello! I love you'],
  [{ label: '1️⃣' }, '1'],
  [{ label: '20 °C #1' }, '20 °C #1'],
  [{ label: '👍' }, '👍'],
  [{ label: 'good 👍', vocalization: '👍' }, 'good'],
])('the button %j says %j', async (button, says) => {
  expect((await tilesOf([button])).map(wordsOf)).toEqual([says])
})

test('a key that cannot work here comes in hidden', async () => {
  const tiles = await tilesOf([
    { label: 'Louder', vocalization: 'Volume up', action: ':ext_volume' },
    { label: 'Top page', ...ELSEWHERE },
    { label: 'Food', action: ':ext_open', ...FOOD },
  ])
  expect(tiles.map(({ hidden }) => hidden)).toEqual([true, true, false])
})

test.each([
  [
    'most buttons have it',
    [speaking('Love', 'I love you 💕'), speaking('Yes'), { label: 'Food', ...FOOD }],
    ['say I love you', 'say Yes'],
  ],
  [
    'a Speak key stands among sentences',
    [speaking('Talk', 'Can we talk?'), speaking('read'), speaking('🔊 Speak', 'Speak the message')],
    ['say Can we talk?', 'say read', 'speak '],
  ],
  ['it is alone among words', [...WORDS, speaking('Go', 'Tell them now')], ['speak ']],
  ['it is alone among links', [{ label: 'Food', ...FOOD }, speaking('Parla', 'Parla')], ['speak ']],
  ['it is alone, but is a plea', [...WORDS, speaking('Help', 'I need help')], ['say I need help']],
  ['it is the only button', [speaking('Hello', 'Good morning')], ['say Good morning']],
])(':speak is understood where %s', async (_, buttons, expected) => {
  const keys = (await tilesOf(buttons)).filter(({ action }) => action)
  expect(keys.map((tile) => `${tile.action} ${wordsOf(tile)}`)).toEqual(expected)
})
