import { REQUEST_HEADERS } from '@glancewell/core/contract/assistant'
import type { Request, RequestHandler, Response } from 'express'
import { z } from 'zod'
import { AssistantError, type Household, type RequestContext } from '../adapters/types'
import type { Households } from '../households'
import { bearerToken, parse, preferredLanguage } from '../http/request'

const headersSchema = z.object({
  [REQUEST_HEADERS.requestId]: z.guid().toLowerCase().optional(),
  [REQUEST_HEADERS.queuedAt]: z.iso.datetime({ offset: true }).optional(),
})

export interface Call {
  request: Request
  response: Response
  household: Household
  requestId: string | undefined
  context: RequestContext
}

/** A route for a linked app, which replies with what `answer` gives. */
export function forHousehold(
  households: Households,
  answer: (call: Call) => Promise<unknown>,
  authenticate = households.authenticate
): RequestHandler {
  return async (request, response) => {
    // Both start before the first wait, so a slow database cannot hide a delay or a hang-up.
    const receivedAt = performance.now()
    const signal = hangUpSignal(response)
    const household = await authenticate(bearerToken(request))
    const headers = parse(headersSchema, request.headers)
    const queued = headers[REQUEST_HEADERS.queuedAt] !== undefined
    const context = { language: preferredLanguage(request), queued, receivedAt, signal }
    const requestId = headers[REQUEST_HEADERS.requestId]
    try {
      response.json(await answer({ request, response, household, requestId, context }))
    } catch (error) {
      if (error instanceof AssistantError && error.code === 'link_expired') {
        await households.remove(await households.seal(household))
      }
      throw error
    }
  }
}

function hangUpSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort()
  const controller = new AbortController()
  response.on('close', () => {
    if (!response.writableFinished) controller.abort()
  })
  return controller.signal
}
