import type { SupportMessage } from '@glancewell/core/contract/support'
import type { SupportStore, ThreadSummary } from '../../../relay-server/src/db/types'

interface Thread {
  id: string
  tokenHash: string
  messages: SupportMessage[]
  usedAt: Date
  answeredUpTo: number
}

export function createMemorySupport(): SupportStore {
  const threads = new Map<string, Thread>()
  const messagesOf = (threadId: string) => threads.get(threadId)?.messages ?? []

  async function removeWhere(goes: (thread: Thread) => boolean) {
    for (const thread of threads.values()) if (goes(thread)) threads.delete(thread.id)
  }

  return {
    async addThread(id, tokenHash) {
      threads.set(id, { id, tokenHash, messages: [], usedAt: new Date(), answeredUpTo: 0 })
    },

    async findThreadId(tokenHash) {
      const thread = [...threads.values()].find((each) => each.tokenHash === tokenHash)
      if (thread) thread.usedAt = new Date()
      return thread?.id
    },

    removeThread: (tokenHash) => removeWhere((thread) => thread.tokenHash === tokenHash),

    removeUnused: (since) => removeWhere(({ usedAt }) => usedAt < since),

    async append(threadId, message, answersUpTo) {
      const thread = threads.get(threadId)
      if (!thread) throw new Error('The thread does not exist.')
      const { messages } = thread
      const known = messages.find(({ id }) => id === message.id)
      if (known) return known
      const last = messages.at(-1)
      const time = Math.max(Date.now(), last ? Date.parse(last.createdAt) + 1 : 0)
      const stored = { ...message, createdAt: new Date(time).toISOString() }
      messages.push(stored)
      if (!message.fromUser) {
        thread.answeredUpTo = Math.max(thread.answeredUpTo, answersUpTo?.getTime() ?? time)
      }
      return stored
    },

    listAfter: async (threadId, after, limit) =>
      messagesOf(threadId)
        .filter(({ createdAt }) => new Date(createdAt) > after)
        .slice(0, limit),

    listLatest: async (threadId, { offset, limit }) =>
      messagesOf(threadId).slice(-offset - limit, -offset || undefined),

    listThreads: async ({ offset, limit }) =>
      [...threads.values()]
        .flatMap((thread) => summarise(thread) ?? [])
        .sort(byUrgency)
        .slice(offset, offset + limit),
  }
}

function summarise({ id, messages, answeredUpTo }: Thread): ThreadSummary | undefined {
  const last = messages.at(-1)
  if (!last) return undefined
  const firstUnanswered = messages.find(
    ({ fromUser, createdAt }) => fromUser && Date.parse(createdAt) > answeredUpTo
  )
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
