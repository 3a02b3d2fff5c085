import { clamp } from '@/lib/utils/numbers'
import { type Branch, costOf } from './letter-tree'

/** A beginning that the typed letters may stand for. `rank` is the errors' `cost` plus its rarity. */
export type Reading = { branch: Branch; cost: number; rank: number }
export type Beam = ReturnType<typeof createBeam>

const LEAST_CHANCE = 1e-17
/** More than the letters of any word or custom phrase. */
const DEPTHS = 128

export const rankOf = (chance: number) => costOf(clamp(chance, LEAST_CHANCE, 1))

/** Collects the `width` best readings, none more than `spread` behind the best. */
export function createBeam(width: number, spread: number, worstRank: number) {
  const byBranch = new Map<number, Reading>()
  const countAtRank = new Array<number>(worstRank).fill(0)
  let size = 0

  const beam = {
    /** The rank that a reading must beat. It falls as the beam fills. */
    limit: worstRank,

    /** Gives the new reading, if this is the best way yet to the branch, and good enough to keep. */
    add(branch: Branch, cost: number) {
      const rank = cost + branch.rarity
      let { limit } = beam
      if (rank >= limit) return undefined
      const name = branch.from * DEPTHS + branch.depth
      const known = byBranch.get(name)
      if (known && known.rank <= rank) return undefined
      if (known && known.rank < limit) countAtRank[known.rank]--
      else size++
      const reading: Reading = { branch, cost, rank }
      byBranch.set(name, reading)
      countAtRank[rank]++
      if (size === 1 && limit > rank + spread) limit = rank + spread
      while (size >= width || limit > rank + spread) size -= countAtRank[--limit]
      beam.limit = limit
      return reading
    },

    /** Best first. */
    readings: () =>
      [...byBranch.values()]
        .filter(({ rank }) => rank <= beam.limit)
        .sort((a, b) => a.rank - b.rank)
        .slice(0, width),
  }
  return beam
}
