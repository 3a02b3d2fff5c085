/** Each is a key under `devices:matter.failure`. */
export type PairingFailure =
  | 'badCode'
  | 'noWifi'
  | 'denied'
  | 'notFound'
  | 'wrongCode'
  | 'noAnswer'
  | 'full'
  | 'alreadyAdded'
  | 'unsupported'
  | 'interrupted'
  | 'storage'
  | 'refused'

export class PairingError extends Error {
  constructor(
    readonly code: PairingFailure,
    cause?: unknown
  ) {
    super(code, { cause })
  }
}
