import { actorOf, type Clause, type Predicate } from './clause'
import {
  canBeSubject,
  isAdverb,
  isDirect,
  isPerson,
  isQuestion,
  type Phrase,
  tokensOf,
} from './phrases'
import { is, isConjugated, isNominal, isPersonal, type Mark, type Token } from './token'

/**
 * Tiles may come in the order of their language or in that of English, with words left out, and
 * with no mark between two sentences. Whatever fits no rule stays where it was chosen.
 */
export function toClauses(phrases: Phrase[]) {
  const clauses: Clause[] = []
  phrases.forEach((phrase, index) => {
    const ahead = phrases.slice(index + 1)
    const last = clauses.at(-1)
    const start = last ? startsClause(last, phrase, ahead) : {}
    if (last && saysAgain(phrase.head, last)) clauses.pop()
    const blank = { front: [], subject: [], middle: [], predicates: [] }
    if (start) clauses.push({ ...blank, selections: new Set(), ...start })
    place(clauses[clauses.length - 1], phrase, ahead)
  })
  return clauses
}

const LEADS_TO_A_VERB: Mark[] = [
  ...(['modal', 'do', 'have', 'copula', 'wants', 'wishes', 'likes', 'governs'] as const),
  ...(['motion', 'bound', 'to', 'bare', 'ing', 'de', 'que'] as const),
]

type Start = Partial<Clause> | false

function startsClause(clause: Clause, phrase: Phrase, ahead: Phrase[]): Start {
  const { head } = phrase
  const last = clause.predicates.at(-1)
  if (head.kind === 'utterance' || clause.front[0]?.head.kind === 'utterance') return {}
  if (head.kind === 'conjunction') return afterConjunction(clause, head, ahead)
  if (!last) return false
  if (isConjugated(head) && endsInAState(clause, last)) return { inherited: actorOf(clause) }
  if (head.kind === 'verb') return verbStartsClause(clause, last, head, ahead) && {}
  if (isQuestion(phrase))
    return ahead.length > 0 && { embedded: is(last.verb, 'asks') || ahead[0].head.kind !== 'verb' }
  if (!canBeSubject(phrase) || followsItsVerb(clause, phrase, ahead)) return false
  return subjectStartsClause(clause, last, phrase, ahead)
}

function afterConjunction(clause: Clause, conjunction: Token, ahead: Phrase[]): Start {
  if (is(conjunction, 'subordinate')) return {}
  const verb = verbAhead(ahead)
  const shared = { inherited: verb && clause.subject.length > 0 ? actorOf(clause) : undefined }
  if (!is(conjunction, 'joins')) return shared
  if (clause.predicates.length === 0) return false
  const isDenied = ahead[0]?.head.kind === 'negation'
  if (verb) return (clause.predicates.length === 1 || isConjugated(verb) || isDenied) && shared
  const [next, ...beyond] = ahead.filter((phrase) => !isAdverb(phrase))
  if (!next) return false
  const isSubject = canBeSubject(next) && (isOnlySubject(next) || verbAhead(beyond) !== undefined)
  return (isSubject || isQuestion(next)) && {}
}

function verbStartsClause(clause: Clause, last: Predicate, verb: Token, ahead: Phrase[]) {
  const objects = last.objects.filter((phrase) => !isAdverb(phrase))
  if (isLink(objects.at(-1))) return false
  if (verb.text === last.verb.text && verb.lemma === last.verb.lemma)
    return !is(verb, 'do', 'copula')
  // "I don't like it, stop" and "he hit me, help" must never gain a "to".
  if (is(verb, 'cry') && is(last.verb, 'cry')) return true
  if (is(verb, 'cry', 'request')) {
    if (objects.length === 0) return !LEADS_TO_A_VERB.some((mark) => is(last.verb, mark))
    return (
      !!clause.negation || !objects.every(isPerson) || !is(last.verb, 'governs', 'wants', 'modal')
    )
  }
  if (endsInAState(clause, last)) return true
  if (is(verb, 'do')) return isPersonal(ahead[0]?.head) && canBeSubject(ahead[0])
  const isHelper = isConjugated(verb) && is(verb, 'modal', 'copula')
  return (
    isHelper &&
    (isOnlySubject(ahead[0]) || (objects.length > 0 && !is(last.verb, 'modal', 'governs')))
  )
}

/** "I am cold" is complete, where "I am ready" and "I am too tired" may go on. */
function endsInAState({ subject }: Clause, { verb, objects }: Predicate) {
  const state = objects.at(-1)
  if (state?.head.kind !== 'adjective' || !is(verb, 'copula', 'linking')) return false
  return subject.some(isPerson) && tokensOf(state).length === 1 && !is(state.head, 'leads')
}

function subjectStartsClause(
  clause: Clause,
  last: Predicate,
  phrase: Phrase,
  ahead: Phrase[]
): Start {
  const hasTo = is(ahead[0]?.head, 'to') && isLink(ahead[0])
  const verb = verbAhead(ahead.slice(hasTo ? 1 : 0))
  const isFirst = last.objects.every(isAdverb)
  const isSpeaker = isOnlySubject(phrase) && phrase.head.person === 0
  const hasActor = actorOf(clause) !== undefined
  const isCalledOut = is(verb, 'cry') && clause.negation && !hasTo
  if (isFirst && !hasTo && is(last.verb, 'reports') && (verb || isOnlySubject(phrase)))
    return { completes: last.verb }
  if (verb && isFirst && is(last.verb, 'wishes') && !isSpeaker && !isCalledOut) {
    const isItsObject = is(verb, 'aimed') && !hasTo && !ahead.some(isPerson)
    const acts =
      isPerson(phrase) || (hasTo && is(phrase.head, 'thing') && !is(phrase.head, 'indefinite'))
    if (acts && !isItsObject) return { completes: last.verb }
  }
  const isGoverned = isFirst && hasActor && is(last.verb, 'governs') && isPerson(phrase)
  if (isOnlySubject(phrase)) {
    const isObject =
      isFirst && !is(last.verb, 'copula') && !(isSpeaker && actorOf(clause)?.person === 0)
    return (!isObject || (verb !== undefined && (isSpeaker || !isGoverned))) && {}
  }
  if (!verb || hasTo || isGoverned || (isFirst && is(last.verb, 'modal'))) return false
  return (isConjugated(verb) || (isPerson(phrase) && !(isFirst && hasActor))) && {}
}

/** "Can you", "is the soup hot", "wo gehen wir". But in "help you" and "do it" they are objects. */
function followsItsVerb(clause: Clause, phrase: Phrase, ahead: Phrase[]) {
  const [{ verb, objects }, next] = clause.predicates
  if (clause.subject.length > 0 || next || objects.length > 0) return false
  const { head } = phrase
  if (is(verb, 'copula')) {
    const isWhole = clause.front.length + ahead.length + phrase.adjectives.length > 0
    const isKnown = !is(phrase.determiners[0] ?? head, 'indefinite') || clause.front.length > 0
    const stands = head.kind === 'pronoun' || is(head, 'points')
    return (
      isConjugated(verb) &&
      (stands || (isWhole && isKnown && !clause.inherited && verb.person !== 0))
    )
  }
  if (is(verb, 'modal', 'do') && !is(verb, 'likes')) {
    const acts = isPerson(phrase) || !is(verb, 'wants')
    return isPersonal(head) || (acts && verbAhead(ahead) !== undefined)
  }
  const isAsked = clause.front.some((other) => isQuestion(other) && !is(other.head, 'person'))
  const isLed = clause.front.some((other) => isAdverb(other) && !is(other.head, 'please'))
  return isPersonal(head) && (isAsked || is(verb, 'inverts') || (isLed && isOnlySubject(phrase)))
}

function place(clause: Clause, phrase: Phrase, ahead: Phrase[]) {
  const { head } = phrase
  const last = clause.predicates.at(-1)
  const isFirst = clause.selections.size === 0
  for (const { at } of tokensOf(phrase)) clause.selections.add(at)

  if (head.kind === 'conjunction' && isFirst) clause.opener = head
  else if (head.kind === 'verb') placeVerb(clause, head)
  else if (!last) placeBeforeVerb(clause, phrase)
  else if (canBeSubject(phrase) && followsItsVerb(clause, phrase, ahead)) {
    clause.subject.push(phrase)
    clause.inverted = true
  } else if (head.kind === 'negation' && deniesClause(clause, ahead)) clause.negation = head
  else {
    const needsNone = is(last.verb, 'direct') && is(phrase.preposition, 'weak') && !head.preposition
    last.objects.push(needsNone ? { ...phrase, preposition: undefined } : phrase)
  }
}

function placeBeforeVerb(clause: Clause, phrase: Phrase) {
  const { front, subject, middle } = clause
  const isJoined = middle.length === 1 && is(middle[0].head, 'joins')
  if (isJoined && isDirect(phrase)) subject.push(...middle.splice(0), phrase)
  else if (canBeSubject(phrase) && front.at(-1)?.head.kind !== 'preposition') {
    // In "Mum I want", and in "I juice want", the pronoun is the subject.
    if (isPersonal(subject[0]?.head) && !isPersonal(phrase.head)) return void middle.push(phrase)
    front.push(...subject.splice(0, subject.length, phrase), ...middle.splice(0))
  } else (subject.length > 0 ? middle : front).push(phrase)
}

function placeVerb(clause: Clause, verb: Token) {
  const last = clause.predicates.at(-1)
  const before = last?.objects ?? (clause.subject.length > 0 ? clause.middle : clause.front)
  const link = isLink(before.at(-1)) ? before.pop()!.head : undefined
  const objects: Phrase[] = []
  for (let at = before.length - 1; at >= 0 && !last; at--) {
    const { head } = before[at]
    const isObject = clause.subject.length > 0 ? isDirect(before[at]) : is(head, 'reflexive')
    if (isObject) objects.unshift(...before.splice(at, 1))
    else if (head.kind === 'negation' && !clause.negation)
      clause.negation = before.splice(at, 1)[0].head
    else if (head.kind !== 'adverb') break
  }
  clause.predicates.push({ verb, link, objects })
}

/** "I can not" and "ich mag es nicht" deny the verb. "I like juice not milk" denies only the milk. */
function deniesClause({ negation, predicates }: Clause, ahead: Phrase[]) {
  if (negation || predicates.length > 1) return false
  const objects = predicates[0].objects.filter((phrase) => !isAdverb(phrase))
  if (objects.length === 0) return true
  return objects.every(({ head }) => head.kind === 'pronoun') && !isNominal(ahead[0]?.head)
}

/** "I" or "I need", and then the tile that says "I need the toilet". */
function saysAgain(utterance: Token, clause: Clause) {
  const { opener, front, subject, middle, negation, predicates } = clause
  if (utterance.kind !== 'utterance' || !is(utterance, 'speaker') || opener || negation)
    return false
  const words = utterance.text.split(' ')
  const isSaid = ({ verb, objects }: Predicate) =>
    objects.length === 0 &&
    (is(verb, 'copula', 'linking') || words.includes(verb.text.split(' ')[0]))
  const isSpeaker =
    subject.length === 1 && isOnlySubject(subject[0]) && subject[0].head.person === 0
  return isSpeaker && front.length + middle.length === 0 && predicates.every(isSaid)
}

function verbAhead(ahead: Phrase[]) {
  const next = ahead.find(
    ({ head }) => head.kind !== 'adverb' && head.kind !== 'negation' && !is(head, 'object')
  )
  return next?.head.kind === 'verb' ? next.head : undefined
}

function isLink(phrase: Phrase | undefined) {
  return phrase?.head.kind === 'preposition' || is(phrase?.head, 'joins')
}

/** "I" or "she". "You" and "it" are objects as often. */
function isOnlySubject(phrase: Phrase | undefined) {
  return !!phrase && isPersonal(phrase.head) && canBeSubject(phrase) && !is(phrase.head, 'either')
}
