import { MAX_SUPPORT_MESSAGE_LENGTH } from '@glancewell/core/contract/support'
import type { SupportStore } from '../../relay-server/src/db/types'

/** Stands in for the support team: each message is answered at once with its own words. */
export function withEcho(support: SupportStore): SupportStore {
  return {
    ...support,
    async append(threadId, message) {
      const stored = await support.append(threadId, message)
      if (stored.fromUser) {
        const body = `You wrote: ${stored.body}`.slice(0, MAX_SUPPORT_MESSAGE_LENGTH)
        await support.append(threadId, { id: `echo-${stored.id}`, body, fromUser: false })
      }
      return stored
    },
  }
}
