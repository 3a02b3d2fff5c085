import { readFileSync } from 'node:fs'

/** A package's JSON, which is too large to be worth type-checking. */
export function readData<Entry>(path: string) {
  const entries: Record<string, Entry> = JSON.parse(readFileSync(require.resolve(path), 'utf8'))
  return new Map(Object.entries(entries))
}
