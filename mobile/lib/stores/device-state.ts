import { defineStore } from './app'

export const deviceStateStore = defineStore<{ online: boolean; foreground: boolean }>(
  ({ services }) =>
    (set, get) => {
      set({ online: true, foreground: true })
      services.watchOnline((online) => set({ online }))
      services.watchForeground((foreground) => set({ foreground }))
      return get()
    }
)
