import type { HomeProvider } from '@/lib/home/provider'
import { RelayError } from '@/lib/relay/client'
import { defineStore } from '@/lib/runtime/app'
import { followLocalDevices } from './local-devices'

export const matterStore = defineStore<HomeProvider>((app) => (set) => ({
  ...followLocalDevices(app, 'matter', set),
  async refresh() {},
  send: () => Promise.reject(new RelayError('device_not_found')),
}))
