export type PermissionStatus = 'unsupported' | 'undetermined' | 'denied' | 'granted'

/** `request` opens the system's own sheet, unless the user has answered it before. */
export type Permission = {
  check(): Promise<PermissionStatus>
  request(): Promise<PermissionStatus>
}

export type PlayRequest = {
  volume: number
  /** The length is zero where the file states none. */
  onStart(lengthMs: number): void
  onDone(): void
  onError(cause: unknown): void
}

/** Plays one of the user's files at a time. */
export type RecordingPlayer = { play(path: string, request: PlayRequest): void; stop(): void }

export type Microphone = Permission & {
  start(): Promise<void>
  /** In decibels below the loudest sound that it can take. */
  level(): number
  /** Gives the audio file, and leaves no copy of it. */
  stop(): Promise<Uint8Array>
}

/** While it is on, whatever the app sounds during a phone call is also heard at the other end. */
export type PhoneCalls = Permission & { sendAudio(on: boolean): Promise<void> }
