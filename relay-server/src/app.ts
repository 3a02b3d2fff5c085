import express, { type Express, type RequestHandler } from 'express'
import type { Logger } from 'pino'
import { answerErrors, sendErrorJson } from './http/errors'
import { allowAnyOrigin, securityHeaders } from './http/headers'
import { readJson } from './http/request'
import { servePages } from './pages'
import { Refusal } from './refusal'
import { assistantRoutes } from './routes/assistant'
import { bedRoutes } from './routes/bed'
import { bedScriptPageRoutes } from './routes/bed-script-page'
import { bulletinRoutes } from './routes/bulletins'
import { intercomRoutes } from './routes/intercom'
import { linkRoutes } from './routes/link'
import { linkPageRoutes } from './routes/link-page'
import { listenPageRoutes } from './routes/listen-page'
import { staffRoutes } from './routes/staff'
import { supportRoutes } from './routes/support'
import type { Services } from './services'

export const API_PATHS = ['/assistant', '/home', '/intercom', '/support']

/** `pagesFolder` is src/pages. Callers find it, since a CommonJS one has no `import.meta`. */
export function createApp(services: Services, pagesFolder: string): Express {
  const { storage, logger, settings } = services
  const app = express()
  app.set('trust proxy', settings.proxyHops)
  app.disable('etag')

  app.use(logRequests(logger), securityHeaders)
  app.get('/health', allowAnyOrigin, async (_request, response) => {
    await storage.ping()
    response.json({ status: 'ok' })
  })

  app.use(API_PATHS, allowAnyOrigin, readJson)
  app.use(bedRoutes(services), assistantRoutes(services), bulletinRoutes(services))
  app.use(linkRoutes(services), intercomRoutes(services), supportRoutes(services))

  servePages(app, pagesFolder)
  app.use(linkPageRoutes(services), listenPageRoutes(services))
  app.use(bedScriptPageRoutes(pagesFolder), staffRoutes(services))

  app.use((_request, _response, next) => next(new Refusal('not_found')))
  app.use(answerErrors(logger, sendErrorJson))
  return app
}

/** Logs the route's pattern and never the URL, which can hold a code. */
function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now()
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: request.route?.path,
        status: response.writableFinished ? response.statusCode : 'dropped',
        refusal: response.locals.errorCode,
        ms: Math.round(performance.now() - startedAt),
      }
      // Each open page syncs every few seconds, which would drown the rest.
      logger[response.locals.isRoutine && !entry.refusal ? 'debug' : 'info'](entry, 'request')
    })
    next()
  }
}
