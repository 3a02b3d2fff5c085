import { expect, test } from 'vitest'
import {
  doze,
  lookRoundInRest,
  lookRoundTheRoom,
  msToCall,
  readTheScreen,
  ROOMS,
  talk,
} from '../../bench/eyes/trials'
import { GOOD, POOR, sit, TYPICAL } from './sessions'

test.each([
  [TYPICAL, 'phone', []],
  [POOR, 'tablet', ['what time is it']],
])('ten minutes of reading select nothing, with Faster typing too: %#', (person, device, said) => {
  const session = sit(person, { device, settings: { fasterTyping: true } })
  talk(session, said)
  expect(readTheScreen(session.user)).toBe(0)
})

test.each([
  [TYPICAL, 'phone', 'assistant', ROOMS.narrow],
  [POOR, 'tablet', 'speak', ROOMS.wide],
])(
  'ten minutes of looking round the room send and lose nothing: %#',
  (person, device, tab, room) => {
    const session = sit(person, { device })
    const { app, user } = session
    talk(session, ['what time is it'])
    app.open(tab, user.sitter.now())
    lookRoundTheRoom(user, room)

    expect(app.sent()).toEqual([])
    expect(app.selected).not.toContain('call')
    expect([app.message(), ...app.message().past].map(({ text }) => text.trim())).toContain(
      app.spoken[0].trim()
    )
    expect(msToCall(session)).toBeLessThan(30_000)
  }
)

test('a reader who pauses for up to 2 s does not unteach the pointer', () => {
  const session = sit(GOOD, { hertz: 15 })
  talk(session, ['what time is it'])
  expect(readTheScreen(session.user, 2000)).toBeLessThanOrEqual(2)
})

test('three chance looks at the start of looking round do not call', () => {
  const session = sit(TYPICAL, { hertz: 15, seed: 6 })
  talk(session, ['what time is it'])
  lookRoundTheRoom(session.user, ROOMS.narrow, 120_000)
  expect(session.app.selected).not.toContain('call')
})

test('a doze selects nothing, looking round does not end a Rest, and Call then works', () => {
  const session = sit(TYPICAL, { hertz: 15 })
  talk(session, ['what time is it'])
  expect(doze(session.user, 600_000)).toBe(0)
  expect(lookRoundInRest(session, 600_000)).toBe(0)
  expect(msToCall(session)).toBeLessThan(45_000)
})
