import { linkStatusRequestSchema, type LinkStart } from '@glancewell/core/contract/link'
import { refreshRequestSchema } from '@glancewell/core/contract/tokens'
import { Router } from 'express'
import { clientNetwork, parse } from '../http/request'
import { CODE_LIFETIME } from '../linking'
import type { Services } from '../services'

const POLL_SECONDS = 2

export function linkRoutes({ linking, households, limits, settings }: Services): Router {
  const router = Router()
  const verificationUrl = `${settings.publicUrl}/link`

  router.post('/assistant/link', async (request, response) => {
    await limits.newLinks.spend(clientNetwork(request))
    const { code, linkToken } = await linking.begin()
    response.json({
      code,
      linkToken,
      verificationUrl,
      verificationUrlComplete: `${verificationUrl}?code=${code}`,
      expiresIn: CODE_LIFETIME,
      pollInterval: POLL_SECONDS,
    } satisfies LinkStart)
  })

  router.post('/assistant/link/status', async (request, response) => {
    await limits.tokenCalls.spend(clientNetwork(request))
    const { linkToken } = parse(linkStatusRequestSchema, request.body)
    response.json(await linking.status(linkToken))
  })

  router.post('/assistant/link/cancel', async (request, response) => {
    await limits.tokenCalls.spend(clientNetwork(request))
    await linking.cancel(parse(linkStatusRequestSchema, request.body).linkToken)
    response.status(204).end()
  })

  router.post('/assistant/token', async (request, response) => {
    await limits.tokenCalls.spend(clientNetwork(request))
    const { refreshToken } = parse(refreshRequestSchema, request.body)
    response.json(await households.refresh(refreshToken))
  })

  router.post('/assistant/unlink', async (request, response) => {
    await limits.tokenCalls.spend(clientNetwork(request))
    const { refreshToken } = parse(refreshRequestSchema, request.body)
    await households.unlink(refreshToken)
    response.status(204).end()
  })

  return router
}
