import { type HomeProvider, type ProviderName, providerNameOf } from '@/lib/home/provider'
import type { App } from './app'
import { matterStore } from '@/lib/stores/matter'
import { relayHomeStore } from '@/lib/stores/relay-home'
import { upnpStore } from '@/lib/stores/upnp'

type ProviderStore = {
  getState(): HomeProvider
  subscribe(listener: (now: HomeProvider, before: HomeProvider) => void): unknown
}

const PROVIDERS: Record<ProviderName, (app: App) => ProviderStore> = {
  matter: matterStore,
  upnp: upnpStore,
  relay: relayHomeStore,
}

export function providersOf(app: App) {
  return Object.values(PROVIDERS).map((store) => store(app))
}

export function providerOf(app: App, endpointId: string) {
  return PROVIDERS[providerNameOf(endpointId)](app).getState()
}
