import { expect } from '@playwright/test'
import { launchUnlinked } from '../support/assistant'
import { ANNA_FOR_SAM, showPairingCode } from '../support/other-room'
import type { Tour } from '../support/tour'

export const otherRoom: Tour = async (app, stop) => {
  const { pairing, delivery } = (await launchUnlinked(app)).services
  await app.openSettings('/settings/other-room')
  await app.tap('Pair a browser', 'Show code')
  await stop('names missing')
  const { token } = await pairing.join(await showPairingCode(app, ANNA_FOR_SAM))
  await expect(app.control('Anna')).toBeVisible()
  await app.page.evaluate(() => glancewell.notices().dismiss())
  await stop('paired')

  await app.write('Tea, please')
  await app.tap(app.tab('Speak'), 'More', 'Send to other room')
  const reply = { id: 'reply', kind: 'text', text: 'The kettle is on' } as const
  await delivery.reply(await pairing.findListener(token), reply)
  await expect(app.page.getByRole('log')).toContainText(reply.text)
  await app.page.evaluate(() => glancewell.notices().dismiss())
  await stop('messages')
}
