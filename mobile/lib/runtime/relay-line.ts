import { REQUEST_HEADERS } from '@glancewell/core/contract/assistant'
import type { Sending, Standing } from '@/lib/home/provider'
import { RelayError, type RelayRequest } from '@/lib/relay/client'
import { deviceStateStore } from '@/lib/stores/device-state'
import { linkStore } from '@/lib/stores/link'
import type { App } from './app'

type Post<Reply> = Pick<RelayRequest<Reply>, 'path' | 'body' | 'reply' | 'headers' | 'timeoutMs'>

/** The way to the relay, for requests that need the link. */
export function relayLine(app: App) {
  const link = linkStore(app)
  const device = deviceStateStore(app)

  return {
    standing(): Standing {
      const { status } = link.getState()
      if (status === 'loading') return 'loading'
      if (status !== 'linked') return 'unused'
      return device.getState().online ? 'ready' : 'offline'
    },
    watch(listener: () => void) {
      link.subscribe(listener)
      device.subscribe(listener)
    },
    async post<Reply>(request: Post<Reply>, { id, signal, isTooLate, queuedAt }: Sending) {
      const call = await link.getState().authorise()
      if (isTooLate()) throw new RelayError('timed_out')
      return call({
        ...request,
        method: 'POST',
        headers: {
          ...request.headers,
          [REQUEST_HEADERS.requestId]: id,
          [REQUEST_HEADERS.language]: app.i18n.language,
          [REQUEST_HEADERS.queuedAt]: queuedAt ? new Date(queuedAt).toISOString() : undefined,
        },
        signal,
      })
    },
  }
}
