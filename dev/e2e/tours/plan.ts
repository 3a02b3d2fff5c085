import { launchUnlinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const plan: Tour = async (app, stop) => {
  await app.launch()
  await app.page.evaluate(() => glancewell.billing.setBehaviour('unreachable'))
  await app.tap(app.tab('Home'))
  await app.control('Try again').waitFor()
  await stop('store unreachable')
  await app.page.evaluate(() => glancewell.billing.setBehaviour('normal'))
  await app.tap('Try again')
  await app.control('Monthly').waitFor()
  await stop('options')
  await app.page.evaluate(() =>
    glancewell.billing.setEntitlement({
      status: 'monthly',
      expiresAt: Date.now() + 86_400_000,
      willRenew: false,
    })
  )
  await app.control('Tell someone').waitFor()
  await stop('ending soon')
  await app.openSettings('/settings/plan')
  await stop('subscribed')
}

export const supportChat: Tour = async (app, stop) => {
  const relay = await launchUnlinked(app)
  await app.openSettings('/settings/support')
  await stop('empty')
  await app.tap('Write')
  await app.type('the pointer drifts')
  await stop('writing')
  await app.tap('Send')
  await app.page.getByText('Support ·').waitFor()
  relay.setBehaviour({ mode: 'refuse', error: 'invalid_request', path: '/support/messages' })
  await app.tap('Write', 'o', 'k', 'Send')
  await app.control('Send again').waitFor()
  await stop('thread')
}
