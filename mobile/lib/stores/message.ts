import { deviceValue } from '@/db/device-values'
import { DRAFT_NAMES } from '@/db/erasure'
import { isSameMessage } from '@/db/forget-message'
import {
  type Edit,
  editMessage,
  markedPrivate,
  MAX_MESSAGE_LENGTH,
  type Message,
  messageOf,
  snapshotSchema,
  spokenFormsOf,
  withoutWord,
} from '@/lib/message/message'
import { defineStore } from '@/lib/runtime/app'
import { createAutosave } from '@/lib/runtime/autosave'
import { HOUR_MS } from '@/lib/utils/time'
import { erasureStore } from './erasure'
import { historyStore } from './history'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { speechStore } from './speech'

type MessageState = {
  message: Message
  load(): Promise<void>
  edit(edit: Edit): void
  speak(): void
  /** Marks the message private and erases what is stored of it, or takes the mark off. */
  setPrivate(isPrivate: boolean): Promise<void>
  /** Ask before storing the message anywhere. After false, the user has been told why not. */
  mayStore(): boolean
  lastSaid(): Promise<string | null>
  /** Erases each time that this was said, and all that was learned from it. */
  forget(text: string): Promise<void>
}

/** Marking "thank you" private takes back this talk's, and not those of years. */
const SAME_TALK_MS = HOUR_MS

const draft = deviceValue(DRAFT_NAMES.message, snapshotSchema)

export const messageStore = defineStore<MessageState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const saveDraft = createAutosave(app, 'save draft', () => {
    const { message } = get()
    // The mark outlives a restart, since the user will write the message again.
    const { past, ...snapshot } = message.privacy ? markedPrivate(messageOf('')) : message
    return draft.write(app.db, snapshot)
  })

  erasureStore(app)
    .getState()
    .onErased(({ word }) => {
      set({ message: word ? withoutWord(get().message, word) : messageOf('') })
      speechStore(app).setState({ queue: null, unspoken: null })
      void saveDraft()
    })

  async function erase(texts: string[], since?: number) {
    const speech = speechStore(app)
    const isErased = ({ text }: { text: string }) => texts.some((one) => isSameMessage(one, text))
    if (speech.getState().queue?.segments.every(isErased)) speech.setState({ queue: null })
    const { language } = profileStore(app).getState().profile
    void saveDraft()
    const erased = await erasureStore(app).getState().forget({ texts, language, since })
    await saveDraft()
    return erased
  }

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
      const segments = [{ text, private: get().message.privacy !== undefined }]
      speechStore(app).getState().sayQueue({ segments, position: 0 })
      get().edit({ type: 'finish' })
    },
    async setPrivate(isPrivate) {
      const message = isPrivate
        ? markedPrivate(get().message)
        : { ...get().message, privacy: undefined }
      set({ message })
      notices.show({ text: app.i18n.t(`comfort:private.${message.privacy ?? 'ended'}`) })
      if (isPrivate && message.text) await erase(spokenFormsOf(message), Date.now() - SAME_TALK_MS)
      else await saveDraft()
    },
    mayStore() {
      const { privacy } = get().message
      if (privacy) notices.show({ text: app.i18n.t('comfort:private.refused') })
      return !privacy
    },
    async lastSaid() {
      const { text, finished, privacy } = get().message
      if (finished && privacy) return text.trim()
      return (await historyStore(app).getState().listRecent()).at(0) ?? null
    },
    async forget(text) {
      const { message } = get()
      const isOnShow = isSameMessage(message.text, text)
      set({
        message: { ...(isOnShow ? editMessage(message, { type: 'clear' }) : message), past: [] },
      })
      if (await erase([text])) notices.show({ text: app.i18n.t('comfort:forget.done') })
    },
  }
})
