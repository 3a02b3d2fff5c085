import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { imageDimensionsFromData } from 'image-dimensions'
import type { Photos, PhotoSource } from '@/lib/symbols/photos'
import { exceeds, PICTURE_LIMITS } from '@/lib/symbols/picture-size'

const LONGEST_SIDE = 512

/** The picker and the scaler each leave a temporary copy. */
type Copies = { read(uri: string): Promise<Uint8Array>; discard(uri: string): void }

export async function pickPhoto(source: PhotoSource, copies: Copies): ReturnType<Photos['pick']> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied'
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
  const picked = (await launch({ mediaTypes: 'images' })).assets?.[0]
  if (!picked) return 'cancelled'

  try {
    const stated = imageDimensionsFromData(await copies.read(picked.uri))
    if (exceeds(stated ?? picked, PICTURE_LIMITS.chosenMegapixels)) return 'tooLarge'
    // JPEG turns a clear ground black, and only what cameras write is sure to have none.
    const isOpaque = stated?.type === 'jpeg' || stated?.type === 'heic'
    const scaled = await scale(picked.uri, isOpaque ? SaveFormat.JPEG : SaveFormat.PNG)
    const bytes = await copies.read(scaled)
    copies.discard(scaled)
    return { bytes, extension: isOpaque ? 'jpg' : 'png' }
  } finally {
    copies.discard(picked.uri)
  }
}

/** Encodes afresh from pixels even when the photo is small, since that is what drops its location. */
async function scale(original: string, format: SaveFormat) {
  const context = ImageManipulator.manipulate(original)
  const whole = await context.renderAsync()
  const side = whole.width > whole.height ? 'width' : 'height'
  const small = await context.resize({ [side]: Math.min(whole[side], LONGEST_SIDE) }).renderAsync()
  const { uri } = await small.saveAsync({ format, compress: 0.8 })
  for (const held of [context, whole, small]) held.release()
  return uri
}
