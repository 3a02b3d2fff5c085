import { strFromU8, strToU8 } from 'fflate'
import { inertSvg } from './inert-svg'
import type { PictureFile } from './photos'
import { PHOTO_TYPES, type PhotoExtension } from './picture'
import { isTooLargeToShow } from './picture-size'

/** Files often state a wrong type, or none, so the bytes decide. */
const SIGNATURES: [PhotoExtension, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpg', /^\xff\xd8\xff/],
  ['gif', /^GIF8/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['svg', /^(\xef\xbb\xbf)?\s*(<[?!][^]*)?<(svg:)?svg[\s>]/],
]
const SIGNATURE_BYTES = 4096

export function kindOfPicture(bytes: Uint8Array) {
  const head = strFromU8(bytes.subarray(0, SIGNATURE_BYTES), true)
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0]
}

/** A picture from outside, as it is safe to keep and pass on. Null for a damaged drawing. */
export function inertPicture(file: PictureFile): PictureFile | null {
  if (file.extension !== 'svg') return file
  try {
    return { ...file, bytes: strToU8(inertSvg(strFromU8(file.bytes))) }
  } catch {
    return null
  }
}

export function hasTooManyPixels({ bytes, extension }: PictureFile) {
  return (extension === 'svg' ? embeddedIn(bytes) : [bytes]).some(isTooLargeToShow)
}

export function toDataUri({ bytes, extension }: PictureFile) {
  return `data:${PHOTO_TYPES[extension]};base64,${btoa(strFromU8(bytes, true))}`
}

/** A drawing is made at the size of its tile, but a photo inside it is decoded whole. */
function embeddedIn(drawing: Uint8Array) {
  const addresses = strFromU8(drawing).match(/data:[^"')]+/g) ?? []
  return addresses.map(decodeDataUri).filter((bytes) => bytes !== null)
}

export function decodeDataUri(uri: string | null | undefined) {
  if (!uri?.startsWith('data:')) return null
  const comma = uri.indexOf(',')
  try {
    const payload = uri.slice(comma + 1).replace(/(%[0-9a-f]{2})+/gi, decodeURIComponent)
    return uri.slice(0, comma).endsWith('base64') ? strToU8(atob(payload), true) : strToU8(payload)
  } catch {
    return null
  }
}
