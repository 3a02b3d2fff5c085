import { imageDimensionsFromData } from 'image-dimensions'

/**
 * Decoding takes four bytes a pixel, however small the file is. A chosen photo is decoded once and
 * scaled, so it may be larger than a picture that is shown as it came.
 */
export const PICTURE_LIMITS = { shownMegapixels: 25, chosenMegapixels: 65, side: 16_384 }

export function exceeds({ width, height }: { width: number; height: number }, megapixels: number) {
  return width * height > megapixels * 1e6 || Math.max(width, height) > PICTURE_LIMITS.side
}

/** By the size that the file's header states. Nothing is decoded. */
export function isTooLargeToShow(bytes: Uint8Array) {
  const size = imageDimensionsFromData(bytes)
  return size !== undefined && exceeds(size, PICTURE_LIMITS.shownMegapixels)
}
