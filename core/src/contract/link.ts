import { z } from 'zod'
import { accessGrantSchema, tokenSchema } from './tokens'

/** Reply to `POST /assistant/link`, which takes no body. Times are seconds from now. */
export const linkStartSchema = z.object({
  code: z.string(),
  verificationUrl: z.string(),
  /** The same page with the code filled in, for the QR code. */
  verificationUrlComplete: z.string(),
  /** Never shown: whoever holds it collects the tokens. */
  linkToken: tokenSchema,
  expiresIn: z.number(),
  pollInterval: z.number(),
})
export type LinkStart = z.infer<typeof linkStartSchema>

/** Body of `POST /assistant/link/status` and of `POST /assistant/link/cancel`. */
export const linkStatusRequestSchema = z.object({ linkToken: tokenSchema })

export const linkStatusSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('expired') }),
  accessGrantSchema.extend({ status: z.literal('linked'), refreshToken: tokenSchema }),
])
export type LinkStatus = z.infer<typeof linkStatusSchema>
