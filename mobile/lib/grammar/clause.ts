import { featuresOf, isAdverb, isQuestion, type Phrase } from './phrases'
import { type Features, is, isConjugated, isNominal, isPersonal, type Token } from './token'
import { type Tense, TENSES } from './word'

/** A verb, the "to" or "and" that was chosen before it, and what follows up to the next verb. */
export type Predicate = { verb: Token; link?: Token; objects: Phrase[] }

export type Clause = {
  /** Its conjunction. */
  opener?: Token
  /** What stands before the subject. */
  front: Phrase[]
  /** One phrase, or several with "and" between. */
  subject: Phrase[]
  /** What stands between the subject and the first verb. */
  middle: Phrase[]
  negation?: Token
  predicates: Predicate[]
  /** The verb was chosen before the subject. */
  inverted?: boolean
  /** A question inside another clause: "I know where it is". */
  embedded?: boolean
  /** The verb that it completes: "I think", "quiero". */
  completes?: Token
  /** The subject of the clause before, after "and" or "but". */
  inherited?: Features
  /** The selections that it is made of. */
  selections: Set<number>
}

/** Whom the first verb agrees with, if the selections say. */
export function actorOf({ subject, front, inherited, predicates }: Clause): Features | undefined {
  const all = subject.filter(({ head }) => isNominal(head)).map(featuresOf)
  if (all.length === 1) return all[0]
  if (all.length > 1) {
    const person = 3 + Math.min(...all.map((one) => one.person % 3))
    return { person, plural: true, gender: all.every(({ gender }) => gender === 'f') ? 'f' : 'm' }
  }
  const verb = predicates.at(0)?.verb
  const asked = front.find((phrase) => isQuestion(phrase) && !phrase.preposition)
  // "What want" is about to get its subject, and "who want" has it.
  if (is(asked?.head, 'person') || (asked && is(verb, 'impersonal'))) return featuresOf(asked!)
  if (inherited || verb?.person === undefined) return inherited
  return { person: verb.person, plural: verb.person > 2, gender: verb.gender ?? 'm' }
}

/** A tense that was chosen for a later verb goes to the first: "I wanted to go". */
export function tenseOf(predicates: Predicate[]): Tense {
  const chosen = predicates.flatMap(({ verb }) => TENSES.filter((tense) => tense === verb.form))
  return chosen.at(-1) ?? 'present'
}

/** Whether it is a question of its own. */
export function asks(clause: Clause) {
  if (clause.embedded || clause.subject.length === 0) return false
  return Boolean(clause.inverted) || clause.front.some(isQuestion)
}

/** "Give me", "please open" and "stop it" tell someone what to do. A verb alone only names the deed. */
export function commands(clause: Clause) {
  const [{ verb, objects }, next] = clause.predicates
  if (verb.form === 'command') return clause.subject.length === 0
  if (verb.form || actorOf(clause) || clause.front.some(isQuestion)) return false
  const pronouns = objects.map(({ head }) => head).filter(({ kind }) => kind === 'pronoun')
  return (
    pronouns.some((one) => isPersonal(one) && one.person! % 3 === 0 && one.at > verb.at) ||
    [...clause.front, ...objects].some(({ head }) => is(head, 'please')) ||
    (is(verb, 'cry') && (pronouns.length > 0 || next !== undefined))
  )
}

/** Merges a verb into the next wherever `merge` gives the one that stands for both. */
export function mergeVerbs(
  clause: Clause,
  merge: (helper: Predicate, main: Predicate, clause: Clause) => Partial<Token> | false
): Clause {
  const predicates: Predicate[] = []
  for (const main of clause.predicates) {
    const helper = predicates.at(-1)
    const merged = helper && merge(helper, main, clause)
    if (!merged) predicates.push(main)
    else {
      const { person = main.verb.person, gender, form } = helper.verb
      const verb = { ...main.verb, person, gender, form: main.verb.form ?? form, ...merged }
      predicates.splice(-1, 1, { ...helper, verb, objects: [...helper.objects, ...main.objects] })
    }
  }
  return { ...clause, predicates }
}

/** The "do" of "do you like" and the "is" of "he is hungry" have no word in other languages. */
export function onlyHelps(helper: Predicate, main: Predicate, { inverted, negation }: Clause) {
  const { verb } = helper
  if (!leadsStraightTo(helper, main)) return false
  if (isConjugated(main.verb)) return is(verb, 'do', 'copula', 'linking')
  if (is(verb, 'do')) return Boolean(inverted || negation) || isConjugated(verb)
  return is(verb, 'copula') && verb.form === 'conditional'
}

export function leadsStraightTo(one: Predicate, next: Predicate | undefined) {
  return next !== undefined && !next.link && one.objects.every(isAdverb)
}

/** Whom a later verb is about: the person before it in "help me sit", or else the subject. */
export function doerOf({ predicates }: Clause, index: number, actor: Features | undefined) {
  const earlier = predicates.slice(0, index).filter(({ verb }) => is(verb, 'governs'))
  const object = earlier.flatMap(({ objects }) => objects).find(({ head }) => isNominal(head))
  return object ? featuresOf(object) : actor
}

export function objectsOf({ predicates }: Clause) {
  return predicates.flatMap(({ objects }) => objects)
}
