import { randomUUID } from 'node:crypto'
import {
  supportGrantSchema,
  supportPostSchema,
  type SupportGrant,
  type SupportPage,
} from '@glancewell/core/contract/support'
import { Router, type Request } from 'express'
import { z } from 'zod'
import { bearerToken, clientNetwork, parse } from '../http/request'
import { hashToken, randomToken } from '../keyring'
import { orUnauthorized, Refusal } from '../refusal'
import type { Services } from '../services'

const PAGE_SIZE = 200

const querySchema = z.object({
  since: z.iso.datetime({ offset: true }).or(z.literal('')).optional(),
})

export function supportRoutes({ storage: { support }, limits }: Services): Router {
  const router = Router()

  async function authenticate(request: Request): Promise<string> {
    return orUnauthorized(await support.findThreadId(hashToken(bearerToken(request))))
  }

  router.post('/support/token', async (request, response) => {
    await limits.newThreads.spend(clientNetwork(request))
    const supportToken = randomToken()
    await support.addThread(randomUUID(), hashToken(supportToken))
    response.json({ supportToken } satisfies SupportGrant)
  })

  router.post('/support/close', async (request, response) => {
    await limits.tokenCalls.spend(clientNetwork(request))
    await support.removeThread(hashToken(parse(supportGrantSchema, request.body).supportToken))
    response.status(204).end()
  })

  router.post('/support/messages', async (request, response) => {
    const threadId = await authenticate(request)
    const { id = randomUUID(), body } = parse(supportPostSchema, request.body)
    await limits.supportPosts.spend(threadId)
    const stored = await support.append(threadId, { id, body, fromUser: true })
    // As UTF-8, since storing replaces half an emoji.
    if (!Buffer.from(stored.body).equals(Buffer.from(body))) throw new Refusal('id_reused')
    response.json(stored)
  })

  router.get('/support/messages', async (request, response) => {
    const threadId = await authenticate(request)
    const since = new Date(parse(querySchema, request.query).since || 0)
    await limits.supportReads.spend(threadId)
    const messages = await support.listAfter(threadId, since, PAGE_SIZE)
    response.json({
      messages,
      nextSince: messages.at(-1)?.createdAt ?? since.toISOString(),
      more: messages.length === PAGE_SIZE,
    } satisfies SupportPage)
  })

  return router
}
