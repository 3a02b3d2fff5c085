import { METHODS } from '../support/methods'
import type { Tour } from '../support/tour'

export const fasterTyping: Tour = async (app, stop) => {
  await app.launch({ profile: { ...METHODS.oneSwitch, fasterTyping: true } })
  await app.type('iwtgh')
  await stop('by frequency')
  await app.tap('j q x z')
  await stop('rare letters')
  await app.tap('abc')
  await app.set(METHODS.blink)
  await stop('taller suggestions')
  await app.set({ fewerSuggestions: true })
  await stop('fewer suggestions')
}
