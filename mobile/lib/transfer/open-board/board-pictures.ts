import { photoPath, type Picture } from '@/lib/symbols/picture'
import { hasTooManyPixels, inertPicture, kindOfPicture } from '@/lib/symbols/picture-file'
import type { Job } from '@/lib/transfer/archive/job'
import { loadBoardFiles } from './board-files'
import type { BoardPackage } from './board-package'
import type { BoardFile } from './format'

/** Loads what the file itself holds. Pictures are named by content, so equal ones are kept once. */
export async function loadPictures(images: BoardFile[], source: BoardPackage, job: Job) {
  const photos = new Map<string, Uint8Array>()
  const pictures = new Map<BoardFile, Picture>()
  const huge = new Set<BoardFile>()

  await loadBoardFiles('images', images, source, job, async (bytes, users) => {
    const extension = kindOfPicture(bytes)
    const file = extension && inertPicture({ bytes, extension })
    if (!file) return false
    if (hasTooManyPixels(file)) {
      users.forEach((image) => huge.add(image))
      return false
    }
    const path = photoPath((await job.digest(file.bytes)).slice(0, 32), file.extension)
    photos.set(path, file.bytes)
    users.forEach((image) => pictures.set(image, `photo:${path}`))
    return true
  })
  return { photos, pictures, huge }
}

export function isOnTheWeb({ url, data_url, data, path }: BoardFile) {
  return [url, data_url, data, path].some((address) => /^(https?:)?\/\//i.test(address ?? ''))
}
