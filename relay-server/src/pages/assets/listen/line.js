import { settings } from './settings.js'

const { path, holdMs, graceMs } = settings
const RETRY_MS = 1000

/** Rejects unless the relay takes it in time. */
export async function post(route, body, waitMs = graceMs, request = new AbortController()) {
  const timer = setTimeout(() => request.abort('late'), waitMs)
  try {
    const response = await fetch(`${path}/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: request.signal,
    })
    if (!response.ok) throw new Error('The relay refused.', { cause: response.status })
    return response.status === 204 ? undefined : await response.json()
  } finally {
    clearTimeout(timer)
  }
}

/**
 * Keeps one sync waiting at the relay. Each reply starts the next, because a hidden tab's timers
 * may run only once a minute. Gives the function that reports a change at once.
 */
export function openLine({ report, onView, onLost, onUnpaired }) {
  let request

  async function run() {
    let known
    let failures = 0
    for (;;) {
      request = new AbortController()
      try {
        const view = await post(
          'sync',
          { ...report(), known },
          graceMs + (known ? holdMs : 0),
          request
        )
        known = view.version
        failures = 0
        onView(view)
      } catch (error) {
        known = undefined
        if (error.cause === 401) return onUnpaired()
        if (request.signal.reason === 'changed') continue
        // One quick failure may be no more than an instance that is being replaced.
        if (++failures > 1 || request.signal.reason === 'late') onLost()
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
      }
    }
  }

  void run()
  return () => request.abort('changed')
}
