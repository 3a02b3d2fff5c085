import type { AssistantErrorCode } from '@glancewell/core/contract/assistant'
import { WebSocket } from 'ws'
import { z } from 'zod'
import { AssistantError, type OutboundAgents } from '../types'
import { refreshAccess } from './auth'
import { fromNow, REPLY_LIMIT_MS, settleBy } from './deadline'

/** The entity registry of a home with 10,000 entities is about 7 MB. */
const MAX_FRAME_BYTES = 32_000_000

const UNSUPPORTED = ['service_validation_error', 'invalid_format', 'not_found', 'unknown_command']

const frameSchema = z.object({
  type: z.string(),
  /** The handshake's frames carry no id. */
  id: z.number().default(0),
  result: z.unknown().optional(),
  error: z.object({ code: z.string(), message: z.string() }).optional(),
  event: z.object({ event_type: z.string(), data: z.unknown() }).optional(),
})
type Frame = z.infer<typeof frameSchema>

export type Message = { type: string } & Record<string, unknown>
export type Socket = Awaited<ReturnType<typeof openSocket>>

/**
 * The makers' client is built for one trusted home: a malformed frame throws where nothing can
 * catch it, which here would stop the relay for every household.
 */
export async function openSocket(
  agents: OutboundAgents,
  credentials: string,
  onEvent: (type: string, data: unknown) => void
) {
  const { origin, accessToken } = await refreshAccess(agents, credentials)
  const socket = new WebSocket(`${origin}/api/websocket`, {
    agent: origin.startsWith('https:') ? agents.httpsAgent : agents.httpAgent,
    maxPayload: MAX_FRAME_BYTES,
    perMessageDeflate: false,
  })
  const waiting = new Map<number, (reply?: Frame) => void>()
  let lastId = 0

  const close = () => socket.terminate()
  socket.on('error', close)
  socket.on('close', () => waiting.forEach((settle) => settle()))
  socket.on('message', (data) => {
    try {
      receive(frameSchema.parse(JSON.parse(String(data))))
    } catch {
      close()
    }
  })

  function receive(frame: Frame) {
    if (frame.event) onEvent(frame.event.event_type, frame.event.data)
    else if (frame.type !== 'auth_required') waiting.get(frame.id)?.(frame)
    else socket.send(JSON.stringify({ type: 'auth', access_token: accessToken }))
  }

  async function replyTo(id: number, deadline: number, silence: AssistantErrorCode) {
    const arrival = new Promise<Frame | undefined>((resolve) => waiting.set(id, resolve))
    const reply = await settleBy(deadline, arrival, silence).finally(() => waiting.delete(id))
    if (!reply) throw new AssistantError(silence)
    if (reply.type === 'auth_invalid') throw new AssistantError('not_permitted')
    if (reply.error) throw new AssistantError(explainRefusal(reply.error))
    return reply.result
  }

  async function send(message: Message, deadline: number, silence: AssistantErrorCode) {
    if (socket.readyState !== WebSocket.OPEN || performance.now() >= deadline) {
      throw new AssistantError('home_unreachable')
    }
    socket.send(JSON.stringify({ ...message, id: ++lastId }))
    return replyTo(lastId, deadline, silence)
  }

  await replyTo(0, fromNow(REPLY_LIMIT_MS), 'home_unreachable').catch((error) => {
    close()
    throw error
  })

  return {
    close,
    /** Sends a message that changes nothing in the home. */
    async read<T>(message: Message, shape: z.ZodType<T>, deadline = fromNow(REPLY_LIMIT_MS)) {
      return readAs(shape, await send(message, deadline, 'home_unreachable'))
    },
    /** Sends at once or not at all, and never again. */
    act: (message: Message, deadline: number) => send(message, deadline, 'device_no_response'),
  }
}

export function readAs<T>(shape: z.ZodType<T>, result: unknown): T {
  const parsed = shape.safeParse(result)
  if (!parsed.success) throw new AssistantError('device_refused')
  return parsed.data
}

function explainRefusal({ code, message }: NonNullable<Frame['error']>): AssistantErrorCode {
  if (message === 'Unauthorized') return 'not_permitted'
  return UNSUPPORTED.includes(code) ? 'unsupported_command' : 'device_refused'
}
