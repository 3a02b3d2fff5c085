import type { Db } from '@/db/database'
import { listTiles } from '@/db/symbol-tiles'
import { photosUsedBy } from '@/lib/backup/gather'
import type { Photos } from '@/lib/symbols/photos'
import { forEachPaced, type Job } from './job'

/**
 * All or nothing. Files go first and the rows follow in one transaction, so a kill at any moment
 * leaves at most some files that no tile uses. A file that a tile shows is never written over.
 */
export async function storeWithPhotos(
  { db, photos }: { db: Db; photos: Photos },
  incoming: Map<string, Uint8Array>,
  job: Job,
  commitRows: () => Promise<void>
) {
  const used = photosUsedBy(await listTiles(db))
  const shown = new Set((await photos.list()).filter((path) => used.has(path)))
  const added = [...incoming].filter(([path]) => !shown.has(path))
  try {
    await forEachPaced(added, job, ([path, bytes]) => photos.write(path, bytes))
    await commitRows()
  } catch (cause) {
    await Promise.allSettled(added.map(([path]) => photos.remove(path)))
    throw cause
  }
}
