import { expect, test } from 'vitest'
import { type KeyboardState, openPage, pressKey } from '@/lib/keyboard/keyboard'
import {
  ACCENTED_LETTERS,
  keyPage,
  type LayoutChoice,
  letterLayoutFor,
} from '@/lib/keyboard/layouts'
import { DEFAULT_PROFILE, LANGUAGES } from '@/lib/profile'

const START: KeyboardState = { page: 'letters', shifted: false }
const CHOICES = LANGUAGES.flatMap((language) =>
  [false, true].map((wide): LayoutChoice => ({ layout: 'frequency', language, wide }))
)

test.each([
  [{ accessMethod: 'switch' }, 'qwerty'],
  [{ accessMethod: 'switch', fasterTyping: true }, 'frequency'],
  [{ accessMethod: 'swipe', fasterTyping: true }, 'frequency'],
  [{ accessMethod: 'switch', fasterTyping: true, activeKeyboard: 'abc' }, 'abc'],
  [{ accessMethod: 'headGaze', fasterTyping: true }, 'qwerty'],
] as const)('%o has the %s layout', (settings, layout) => {
  expect(letterLayoutFor({ ...DEFAULT_PROFILE, ...settings })).toBe(layout)
})

test.each(CHOICES)('%o is a full grid of different keys, with the main action first', (choice) => {
  const { rows } = keyPage('letters', choice)
  expect(rows.map((row) => row.length)).toEqual(choice.wide ? [9, 9, 9, 9] : [6, 6, 6, 6, 6])
  expect(new Set(rows.flat().map((key) => JSON.stringify(key))).size).toBe(rows.flat().length)
  expect(rows[0][0].kind).toBe('finish')
  expect(
    rows
      .flat()
      .flatMap((key) => (key.kind === 'edit' ? key.name : []))
      .sort()
  ).toEqual(['backspace', 'space'])
})

test.each(CHOICES)('%o reaches every letter, capital, digit and common sign', (choice) => {
  const nameOf = ({ page, group, shifted }: KeyboardState) => `${page} ${group} ${shifted}`
  const states = new Map([[nameOf(START), START]])
  let typed = ''
  for (const from of states.values()) {
    for (const key of openPage(from, choice).rows.flat()) {
      const { state, edit } = pressKey(from, key, choice)
      states.set(nameOf(state), state)
      if (edit?.type === 'type') typed += edit.text
    }
  }
  const needed = `abcdefghijklmnopqrstuvwxyzAXZ0123456789 .,?!'-${ACCENTED_LETTERS[choice.language]}`
  expect([...needed].filter((character) => !typed.includes(character))).toEqual([])
})
