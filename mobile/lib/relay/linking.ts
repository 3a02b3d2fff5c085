import { type LinkStart, linkStartSchema, linkStatusSchema } from '@glancewell/core/contract/link'
import type { Timer } from '@/lib/runtime/lifetime'
import { type RelayClient, RelayError } from './client'
import { startStopwatch } from './stopwatch'

export async function requestCode(relay: RelayClient, signal: AbortSignal) {
  const path = '/assistant/link'
  return (await relay.call({ method: 'POST', path, reply: linkStartSchema, signal })).data
}

/** Gives the tokens once the supporter has confirmed the code, or null if they never do. */
export async function awaitConfirmation(
  relay: RelayClient,
  start: LinkStart,
  signal: AbortSignal,
  timer: Timer
) {
  const age = startStopwatch()
  let lastTry = false
  while (!signal.aborted && !lastTry) {
    await new Promise<void>((resolve) => timer.start(resolve, start.pollInterval * 1000))
    // The app may have slept behind the browser, so it asks once more after the code has run out.
    lastTry = age() >= start.expiresIn * 1000
    const reply = await relay
      .call({
        method: 'POST',
        path: '/assistant/link/status',
        body: { linkToken: start.linkToken },
        reply: linkStatusSchema,
        signal,
      })
      .catch(ignoreRelayError)
    if (reply?.data.status === 'linked') return reply.data
    if (reply?.data.status === 'expired') break
  }
  return null
}

function ignoreRelayError(error: unknown) {
  if (error instanceof RelayError) return null
  throw error
}
