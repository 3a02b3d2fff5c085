import pLimit from 'p-limit'
import { type Db, inTransaction } from '@/db/database'
import { filesInUse } from '@/db/files-in-use'
import { isDamaged } from '@/db/integrity'
import { migrate } from '@/db/migrate'
import { withDatabase } from '@/lib/recovery/database-files'
import {
  isSetAside,
  listSnapshots,
  pruneSnapshots,
  type Snapshot,
  takeSnapshot,
} from '@/lib/recovery/snapshots'
import { defineStore } from '@/lib/runtime/app'

/** Each rejects when storage fails. */
type SnapshotState = {
  /** Newest first. Null until `reload` or any other work has ended. */
  snapshots: Snapshot[] | null
  reload(): Promise<void>
  /** A damaged database is refused, so that it never pushes out a good snapshot. */
  take(reason: 'daily' | 'restore' | 'import'): Promise<void>
  /** `work` gets a migrated copy, and the snapshot stays as it is. */
  read<Result>(snapshot: Snapshot, work: (db: Db) => Promise<Result>): Promise<Result>
  /**
   * For whatever the user clears or forgets. `work` runs on each snapshot and then on the database,
   * so it may use nothing but `tx`. Afterwards no file holds a trace of what it deleted.
   */
  eraseEverywhere(work: (tx: Db) => Promise<unknown>): Promise<void>
  /** Those of the paths that no snapshot names. */
  withoutNeeded(paths: string[]): Promise<string[]>
}

const OPENED = 'opened.db'
/** Old copies of a row linger in a file's free space until the file is written anew. */
const REWRITE = 'VACUUM'

export const snapshotStore = defineStore<SnapshotState>((app) => (set) => {
  const files = app.services.databaseFiles
  const queue = pLimit(1)

  function inTurn<Result>(work: () => Promise<Result>) {
    return queue(async () => {
      // Opening the database may be a repair, which works on the same files.
      await app.db.exclusively(async () => {})
      const result = await work()
      await pruneSnapshots(files, Date.now())
      set({ snapshots: await listSnapshots(files) })
      return result
    })
  }

  /** A copy that cannot be cleaned is not kept. */
  async function eraseFromCopy(snapshot: Snapshot, work: (tx: Db) => Promise<unknown>) {
    if (isSetAside(snapshot)) return files.remove(snapshot.name)
    try {
      await withDatabase(files, snapshot.name, async (db) => {
        await migrate(db)
        await inTransaction(db, work)
        await db.execAsync(REWRITE)
      })
    } catch (cause) {
      app.log.record('erase from snapshot', cause)
      await files.remove(snapshot.name)
    }
  }

  return {
    snapshots: null,
    reload: () => inTurn(async () => {}),
    take: (reason) =>
      inTurn(() =>
        app.db.exclusively(async (db) => {
          if (await isDamaged(db, 'integrity_check')) throw new Error('The database is damaged.')
          await takeSnapshot(files, reason, Date.now())
        })
      ),
    read: (snapshot, work) =>
      inTurn(async () => {
        await files.copy(snapshot.name, OPENED)
        return withDatabase(files, OPENED, (db) => migrate(db).then(() => work(db)))
      }),
    eraseEverywhere: (work) =>
      inTurn(async () => {
        // The database comes last, so that work which is cut off never looks done.
        for (const snapshot of await listSnapshots(files)) await eraseFromCopy(snapshot, work)
        await app.db.execAsync('PRAGMA secure_delete = ON')
        await app.db.transaction(work)
        // A full device has no room for this, and the rows themselves are overwritten already.
        await app.db.execAsync(REWRITE).catch(app.log.catching('rewrite database'))
      }),
    withoutNeeded: (paths) =>
      inTurn(async () => {
        const unneeded = new Set(paths)
        for (const { name } of await listSnapshots(files)) {
          if (unneeded.size === 0) break
          const needed = withDatabase(files, name, filesInUse)
          // A copy that cannot be read may name any of them.
          for (const path of await needed.catch(() => paths)) unneeded.delete(path)
        }
        return [...unneeded]
      }),
  }
})
