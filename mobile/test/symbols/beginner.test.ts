import fc from 'fast-check'
import { expect, test } from 'vitest'
import { shows, withControl } from '@/lib/controls'
import { DEFAULT_PROFILE, LANGUAGES, OPTIONAL_CONTROLS } from '@/lib/profile'
import { messageStore } from '@/lib/stores/message'
import { pictureStore } from '@/lib/stores/pictures'
import { tileVisibilityStore } from '@/lib/stores/tile-visibility'
import { withFirstWords } from '@/lib/symbols/first-words'
import { keyboardFor, mendTrail } from '@/lib/symbols/keyboard'
import { tilesInReach } from '@/lib/symbols/route'
import { openKeyboard, PHONE } from './open-keyboard'

test('the simple screen grows from yes and no, and no tile changes its row or column', async () => {
  const { labels, update, view, keyboard } = await openKeyboard()
  const twelve = [
    ['yes', 'no', 'finished'],
    ['more', 'stop', 'hurts'],
    ['I want', 'help', 'toilet'],
    ['like', 'go', 'look'],
  ]
  for (const area of [PHONE, { width: 750, height: 320 }]) {
    keyboard().resize(area)
    for (const [rows, columns] of [
      [1, 2],
      [2, 2],
      [3, 2],
      [4, 3],
    ]) {
      update({ simpleTiles: rows * columns })
      expect(labels()).toEqual(twelve.slice(0, rows).map((row) => row.slice(0, columns)))
      expect(view().keys).toEqual([])
    }
  }
})

test.each([
  ['en', 'I want', 'juice', 'I want juice'],
  ['en', 'I want', 'toy', 'I want a toy'],
  ['es', 'quiero', 'zumo', 'quiero zumo'],
  ['fr', 'je veux', 'jus', 'je veux du jus'],
  ['de', 'ich möchte', 'Saft', 'ich möchte Saft'],
])(
  'in %s, "%s" and "%s" say "%s" and return to the first page',
  async (language, want, thing, said) => {
    const { choose, heard, view, labels } = await openKeyboard({ simpleTiles: 6, language })
    choose(want)
    expect(view().keys).toEqual(['back'])
    choose(thing)
    expect(heard()).toEqual([want, said])
    expect(labels().flat()).toContain(want)
  }
)

test('an unfinished "I want" is never said in front of the next word', async () => {
  const { app, choose, heard } = await openKeyboard({ simpleTiles: 6 })
  choose('I want', 'back', 'no')
  // As a restart leaves it.
  messageStore(app).getState().edit({ type: 'replace', text: 'I want ' })
  choose('stop')
  expect(heard()).toEqual(['I want', 'no', 'stop'])
})

test('a slow second press does not say what has taken the tile’s place', async () => {
  const { choose, device, inView, keyboard, written } = await openKeyboard({ simpleTiles: 6 })
  for (const label of ['I want', 'music', 'juice', 'no']) keyboard().select(inView(label))
  expect(written()).toBe('I want juice')
  device.spoken.at(-1).onDone()
  choose('no')
  expect(written()).toBe('no')
})

test('with a Speak key, the simple screen builds a message', async () => {
  const { choose, written } = await openKeyboard({ simpleTiles: 6, simpleControls: ['speak'] })
  choose('yes', 'more')
  expect(written()).toBe('yes more')
})

test.each(LANGUAGES)('in %s every first word has its words and its picture', async (language) => {
  const { app } = await openKeyboard()
  for (const tile of withFirstWords({ pages: [], tiles: [] }, language).tiles) {
    expect(tile.spokenText).not.toBe('')
    expect(await pictureStore(app).getState().locate(tile.picture), tile.label).not.toBeNull()
  }
})

test('whatever is hidden, the full screen keeps Speak, and each screen keeps its own choice', () => {
  const property = fc.property(fc.subarray([...OPTIONAL_CONTROLS]), (controls) => {
    const profile = { ...DEFAULT_PROFILE }
    for (const control of controls) Object.assign(profile, withControl(profile, control, false))
    expect(controls.filter((control) => shows(profile, control))).toEqual(
      controls.filter((control) => ['message', 'speak'].includes(control))
    )
    const simple = { ...profile, simpleTiles: 4 }
    expect(OPTIONAL_CONTROLS.filter((control) => shows(simple, control))).toEqual([
      'message',
      'rest',
    ])
  })
  fc.assert(property, { seed: 19, numRuns: 30 })
})

test('each stage adds words and moves none, keeps urgent and own tiles, and leaves hidden ones', async () => {
  const { editor, tile, symbols } = await openKeyboard()
  await editor.revise(tile('pizza'), { hidden: true })
  await editor.addTile({ pageId: 'starter:animals', position: 900 }, 'Rex')
  const stages = [1, 2, 3, 4, 5].map((wordStage) => {
    const keyboard = keyboardFor(symbols().vocabulary, { ...DEFAULT_PROFILE, wordStage }, PHONE)
    return tilesInReach(keyboard, mendTrail(keyboard, []))
  })
  for (const [at, tiles] of stages.entries()) {
    const labels = tiles.map(({ label }) => label)
    expect(labels).toEqual(
      expect.arrayContaining(['yes', 'no', 'more', 'stop', "can't breathe", 'Rex'])
    )
    expect(tiles.map(({ id }) => id)).not.toContain(tile('pizza').id)
    if (at === 0) continue
    expect(tiles.length).toBeGreaterThan(stages[at - 1].length)
    expect(new Set([...tiles, ...stages[at - 1]]).size).toBe(tiles.length)
  }
})

test('a supporter shows one word before its stage, and a second selection hides it again', async () => {
  const { app, labels, tile } = await openKeyboard({ wordStage: 1 })
  const { toggle } = tileVisibilityStore(app).getState()
  expect(labels()[2]).toEqual(['', '', '', 'hurts'])
  await toggle(tile('go'))
  expect(labels()[2]).toEqual(['', 'go', '', 'hurts'])
  await Promise.all([toggle(tile('go')), toggle(tile('it')), toggle(tile('it'))])
  expect(labels()[2]).toEqual(['', '', '', 'hurts'])
})

test('a page is hidden or shown in one edit, and Undo restores what each tile was', async () => {
  const { app, labels, tile, page, notice, symbols } = await openKeyboard()
  const { toggle, hideAll, showAll } = tileVisibilityStore(app).getState()
  const whole = labels()
  await toggle(tile('go'))
  const before = labels()
  await hideAll(page('start'))
  expect(labels().flat().join('')).toBe('')
  notice().undo()
  await symbols().reload()
  expect(labels()).toEqual(before)
  await showAll(page('start'))
  expect(labels()).toEqual(whole)
})
