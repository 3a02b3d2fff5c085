import { inflateSync, strFromU8, unzipSync } from 'fflate'
import type { Language } from '@/lib/profile'
import type { Picture } from './picture'

export type PictureWords = { picture: Picture; name: string; keywords: string[] }

export type PicturePack = {
  svg(picture: Picture): Uint8Array | null
  words(language: Language): PictureWords[]
}

/** Where each deflated entry starts and ends in the pack's `data`. */
export type PackIndex = Record<string, [start: number, end: number]>

/** Opening reads only the index, so a picture costs time only when it is first drawn. */
export function openPicturePack(archive: Uint8Array): PicturePack {
  const files = unzipSync(archive)
  const index: PackIndex = JSON.parse(strFromU8(files.index, true))
  const entry = (name: string) => inflateSync(files.data.subarray(...index[name]))
  return {
    svg: (picture) => (picture in index ? entry(picture) : null),
    words: (language) => JSON.parse(strFromU8(entry(`words:${language}`))),
  }
}
