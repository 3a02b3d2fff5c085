import { randomBytes } from 'node:crypto'
import { AbortController, AbortSignal } from 'abort-controller'
import { fillEngineGaps } from '@/lib/matter/engine-gaps'

// Node would hide what a phone lacks, so it gets React Native's abort signals, with Expo's `any`.
Object.assign(globalThis, { AbortController, AbortSignal })
AbortSignal.any = (signals) => {
  const controller = new AbortController()
  for (const signal of signals) {
    if (signal.aborted) controller.abort(signal.reason)
    else signal.addEventListener('abort', () => controller.abort(signal.reason))
  }
  return controller.signal
}
delete globalThis.FinalizationRegistry
delete globalThis.crypto

// The virtual devices share the library, and import it before the app does.
fillEngineGaps(randomBytes)
