export type Span = { from: number; to: number }

/** The run of sorted keys that start with `prefix`. */
export function spanOfPrefix(keyAt: (at: number) => string, within: Span, prefix: string): Span {
  if (prefix === '') return within
  const from = firstKeyFrom(keyAt, within.from, within.to, prefix)
  if (from === within.to || !keyAt(from).startsWith(prefix)) return { from, to: from }
  return { from, to: firstKeyFrom(keyAt, from, within.to, `${prefix}\uffff`) }
}

export function firstKeyFrom(keyAt: (at: number) => string, from: number, to: number, key: string) {
  while (from < to) {
    const middle = (from + to) >> 1
    if (keyAt(middle) < key) from = middle + 1
    else to = middle
  }
  return from
}

/** `firstKeyFrom` without a call a step, which counts on an engine that has no JIT. */
export function firstIdFrom(ids: Uint16Array, from: number, to: number, id: number) {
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
