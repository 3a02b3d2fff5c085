import { randomUUID } from 'node:crypto'
import { MAX_SUPPORT_MESSAGE_LENGTH, supportPostSchema } from '@glancewell/core/contract/support'
import { Router, type Request, type Response } from 'express'
import { z } from 'zod'
import type { SupportStore } from '../db/types'
import { parse } from '../http/request'
import { field } from '../pages'
import { Refusal } from '../refusal'

const PAGE_SIZE = 50

const pageSchema = z.coerce.number().int().min(0).max(100_000).catch(0)
const seenSchema = z.iso.datetime().pipe(z.coerce.date()).optional().catch(undefined)

export function inboxRoutes(support: SupportStore): Router {
  const router = Router()

  async function readThread(request: Request) {
    const threadId = parse(z.guid(), request.params.id)
    const { page, range } = pageOf(request)
    const found = await support.listLatest(threadId, range)
    if (found.length === 0) throw new Refusal('not_found')
    return { threadId, page, messages: found.slice(-PAGE_SIZE), more: found.length > PAGE_SIZE }
  }

  router.get('/staff', async (request, response) => {
    const { page, range } = pageOf(request)
    const found = await support.listThreads(range)
    const threads = found.slice(0, PAGE_SIZE)
    response.render('staff-inbox', { page, threads, more: found.length > PAGE_SIZE })
  })

  router.get('/staff/threads/:id', async (request, response) => {
    sendThread(response, { ...(await readThread(request)), draft: '' })
  })

  router.post('/staff/threads/:id', async (request, response) => {
    const thread = await readThread(request)
    // Forms send each line break as two characters, though maxlength counts it as one.
    const draft = field(request.body, 'body').replaceAll('\r\n', '\n')
    const { data: reply } = supportPostSchema.safeParse({ id: request.body?.id, body: draft })
    if (!reply) return sendThread(response.status(400), { ...thread, draft, refused: true })

    const seen = seenSchema.parse(request.body.seen)
    const send = (id: string = randomUUID()) =>
      support.append(thread.threadId, { id, body: reply.body, fromUser: false }, seen)
    // A form sent twice is one reply, but a form sent again with other words is a second.
    if ((await send(reply.id)).body !== reply.body) await send()
    response.redirect(303, `/staff/threads/${thread.threadId}`)
  })

  return router
}

function sendThread(response: Response, data: object) {
  const form = { replyId: randomUUID(), maxLength: MAX_SUPPORT_MESSAGE_LENGTH }
  response.render('staff-thread', { ...data, ...form })
}

/** The range holds one row too many, which tells whether another page follows. */
function pageOf(request: Request) {
  const page = pageSchema.parse(request.query.page)
  return { page, range: { offset: page * PAGE_SIZE, limit: PAGE_SIZE + 1 } }
}
