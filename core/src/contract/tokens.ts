import { z } from 'zod'

export const tokenSchema = z.string().min(1).max(512)

/** Body of `POST /assistant/token` and of `POST /assistant/unlink`. */
export const refreshRequestSchema = z.object({ refreshToken: tokenSchema })

/** Reply to `POST /assistant/token`. The refresh token stays valid, so a lost reply is harmless. */
export const accessGrantSchema = z.object({
  accessToken: tokenSchema,
  /** Seconds from now. */
  expiresIn: z.number(),
  /** False only for a link that version 1 made without a home. */
  hasHome: z.boolean(),
  /** Stops the home's beds and opens nothing else. It needs no refresh and no database. */
  stopToken: z.string().optional(),
})
export type AccessGrant = z.infer<typeof accessGrantSchema>
