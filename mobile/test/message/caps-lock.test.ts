import { expect, test } from 'vitest'
import { inCapitals } from '@/lib/keyboard/caps-lock'
import { type KeyboardState, openPage, pressKey } from '@/lib/keyboard/keyboard'

const CHOICE = { layout: 'qwerty', language: 'fr', wide: false } as const

test.each([
  ['shift a b', 'Ab'],
  ['shift shift a b', 'AB'],
  ['shift shift shift a', 'a'],
  ['shift a shift b c', 'ABc'],
  ['shift shift a accents é space numbers 1 letters b shift c', 'AÉ 1Bc'],
])('the keys "%s" type "%s"', (keys, expected) => {
  let state: KeyboardState = { page: 'letters', shifted: false }
  let text = ''
  for (const name of keys.split(' ')) {
    const { rows } = openPage(state, CHOICE)
    const key = rows.flat().find((spec) => Object.values(spec).includes(name))
    const pressed = pressKey(state, key, CHOICE)
    state = pressed.state
    text += pressed.edit?.text ?? ''
  }
  expect(text).toBe(expected)
})

test.each([
  ['I said ', 'no', 'I said no ', 'I said NO '],
  ['I said ST', 'Stop it', 'I said Stop it ', 'I said STOP IT '],
  ['I said st', 'stop', 'I said stop ', 'I said STOP '],
  ['no no', 'no', 'no no no ', 'no no NO '],
  ['do hlep ', 'help', 'do help ', 'do HELP '],
])(
  'under caps lock, after "%s" the suggestion "%s" writes what it shows',
  (typed, label, before, expected) => {
    expect(inCapitals({ label, before, probability: 1 }, typed)).toMatchObject({
      label: label.toUpperCase(),
      before: expected,
    })
  }
)
