import axios, { type AxiosRequestConfig } from 'axios'
import type { OutboundAgents } from './types'

const TIME_LIMIT_MS = 5000
const MAX_REPLY_BYTES = 5_000_000

/** One request through the address guard. It resolves with any status. */
export function request<Body = unknown>(agents: OutboundAgents, config: AxiosRequestConfig) {
  return axios.request<Body>({
    ...agents,
    // A proxy from the environment would take the address out of the guard's sight.
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_REPLY_BYTES,
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
    validateStatus: null,
    ...config,
  })
}
