import type { Predictor } from './predictor'

export type LookAhead = Pick<Predictor, 'suggest'> & {
  /** Works out a row that is about to be asked for. It changes no answer. */
  lookAhead(before: string, slots: number): void
}

/** Make another whenever the predictor's answers may have changed. */
export function createLookAhead({ prepareRow }: Pick<Predictor, 'prepareRow'>): LookAhead {
  let ready: { before: string; slots: number; show: ReturnType<typeof prepareRow> } | undefined
  return {
    lookAhead(before, slots) {
      ready = { before, slots, show: prepareRow(before, undefined, slots) }
    },
    suggest(before, appeal, slots) {
      const row = ready
      ready = undefined
      const fits = row?.before === before && row.slots === slots && !appeal
      return (fits ? row.show : prepareRow(before, appeal, slots))()
    },
  }
}
