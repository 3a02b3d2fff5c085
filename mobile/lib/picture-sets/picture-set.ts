import { z } from 'zod'
import type { Picture } from '@/lib/symbols/picture'
import type { PictureWords } from '@/lib/symbols/picture-pack'
import { FILE_LIMITS } from '@/lib/transfer/archive/limits'

export const SET_FOLDER = 'picture-sets'

export const SET_LIMITS = {
  ...FILE_LIMITS,
  archiveMegabytes: 200,
  unpackedMegabytes: 400,
  pictureMegabytes: 5,
  sets: 10,
}

/**
 * A set is stored as an index and some parts, each a small zip. So an import writes few files, and
 * showing a picture reads little.
 */
export const pictureSetSchema = z.object({
  /** From the digest of the zip that it came in. */
  id: z.string().regex(/^[\da-f]+$/),
  name: z.string(),
  pictures: z.array(
    z.object({ name: z.string(), folders: z.array(z.string()), part: z.int(), entry: z.string() })
  ),
})

export type PictureSet = z.infer<typeof pictureSetSchema>

export const indexPath = (id: string) => `${SET_FOLDER}/${id}.json`
export const partPath = (id: string, part: number | string) => `${SET_FOLDER}/${id}-${part}.zip`
export const isFileOf = ({ id }: PictureSet, path: string) => path.startsWith(`${SET_FOLDER}/${id}`)

export function wordsOfSet({ id, pictures }: PictureSet): PictureWords[] {
  return pictures.map(({ name, folders, part, entry }) => ({
    picture: `set:${id}/${part}/${entry}`,
    name,
    keywords: folders,
  }))
}

/** Null for a picture that is not in a set. */
export function placeInSet(picture: Picture) {
  if (!picture.startsWith('set:')) return null
  const [id, part, entry] = picture.slice('set:'.length).split('/')
  return { path: partPath(id, part), entry }
}
