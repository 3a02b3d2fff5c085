import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { createEmitter } from '@/lib/emitter'
import { createRelayClient, type RelayClient } from '@/lib/relay/client'
import type { Unsubscribe } from '@/lib/services'
import { defineStore } from './app'
import { noticeStore } from './notices'

export type RelayNeeds = {
  /** The build's own relay. Empty when the build names none. */
  relayAddress: string
}

type RelayState = {
  address: string
  /** The client for the present address. Ask again for each job, since the address can change. */
  client(): Promise<RelayClient>
  /** Takes an address from `readRelayAddress`, and drops every token of the old one. */
  changeAddress(address: string): Promise<void>
  onAddressChanged(listener: () => void): Unsubscribe
}

/** Null follows the build's address, also when a later build changes it. */
const chosenAddress = deviceValue('relayAddress', z.string().nullable())

export const relayStore = defineStore<RelayState, RelayNeeds>((app) => (set, get) => {
  const { relayAddress: builtIn, secrets } = app.services
  const changed = createEmitter()
  let loading: Promise<RelayClient> | undefined

  async function load() {
    try {
      const address = (await chosenAddress.read(app.db)) ?? builtIn
      set({ address })
      return createRelayClient(address, secrets)
    } catch (cause) {
      loading = undefined
      throw cause
    }
  }

  return {
    address: builtIn,
    client: () => (loading ??= load()),
    async changeAddress(address) {
      try {
        const before = await get().client()
        if (address === before.address) return
        await chosenAddress.write(app.db, address === builtIn ? null : address)
        loading = Promise.resolve(createRelayClient(address, secrets))
        set({ address })
        await before.removeEveryToken().finally(changed.emit)
      } catch {
        noticeStore(app).getState().storageFailed()
      }
    },
    onAddressChanged: changed.on,
  }
})
