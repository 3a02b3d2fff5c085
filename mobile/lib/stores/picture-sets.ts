import { strFromU8, strToU8 } from 'fflate'
import pLimit from 'p-limit'
import {
  indexPath,
  isFileOf,
  partPath,
  type PictureSet,
  pictureSetSchema,
  SET_FOLDER,
} from '@/lib/picture-sets/picture-set'
import type { PackedSet } from '@/lib/picture-sets/read-picture-set'
import { defineStore } from '@/lib/runtime/app'
import { forEachPaced, type Job } from '@/lib/transfer/archive/job'

type PictureSetState = {
  /** Null until the first `load`. */
  sets: PictureSet[] | null
  load(): Promise<PictureSet[]>
  add(packed: PackedSet, job: Job): Promise<void>
  remove(set: PictureSet): Promise<void>
}

/**
 * A set exists while its index does. That is written last and removed first, so a kill leaves at
 * most some parts with no index, which the next `load` clears away.
 */
export const pictureSetStore = defineStore<PictureSetState>((app) => (set, get) => {
  const { userFiles } = app.services
  const inTurn = pLimit(1)

  async function readAndTidy() {
    const paths = (await userFiles.list(SET_FOLDER)).map(([path]) => path)
    const sets: PictureSet[] = []
    for (const path of paths.filter((path) => path.endsWith('.json'))) {
      const index = await userFiles.read(path)
      try {
        if (index) sets.push(pictureSetSchema.parse(JSON.parse(strFromU8(index))))
      } catch (cause) {
        app.log.record('read picture set', cause)
      }
    }
    for (const path of paths) {
      if (!sets.some((kept) => isFileOf(kept, path))) await userFiles.remove(path)
    }
    set({ sets: sets.sort((a, b) => a.name.localeCompare(b.name)) })
    return sets
  }

  return {
    sets: null,
    load: () => inTurn(() => get().sets ?? readAndTidy()),
    add: ({ set: added, parts }, job) =>
      inTurn(async () => {
        try {
          await forEachPaced(parts, job, (part, at) =>
            userFiles.write(partPath(added.id, at), part)
          )
          await userFiles.write(indexPath(added.id), strToU8(JSON.stringify(added)))
        } finally {
          await readAndTidy()
        }
      }),
    remove: ({ id }) =>
      inTurn(async () => {
        await userFiles.remove(indexPath(id))
        await readAndTidy()
      }),
  }
})
