import type { AssistantErrorCode } from '../../contract/assistant'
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
  return new Promise<T>((resolve, reject) => {
    const wait = Math.max(0, deadline - performance.now())
    const timer = setTimeout(() => reject(new AssistantError(otherwise)), wait)
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
