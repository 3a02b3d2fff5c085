import type { Watch } from '@/lib/services'
import { failureOf, RelayError } from './client'
import { startStopwatch } from './stopwatch'

const RESEND_AFTER_MS = 750

export type Attempt = {
  again: boolean
  signal: AbortSignal
  /** The time since the first attempt. Timers halt in the background, so check it before sending. */
  elapsed(): number
}

type Delivery = {
  withinMs: number
  /** Aborting it gives up. It is aborted once the delivery ends, which hangs up on every attempt. */
  controller: AbortController
  /** Given for a request that is safe to repeat. */
  resendOn?: Watch<boolean>
}

/**
 * Settles with the first answer or refusal. A connection left on a lost Wi-Fi network hangs rather
 * than fails, so a change of network sends a second attempt alongside the first.
 */
export function deliver<Reply>(
  send: (attempt: Attempt) => Promise<Reply>,
  { withinMs, controller, resendOn }: Delivery
) {
  const { signal } = controller
  const elapsed = startStopwatch()

  return new Promise<Reply>((resolve, reject) => {
    let attempts = 0
    let reports = 0
    let resend: ReturnType<typeof setTimeout> | undefined

    function attempt() {
      resend = undefined
      send({ again: attempts++ > 0, signal, elapsed }).then(resolve, (error) => {
        if (resendOn && failureOf(error) === 'unreachable') resendSoon()
        else reject(error)
      })
    }

    function resendSoon() {
      if (!signal.aborted) resend ??= setTimeout(attempt, RESEND_AFTER_MS)
    }

    const deadline = setTimeout(() => controller.abort(), withinMs)
    // The first report is the network as it stands, however late it comes.
    const stopWatching = resendOn?.(() => reports++ > 0 && resendSoon())
    signal.addEventListener('abort', () => {
      clearTimeout(deadline)
      clearTimeout(resend)
      stopWatching?.()
      reject(new RelayError('timed_out'))
    })
    attempt()
  }).finally(() => controller.abort())
}
