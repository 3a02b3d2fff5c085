import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import { createRelayClient, type RelayClient } from '@/lib/relay/client'
import { defineStore } from '@/lib/runtime/app'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { noticeStore } from './notices'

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

export const relayStore = defineStore<RelayState>((app) => (set, get) => {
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
    async client() {
      if (app.signal.aborted) throw new Error('The app has stopped.')
      return (loading ??= load())
    },
    async changeAddress(address) {
      try {
        const before = await get().client()
        if (address === before.address) return
        await chosenAddress.write(app.db, address === builtIn ? null : address)
        loading = Promise.resolve(createRelayClient(address, secrets))
        set({ address })
        await before.removeEveryToken().finally(changed.emit)
      } catch (cause) {
        noticeStore(app).getState().storageFailed('change relay', cause)
      }
    },
    onAddressChanged: changed.on,
  }
})
