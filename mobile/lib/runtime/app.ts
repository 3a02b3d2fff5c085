import type { i18n } from 'i18next'
import { createStore, type StateCreator, type StoreApi } from 'zustand/vanilla'
import { createDatabase, type Database } from '@/db/database'
import { createI18n } from '@/lib/i18n'
import type { Services } from '@/lib/services'
import { createErrorLog, type ErrorLog } from './error-log'
import { createLifetime, type Lifetime } from './lifetime'
import { createStorageOpener } from './open-storage'

export type App = Lifetime & {
  services: Services
  db: Database
  i18n: i18n
  log: ErrorLog
  stores: Map<unknown, unknown>
  /** Releases every timer and listener, lets the writes that have begun end, and closes the database. */
  stop(): Promise<void>
  /** Stops this app and starts another. `meanwhile` runs while the database is closed. */
  restart(meanwhile?: () => Promise<void>): Promise<unknown>
}

export type StoreOf<State> = (app: App) => StoreApi<State>

export function createApp(services: Services, restart: App['restart']): App {
  const { end, ...lifetime } = createLifetime()
  const log = createErrorLog(services.errorLogFile)
  const db = createDatabase(createStorageOpener(services, log))

  async function stop() {
    // Work that is cut short by the stop fails, and is no fault worth recording.
    const logClosed = log.close()
    end()
    await Promise.all([logClosed, db.close()])
  }

  return { ...lifetime, services, db, i18n: createI18n(), log, stores: new Map(), stop, restart }
}

/** A store is made on first use, once an app, so a feature costs nothing until it is opened. */
export function defineStore<State>(initialise: (app: App) => StateCreator<State>): StoreOf<State> {
  return (app) => {
    if (!app.stores.has(initialise)) app.stores.set(initialise, createStore(initialise(app)))
    return app.stores.get(initialise) as StoreApi<State>
  }
}
