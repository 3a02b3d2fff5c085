import { Directory, File, Paths } from 'expo-file-system'
import { createJob, forEachPaced } from '@/lib/transfer/archive/job'
import type { UserFiles } from '@/lib/user-files'
import { deviceDigest } from './digest'

export const deviceUserFiles: UserFiles = {
  read: async (path) => stored(path)?.bytes() ?? null,
  async write(path, bytes) {
    const file = new File(Paths.document, path)
    file.create({ intermediates: true, overwrite: true })
    file.write(bytes)
  },
  remove: async (path) => stored(path)?.delete(),
  async list(folder) {
    const directory = new Directory(Paths.document, folder)
    const sizes: [string, number][] = []
    // Each size is a call to the system, and there may be tens of thousands.
    await forEachPaced(
      directory.exists ? directory.list() : [],
      createJob(deviceDigest),
      ({ name, size }) => void sizes.push([`${folder}/${name}`, size ?? 0])
    )
    return sizes
  },
  locate: async (path) => stored(path)?.uri ?? null,
}

function stored(path: string) {
  const file = new File(Paths.document, path)
  return file.exists ? file : null
}
