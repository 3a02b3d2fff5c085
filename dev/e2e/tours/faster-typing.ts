import { METHODS, trace } from '../support/methods'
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
  await app.tap('Clear')
  await app.whilePaused(async () => {
    await app.set({ ...METHODS.dwell, traceWords: true })
    await trace(app, 'pilow')
  })
  await stop('a traced word')
}
