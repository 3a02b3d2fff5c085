import { readFileSync } from 'node:fs'

/**
 * Recorded from Home Assistant Core 2026.9.2, with the lists cut down to a few devices.
 * Assist's wording in them is by OHF-Voice/intents, CC BY 4.0.
 */
export const EXCHANGES = readFileSync(new URL('exchanges.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

export function recorded(name: string) {
  const exchange = EXCHANGES.find((each) => each.name === name)
  if (!exchange) throw new Error(`No exchange is named "${name}"`)
  return structuredClone(exchange)
}
