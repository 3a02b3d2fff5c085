import { expect, test } from 'vitest'
import { lookRoundTheRoom, msToCall, readTheScreen, ROOMS, talk } from '../../bench/eyes/trials'
import { POOR, sit, TYPICAL } from './sessions'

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
