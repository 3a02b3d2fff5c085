import { z } from 'zod'

/** Reply to `POST /home/permit`, which takes no body. A permit is good for one step or key. */
export const permitSchema = z.object({ permit: z.guid() })
export type PermitReply = z.infer<typeof permitSchema>

export const BED_HEADERS = {
  /** On a step: a permit that was asked for after the step was selected. */
  permit: 'x-permit',
  /** On a step: the milliseconds from its selection until the permit had come. */
  waitedMs: 'x-waited-ms',
  /** On the reply to a Stop: recent permits that have moved nothing and now never will. */
  cancelled: 'x-cancelled-permits',
} as const
