import {
  appSyncSchema,
  intercomGrantSchema,
  namesSchema,
  outgoingSchema,
  revokeSchema,
  type Invite,
} from '@glancewell/core/contract/intercom'
import { Router, type Request } from 'express'
import { bearerToken, clientNetwork, parse } from '../http/request'
import { orUnauthorized } from '../refusal'
import type { Services } from '../services'

/** The app's side of "Another room". */
export function intercomRoutes({ pairing, delivery, limits, settings }: Services): Router {
  const router = Router()
  const authenticate = async (request: Request) =>
    orUnauthorized(await pairing.findApp(bearerToken(request)))

  router.post('/intercom/token', async (request, response) => {
    await limits.newIntercoms.spend(clientNetwork(request))
    response.json({ intercomToken: await pairing.open() })
  })

  router.post('/intercom/close', async (request, response) => {
    await limits.tokenCalls.spend(clientNetwork(request))
    const app = await pairing.findApp(parse(intercomGrantSchema, request.body).intercomToken)
    if (app) await pairing.close(app)
    response.status(204).end()
  })

  router.post('/intercom/invite', async (request, response) => {
    const app = await authenticate(request)
    const names = parse(namesSchema, request.body)
    await limits.invites.spend(app.intercomId)
    const invite = await pairing.invite(app, names)
    const verificationUrl = `${settings.publicUrl}/listen`
    const verificationUrlComplete = `${verificationUrl}?code=${invite.code}`
    response.json({ ...invite, verificationUrl, verificationUrlComplete } satisfies Invite)
  })

  router.post('/intercom/revoke', async (request, response) => {
    await pairing.revoke({ ...(await authenticate(request)), ...parse(revokeSchema, request.body) })
    response.status(204).end()
  })

  router.post('/intercom/messages', async (request, response) => {
    const app = await authenticate(request)
    const message = parse(outgoingSchema, request.body)
    await limits.intercomPosts.spend(app.intercomId)
    await delivery.send(app, message)
    response.status(204).end()
  })

  router.post('/intercom/sync', async (request, response) => {
    const token = bearerToken(request)
    response.locals.isRoutine = true
    response.json(await delivery.syncApp(token, parse(appSyncSchema, request.body), response))
  })

  return router
}
