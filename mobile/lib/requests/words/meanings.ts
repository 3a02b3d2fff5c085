import type { Colour, DeviceKind } from '@glancewell/core/contract/home'

/** Nouns for a device, with the kind that each stands for. */
export const THING_KINDS = {
  light: 'light',
  lamp: 'light',
  fan: 'fan',
  tv: 'tv',
  speaker: 'speaker',
  radio: 'speaker',
  blind: 'blind',
  curtain: 'blind',
  thermostat: 'thermostat',
  heater: 'thermostat',
  plug: 'other',
  bed: 'bed',
} as const satisfies Record<string, DeviceKind>
export type Thing = keyof typeof THING_KINDS
export const THINGS = Object.keys(THING_KINDS) as Thing[]

export const ROOMS = [
  'bedroom',
  'kitchen',
  'livingRoom',
  'bathroom',
  'hall',
  'office',
  'diningRoom',
  'garden',
  'garage',
] as const
/** They tell one lamp from another. */
export const QUALIFIERS = ['bedside', 'ceiling', 'table', 'window', 'left', 'right'] as const
/** These match a name in any language: "luz de la cocina" finds "Kitchen light". */
export const NOUNS = [...THINGS, ...ROOMS, ...QUALIFIERS, 'kettle', 'airConditioner'] as const

/** Which setting of a device is meant. */
export const FACETS = [
  'channel',
  'swing',
  'brightness',
  'speed',
  'volume',
  'temperature',
  'music',
] as const
export type Facet = (typeof FACETS)[number]

/** Words that say by themselves what to do. */
export const ACTS = [
  'start',
  'off',
  'open',
  'close',
  'toggle',
  'play',
  'pause',
  'stop',
  'mute',
  'unmute',
  'next',
  'previous',
] as const
export type Act = (typeof ACTS)[number]

/** Month and day of Christmas and its eve, New Year and its eve, Halloween and Valentine's Day. */
export const FEASTS = [
  [12, 25],
  [12, 24],
  [1, 1],
  [12, 31],
  [10, 31],
  [2, 14],
]

type ChangeMeaning =
  /** Also a preposition or an article, so it counts only where nothing else says what to do. */
  | 'on'
  /** Means off only where nothing else says what to do: "turn of the lamp". */
  | 'maybeOff'
  | 'up'
  | 'down'
  | 'more'
  | 'less'
  /** Adjectives, which "less" and "too" turn round: "loud", "dark". */
  | 'high'
  | 'low'
  | 'too'
  | 'most'
  | 'least'
  | 'half'
  | 'bit'
  | 'lot'
  | 'percent'
  | 'degrees'
  /** A verb that needs another word to say what to do: "turn", "make". */
  | 'set'
  /** With nothing else to go by, it means on: "I want the TV". */
  | 'want'
  | 'press'
  | 'ok'
  | 'back'
  | 'menu'
  | 'scene'
  /** A door, a lock or an alarm, which the app never works. */
  | 'barrier'

type BedMeaning = 'head' | 'feet' | 'end' | 'flat' | 'distress'

type MoodMeaning =
  | 'negation'
  /** The negation that is also a cry: "no, stop". */
  | 'no'
  | 'later'
  | 'doubt'
  | 'question'
  /** Makes a question of the sentence that it opens: "is". */
  | 'opener'
  /** Asks to be told something: "tell", "check". */
  | 'tell'
  | 'copula'
  | 'iAm'
  /** Makes a statement of "lamp on": "still", "already". */
  | 'still'
  /** Tells of a deed, and asks for one only after "I want": "turned", "she". */
  | 'past'
  /** An order that is a statement when it follows its noun: "monte le lit", "le lit monte". */
  | 'finite'
  | 'polite'

type GrammarMeaning =
  | 'filler'
  | 'article'
  | 'of'
  | 'to'
  | 'by'
  | 'at'
  | 'in'
  | 'for'
  | 'and'
  | 'but'
  | 'because'
  /** Begins a new sentence where no comma does: "lights off I am tired". */
  | 'subject'
  /** Ends a reason: "I am tired so dim the light". */
  | 'therefore'
  /** Adds nothing to an order, but is too much for a bed's strict rules: "try", "help me". */
  | 'aside'
  | 'all'
  | 'here'
  | 'plural'

type TopicMeaning =
  | 'news'
  | 'weather'
  | 'story'
  | 'fact'
  | 'joke'
  /** These hint at a topic, in a question or with little else beside them. */
  | 'newsHint'
  | 'weatherHint'
  | 'outside'
  /** Belongs to a job that we do not do, such as mail or shopping. */
  | 'errand'

type TimeMeaning =
  | 'clock'
  | 'date'
  | 'today'
  | 'tomorrow'
  | 'yesterday'
  | 'timer'
  | 'reminder'
  | 'cancel'
  | 'remaining'
  | 'repeating'
  | 'seconds'
  | 'minutes'
  | 'hours'
  | 'days'
  | 'quarter'
  | 'oClock'
  /** The "past" and "to" of "ten past six". */
  | 'clockPast'
  | 'clockTo'
  | 'am'
  | 'pm'
  | 'noon'
  | 'midnight'

type WordMeaning =
  | (typeof NOUNS)[number]
  | Facet
  | Act
  | Colour
  | ChangeMeaning
  | BedMeaning
  | MoodMeaning
  | GrammarMeaning
  | TopicMeaning
  | TimeMeaning

/** A number, weekday, month or feast comes with a value. */
export type Meaning = WordMeaning | 'break' | 'number' | 'timeOfDay' | 'weekday' | 'month' | 'feast'

/** In each list, spaces part the entries and hyphens join a phrase. A word may have many meanings. */
export type Vocabulary = {
  words: Record<WordMeaning, string>
  /** Entries stand in the order of their values, and a slash parts the forms of one. */
  counted: {
    /** From zero, for as long as numbers have names of their own. */
    units: string
    /** From twenty to a hundred. */
    tens: string
    /** From Sunday. */
    weekdays: string
    months: string
    /** Those of `FEASTS`. */
    feasts: string
  }
  /** The ways to write a ten and a unit as one number. */
  joinNumber(ten: string, unit: string): string[]
}
