import { RateLimiterMemory } from 'rate-limiter-flexible'
import type {
  PendingLink,
  RequestKey,
  Storage,
  StoredHousehold,
  StoredRequest,
} from '../../../relay-server/src/db/types'
import { type Expiring, isLive } from './expiring'
import { createMemoryIntercoms } from './intercoms'
import { createMemoryPermits } from './permits'
import { createMemorySupport } from './support'

interface HouseholdRow {
  household: StoredHousehold
  refreshHash: string
  linkedAt: Date
  usedAt: Date
  collected: boolean
  turns: Map<string, number>
}

/** Stands in for PostgreSQL, and passes the same tests. */
export function createMemoryStorage(): Storage {
  const links = new Map<string, PendingLink>()
  const households = new Map<string, HouseholdRow>()
  const revocations = new Map<string, { household: StoredHousehold; nextTryAt: Date } & Expiring>()
  const requests = new Map<string, StoredRequest & Expiring>()
  const staffSessions = new Map<string, Expiring>()
  const intercoms = createMemoryIntercoms()

  const byRefresh = (refreshHash: string) =>
    [...households.values()].find((row) => row.refreshHash === refreshHash)

  return {
    links: {
      add: async (link) => addIfAbsent(links, link.codeHash, link),
      hasCode: async (codeHash) => isLive(links.get(codeHash)),
      isPending: async (refreshHash) =>
        isLive([...links.values()].find((link) => link.refreshHash === refreshHash)),
      async cancel(refreshHash) {
        for (const [code, link] of links) if (link.refreshHash === refreshHash) links.delete(code)
      },
      async complete(codeHash, household) {
        const link = links.get(codeHash)
        if (!link || !isLive(link)) return false
        links.delete(codeHash)
        households.set(household.id, {
          household,
          refreshHash: link.refreshHash,
          linkedAt: new Date(),
          usedAt: new Date(),
          collected: false,
          turns: new Map(),
        })
        return true
      },
    },

    households: {
      find: async (id) => households.get(id)?.household,
      async findByRefresh(refreshHash) {
        const row = byRefresh(refreshHash)
        if (row) row.usedAt = new Date()
        return row?.household
      },
      async collect(refreshHash, linkedAfter) {
        const row = byRefresh(refreshHash)
        if (!row || row.linkedAt <= linkedAfter) return undefined
        row.collected = true
        return row.household
      },
      remove: async (id) => void households.delete(id),
      isCollected: async (id) => households.get(id)?.collected,
      listAbandoned: async ({ uncollectedSince, unusedSince }, limit) =>
        [...households.values()]
          .filter(
            (row) => (!row.collected && row.linkedAt < uncollectedSince) || row.usedAt < unusedSince
          )
          .slice(0, limit)
          .map((row) => row.household),
      async nextTurn(householdId, topic) {
        const turns = households.get(householdId)?.turns
        const turn = turns?.get(topic) ?? 0
        turns?.set(topic, turn + 1)
        return turn
      },
    },

    revocations: {
      add: async (household, expiresAt) =>
        void addIfAbsent(revocations, household.id, {
          household,
          nextTryAt: new Date(),
          expiresAt,
        }),
      async takeDue(nextTryAt, limit) {
        const due = [...revocations.values()].filter((row) => row.nextTryAt <= new Date())
        return due.slice(0, limit).map((row) => Object.assign(row, { nextTryAt }).household)
      },
      remove: async (id) => void revocations.delete(id),
    },

    requests: {
      claim: async (key, fingerprint, expiresAt) =>
        addIfAbsent(requests, joinKey(key), { fingerprint, expiresAt, sealedOutcome: null }),
      async find(key) {
        const row = requests.get(joinKey(key))
        return row && { fingerprint: row.fingerprint, sealedOutcome: row.sealedOutcome }
      },
      async settle(key, sealedOutcome) {
        const row = requests.get(joinKey(key))
        if (row) row.sealedOutcome = sealedOutcome
      },
      release: async (key) => void requests.delete(joinKey(key)),
    },

    permits: createMemoryPermits(),
    support: createMemorySupport(),
    ...intercoms.stores,

    staffSessions: {
      add: async (tokenHash, expiresAt) => void staffSessions.set(tokenHash, { expiresAt }),
      isOpen: async (tokenHash) => isLive(staffSessions.get(tokenHash)),
      remove: async (tokenHash) => void staffSessions.delete(tokenHash),
    },

    createLimiter: (options) => new RateLimiterMemory(options),
    async deleteExpired() {
      intercoms.deleteExpired()
      for (const table of [links, requests, revocations, staffSessions]) {
        for (const [key, row] of table) if (!isLive(row)) table.delete(key)
      }
    },
    ping: async () => {},
  }
}

function addIfAbsent<Row>(table: Map<string, Row>, key: string, row: Row): boolean {
  if (table.has(key)) return false
  table.set(key, row)
  return true
}

function joinKey({ householdId, requestId }: RequestKey): string {
  return `${householdId} ${requestId}`
}
