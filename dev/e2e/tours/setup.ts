import type { Tour } from '../support/tour'
import { tapStarsTwice } from '../support/try-out'

export const setup: Tour = async (app, stop) => {
  await app.launch({ profile: null })
  await app.control('Continue').waitFor()
  await stop('welcome')
  await app.tap('Continue')
  await stop('method')
  await app.tap('Switch')
  for (const step of ['fitting a switch', 'letters or pictures', 'voice', 'safety']) {
    await app.tap('Continue')
    await stop(step)
  }
  await app.tap('Start talking')
  await stop('first hint')
}

export const tryOut: Tour = async (app, stop) => {
  await app.launch({ profile: null })
  await app.tap('Continue', 'Switch', 'Continue', 'Try-out')
  await stop('a star to scan to')
  await app.tap('Skip', 'Back', 'Touch', 'Try-out')
  await stop('a star to tap')
  await tapStarsTwice(app)
  await app.control('Accept').waitFor()
  await stop('a proposal')
}
