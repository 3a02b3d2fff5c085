import { deleteUtterances, insertUtterances, type Utterance } from '@/db/utterances'
import { createEmitter } from '@/lib/emitter'
import type { Unsubscribe } from '@/lib/services'
import { defineStore } from './app'
import { deviceStateStore } from './device-state'
import { noticeStore } from './notices'

type HistoryState = {
  record(text: string): void
  /** After false, the user has been told that storage failed. */
  clear(): Promise<boolean>
  /** Hears each message in the communicator's own voice, once speech has been handed the text. */
  onSpoken(listener: (utterance: Utterance) => void): Unsubscribe
  onCleared(listener: () => void): Unsubscribe
}

export const historyStore = defineStore<HistoryState>((app) => () => {
  const spoken = createEmitter<Utterance>()
  const cleared = createEmitter()
  const { storageFailed } = noticeStore(app).getState()
  return {
    record(text) {
      const utterance = {
        id: app.services.newId(),
        text,
        spokenAt: Date.now(),
        wasOffline: !deviceStateStore(app).getState().online,
      }
      insertUtterances(app.db, [utterance]).catch(storageFailed)
      spoken.emit(utterance)
    },
    async clear() {
      try {
        await deleteUtterances(app.db)
      } catch {
        storageFailed()
        return false
      }
      cleared.emit()
      return true
    },
    onSpoken: spoken.on,
    onCleared: cleared.on,
  }
})
