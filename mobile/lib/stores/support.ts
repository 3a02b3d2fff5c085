import {
  MAX_SUPPORT_MESSAGE_LENGTH,
  supportBodySchema,
} from '@glancewell/relay-server/contract/support'
import pLimit from 'p-limit'
import {
  appendChatMessages,
  type ChatMessage,
  countUnreadChatMessages,
  listLatestChatMessages,
  markChatRead,
  requeueFailedChatMessages,
} from '@/db/chat-messages'
import type { Unsubscribe } from '@/lib/services'
import { fetchNextPage, sendNextMessage } from '@/lib/support/thread'
import { defineStore } from './app'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'
import { type RelayNeeds, relayStore } from './relay'

export const OPEN_POLL_MS = 3000
export const CLOSED_POLL_MS = 60_000
export const MESSAGES_AT_A_TIME = 100

type SupportState = {
  /** The end of the thread, oldest first. Null until the chat has been opened. */
  messages: ChatMessage[] | null
  hasEarlier: boolean
  unread: number
  /** Kept here so that leaving the chat loses nothing that was typed. */
  draft: string
  setDraft(draft: string): void
  /** Queues the draft. One that cannot be stored stays the draft. */
  send(): Promise<void>
  /** Queues every failed message again, which keeps their order and takes one selection. */
  retry(): Promise<void>
  showEarlier(): Promise<void>
  /** While it lasts, replies are fetched within seconds and count as read. */
  open(): Unsubscribe
  sync(): Promise<void>
}

export const supportStore = defineStore<SupportState, RelayNeeds>((app) => (set, get) => {
  const { db } = app
  const device = deviceStateStore(app)
  const { show, storageFailed } = noticeStore(app).getState()
  const inTurn = pLimit(1)
  let nextSync: ReturnType<typeof setTimeout> | undefined
  /** How many messages the open chat shows. Zero while it is closed. */
  let shown = 0

  async function reload() {
    const limit = shown
    if (limit === 0) return set({ unread: await countUnreadChatMessages(db) })
    const latest = await listLatestChatMessages(db, limit + 1)
    set({ messages: latest.slice(-limit), hasEarlier: latest.length > limit, unread: 0 })
    await markChatRead(db)
  }

  async function exchange() {
    const relay = await relayStore(app).getState().client()
    while (await sendNextMessage(db, relay).catch(() => false)) await reload()
    // With no token nobody has written yet, and the relay need not hear of this device.
    const token = await relay.readToken('supportToken')
    while (token) {
      const page = await fetchNextPage(db, relay, token)
      if (page) await reload()
      if (!page?.more) return
    }
  }

  const sync = () =>
    inTurn(async () => {
      clearTimeout(nextSync)
      const { online, foreground } = device.getState()
      if (!online || !foreground) return
      await exchange().catch(() => undefined)
      nextSync = setTimeout(sync, shown > 0 ? OPEN_POLL_MS : CLOSED_POLL_MS)
    })

  async function reloadAndSync() {
    await reload().catch(storageFailed)
    void sync()
  }

  device.subscribe(sync)
  void reloadAndSync()

  return {
    messages: null,
    hasEarlier: false,
    unread: 0,
    draft: '',
    setDraft: (draft) => set({ draft }),
    async send() {
      const { draft } = get()
      if (!draft.trim()) return
      const { data: body } = supportBodySchema.safeParse(draft.replaceAll('\0', ''))
      if (!body) {
        const text = app.i18n.t('support:tooLong', { limit: MAX_SUPPORT_MESSAGE_LENGTH })
        return show({ text, tone: 'error' })
      }
      set({ draft: '' })
      const message = { id: app.services.newId(), body, fromUser: true, createdAt: Date.now() }
      await appendChatMessages(db, [{ ...message, status: 'queued' }]).then(reloadAndSync, () => {
        set({ draft })
        storageFailed()
      })
    },
    retry: () => requeueFailedChatMessages(db).then(reloadAndSync, storageFailed),
    showEarlier() {
      shown += MESSAGES_AT_A_TIME
      return reload().catch(storageFailed)
    },
    open() {
      shown = MESSAGES_AT_A_TIME
      void reloadAndSync()
      return () => void (shown = 0)
    },
    sync,
  }
})
