import type { Form } from './word'

export type Kind =
  | 'pronoun'
  | 'verb'
  | 'noun'
  | 'adjective'
  | 'determiner'
  | 'preposition'
  | 'negation'
  | 'adverb'
  | 'question'
  | 'conjunction'
  /** Complete in itself, and never changed: "hello", "I can't breathe". */
  | 'utterance'

type VerbMark =
  | 'copula' // be
  | 'linking' // feel, seem: an adjective after it describes the subject
  | 'modal' // can, must
  | 'do'
  | 'have'
  | 'likes' // its object is meant in general
  | 'wants' // "help" after it is a noun
  | 'reports' // think: a clause may follow
  | 'asks' // know: a question may follow
  | 'wishes' // querer: a person and a verb after it make a clause
  | 'governs' // let: a person and an infinitive may follow
  | 'aimed' // sehen: a person in front of it is its object
  | 'gives' // a person after it is an indirect object
  | 'direct' // écouter: it needs no preposition where English has one
  | 'bound' // avoir besoin de: it ends in a preposition
  | 'plays' // jouer à, jugar a
  | 'motion'
  | 'stays' // a place after it is where, and not where to
  | 'inverts' // a pronoun after it is its subject
  | 'stative' // its usual past is the imperfect
  | 'unwilled' // entender: nobody refuses to do it
  | 'essive' // its perfect is made with être or sein
  | 'impersonal' // rain
  | 'aches' // hurt
  | 'cry' // stop, help: often called out alone
  | 'request' // change me: said to a carer
  | 'speaker' // j'aime: its tile says "I" as well
  | 'exists' // hay, il y a
  // What a verb after it takes, besides `to`.
  | 'bare'
  | 'ing'
  | 'de'
  | 'que'

type NominalMark =
  | 'object' // me: never a subject
  | 'reflexive'
  | 'thing' // it
  | 'person'
  | 'name' // takes no article
  | 'mass' // not counted: "du temps"
  | 'place'
  | 'time'
  | 'definite'
  | 'indefinite'
  | 'possessive'
  | 'points' // this, that
  | 'counts' // two, many: makes its noun plural
  | 'amount' // all, a lot: another determiner may follow
  | 'all'
  | 'adds' // encore: the noun keeps its article

type OtherMark =
  | 'to'
  | 'weak' // to, at, for: a `direct` verb does without it
  | 'dative'
  | 'accusative'
  | 'compares' // than, more
  | 'degree' // very
  | 'short' // déjà: stands right after the verb
  | 'negative' // never, nothing
  | 'please'
  | 'fixed' // has no other form
  | 'silent' // understood and not said
  | 'contracted' // n't, 've
  | 'joins' // and, or
  | 'subordinate'
  | 'subjunctive'
  | 'question'
  | 'before' // an adjective that stands before its noun
  | 'leads' // ready: an adjective that an infinitive may follow
  | 'state' // an adjective that takes estar
  | 'either' // one that takes ser or estar; a pronoun that is as often an object
  | 'felt' // cold: a person has it, or it is to them

export type Mark = VerbMark | NominalMark | OtherMark
export type Gender = 'm' | 'f' | 'n'

/** `person` runs from 0 for "I" to 5 for "they". */
export type Features = { person: number; gender: Gender; plural: boolean }

export type Entry = Partial<Features> & {
  kind: Kind
  /** As its tile or table has it. */
  text: string
  /** The word that inflects. `lead` and `rest` are the words before and after it. */
  lemma: string
  lead?: string
  rest?: string
  /** A listed word's other forms: a pronoun's cases, or a determiner's genders and numbers. */
  forms: string[]
  marks: Mark[]
  form?: Form
  /** What a noun's tile says in front of it, as in "al parque" and "du jus". */
  preposition?: string
  article?: 'definite' | 'indefinite' | 'partitive'
}

/** `at` is the selection that it came from. */
export type Token = Entry & { at: number }

/** Whether it has any of the marks. */
export function is(entry: Entry | undefined, one: Mark, other = one, third = one) {
  const marks = entry?.marks
  return !!marks?.length && (marks.includes(one) || marks.includes(other) || marks.includes(third))
}

/** "I", "you" or "him", but not "it" or "someone". */
export function isPersonal(entry: Entry | undefined) {
  return entry?.kind === 'pronoun' && !is(entry, 'thing', 'indefinite')
}

/** A verb whose tile shows a person or a tense: "is", "quiero", "möchte". */
export function isConjugated(entry: Entry | undefined) {
  return entry?.kind === 'verb' && entry.person !== undefined
}

export function isNominal(entry: Entry | undefined) {
  return entry?.kind === 'noun' || entry?.kind === 'pronoun' || entry?.kind === 'determiner'
}
