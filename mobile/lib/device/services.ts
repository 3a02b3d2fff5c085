import * as SecureStore from 'expo-secure-store'
import picturePack from '@/assets/pictures.zip'
import townList from '@/assets/towns.zip'
import type { Secrets, Services } from '@/lib/services'
import { createUpnpNetwork } from '@/lib/upnp/network'
import { readDeviceAsset } from './assets'
import { deviceBattery } from './battery'
import { createStoreBilling } from './billing'
import { deviceBrightness } from './brightness'
import { deviceDatabaseFiles } from './database-files'
import { createFaceCamera } from './face'
import { deviceFiles, deviceTextFile } from './files'
import { deviceKeys } from './keys'
import { createLocalNetwork } from './local-network'
import { createMicrophone } from './microphone'
import { models } from './models'
import { devicePhotos } from './photos'
import { createRecordingPlayer } from './recording-player'
import { createSpeechEngine } from './speech'
import { devicePersonalVoice, devicePhoneCalls } from './speech-access'
import { systemServices } from './system'
import { deviceUserFiles } from './user-files'

export function createDeviceServices(): Services {
  const localNetwork = createLocalNetwork()
  return {
    ...systemServices,
    speech: createSpeechEngine(),
    personalVoice: devicePersonalVoice,
    phoneCalls: devicePhoneCalls,
    microphone: createMicrophone(),
    recordingPlayer: createRecordingPlayer(deviceUserFiles),
    errorLogFile: deviceTextFile('error-log.json'),
    secrets: secureSecrets,
    battery: deviceBattery,
    brightness: deviceBrightness,
    face: createFaceCamera(),
    keys: deviceKeys,
    localNetwork,
    upnpNetwork: createUpnpNetwork(localNetwork),
    files: deviceFiles,
    photos: devicePhotos,
    userFiles: deviceUserFiles,
    databaseFiles: deviceDatabaseFiles,
    readPicturePack: () => readDeviceAsset(picturePack),
    readTownList: () => readDeviceAsset(townList),
    models,
    billing: createStoreBilling(),
    relayAddress: process.env.EXPO_PUBLIC_RELAY_ADDRESS ?? '',
  }
}

const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

const secureSecrets: Secrets = {
  read: (name) => SecureStore.getItemAsync(name, KEYCHAIN),
  write: (name, value) => SecureStore.setItemAsync(name, value, KEYCHAIN),
  remove: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN),
}
