export const SLOTS = 6

const SHORTLIST = 24
/** A further word saves more than the first: typing a letter instead would have narrowed the row. */
const FURTHER_WORD_SAVING = 1.8

/** `text` replaces the letters being typed. `identity` is its words in lower case. */
export type Candidate = { text: string; identity: string; score: number }

export const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score

/**
 * Fills the slots so as to save the most selections, and orders them by score. "want to" is worth
 * less beside "want" than alone, and "want" is worth little if "want to" nearly always follows.
 */
export function fillSlots(candidates: Candidate[]) {
  const open = withoutRepeats(candidates)
    .map((candidate) => {
      const saving = 1 + FURTHER_WORD_SAVING * (candidate.identity.split(' ').length - 1)
      return {
        candidate,
        stem: `${candidate.identity} `,
        saving,
        savedAnyway: 0,
        score: candidate.score,
      }
    })
    .sort((a, b) => b.score * b.saving - a.score * a.saving)
    .slice(0, SHORTLIST)
  const gain = ({ score, saving, savedAnyway }: (typeof open)[number]) =>
    score * (saving - savedAnyway)

  const chosen: Candidate[] = []
  while (chosen.length < SLOTS && open.length > 0) {
    const best = open.reduce((best, other) => (gain(other) > gain(best) ? other : best))
    open.splice(open.indexOf(best), 1)
    chosen.push(best.candidate)
    for (const other of open) {
      if (other.stem.startsWith(best.stem))
        other.savedAnyway = Math.max(other.savedAnyway, best.saving)
      else if (best.savedAnyway < other.saving && best.stem.startsWith(other.stem))
        other.score -= best.score
    }
  }
  return chosen.sort(byScore)
}

/** The same words from two sources are one candidate, spelled as the first has them. */
export function withoutRepeats<One extends Candidate>(candidates: One[]) {
  const distinct = new Map<string, One>()
  for (const candidate of candidates) {
    const first = distinct.get(candidate.identity)
    if (!first) distinct.set(candidate.identity, candidate)
    else if (candidate.score > first.score)
      distinct.set(first.identity, { ...first, score: candidate.score })
  }
  return [...distinct.values()]
}
