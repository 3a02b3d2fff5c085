import { defineStore } from '@/lib/runtime/app'

export const NOTICE_MS = 5000
const READING_MS_A_CHARACTER = 75

export type Notice = { text: string; tone?: 'info' | 'error'; undo?: () => void }

type NoticeState = {
  notice: Notice | null
  show(notice: Notice): void
  dismiss(): void
  /** Starts an Undo's time again, for someone who needs several selections to reach it. */
  keepUndo(): void
  /** Tells the user of a failed read or write, and records it in the error log. */
  storageFailed(operation: string, cause: unknown): void
  /** The same, for `.catch()`. */
  catchStorage(operation: string): (cause: unknown) => undefined
}

export const noticeStore = defineStore<NoticeState>((app) => (set, get) => {
  const expiry = app.createTimer()
  return {
    notice: null,
    show(notice) {
      expiry.start(get().dismiss, durationOf(notice))
      set({ notice })
    },
    dismiss: () => set({ notice: null }),
    keepUndo() {
      if (get().notice?.undo) expiry.start(get().dismiss, NOTICE_MS)
    },
    storageFailed(operation, cause) {
      app.log.record(operation, cause)
      get().show({ text: app.i18n.t('storageFailed'), tone: 'error' })
    },
    catchStorage: (operation) => (cause) => void get().storageFailed(operation, cause),
  }
})

/** A long notice stays long enough to be read. Undo always has the same time. */
export function durationOf({ text, undo }: Notice) {
  return undo ? NOTICE_MS : Math.max(NOTICE_MS, text.length * READING_MS_A_CHARACTER)
}
