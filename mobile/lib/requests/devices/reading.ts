import type { Command, Device } from '@glancewell/core/contract/home'
import type { Token } from '../tokens'
import type { DeclineReason } from '../understanding'

/** What one clause would do, if it turns out to be an order. */
export type Reading = {
  /** Each is one way to take it, the likeliest first. */
  options: Command[][]
  sure: boolean
  /** The tokens that name no device, which tell an order from a question. */
  rest: Token[]
  /** What a question would be about. */
  devices: Device[]
  /** Why there is no option. */
  reason?: DeclineReason
  fromState?: boolean
}
