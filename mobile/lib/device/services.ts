import picturePack from '@/assets/pictures.zip'
import type { Services } from '@/lib/app-services'
import { readDeviceAsset } from './assets'
import { createStoreBilling } from './billing'
import { createFaceCamera } from './face'
import { deviceFiles } from './files'
import { models } from './models'
import { devicePhotos } from './photos'
import { secureSecrets } from './secrets'
import { createSpeechEngine } from './speech'
import { systemServices } from './system'

export function createDeviceServices(): Services {
  return {
    ...systemServices,
    speech: createSpeechEngine(),
    secrets: secureSecrets,
    face: createFaceCamera(),
    files: deviceFiles,
    photos: devicePhotos,
    readPicturePack: () => readDeviceAsset(picturePack),
    models,
    billing: createStoreBilling(),
    relayAddress: process.env.EXPO_PUBLIC_RELAY_ADDRESS ?? '',
  }
}
