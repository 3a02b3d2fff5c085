import type { AppView, Reply } from '@glancewell/core/contract/intercom'
import { MINUTE_MS } from '@/lib/utils/time'

const MOST_KEPT = 50

export type SentEntry = {
  id: string
  at: number
  text: string
  /** `held` is on the relay, until a page takes it. */
  status: 'sending' | 'failed' | 'held'
  /** The names of those whose pages have it. */
  reached: string[]
}

export type ReplyEntry = Reply & { at: number; from: string }

export type Entry = SentEntry | ReplyEntry

export const isSent = (entry: Entry): entry is SentEntry => 'status' in entry

/** A "Coming" that has waited longer for the line would promise too much. */
export const isFresh = ({ at }: ReplyEntry, now: number) => now - at < MINUTE_MS

export function withEntries(entries: Entry[], added: Entry[]) {
  return [...entries, ...added].slice(-MOST_KEPT)
}

export function withReceipts(entries: Entry[], { receipts, listeners }: AppView) {
  return entries.map((entry) => {
    const reached = listeners
      .filter(({ id }) => receipts.some((one) => one.id === entry.id && one.listenerId === id))
      .map(({ name }) => name)
    return isSent(entry) && reached.length > entry.reached.length ? { ...entry, reached } : entry
  })
}

/** The replies that the thread lacks, dated by this device's clock. */
export function newReplies(entries: Entry[], view: AppView, now: number): ReplyEntry[] {
  return view.replies
    .filter(({ body }) => !entries.some(({ id }) => id === body.id))
    .map(({ listenerId, sentAt, body }) => ({
      ...body,
      at: now - (view.now - sentAt),
      from: view.listeners.find(({ id }) => id === listenerId)?.name ?? '',
    }))
}
