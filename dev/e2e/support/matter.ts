import { expect } from '@playwright/test'
import type { DeviceName } from '../../matter/device-types'
import { serveVirtualHome } from '../../matter/serve'
import { startVirtualHome } from '../../matter/virtual-home'
import type { App } from './app'
import { launchUnlinked } from './assistant'

/** Launches with a plan, no link and a relay that never answers, among virtual devices of the test's own. */
export async function launchAmong(app: App, names: DeviceName[]) {
  const home = await startVirtualHome(names)
  const { url, close } = await serveVirtualHome(home)
  app.page.on('close', () => void close())
  const relay = await launchUnlinked(app, { storage: { 'virtual-home-address': url } })
  relay.setBehaviour({ mode: 'never' })
  return home.devices
}

/** From the page for adding a Matter device. */
export async function enterCode(app: App, code: string) {
  await app.tap('Type the code', ...code, 'Add')
}

export function expectAdded(app: App) {
  return expect(app.page.getByText('The device is added')).toBeVisible({ timeout: 60_000 })
}
