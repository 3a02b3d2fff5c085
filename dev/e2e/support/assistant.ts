import { expect } from '@playwright/test'
import { createLogger } from '../../../relay-server/src/log'
import { type DevRelayOptions, startDevRelay } from '../../relay/start'
import type { App } from './app'

type Launch = Parameters<App['launch']>[0] & { home?: boolean; relay?: DevRelayOptions }

const LIFETIME = { state: { entitlement: { status: 'lifetime', expiresAt: null } }, version: 0 }

/** Launches with a plan, against a relay of the test's own. */
export async function launchUnlinked(app: App, launch: Launch = {}) {
  const relay = await startDevRelay({ logger: createLogger('silent'), ...launch.relay })
  app.page.on('close', () => void relay.close())
  await app.launch({
    ...launch,
    storage: { 'relay-address': relay.url, 'fake-store': LIFETIME, ...launch.storage },
  })
  const sentTo = (path: string) =>
    relay.received.filter((call) => call.path === path).map(({ body }) => body)
  return { ...relay, sentTo }
}

export async function launchLinked(app: App, launch: Launch = {}) {
  const relay = await launchUnlinked(app, launch)
  const code = () => app.page.evaluate(() => glancewell.link().offer?.code)
  await app.page.evaluate(() => void glancewell.link().begin())
  await expect.poll(code).toBeTruthy()
  await relay.confirmLink(await code(), { home: launch.home })
  const status = () => app.wait(500).then(() => app.page.evaluate(() => glancewell.link().status))
  await expect.poll(status, { intervals: [50] }).toBe('linked')
  return relay
}

/** Keeps the app's calls to a route waiting until the function that it gives is called. */
export async function holdCalls(app: App, path: string) {
  let release: () => void
  const released = new Promise<void>((resolve) => (release = resolve))
  await app.page.route(`**${path}`, (route) => released.then(() => route.continue()))
  return release
}
