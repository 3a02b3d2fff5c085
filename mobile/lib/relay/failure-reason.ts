import { type Failure, failureOf } from './client'

const REASONS = {
  link_expired: 'signedOut',
  unauthorized: 'signedOut',
  not_permitted: 'notPermitted',
  device_not_found: 'deviceGone',
  bed_request_late: 'bedLate',
  bed_moving: 'bedMoving',
  bed_needs_script: 'bedNeedsScript',
  unsupported_command: 'deviceRefused',
  device_refused: 'deviceRefused',
  home_unreachable: 'homeUnreachable',
  device_unavailable: 'deviceUnavailable',
  device_no_response: 'deviceSilent',
  rate_limited: 'tooMany',
  invalid_request: 'relayFailed',
  not_found: 'relayFailed',
  id_reused: 'relayFailed',
  too_large: 'relayFailed',
  relay_unavailable: 'relayFailed',
  unreachable: 'unreachable',
  timed_out: 'noAnswer',
  app_error: 'appFailed',
} as const satisfies Record<Failure, string>

/** Why a request came to nothing, as the user is told. Each is a key under `assistant:failure`. */
export type FailureReason =
  | (typeof REASONS)[Failure]
  | 'waitedTooLong'
  | 'bedOffline'
  | 'bedCancelled'
  | 'bedMayHaveMoved'
  | 'bedNotStopped'

export function reasonFor(error: unknown): FailureReason {
  return REASONS[failureOf(error)]
}
