import { noticeStore } from '@/lib/stores/notices'
import type { App } from './app'

/**
 * Gives a function to call after each change. `write` stores the newest value, and only one runs at
 * a time. A run of failures is reported once.
 */
export function createAutosave(app: App, operation: string, write: () => Promise<void>) {
  let saving: Promise<void> | undefined
  let outdated = false
  let failing = false

  async function catchUp() {
    while (outdated && !app.signal.aborted) {
      outdated = false
      try {
        await write()
        failing = false
      } catch (cause) {
        if (!failing) noticeStore(app).getState().storageFailed(operation, cause)
        failing = true
      }
    }
    saving = undefined
  }

  // The last write may have failed, or be of an older value, and no other could follow it.
  app.onStop(() => (outdated || failing) && write().catch(app.log.catching(operation)))

  return () => {
    outdated = true
    return (saving ??= catchUp())
  }
}
