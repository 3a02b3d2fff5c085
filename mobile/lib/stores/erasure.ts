import pLimit, { type LimitFunction } from 'p-limit'
import type { Db } from '@/db/database'
import { eraseWords, type Erasure } from '@/db/erasure'
import { forgetMessages, type Forgetting, isSameMessage } from '@/db/forget-message'
import { defineStore } from '@/lib/runtime/app'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { noticeStore } from './notices'
import { snapshotStore } from './snapshots'

type IsForgotten = (text: string) => boolean

type ErasureState = {
  /** From the database and every snapshot. After false, the user has been told that storage failed. */
  erase(erasure: Erasure): Promise<boolean>
  /** Whatever holds the user's words in memory must listen, and drop them. */
  onErased(listener: (erasure: Erasure) => void): Unsubscribe
  /** The same pair for single messages, which leave everything else as it is. */
  forget(forgetting: Forgetting): Promise<boolean>
  onForgotten(listener: (isForgotten: IsForgotten) => void): Unsubscribe
  /** Learning reads and writes through this, so that nothing erased is stored again by a late write. */
  inTurn: LimitFunction
}

export const erasureStore = defineStore<ErasureState>((app) => () => {
  const erased = createEmitter<Erasure>()
  const forgotten = createEmitter<IsForgotten>()
  const inTurn = pLimit(1)

  async function eraseEverywhere(name: string, work: (tx: Db) => Promise<void>, tell: () => void) {
    try {
      await inTurn(() => snapshotStore(app).getState().eraseEverywhere(work))
    } catch (cause) {
      noticeStore(app).getState().storageFailed(`erase ${name}`, cause)
      return false
    }
    tell()
    // Waits for prediction, which the event has set reading what is left.
    return inTurn(() => true)
  }

  return {
    erase: (erasure) =>
      eraseEverywhere(
        erasure.of,
        (tx) => eraseWords(tx, erasure),
        () => erased.emit(erasure)
      ),
    forget: (forgetting) =>
      eraseEverywhere(
        'message',
        (tx) => forgetMessages(tx, forgetting),
        () => forgotten.emit((text) => forgetting.texts.some((one) => isSameMessage(one, text)))
      ),
    onForgotten: forgotten.on,
    onErased: erased.on,
    inTurn,
  }
})
