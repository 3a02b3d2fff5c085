import { readyForAWord } from '@/lib/message/spacing'
import { SLOTS } from './slots'
import type { Suggestion } from './suggestion'
import { searchKey, splitAtCaret } from './text'

const MOST_NAMES = { begun: 3, unbegun: 2 }
const CHANCE = { begun: 0.2, unbegun: 0.05 }

/**
 * Puts names that belong to one field, such as a home's devices, in the places of the least likely
 * suggestions. A name is found by the start of any of its words. The earlier names go first.
 */
export function withNames(
  suggestions: Suggestion[],
  before: string,
  names: string[] = [],
  slots = SLOTS
) {
  if (names.length === 0) return suggestions
  const { words, letters } = splitAtCaret(before)
  const stage = letters ? 'begun' : 'unbegun'
  const earlier = words.map(searchKey)
  const typed = searchKey(letters)
  const start = letters ? before.slice(0, -letters.length) : readyForAWord(before)
  const written = ` ${earlier.join(' ')} `
  const hasName = !letters && names.some((name) => written.includes(` ${searchKey(name)} `))

  const continued: string[] = []
  const fresh: string[] = []
  for (const name of names) {
    const parts = name.split(/\s+/)
    const keys = parts.map(searchKey)
    const goesOnAt = keys.findIndex(
      (key, at) =>
        at > 0 && key.startsWith(typed) && written.endsWith(` ${keys.slice(0, at).join(' ')} `)
    )
    if (goesOnAt > 0) continued.push(parts.slice(goesOnAt).join(' '))
    else if (!hasName && keys.some((key) => key.startsWith(typed))) fresh.push(name)
  }

  const offered = [...new Set([...continued, ...fresh])]
    .slice(0, Math.round((MOST_NAMES[stage] * slots) / SLOTS))
    .map((label) => ({ label, before: `${start}${label} `, probability: CHANCE[stage] }))
  const isIn = (some: Suggestion[], one: Suggestion) =>
    some.some((other) => searchKey(other.before) === searchKey(one.before))
  const spare = suggestions
    .filter((one) => !isIn(offered, one))
    .sort((a, b) => b.probability - a.probability)
  const row = [...suggestions]
  for (const name of offered.filter((one) => !isIn(suggestions, one))) {
    const replaced = row.length < slots ? undefined : spare.pop()
    row[replaced ? row.indexOf(replaced) : row.length] = name
  }
  return row
}
