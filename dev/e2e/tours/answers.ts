import { launchUnlinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const answers: Tour = async (app, stop) => {
  await launchUnlinked(app)
  await app.tap(app.tab('Assistant'))
  await app.control('Sign in').waitFor()
  await stop('unlinked')
  await app.openSettings('/settings/answers')
  await app.tap('Town for the weather')
  await app.type('newport')
  await app.tap('Search')
  await app.control(/Cardiff/).waitFor()
  await stop('towns')
  await app.tap(/Cardiff/)
  await stop('town chosen')
}
