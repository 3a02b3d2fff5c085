import type { Lifetime } from './lifetime'

/** Resolves after `ms`, or sooner if the signal aborts or the app stops. */
export function pause(app: Lifetime, ms: number, signal?: AbortSignal) {
  const timer = app.createTimer()
  const signals = signal ? [app.signal, signal] : [app.signal]
  return new Promise<void>((resolve) => {
    function end() {
      timer.clear()
      signals.forEach((one) => one.removeEventListener('abort', end))
      resolve()
    }
    timer.start(end, ms)
    signals.forEach((one) => one.addEventListener('abort', end))
    if (signals.some(({ aborted }) => aborted)) end()
  })
}
