import { deviceValue } from '@/db/device-values'
import {
  type Edit,
  editMessage,
  MAX_MESSAGE_LENGTH,
  type Message,
  messageOf,
  snapshotSchema,
} from '@/lib/message/message'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'
import { speechStore } from './speech'

type MessageState = {
  message: Message
  load(): Promise<void>
  edit(edit: Edit): void
  speak(): void
}

const draft = deviceValue('draft', snapshotSchema)

export const messageStore = defineStore<MessageState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  let saving = false
  let failing = false

  const write = ({ past, ...snapshot }: Message) => draft.write(app.db, snapshot)

  /** One write at a time, always of the newest text. A run of failures is reported once. */
  async function saveDraft() {
    if (saving) return
    saving = true
    const { message } = get()
    try {
      await write(message)
      failing = false
    } catch (cause) {
      if (!failing) notices.storageFailed('save draft', cause)
      failing = true
    }
    saving = false
    if (get().message !== message) void saveDraft()
  }

  // The last write may have failed, or be of older text, and no other could follow it.
  app.onStop(
    () => (saving || failing) && write(get().message).catch(app.log.catching('save draft'))
  )

  return {
    message: messageOf(''),
    async load() {
      const stored = await draft.read(app.db).catch(notices.catchStorage('read draft'))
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
