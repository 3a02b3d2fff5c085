import type { Device } from '@glancewell/core/contract/home'
import { has, is, type Token, without } from '../tokens'
import { NOUNS, QUALIFIERS, ROOMS, THING_KINDS, THINGS } from '../words/meanings'
import { createNameFinder, type Entry, type Home, type Name } from './home'

/** How closely the words fit: by the device's kind alone, by part of its name, or by all of it. */
export const CLOSENESS = { kind: 1, part: 2, whole: 3 }

export type Match = {
  device: Device
  closeness: number
  /** Its full name was written, so it is meant wherever it stands. */
  inFull: boolean
  /** The whole name of its room or floor was written. */
  placeInFull: boolean
  /** It is the kind of thing that was named: "TV" is not the "TV light". */
  ofKind: boolean
  /** How many of the words are its very own, and not synonyms. */
  sameWords: number
}

export type Naming = {
  matches: Match[]
  /** The tokens that name nothing. */
  rest: Token[]
  namesDevice: boolean
  namesPlace: boolean
  /** False when no device fits every word, and these are only the nearest. */
  complete: boolean
}

export function isNaming(token: Token, home: Home) {
  return token.means.length === 0 ? home.keys.has(token.key) : is(token, NOUNS)
}

export function isPlace(token: Token, home: Home) {
  if (token.means.length > 0) return is(token, ROOMS)
  return home.placeKeys.has(token.key)
}

/** The devices that the words may stand for. Where they name none, that is every device. */
export function readNaming(tokens: Token[], home: Home, entries = home.entries): Naming {
  const arrows = has(tokens, ['tv', 'press'])
  const naming = tokens.filter(
    (token) => isNaming(token, home) && !(arrows && is(token, ['left', 'right']))
  )
  const places = naming.filter((token) => isPlace(token, home))
  const things = without(naming, places)
  const findName = createNameFinder(tokens)
  const mayName = without(tokens, naming).filter(({ key }) => home.keys.has(key))

  function fitting(required: Token[]) {
    const found = entries
      .filter(({ keys }) => required.every(({ key }) => keys.has(key)))
      .map((entry) => ({
        entry,
        used: mayName.some(({ key }) => entry.keys.has(key))
          ? withWholeNames(required, entry, findName)
          : required,
      }))
    const most = Math.max(...found.map(({ used }) => used.length))
    return found.filter(({ used }) => used.length === most)
  }
  function nearest() {
    const unqualified = naming.filter((token) => !is(token, QUALIFIERS))
    const near = has(unqualified, THINGS) ? fitting(unqualified) : []
    return near.length > 0 ? near : things.flatMap((thing) => fitting([thing]))
  }

  const exact = fitting(naming)
  const found = exact.length > 0 ? exact : nearest()
  const [first] = found
  const extra = without(first?.used ?? [], naming)
  const namesDevice = things.length > 0 || extra.some(({ key }) => !first.entry.placeKeys.has(key))
  const kinds = THINGS.filter((thing) => has(things, thing)).map((thing) => THING_KINDS[thing])
  return {
    matches: found.map(({ entry, used }) => matchOf(entry, used, kinds)),
    rest: without(tokens, [...naming, ...extra]),
    namesDevice,
    namesPlace: places.length > 0 || extra.some(({ key }) => first.entry.placeKeys.has(key)),
    complete: exact.length > 0,
  }
}

/** A word with a meaning of its own, as in "Blue lamp" or "Room 12", names only within the whole. */
function withWholeNames(
  required: Token[],
  entry: Entry,
  findName: (name: Name) => Token[] | undefined
) {
  let used = required
  for (const names of [entry.shortNames, entry.places]) {
    for (const name of names) {
      const run = findName(name)
      if (run) used = [...used, ...without(run, used)]
    }
  }
  return used
}

function matchOf(entry: Entry, used: Token[], kinds: Device['kind'][]): Match {
  const { device, nameKeys, placeKeys } = entry
  if (used.length === 0) {
    return { device, closeness: 0, inFull: false, placeInFull: false, ofKind: true, sameWords: 0 }
  }
  const keys = used.map(({ key }) => key)
  const isWritten = (name: Name) => name.every((key) => keys.includes(key))
  const byName = keys.every((key) => nameKeys.has(key) || placeKeys.has(key))
  const partOrKind = byName ? CLOSENESS.part : CLOSENESS.kind
  // A plug goes by the name of what it powers.
  const standsIn = device.kind === 'other' && !nameKeys.has('#plug')
  return {
    device,
    closeness: entry.shortNames.some(isWritten) ? CLOSENESS.whole : partOrKind,
    inFull: entry.names.some(isWritten),
    placeInFull: entry.places.some(isWritten),
    ofKind: kinds.length === 0 || kinds.includes(device.kind) || standsIn,
    sameWords: used.filter(({ word }) => entry.tokens.some((own) => own.word === word)).length,
  }
}
