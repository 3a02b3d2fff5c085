import type { Db } from '@/db/database'
import type { DeletedRow, DeletedRows } from '@/db/deleted-rows'
import { findErasable } from '@/db/recently-deleted'
import { defineStore } from '@/lib/runtime/app'
import { DAY_MS } from '@/lib/utils/time'
import { editHistoryStore } from './edit-history'
import { noticeStore } from './notices'
import { snapshotStore } from './snapshots'
import { symbolStore } from './symbols'
import { userFileStore } from './user-files'

export const KEPT_DAYS = 30

/** How one kind of thing is deleted and brought back. Each write runs inside a transaction. */
export type Deletable = DeletedRows & {
  kind: 'phrase' | 'quickPhrase' | 'note' | 'recording' | 'word' | 'tile' | 'page'
  /** Runs after each write, so that the owner shows the change. */
  changed(id: string): Promise<void> | void
}

/** A kind whose own store deletes it and brings it back. */
export type Restorable = Pick<Deletable, 'kind' | 'listDeleted'> & {
  restore(id: string): Promise<boolean>
}

export type DeletedItem = DeletedRow & { deletable: Deletable | Restorable; daysLeft: number }

type RecentlyDeletedState = {
  /** Rises with each change, so that an open list reads again. */
  revision: number
  /** These three give false, and tell the user, when storage fails. */
  discard(deletable: Deletable, item: { id: string; label: string }): Promise<boolean>
  restore(deletable: Deletable | Restorable, id: string): Promise<boolean>
  /** Erases all of it for good, from the snapshots too. */
  empty(): Promise<boolean>
  /** The snapshots are left alone, so a clock that is wrong for a while loses nothing for good. */
  eraseExpired(): Promise<void>
  /** Newest first. */
  list(deletables: (Deletable | Restorable)[]): Promise<DeletedItem[]>
}

export const recentlyDeletedStore = defineStore<RecentlyDeletedState>((app) => (set, get) => {
  const { show, dismiss, storageFailed } = noticeStore(app).getState()

  const revise = () => set({ revision: get().revision + 1 })

  async function erase(before: number, run: (work: (tx: Db) => Promise<void>) => Promise<void>) {
    const work = await findErasable(app.db, before)
    if (!work) return
    await run(work)
    await symbolStore(app).getState().reload()
    revise()
  }

  async function write(
    deletable: Deletable,
    id: string,
    work: Parameters<typeof app.db.transaction>[0]
  ) {
    try {
      await app.db.transaction(work)
      await deletable.changed(id)
      revise()
      return true
    } catch (cause) {
      storageFailed('delete or restore', cause)
      return false
    }
  }

  return {
    revision: 0,
    async discard(deletable, { id, label }) {
      // A quick Undo must not reach whatever was done before.
      dismiss()
      const deleted = await write(deletable, id, (tx) => deletable.markDeleted(tx, id, Date.now()))
      if (deleted) {
        show({
          text: app.i18n.t('favourites:deleted.notice', { label }),
          undo: () => void get().restore(deletable, id),
        })
      }
      return deleted
    },
    async restore(deletable, id) {
      if ('undelete' in deletable) return write(deletable, id, (tx) => deletable.undelete(tx, id))
      return deletable.restore(id).finally(revise)
    },
    async empty() {
      try {
        await erase(Number.MAX_SAFE_INTEGER, snapshotStore(app).getState().eraseEverywhere)
        editHistoryStore(app).getState().forget()
        await userFileStore(app).getState().sweep()
      } catch (cause) {
        storageFailed('empty deleted', cause)
        return false
      }
      show({ text: app.i18n.t('favourites:deleted.emptied') })
      return true
    },
    eraseExpired: () => erase(Date.now() - KEPT_DAYS * DAY_MS, app.db.transaction),
    async list(deletables) {
      const now = Date.now()
      const lists = await Promise.all(
        deletables.map(async (deletable) =>
          (await deletable.listDeleted(app.db)).map((row) => ({
            ...row,
            deletable,
            daysLeft: Math.min(KEPT_DAYS, Math.ceil(KEPT_DAYS - (now - row.deletedAt) / DAY_MS)),
          }))
        )
      )
      return lists
        .flat()
        .filter((item) => item.daysLeft > 0)
        .sort((a, b) => b.deletedAt - a.deletedAt)
    },
  }
})
