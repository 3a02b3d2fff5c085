import type { DeletedRow, DeletedRows } from '@/db/deleted-rows'
import { defineStore } from './app'
import { noticeStore } from './notices'

export const KEPT_DAYS = 30
const DAY_MS = 24 * 60 * 60 * 1000

/** How one kind of thing is deleted and brought back. Each write runs inside a transaction. */
export type Bin = DeletedRows & {
  kind: 'phrase' | 'word' | 'tile' | 'page'
  /** Runs after each write, so that the owner shows the change. */
  changed(id: string): Promise<void> | void
}

export type DeletedItem = DeletedRow & { bin: Bin; daysLeft: number }

type RecentlyDeletedState = {
  /** Rises with each change, so that an open list reads again. */
  revision: number
  /** Both give false, and tell the user, when storage fails. */
  discard(bin: Bin, item: { id: string; label: string }): Promise<boolean>
  restore(bin: Bin, id: string): Promise<boolean>
  /** Newest first. */
  list(bins: Bin[]): Promise<DeletedItem[]>
}

export const recentlyDeletedStore = defineStore<RecentlyDeletedState>((app) => (set, get) => {
  const { show, storageFailed } = noticeStore(app).getState()

  async function write(bin: Bin, id: string, work: Parameters<typeof app.db.transaction>[0]) {
    try {
      await app.db.transaction(work)
      await bin.changed(id)
      set({ revision: get().revision + 1 })
      return true
    } catch {
      storageFailed()
      return false
    }
  }

  return {
    revision: 0,
    async discard(bin, { id, label }) {
      const now = Date.now()
      const deleted = await write(bin, id, async (tx) => {
        // Only a deletion erases, so a clock that is wrong for a while costs nothing.
        await bin.eraseDeleted(tx, now - KEPT_DAYS * DAY_MS)
        await bin.markDeleted(tx, id, now)
      })
      if (deleted) {
        show({
          text: app.i18n.t('favourites:deleted.notice', { label }),
          undo: () => void get().restore(bin, id),
        })
      }
      return deleted
    },
    restore: (bin, id) => write(bin, id, (tx) => bin.bringBack(tx, id)),
    async list(bins) {
      const now = Date.now()
      const lists = await Promise.all(
        bins.map(async (bin) =>
          (await bin.listDeleted(app.db)).map((row) => ({
            ...row,
            bin,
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
