import type { Logger } from 'pino'
import type { HomeProvider } from './adapters/types'
import type { Storage } from './db/types'
import { createHouseholds } from './households'
import { createDelivery } from './intercom/delivery'
import { createPairing } from './intercom/pairing'
import { createKeyring } from './keyring'
import { createLimits } from './limits'
import { createLinking } from './linking'
import { createPermits } from './permits'
import { createRunOnce } from './run-once'

/** What an entry point hands in. */
export interface Dependencies {
  storage: Storage
  provider: HomeProvider
  logger: Logger
  settings: {
    /** The origin at which browsers and apps reach the relay. */
    publicUrl: string
    secret: string
    staffPassword: string
    /** How many reverse proxies stand in front. */
    proxyHops: number
  }
}

export function createServices(dependencies: Dependencies) {
  const { storage, provider, logger, settings } = dependencies
  const keyring = createKeyring(settings.secret)
  const households = createHouseholds(storage, provider, keyring, logger)
  const limits = createLimits(storage)
  const pairing = createPairing(storage, keyring)
  return {
    ...dependencies,
    keyring,
    households,
    linking: createLinking(storage, keyring, households),
    limits,
    pairing,
    delivery: createDelivery(storage, keyring, pairing, limits),
    permits: createPermits(storage.permits, logger),
    runOnce: createRunOnce(storage.requests, keyring, logger),
  }
}

export type Services = ReturnType<typeof createServices>
