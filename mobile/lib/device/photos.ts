import { Directory, File, Paths } from 'expo-file-system'
import type { Photos } from '@/lib/symbols/photos'
import { PHOTO_FOLDER } from '@/lib/symbols/picture'
import { pickPhoto } from './pick-photo'

export const devicePhotos: Photos = {
  pick: (source) =>
    pickPhoto(source, {
      read: (uri) => new File(uri).bytes(),
      discard(uri) {
        if (uri.startsWith(Paths.cache.uri)) new File(uri).delete()
      },
    }),
  read: async (path) => stored(path)?.bytes() ?? null,
  async write(path, bytes) {
    const file = new File(Paths.document, path)
    file.create({ intermediates: true, overwrite: true })
    file.write(bytes)
  },
  remove: async (path) => stored(path)?.delete(),
  async list() {
    const folder = new Directory(Paths.document, PHOTO_FOLDER)
    return folder.exists ? folder.list().map(({ name }) => `${PHOTO_FOLDER}/${name}`) : []
  },
  locate: async (path) => stored(path)?.uri ?? null,
}

function stored(path: string) {
  const file = new File(Paths.document, path)
  return file.exists ? file : null
}
