import { defineStore } from './app'

export const NOTICE_MS = 5000

export type Notice = { text: string; tone?: 'info' | 'error'; undo?: () => void }

type NoticeState = {
  notice: Notice | null
  show(notice: Notice): void
  dismiss(): void
  /** For a failed read or write. It takes no error, since one may quote the user's words. */
  storageFailed(): void
}

export const noticeStore = defineStore<NoticeState>(({ i18n }) => (set, get) => {
  let expiry: ReturnType<typeof setTimeout> | undefined
  return {
    notice: null,
    show(notice) {
      clearTimeout(expiry)
      expiry = setTimeout(get().dismiss, NOTICE_MS)
      set({ notice })
    },
    dismiss: () => set({ notice: null }),
    storageFailed: () => get().show({ text: i18n.t('storageFailed'), tone: 'error' }),
  }
})
