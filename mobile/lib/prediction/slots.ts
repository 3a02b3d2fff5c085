export const SLOTS = 6
/** For a slow reader, who pays for each word read and stops at the first suggestion that fits. */
export const FEW_SLOTS = 3

const SHORTLIST = 24
/** A further word saves more than the first: typing a letter instead would have narrowed the row. */
const FURTHER_WORD_SAVING = 1.8
/** What it saves a slow reader, in a run too short to be a recalled message. */
const SHORT_RUN = { words: 3, furtherWordSaving: 0.7 }

export type Candidate = {
  /** It replaces the letters being typed. */
  text: string
  /** Its words in lower case. */
  identity: string
  score: number
  /** How many times more it saves than a completion would, if it is wanted. */
  worth?: number
}

export const byScore = (a: { score: number }, b: { score: number }) => b.score - a.score

/**
 * Fills the slots so as to save the most selections, and orders them by score. "want to" is worth
 * less beside "want" than alone, and "want" is worth little if "want to" nearly always follows.
 * With fewer slots, savings count for each word read, and the one that saves most comes first.
 */
export function fillSlots(candidates: Candidate[], slots = SLOTS) {
  const readsSlowly = slots < SLOTS
  const open = withoutRepeats(candidates)
    .map((candidate) => {
      const saving = savingOf(candidate.identity.split(' ').length, readsSlowly)
      return {
        candidate,
        stem: `${candidate.identity} `,
        saving,
        worth: candidate.worth ?? 1,
        savedAnyway: 0,
        score: candidate.score,
      }
    })
    .sort((a, b) => b.score * b.worth * b.saving - a.score * a.worth * a.saving)
    .slice(0, SHORTLIST)
  const gain = ({ score, worth, saving, savedAnyway }: (typeof open)[number]) =>
    score * worth * (saving - savedAnyway)

  const chosen: Candidate[] = []
  while (chosen.length < slots && open.length > 0) {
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
  return readsSlowly ? chosen : chosen.sort(byScore)
}

function savingOf(words: number, readsSlowly: boolean) {
  if (!readsSlowly) return 1 + FURTHER_WORD_SAVING * (words - 1)
  const further = words > SHORT_RUN.words ? FURTHER_WORD_SAVING : SHORT_RUN.furtherWordSaving
  return (1 + further * (words - 1)) / words
}

/** What a candidate must be worth to have a chance of a slot beside these. */
export function valueToBeat(candidates: Candidate[]) {
  return (
    withoutRepeats(candidates)
      .map(valueOf)
      .sort((a, b) => b - a)[SLOTS - 1] ?? 0
  )
}

function valueOf({ score, worth = 1 }: Candidate) {
  return score * worth
}

/** The same words from two sources are one candidate, spelled as the first has them. */
export function withoutRepeats<One extends Candidate>(candidates: One[]) {
  const distinct = new Map<string, One>()
  for (const candidate of candidates) {
    const first = distinct.get(candidate.identity)
    if (!first) distinct.set(candidate.identity, candidate)
    else {
      const score = Math.max(first.score, candidate.score)
      const value = Math.max(valueOf(first), valueOf(candidate))
      distinct.set(first.identity, { ...first, score, worth: value / score || 1 })
    }
  }
  return [...distinct.values()]
}
