import type { LocalNetwork } from '@/lib/home/local-network'
import { RelayError } from '@/lib/relay/client'
import { startStopwatch } from '@/lib/relay/stopwatch'

/** With a body it is a POST. */
export type HttpRequest = {
  url: string
  headers?: Record<string, string>
  body?: string
  signal?: AbortSignal
}

export type HttpReply = { status: number; body: string }

export type UpnpNetwork = Pick<LocalNetwork, 'maySendMulticast' | 'openUdp'> & {
  /** Resolves with any status, and rejects with a RelayError when there is no answer. */
  request(request: HttpRequest): Promise<HttpReply>
}

export const REPLY_WITHIN_MS = 3000
const DROPPED_WITHIN_MS = 1000

export function createUpnpNetwork(udp: Omit<UpnpNetwork, 'request'>): UpnpNetwork {
  return {
    ...udp,
    async request(request) {
      const elapsed = startStopwatch()
      let reply = await send(request)
      // libupnp hangs up after a reply without saying so, and the next request may take that dead
      // connection. Each command names the state to reach, so a repeat does no harm.
      if (!reply && elapsed() < DROPPED_WITHIN_MS) reply = await send(request)
      if (!reply) throw new RelayError('unreachable')
      return reply
    },
  }
}

/** A redirect could lead out of the home, and only `fetch` can refuse one on a phone. */
function send({ url, headers, body, signal }: HttpRequest) {
  const timeout = AbortSignal.timeout(REPLY_WITHIN_MS)
  return fetch(url, {
    method: body ? 'POST' : 'GET',
    headers,
    body,
    redirect: 'manual',
    signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
  })
    .then(async (reply): Promise<HttpReply> => ({ status: reply.status, body: await reply.text() }))
    .catch(() => undefined)
}
