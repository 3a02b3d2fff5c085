import { actorOf, asks, type Clause, commands, doerOf, objectsOf, type Predicate } from '../clause'
import type { Grammar } from '../language'
import { isAdverb, isDirect, isPerson, isQuestion, type Phrase } from '../phrases'
import { fuse, type Piece, say } from '../pieces'
import { splitClitics, standing } from '../romance'
import { type Features, is, isPersonal, type Token } from '../token'
import { withIdioms } from './idioms'
import { elide, type FrenchRole, FUSIONS, writeAdjective, writePhrase } from './phrase'
import { isInfinitive, writeFirstVerb, writeLaterVerb } from './verb'
import { adjectives, commonVerbs, lexicon, nouns, verbs } from './words'

const SHORTENINGS = {
  'de que': 'que',
  'le pareil': 'le même',
  'très beaucoup': 'beaucoup',
  'trop beaucoup': 'trop',
}

export const french: Grammar = {
  lexicon,
  dictionary: { verb: verbs, noun: nouns, adjective: adjectives },
  commonVerbs,
  adjectivesFollow: true,
  write,
  join: (pieces) => elide(fuse(pieces, SHORTENINGS)),
}

function write(given: Clause): Piece[] {
  const clause = withIdioms(given)
  const { opener, completes, subject, middle, negation, predicates } = clause
  const actor = actorOf(clause)
  const stand = (phrases: Phrase[]) =>
    phrases.flatMap((one) => writePhrase(one, standing(one, actor)))
  const lead = opener ? say(opener, opener.lemma) : say(completes, 'que')
  if (predicates.length === 0) return [...lead, ...stand([...clause.front, ...subject, ...middle])]

  const objects = objectsOf(clause)
  const negative = [...subject, ...middle, ...objects].find(({ head }) =>
    is(head, 'negative')
  )?.head
  const isShort = (one: Phrase) =>
    is(one.head, 'short') &&
    !one.preposition &&
    one.head.kind !== 'adjective' &&
    (is(one.head, 'negative') || predicates[0].objects.includes(one)) &&
    !(isDirect(one) && is(predicates[0].verb, 'bound'))
  const early = isInfinitive(clause) && !negative ? [] : objects.filter(isShort)
  const question = frameQuestion(clause)
  const frame = {
    ne: say(negation ?? negative, 'ne'),
    inverted: question.inverted,
    after: [
      ...(negative ? [] : say(negation, 'pas')),
      ...stand([...middle.filter(isAdverb), ...early]),
    ],
  }
  return [
    ...lead,
    ...clause.front.flatMap((one) => (one === question.asked ? question.words : stand([one]))),
    ...(question.asked ? [] : question.words),
    ...(question.inverted || question.subjectFollows ? [] : writeSubject(clause)),
    ...stand(middle.filter((one) => !isAdverb(one))),
    ...writeFirstVerb(clause, frame),
    ...(question.subjectFollows ? writeSubject(clause) : []),
    ...predicates.flatMap((predicate, index) => {
      const doer = doerOf(clause, index, actor)
      const late = splitClitics(predicate).others.filter((one) => !early.includes(one))
      return [
        ...(index > 0 ? writeLaterVerb(predicates[index - 1], predicate, doer) : []),
        ...writeObjects(clause, { ...predicate, objects: late }, doer, frame.ne.length > 0),
      ]
    }),
  ]
}

type Question = { asked?: Phrase; words: Piece[]; inverted?: Token; subjectFollows?: boolean }

/** A pronoun that was chosen after its verb stays there. Other questions take "est-ce que". */
function frameQuestion(clause: Clause): Question {
  const asked = clause.front.find(isQuestion)
  const words = asked ? writePhrase(asked) : []
  const isWhat = asked?.head.text === 'quoi' && !asked.preposition
  const [{ verb, objects }, next] = clause.predicates
  if (!asks(clause)) {
    const isSubject = clause.subject.length === 0
    const what = clause.embedded
      ? isSubject
        ? 'ce qui'
        : 'ce que'
      : is(verb, 'impersonal') && "qu'est-ce qui"
    return { asked, words: isWhat && what ? say(asked.head, what) : words }
  }
  const { head } = clause.subject[0]
  const isIt = is(head, 'thing', 'points') && !is(head, 'indefinite', 'counts')
  if (
    asked &&
    !isPersonal(head) &&
    !isIt &&
    /^(?:être|aller)$/.test(verb.lemma) &&
    objects.every(isAdverb) &&
    !next
  ) {
    const { gender, plural } = actorOf(clause)!
    const which = `quel${gender === 'f' ? 'le' : ''}${plural ? 's' : ''}`
    return { asked, words: isWhat ? say(asked.head, which) : words, subjectFollows: true }
  }
  if (isWhat)
    return {
      asked,
      words: say(asked.head, is(verb, 'bound') ? 'de quoi est-ce que' : "qu'est-ce que"),
    }
  if (clause.inverted && isIt && verb.lemma === 'être')
    return { asked, words, inverted: { ...head, lemma: 'ce' } }
  if (clause.inverted && isPersonal(head) && head.person !== 0)
    return { asked, words, inverted: head }
  return { asked, words: [...words, ...say(asked?.head ?? head, 'est-ce que')] }
}

function writeSubject(clause: Clause) {
  const { subject, predicates, negation } = clause
  const [{ verb }] = predicates
  if (subject.length === 0) {
    const isSpeaker =
      (actorOf(clause)?.person ?? 0) === 0 && !isInfinitive(clause) && !commands(clause)
    const isNeeded = is(verb, 'speaker') || (!clause.inherited && (negation || verb.form))
    return isSpeaker && isNeeded ? say(verb, 'je') : []
  }
  return subject.flatMap((phrase) => {
    const { head } = phrase
    if (isPersonal(head)) return say(head, subject.length > 1 ? head.forms[3] : head.lemma)
    if (!is(head, 'thing', 'points') || is(head, 'indefinite', 'counts'))
      return writePhrase(phrase, { definite: head.article !== 'indefinite' })
    const isWeather = predicates.some(
      (one) => is(one.verb, 'impersonal') && one.verb.lemma !== 'passer'
    )
    return say(
      head,
      isWeather ? 'il' : verb.lemma === 'être' && verb.form !== 'perfect' ? 'ce' : 'ça'
    )
  })
}

function writeObjects(
  clause: Clause,
  { verb, objects }: Predicate,
  doer: Features | undefined,
  denied: boolean
) {
  const isAskedFor = clause.front.some(({ head }) => head.text === 'quoi') && asks(clause)
  const rest = say(verb, (isAskedFor ? verb.rest?.replace(/ de$/, '') : verb.rest) ?? '')
  const describes = is(verb, 'copula', 'linking') ? doer : undefined
  const written = objects.flatMap((one) => {
    if (one.head.kind !== 'adjective') return writePhrase(one, roleOf(one, verb, denied))
    // "La soupe est bonne", but "c'est bien".
    const isOfNoun = !!describes && is(one.head, 'short') && clause.subject[0]?.head.kind === 'noun'
    return writeAdjective(one, describes, isOfNoun)
  })
  return fuse([...rest, ...written], FUSIONS)
}

function roleOf(phrase: Phrase, verb: Token, denied: boolean): FrenchRole {
  const { head, preposition, determiners } = phrase
  const destination = is(verb, 'motion')
  if (preposition) return { destination, definite: is(preposition, 'to', 'place', 'de') }
  if (!isDirect(phrase)) return {}
  const isThere = is(verb, 'motion', 'aches') || (is(verb, 'stays') && determiners.length === 0)
  if (isThere && head.preposition) return { preposition: head.preposition }
  if (
    (destination && is(head, 'place')) ||
    (is(verb, 'plays') && head.kind === 'noun' && !is(head, 'name'))
  )
    return { destination, preposition: 'à', definite: true }
  if (is(verb, 'gives') && isPerson(phrase)) return { preposition: 'à', definite: true }
  const fallback = articleAfter(verb, phrase)
  if (is(verb, 'bound') || isPersonal(head)) return { afterDe: true, fallback }
  if (is(verb, 'likes')) return { definite: verb.form !== 'conditional', fallback }
  return { denied: denied && !is(verb, 'copula', 'motion'), fallback }
}

/** "Je veux un ballon" and "j'ouvre la porte", but "elle est docteur" and "tu as raison". */
function articleAfter(verb: Token, phrase: Phrase) {
  if (is(phrase.head, 'definite')) return 'definite'
  if (is(verb, 'copula', 'linking')) return isPerson(phrase) ? undefined : 'indefinite'
  if (is(verb, 'motion') || (is(verb, 'have') && phrase.head.lemma === 'raison')) return undefined
  return is(verb, 'have', 'exists', 'bound') || is(verb, 'wishes', 'do') ? 'indefinite' : 'definite'
}
