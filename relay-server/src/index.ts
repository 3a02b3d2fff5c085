import { join } from 'node:path'
import { config as loadEnvFile } from 'dotenv'
import { createAssistant } from './adapters'
import { createHeadlines } from './adapters/headlines'
import { createHomeAssistant } from './adapters/home-assistant'
import { createOpenMeteo } from './adapters/open-meteo'
import { createGuardedAgents } from './address-guard'
import { createApp } from './app'
import { readConfig } from './config'
import { openPostgres } from './db'
import { createLogger } from './log'
import { serve } from './server'
import { createServices } from './services'

loadEnvFile({ quiet: true })

const { logger, stop } = await start().catch((error: Error) => {
  console.error(`The relay did not start.\n${error.message}`)
  process.exit(1)
})

// Node's own handling would print the error's fields, and end every household's requests.
process.on('unhandledRejection', (error) => logger.error({ error }, 'a background task failed'))

// The listeners stay, since npm and the terminal may each send the signal.
await new Promise((resolve) => {
  for (const signal of ['SIGTERM', 'SIGINT', 'SIGHUP']) process.on(signal, resolve)
})
logger.info('stopping')
await stop()

async function start() {
  const config = readConfig(process.env)
  const logger = createLogger(config.logLevel)
  const storage = await openPostgres(config.databaseUrl, logger).catch(
    ({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`The database at DATABASE_URL could not be opened: ${message || code}`)
    }
  )

  const agents = createGuardedAgents(config.allowedPrivateHosts)
  const provider = createAssistant({
    hub: createHomeAssistant(agents),
    headlines: createHeadlines(config.newsFeeds, agents),
    forecasts: config.weatherUrl ? createOpenMeteo(config.weatherUrl, agents) : undefined,
    nextTurn: storage.households.nextTurn,
  })
  const services = createServices({ storage, provider, logger, settings: config })

  // With the wrong secret every access token would get a 401, and every app would drop its link.
  if (!(await storage.adoptSecret(services.keyring.fingerprint()))) {
    throw new Error('RELAY_SECRET is not the one that this database was first opened with.')
  }

  const app = createApp(services, join(import.meta.dirname, 'pages'))
  const server = await serve(app, services, config.port, config.host)
  logger.info({ host: config.host, port: server.port }, 'listening')
  return { logger, stop: () => server.close().then(storage.close) }
}
