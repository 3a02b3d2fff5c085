import type { Photos } from '@/lib/symbols/photos'
import type { UserFiles } from '@/lib/user-files'

export function createMemoryPhotos(): Photos & UserFiles & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>()
  return {
    files,
    pick: async () => 'cancelled',
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async (path) => void files.delete(path),
    list: async (folder) =>
      [...files]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, { length }]) => [path, length]),
    locate: async (path) => (files.has(path) ? `memory:${path}` : null),
  }
}
