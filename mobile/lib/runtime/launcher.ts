import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import type { Services } from '@/lib/services'
import { type App, createApp } from './app'
import { startApp } from './start-app'

export type Launcher = ReturnType<typeof createLauncher>

/** Keeps one app running. It outlives Root, which Android mounts again with each new activity. */
export function createLauncher(services: Services) {
  /** Null while the app starts. */
  const running = createStore<App | null>(() => null)
  const inTurn = pLimit(1)

  /** `meanwhile` runs while no app does, so it may replace the database's file. */
  function restart(meanwhile?: () => Promise<void>) {
    return inTurn(async () => {
      const stopping = running.getState()
      running.setState(null, true)
      try {
        await stopping?.stop()
        await meanwhile?.()
      } finally {
        const app = createApp(services)
        await startApp(app).catch(app.log.catching('start'))
        running.setState(app, true)
      }
    })
  }

  void restart()
  return { running, restart }
}
