import { insertUtterances, listRecentTexts, type Utterance } from '@/db/utterances'
import { defineStore } from '@/lib/runtime/app'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { deviceStateStore } from './device-state'
import { erasureStore } from './erasure'
import { noticeStore } from './notices'

type HistoryState = {
  record(text: string): void
  /** The latest messages, newest first, each once. */
  listRecent(): Promise<string[]>
  /** After false, the user has been told that storage failed. */
  clear(): Promise<boolean>
  /** Hears each message in the communicator's own voice, once speech has been handed the text. */
  onSpoken(listener: (utterance: Utterance) => void): Unsubscribe
}

const RECENT_MESSAGES = 100

export const historyStore = defineStore<HistoryState>((app) => () => {
  const spoken = createEmitter<Utterance>()
  const { catchStorage } = noticeStore(app).getState()
  return {
    record(text) {
      const utterance = {
        id: app.services.newId(),
        text,
        spokenAt: Date.now(),
        wasOffline: !deviceStateStore(app).getState().online,
      }
      insertUtterances(app.db, [utterance]).catch(catchStorage('save history'))
      spoken.emit(utterance)
    },
    listRecent: async () =>
      (await listRecentTexts(app.db, RECENT_MESSAGES).catch(catchStorage('read history'))) ?? [],
    clear: () => erasureStore(app).getState().erase({ of: 'history' }),
    onSpoken: spoken.on,
  }
})
