import { z } from 'zod'
import { deviceValue } from './device-values'

const reminderSchema = z.object({
  id: z.string(),
  /** Empty for a timer or an alarm. */
  note: z.string(),
  dueAt: z.number(),
  /** The wait that was asked for, unless a time of day was. */
  afterMs: z.number().optional(),
})

export type Reminder = z.infer<typeof reminderSchema>

export const storedReminders = deviceValue('reminders', z.array(reminderSchema))
