import { photoPath, type Picture } from '@/lib/symbols/picture'
import { hasTooManyPixels, kindOfPicture } from '@/lib/symbols/picture-file'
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
    if (!extension) return false
    if (hasTooManyPixels({ bytes, extension })) {
      users.forEach((image) => huge.add(image))
      return false
    }
    const path = photoPath((await job.digest(bytes)).slice(0, 32), extension)
    photos.set(path, bytes)
    users.forEach((image) => pictures.set(image, `photo:${path}`))
    return true
  })
  return { photos, pictures, huge }
}

export function isOnTheWeb({ url, data_url, data, path }: BoardFile) {
  return [url, data_url, data, path].some((address) => /^(https?:)?\/\//i.test(address ?? ''))
}
