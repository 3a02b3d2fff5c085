import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import {
  createRelayClient,
  type RelayClient,
  TOKEN_NAMES,
  type TokenName,
} from '@/lib/relay/client'
import { handBackTokens, retireTokens } from '@/lib/relay/retired-tokens'
import { defineStore } from '@/lib/runtime/app'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { noticeStore } from './notices'

type RelayState = {
  address: string
  /** The client for the present address. Ask again for each job, since the address can change. */
  client(): Promise<RelayClient>
  /** Takes an address from `readRelayAddress`, and gives up every token of the old one. */
  changeAddress(address: string): Promise<void>
  onAddressChanged(listener: () => void): Unsubscribe
  /** Takes tokens out of use. The relay revokes them now or, after `onDeferred`, when it can. */
  giveUp(names: readonly TokenName[], onDeferred?: () => void): Promise<void>
}

const HAND_BACK_AGAIN_MS = 60_000

/** Null follows the build's address, also when a later build changes it. */
const chosenAddress = deviceValue('relayAddress', z.string().nullable())

export const relayStore = defineStore<RelayState>((app) => (set, get) => {
  const { relayAddress: builtIn, secrets } = app.services
  const changed = createEmitter()
  const nextHandBack = app.createTimer()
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

  function handBack(onDeferred?: () => void) {
    handBackTokens(secrets).catch((cause) => {
      app.log.record('hand back tokens', cause)
      nextHandBack.start(handBack, HAND_BACK_AGAIN_MS)
      onDeferred?.()
    })
  }

  handBack()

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
        await get().giveUp(TOKEN_NAMES).finally(changed.emit)
      } catch (cause) {
        noticeStore(app).getState().storageFailed('change relay', cause)
      }
    },
    onAddressChanged: changed.on,
    async giveUp(names, onDeferred) {
      await retireTokens(secrets, names)
      handBack(onDeferred)
    },
  }
})
