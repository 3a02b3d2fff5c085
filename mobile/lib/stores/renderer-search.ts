import { failureOf } from '@/lib/relay/client'
import { defineStore } from '@/lib/runtime/app'
import { findRenderers } from '@/lib/runtime/find-renderers'
import type { Renderer } from '@/lib/upnp/description'
import { readRendererAddress, SSDP_GROUP } from '@/lib/upnp/discovery'
import { localDeviceStore } from './local-devices'
import { upnpStore } from './upnp'

type SearchFailure = 'noWifi' | 'badAddress' | 'noneFound' | 'noAnswer' | 'refused'

type RendererSearchState = {
  /** As typed. With none, the whole network is searched, where the platform allows that. */
  address: string
  step: 'searching' | 'adding' | null
  found: Renderer[]
  failure: SearchFailure | null
  search(address: string): Promise<void>
  /** False when it failed, with the reason in `failure`. */
  add(renderer: Renderer): Promise<boolean>
}

export const rendererSearchStore = defineStore<RendererSearchState>((app) => (set, get) => {
  let turn = 0

  return {
    address: '',
    step: null,
    found: [],
    failure: null,
    async search(typed) {
      if (get().step === 'adding') return
      const own = ++turn
      const address = typed.trim()
      const where = address ? readRendererAddress(address) : { hosts: [SSDP_GROUP] }
      set({ address, step: null, found: [], failure: null })
      if (localDeviceStore(app).getState().addresses?.length === 0)
        return set({ failure: 'noWifi' })
      if (!where) return set({ failure: 'badAddress' })
      if (!address && !app.services.upnpNetwork.maySendMulticast) return

      set({ step: 'searching' })
      await findRenderers(app, where, (renderer) => {
        const isNew = get().found.every(({ endpointId }) => endpointId !== renderer.endpointId)
        if (own === turn && isNew) set({ found: [...get().found, renderer] })
        return own !== turn
      })
      if (own !== turn) return
      const failure = address ? 'noAnswer' : 'noneFound'
      set({ step: null, failure: get().found.length > 0 ? null : failure })
    },
    async add(renderer) {
      if (get().step === 'adding') return false
      turn++
      set({ step: 'adding', failure: null })
      try {
        await upnpStore(app).getState().add(renderer)
        set({ step: null })
        return true
      } catch (error) {
        app.log.record('add speaker', error)
        set({ step: null, failure: failureOf(error) === 'device_refused' ? 'refused' : 'noAnswer' })
        return false
      }
    },
  }
})
