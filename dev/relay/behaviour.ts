import { errorReplySchema } from '@glancewell/core/contract/errors'
import { z } from 'zod'

const scope = z.object({
  /** Only routes that start with this are affected. All of the app's routes are by default. */
  path: z.string().optional(),
})

/** How the dev relay answers the app. */
export const behaviourSchema = z.discriminatedUnion('mode', [
  scope.extend({ mode: z.literal('normal') }),
  scope.extend({ mode: z.literal('delay'), delayMs: z.int().min(0).max(600_000) }),
  scope.extend({ mode: z.literal('never') }),
  scope.extend({ mode: z.literal('refuse'), error: errorReplySchema.shape.error }),
  /** Carries the request out, then drops the connection, as a change of network would. */
  scope.extend({ mode: z.literal('lose-reply') }),
])
export type Behaviour = z.infer<typeof behaviourSchema>
