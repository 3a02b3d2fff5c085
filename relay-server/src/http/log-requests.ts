import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the route's pattern and never the URL, which can hold a code. */
export function logRequests(logger: Logger): RequestHandler {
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
      logger.info(entry, 'request')
    })
    next()
  }
}
