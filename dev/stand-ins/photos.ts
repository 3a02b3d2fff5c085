import { pickPhoto } from '@/lib/device/pick-photo'
import type { Photos } from '@/lib/symbols/photos'
import { PHOTO_FOLDER, photoContentType } from '@/lib/symbols/picture'

/** The real picker and scaler, with the browser's private file system as the app's storage. */
export const browserPhotos: Photos = {
  pick: (source) =>
    pickPhoto(source, {
      read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      discard: (uri) => URL.revokeObjectURL(uri),
    }),
  read,
  async write(path, bytes) {
    const handle = await (await folder()).getFileHandle(nameOf(path), { create: true })
    const stream = await handle.createWritable()
    await stream.write(bytes as BufferSource)
    await stream.close()
  },
  async remove(path) {
    await (await folder()).removeEntry(nameOf(path)).catch(nullIfMissing)
  },
  async list() {
    const names = await Array.fromAsync((await folder()).keys())
    return names.map((name) => `${PHOTO_FOLDER}/${name}`)
  },
  async locate(path) {
    const bytes = await read(path)
    return bytes && URL.createObjectURL(new Blob([bytes], { type: photoContentType(path) }))
  },
}

async function read(path: string) {
  const handle = await (await folder()).getFileHandle(nameOf(path)).catch(nullIfMissing)
  return handle && new Uint8Array(await (await handle.getFile()).arrayBuffer())
}

async function folder() {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(PHOTO_FOLDER, { create: true })
}

function nameOf(path: string) {
  return path.slice(PHOTO_FOLDER.length + 1)
}

function nullIfMissing(error: DOMException) {
  if (error.name !== 'NotFoundError') throw error
  return null
}
