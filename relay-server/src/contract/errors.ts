import { z } from 'zod'

/** Every refusal the relay makes, with its HTTP status. Only `unauthorized` is ever a 401. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  refused: 403,
  not_found: 404,
  unknown_device: 404,
  no_home: 409,
  id_reused: 409,
  too_late: 409,
  too_large: 413,
  unsupported_action: 422,
  rate_limited: 429,
  internal: 500,
  device_unavailable: 502,
  device_failed: 502,
  home_unreachable: 502,
  unavailable: 503,
  timeout: 504,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

/** `message` is English, for developers. The app words each `error` itself. */
export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
})
export type ErrorReply = z.infer<typeof errorReplySchema>
