import { photoPath, type Picture } from '@/lib/symbols/picture'
import {
  decodeDataUri,
  hasTooManyPixels,
  inertPicture,
  kindOfPicture,
} from '@/lib/symbols/picture-file'
import { forEachPaced, type Job, stepOf } from '@/lib/transfer/archive/job'
import { tidyPath } from '@/lib/transfer/archive/read-archive'
import type { BoardPackage } from './board-package'
import { type BoardImage, lookUp } from './format'

/** Loads what the file itself holds. Pictures are named by content, so equal ones are kept once. */
export async function loadPictures(images: BoardImage[], source: BoardPackage, job: Job) {
  const photos = new Map<string, Uint8Array>()
  const pictures = new Map<BoardImage, Picture>()
  const huge = new Set<BoardImage>()
  const packed = new Map<string, BoardImage[]>()

  async function keep(bytes: Uint8Array, users: BoardImage[]) {
    const extension = kindOfPicture(bytes)
    const file = extension && inertPicture({ bytes, extension })
    if (!file) return
    if (hasTooManyPixels(file)) return users.forEach((image) => huge.add(image))
    const path = photoPath((await job.digest(file.bytes)).slice(0, 32), file.extension)
    photos.set(path, file.bytes)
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
