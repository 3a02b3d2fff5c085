import { File, Paths } from 'expo-file-system'
import type { Photos } from '@/lib/symbols/photos'
import { pickPhoto } from './pick-photo'

export const devicePhotos: Photos = {
  pick: (source) =>
    pickPhoto(source, {
      read: (uri) => new File(uri).bytes(),
      discard(uri) {
        if (uri.startsWith(Paths.cache.uri)) new File(uri).delete()
      },
    }),
}
