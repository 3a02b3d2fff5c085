import { defineStore } from '@/lib/runtime/app'

/** The page that the symbol keyboard shows, which the suggestions above it follow. */
export const openPageStore = defineStore<{ pageId?: string; setPageId(pageId: string): void }>(
  () => (set) => ({ setPageId: (pageId) => set({ pageId }) })
)
