import type { Word } from './text'

export type Span = { from: number; to: number }

/** Words in order of search key, each with an amount that is larger for a commoner word. */
export type SortedWords = Span & {
  amounts: ArrayLike<number>
  /** Roughly how likely a word with this amount is, where the context does not speak for it. */
  chanceOf(amount: number): number
  /** The code of a letter of the word's key, or 0 past its end. */
  letterAt(place: number, depth: number): number
  wordAt(place: number): Word
}

/** Sorts after everything that a prefix can go on with. */
export const LAST_CHARACTER = '\uffff'

/** Where `key` stands or would stand among sorted words. `fill` supplies those not yet there. */
export function firstKeyFrom(
  words: Word[],
  from: number,
  to: number,
  key: string,
  fill?: (at: number) => Word
) {
  while (from < to) {
    const middle = (from + to) >> 1
    if ((words[middle] ?? fill?.(middle)).key < key) from = middle + 1
    else to = middle
  }
  return from
}

export function firstIdFrom(ids: ArrayLike<number>, from: number, to: number, id: number) {
  while (from < to) {
    const middle = (from + to) >> 1
    if (ids[middle] < id) from = middle + 1
    else to = middle
  }
  return from
}

/** Where the `count` largest positive values of a span stand, the largest first. */
export function placesOfLargest(values: ArrayLike<number>, { from, to }: Span, count: number) {
  const places: number[] = []
  let floor = 0
  for (let at = from; at < to; at++) {
    const value = values[at]
    if (value <= floor) continue
    let rank = Math.min(places.length, count - 1)
    for (; rank > 0 && values[places[rank - 1]] < value; rank--) places[rank] = places[rank - 1]
    places[rank] = at
    if (places.length === count) floor = values[places[count - 1]]
  }
  return places
}
