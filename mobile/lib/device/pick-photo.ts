import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import type { PhotoSource } from '@/lib/symbols/photos'

const LONGEST_SIDE = 512

/**
 * Both addresses are temporary copies. The scaled one is encoded afresh from pixels, even when the
 * photo is small already, since that is what drops its location.
 */
export async function pickPhoto(source: PhotoSource) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied'
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync
  const picked = (await launch({ mediaTypes: 'images' })).assets?.[0]
  if (!picked) return 'cancelled'

  const context = ImageManipulator.manipulate(picked.uri)
  const whole = await context.renderAsync()
  const side = whole.width > whole.height ? 'width' : 'height'
  const small = await context.resize({ [side]: Math.min(whole[side], LONGEST_SIDE) }).renderAsync()
  // JPEG would turn the clear ground of a drawing black.
  const keepsClear = picked.mimeType === 'image/png'
  const format = keepsClear ? SaveFormat.PNG : SaveFormat.JPEG
  const { uri } = await small.saveAsync({ format, compress: 0.8 })
  for (const held of [context, whole, small]) held.release()
  return { original: picked.uri, scaled: uri, extension: keepsClear ? 'png' : 'jpg' } as const
}
