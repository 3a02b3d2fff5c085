import type { HardwareKeys } from '@/lib/services'

export const browserKeys: HardwareKeys = {
  listen(listener, { exclusive }) {
    const listening = new AbortController()

    function onKey(event: KeyboardEvent) {
      const browsersOwn = event.ctrlKey || event.metaKey || /^F\d/.test(event.code)
      if (exclusive && !browsersOwn) event.preventDefault()
      const character = !browsersOwn && [...event.key].length === 1 ? event.key : ''
      listener({ key: event.code, down: event.type === 'keydown', character })
    }

    for (const type of ['keydown', 'keyup'] as const) {
      addEventListener(type, onKey, { capture: true, signal: listening.signal })
    }
    return () => listening.abort()
  },
}
