import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import { clearInterval, setInterval } from 'node:timers'
import type { Express } from 'express'
import { tidy } from './housekeeping'
import type { Services } from './services'

const TIDY_EVERY_MS = 60_000
/** Leaves time to stop a bed within the 10 s that Docker allows. */
const DRAIN_MS = 6000
/** Longer than proxies keep an idle connection, so that none reuses one as it closes. */
const KEEP_ALIVE_MS = 130_000

/** Listens, and deletes what has expired, until `close`. */
export async function serve(app: Express, services: Services, port: number, host: string) {
  const { provider, logger } = services
  const server = app.listen(port, host)
  server.keepAliveTimeout = KEEP_ALIVE_MS
  await once(server, 'listening')

  const tidying = setInterval(() => {
    tidy(services).catch((error: unknown) =>
      logger.warn({ error }, 'expired rows were not deleted')
    )
  }, TIDY_EVERY_MS)

  return {
    port: (server.address() as AddressInfo).port,
    /** Lets running requests finish, then stops any bed that is still moving. */
    async close(drainMs = DRAIN_MS) {
      clearInterval(tidying)
      await drain(server, drainMs)
      await provider.close()
    },
  }
}

async function drain(server: Server, limitMs: number) {
  const deadline = performance.now() + limitMs
  const closing = setInterval(() => {
    if (performance.now() < deadline) server.closeIdleConnections()
    else server.closeAllConnections()
  }, 20)
  await once(server.close(), 'close')
  clearInterval(closing)
}
