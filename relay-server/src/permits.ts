import { randomUUID } from 'node:crypto'
import { BED_START_LIMIT_MS } from '@glancewell/core/bed-rules'
import { LRUCache } from 'lru-cache'
import pTimeout from 'p-timeout'
import type { Logger } from 'pino'
import { AssistantError, type Permit } from './adapters/types'
import type { PermitStore } from './db/types'

const CANCEL_WAIT_MS = 300
/** Keeps the reply's header small. An app has at most a few steps unanswered. */
const MOST_REPORTED = 20

/**
 * A permit dates a bed's step by the database's clock, which every instance shares. It is spent
 * once, and a Stop through any instance cancels all that were issued before it.
 */
export function createPermits(store: PermitStore, logger: Logger) {
  const lastStops = new LRUCache<string, { at: number; stored: boolean }>({ max: 10_000 })

  return {
    async issue(householdId: string) {
      const id = randomUUID()
      await store.add(householdId, id)
      return id
    },

    async spend(householdId: string, id: string, waitedMs: number): Promise<Permit> {
      const spentAt = performance.now()
      const age = await store.spend(householdId, id)
      // A negative age means that the database's clock was set back, so the true one is unknown.
      if (age === undefined || age < 0) throw new AssistantError('bed_request_late')
      const issuedAt = spentAt - age

      function wasStoppedHere() {
        const stop = lastStops.get(householdId)
        return stop !== undefined && stop.at > (stop.stored ? spentAt : issuedAt)
      }

      if (wasStoppedHere()) throw new AssistantError('bed_request_late')
      return {
        startBy: issuedAt - waitedMs + BED_START_LIMIT_MS,
        stands: async () => (await store.stands(householdId, id)) && !wasStoppedHere(),
      }
    },

    /** Gives the permits that are known to have moved nothing. It never rejects. */
    async cancelAll(householdId: string): Promise<string[]> {
      const stop = { at: performance.now(), stored: false }
      lastStops.set(householdId, stop)
      try {
        const unspent = await pTimeout(store.cancelAll(householdId), {
          milliseconds: CANCEL_WAIT_MS,
        })
        stop.stored = true
        return unspent.slice(-MOST_REPORTED)
      } catch (error) {
        logger.warn({ error }, 'a stop was not stored')
        return []
      }
    },
  }
}
