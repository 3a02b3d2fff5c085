import { BED_HEADERS, type PermitReply } from '@glancewell/core/contract/bed'
import { BED_STEP_ACTIONS, commandSchema } from '@glancewell/core/contract/home'
import { Router, type RequestHandler } from 'express'
import { readPermitHeaders } from '../http/permit-headers'
import { parse } from '../http/request'
import { Refusal } from '../refusal'
import type { Services } from '../services'
import { forHousehold, type Call } from './household-call'

const NO_PERMIT = 'A step needs X-Permit, from POST /home/permit. Nothing moved.'

/** Takes a bed's commands, and leaves every other to the routes after it. */
export function bedRoutes({ households, provider, permits, limits, runOnce }: Services): Router {
  async function issuePermit({ household }: Call) {
    await limits.householdCalls.spend(household.id)
    return { permit: await permits.issue(household.id) } satisfies PermitReply
  }

  async function step({ request, household, requestId, context }: Call) {
    const body = parse(commandSchema, request.body)
    const { permitId, waitedMs } = readPermitHeaders(request)
    if (!permitId) throw new Refusal('bed_request_late', NO_PERMIT)
    await limits.householdCalls.spend(household.id)
    // A repeat must get the first outcome: its own would be "Nothing moved", which is untrue.
    const attempt = { householdId: household.id, requestId: requestId ?? permitId, body }
    return runOnce({ ...attempt, retryable: false }, async () => {
      const permit = await permits.spend(household.id, permitId, waitedMs)
      return provider.command(household, body, { ...context, permit })
    })
  }

  /** It has no limit and its id is ignored: a second Stop does no harm, and a dropped one could. */
  async function stop({ request, response, household, context }: Call) {
    const body = parse(commandSchema, request.body)
    const [cancelled, bed] = await Promise.all([
      permits.cancelAll(household.id),
      provider.command(household, body, context),
    ])
    response.set(BED_HEADERS.cancelled, cancelled.join())
    return bed
  }

  const path = '/home/command'
  return Router()
    .post('/home/permit', forHousehold(households, issuePermit))
    .post(path, onlyFor(BED_STEP_ACTIONS), forHousehold(households, step))
    .post(path, onlyFor(['stop']), forHousehold(households, stop, households.authenticateStop))
}

function onlyFor(actions: readonly string[]): RequestHandler {
  return ({ body }, _response, next) => (actions.includes(body?.action) ? next() : next('route'))
}
