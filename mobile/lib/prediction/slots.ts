export const SLOTS = 6

const SHORTLIST = 24
/** A further word saves less than a whole selection, since the next row might have held several. */
const FURTHER_WORD_SAVING = 0.7

/** `text` replaces the letters being typed. `identity` is its words in lower case. */
export type Candidate = { text: string; identity: string; score: number }

/**
 * Fills the slots so as to save the most selections, and orders them by score. "want to" is worth
 * less beside "want" than alone, and "want" is worth little if "want to" nearly always follows.
 */
export function fillSlots(candidates: Candidate[]) {
  const byScore = (a: Candidate, b: Candidate) => b.score - a.score
  const open = candidates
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
