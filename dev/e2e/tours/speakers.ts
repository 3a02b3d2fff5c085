import { expect } from '@playwright/test'
import { launchUnlinked } from '../support/assistant'
import type { Tour } from '../support/tour'

export const speakers: Tour = async (app, stop) => {
  await launchUnlinked(app)
  await app.page.evaluate(() => (glancewell.renderers.devices.tv.allowsControl = false))
  await app.openSettings('/settings/add-speaker')
  await app.tap('[TV] Living room')
  await expect(app.page.getByText('It refused to be controlled')).toBeVisible()
  await stop('found and refused')
}
