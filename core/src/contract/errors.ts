import { z } from 'zod'
import { ASSISTANT_ERROR_STATUS } from './assistant'

/** Every refusal that the relay makes, with its HTTP status. */
export const ERROR_STATUS = {
  ...ASSISTANT_ERROR_STATUS,
  invalid_request: 400,
  /** The token is missing, wrong, past its time or unlinked. */
  unauthorized: 401,
  not_found: 404,
  /** The id has been used for a different request. */
  id_reused: 409,
  too_large: 413,
  /** `Retry-After` gives the seconds to wait. */
  rate_limited: 429,
  /** The relay or its database failed. It says nothing about the link. */
  relay_unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

/** `message` is English, for developers. The app words each `error` itself. */
export const errorReplySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
})
export type ErrorReply = z.infer<typeof errorReplySchema>
