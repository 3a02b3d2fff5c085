import type { Db } from '@/db/database'

export type Unsubscribe = () => void

export type Voice = { id: string; name: string; language: string; enhanced: boolean }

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

export type SpeechEngine = {
  maxTextLength: number
  /** Only the voices that work with no network, the best first. */
  listVoices(): Promise<Voice[]>
  speak(text: string, request: SpeechRequest): void
  stop(): void
  playChime(): void
}

export type Secrets = {
  read(name: string): Promise<string | null>
  write(name: string, value: string): Promise<void>
  remove(name: string): Promise<void>
}

/** Calls the listener with the present value, then with each change. */
export type Watch<Value> = (listener: (value: Value) => void) => Unsubscribe

/** What every feature may ask of the device. A feature names anything more in its own store. */
export type CoreServices = {
  openDatabase(): Promise<Db>
  newId(): string
  preferredLanguages(): string[]
  speech: SpeechEngine
  secrets: Secrets
  watchOnline: Watch<boolean>
  watchForeground: Watch<boolean>
}
