import type { Language, TemperatureUnit } from '@glancewell/core/contract/assistant'
import { foldText } from '@glancewell/core/text'
import { strFromU8, unzipSync } from 'fflate'

export type Town = { name: string; area: string; latitude: number; longitude: number }

/** `hint` tells namesakes apart: a state's letters, or a large town nearby. */
export type TownRow = [
  name: string,
  country: string,
  latitude: number,
  longitude: number,
  hint?: string,
]

export type CountryNames = Record<string, Record<Language, string>>

export type FoundTown = { town: Town; unit: TemperatureUnit }

const MOST_FOUND = 60
const IN_FAHRENHEIT = 'US PR GU VI AS MP BS BZ KY LR PW FM MH'.split(' ')
const SHORT_FORMS = new Map(
  Object.entries({ saint: 'st', sankt: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' })
)

/**
 * The list is a zip with a part for each initial, largest town first, so a search unpacks little.
 * Words after the name may give its state or country.
 */
export function findTowns(list: Uint8Array, typed: string, language: Language): FoundTown[] {
  const sought = searchWords(typed)
  if (sought.length === 0) return []
  const part = partOf(sought[0])
  const files = unzipSync(list, { filter: ({ name }) => name === part || name === 'countries' })
  const rows: TownRow[] = files[part] ? JSON.parse(strFromU8(files[part])) : []
  const countries: CountryNames = JSON.parse(strFromU8(files.countries))
  const countryWords: Record<string, string[]> = {}
  const wordsOf = (country: string) =>
    (countryWords[country] ??= searchWords(
      [country, ...Object.values(countries[country])].join(' ')
    ))

  const matches = rows.flatMap((row) => {
    const [name, country, , , hint = ''] = row
    const own = searchWords(name)
    if (!begins(own, sought[0])) return []
    const isAround = (word: string) =>
      begins(wordsOf(country), word) || begins(searchWords(hint), word)
    if (!sought.every((word) => begins(own, word) || isAround(word))) return []
    return { row, isWhole: own.every((word, place) => short(word) === short(sought[place])) }
  })

  return matches
    .sort((a, b) => Number(b.isWhole) - Number(a.isWhole))
    .slice(0, MOST_FOUND)
    .map(({ row: [name, country, latitude, longitude, hint] }) => {
      const area = countries[country][language] + (hint ? ` (${hint})` : '')
      const unit = IN_FAHRENHEIT.includes(country) ? 'fahrenheit' : 'celsius'
      return { town: { name, area, latitude, longitude }, unit }
    })
}

/** "Köln", "Koln" and "Koeln" come out the same. */
export function searchWords(text: string): string[] {
  const plain = foldText(text).replace(/ø/g, 'o').replace(/ł/g, 'l').replace(/ı/g, 'i')
  return plain.replace(/([aou])e|['’](?=s\b)/g, '$1').match(/[a-z\d]+/g) ?? []
}

export function partOf(word: string) {
  return word[0]
}

function begins(words: string[], start: string) {
  return words.some((word) => word.startsWith(start) || short(word) === short(start))
}

function short(word: string) {
  return SHORT_FORMS.get(word) ?? word
}
