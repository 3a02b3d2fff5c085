import type { Forecast } from '@/lib/access/scene'
import type { Suggestion } from './suggestion'
import { BOUNDARY, searchKey } from './text'

/** What a target does to the message. A key's meaning is the characters that it leads to. */
export const FINISHING = '<finish>'
export const SPELLING = '<spell>'
export const pickingSlot = (place: number) => `<slot ${place}>`

/** People type on past a suggestion that fits about this often. */
const OVERLOOKED = 0.15
const ENDINGS = { [FINISHING]: 0.9, '.': 0.03, '?': 0.07 }
/** A message may end anywhere, or be said again, so finishing is never made harder. */
const LEAST_CHANCE_OF_FINISHING = 0.01

/** The chance of each suggestion, each letter, the space and Speak being the next selection. */
export function forecastFor(
  before: string,
  suggestions: Suggestion[],
  nextCharacters: (before: string) => Map<string, number>
): Forecast {
  let chances: Map<string, number> | undefined
  // Only a pointer asks, so the other access methods never pay for the sums.
  return (meaning) => {
    const known = (chances ??= shareOut(before, suggestions, nextCharacters(before)))
    if (known.has(meaning) || meaning.startsWith('<')) return known.get(meaning)
    const parts = [...searchKey(meaning)].flatMap((character) => known.get(character) ?? [])
    return parts.length > 0 ? parts.reduce((sum, part) => sum + part) : undefined
  }
}

function shareOut(before: string, suggestions: Suggestion[], characters: Map<string, number>) {
  const ending = characters.get(BOUNDARY) ?? 0
  const chances = new Map([...characters].filter(([character]) => character !== BOUNDARY))
  if (ending >= LEAST_CHANCE_OF_FINISHING) {
    for (const [meaning, share] of Object.entries(ENDINGS)) chances.set(meaning, ending * share)
  }

  const written = searchKey(before)
  const offers = suggestions.map((suggestion) => ({
    text: searchKey(suggestion.before),
    chance: Math.min(1, suggestion.probability) * (1 - ending),
  }))
  offers.forEach(({ text, chance }, place) => {
    chances.set(pickingSlot(place), chance)
    const extendsAnother = offers.some(
      (other) => other.text !== text && text.startsWith(other.text)
    )
    const next = text[written.length]
    const [whole, left] = [characters.get(next), chances.get(next)]
    if (extendsAnother || !text.startsWith(written) || !whole || !left) return
    chances.set(next, Math.max(whole * OVERLOOKED, left - chance * (1 - OVERLOOKED)))
  })
  return chances
}
