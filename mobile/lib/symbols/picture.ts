import { z } from 'zod'

/**
 * An OpenMoji code, one of our own drawings, a file in the app's storage by relative path, or a
 * place in a picture set. The last is never stored: a tile gets a copy, which outlives the set.
 */
export type Picture = `emoji:${string}` | `drawing:${string}` | `photo:${string}` | `set:${string}`

export const PHOTO_FOLDER = 'photos'

export const PHOTO_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  svg: 'image/svg+xml',
} as const

export type PhotoExtension = keyof typeof PHOTO_TYPES

const PHOTO_PATH = `${PHOTO_FOLDER}/[\\w-]{1,80}\\.(${Object.keys(PHOTO_TYPES).join('|')})`
const PICTURE = new RegExp(`^(emoji:[0-9A-F-]{2,80}|drawing:[a-z-]{1,40}|photo:${PHOTO_PATH})$`)

export const pictureSchema = z.custom<Picture>(
  (value) => typeof value === 'string' && PICTURE.test(value)
)

/** OpenMoji names a file by its code points, less the variation selector of a lone character. */
export function emojiPicture(emoji: string): Picture {
  const codes = [...emoji].map((character) =>
    character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')
  )
  return `emoji:${codes.length === 2 && codes[1] === 'FE0F' ? codes[0] : codes.join('-')}`
}

export function photoPath(name: string, extension: PhotoExtension) {
  return `${PHOTO_FOLDER}/${name}.${extension}`
}

/** Null for a picture that comes with the app. */
export function photoPathOf(picture: Picture | null) {
  return picture?.startsWith('photo:') ? picture.slice('photo:'.length) : null
}

export function photoExtension(path: string) {
  return path.slice(path.lastIndexOf('.') + 1) as PhotoExtension
}

export function photoContentType(path: string) {
  return PHOTO_TYPES[photoExtension(path)]
}
