import type { i18n } from 'i18next'
import { createStore, type StateCreator, type StoreApi } from 'zustand/vanilla'
import { createDatabase, type Database } from '@/db/database'
import { migrate } from '@/db/migrate'
import { createI18n } from '@/lib/i18n'
import type { CoreServices } from '@/lib/services'

/** `Needs` is what a store asks of the device beyond the core services. */
export type App<Needs = unknown> = {
  services: CoreServices & Needs
  db: Database
  i18n: i18n
  stores: Map<unknown, unknown>
}

export type StoreOf<State, Needs = unknown> = (app: App<Needs>) => StoreApi<State>

export function createApp<Needs>(services: CoreServices & Needs): App<Needs> {
  const db = createDatabase(async () => {
    const connection = await services.openDatabase()
    await migrate(connection)
    return connection
  })
  return { services, db, i18n: createI18n(), stores: new Map() }
}

/** A store is made on first use, once an app, so a feature costs nothing until it is opened. */
export function defineStore<State, Needs = unknown>(
  initialise: (app: App<Needs>) => StateCreator<State>
): StoreOf<State, Needs> {
  return (app) => {
    if (!app.stores.has(initialise)) app.stores.set(initialise, createStore(initialise(app)))
    return app.stores.get(initialise) as StoreApi<State>
  }
}
