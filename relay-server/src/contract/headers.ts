/** Optional headers, which keep the request bodies as small as they are. */
export const HEADERS = {
  /** The id of a command or an ask. A repeat gets the first outcome and does nothing. */
  requestId: 'Idempotency-Key',
  language: 'Accept-Language',
  /** How long the request waited in the app's queue. A duration, because clocks disagree. */
  queuedMs: 'X-Queued-Ms',
} as const

export const MAX_QUEUED_MS = 5 * 60_000
