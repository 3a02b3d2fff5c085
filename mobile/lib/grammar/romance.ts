import type { Clause, Predicate } from './clause'
import type { Paradigm } from './endings'
import { isDirect, isPerson, type Phrase } from './phrases'
import { type Features, is, isPersonal, type Token } from './token'
import type { Tense } from './word'

/** Where each form stands in a Spanish or French verb's paradigm. The last two are Spanish. */
export const VERB_FORMS = {
  present: 0,
  imperfect: 6,
  subjunctive: 12,
  futureStem: 18,
  command: 19,
  participle: 20,
  gerund: 21,
  past: 22,
}

export type Mood = Tense | 'subjunctive'

/** How a phrase is used in its clause. */
export type Role = {
  /** Said in front of it, unless the user chose another. */
  preposition?: string
  /** A noun with no determiner takes the definite article. */
  definite?: boolean
  /** Whom an adjective describes. */
  describes?: Features
}

export function conjugated(
  { forms }: Paradigm,
  mood: Mood,
  person: number,
  endings: Record<'future' | 'conditional', string[]>
) {
  if (mood === 'future' || mood === 'conditional')
    return forms[VERB_FORMS.futureStem] + endings[mood][person]
  return forms[VERB_FORMS[mood] + person]
}

export function moodOf({ opener, completes, predicates }: Clause, tense: Tense): Mood {
  if (tense === 'past' && is(predicates[0].verb, 'stative')) return 'imperfect'
  const isWished = is(opener, 'subjunctive') || is(completes, 'wishes', 'subjunctive')
  return isWished && tense === 'present' ? 'subjunctive' : tense
}

/** Masculine, feminine, and then their plurals. A form that the user chose comes first. */
export function slotOf(token: Token, { gender, plural }: Omit<Features, 'person'>) {
  const isFeminine = token.form === 'feminine' || (gender === 'f' && token.form !== 'masculine')
  return Number(isFeminine) + (plural || token.form === 'plural' ? 2 : 0)
}

/** A noun in the wanted number, with any adjective of its own: "patatas fritas". */
export function nounText(noun: Token, plural: boolean, nouns: (word: string) => Paradigm) {
  const words = [noun.lemma, ...(noun.rest?.split(' ') ?? [])]
  const end = words.findIndex((word) => /^(?:del?|du|à|a|en|d'.+)$/.test(word))
  const inflects = (at: number) => plural !== Boolean(noun.plural) && (end < 0 || at < end)
  const said = words.map((word, at) => (inflects(at) && nouns(word).forms[Number(plural)]) || word)
  return [...(noun.lead ? [noun.lead] : []), ...said].join(' ')
}

/** Parts the pronouns that cling to the verb from its other objects. */
export function splitClitics({ verb, objects }: Predicate) {
  const clings = ({ head, preposition }: Phrase, at: number) =>
    (isPersonal(head) || is(head, 'reflexive')) &&
    !is(verb, 'copula', 'bound') &&
    (!preposition || (is(preposition, 'to') && is(verb, 'gives'))) &&
    !is(objects[at - 1]?.head, 'joins') &&
    objects[at - 1]?.head.kind !== 'negation'
  const others = objects.filter((phrase, at) => !clings(phrase, at))
  const isIndirect =
    is(verb, 'gives') || others.some((other) => isDirect(other) && !isPerson(other))
  const clitics = objects
    .filter(clings)
    .map(({ head }) => ({ ...head, text: head.forms[isIndirect ? 2 : 1] }))
  return { clitics, others, isIndirect }
}

/** Whether someone does the hurting, as in "he hurts me", rather than feels it. */
export function causesPain({ subject, predicates }: Clause, { verb, objects }: Predicate) {
  const hasDoer = subject.length > 0 ? isPerson(subject[0]) : predicates[0].verb !== verb
  return is(verb, 'aches') && hasDoer && objects.some((one) => isDirect(one) && isPerson(one))
}

/** "I am cold" is "tengo frío" and "j'ai froid". */
export function isFelt({ subject }: Clause, { verb, objects }: Predicate) {
  const isOfPerson = subject.length > 0 ? isPerson(subject[0]) : (verb.person ?? 2) < 2
  return is(verb, 'copula', 'linking') && isOfPerson && objects.some(({ head }) => is(head, 'felt'))
}

/** "My head" as "the head", and whose it is. */
export function withoutOwner(phrase: Phrase) {
  const owner = phrase.determiners.find((determiner) => is(determiner, 'possessive'))
  const determiners = phrase.determiners.filter((determiner) => determiner !== owner)
  return { owner, part: { ...phrase, determiners } }
}

/** A noun outside any verb's reach says what its tile says: "al parque". */
export function standing({ head, determiners }: Phrase, describes?: Features): Role {
  return { preposition: determiners.length === 0 ? head.preposition : undefined, describes }
}
