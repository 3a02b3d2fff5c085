import { createStore } from 'zustand/vanilla'
import type { Battery, Power } from '@/lib/comfort/battery'

export function createBatteryStandIn() {
  const power = createStore<Power>(() => ({ percent: 80, plugged: true }))
  const service: Battery = { read: async () => power.getState(), onChange: power.subscribe }
  return { service, power }
}
