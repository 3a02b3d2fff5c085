import { z } from 'zod'
import { tokenSchema } from './tokens'

export const MAX_SUPPORT_MESSAGE_LENGTH = 4000

/** Reply to `POST /support/token`, and body of `POST /support/close`. It opens one thread only. */
export const supportGrantSchema = z.object({ supportToken: tokenSchema })
export type SupportGrant = z.infer<typeof supportGrantSchema>

export const supportBodySchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_SUPPORT_MESSAGE_LENGTH)
  .refine((text) => !text.includes('\0'), 'Text cannot hold a NUL character')

/** Body of `POST /support/messages`. An `id` that is sent again is stored once. */
export const supportPostSchema = z.object({ id: z.guid().optional(), body: supportBodySchema })
export type SupportPost = z.infer<typeof supportPostSchema>

/** Reply to `POST /support/messages`. Within a thread, `createdAt` only ever rises. */
export const supportMessageSchema = z.object({
  id: z.string(),
  body: z.string(),
  fromUser: z.boolean(),
  createdAt: z.iso.datetime(),
})
export type SupportMessage = z.infer<typeof supportMessageSchema>

/** Reply to `GET /support/messages?since=`: both sides' messages, oldest first. */
export const supportPageSchema = z.object({
  messages: z.array(supportMessageSchema),
  /** The next call's `since`. A POST's `createdAt` is not: a reply may lie before it. */
  nextSince: z.iso.datetime(),
  /** True when the page was full, so the next call should follow at once. */
  more: z.boolean(),
})
export type SupportPage = z.infer<typeof supportPageSchema>
