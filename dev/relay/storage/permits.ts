import type { PermitStore } from '../../../relay-server/src/db/types'

interface PermitRow {
  issuedAt: number
  spent: boolean
  cancelled: boolean
}

export function createMemoryPermits(): PermitStore {
  const households = new Map<string, Map<string, PermitRow>>()
  const permitsOf = (householdId: string) =>
    households.get(householdId) ?? new Map<string, PermitRow>()

  return {
    async add(householdId, id) {
      const row = { issuedAt: performance.now(), spent: false, cancelled: false }
      households.set(householdId, permitsOf(householdId).set(id, row))
    },

    async spend(householdId, id) {
      const row = permitsOf(householdId).get(id)
      if (!row || row.spent || row.cancelled) return undefined
      row.spent = true
      return performance.now() - row.issuedAt
    },

    stands: async (householdId, id) => permitsOf(householdId).get(id)?.cancelled === false,

    async cancelAll(householdId) {
      const permits = [...permitsOf(householdId)]
      for (const [, row] of permits) row.cancelled = true
      return permits.filter(([, row]) => !row.spent).map(([id]) => id)
    },
  }
}
