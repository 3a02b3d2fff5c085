/** One pending call. Starting it again replaces the call that was waiting. */
export type Timer = { start(run: () => void, afterMs: number): void; clear(): void }

export type Lifetime = Omit<ReturnType<typeof createLifetime>, 'end'>

/** Owns an app's timers and its listeners on the device, so that stopping it releases them all. */
export function createLifetime() {
  const controller = new AbortController()
  const { signal } = controller
  const releases = new Set<() => void>()

  return {
    /** Aborted once the app has stopped. */
    signal,
    onStop(release: () => void) {
      if (signal.aborted) release()
      else releases.add(release)
    },
    createTimer(): Timer {
      let handle: ReturnType<typeof setTimeout> | undefined
      function clear() {
        clearTimeout(handle)
        releases.delete(clear)
      }
      return {
        clear,
        start(run, afterMs) {
          clear()
          if (signal.aborted) return
          releases.add(clear)
          handle = setTimeout(() => {
            clear()
            run()
          }, afterMs)
        },
      }
    },
    end() {
      controller.abort()
      releases.forEach((release) => release())
      releases.clear()
    },
  }
}
