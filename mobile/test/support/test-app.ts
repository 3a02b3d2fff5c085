import { randomBytes, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { NO_ENTITLEMENT } from '@/lib/plan/entitlement'
import { type App, createApp } from '@/lib/runtime/app'
import { startApp } from '@/lib/runtime/start-app'
import type { Services, SpeechRequest } from '@/lib/services'
import type { Permission, PlayRequest } from '@/lib/speech/audio'
import { createEmitter } from '@/lib/utils/emitter'
import { readModel } from '@/scripts/read-model'
import { createMemoryDatabaseFiles } from './memory-database-files'
import { type MemoryDb, openMemoryDb } from './memory-db'
import { createMemoryFiles } from './memory-files'
import { createMemoryPhotos } from './memory-photos'
import { runningApps } from './running-apps'

export const readPicturePack = () => readFile(join(__dirname, '../../assets/pictures.zip'))

const UNSUPPORTED: Permission = {
  check: async () => 'unsupported',
  request: async () => 'unsupported',
}

/** A device whose storage outlives each `launch`, so a test can restart the app. */
export async function createTestDevice(replaced: Partial<Services> = {}) {
  const connection = await openMemoryDb()
  const secrets = new Map<string, string>()
  const files = createMemoryFiles()
  const photos = createMemoryPhotos()
  const databaseFiles = createMemoryDatabaseFiles(
    () => services.openDatabase() as Promise<MemoryDb>
  )
  const spoken: ({ text: string } & SpeechRequest)[] = []
  const played: ({ file: string } & PlayRequest)[] = []
  const online = watchable(true)
  const foreground = watchable(true)
  const powerChanges = createEmitter()
  const screen = { level: 0.8 }
  let power = { percent: 80, plugged: true }
  let copied = ''
  let errorLog: string | null = null
  let app: App | undefined

  const services: Services = {
    about: { version: '1.2.3', device: 'Test phone' },
    openDatabase: async () => connection,
    databaseFiles,
    errorLogFile: { read: async () => errorLog, write: async (text) => void (errorLog = text) },
    secrets: {
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
    files,
    photos,
    userFiles: photos,
    readPicturePack,
    readTownList: () => readFile(join(__dirname, '../../assets/towns.zip')),
    models: { read: async (language) => readModel(language) },
    speech: {
      maxTextLength: 4000,
      listVoices: async () => [{ id: 'en-1', name: 'One', language: 'en-GB', enhanced: false }],
      speak(text, request) {
        spoken.push({ text, ...request })
        queueMicrotask(request.onStart)
      },
      stop() {},
      playChime() {},
    },
    battery: { read: async () => power, onChange: powerChanges.on },
    brightness: {
      read: async () => screen.level,
      set: async (level) => void (screen.level = level),
      release: async (level) => void (screen.level = level),
    },
    personalVoice: UNSUPPORTED,
    phoneCalls: { ...UNSUPPORTED, async sendAudio() {} },
    microphone: {
      ...UNSUPPORTED,
      async start() {},
      level: () => -160,
      stop: async () => new Uint8Array(),
    },
    recordingPlayer: { play: (file, request) => void played.push({ file, ...request }), stop() {} },
    face: {
      checkSupport: async () => 'noDepthCamera',
      checkPermission: async () => 'undetermined',
      requestPermission: async () => 'denied',
      openSystemSettings() {},
      start() {},
      stop() {},
      setExposureBias() {},
      onFrame: createEmitter<never>().on,
      onEvent: createEmitter<never>().on,
    },
    keys: { listen: createEmitter<never>().on },
    billing: {
      getProducts: async () => [],
      purchase: async () => 'cancelled',
      restore: async () => NO_ENTITLEMENT,
      getEntitlement: async () => NO_ENTITLEMENT,
      async manage() {},
      onChange: createEmitter().on,
    },
    playSound() {},
    clipboard: { read: async () => copied, write: async (text) => void (copied = text) },
    async shareText() {},
    relayAddress: '',
    localNetwork: {
      maySendMulticast: false,
      watchAddresses: (listener) =>
        online.watch((isOn) => listener(isOn ? [{ address: '127.0.0.1', prefixLength: 32 }] : [])),
      openUdp: async () => ({ port: 1, async send() {}, close() {} }),
      browse: () => () => {},
    },
    upnpNetwork: {
      maySendMulticast: false,
      openUdp: () => Promise.reject(new Error('No network')),
      request: () => Promise.reject(new Error('No network')),
    },
    newId: randomUUID,
    randomBytes: (count) => new Uint8Array(randomBytes(count)),
    preferredLanguages: () => ['en'],
    watchOnline: online.watch,
    watchForeground: foreground.watch,
    ...replaced,
  }

  /** Stops the app that is running, and starts another as the phone would. */
  async function launch(meanwhile?: () => Promise<void>): Promise<App> {
    await app?.stop()
    await meanwhile?.()
    const started = (app = createApp(services, launch))
    runningApps.add(started)
    started.onStop(() => runningApps.delete(started))
    await startApp(started)
    return started
  }

  return {
    launch,
    /** The latest one, which differs from what `launch` gave once the app has restarted itself. */
    runningApp: () => app!,
    services,
    connection,
    databaseFiles,
    secrets,
    files,
    photos,
    spoken,
    played,
    screen,
    setPower(change: Partial<typeof power>) {
      power = { ...power, ...change }
      if ('plugged' in change) powerChanges.emit()
    },
    setOnline: online.set,
    setForeground: foreground.set,
  }
}

function watchable(value: boolean) {
  const changes = createEmitter<boolean>()
  return {
    set: (next: boolean) => changes.emit((value = next)),
    watch(listener: (value: boolean) => void) {
      listener(value)
      return changes.on(listener)
    },
  }
}
