import picturePack from '@/assets/pictures.zip'
import townList from '@/assets/towns.zip'
import { models } from '@/lib/device/models'
import { createRecordingPlayer } from '@/lib/device/recording-player'
import { createSpeechEngine } from '@/lib/device/speech'
import { systemServices } from '@/lib/device/system'
import type { Services } from '@/lib/services'
import { followMouse } from '../face/mouse'
import { prefetchMatter } from '../matter/prefetch'
import { VIRTUAL_HOME_PORT } from '../matter/wire'
import { createVirtualRenderers } from '../upnp/virtual-renderers'
import { readBrowserAsset } from './assets'
import { createBatteryStandIn } from './battery'
import { createFakeBilling, FAKE_STORE_KEY } from './billing'
import { createBrightnessStandIn } from './brightness'
import { openBrowserDatabase, wipeDatabaseAtNextLoad } from './database'
import { browserDatabaseFiles } from './database-files'
import { createFaceStandIn } from './face'
import { browserFiles } from './files'
import { browserKeys } from './keys'
import { createBrowserNetwork } from './local-network'
import { browserPhotos } from './photos'
import { browserSecrets } from './secrets'
import { dropClicksOfRemovedViews } from './touches'
import { browserUserFiles } from './user-files'
import { createVoiceStandIn } from './voice'

export type Browser = ReturnType<typeof createBrowser>

/** A browser in the place of a phone. Tests set its switches and addresses before it loads. */
export function createBrowser() {
  const face = createFaceStandIn(JSON.parse(localStorage.getItem('face-switches') ?? '{}'))
  const voice = createVoiceStandIn(
    createSpeechEngine(),
    JSON.parse(localStorage.getItem('voice-switches') ?? '{}')
  )
  const billing = createFakeBilling(localStorage)
  const wifi = createBrowserNetwork(
    localStorage.getItem('virtual-home-address') ?? `http://127.0.0.1:${VIRTUAL_HOME_PORT}`
  )
  const battery = createBatteryStandIn()
  const brightness = createBrightnessStandIn()
  const renderers = createVirtualRenderers()
  void browserSecrets.read('matterKeys').then((keys) => keys && prefetchMatter())
  followMouse(face.controls)
  dropClicksOfRemovedViews()

  const services: Services = {
    ...systemServices,
    openDatabase: openBrowserDatabase,
    ...voice.services,
    recordingPlayer: createRecordingPlayer(browserUserFiles),
    errorLogFile: {
      read: async () => localStorage.getItem('error-log'),
      write: async (text) => localStorage.setItem('error-log', text),
    },
    secrets: browserSecrets,
    battery: battery.service,
    brightness: brightness.service,
    face: face.camera,
    keys: browserKeys,
    files: browserFiles,
    photos: browserPhotos,
    userFiles: browserUserFiles,
    databaseFiles: browserDatabaseFiles,
    readPicturePack: () => readBrowserAsset(picturePack),
    readTownList: () => readBrowserAsset(townList),
    models,
    billing,
    localNetwork: wifi.network,
    upnpNetwork: renderers.network,
    relayAddress: localStorage.getItem('relay-address') ?? 'http://127.0.0.1:8787',
  }

  /** Forgets everything but the store's own record of purchases. */
  function reinstall() {
    billing.forgetDevice()
    for (const key of Object.keys(localStorage)) {
      if (key !== FAKE_STORE_KEY) localStorage.removeItem(key)
    }
    wipeDatabaseAtNextLoad()
    location.assign('/')
  }

  return {
    services,
    face: face.controls,
    voice: voice.controls,
    power: battery.power,
    brightness: brightness.levels,
    billing,
    wifi,
    renderers,
    reinstall,
  }
}
