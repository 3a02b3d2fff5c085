import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible'
import type { Storage } from './db/types'
import { RateRefusal } from './refusal'
import { HOUR, MINUTE } from './time'

export const MAX_BODY_KB = 64

/** Limits that guard a secret or the storage count across instances; the rest cost no query. */
export function createLimits(storage: Storage) {
  const shared = (keyPrefix: string, points: number, duration: number) =>
    toLimit(storage.createLimiter({ keyPrefix, points, duration }))
  const local = (points: number, duration: number) =>
    toLimit(new RateLimiterMemory({ points, duration }))

  return {
    newLinks: shared('new-links', 30, 10 * MINUTE),
    /** A whole care home shares an address. There are 25 billion codes, so this is few guesses. */
    wrongCodes: shared('wrong-codes', 300, 10 * MINUTE),
    /** For each code. */
    signIns: shared('sign-ins', 10, 10 * MINUTE),
    wrongPasswords: shared('wrong-passwords', 5, 15 * MINUTE),
    newThreads: shared('new-threads', 60, HOUR),
    supportPosts: shared('support-posts', 120, 10 * MINUTE),
    newIntercoms: shared('new-intercoms', 60, HOUR),
    invites: shared('invites', 30, 10 * MINUTE),
    intercomPosts: shared('intercom-posts', 120, 10 * MINUTE),
    syncs: local(600, MINUTE),
    supportReads: local(300, MINUTE),
    bulletins: local(300, 10 * MINUTE),
    tokenCalls: local(3000, MINUTE),
    householdCalls: local(600, MINUTE),
  }
}

export type Limits = ReturnType<typeof createLimits>

function toLimit(limiter: RateLimiterAbstract) {
  async function spend(key: string) {
    try {
      await limiter.consume(key)
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error
      throw new RateRefusal(Math.ceil(error.msBeforeNext / 1000))
    }
  }

  return {
    spend,
    /** Counts only wrong guesses. It pays first, so guesses sent together cannot slip past. */
    async guess<Found>(key: string, find: () => Found | Promise<Found>): Promise<Found> {
      await spend(key)
      const found = await find()
      if (found) await limiter.reward(key)
      return found
    },
  }
}
