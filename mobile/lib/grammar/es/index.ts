import {
  actorOf,
  asks,
  type Clause,
  commands,
  doerOf,
  leadsStraightTo,
  objectsOf,
  type Predicate,
  tenseOf,
} from '../clause'
import type { Grammar } from '../language'
import { isBare, isDirect, isPerson, type Phrase } from '../phrases'
import { fuse, type Piece, say } from '../pieces'
import {
  conjugated,
  type Mood,
  moodOf,
  type Role,
  splitClitics,
  standing,
  VERB_FORMS,
} from '../romance'
import { type Features, is, type Token } from '../token'
import { turnRound, withIdioms } from './idioms'
import { writePhrase } from './phrase'
import { adjectives, commonVerbs, lexicon, nouns, verbs } from './words'

const ENDINGS = {
  future: ['é', 'ás', 'á', 'emos', 'éis', 'án'],
  conditional: ['ía', 'ías', 'ía', 'íamos', 'íais', 'ían'],
}
const REFLEXIVE = ['me', 'te', 'se', 'nos', 'os', 'se']
const FUSIONS = {
  'el igual': 'lo mismo',
  'muy mucho': 'mucho',
  'demasiado mucho': 'demasiado',
  'muy hambre': 'mucha hambre',
  'muy sed': 'mucha sed',
  'muy miedo': 'mucho miedo',
  'muy sueño': 'mucho sueño',
  'muy calor': 'mucho calor',
}

export const spanish: Grammar = {
  lexicon,
  dictionary: { verb: verbs, noun: nouns, adjective: adjectives },
  commonVerbs,
  adjectivesFollow: true,
  write,
  join: (pieces) => fuse(pieces, FUSIONS).map(avoidEcho),
}

function write(given: Clause): Piece[] {
  const clause = withIdioms(given)
  const { opener, completes, front, middle, negation } = clause
  const actor = actorOf(clause)
  const stand = (phrases: Phrase[]) =>
    phrases.flatMap((one) =>
      one.head.kind === 'negation' ? say(one.head, 'no') : writePhrase(one, standing(one, actor))
    )
  const lead = [...(opener ? say(opener, opener.lemma) : say(completes, 'que')), ...stand(front)]
  if (clause.predicates.length === 0) return [...lead, ...stand([...clause.subject, ...middle])]

  const turned = turnRound(clause)
  const { predicates } = turned ?? clause
  const isWeather = predicates.some(({ verb }) => is(verb, 'impersonal') && verb.lemma !== 'pasar')
  const subject = turned?.lead ?? (isWeather ? [] : clause.subject.flatMap(writeSubject))
  const follows = (asks(clause) || clause.embedded) && !turned
  // "Nada" and "nunca" need a "no" when they follow the verb.
  const denial = negation ?? objectsOf(clause).find(({ head }) => is(head, 'negative'))?.head
  return [
    ...lead,
    ...(follows ? [] : subject),
    ...stand(middle),
    ...say(denial, 'no'),
    ...(turned?.clitic ?? []),
    ...writeFirstVerb({ ...clause, predicates, negation: denial }, turned?.person ?? actor?.person),
    ...predicates.flatMap((predicate, index) => {
      const doer = doerOf(clause, index, actor)
      // Nothing may part "va a" or "está" from the verb that it leads to.
      const isTied =
        predicates.length > 1 && (predicates[0].verb.rest || is(predicates[0].verb, 'copula'))
      return [
        ...(index > 0 ? writeLaterVerb(predicates[index - 1], predicate, doer) : []),
        ...writeObjects(predicate, doer, follows && index === (isTied ? 1 : 0) ? subject : []),
      ]
    }),
  ]
}

function writeSubject(phrase: Phrase) {
  return phrase.head.kind === 'pronoun' ? say(phrase.head, phrase.head.lemma) : writePhrase(phrase)
}

function writeFirstVerb(clause: Clause, person: number | undefined) {
  const [first] = clause.predicates
  const { verb, link } = first
  const tense = tenseOf(clause.predicates)
  const { forms } = verbs(verb.lemma)
  if (commands(clause) && !is(verb, 'bound')) {
    if (!clause.negation) return attach(verb, forms[VERB_FORMS.command], cliticsOf(first, 1))
    return [...cliticsOf(first, 1), ...say(verb, forms[VERB_FORMS.subjunctive + 1])]
  }
  if (person === undefined && tense === 'present' && verb.form !== 'present') {
    const isAsChosen = !verb.form && !verb.rest && splitClitics(first).clitics.length === 0
    return [
      ...say(link, link?.lemma),
      ...(isAsChosen ? say(verb) : attach(verb, nonFinite(verb), cliticsOf(first, 0))),
    ]
  }
  return [
    ...cliticsOf(first, person ?? 0),
    ...say(verb, finite(verb, moodOf(clause, tense), person ?? 0)),
  ]
}

function writeLaterVerb(before: Predicate, predicate: Predicate, doer: Features | undefined) {
  const { verb, link } = predicate
  const isUnderWay = leadsStraightTo(before, predicate) && is(before.verb, 'copula', 'ing')
  const helper = !isUnderWay && { ongoing: 'estar', perfect: 'haber' }[verb.form as string]
  const word = nonFinite(
    isUnderWay && verb.form !== 'perfect' ? { ...verb, form: 'ongoing' } : verb
  )
  return [
    ...(link && !is(link, 'to')
      ? say(link, link.lemma)
      : say(link ?? verb, isUnderWay ? '' : linkAfter(before))),
    ...attach(verb, helper || word, cliticsOf(predicate, doer?.person ?? 0)),
    ...(helper ? say(verb, word) : []),
  ]
}

function linkAfter({ verb, objects }: Predicate) {
  const last = objects.filter(({ head }) => head.kind !== 'adverb').at(-1)
  if (last?.head.kind === 'adjective' && verb.lemma === 'estar')
    return last.head.lemma === 'listo' ? 'para' : 'de'
  if (last && isDirect(last) && !isPerson(last) && !is(verb, 'to')) return 'para'
  return is(verb, 'to') ? 'a' : is(verb, 'de') ? 'de' : is(verb, 'que') ? 'que' : ''
}

function writeObjects(predicate: Predicate, doer: Features | undefined, subject: Piece[]) {
  const { verb } = predicate
  const { others } = splitClitics(predicate)
  const degrees = verb.rest
    ? others.filter(({ head }) => is(head, 'degree') && head.at < verb.at)
    : []
  return [
    ...degrees.flatMap(({ head }) => say(head)),
    ...say(verb, verb.rest ?? ''),
    ...subject,
    ...others.flatMap((one) =>
      degrees.includes(one) ? [] : writePhrase(one, roleOf(one, verb, doer))
    ),
  ]
}

function roleOf(phrase: Phrase, verb: Token, doer: Features | undefined): Role {
  const { head, preposition, determiners } = phrase
  if (head.kind === 'adjective')
    return { describes: is(verb, 'copula', 'linking') ? doer : undefined }
  if (preposition) return { definite: is(preposition, 'to', 'place') && !head.preposition }
  if (!isDirect(phrase)) return standing(phrase)
  if (is(verb, 'motion') && head.preposition) return { preposition: head.preposition }
  if (is(verb, 'motion') && is(head, 'place')) return { preposition: 'a', definite: true }
  if (is(verb, 'stays') && head.preposition && determiners.length === 0)
    return { preposition: head.preposition === 'a' ? 'en' : head.preposition }
  if (is(verb, 'plays') && head.kind === 'noun') return { preposition: 'a', definite: true }
  const isKnown = isPerson(phrase) && !isBare(phrase) && !is(determiners[0], 'indefinite', 'counts')
  const takesA = isKnown && !is(verb, 'copula', 'bound', 'exists') && verb.lemma !== 'tener'
  return { preposition: takesA ? 'a' : undefined, definite: is(verb, 'likes') }
}

function cliticsOf(predicate: Predicate, person: number) {
  const { clitics } = splitClitics(predicate)
  const needsOwn =
    is(predicate.verb, 'reflexive') && !clitics.some(({ text }) => text === REFLEXIVE[person])
  return [
    ...(needsOwn ? say(predicate.verb, REFLEXIVE[person]) : []),
    ...clitics.flatMap((one) => say(one)),
  ]
}

/** Pronouns join the end of the word, which keeps its stress by an accent: "ayúdame". */
function attach(verb: Token, word: string, clitics: Piece[]) {
  const needsAccent = clitics.length > 0 && !/[áéíóú]/.test(word)
  const stressed = word.replace(
    /[aeiou](?=[iu]?(?:[^aeiou]+[iu]?)[aeo]$)|[aeo](?=[aeo]$)/,
    (vowel) => 'áéíóú'.charAt('aeiou'.indexOf(vowel))
  )
  return [
    ...say(verb, needsAccent ? stressed : word),
    ...clitics.map((piece) => ({ ...piece, glued: true })),
  ]
}

function finite(verb: Token, mood: Mood, person: number) {
  if (is(verb, 'exists') && mood === 'present') return 'hay'
  const helper = { ongoing: 'estar', perfect: 'haber' }[verb.form as string]
  const word = conjugated(verbs(helper ?? verb.lemma), mood, person, ENDINGS)
  return helper ? `${word} ${nonFinite(verb)}` : word
}

function nonFinite({ lemma, form }: Token) {
  const { forms } = verbs(lemma)
  return form === 'ongoing'
    ? forms[VERB_FORMS.gerund]
    : form === 'perfect'
      ? forms[VERB_FORMS.participle]
      : lemma
}

/** "Padre e hijo", "siete u ocho". */
function avoidEcho(piece: Piece, at: number, pieces: Piece[]) {
  const pair = `${piece.text} ${pieces[at + 1]?.text}`
  return /^y h?i(?!e)/i.test(pair)
    ? { ...piece, text: 'e' }
    : /^o h?o/i.test(pair)
      ? { ...piece, text: 'u' }
      : piece
}
