import {
  supportGrantSchema,
  supportMessageSchema,
  supportPageSchema,
  type SupportPost,
} from '@glancewell/core/contract/support'
import { z } from 'zod'
import { appendChatMessages, firstQueuedChatMessage, setChatStatus } from '@/db/chat-messages'
import type { Database } from '@/db/database'
import { deviceValue } from '@/db/device-values'
import { type Failure, failureOf, type RelayClient } from '@/lib/relay/client'

const path = '/support/messages'

/** None of these is a refusal of the message, so the message waits instead of costing its writer a Retry. */
const PASSING: Failure[] = [
  'unreachable',
  'timed_out',
  'rate_limited',
  'relay_unavailable',
  'app_error',
]

const readUpTo = deviceValue('supportSince', z.string().nullable())

/** iOS keeps the keychain through an uninstall, so a token counts only if this install began a thread. */
export async function readThreadToken(db: Database, relay: RelayClient) {
  return (await readUpTo.exists(db)) ? relay.readToken('supportToken') : null
}

/** Sends the oldest queued message, if there is one. Rejects when it has to stay queued. */
export async function sendNextMessage(
  db: Database,
  relay: RelayClient,
  onRefused: (cause: unknown) => void
) {
  const message = await firstQueuedChatMessage(db)
  if (!message) return false
  try {
    await post(db, relay, message)
    await setChatStatus(db, message.id, 'sent')
  } catch (cause) {
    if (PASSING.includes(failureOf(cause))) throw cause
    onRefused(cause)
    await setChatStatus(db, message.id, 'failed')
  }
  return true
}

/** Stores the next page of the thread. Null when there was nothing new. */
export async function fetchNextPage(db: Database, relay: RelayClient, token: string) {
  const query = { since: (await readUpTo.read(db)) ?? undefined }
  const { data } = await relay.call({ method: 'GET', path, query, token, reply: supportPageSchema })
  if (data.messages.length === 0) return null
  const messages = data.messages.map((message) => ({
    ...message,
    status: 'sent' as const,
    createdAt: Date.parse(message.createdAt),
  }))
  await db.transaction(async (tx) => {
    await appendChatMessages(tx, messages)
    await readUpTo.write(tx, data.nextSince)
  })
  return { more: data.more }
}

async function post(db: Database, relay: RelayClient, body: SupportPost) {
  const postWith = (token: string) =>
    relay.call({ method: 'POST', path, body, token, reply: supportMessageSchema })
  const token = await readThreadToken(db, relay)
  try {
    if (token) return await postWith(token)
  } catch (cause) {
    if (failureOf(cause) !== 'unauthorized') throw cause
  }
  return postWith(await startThread(db, relay))
}

async function startThread(db: Database, relay: RelayClient) {
  const { data } = await relay.call({
    method: 'POST',
    path: '/support/token',
    reply: supportGrantSchema,
  })
  await readUpTo.write(db, null)
  await relay.writeToken('supportToken', data.supportToken)
  return data.supportToken
}
