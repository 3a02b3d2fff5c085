import type { Entitlement } from '@/lib/plan/entitlement'

/** The values for a sentence about the day that a plan renews or ends. */
export function planDate({ expiresAt, estimated }: Entitlement) {
  return { date: new Date(expiresAt ?? 0), context: estimated ? ('estimated' as const) : undefined }
}
