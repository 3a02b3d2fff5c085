/** In decibels. A quiet room stays under it, and a weak voice at arm's length does not. */
const QUIET = -50
const LOUD = -10
/** Long enough for a breath in the middle of a sentence. */
const CLOSING_PAUSE_MS = 3000
const WAIT_FOR_SOUND_MS = 10_000
export const LONGEST_TAKE_MS = 60_000

/** One attempt at a recording. `heardAtMs` is when there was last any sound. */
export type Take = { elapsedMs: number; heardAtMs: number | null; loudness: number }

export const NEW_TAKE: Take = { elapsedMs: 0, heardAtMs: null, loudness: 0 }

export function withLevel(take: Take, decibels: number, elapsedMs: number): Take {
  const loudness = Math.min(1, Math.max(0, (decibels - QUIET) / (LOUD - QUIET)))
  return { elapsedMs, loudness, heardAtMs: loudness > 0 ? elapsedMs : take.heardAtMs }
}

/** A take ends by itself, since a selection may take its speaker many seconds. */
export function isOver({ elapsedMs, heardAtMs }: Take) {
  const endsAtMs = heardAtMs === null ? WAIT_FOR_SOUND_MS : heardAtMs + CLOSING_PAUSE_MS
  return elapsedMs >= Math.min(endsAtMs, LONGEST_TAKE_MS)
}
