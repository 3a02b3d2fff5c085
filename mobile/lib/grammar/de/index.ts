import { actorOf, type Clause, commands, doerOf, type Predicate, tenseOf } from '../clause'
import type { Grammar } from '../language'
import { isAdverb, isPerson, isQuestion, type Phrase } from '../phrases'
import { type Piece, say } from '../pieces'
import { is } from '../token'
import { type GermanClause, withIdioms } from './idioms'
import { writeMiddle } from './middle'
import { ACCUSATIVE, DATIVE, NOMINATIVE, writePhrase } from './phrase'
import { command, conjugate, infinitive, participle, type Split, withZu } from './verb'
import { commonVerbs, lexicon, nouns, verbs } from './words'

/** Stands for a comma until the word that it follows is known. */
const COMMA: Piece = { text: ',', at: -1 }

export const german: Grammar = {
  lexicon,
  dictionary: { verb: verbs, noun: nouns },
  commonVerbs,
  adjectivesFollow: false,
  write,
  join: (pieces) =>
    pieces.flatMap((piece, at) => {
      if (piece === COMMA) return []
      return pieces[at + 1] === COMMA ? { ...piece, text: `${piece.text},` } : piece
    }),
}

function write(given: Clause): Piece[] {
  const clause = withIdioms(given)
  const { opener, completes, embedded } = clause
  const isWished = is(completes, 'wishes')
  const verbIsLast = isWished || embedded || is(opener, 'subordinate')
  const lead = [
    ...(verbIsLast || completes ? [COMMA] : []),
    ...(opener ? say(opener, opener.lemma) : say(completes, isWished ? 'dass' : '')),
    ...clause.front.flatMap((phrase) => writeFront(phrase, clause)),
  ]
  if (clause.predicates.length === 0)
    return [
      ...lead,
      ...[...clause.subject, ...clause.middle].flatMap((phrase) => writePhrase(phrase)),
    ]

  const actor = actorOf(clause)
  const isCommand = commands(clause)
  const person = isCommand ? 1 : (actor?.person ?? 0)
  const [[first, ...led], ...later] = toClusters(clause.predicates)
  const { verb } = first
  const { finite, end, isParticle } = splitVerb(clause, person, led.length > 0)
  const middle = writeMiddle(
    [{ ...first, objects: [...clause.middle, ...first.objects] }, ...led],
    person,
    clause.negation
  )
  const infinitives = led.reverse().flatMap((one) => say(one.verb, infinitive(one.verb)))
  const { before, after } = placeSubject(clause, Boolean(verbIsLast))
  const closing = verbIsLast ? [end, finite].filter(Boolean).join(isParticle ? '' : ' ') : end
  return [
    ...lead,
    ...before,
    ...(verbIsLast ? [] : say(verb, finite)),
    ...after,
    ...middle,
    ...(finite ? [] : say(first.link)),
    ...infinitives,
    ...say(verb, closing),
    ...later.flatMap((cluster) => {
      const index = clause.predicates.indexOf(cluster[0])
      return writeLater(
        cluster,
        clause.predicates[index - 1],
        doerOf(clause, index, actor)?.person ?? person
      )
    }),
  ]
}

function splitVerb(clause: Clause, person: number, leadsOn: boolean): Split {
  const [{ verb, objects }] = clause.predicates
  const tense = tenseOf(clause.predicates)
  if (commands(clause)) return command(verb)
  if (actorOf(clause) || tense !== 'present' || verb.form === 'present')
    return conjugate(verb, tense, person, leadsOn)
  // "Hilfe" and "stopp" are called out first, as their tiles stand.
  if (is(verb, 'cry') && !verb.form && !clause.negation && objects.length > 0)
    return { finite: verb.text, end: '' }
  const isAsChosen = is(verb, 'cry') && !clause.negation
  return {
    finite: '',
    end: verb.form === 'perfect' ? participle(verb) : isAsChosen ? verb.text : infinitive(verb),
  }
}

/** The verb comes second, so the subject follows it when anything else leads. */
function placeSubject(clause: GermanClause, verbIsLast: boolean) {
  const subject = clause.subject.flatMap((phrase) => writePhrase(phrase, NOMINATIVE))
  const feeler = clause.feeler?.flatMap((phrase) => writePhrase(phrase, DATIVE)) ?? []
  const leads = (phrase: Phrase) =>
    isQuestion(phrase) ||
    !!phrase.preposition ||
    is(phrase.head, 'time') ||
    (isAdverb(phrase) && !is(phrase.head, 'please', 'fixed'))
  if (verbIsLast || clause.inverted || clause.front.some(leads))
    return { before: [], after: [...subject, ...feeler] }
  return feeler.length > 0 ? { before: feeler, after: subject } : { before: subject, after: [] }
}

/** "Wer" is "wen" as an object, and "wo" is "wohin" with a verb of motion. */
function writeFront(phrase: Phrase, { predicates, subject }: Clause) {
  const verb = predicates.at(-1)?.verb
  if (phrase.head.text === 'wo' && is(verb, 'motion')) return say(phrase.head, 'wohin')
  const isObject = isQuestion(phrase) && subject.length > 0 && verb && !is(verb, 'copula')
  if (!isObject) return writePhrase(phrase)
  return writePhrase(phrase, is(verb, 'dative') && isPerson(phrase) ? DATIVE : ACCUSATIVE)
}

/** Verbs that gather at the end of one clause: "schwimmen gehen können". */
function toClusters(predicates: Predicate[]) {
  const clusters: Predicate[][] = []
  predicates.forEach((predicate, at) => {
    const joins =
      is(predicates[at - 1]?.verb, 'modal', 'bare') && (!predicate.link || is(predicate.link, 'to'))
    const isPurpose =
      predicate.link && predicates[at - 1]?.objects.some(({ head }) => is(head, 'thing'))
    if (joins && !isPurpose) clusters[clusters.length - 1].push(predicate)
    else clusters.push([predicate])
  })
  return clusters
}

function writeLater(cluster: Predicate[], before: Predicate, person: number) {
  const [{ verb, link }, ...led] = cluster
  const needsZu = link
    ? !is(link, 'joins')
    : is(before.verb, 'to') || !before.objects.every(isAdverb)
  return [
    ...(is(link, 'to') ? [] : say(link, link?.text.replace('für', 'um'))),
    ...writeMiddle(cluster, person),
    ...led.reverse().flatMap((one) => say(one.verb, infinitive(one.verb))),
    ...say(verb, needsZu ? withZu(verb) : infinitive(verb)),
  ]
}
