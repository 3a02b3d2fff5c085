import { pickPhoto } from '@/lib/device/pick-photo'
import type { Photos } from '@/lib/symbols/photos'

/** The real picker and scaler, which give a `blob:` address in a browser. */
export const browserPhotos: Photos = {
  pick: (source) =>
    pickPhoto(source, {
      read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      discard: (uri) => URL.revokeObjectURL(uri),
    }),
}
