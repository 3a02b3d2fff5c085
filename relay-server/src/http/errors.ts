import { ERROR_STATUS, type ErrorReply } from '@glancewell/core/contract/errors'
import type { ErrorRequestHandler, Response } from 'express'
import type { Logger } from 'pino'
import { AssistantError } from '../adapters/types'
import { MAX_BODY_KB } from '../limits'
import { RateRefusal, Refusal } from '../refusal'

/** Sets the status that suits whatever was thrown, and leaves the body to `send`. */
export function answerErrors(
  logger: Logger,
  send: (response: Response, refusal: Refusal) => void
): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = toRefusal(error)
    if (refusal.code === 'relay_unavailable') logger.error({ error }, 'a request failed')
    if (refusal instanceof RateRefusal) response.set('retry-after', `${refusal.retryAfterSeconds}`)
    response.locals.errorCode = refusal.code
    send(response.status(ERROR_STATUS[refusal.code]), refusal)
  }
}

export function sendErrorJson(response: Response, { code, message }: Refusal) {
  response.json({ error: code, message } satisfies ErrorReply)
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error
  if (error instanceof AssistantError) return new Refusal(error.code)
  if (error instanceof URIError) return new Refusal('invalid_request', error.message)
  if (!isBodyError(error)) return new Refusal('relay_unavailable')
  return error.status === ERROR_STATUS.too_large
    ? new Refusal('too_large', `The body may hold at most ${MAX_BODY_KB} kB.`)
    : new Refusal('invalid_request', `The body could not be read: ${error.message}`)
}

/** Express's body parsers mark the caller's faults with `expose`. */
function isBodyError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'expose' in error && error.expose === true
}
