import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createWordFinder } from '@/lib/symbols/find-word'
import { MOVES } from '@/lib/symbols/keyboard'
import { starterSet } from '@/lib/symbols/starter'
import { openKeyboard } from './open-keyboard'

test('Back returns to the screen before, and then to the screen that a page was opened from', async () => {
  const { choose, view } = await openKeyboard({ symbolSize: 'large' })
  const place = () => `${view().page.name} ${view().index + 1}`
  choose('topics', 'next', 'Places', 'next')
  const places = [place(), ...[1, 2, 3, 4].map(() => (choose('back'), place()))]
  expect(places).toEqual(['Places 2', 'Places 1', 'Topics 2', 'Topics 1', 'Core words 1'])
  expect(view().idle.back).toBe(true)
})

test.each([
  [796, 690],
  [1156, 397],
  [1109, 335],
])('at %i by %i, the shortcuts move no tile to another screen', async (width, height) => {
  const { labels, update, view } = await openKeyboard({}, { width, height })
  const withShortcuts = labels()
  expect(view().shortcuts).not.toBeNull()
  update({ hiddenControls: ['topics', 'forms', 'find'] })
  expect([view().shortcuts, labels()]).toEqual([null, withShortcuts])
})

test('an urgent tile always speaks, and the others when the user has chosen that', async () => {
  const { choose, heard, keyboard, tile, update } = await openKeyboard()
  choose('more', 'not')
  keyboard().select(tile("can't breathe"))
  expect(heard()).toEqual(["I can't breathe"])
  update({ sayEachSymbol: true })
  choose('more', 'topics', 'Food')
  expect(heard()).toEqual(['more'])
})

test('a page that is deleted while it is open gives way to the one before', async () => {
  const { choose, editor, page, view } = await openKeyboard()
  choose('topics', 'Food')
  await editor.removePage(page('food'))
  expect(view().page.name).toBe('Topics')
})

test('the way to a word is lit a step at a time, and ends when the word is chosen', async () => {
  const { keyboard, choose, written } = await openKeyboard()
  const lit = () => keyboard().route[0]?.label ?? keyboard().route[0]
  keyboard().showWayTo(keyboard().openSearch()('Juice').tiles[0])
  const steps = [1, 2, 3].map(() => [lit(), choose(lit())][0])
  expect(steps).toEqual(['topics', 'Food', 'juice'])
  expect([written(), lit()]).toEqual(['juice', undefined])
})

test('the way leads to any word from anywhere, through wrong moves and a turn of the device', async () => {
  const { keyboard, view, tiles, update, choose } = await openKeyboard()
  const words = tiles().filter((tile) => tile.spokenText)
  const areas = fc.record({
    width: fc.integer({ min: 340, max: 1200 }),
    height: fc.integer({ min: 210, max: 700 }),
  })
  const slips = fc.array(fc.constantFrom(...MOVES), { maxLength: 3 })
  const sizes = fc.constantFrom('large', 'medium', 'small')
  const property = fc.property(
    fc.nat(words.length - 1),
    sizes,
    areas,
    slips,
    (at, symbolSize, area, moves) => {
      update({ symbolSize })
      keyboard().showWayTo(words[at])
      choose(...moves)
      keyboard().resize(area)
      let step
      for (let left = keyboard().route.length; left > 0 && keyboard().route.length > 0; left--) {
        step = keyboard().route[0]
        expect([
          ...view().keys,
          ...view().rows.flat(),
          ...(view().shortcuts?.tiles ?? []),
        ]).toContain(step)
        if (step.id) keyboard().select(step)
        else keyboard().move(step)
      }
      expect(step).toBe(words[at])
    }
  )
  fc.assert(property, { seed: 19, numRuns: 30 })
})

test('a word that is hidden, or waits for a later stage, is said to be so', async () => {
  const { keyboard, editor, tile, update } = await openKeyboard()
  await editor.revise(tile('pizza'), { hidden: true })
  const isHidden = (word: string) => keyboard().openSearch()(word).hidden
  expect(['pizza', 'banana', 'zzzz'].map(isHidden)).toEqual([true, false, false])
  update({ wordStage: 1 })
  expect(isHidden('banana')).toBe(true)
})

test.each([
  ['en', ' JUICE ', 'juice'],
  ['en', 'jucie', 'juice'],
  ['en', 'jjuuice', 'juice'],
  ['en', 'bana', 'banana'],
  ['en', 'cant breathe', "can't breathe"],
  ['es', 'platano', 'plátano'],
  ['fr', 'etouffe', "j'étouffe"],
  ['de', 'grun', 'grün'],
])('in %s, "%s" finds "%s"', (language, typed, label) => {
  expect(createWordFinder(starterSet(language).tiles)(typed)[0].tile.label).toBe(label)
})
