import { type Clause, leadsStraightTo, mergeVerbs, onlyHelps, type Predicate } from '../clause'
import { isAdverb, isDirect, isPerson, type Phrase, phraseOf } from '../phrases'
import { causesPain, isFelt, withoutOwner } from '../romance'
import { is, isPersonal, type Token } from '../token'

/** Puts in the verbs that French uses where a tile's own would be wrong. */
export function withIdioms(given: Clause): Clause {
  const clause = withMissed(withAchingPart(mergeVerbs(given, merge)))
  const predicates = clause.predicates.map((predicate, index): Predicate => {
    const { verb, objects } = predicate
    const as = (change: Partial<Token>) => ({ ...predicate, verb: { ...verb, ...change } })
    const isOfThing = clause.subject.length > 0 && !isPerson(clause.subject[0])
    if (causesPain(clause, predicate) || (is(verb, 'aches') && isOfThing))
      return as({ lemma: 'faire', marks: ['gives'] })
    if (is(verb, 'have') && objects.every(isAdverb) && is(clause.predicates[index + 1]?.link, 'to'))
      return as({ lemma: 'devoir', marks: ['modal', 'stative', 'speaker'] })
    if (isFelt(clause, predicate)) return as({ lemma: 'avoir', marks: ['stative', 'speaker'] })
    return tellsHealth(clause, predicate) ? as({ lemma: 'aller', marks: ['stative'] }) : predicate
  })
  return { ...clause, predicates }
}

/** "He is eat" is "il mange", and "j'ai" with "manger" is "j'ai mangé". */
function merge(helper: Predicate, main: Predicate, clause: Clause): Partial<Token> | false {
  if (!leadsStraightTo(helper, main)) return false
  const marks = [...main.verb.marks, ...helper.verb.marks.filter((mark) => mark === 'speaker')]
  if (is(helper.verb, 'have') && !is(helper.verb, 'exists'))
    return main.verb.lemma === 'avoir' && main.verb.rest ? {} : { form: 'perfect', marks }
  return (is(helper.verb, 'copula') || onlyHelps(helper, main, clause)) && { marks }
}

/** "I miss you" is "tu me manques". */
function withMissed(clause: Clause): Clause {
  const missing = clause.predicates.find(({ verb }) => verb.lemma === 'manquer')
  const [missed, ...others] = missing?.objects ?? []
  if (!missed || !isDirect(missed) || !clause.subject.some(isPerson)) return clause
  // "Tu me manques", chosen in that order, is the right way round already.
  if (missed.head.at < missing!.verb.at) return clause
  const turned: Predicate = {
    ...missing!,
    verb: { ...missing!.verb, marks: ['gives'] },
    objects: [...clause.subject, ...others],
  }
  return {
    ...clause,
    subject: [missed],
    predicates: clause.predicates.map((one) => (one === missing ? turned : one)),
  }
}

/** "My head hurts" is "j'ai mal à la tête". */
function withAchingPart(clause: Clause): Clause {
  const [first, ...others] = clause.subject
  const aching = clause.predicates.find(({ verb }) => is(verb, 'aches'))
  if (!aching || !first?.head.preposition) return clause
  const { owner, part } = withoutOwner(first)
  const text = owner?.forms[4] ?? 'je'
  const { at, person = 0 } = owner ?? aching.verb
  const sufferer: Token = { kind: 'pronoun', text, lemma: text, forms: [], marks: [], at, person }
  const objects = [part, ...others, ...aching.objects.filter(({ head }) => !isPersonal(head))]
  return {
    ...clause,
    subject: [phraseOf(sufferer)],
    predicates: clause.predicates.map((one) => (one === aching ? { ...one, objects } : one)),
  }
}

/** "I am good" is "je vais bien", and "how are you" is "comment vas-tu". */
function tellsHealth({ subject, front }: Clause, { verb, objects }: Predicate) {
  const isWell = ({ head }: Phrase) => head.kind === 'adjective' && is(head, 'short')
  const asksHow = objects.every(isAdverb) && front.some(({ head }) => head.text === 'comment')
  return is(verb, 'copula') && subject.some(isPerson) && (objects.some(isWell) || asksHow)
}
