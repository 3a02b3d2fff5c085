import pLimit, { type LimitFunction } from 'p-limit'
import { eraseWords, type Erasure } from '@/db/erasure'
import { defineStore } from '@/lib/runtime/app'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { noticeStore } from './notices'
import { snapshotStore } from './snapshots'

type ErasureState = {
  /** From the database and every snapshot. After false, the user has been told that storage failed. */
  erase(erasure: Erasure): Promise<boolean>
  /** Whatever holds the user's words in memory must listen, and drop them. */
  onErased(listener: (erasure: Erasure) => void): Unsubscribe
  /** Learning reads and writes through this, so that nothing erased is stored again by a late write. */
  inTurn: LimitFunction
}

export const erasureStore = defineStore<ErasureState>((app) => () => {
  const erased = createEmitter<Erasure>()
  const inTurn = pLimit(1)
  return {
    async erase(erasure) {
      const { eraseEverywhere } = snapshotStore(app).getState()
      try {
        await inTurn(() => eraseEverywhere((tx) => eraseWords(tx, erasure)))
      } catch (cause) {
        noticeStore(app).getState().storageFailed(`erase ${erasure.of}`, cause)
        return false
      }
      erased.emit(erasure)
      // Waits for prediction, which the event has set reading what is left.
      return inTurn(() => true)
    },
    onErased: erased.on,
    inTurn,
  }
})
