import {
  type AppSync,
  type AppView,
  appViewSchema,
  SYNC_TIMES,
} from '@glancewell/core/contract/intercom'
import { failureOf, RelayError, type RelayRequest } from '@/lib/relay/client'
import { relayStore } from '@/lib/stores/relay'
import type { App } from './app'

const RETRY_MS = 1000
const LONGEST_RETRY_MS = 5000

type Handlers = {
  /** What the relay is to be told. With nothing, the line rests until the next `sync`. */
  report(): AppSync | undefined
  onView(view: AppView): void
  onLost(cause: unknown): void
  /** The relay no longer knows this intercom. */
  onRefused(): void
}

export async function postToIntercom<Reply>(
  app: App,
  request: Omit<RelayRequest<Reply>, 'method'>
) {
  const relay = await relayStore(app).getState().client()
  const token = await relay.readToken('intercomToken')
  if (!token) throw new RelayError('unauthorized')
  return (await relay.call({ ...request, method: 'POST', token })).data
}

/** Keeps one sync waiting at the relay. Gives the function that drops it and reports afresh. */
export function createIntercomLine(app: App, { report, onView, onLost, onRefused }: Handlers) {
  const retry = app.createTimer()
  let waiting: AbortController | undefined
  let failures = 0

  function sync(known?: string) {
    retry.clear()
    waiting?.abort()
    const body = !app.signal.aborted && report()
    if (!body) return
    const { signal } = (waiting = new AbortController())
    postToIntercom(app, {
      path: '/intercom/sync',
      body: { ...body, known },
      reply: appViewSchema,
      timeoutMs: SYNC_TIMES.graceMs + (known ? SYNC_TIMES.holdMs : 0),
      signal,
    }).then(
      (view) => {
        if (signal.aborted) return
        failures = 0
        onView(view)
        if (!signal.aborted) sync(view.version)
      },
      (cause) => signal.aborted || tryAgain(cause)
    )
  }

  function tryAgain(cause: unknown) {
    const failure = failureOf(cause)
    if (failure === 'unauthorized') return onRefused()
    retry.start(sync, Math.min(++failures * RETRY_MS, LONGEST_RETRY_MS))
    // One quick failure may be no more than an instance that is being replaced.
    if (failures > 1 || failure === 'timed_out') onLost(cause)
  }

  app.onStop(() => waiting?.abort())
  return () => sync()
}
