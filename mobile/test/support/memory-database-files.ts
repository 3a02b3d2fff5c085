import { type DatabaseFiles, LIVE_DATABASE } from '@/lib/recovery/database-files'
import { type MemoryDb, openMemoryDb } from './memory-db'

/** `images` has the bytes of every file but the live one. */
export function createMemoryDatabaseFiles(
  live: () => Promise<MemoryDb>
): DatabaseFiles & { images: Map<string, Uint8Array> } {
  const images = new Map<string, Uint8Array>()
  return {
    images,
    isNewInstall: () => false,
    list: async () => [...images.keys()],
    async open(name) {
      const db = await openMemoryDb(images.get(name))
      async function closeAsync() {
        images.set(name, db.image())
        db.release()
      }
      return { ...db, closeAsync }
    },
    async copy(from, to) {
      const image = from === LIVE_DATABASE ? (await live()).image() : images.get(from)
      if (!image) throw new Error(`There is no file ${from}.`)
      if (to === LIVE_DATABASE) (await live()).load(image)
      else images.set(to, image)
    },
    async remove(name) {
      if (name === LIVE_DATABASE) (await live()).load()
      images.delete(name)
    },
  }
}
