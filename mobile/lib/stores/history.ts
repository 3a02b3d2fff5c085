import { deleteUtterances, insertUtterances, listUtterances, type Utterance } from '@/db/utterances'
import { defineStore } from '@/lib/runtime/app'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

type HistoryState = {
  record(text: string): void
  /** The latest messages, newest first, each once. */
  listRecent(): Promise<string[]>
  /** After false, the user has been told that storage failed. */
  clear(): Promise<boolean>
  /** Hears each message in the communicator's own voice, once speech has been handed the text. */
  onSpoken(listener: (utterance: Utterance) => void): Unsubscribe
  onCleared(listener: () => void): Unsubscribe
}

const LOOK_BACK = 100

export const historyStore = defineStore<HistoryState>((app) => () => {
  const spoken = createEmitter<Utterance>()
  const cleared = createEmitter()
  const { storageFailed, catchStorage } = noticeStore(app).getState()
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
    async listRecent() {
      const said = await listUtterances(app.db, LOOK_BACK).catch(catchStorage('read history'))
      return [...new Set(said?.map(({ text }) => text))]
    },
    async clear() {
      try {
        await deleteUtterances(app.db)
      } catch (cause) {
        storageFailed('clear history', cause)
        return false
      }
      cleared.emit()
      return true
    },
    onSpoken: spoken.on,
    onCleared: cleared.on,
  }
})
