import { type Clause, leadsStraightTo, mergeVerbs, onlyHelps, type Predicate } from '../clause'
import {
  canBeSubject,
  isAdverb,
  isBare,
  isDirect,
  isPerson,
  type Phrase,
  phraseOf,
} from '../phrases'
import { is, type Token } from '../token'

/** `feeler` is in the dative where the subject would be: "mir ist kalt". */
export type GermanClause = Clause & { feeler?: Phrase[] }

/** Puts in the verbs that German uses where a tile's own would be wrong. */
export function withIdioms(given: Clause): GermanClause {
  const clause = mergeVerbs({ ...given, predicates: given.predicates.map(recast) }, merge)
  const [first] = clause.predicates
  const aching =
    is(first?.verb, 'aches') && clause.subject.length === 0 && first.objects.find(isThing)
  if (aching) {
    const others = first.objects.filter((one) => one !== aching)
    return {
      ...clause,
      subject: [aching],
      predicates: [{ ...first, objects: others }, ...clause.predicates.slice(1)],
    }
  }
  if (!first || clause.subject.length !== 1 || !isPerson(clause.subject[0])) return clause
  const { verb, objects } = first
  const felt = { ...clause, feeler: clause.subject, subject: [] }
  const it = phraseOf({
    ...verb,
    kind: 'pronoun',
    text: 'es',
    lemma: 'es',
    forms: [],
    marks: ['thing'],
    person: 2,
  })
  const as = (lemma: string, others = objects) => [
    {
      ...first,
      verb: { ...verb, lemma, person: 2, marks: verb.marks.filter((mark) => mark !== 'reflexive') },
      objects: others,
    },
    ...clause.predicates.slice(1),
  ]

  if (is(verb, 'aches') && !objects.some(isPerson)) {
    const part = objects.find(isThing)
    return {
      ...felt,
      subject: [part ?? it],
      predicates: as(
        verb.lemma,
        objects.filter((one) => one !== part)
      ),
    }
  }
  if (!is(verb, 'copula', 'linking')) return clause
  if (objects.some(({ head }) => is(head, 'felt')))
    return { ...felt, predicates: as(verb.lemma === 'fühlen' ? 'sein' : verb.lemma) }
  const asksHow = objects.every(isAdverb) && clause.front.at(-1)?.head.text === 'wie'
  const isWell = objects.some(({ head }) => /^(?:gut|besser|okay)$/.test(head.text))
  return is(verb, 'copula') && (asksHow || isWell)
    ? { ...felt, subject: [it], predicates: as('gehen') }
    : clause
}

/** "Need to" and "have to" are "müssen", and "like to" is the adverb "gern". */
function recast(predicate: Predicate, index: number, all: Predicate[]): Predicate {
  const { verb, objects } = predicate
  const others = objects.filter(
    (one) => !(isBare(one) && isDirect(one) && /^Fernsehe[rn]$/.test(one.head.text))
  )
  if (verb.lemma === 'sehen' && others.length < objects.length)
    return {
      ...predicate,
      verb: {
        ...verb,
        lemma: 'fernsehen',
        marks: [],
        at: objects.find((one) => !others.includes(one))!.head.at,
      },
      objects: others,
    }
  const next = all.at(index + 1)
  if (!next || is(next.link, 'joins') || !objects.every(isAdverb)) return predicate
  if (verb.lemma === 'brauchen' || (is(verb, 'have') && is(next.link, 'to')))
    return { ...predicate, verb: { ...verb, lemma: 'müssen', marks: ['modal', 'stative'] } }
  if (!is(verb, 'likes') || all[index - 1]?.verb.form === 'conditional') return predicate
  const gladly = phraseOf({ ...verb, kind: 'adverb', text: 'gern', marks: ['likes'] })
  return { ...predicate, objects: [...objects, gladly] }
}

function isThing(phrase: Phrase) {
  return canBeSubject(phrase) && !isPerson(phrase)
}

function merge(helper: Predicate, main: Predicate, clause: Clause): Partial<Token> | false {
  const { verb, objects } = helper
  if (objects.at(-1)?.head.text === 'gern' && is(verb, 'likes')) return {}
  if (verb.form === 'conditional' && verb.lemma === 'werden' && is(main.verb, 'likes')) return {}
  if (is(verb, 'have') && !main.link) return { form: 'perfect' }
  return (
    ((is(verb, 'copula') && leadsStraightTo(helper, main)) || onlyHelps(helper, main, clause)) && {}
  )
}
