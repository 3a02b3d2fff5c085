import { randomUUID } from 'node:crypto'
import { type AskReply, askRequestSchema } from '@glancewell/core/contract/assistant'
import { commandSchema } from '@glancewell/core/contract/home'
import { Router } from 'express'
import { refuseLateStep } from '../adapters/late-step'
import { readPermitHeaders } from '../http/permit-headers'
import { parse } from '../http/request'
import type { Services } from '../services'
import { forHousehold, type Call } from './household-call'

export function assistantRoutes({
  households,
  provider,
  permits,
  limits,
  runOnce,
}: Services): Router {
  async function ask({ request, household, requestId, context }: Call) {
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
    const { permitId, waitedMs } = readPermitHeaders(request)
    await limits.householdCalls.spend(household.id)
    return runOnce({ householdId: household.id, requestId, body, retryable: true }, async () => {
      if (!permitId) return provider.command(household, body, context)
      const dated = { ...context, permit: await permits.spend(household.id, permitId, waitedMs) }
      refuseLateStep(dated)
      return provider.command(household, body, dated)
    })
  }

  return Router()
    .post('/assistant/ask', forHousehold(households, ask))
    .get('/home/devices', forHousehold(households, listDevices))
    .post('/home/command', forHousehold(households, command))
}
