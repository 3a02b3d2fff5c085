import { type Clause, leadsStraightTo, mergeVerbs, onlyHelps, type Predicate } from '../clause'
import { canBeSubject, featuresOf, isDirect, isPerson, type Phrase } from '../phrases'
import { type Piece, say } from '../pieces'
import { causesPain, isFelt, withoutOwner } from '../romance'
import { is, isPersonal, type Token } from '../token'
import { writePhrase } from './phrase'

const INDIRECT = ['me', 'te', 'le', 'nos', 'os', 'les']

/** Puts in the verbs that Spanish uses where a tile's own would be wrong. */
export function withIdioms(given: Clause): Clause {
  const clause = mergeVerbs(given, (helper, main) =>
    is(helper.verb, 'have') && leadsStraightTo(helper, main)
      ? { form: 'perfect' }
      : onlyHelps(helper, main, given) && {}
  )
  const predicates = clause.predicates.map((predicate, index): Predicate => {
    const { verb, objects } = predicate
    const as = (change: Partial<Token>) => ({ ...predicate, verb: { ...verb, ...change } })
    if (causesPain(clause, predicate)) return as({ lemma: 'hacer', rest: 'daño', marks: ['gives'] })
    if (verb.lemma === 'encantar' && objects.some((one) => isDirect(one) && isPerson(one)))
      return as({ lemma: 'querer', marks: ['stative'] })
    if (is(verb, 'have')) return as({ lemma: 'tener', marks: ['stative', 'que'] })
    if (isFelt(clause, predicate))
      return { ...as({ lemma: 'tener', marks: ['stative'] }), objects: objects.map(asFeeling) }
    return is(verb, 'copula') ? as({ lemma: copulaFor(clause, index) }) : predicate
  })
  return { ...clause, predicates, front: clause.front.map((phrase) => askedWith(phrase, clause)) }
}

/** "Cuál es tu nombre", "adónde vas". */
function askedWith(phrase: Phrase, { subject, predicates }: Clause): Phrase {
  const { head, preposition } = phrase
  const verb = preposition ? undefined : predicates.at(-1)?.verb
  const asksWhich =
    head.text === 'qué' && is(verb, 'copula') && is(subject[0]?.determiners[0], 'possessive')
  const text = asksWhich
    ? 'cuál'
    : head.text === 'dónde' && verb?.lemma === 'ir'
      ? 'adónde'
      : head.text
  return { ...phrase, head: { ...head, text } }
}

/**
 * "Gustar" and "doler" turn a sentence round: the one who feels becomes "me" or "a mamá le", and the
 * verb agrees with what is liked, or hurts. Undefined for any other clause.
 */
export function turnRound(clause: Clause) {
  const { subject, predicates } = clause
  const index = predicates.findIndex(({ verb }) => !is(verb, 'modal'))
  const felt = predicates.at(index)!
  if (!/^(?:gustar|encantar|doler)$/.test(felt.verb.lemma)) return undefined

  const [first] = subject
  const goesOn = felt.objects.some(isDirect) || index < predicates.length - 1
  const feels = first && (isPerson(first) || (goesOn && !is(felt.verb, 'aches')))
  const { owner, part } =
    first && !feels && first.head.article
      ? withoutOwner(first)
      : { owner: undefined, part: undefined }
  const isNamed = (phrase: Phrase) =>
    isPersonal(phrase.head) && (first || phrase.head.at < felt.verb.at)
  const named = feels ? undefined : [...clause.front, ...felt.objects].find(isNamed)
  const who = feels ? first.head : (named?.head ?? owner)
  const person = feels ? personOf(subject) : (who?.person ?? 0)

  const objects = [
    ...(part ? [part, ...subject.slice(1)] : []),
    ...felt.objects.filter((one) => one !== named).map(asSubject),
  ]
  const causes = feels || part || !first ? objects.filter(canBeSubject) : subject
  const isSaid = feels && (person % 3 === 2 || subject.length > 1)
  const lead: Piece[] = subject.flatMap((phrase) => {
    if (isSaid)
      return writePhrase(phrase, isDirect(phrase) ? { preposition: 'a', definite: true } : {})
    return feels || part ? [] : writePhrase(phrase, { definite: true })
  })
  return {
    lead,
    clitic: say(isSaid || !who ? felt.verb : who, INDIRECT[person], { with: felt.verb.at }),
    person: causes.length > 0 ? personOf(causes) : 2,
    // What is liked is the subject, so a pronoun does not cling: "me gustas tú".
    predicates: predicates.map((one): Predicate =>
      one === felt
        ? { ...one, verb: { ...one.verb, marks: ['likes', 'bound', 'stative', 'bare'] }, objects }
        : one
    ),
  }
}

function asSubject(phrase: Phrase): Phrase {
  return isPersonal(phrase.head) ? { ...phrase, head: { ...phrase.head, marks: [] } } : phrase
}

function personOf(phrases: Phrase[]) {
  const persons = phrases.filter(isDirect).map((phrase) => featuresOf(phrase).person)
  return persons.length === 1 ? persons[0] : 3 + Math.min(...persons.map((person) => person % 3))
}

/** "Estar" for a state, a place or an action under way, and "ser" for what something is. */
function copulaFor({ predicates, front, subject }: Clause, index: number) {
  const { verb, objects } = predicates[index]
  if (leadsStraightTo(predicates[index], predicates[index + 1])) return 'estar'
  const all = [
    ...objects,
    ...subject.flatMap(({ adjectives }) => (objects.length ? [] : adjectives)),
  ]
  const told = all.find(
    ({ head, preposition }) => !preposition && head.kind !== 'adverb' && head.kind !== 'preposition'
  )
  if (told && is(told.head, 'either') && told.head.kind === 'adjective') return verb.lemma
  if (told?.head.kind === 'adjective') return is(told.head, 'state') ? 'estar' : 'ser'
  if (told) return told.head.preposition && told.determiners.length === 0 ? 'estar' : 'ser'
  const isPlace = ({ head, preposition }: Phrase) =>
    preposition
      ? is(preposition, 'place') || preposition.lemma === 'con'
      : head.kind !== 'noun' && is(head, 'place')
  if ([...front, ...objects].some(isPlace)) return 'estar'
  return front.some(({ head }) => head.kind === 'question') ||
    objects.some((one) => one.preposition)
    ? 'ser'
    : verb.lemma
}

function asFeeling(phrase: Phrase): Phrase {
  const { head, degrees } = phrase
  if (head.kind !== 'adjective' || !is(head, 'felt')) return phrase
  return {
    ...phrase,
    head: { ...head, lemma: head.lemma.replace('caliente', 'calor'), marks: ['fixed'] },
    degrees: degrees.map((degree) => ({
      ...degree,
      text: degree.text.replace('muy', 'mucho').replace('tan', 'tanto'),
    })),
  }
}
