import { z } from 'zod'
import { DAY_MS } from '@/lib/utils/time'

const WARNING_MS = 7 * DAY_MS

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'monthly', 'yearly', 'lifetime', 'expired']),
  expiresAt: z.number().nullable(),
  /** A subscription will charge again. Beside `lifetime`, one that was never cancelled. */
  willRenew: z.boolean().optional(),
  /** The store gave no date, so `expiresAt` was worked out from the day of purchase. */
  estimated: z.boolean().optional(),
})
export type Entitlement = z.infer<typeof entitlementSchema>

export const NO_ENTITLEMENT: Entitlement = { status: 'none', expiresAt: null }

export function isEntitled({ status }: Entitlement) {
  return status !== 'none' && status !== 'expired'
}

/** What holds now, given what was known and the store's answer. */
export function settleEntitlement(known: Entitlement, answer: Entitlement, now: number) {
  // A store stops listing a subscription that has ended, so only we know that there was one.
  const gone = answer.status === 'none'
  const { expiresAt } = gone ? known : answer
  if (answer.status === 'lifetime' || expiresAt === null || expiresAt > now) return answer
  return { status: 'expired', expiresAt } satisfies Entitlement
}

export function isEndingSoon(entitlement: Entitlement, now: number) {
  const { expiresAt, willRenew } = entitlement
  return (
    isEntitled(entitlement) && !willRenew && expiresAt !== null && expiresAt - now <= WARNING_MS
  )
}

/** The time until the warning starts or the plan ends. Infinite when neither lies ahead. */
export function timeToNextChange({ expiresAt }: Entitlement, now: number) {
  if (expiresAt === null) return Infinity
  return Math.min(...[expiresAt - WARNING_MS - now, expiresAt - now].filter((wait) => wait > 0))
}
