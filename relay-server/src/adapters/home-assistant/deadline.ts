import type { AssistantErrorCode } from '@glancewell/core/contract/assistant'
import pTimeout from 'p-timeout'
import { AssistantError, type RequestContext } from '../types'

/** Just inside the app's 8 seconds, so that the app hears the reason. */
export const REPLY_LIMIT_MS = 7500

/** Deadlines are times on the `performance.now()` clock. */
export function fromNow(ms: number) {
  return performance.now() + ms
}

export function deadlineOf({ receivedAt }: RequestContext) {
  return receivedAt + REPLY_LIMIT_MS
}

export function settleBy<T>(deadline: number, work: Promise<T>, otherwise: AssistantErrorCode) {
  // The library refuses a wait of zero.
  const milliseconds = Math.max(1, deadline - performance.now())
  return pTimeout(work, { milliseconds, message: new AssistantError(otherwise) })
}
