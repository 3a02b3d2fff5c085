import axios from 'axios'
import type { LocalNetwork } from '@/lib/home/local-network'
import { RelayError } from '@/lib/relay/client'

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

export function createUpnpNetwork(udp: Omit<UpnpNetwork, 'request'>): UpnpNetwork {
  return {
    ...udp,
    request: ({ body, ...request }) =>
      axios
        .request<string>({
          ...request,
          method: body ? 'POST' : 'GET',
          data: body,
          responseType: 'text',
          timeout: REPLY_WITHIN_MS,
          proxy: false,
          validateStatus: null,
        })
        .then(
          ({ status, data }) => ({ status, body: data }),
          () => Promise.reject(new RelayError('unreachable'))
        ),
  }
}
