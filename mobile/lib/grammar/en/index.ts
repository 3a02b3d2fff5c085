import {
  actorOf,
  asks,
  type Clause,
  leadsStraightTo,
  mergeVerbs,
  type Predicate,
  tenseOf,
} from '../clause'
import type { Grammar } from '../language'
import { isAdverb, type Phrase } from '../phrases'
import { type Piece, say, spaced } from '../pieces'
import { is, type Token } from '../token'
import type { Word } from '../word'
import { articleBefore, writePhrase } from './phrase'
import { commonVerbs, lexicon, nouns, verbs } from './words'

type Shape = 'bare' | 'to' | 'ing' | 'participle'

const MODAL_PASTS: Record<string, string> = { can: 'could', will: 'would', may: 'might' }
const MODAL_INFINITIVES: Record<string, string> = {
  can: 'be able to',
  must: 'have to',
  may: 'be allowed to',
}
const SHORT_FORMS: Record<string, string> = {
  am: "'m",
  is: "'s",
  are: "'re",
  will: "'ll",
  have: "'ve",
  would: "'d",
}
const PARTICLE = /^(?:on|off|up|down|in|out|away)$/

export const english: Grammar = {
  lexicon,
  dictionary: { verb: verbs, noun: nouns },
  commonVerbs,
  adjectivesFollow: false,
  write,
  join,
}

function join(pieces: Piece[], words: Word[]) {
  return pieces.map((piece, at) => {
    const isArticle = /^an?$/.test(piece.text) && at + 1 < pieces.length && !words[piece.at].form
    return isArticle
      ? { ...piece, text: articleBefore(pieces[at + 1].text) }
      : contract(pieces[at - 1], piece, words)
  })
}

function write(given: Clause): Piece[] {
  const clause = mergeVerbs(
    given,
    (one, next) =>
      leadsStraightTo(one, next) &&
      is(one.verb, 'copula', 'linking') &&
      next.verb.text === 'am' &&
      {}
  )
  const lead = [...say(clause.opener), ...writeAll(clause.front)]
  if (clause.predicates.length === 0) return [...lead, ...writeVerbless(clause)]
  const pieces = [...lead, ...writeFinite(clause), ...writeObjects(clause.predicates[0])]
  let shape: Shape = 'bare'
  for (const [index, predicate] of clause.predicates.slice(1).entries()) {
    const { verb, link } = predicate
    shape = is(link, 'joins') ? (shape === 'to' ? 'bare' : shape) : shapeAfter(clause, index)
    const to = shape === 'to' && 'to'
    pieces.push(
      ...(is(link, 'to') && !to ? [] : say(link)),
      ...say(verb, spaced(!link && to, shaped(verb, shape))),
      ...writeObjects(predicate)
    )
  }
  return pieces
}

/** "He", then "not", is on its way to "he doesn't like". */
function writeVerbless(clause: Clause) {
  const pieces = writeAll([...clause.subject, ...clause.middle])
  const last = clause.middle.at(-1)?.head
  if (last?.kind !== 'negation' || !clause.middle.slice(0, -1).every(isAdverb)) return pieces
  return [
    ...pieces.slice(0, -1),
    ...say(last, `${finite('do', actorOf(clause)!.person, false)}n't`),
  ]
}

/** The subject, the first verb, and the helper that a question or a negation needs. */
function writeFinite(clause: Clause) {
  const { negation, middle, subject } = clause
  const [{ verb, link }] = clause.predicates
  const { helper, main, isAdded } = finiteParts(clause)
  const owner = isAdded ? (negation ?? subject[0].head) : verb
  const isAsked = asks(clause)
  const helped = negation ? deny(helper, owner, negation, isAsked) : say(owner, helper)
  const pivot = Math.min(negation?.at ?? (main ? -1 : verb.at), verb.at)
  const early = writeAll([
    ...subject,
    ...middle.filter(({ head }) => head.at < pivot || head.kind !== 'adverb'),
  ])
  const late = writeAll(middle.filter(({ head }) => head.at >= pivot && head.kind === 'adverb'))
  return [
    ...(isAsked ? [...helped, ...early] : [...early, ...helped]),
    ...late,
    ...say(link),
    ...say(verb, main),
  ]
}

function finiteParts(clause: Clause): { helper: string; main: string; isAdded?: boolean } {
  const { negation, predicates } = clause
  const [{ verb, link }, next] = predicates
  const actor = actorOf(clause)
  const tense = tenseOf(
    next && shapeAfter(clause, 0) === 'participle' ? [predicates[0]] : predicates
  )
  const isPast = tense === 'past' || tense === 'imperfect'
  // With no subject, "don't" is a command.
  const isCommand =
    clause.subject.length === 0 && is(negation, 'contracted') && negation!.at < verb.at
  const inflect = (lemma: string) => finite(lemma, isCommand ? 1 : (actor?.person ?? 0), isPast)

  if (is(verb, 'modal')) {
    if (tense === 'future' && verb.lemma in MODAL_INFINITIVES)
      return { helper: 'will', main: shaped(verb, 'bare') }
    if (isPast && verb.lemma === 'must' && !negation && !asks(clause))
      return { helper: '', main: 'had to' }
    return {
      helper: ((isPast || tense === 'conditional') && MODAL_PASTS[verb.lemma]) || verb.lemma,
      main: '',
    }
  }
  if (tense === 'future' || tense === 'conditional')
    return {
      helper: tense === 'future' ? 'will' : 'would',
      main: is(verb, 'do') && helps(clause) ? '' : shaped(verb, 'bare'),
    }
  if (verb.form === 'ongoing')
    return { helper: actor ? inflect('be') : '', main: shaped(verb, 'ing') }
  if (verb.form === 'perfect')
    return { helper: actor ? inflect('have') : '', main: shaped(verb, 'participle') }
  const isInfinitive = link !== undefined || (!actor && !isPast)
  if (!isInfinitive && !isCommand && helps(clause)) return { helper: inflect(verb.lemma), main: '' }
  if (negation || asks(clause))
    return {
      helper: inflect('do'),
      main: is(verb, 'do') && helps(clause) ? '' : verb.lemma,
      isAdded: true,
    }
  if (link && !is(link, 'to', 'joins')) return { helper: '', main: shaped(verb, 'ing') }
  return { helper: '', main: isInfinitive ? verb.lemma : inflect(verb.lemma) }
}

/** Whether the first verb takes "not" itself, and goes before the subject of a question. */
function helps(clause: Clause) {
  const [first, next] = clause.predicates
  const { verb } = first
  if (is(verb, 'have'))
    return is(verb, 'contracted') || (!!next && shapeAfter(clause, 0) === 'participle')
  if (!is(verb, 'do')) return is(verb, 'copula')
  return clause.inverted || leadsStraightTo(first, next) || (clause.negation?.at ?? -1) >= verb.at
}

function deny(helper: string, owner: Token, negation: Token, isAsked: boolean) {
  const wantsShort = isAsked || is(negation, 'contracted') || /^(?:do|does|did|can)$/.test(helper)
  if (!wantsShort || /^(?:|am|may|might|let's)$/.test(helper))
    return [...say(owner, helper), ...say(negation, 'not')]
  return say(owner, `${helper.replace(/^can$/, 'ca').replace('will', 'wo')}n't`, {
    with: negation.at,
  })
}

/** The shape of the verb that follows the one at `index`. */
function shapeAfter({ predicates, inverted }: Clause, index: number): Shape {
  const [before, next] = predicates.slice(index)
  const { verb } = before
  const { form } = next.verb
  if (next.link)
    return !is(next.link, 'to') ? 'ing' : is(verb, 'modal') || verb.rest === 'to' ? 'bare' : 'to'
  const isNext = leadsStraightTo(before, next)
  const isDone = form === 'past' || form === 'perfect'
  if (isNext && is(verb, 'copula')) return isDone ? 'participle' : 'ing'
  const isPerfect = isDone || is(verb, 'contracted') || (inverted && index === 0)
  if (isNext && is(verb, 'have') && isPerfect) return 'participle'
  if (is(verb, 'modal') || (isNext && is(verb, 'do'))) return 'bare'
  if (is(verb, 'ing') || form === 'ongoing') return 'ing'
  return !is(verb, 'bare') && (is(verb, 'to') || !isNext) ? 'to' : 'bare'
}

function shaped({ lemma, form, marks }: Token, shape: Shape) {
  if (marks.includes('modal')) return MODAL_INFINITIVES[lemma] ?? lemma
  const [, , participle, ing] = verbs(lemma).forms
  if (shape === 'ing' || shape === 'participle') return shape === 'ing' ? ing : participle
  return form === 'ongoing' ? `be ${ing}` : form === 'perfect' ? `have ${participle}` : lemma
}

function finite(lemma: string, person: number, isPast: boolean) {
  if (lemma === 'be')
    return (isPast ? ['was', 'were', 'was'] : ['am', 'are', 'is'])[person > 2 ? 1 : person]
  const [third, past] = verbs(lemma).forms
  return isPast ? past : person === 2 ? third : lemma
}

/** A pronoun goes inside a verb of two words: "turn it off". */
function writeObjects({ verb, objects }: Predicate) {
  const written = objects.map((object, at) =>
    writePhrase(object, { isObject: true, isDestination: at === 0 && is(verb, 'motion') })
  )
  const [first] = objects
  const isInside =
    first?.head.kind === 'pronoun' && !first.preposition && PARTICLE.test(verb.rest ?? '')
  written.splice(Number(isInside), 0, say(verb, verb.rest ?? ''))
  return written.flat()
}

function writeAll(phrases: Phrase[]) {
  return phrases.flatMap((phrase) => writePhrase(phrase))
}

/** A tile such as "I'm" is read as two words, and closes up again if both came through. */
function contract(before: Piece | undefined, piece: Piece, words: Word[]): Piece {
  const short =
    before?.at === piece.at && Object.hasOwn(SHORT_FORMS, piece.text) && SHORT_FORMS[piece.text]
  const tile = words[piece.at].text.toLowerCase().replace('’', "'")
  if (!short || !tile.startsWith(before.text.toLowerCase() + short)) return piece
  return { ...piece, text: short, glued: true }
}
