import pLimit from 'p-limit'
import { filesInUse } from '@/db/files-in-use'
import { bytesInUse } from '@/db/integrity'
import { defineStore } from '@/lib/runtime/app'
import { createJob, type Job } from '@/lib/transfer/archive/job'
import { checkRoom } from '@/lib/transfer/backup/limits'
import { type FileBatch, listUserFiles } from '@/lib/user-files'
import { snapshotStore } from './snapshots'

/** With `replacing`, the rows take the place of all others, so only the batch has to fit. */
type AddOptions = { job?: Job; replacing?: boolean }

type UserFileState = {
  /**
   * All or nothing. The files go first and `commitRows` follows, so a kill at any moment leaves at
   * most some files that no row names. What no backup could then hold is refused.
   */
  add(batch: FileBatch, commitRows: () => Promise<void>, options?: AddOptions): Promise<void>
  /** Keeps files that no row names but that may yet be wanted, as by Undo. */
  hold(listPaths: () => Iterable<string>): void
  /** Removes the files that nothing names or holds. */
  sweep(): Promise<void>
}

export const userFileStore = defineStore<UserFileState>((app) => () => {
  const { userFiles, files } = app.services
  const inTurn = pLimit(1)
  const holders: (() => Iterable<string>)[] = []

  return {
    add: (batch, commitRows, { job = createJob(files.digest), replacing } = {}) =>
      inTurn(async () => {
        const stored = await listUserFiles(userFiles)
        if (!replacing) {
          const used = await filesInUse(app.db)
          const kept = [...stored].filter(([path]) => used.has(path))
          checkRoom(new Map([...kept, ...batch.sizes]), await bytesInUse(app.db))
        }
        // A file of another size was cut off while it was being written.
        const missing = [...batch.sizes].flatMap(([path, size]) =>
          stored.get(path) === size ? [] : path
        )
        try {
          await batch.read(missing, job, (path, bytes) => userFiles.write(path, bytes))
          await commitRows()
        } catch (cause) {
          const added = missing.filter((path) => !stored.has(path))
          await Promise.allSettled(added.map((path) => userFiles.remove(path)))
          throw cause
        }
      }),
    hold: (listPaths) => void holders.push(listPaths),
    sweep: () =>
      inTurn(async () => {
        // Asked before and after the rows, since an edit or an Undo may pass a file between the two.
        const listHeld = () => holders.flatMap((listPaths) => [...listPaths()])
        const wanted = new Set([...listHeld(), ...(await filesInUse(app.db)), ...listHeld()])
        const unused = [...(await listUserFiles(userFiles)).keys()].filter(
          (path) => !wanted.has(path)
        )
        for (const path of await snapshotStore(app).getState().withoutNeeded(unused)) {
          await userFiles.remove(path)
        }
      }),
  }
})
