import { photoContentType } from '@/lib/symbols/picture'
import type { UserFiles } from '@/lib/user-files'

/** The browser's private file system as the app's storage. */
export const browserUserFiles: UserFiles = {
  read,
  async write(path, bytes) {
    const { folder, name } = await placeOf(path)
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable()
    await stream.write(bytes as BufferSource)
    await stream.close()
  },
  async remove(path) {
    const { folder, name } = await placeOf(path)
    await folder.removeEntry(name).catch(nullIfMissing)
  },
  async list(path) {
    return Array.fromAsync((await placeOf(path)).folder.values(), async (handle) => {
      const { name, size } = await (handle as FileSystemFileHandle).getFile()
      return [`${path}/${name}`, size] as [string, number]
    })
  },
  async locate(path) {
    const bytes = await read(path)
    return bytes && URL.createObjectURL(new Blob([bytes], { type: photoContentType(path) }))
  },
}

async function read(path: string) {
  const { folder, name } = await placeOf(path)
  const handle = await folder.getFileHandle(name).catch(nullIfMissing)
  return handle && new Uint8Array(await (await handle.getFile()).arrayBuffer())
}

async function placeOf(path: string) {
  const [folder, name] = path.split('/')
  const root = await navigator.storage.getDirectory()
  return { folder: await root.getDirectoryHandle(folder, { create: true }), name }
}

function nullIfMissing(error: DOMException) {
  if (error.name !== 'NotFoundError') throw error
  return null
}
