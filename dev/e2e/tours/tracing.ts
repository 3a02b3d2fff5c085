import { lookAt, METHODS, PARKING, trace } from '../support/methods'
import type { Tour } from '../support/tour'

export const tracing: Tour = async (app, stop) => {
  await app.launch({ profile: { fasterTyping: true, fewerSuggestions: true, traceWords: true } })
  await app.whilePaused(async () => {
    await lookAt(app, PARKING)
    await app.set(METHODS.dwell)
    await app.wait(2000)
    await trace(app, 'pilow')
  })
  await app.control('pillow').waitFor()
  await stop('a traced word')
}
