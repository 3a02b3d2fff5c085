import type { AgentOptions } from 'node:http'
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent'
import type { OutboundAgents } from './adapters/types'

/**
 * Agents that connect to public addresses and listed hosts only. They judge the resolved address
 * as each socket opens, so neither a redirect nor a changing DNS answer gets round them.
 */
export function createGuardedAgents(allowedHosts: readonly string[] = []): OutboundAgents {
  const allowed = new Set(allowedHosts)
  const options: AgentOptions & RequestFilteringAgentOptions = {
    keepAlive: true,
    // The library's own refusals are plain errors, so the filter makes every decision.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter(address, { host = address, range }) {
      if (range === 'unicast' || allowed.has(host) || allowed.has(address)) return true
      throw new BlockedAddressError()
    },
  }
  return {
    httpAgent: new RequestFilteringHttpAgent(options),
    httpsAgent: new RequestFilteringHttpsAgent(options),
  }
}

/** True for the guard's refusal, also when a client library has wrapped it. */
export function isBlockedAddress(error: unknown): boolean {
  if (error instanceof BlockedAddressError) return true
  return error instanceof Error && isBlockedAddress(error.cause)
}

class BlockedAddressError extends Error {
  override name = 'BlockedAddressError'

  constructor() {
    super('The address is private, and ALLOWED_PRIVATE_HOSTS does not list it.')
  }
}
