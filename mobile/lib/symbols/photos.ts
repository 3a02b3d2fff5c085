import type { PhotoExtension } from './picture'

export type PhotoSource = 'library' | 'camera'

export type PictureFile = { bytes: Uint8Array; extension: PhotoExtension }

export type Photos = {
  /** Opens the system's sheet, and gives a small picture that holds nothing but pixels. */
  pick(source: PhotoSource): Promise<PictureFile | 'cancelled' | 'denied' | 'tooLarge'>
}
