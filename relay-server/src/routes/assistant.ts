import { randomUUID } from 'node:crypto'
import {
  type AskReply,
  askRequestSchema,
  REQUEST_HEADERS,
} from '@glancewell/core/contract/assistant'
import { commandSchema, isBedStep } from '@glancewell/core/contract/home'
import { Router, type Request, type RequestHandler, type Response } from 'express'
import { z } from 'zod'
import { AssistantError, type Household, type RequestContext } from '../adapters/types'
import { bearerToken, parse, preferredLanguage } from '../http/request'
import { createRunOnce } from '../run-once'
import type { Services } from '../services'

const headersSchema = z.object({
  [REQUEST_HEADERS.requestId]: z.guid().toLowerCase().optional(),
  [REQUEST_HEADERS.queuedAt]: z.iso.datetime({ offset: true }).optional(),
})

interface Call {
  request: Request
  response: Response
  household: Household
  requestId: string | undefined
  context: RequestContext
}

export function assistantRoutes(services: Services): Router {
  const { households, provider, limits, storage, keyring, logger } = services
  const runOnce = createRunOnce(storage.requests, keyring, logger)

  function forHousehold(answer: (call: Call) => Promise<unknown>): RequestHandler {
    return async (request, response) => {
      // Both start before the first wait, so a slow database cannot hide a delay or a hang-up.
      const receivedAt = performance.now()
      const signal = hangUpSignal(response)
      const household = await households.authenticate(bearerToken(request))
      const headers = parse(headersSchema, request.headers)
      const queued = headers[REQUEST_HEADERS.queuedAt] !== undefined
      const context = { language: preferredLanguage(request), queued, receivedAt, signal }
      const requestId = headers[REQUEST_HEADERS.requestId]
      try {
        response.json(await answer({ request, response, household, requestId, context }))
      } catch (error) {
        if (error instanceof AssistantError && error.code === 'link_expired') {
          await households.remove(household)
        }
        throw error
      }
    }
  }

  async function ask({ request, response, household, requestId, context }: Call) {
    const body = parse(askRequestSchema, request.body)
    await limits.householdCalls.spend(household.id)
    const { replyText } = await runOnce(
      { householdId: household.id, requestId, body, retryable: true },
      () => provider.ask(household, body.text, context)
    )
    return { id: requestId ?? randomUUID(), replyText } satisfies AskReply
  }

  async function listDevices({ household }: Call) {
    await limits.householdCalls.spend(household.id)
    return provider.listDevices(household)
  }

  async function command({ request, household, requestId, context }: Call) {
    const body = parse(commandSchema, request.body)
    const send = () => provider.command(household, body, context)
    if (body.action === 'stop') {
      // Its id is ignored: a second Stop does no harm, and a dropped one could.
      await limits.bedStops.spend(household.id)
      return send()
    }
    await limits.householdCalls.spend(household.id)
    const retryable = !isBedStep(body.action)
    return runOnce({ householdId: household.id, requestId, body, retryable }, send)
  }

  return Router()
    .post('/assistant/ask', forHousehold(ask))
    .get('/home/devices', forHousehold(listDevices))
    .post('/home/command', forHousehold(command))
}

function hangUpSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort()
  const controller = new AbortController()
  response.on('close', () => {
    if (!response.writableFinished) controller.abort()
  })
  return controller.signal
}
