import type { EventEmitter } from 'node:events'
import { SYNC_TIMES } from '@glancewell/core/contract/intercom'
import type { Signals } from '../db/intercom-types'
import { hashToken } from '../keyring'

interface Wait {
  topic: string
  /** The version of the view that the caller has. */
  known?: string
  /** Its `close` ends the wait. */
  response: EventEmitter
}

/**
 * Gives the view once it differs from the known one, or the time is up. It looks once more at the
 * end, which is how a lost signal is made good and a silent party is missed.
 */
export async function holdUntilChanged<View extends object>(
  signals: Signals,
  { topic, known, response }: Wait,
  look: () => Promise<View>
) {
  let over = false
  let wake = () => {}
  function end() {
    over = true
    wake()
  }
  const unwatch = signals.watch(topic, () => wake())
  const timer = setTimeout(end, SYNC_TIMES.holdMs)
  response.once('close', end)

  try {
    for (;;) {
      // Made before the look, so that a signal which comes during it is not missed.
      const woken = new Promise<void>((resolve) => (wake = resolve))
      const view = await look()
      const version = hashToken(JSON.stringify(view))
      if (over || version !== known) return { ...view, version, now: Date.now() }
      await woken
    }
  } finally {
    unwatch()
    clearTimeout(timer)
  }
}
