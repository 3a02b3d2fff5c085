import { deleteItemAsync, getItem, setItem } from 'expo-secure-store'
import { createDeviceServices } from '@/lib/device/services'
import type { Services } from '@/lib/services'
import { createFakeBilling } from './billing'

/** A real phone with a fake store, whose record the keychain keeps through a reinstall on iOS. */
export function createPhoneServices(): Services {
  const billing = createFakeBilling({ getItem, setItem, removeItem: deleteItemAsync })
  return { ...createDeviceServices(), billing }
}
