import { strFromU8, strToU8 } from 'fflate'
import { type PhotoExtension, photoPath, type Picture } from '@/lib/symbols/picture'
import { isTooLargeToShow } from '@/lib/symbols/picture-size'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { tidyPath } from '@/lib/transfer/archive/read-archive'
import type { BoardPackage } from './board-package'
import { type BoardImage, lookUp } from './format'

/** Boards often state a wrong type, or none, so the bytes decide. */
const SIGNATURES: [PhotoExtension, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpg', /^\xff\xd8\xff/],
  ['gif', /^GIF8/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['svg', /^(\xef\xbb\xbf)?\s*(<[?!][^]*)?<(svg:)?svg[\s>]/],
]
const SIGNATURE_BYTES = 4096

/** Loads what the file itself holds. Pictures are named by content, so equal ones are kept once. */
export async function loadPictures(images: BoardImage[], source: BoardPackage, job: Job) {
  const photos = new Map<string, Uint8Array>()
  const pictures = new Map<BoardImage, Picture>()
  const huge = new Set<BoardImage>()
  const packed = new Map<string, BoardImage[]>()

  async function keep(bytes: Uint8Array, users: BoardImage[]) {
    const head = strFromU8(bytes.subarray(0, SIGNATURE_BYTES), true)
    const extension = SIGNATURES.find(([, signature]) => signature.test(head))?.[0]
    if (!extension) return
    if ((extension === 'svg' ? embeddedIn(bytes) : [bytes]).some(isTooLargeToShow)) {
      return users.forEach((image) => huge.add(image))
    }
    const path = photoPath((await job.digest(bytes)).slice(0, 32), extension)
    photos.set(path, bytes)
    users.forEach((image) => pictures.set(image, `photo:${path}`))
  }

  await forEachPaced(images, stepOf(job, 0, 0.2), async (image) => {
    const inline = decodeDataUri(image.data) ?? decodeDataUri(image.url)
    if (inline) await keep(inline, [image])
    const path = pictures.has(image) ? undefined : findEntry(image, source)
    if (path === undefined) return
    if (!packed.has(path)) packed.set(path, [])
    packed.get(path)?.push(image)
  })
  await source.archive?.unpack(packed.keys(), stepOf(job, 0.2, 1), (path, bytes) =>
    keep(bytes, packed.get(path) ?? [])
  )
  return { photos, pictures, huge }
}

export function isOnTheWeb({ url, data_url, data, path }: BoardImage) {
  return [url, data_url, data, path].some((address) => /^(https?:)?\/\//i.test(address ?? ''))
}

/** Cboard's own `path` leads nowhere, and only its manifest has the right one. */
function findEntry({ id, path }: BoardImage, { archive, manifest }: BoardPackage) {
  return [path, lookUp(manifest.paths.images, id ?? '')]
    .map((candidate) => tidyPath(candidate ?? ''))
    .find((candidate) => archive?.paths.has(candidate))
}

/** A drawing is made at the size of its tile, but a photo inside it is decoded whole. */
function embeddedIn(drawing: Uint8Array) {
  const addresses = strFromU8(drawing).match(/data:[^"')]+/g) ?? []
  return addresses.map(decodeDataUri).filter((bytes) => bytes !== null)
}

function decodeDataUri(uri: string | null | undefined) {
  if (!uri?.startsWith('data:')) return null
  const comma = uri.indexOf(',')
  try {
    const payload = uri.slice(comma + 1).replace(/(%[0-9a-f]{2})+/gi, decodeURIComponent)
    return uri.slice(0, comma).endsWith('base64') ? strToU8(atob(payload), true) : strToU8(payload)
  } catch {
    return null
  }
}
