import { lowerCase } from './text'

/** Small but not nothing: people miss suggestions, so one comes back when little else fits. */
const INTEREST_LEFT = { typedPast: 0.005, shorterPicked: 0.1 }
const ROWS_KEPT = 40

type Offer = { identity: string; before: string }
type Row = { before: string; interest: Map<string, number>; offers: Offer[] }

/** Remembers the rows shown on the way to the present text, so that slots go to fresh offers. */
export function createPassedOver() {
  let rows: Row[] = []

  return (text: string, inWord: boolean) => {
    const before = lowerCase(text)
    const earlier = rows.filter((row) => before.startsWith(row.before)).slice(-ROWS_KEPT)
    const again = earlier.at(-1)?.before === before ? earlier.pop() : undefined
    const interest = again?.interest ?? interestAfter(earlier.at(-1), before, inWord)
    return {
      interestIn: (identity: string) => interest.get(identity) ?? 1,
      show: (offers: Offer[]) => void (rows = [...earlier, { before, interest, offers }]),
    }
  }
}

function interestAfter(last: Row | undefined, before: string, inWord: boolean) {
  if (!last) return new Map<string, number>()
  const picked = last.offers.find((offer) => lowerCase(offer.before) === before)
  const typedOn = inWord && before.length === last.before.length + 1
  const left = picked ? INTEREST_LEFT.shorterPicked : INTEREST_LEFT.typedPast
  const passed = [...last.interest, ...last.offers.map(({ identity }) => [identity, left] as const)]
  if (!picked) return new Map(typedOn ? passed : [])

  const stem = `${picked.identity} `
  return new Map(
    passed
      .filter(([identity]) => identity.startsWith(stem))
      .map(([identity, interest]) => [identity.slice(stem.length), interest])
  )
}
