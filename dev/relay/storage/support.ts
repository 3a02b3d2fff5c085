import type { SupportMessage } from '@glancewell/core/contract/support'
import type { SupportStore, ThreadSummary } from '../../../relay-server/src/db/types'

export function createMemorySupport(): SupportStore {
  const threadIds = new Map<string, string>()
  const threads = new Map<string, SupportMessage[]>()
  const messagesOf = (threadId: string) => threads.get(threadId) ?? []

  return {
    async addThread(id, tokenHash) {
      threadIds.set(tokenHash, id)
      threads.set(id, [])
    },

    findThreadId: async (tokenHash) => threadIds.get(tokenHash),

    async append(threadId, message) {
      const messages = messagesOf(threadId)
      const known = messages.find(({ id }) => id === message.id)
      if (known) return known
      const last = messages.at(-1)
      const time = Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0)
      const stored = { ...message, createdAt: new Date(time).toISOString() }
      messages.push(stored)
      return stored
    },

    listAfter: async (threadId, after, limit) =>
      messagesOf(threadId)
        .filter(({ createdAt }) => new Date(createdAt) > after)
        .slice(0, limit),

    listLatest: async (threadId, { offset, limit }) =>
      messagesOf(threadId).slice(-offset - limit, -offset || undefined),

    listThreads: async ({ offset, limit }) =>
      [...threads]
        .flatMap(([id, messages]) => summarise(id, messages) ?? [])
        .sort(byUrgency)
        .slice(offset, offset + limit),
  }
}

function summarise(id: string, messages: SupportMessage[]): ThreadSummary | undefined {
  const last = messages.at(-1)
  if (!last) return undefined
  const firstUnanswered = messages[messages.findLastIndex(({ fromUser }) => !fromUser) + 1]
  return {
    id,
    lastBody: last.body,
    lastAt: new Date(last.createdAt),
    waitingSince: firstUnanswered ? new Date(firstUnanswered.createdAt) : null,
  }
}

function byUrgency(a: ThreadSummary, b: ThreadSummary): number {
  const since = ({ waitingSince }: ThreadSummary) => waitingSince?.getTime() ?? Number.MAX_VALUE
  return since(a) - since(b) || b.lastAt.getTime() - a.lastAt.getTime()
}
