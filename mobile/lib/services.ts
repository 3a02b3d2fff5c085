import type { Connection } from '@/db/database'
import type { Battery } from './comfort/battery'
import type { Brightness } from './comfort/screen-light'
import type { LocalNetwork } from './home/local-network'
import type { Billing } from './plan/billing'
import type { Language } from './profile'
import type { DatabaseFiles } from './recovery/database-files'
import type { Microphone, Permission, PhoneCalls, RecordingPlayer } from './speech/audio'
import type { Photos } from './symbols/photos'
import type { FaceCamera } from './tracking/face-camera'
import type { Files } from './transfer/archive/files'
import type { UpnpNetwork } from './upnp/network'
import type { UserFiles } from './user-files'
import type { Unsubscribe } from './utils/emitter'

export type Voice = {
  id: string
  name: string
  language: string
  enhanced: boolean
  /** Made from the user's own speech. */
  personal?: boolean
}

export type SpeechRequest = {
  language: string
  voiceId?: string
  rate: number
  pitch: number
  volume: number
  onStart(): void
  onDone(): void
  onError(): void
}

export type SoundName = 'enter' | 'select'

export type SpeechEngine = {
  maxTextLength: number
  /** Only the voices that work with no network, the best first. */
  listVoices(): Promise<Voice[]>
  speak(text: string, request: SpeechRequest): void
  stop(): void
  playChime(): void
}

/** `key` names its place, as in "Space" or "KeyA". `character` is what it types, or is empty. */
export type KeyEdge = { key: string; down: boolean; character: string }

/** Switch interfaces and hardware keyboards. A held key may report `down` again and again. */
export type HardwareKeys = {
  /** One listener at a time. With `exclusive`, keys neither move the focus nor press anything. */
  listen(listener: (edge: KeyEdge) => void, options: { exclusive: boolean }): Unsubscribe
}

/** The secure store cannot list what it holds, so erasing the device goes by this list. */
export const SECRET_NAMES = [
  'spareProfile',
  'supporterPin',
  'refreshToken',
  'stopToken',
  'linkToken',
  'retiredTokens',
  'supportToken',
  'intercomToken',
  'matterKeys',
  'matterPairing',
] as const

type SecretName = (typeof SECRET_NAMES)[number]

export type Secrets = {
  read(name: SecretName): Promise<string | null>
  write(name: SecretName, value: string): Promise<void>
  remove(name: SecretName): Promise<void>
}

/** Calls the listener with the present value, then with each change. */
export type Watch<Value> = (listener: (value: Value) => void) => Unsubscribe

export type Models = { read(language: Language): Promise<ArrayBuffer> }

/** `read` gives null until the first `write`. */
export type TextFile = { read(): Promise<string | null>; write(text: string): Promise<void> }

/** Everything that the app asks of the device. Each entry point hands its own set to Root. */
export type Services = {
  /** `device` is the model and its system, never the name that its owner gave it. */
  about: { version: string; device: string }
  openDatabase(): Promise<Connection>
  databaseFiles: DatabaseFiles
  /** Apart from the database, so that the database's own failures can be recorded. */
  errorLogFile: TextFile
  secrets: Secrets
  files: Files
  clipboard: { read(): Promise<string>; write(text: string): Promise<void> }
  /** Opens the system's share sheet. It resolves if the user cancels too. */
  shareText(text: string): Promise<void>
  userFiles: UserFiles
  photos: Photos
  readPicturePack(): Promise<Uint8Array>
  readTownList(): Promise<Uint8Array>
  models: Models
  speech: SpeechEngine
  /** iOS lists a Personal Voice only once this is granted. */
  personalVoice: Permission
  phoneCalls: PhoneCalls
  microphone: Microphone
  recordingPlayer: RecordingPlayer
  playSound(name: SoundName): void
  battery: Battery
  brightness: Brightness
  face: FaceCamera
  keys: HardwareKeys
  billing: Billing
  localNetwork: LocalNetwork
  upnpNetwork: UpnpNetwork
  /** The build's own relay. Empty when the build names none. */
  relayAddress: string
  newId(): string
  /** Fit for keys. */
  randomBytes(count: number): Uint8Array
  preferredLanguages(): string[]
  watchOnline: Watch<boolean>
  watchForeground: Watch<boolean>
}
