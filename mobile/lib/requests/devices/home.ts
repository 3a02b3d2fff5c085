import type { Language } from '@glancewell/core/contract/assistant'
import type { Device } from '@glancewell/core/contract/home'
import { type Lexicon, lexiconOf, lexicons, type Sense } from '../lexicon'
import { is, isNumber, type Token, tokensOf, wordsIn } from '../tokens'
import type { Situation } from '../understanding'
import { THING_KINDS, THINGS } from '../words/meanings'

/** The keys of a name's tokens, in order. */
export type Name = string[]

/** A device, with everything that it can be called. */
export type Entry = {
  device: Device
  names: Name[]
  /** The same without the room's words: "light" for "Kitchen light". */
  shortNames: Name[]
  /** Its room and its floor. */
  places: Name[]
  nameKeys: Set<string>
  placeKeys: Set<string>
  /** Both of those, and the nouns for its kind. */
  keys: Set<string>
  sources: { source: string; name: Name }[]
  tokens: Token[]
}

export type Home = {
  entries: Entry[]
  /** Scenes and scripts, whose names may be any words at all. */
  routines: Entry[]
  beds: Entry[]
  /** The players that have sources, by each key in the sources' names. */
  bySourceKey: Map<string, Set<Entry>>
  placeKeys: Set<string>
  keys: Set<string>
  words: Set<string>
  /** Those of any language that the home's names use. */
  nouns: Lexicon
}

export type Context = Situation & { home: Home }

const MOST_NAMES_KEPT = 5000

// A list is replaced whenever a state changes, while its names seldom do.
const homes = new WeakMap<Device[], { language: Language; home: Home }>()
const entries = new WeakMap<Device, { language: Language; entry: Entry }>()
const nameTokens = new Map<string, Token[]>()

export function indexHome(devices: Device[], language: Language): Home {
  const kept = homes.get(devices)
  if (kept?.language === language) return kept.home

  const found: Omit<Home, 'nouns'> = {
    entries: [],
    routines: [],
    beds: [],
    bySourceKey: new Map(),
    placeKeys: new Set(),
    keys: new Set(),
    words: new Set(),
  }
  const nouns = new Map<string, Sense>()
  for (const device of devices) {
    const entry = entryOf(device, language)
    if (device.capabilities.includes('run')) found.routines.push(entry)
    else {
      found.entries.push(entry)
      for (const key of entry.keys) found.keys.add(key)
      for (const key of entry.placeKeys) found.placeKeys.add(key)
    }
    if (device.kind === 'bed') found.beds.push(entry)
    for (const key of entry.sources.flatMap(({ name }) => name)) {
      found.bySourceKey.set(key, (found.bySourceKey.get(key) ?? new Set<Entry>()).add(entry))
    }
    for (const { word, key, means } of entry.tokens) {
      found.words.add(word)
      if (key.startsWith('#')) nouns.set(word, { means, key })
    }
  }
  const home = { ...found, nouns: lexiconOf(nouns) }
  homes.set(devices, { language, home })
  return home
}

function entryOf(device: Device, language: Language): Entry {
  const kept = entries.get(device)
  if (kept?.language === language) return kept.entry

  const tokens: Token[] = []
  function read(text: string): Name {
    const parts = tokensOfName(text, language)
    tokens.push(...parts)
    return parts.map(({ key }) => key)
  }
  const readAll = (texts: string[]) => texts.map(read).filter((name) => name.length > 0)
  const { aliases = [], roomAliases = [], floorNames = [] } = device
  const names = readAll([device.name, ...aliases])
  const places = readAll([device.room, ...roomAliases, ...floorNames])
  const nameKeys = new Set(names.flat())
  const placeKeys = new Set(places.flat())
  const kindKeys = THINGS.filter((thing) => THING_KINDS[thing] === device.kind).map(
    (thing) => `#${thing}`
  )
  const entry = {
    device,
    names,
    shortNames: names.map((name) => name.filter((key) => !placeKeys.has(key))),
    places,
    nameKeys,
    placeKeys,
    keys: new Set([...nameKeys, ...placeKeys, ...kindKeys]),
    sources: (device.state.sources ?? []).map((source) => ({ source, name: read(source) })),
    tokens,
  }
  entries.set(device, { language, entry })
  return entry
}

function tokensOfName(name: string, language: Language) {
  const id = `${language} ${name}`
  const tokens =
    nameTokens.get(id) ??
    tokensOf(wordsIn(name), lexicons().byLanguage[language], lexicons().nouns).filter(carriesName)
  if (nameTokens.size >= MOST_NAMES_KEPT) nameTokens.clear()
  nameTokens.set(id, tokens)
  return tokens
}

function carriesName(token: Token) {
  const followsNoun = token.before?.means.length === 0 || is(token.before, THINGS)
  // German's "Lampe ein" turns a lamp on, and is not Lamp 1.
  const endsName = followsNoun && is(token, 'number') && !is(token, 'on')
  return endsName || isNumber(token) || !is(token, ['article', 'of', 'break'])
}

/** Gives a function that finds the tokens which spell a name out, in order and side by side. */
export function createNameFinder(tokens: Token[]) {
  const carrying = tokens.filter(carriesName)
  const keys = carrying.map(({ key, after }) => (is(after, ['percent', 'degrees']) ? '' : key))
  return (name: Name): Token[] | undefined => {
    for (let at = keys.indexOf(name[0]); at >= 0; at = keys.indexOf(name[0], at + 1)) {
      if (name.every((key, index) => keys[at + index] === key)) {
        return carrying.slice(at, at + name.length)
      }
    }
  }
}
