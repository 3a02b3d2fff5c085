import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import express from 'express'
import { createApp } from '../../relay-server/src/app'
import { createLogger } from '../../relay-server/src/log'
import { createServices, type Dependencies } from '../../relay-server/src/services'
import { createControls } from './controls'
import { withEcho } from './echo'
import { createStandInAssistant } from './stand-in-assistant'
import { signInPage } from './stand-in-sign-in'
import { createMemoryStorage } from './storage'
import { confirmLink, linkHousehold, type LinkChoice } from './supporter'

export const STAFF_TEST_PASSWORD = 'glancewell-staff-test'
export const TEST_SECRET = 'a secret that guards nothing but test data'

const PAGES_FOLDER = join(__dirname, '../../relay-server/src/pages')

export interface DevRelayOptions extends Partial<Omit<Dependencies, 'settings'>> {
  /** A free one by default. */
  port?: number
  /** False leaves support messages for the staff inbox to answer. */
  echo?: boolean
  settings?: Partial<Dependencies['settings']>
}

/** Starts the real relay on loopback, with a stand-in for each part that is not handed in. */
export async function startDevRelay({
  port = 0,
  echo = true,
  storage = createMemoryStorage(),
  provider = createStandInAssistant(storage.households.nextTurn).assistant,
  logger = createLogger('silent'),
  settings,
}: DevRelayOptions = {}) {
  const front = express().disable('x-powered-by')
  const server = front.listen(port, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`

  const services = createServices({
    storage: echo ? { ...storage, support: withEcho(storage.support) } : storage,
    provider,
    logger,
    settings: {
      publicUrl: url,
      secret: TEST_SECRET,
      staffPassword: STAFF_TEST_PASSWORD,
      proxyHops: 0,
      ...settings,
    },
  })
  const { router, ...controls } = createControls(services)
  front.use(router, signInPage, createApp(services, PAGES_FOLDER))

  return {
    url,
    services,
    ...controls,
    confirmLink: (code: string, choice?: LinkChoice) => confirmLink(services, code, choice),
    linkHousehold: (choice?: LinkChoice) => linkHousehold(services, choice),
    async close() {
      server.close().closeAllConnections()
      await provider.close()
    },
  }
}

export type DevRelay = Awaited<ReturnType<typeof startDevRelay>>
