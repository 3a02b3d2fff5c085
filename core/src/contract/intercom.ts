import { z } from 'zod'
import { linkStartSchema } from './link'
import { tokenSchema } from './tokens'

/** Paired browsers for each app, and then lengths in characters. */
export const INTERCOM_LIMITS = { listeners: 10, name: 40, message: 2000, reply: 200 } as const

/** A side that falls silent is missed by the other within `absentMs` and one `holdMs`. */
export const SYNC_TIMES = {
  /** The relay keeps a sync waiting for this long, unless something changes. */
  holdMs: 8000,
  /** How much longer a client waits before it takes its line for lost. */
  graceMs: 6000,
  /** Whoever has begun no sync for this long is gone. */
  absentMs: 16_000,
} as const

export const MAX_SYNCED_IDS = 100

const idSchema = z.string().regex(/^[\w-]{1,64}$/)
const idsSchema = z.array(idSchema).max(MAX_SYNCED_IDS).default([])
const wordsUpTo = (length: number) => z.string().trim().min(1).max(length)

/** Reply to `POST /intercom/token`, and body of `POST /intercom/close`. */
export const intercomGrantSchema = z.object({ intercomToken: tokenSchema })

/** Body of `POST /intercom/invite`: what the app calls the listener, and the page the communicator. */
export const namesSchema = z.object({
  name: wordsUpTo(INTERCOM_LIMITS.name),
  callerName: wordsUpTo(INTERCOM_LIMITS.name),
})
export type Names = z.infer<typeof namesSchema>

/** Reply to `POST /intercom/invite`. The browser that uses the code gets this `listenerId`. */
export const inviteSchema = linkStartSchema
  .omit({ linkToken: true, pollInterval: true })
  .extend({ listenerId: z.guid() })
export type Invite = z.infer<typeof inviteSchema>

/** Body of `POST /intercom/revoke`, which ends a pairing or the invitation to one. */
export const revokeSchema = inviteSchema.pick({ listenerId: true })

/** Body of `POST /intercom/messages`. An `id` that is sent again is delivered once. */
export const outgoingSchema = z.object({ id: idSchema, text: wordsUpTo(INTERCOM_LIMITS.message) })
export type Outgoing = z.infer<typeof outgoingSchema>

/** Body of `POST /listen/:id/replies`. Only `coming` answers a Call, and only the one it names. */
export const replySchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, kind: z.enum(['coming', 'cannot']), callId: idSchema.optional() }),
  z.object({ id: idSchema, kind: z.literal('text'), text: wordsUpTo(INTERCOM_LIMITS.reply) }),
])
export type Reply = z.infer<typeof replySchema>

const syncSchema = z.object({
  /** The last reply's `version`. Without it the relay answers at once. */
  known: z.string().max(64).optional(),
  /** Messages that have arrived here, which the relay then erases. */
  received: idsSchema,
  /** Messages sent from here, whose receipts are wanted. */
  awaiting: idsSchema,
})
export type Sync = z.infer<typeof syncSchema>

/** Body of `POST /intercom/sync`. `callId` is the Call that is sounding. */
export const appSyncSchema = syncSchema.extend({ callId: idSchema.nullable() })
export type AppSync = z.infer<typeof appSyncSchema>

/** Body of `POST /listen/:id/sync`. A page that cannot make a sound does not count as listening. */
export const pageSyncSchema = syncSchema.extend({
  audible: z.boolean(),
  ringingFor: idSchema.nullable(),
})
export type PageSync = z.infer<typeof pageSyncSchema>

const listenerSchema = namesSchema.extend({
  id: z.string(),
  listening: z.boolean(),
  /** The Call for which its page says that it is ringing. */
  ringingFor: z.string().nullable(),
})
export type Listener = z.infer<typeof listenerSchema>

/** Reply to `POST /intercom/sync`. `now` and `sentAt` are milliseconds on the relay's clock. */
export const appViewSchema = z.object({
  version: z.string(),
  now: z.number(),
  callId: z.string().nullable(),
  inviting: z.boolean(),
  listeners: z.array(listenerSchema),
  replies: z.array(z.object({ listenerId: z.string(), sentAt: z.number(), body: replySchema })),
  receipts: z.array(z.object({ id: z.string(), listenerId: z.string() })),
})
export type AppView = z.infer<typeof appViewSchema>

/** Reply to `POST /listen/:id/sync`. */
export type PageView = {
  version: string
  now: number
  appPresent: boolean
  /** The last day's latest Call. */
  call: { id: string; at: number; ringing: boolean; answeredBy?: string } | null
  messages: { sentAt: number; body: Outgoing }[]
  /** The ids of replies that the app has had. */
  receipts: string[]
}
