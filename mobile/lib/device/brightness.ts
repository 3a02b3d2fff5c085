import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness'
import { Platform } from 'react-native'
import type { Brightness } from '@/lib/comfort/screen-light'

export const deviceBrightness: Brightness = {
  read: getBrightnessAsync,
  set: setBrightnessAsync,
  // Android dims the app's window alone. iOS has one level for the whole device.
  release: (own) =>
    Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(own),
}
