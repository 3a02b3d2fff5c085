import { type AppView, INTERCOM_LIMITS, type Listener } from '@glancewell/core/contract/intercom'
import { z } from 'zod'
import type { Line } from '@/lib/intercom/standing'
import {
  type Entry,
  isFresh,
  isSent,
  newReplies,
  type ReplyEntry,
  type SentEntry,
  withEntries,
  withReceipts,
} from '@/lib/intercom/thread'
import { mentions } from '@/lib/prediction/text'
import { readStoredToken } from '@/lib/relay/client'
import { defineStore } from '@/lib/runtime/app'
import { createIntercomLine, postToIntercom } from '@/lib/runtime/intercom-line'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { callStore } from './call'
import { deviceStateStore } from './device-state'
import { erasureStore } from './erasure'
import { noticeStore } from './notices'
import { relayStore } from './relay'

/** The same words again within this time are a double press. */
const REPEAT_MS = 15_000

type IntercomState = {
  line: Line
  /** As the relay last told them, so `listening` holds only while the line is open. */
  listeners: Listener[]
  /** Oldest first. They are never stored, so a restart clears them. */
  entries: Entry[]
  unread: number
  /** After false, the user has been told why not. */
  send(text: string): boolean
  retry(entry: SentEntry): void
  markRead(): void
  onReply(listener: (reply: ReplyEntry) => void): Unsubscribe
  /** An intercom with nobody paired or invited is closed, but not during this work. */
  whileInviting<Result>(work: () => Promise<Result>): Promise<Result>
  /** Unpairs every browser. The relay is told now, or when it can be. */
  close(): Promise<void>
}

/** The line to browsers in other rooms. Until one is invited there is no token, and no request. */
export const intercomStore = defineStore<IntercomState>((app) => (set, get) => {
  const [calls, device] = [callStore(app), deviceStateStore(app)]
  const relay = relayStore(app).getState()
  const erasure = erasureStore(app).getState()
  const { show, catchStorage } = noticeStore(app).getState()
  const replied = createEmitter<ReplyEntry>()
  let hasToken = false
  let inviting = 0
  let lastView: AppView | undefined

  const sync = createIntercomLine(app, {
    report() {
      const callId = calls.getState().call?.id ?? null
      // Nobody can select Call behind another app, so the pages must then miss this one.
      if (!hasToken || !(device.getState().foreground || callId)) return undefined
      const received = lastView?.replies.map(({ body }) => body.id) ?? []
      const awaiting = get().entries.flatMap((entry) => (isSent(entry) ? entry.id : []))
      return { callId, received, awaiting }
    },
    onView: takeView,
    onLost(cause) {
      if (get().line === 'lost' || get().line === 'unpaired') return
      app.log.record('reach the other room', cause)
      set({ line: 'lost' })
    },
    onRefused: () => void get().close(),
  })

  function takeView(view: AppView) {
    const { listeners } = view
    if (listeners.length === 0 && !view.inviting && inviting === 0) return void get().close()
    if (view.version === lastView?.version && get().line === 'open') return
    lastView = view
    const replies = newReplies(get().entries, view, Date.now())
    set({
      line: listeners.length > 0 ? 'open' : 'unpaired',
      listeners,
      entries: withEntries(withReceipts(get().entries, view), replies),
    })
    replies.forEach(takeReply)
  }

  function takeReply(reply: ReplyEntry) {
    const { call, answer, renew } = calls.getState()
    if (call && reply.kind === 'coming' && reply.callId === call.id) {
      if (isFresh(reply, Date.now())) return answer(reply.from)
      // Nobody has come since, yet that answer has silenced every page.
      renew()
    }
    set({ unread: get().unread + 1 })
    replied.emit(reply)
  }

  async function connect() {
    hasToken = (await readStoredToken(app.services.secrets, 'intercomToken')) !== null
    sync()
  }

  function forget() {
    hasToken = false
    lastView = undefined
    sync()
    set({ line: 'unpaired', listeners: [], entries: [], unread: 0 })
  }

  function deliver({ id, text }: SentEntry) {
    const mark = (status: SentEntry['status']) =>
      set({ entries: get().entries.map((one) => (one.id === id ? { ...one, status } : one)) })
    mark('sending')
    sync()
    postToIntercom(app, {
      path: '/intercom/messages',
      body: { id, text },
      reply: z.literal(''),
    }).then(
      () => mark('held'),
      (cause) => {
        app.log.record('send to the other room', cause)
        mark('failed')
      }
    )
  }

  function drop(isErased: (text: string) => boolean) {
    set({ entries: get().entries.filter((entry) => !isErased('text' in entry ? entry.text : '')) })
  }

  calls.subscribe(({ call }, before) => call?.id !== before.call?.id && sync())
  device.subscribe(({ foreground }, before) => {
    // On the way back too: a Call keeps the line open behind another app, until the system suspends this one.
    if (foreground !== before.foreground && get().line === 'open') set({ line: 'connecting' })
    sync()
  })
  relay.onAddressChanged(forget)
  erasure.onErased(({ word }) => drop((text) => !word || mentions(text, word)))
  erasure.onForgotten(drop)
  connect().then(() => hasToken && set({ line: 'connecting' }), app.log.catching('read pairing'))

  return {
    line: 'unpaired',
    listeners: [],
    entries: [],
    unread: 0,
    send(text) {
      const limit = INTERCOM_LIMITS.message
      if (!text || text.length > limit) {
        show({
          text: text ? app.i18n.t('support:tooLong', { limit }) : app.i18n.t('speak:writeFirst'),
        })
        return false
      }
      const at = Date.now()
      const last = get().entries.filter(isSent).at(-1)
      if (last?.text === text && Math.abs(at - last.at) < REPEAT_MS) get().retry(last)
      else {
        const entry: SentEntry = {
          id: app.services.newId(),
          at,
          text,
          status: 'sending',
          reached: [],
        }
        set({ entries: withEntries(get().entries, [entry]) })
        deliver(entry)
      }
      return true
    },
    retry: (entry) => void (entry.status === 'failed' && deliver(entry)),
    markRead: () => set({ unread: 0 }),
    onReply: replied.on,
    async whileInviting(work) {
      inviting++
      try {
        return await work()
      } finally {
        await connect().finally(() => inviting--)
      }
    },
    async close() {
      forget()
      await relay.giveUp(['intercomToken']).catch(catchStorage('unpair browsers'))
    },
  }
})
