import { askReplySchema, MAX_ASK_LENGTH } from '@glancewell/core/contract/assistant'
import {
  deleteExchange,
  deleteExchanges,
  type Exchange,
  listExchanges,
  writeExchange,
} from '@/db/assistant-exchanges'
import { defineStore } from '@/lib/runtime/app'
import { createOutbox } from '@/lib/runtime/outbox'
import { noticeStore } from './notices'
import { profileStore } from './profile'
import { speechStore } from './speech'

const ANSWER_WITHIN_MS = 20_000
const EXCHANGES_A_READ = 50

type AssistantState = {
  /** The newest ones, oldest first. */
  exchanges: Exchange[]
  ready: boolean
  hasEarlier: boolean
  /** Written but not sent. */
  draft: string
  keepDraft(text: string): void
  /** False when the text is refused, with the reason shown. */
  ask(text: string): boolean
  /** Sends a failed request as a new one, which the user has just asked for. */
  askAgain(exchange: Exchange): void
  withdraw(id: string): void
  loadEarlier(): Promise<void>
  clear(): Promise<void>
}

export const assistantStore = defineStore<AssistantState>((app) => (set, get) => {
  const notices = noticeStore(app).getState()

  const outbox = createOutbox(app, {
    answerWithinMs: ANSWER_WITHIN_MS,
    describe: ({ requestText }: Exchange) => ({
      path: '/assistant/ask',
      body: { text: requestText },
      reply: askReplySchema,
    }),
    // A backlog keeps its order, but "stop" never waits behind a slow story.
    follows: (_, earlier) => earlier.waited,
    onProgress: (exchange, status) => save({ ...exchange, status }),
    onAnswered(exchange, { data: { replyText } }) {
      save({ ...exchange, status: 'answered', replyText })
      if (profileStore(app).getState().profile.replyRoute === 'speaker') {
        speechStore(app).getState().announce(replyText)
      }
    },
    onFailed(exchange, failureReason, waited) {
      save({ ...exchange, status: 'failed', failureReason })
      if (waited) complain(app.i18n.t(`assistant:failure.${failureReason}`))
    },
  })

  function save(changed: Exchange) {
    set({ exchanges: get().exchanges.map((one) => (one.id === changed.id ? changed : one)) })
    writeExchange(app.db, changed).catch(notices.catchStorage('save request'))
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
    outbox.resume(earlier.filter(({ status }) => status === 'queued' || status === 'sent'))
  }

  void read(0)

  return {
    exchanges: [],
    ready: false,
    hasEarlier: false,
    draft: '',
    keepDraft: (draft) => set({ draft }),
    ask(text) {
      const requestText = text.trim()
      if (!requestText) return complain(app.i18n.t('assistant:writeFirst'))
      if (requestText.length > MAX_ASK_LENGTH) {
        return complain(app.i18n.t('assistant:tooLong', { limit: MAX_ASK_LENGTH }))
      }
      const exchange: Exchange = {
        id: app.services.newId(),
        requestText,
        replyText: null,
        status: 'queued',
        failureReason: null,
        createdAt: Date.now(),
      }
      set({ exchanges: [...get().exchanges, exchange] })
      writeExchange(app.db, exchange).catch(notices.catchStorage('save request'))
      outbox.add(exchange)
      return true
    },
    askAgain({ id, requestText }) {
      get().withdraw(id)
      get().ask(requestText)
    },
    withdraw(id) {
      outbox.withdraw(id)
      set({ exchanges: get().exchanges.filter((exchange) => exchange.id !== id) })
      deleteExchange(app.db, id).catch(notices.catchStorage('delete request'))
    },
    loadEarlier: () => read(get().exchanges.length),
    async clear() {
      get().exchanges.forEach(({ id }) => outbox.withdraw(id))
      set({ exchanges: [], hasEarlier: false })
      await deleteExchanges(app.db).catch(notices.catchStorage('clear requests'))
    },
  }
})
