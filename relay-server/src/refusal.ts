import type { ErrorCode } from '@glancewell/core/contract/errors'

/** A request that the relay turns down. Its message is sent to the caller and never logged. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message = MESSAGES[code]
  ) {
    super(message)
  }
}

export class RateRefusal extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited')
  }
}

/** For what a token should have found. */
export function orUnauthorized<Found>(found: Found | undefined): Found {
  if (!found) throw new Refusal('unauthorized')
  return found
}

const MESSAGES: Record<ErrorCode, string> = {
  invalid_request: 'The request could not be read.',
  unauthorized: 'The token is missing, wrong or past its time.',
  link_expired: 'The home no longer accepts this link. Link again.',
  not_permitted: 'The linked account may not do this.',
  not_found: 'There is no such route.',
  device_not_found: 'The home has no such device.',
  id_reused: 'This id has been used for a different request.',
  bed_request_late: 'The step came too late, or after a Stop. Nothing moved.',
  bed_needs_script: 'This motor needs the script at /bed-script in the home. Nothing moved.',
  bed_moving: 'The bed is still making its last step.',
  too_large: 'The request is too large.',
  unsupported_command: 'The device does not take this action or value.',
  device_refused: 'The device or the home answered with an error.',
  rate_limited: 'Too many requests. Retry-After gives the seconds to wait.',
  home_unreachable: 'The home could not be reached. Nothing was sent.',
  device_unavailable: 'The device is offline. Nothing was sent.',
  relay_unavailable: 'The relay cannot answer just now. Try again.',
  device_no_response: 'The request was not confirmed in time. It may still take effect.',
}
