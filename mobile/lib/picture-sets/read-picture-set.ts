import { strToU8, zipSync } from 'fflate'
import type { PictureFile } from '@/lib/symbols/photos'
import { hasTooManyPixels, inertPicture, kindOfPicture } from '@/lib/symbols/picture-file'
import { shorten } from '@/lib/symbols/tile'
import { decodeText, readBytes } from '@/lib/transfer/archive/contents'
import { BACKUP_MANIFEST, type PickedFile } from '@/lib/transfer/archive/files'
import type { Job } from '@/lib/transfer/archive/job'
import { MEGABYTE } from '@/lib/transfer/archive/limits'
import { isArchive, openArchive } from '@/lib/transfer/archive/read-archive'
import { Refusal } from '@/lib/transfer/archive/refusal'
import { type PictureSet, SET_LIMITS } from './picture-set'

const PART_BYTES = MEGABYTE / 2
const TAKEN = /\.(svg|png)$/i
const COPY_MARK = / (\(\d+\)|(- )?copy( \d+)?)$/
const OTHER_PICTURE = /\.(jpe?g|gif|webp|heic|bmp|tiff?|[ew]mf)$/i

export type PackedSet = {
  set: PictureSet
  parts: Uint8Array[]
  leftOut: Record<'pictures' | 'hugePictures' | 'otherPictures', number>
}

export async function readPictureSet(file: PickedFile, job: Job): Promise<PackedSet> {
  const zip = await readBytes(file, SET_LIMITS.archiveMegabytes)
  if (!isArchive(zip)) throw new Refusal('notPictureSet')
  const archive = openArchive(zip, SET_LIMITS)
  if (archive.paths.has(BACKUP_MANIFEST)) throw new Refusal('backupNotBoards')

  const paths = [...archive.paths].filter((path) => !/(^|\/)\./.test(path))
  const otherPictures = paths.filter((path) => OTHER_PICTURE.test(path)).length
  const leftOut = { pictures: 0, hugePictures: 0, otherPictures }
  const pictures: PictureSet['pictures'] = []
  const parts: Uint8Array[] = []
  const seen = new Set<string>()
  let waiting: Record<string, Uint8Array> = {}
  let waitingBytes = 0

  function closePart() {
    parts.push(zipSync(waiting, { level: 0 }))
    waiting = {}
    waitingBytes = 0
  }

  const taken = paths.filter((path) => TAKEN.test(path))
  await archive.unpack(taken, job, async (path, bytes) => {
    const picture = checkPicture(bytes)
    if (typeof picture === 'string') return void leftOut[picture]++
    const words = wordsInPath(path)
    const key = `${await job.digest(bytes)} ${words.name.toLowerCase().replace(COPY_MARK, '')}`
    if (seen.has(key)) return
    seen.add(key)
    const entry = `${pictures.length}.${picture.extension}`
    pictures.push({ ...words, part: parts.length, entry })
    waiting[entry] = picture.bytes
    if ((waitingBytes += picture.bytes.length) >= PART_BYTES) closePart()
  })
  if (waitingBytes > 0) closePart()
  if (pictures.length === 0) throw new Refusal('noPictures', { limit: SET_LIMITS.pictureMegabytes })

  // Of two equal matches the earlier is found first, and "dog" should come before "dog kennel".
  pictures.sort((a, b) => a.name.length - b.name.length)
  const id = (await job.digest(zip)).slice(0, 32)
  return { set: { id, name: shorten(file.name.replace(/\.zip$/i, '')), pictures }, parts, leftOut }
}

function checkPicture(bytes: Uint8Array): PictureFile | 'pictures' | 'hugePictures' {
  if (bytes.length > SET_LIMITS.pictureMegabytes * MEGABYTE) return 'hugePictures'
  const extension = kindOfPicture(bytes)
  if (extension !== 'svg' && extension !== 'png') return 'pictures'
  const file = inertPicture({ bytes, extension })
  if (!file) return 'pictures'
  return hasTooManyPixels(file) ? 'hugePictures' : file
}

/** Mulberry marks a verb as in "swim_,_to.svg". */
function wordsInPath(path: string) {
  const folders = asUtf8(path)
    .replace(TAKEN, '')
    .replace(/_,_to$/, '')
    .split('/')
    .map((words) => shorten(words.replace(/[_\s]+/g, ' ').trim()))
  return { name: folders.pop() ?? '', folders }
}

/** macOS writes names in UTF-8 without saying so, and they then come out as Latin-1. */
function asUtf8(path: string) {
  try {
    return /[\u0100-\uffff]/.test(path) ? path : decodeText(strToU8(path, true)).normalize('NFC')
  } catch {
    return path
  }
}
