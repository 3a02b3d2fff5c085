import { followShare } from './filtering'

const NARROW_MS = 700
const WIDEN_MS = 250
/** Lids further shut than this are closed, not squinting. */
export const TIGHTEST_SQUINT = 0.7

/** Follows the score of open lids, which rises in sunlight, in a smile and when looking down. */
export function createLidBaseline() {
  let baseline: number | null = null

  return function follow(lids: number, elapsedMs: number) {
    if (lids > TIGHTEST_SQUINT) return baseline ?? 0
    baseline ??= lids
    baseline += (lids - baseline) * followShare(elapsedMs, lids > baseline ? NARROW_MS : WIDEN_MS)
    return baseline
  }
}
