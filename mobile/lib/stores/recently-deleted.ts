import type { DeletedRow, DeletedRows } from '@/db/deleted-rows'
import { defineStore } from '@/lib/runtime/app'
import { noticeStore } from './notices'

export const KEPT_DAYS = 30
const DAY_MS = 24 * 60 * 60 * 1000

/** How one kind of thing is deleted and brought back. Each write runs inside a transaction. */
export type Deletable = DeletedRows & {
  kind: 'phrase' | 'word' | 'tile' | 'page'
  /** Runs after each write, so that the owner shows the change. */
  changed(id: string): Promise<void> | void
}

export type DeletedItem = DeletedRow & { deletable: Deletable; daysLeft: number }

type RecentlyDeletedState = {
  /** Rises with each change, so that an open list reads again. */
  revision: number
  /** Both give false, and tell the user, when storage fails. */
  discard(deletable: Deletable, item: { id: string; label: string }): Promise<boolean>
  restore(deletable: Deletable, id: string): Promise<boolean>
  /** Newest first. */
  list(deletables: Deletable[]): Promise<DeletedItem[]>
}

export const recentlyDeletedStore = defineStore<RecentlyDeletedState>((app) => (set, get) => {
  const { show, storageFailed } = noticeStore(app).getState()

  async function write(
    deletable: Deletable,
    id: string,
    work: Parameters<typeof app.db.transaction>[0]
  ) {
    try {
      await app.db.transaction(work)
      await deletable.changed(id)
      set({ revision: get().revision + 1 })
      return true
    } catch (cause) {
      storageFailed('delete or restore', cause)
      return false
    }
  }

  return {
    revision: 0,
    async discard(deletable, { id, label }) {
      const now = Date.now()
      const deleted = await write(deletable, id, async (tx) => {
        // Only a deletion erases, so a clock that is wrong for a while costs nothing.
        await deletable.eraseDeleted(tx, now - KEPT_DAYS * DAY_MS)
        await deletable.markDeleted(tx, id, now)
      })
      if (deleted) {
        show({
          text: app.i18n.t('favourites:deleted.notice', { label }),
          undo: () => void get().restore(deletable, id),
        })
      }
      return deleted
    },
    restore: (deletable, id) => write(deletable, id, (tx) => deletable.undelete(tx, id)),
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
