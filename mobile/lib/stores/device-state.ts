import { defineStore } from '@/lib/runtime/app'

export const deviceStateStore = defineStore<{ online: boolean; foreground: boolean }>(
  ({ services, onStop }) =>
    (set, get) => {
      set({ online: true, foreground: true })
      onStop(services.watchOnline((online) => set({ online })))
      onStop(services.watchForeground((foreground) => set({ foreground })))
      return get()
    }
)
