import { MAX_ASK_LENGTH } from '@glancewell/core/contract/assistant'
import { shallow } from 'zustand/vanilla/shallow'
import {
  deleteExchange,
  deleteExchanges,
  type Exchange,
  listExchanges,
  writeExchange,
} from '@/db/assistant-exchanges'
import { mentions } from '@/lib/prediction/text'
import { defineStore } from '@/lib/runtime/app'
import { type Choice, createResponder } from '@/lib/runtime/requests/responder'
import { sayReply } from '@/lib/runtime/requests/say-reply'
import { followDraft } from './drafts'
import { erasureStore } from './erasure'
import { homeCommandStore } from './home-commands'
import { linkStore } from './link'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { snapshotStore } from './snapshots'
import { speechStore } from './speech'

/** Offered choices lapse, since devices change and each choice on show lengthens the scan. */
const OFFERED_MS = 5 * 60_000
const EXCHANGES_A_READ = 50

type AssistantState = {
  /** The newest ones, oldest first. */
  exchanges: Exchange[]
  ready: boolean
  hasEarlier: boolean
  /** The likely meanings of the newest request, while none has been picked. */
  offer: { exchangeId: string; choices: Choice[] } | null
  /** Written but not sent. */
  draft: string
  keepDraft(text: string): void
  /** False when the text is refused, with the reason shown. */
  ask(text: string): boolean
  pick(choice: Choice): void
  dismissOffer(): void
  /** Sends a failed request as a new one, which the user has just asked for. */
  askAgain(exchange: Exchange): void
  withdraw(id: string): void
  loadEarlier(): Promise<void>
  clear(): Promise<void>
}

export const assistantStore = defineStore<AssistantState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()
  const commands = homeCommandStore(app)
  const kept = followDraft(app, 'assistant', (draft) => set({ draft }))
  const offerEnd = app.createTimer()
  /** The user may have left the screen by the time one of these fails. */
  const everQueued = new Set<string>()
  const find = (id: string) => get().exchanges.find((exchange) => exchange.id === id)

  const responder = createResponder(app, {
    isOpen: (id) => Boolean(find(id)),
    update,
    offer(exchangeId, choices) {
      update(exchangeId, { status: 'answered' })
      if (get().exchanges.at(-1)?.id !== exchangeId) return
      offerEnd.start(get().dismissOffer, OFFERED_MS)
      set({ offer: { exchangeId, choices } })
    },
  })

  function begin(requestText: string) {
    const exchange: Exchange = {
      id: app.services.newId(),
      requestText,
      replyText: null,
      status: 'sent',
      failureReason: null,
      createdAt: Date.now(),
    }
    set({ exchanges: [...get().exchanges, exchange], offer: null })
    store(exchange)
    return exchange
  }

  function update(id: string, change: Partial<Exchange>) {
    const before = find(id)
    if (!before) return
    const changed = { ...before, ...change }
    set({ exchanges: get().exchanges.map((one) => (one === before ? changed : one)) })
    store(changed)
    if (change.status === 'queued') everQueued.add(id)
    if (change.replyText) sayReply(app, change.replyText)
    if (change.failureReason && everQueued.has(id)) {
      complain(app.i18n.t(`assistant:failure.${change.failureReason}`))
    }
  }

  function store(exchange: Exchange) {
    writeExchange(app.db, exchange).catch(notices.catchStorage('save request'))
  }

  function showQueuedCommands() {
    const queued = commands.getState().commands.filter(({ progress }) => progress === 'queued')
    for (const { id, status, order } of get().exchanges.filter(isUnanswered)) {
      const waits = order?.commands.some((own) =>
        queued.some(({ command }) => shallow(command, own))
      )
      if (order && waits !== (status === 'queued'))
        update(id, { status: waits ? 'queued' : 'sent' })
    }
  }

  function callOff(exchange: Exchange) {
    responder.withdraw(exchange.id)
    if (!isUnanswered(exchange)) return
    exchange.order?.commands.forEach(({ endpointId, action }) =>
      commands.getState().withdraw(endpointId, action)
    )
  }

  function complain(text: string) {
    notices.show({ text, tone: 'error' })
    return false
  }

  async function read(skip: number) {
    const stored =
      (await listExchanges(app.db, EXCHANGES_A_READ, skip).catch(
        notices.catchStorage('read requests')
      )) ?? []
    const shown = new Set(get().exchanges.map(({ id }) => id))
    const earlier = stored.filter(({ id }) => !shown.has(id))
    set({
      exchanges: [...earlier, ...get().exchanges],
      hasEarlier: stored.length === EXCHANGES_A_READ,
      ready: true,
    })
    const unanswered = earlier.filter(isUnanswered)
    unanswered.forEach(({ id }) => everQueued.add(id))
    responder.resume(unanswered)
  }

  commands.subscribe(showQueuedCommands)
  linkStore(app).subscribe(
    ({ linkedAt }, before) => linkedAt !== before.linkedAt && set({ offer: null })
  )
  profileStore(app).subscribe(({ profile }, before) => {
    const wasSilenced = profile.replyRoute === 'silent' && before.profile.replyRoute !== 'silent'
    if (wasSilenced) speechStore(app).getState().silenceReplies()
  })
  erasureStore(app)
    .getState()
    .onErased(({ word }) => {
      for (const { id, requestText, replyText } of get().exchanges) {
        if (word && mentions(`${requestText} ${replyText ?? ''}`, word)) get().withdraw(id)
      }
    })
  erasureStore(app)
    .getState()
    .onForgotten((isForgotten) => {
      for (const { id, requestText } of get().exchanges)
        if (isForgotten(requestText)) get().withdraw(id)
    })
  void read(0)

  return {
    exchanges: [],
    ready: false,
    hasEarlier: false,
    offer: null,
    draft: kept.text,
    keepDraft: kept.keep,
    ask(text) {
      const requestText = text.trim()
      if (!requestText) return complain(app.i18n.t('assistant:writeFirst'))
      if (requestText.length > MAX_ASK_LENGTH) {
        return complain(app.i18n.t('assistant:tooLong', { limit: MAX_ASK_LENGTH }))
      }
      void responder.respond(begin(requestText))
      return true
    },
    pick(choice) {
      if (!get().offer?.choices.includes(choice)) return
      set({ offer: null })
      choice.take()
    },
    dismissOffer: () => set({ offer: null }),
    askAgain(earlier) {
      if (!find(earlier.id) || earlier.failureReason === 'bedMayHaveMoved') return
      get().withdraw(earlier.id)
      responder.respondAgain(begin(earlier.requestText), earlier)
    },
    withdraw(id) {
      get()
        .exchanges.filter((exchange) => exchange.id === id)
        .forEach(callOff)
      set({ exchanges: get().exchanges.filter((exchange) => exchange.id !== id) })
      deleteExchange(app.db, id).catch(notices.catchStorage('delete request'))
    },
    loadEarlier: () => read(get().exchanges.length),
    async clear() {
      get().exchanges.forEach(callOff)
      set({ exchanges: [], hasEarlier: false, offer: null })
      const { eraseEverywhere } = snapshotStore(app).getState()
      await eraseEverywhere(deleteExchanges).catch(notices.catchStorage('clear requests'))
      // Requests made during the erasing may have been erased too, so they are stored again.
      get().exchanges.forEach(store)
    },
  }
})

function isUnanswered({ status }: Exchange) {
  return status === 'queued' || status === 'sent'
}
