/** How much of the way a low-pass filter with this time constant goes in this time. */
export function followShare(elapsedMs: number, timeConstantMs: number) {
  return 1 - Math.exp(-elapsedMs / timeConstantMs)
}

/** Adds an entry to a list in time order, and drops what is more than `spanMs` older. */
export function keepRecent<Entry extends { at: number }>(
  entries: Entry[],
  entry: Entry,
  spanMs: number
) {
  entries.push(entry)
  while (entries[0].at < entry.at - spanMs) entries.shift()
}
