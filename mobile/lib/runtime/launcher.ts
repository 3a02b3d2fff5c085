import pLimit from 'p-limit'
import pTimeout from 'p-timeout'
import { createStore } from 'zustand/vanilla'
import type { Services } from '@/lib/services'
import { noticeStore } from '@/lib/stores/notices'
import { type App, createApp } from './app'
import { startApp } from './start-app'

/** A database that hangs never closes, and the screen is blank for as long as this waits. */
const LONGEST_STOP_MS = 8000

export type Launcher = ReturnType<typeof createLauncher>

/** Keeps one app running. It outlives Root, which Android mounts again with each new activity. */
export function createLauncher(services: Services) {
  /** Null while the app starts. */
  const running = createStore<App | null>(() => null)
  const inTurn = pLimit(1)

  /**
   * `meanwhile` runs while no app does, so it may replace the database's file. If the database does
   * not close, it is left out and this rejects. Either way an app is running afterwards.
   */
  function restart(meanwhile?: () => Promise<void>) {
    return inTurn(async () => {
      const stopping = running.getState()
      running.setState(null, true)
      let failure: unknown
      try {
        if (stopping) await pTimeout(stopping.stop(), { milliseconds: LONGEST_STOP_MS })
        await meanwhile?.()
      } catch (cause) {
        throw (failure = cause)
      } finally {
        const app = createApp(services, restart)
        await startApp(app).catch(app.log.catching('start'))
        if (failure) noticeStore(app).getState().storageFailed('restart', failure)
        running.setState(app, true)
      }
    })
  }

  void restart()
  return { running, restart }
}
