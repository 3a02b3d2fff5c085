import { MAX_SUPPORT_MESSAGE_LENGTH, supportBodySchema } from '@glancewell/core/contract/support'
import pLimit from 'p-limit'
import {
  appendChatMessages,
  type ChatMessage,
  countUnreadChatMessages,
  listLatestChatMessages,
  markChatRead,
  requeueFailedChatMessages,
} from '@/db/chat-messages'
import { defineStore } from '@/lib/runtime/app'
import { formatReport } from '@/lib/runtime/error-log'
import { fetchNextPage, readThreadToken, sendNextMessage } from '@/lib/support/thread'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { deviceStateStore } from './device-state'
import { followDraft } from './drafts'
import { noticeStore } from './notices'
import { relayStore } from './relay'

const OPEN_POLL_MS = 3000
const CLOSED_POLL_MS = 60_000
export const MESSAGES_AT_A_TIME = 100

type SupportState = {
  /** The end of the thread, oldest first. Null until the chat has been opened. */
  messages: ChatMessage[] | null
  hasEarlier: boolean
  unread: number
  draft: string
  setDraft(draft: string): void
  /** Whether the error log follows the next message. It is switched off again once that is queued. */
  attachLog: boolean
  setAttachLog(attachLog: boolean): void
  /** Queues the draft. One that cannot be stored stays the draft. */
  send(): Promise<void>
  /** Queues every failed message again, which keeps their order and takes one selection. */
  retry(): Promise<void>
  showEarlier(): Promise<void>
  /** While it lasts, replies are fetched within seconds and count as read. */
  open(): Unsubscribe
  sync(): Promise<void>
}

export const supportStore = defineStore<SupportState>((app) => (set, get) => {
  const { db } = app
  const device = deviceStateStore(app)
  const { show, storageFailed, catchStorage } = noticeStore(app).getState()
  const kept = followDraft(app, 'support', (draft) => set({ draft }))
  const inTurn = pLimit(1)
  const nextSync = app.createTimer()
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
    const record = app.log.catching('send to support')
    while (await sendNextMessage(db, relay, record).catch(record)) await reload()
    // With no token nobody has written yet, and the relay need not hear of this device.
    const token = await readThreadToken(db, relay)
    while (token) {
      const page = await fetchNextPage(db, relay, token)
      if (page) await reload()
      if (!page?.more) return
    }
  }

  const sync = () =>
    inTurn(async () => {
      nextSync.clear()
      const { online, foreground } = device.getState()
      if (!online || !foreground) return
      await exchange().catch(app.log.catching('fetch from support'))
      nextSync.start(sync, shown > 0 ? OPEN_POLL_MS : CLOSED_POLL_MS)
    })

  async function reloadAndSync() {
    await reload().catch(catchStorage('read support chat'))
    void sync()
  }

  function queuedMessage(body: string): ChatMessage {
    return {
      id: app.services.newId(),
      body,
      fromUser: true,
      status: 'queued',
      createdAt: Date.now(),
    }
  }

  device.subscribe(sync)
  void reloadAndSync()

  return {
    messages: null,
    hasEarlier: false,
    unread: 0,
    draft: kept.text,
    setDraft: kept.keep,
    attachLog: false,
    setAttachLog: (attachLog) => set({ attachLog }),
    async send() {
      const { draft, attachLog } = get()
      if (!draft.trim()) return
      const { data: body } = supportBodySchema.safeParse(draft.replaceAll('\0', ''))
      if (!body) {
        const text = app.i18n.t('support:tooLong', { limit: MAX_SUPPORT_MESSAGE_LENGTH })
        return show({ text, tone: 'error' })
      }
      kept.keep('')
      set({ attachLog: false })
      const report = attachLog ? [formatReport(app.services.about, app.log.entries.getState())] : []
      await appendChatMessages(db, [body, ...report].map(queuedMessage)).then(
        reloadAndSync,
        (cause) => {
          kept.keep(draft)
          set({ attachLog })
          storageFailed('queue support message', cause)
        }
      )
    },
    retry: () =>
      requeueFailedChatMessages(db).then(reloadAndSync, catchStorage('retry support messages')),
    showEarlier() {
      shown += MESSAGES_AT_A_TIME
      return reload().catch(catchStorage('read support chat'))
    },
    open() {
      shown = MESSAGES_AT_A_TIME
      void reloadAndSync()
      return () => void (shown = 0)
    },
    sync,
  }
})
