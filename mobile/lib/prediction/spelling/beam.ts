import { type Branch, costOf } from './letter-tree'

/** A beginning that the typed letters may stand for. `rank` is the errors' `cost` plus its rarity. */
export type Reading = { branch: Branch; cost: number; rank: number }
export type Beam = ReturnType<typeof createBeam>

const WORST_RANK = costOf(1e-17)
/** More than the letters of any word or custom phrase. */
const DEPTHS = 128

/** Collects the `width` best readings, none more than `spread` behind the best. */
export function createBeam(width: number, spread: number, worstRank = WORST_RANK) {
  const byBranch = new Map<number, Reading>()
  const countAtRank = new Array<number>(WORST_RANK).fill(0)
  let size = 0

  const beam = {
    /** The rank that a reading must beat. It falls as the beam fills. */
    limit: Math.min(worstRank, WORST_RANK),

    /** Tells whether this is the best way yet to the branch, and good enough to keep. */
    add(branch: Branch, cost: number) {
      const rank = cost + branch.rarity
      let { limit } = beam
      if (rank >= limit) return false
      const name = branch.from * DEPTHS + branch.depth
      const known = byBranch.get(name)
      if (known && known.rank <= rank) return false
      if (known && known.rank < limit) countAtRank[known.rank]--
      else size++
      byBranch.set(name, { branch, cost, rank })
      countAtRank[rank]++
      if (size === 1 && limit > rank + spread) limit = rank + spread
      while (size >= width || limit > rank + spread) size -= countAtRank[--limit]
      beam.limit = limit
      return true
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
