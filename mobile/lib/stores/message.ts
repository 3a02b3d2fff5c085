import { deviceValue } from '@/db/device-values'
import { DRAFT_NAMES } from '@/db/erasure'
import {
  type Edit,
  editMessage,
  MAX_MESSAGE_LENGTH,
  type Message,
  messageOf,
  snapshotSchema,
  withoutWord,
} from '@/lib/message/message'
import { defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { erasureStore } from './erasure'
import { noticeStore } from './notices'
import { speechStore } from './speech'

type MessageState = {
  message: Message
  load(): Promise<void>
  edit(edit: Edit): void
  speak(): void
}

const draft = deviceValue(DRAFT_NAMES.message, snapshotSchema)

export const messageStore = defineStore<MessageState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const saveDraft = createAutosave(app, 'save draft', () => {
    const { past, ...snapshot } = get().message
    return draft.write(app.db, snapshot)
  })

  erasureStore(app)
    .getState()
    .onErased(({ word }) => {
      set({ message: word ? withoutWord(get().message, word) : messageOf('') })
      speechStore(app).setState({ queue: null, unspoken: null })
      void saveDraft()
    })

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
