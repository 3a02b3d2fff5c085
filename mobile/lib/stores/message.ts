import { z } from 'zod'
import { deviceValue } from '@/db/device-values'
import {
  type Edit,
  editMessage,
  MAX_MESSAGE_LENGTH,
  type Message,
  messageOf,
} from '@/lib/message/message'
import { defineStore } from './app'
import { noticeStore } from './notices'
import { speechStore } from './speech'

type MessageState = {
  message: Message
  load(): Promise<void>
  edit(edit: Edit): void
  speak(): void
}

const draft = deviceValue(
  'draft',
  z.object({ text: z.string(), caret: z.number(), finished: z.boolean() })
)

export const messageStore = defineStore<MessageState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  let saving = false
  let failing = false

  /** One write at a time, always of the newest text. A run of failures is reported once. */
  async function saveDraft() {
    if (saving) return
    saving = true
    const { message } = get()
    try {
      const { text, caret, finished } = message
      await draft.write(app.db, { text, caret, finished })
      failing = false
    } catch {
      if (!failing) notices.storageFailed()
      failing = true
    }
    saving = false
    if (get().message !== message) void saveDraft()
  }

  return {
    message: messageOf(''),
    async load() {
      const stored = await draft.read(app.db).catch(notices.storageFailed)
      if (stored && get().message.text === '') set({ message: { ...messageOf(''), ...stored } })
    },
    edit(edit) {
      const message = editMessage(get().message, edit)
      if (message.text.length > MAX_MESSAGE_LENGTH) {
        const text = app.i18n.t('speak:tooLong', { limit: MAX_MESSAGE_LENGTH })
        return notices.show({ text, tone: 'error' })
      }
      set({ message })
      void saveDraft()
    },
    speak() {
      const text = get().message.text.trim()
      if (!text) return notices.show({ text: app.i18n.t('speak:writeFirst') })
      speechStore(app).getState().say(text)
      get().edit({ type: 'finish' })
    },
  }
})
