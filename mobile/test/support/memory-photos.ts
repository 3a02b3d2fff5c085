import type { Photos } from '@/lib/symbols/photos'

export function createMemoryPhotos(): Photos & { files: Map<string, Uint8Array> } {
  const files = new Map<string, Uint8Array>()
  return {
    files,
    pick: async () => 'cancelled',
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    remove: async (path) => void files.delete(path),
    list: async () => [...files.keys()],
    locate: async (path) => (files.has(path) ? `memory:${path}` : null),
  }
}
