import { inflateSync, strFromU8, unzipSync } from 'fflate'
import type { Language } from '@/lib/profile'
import type { Picture } from './picture'

export type PictureWords = { picture: Picture; name: string; keywords: string[] }

export type PicturePack = {
  svg(picture: Picture): Uint8Array | null
  words(language: Language): PictureWords[]
}

/**
 * The pack is one archive of files that were each deflated beforehand. Opening it therefore unpacks
 * nothing, and a picture costs time only when it is first drawn.
 */
export function openPicturePack(archive: Uint8Array): PicturePack {
  const entries = unzipSync(archive)
  return {
    svg: (picture) => (picture in entries ? inflateSync(entries[picture]) : null),
    words: (language) => JSON.parse(strFromU8(inflateSync(entries[`words:${language}`]))),
  }
}
