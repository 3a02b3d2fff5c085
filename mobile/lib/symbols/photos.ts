import type { PhotoExtension } from './picture'

export type PhotoSource = 'library' | 'camera'

export type PictureFile = { bytes: Uint8Array; extension: PhotoExtension }

/** The app's own picture files. A path is relative, as `photoPath` makes it. */
export type Photos = {
  /** Opens the system's sheet, and gives a small picture that holds nothing but pixels. */
  pick(source: PhotoSource): Promise<PictureFile | 'cancelled' | 'denied' | 'tooLarge'>
  /** Null when there is no such file. */
  read(path: string): Promise<Uint8Array | null>
  write(path: string, bytes: Uint8Array): Promise<void>
  remove(path: string): Promise<void>
  list(): Promise<string[]>
  /** An address for an image view. It may differ at the next launch, so it is never stored. */
  locate(path: string): Promise<string | null>
}
