/** What was current at each recent moment, oldest first. */
export type Trail<Value> = readonly { since: number; value: Value }[]

const MEMORY_MS = 5000

export function extendTrail<Value>(trail: Trail<Value>, since: number, value: Value): Trail<Value> {
  const recent = trail.filter((_, index) => (trail[index + 1]?.since ?? since) > since - MEMORY_MS)
  return [...recent, { since, value }]
}

export function valueAt<Value>(trail: Trail<Value>, at: number): Value | undefined {
  return trail.findLast(({ since }) => since <= at)?.value
}
