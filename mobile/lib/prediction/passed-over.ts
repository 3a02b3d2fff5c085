/** Small but not nothing: people miss suggestions, so one comes back when little else fits. */
const INTEREST_LEFT = 0.02
const ROWS_KEPT = 12

type Row = { before: string; offers: string[] }

/** The rows that were shown on the way to the present text, whose offers the user did not want. */
export function createPassedOver() {
  let rows: Row[] = []
  return {
    /** `written` is the sentence's finished words, and each offer is what would follow them. */
    arriveAt(before: string, written: string) {
      rows = rows
        .filter((row) => row.before !== before && before.startsWith(row.before))
        .slice(-ROWS_KEPT)
      const passed = new Set(
        rows
          .flatMap((row) => row.offers)
          .filter((offer) => offer.startsWith(written))
          .map((offer) => offer.slice(written.length))
      )
      return {
        interestIn: (offer: string) => (passed.has(offer) ? INTEREST_LEFT : 1),
        show: (offers: string[]) =>
          rows.push({ before, offers: offers.map((offer) => written + offer) }),
      }
    },
    clear: () => void (rows = []),
  }
}
