import { actorOf, type Clause, commands, type Predicate, tenseOf } from '../clause'
import { isDirect, isPerson } from '../phrases'
import { type Piece, say } from '../pieces'
import { conjugated, type Mood, moodOf, splitClitics, VERB_FORMS } from '../romance'
import { type Features, is, type Token } from '../token'
import { verbs } from './words'

/** What goes round the first verb. */
export type Frame = {
  ne: Piece[]
  /** The subject of "veux-tu". */
  inverted?: Token
  /** "Pas" and short adverbs. */
  after: Piece[]
}

const ENDINGS = {
  future: ['ai', 'as', 'a', 'ons', 'ez', 'ont'],
  conditional: ['ais', 'ais', 'ait', 'ions', 'iez', 'aient'],
}
const REFLEXIVE = ['me', 'te', 'se', 'nous', 'vous', 'se']

export function isInfinitive(clause: Clause) {
  const { form } = clause.predicates[0].verb
  return !actorOf(clause) && tenseOf(clause.predicates) === 'present' && form !== 'present'
}

export function writeFirstVerb(clause: Clause, { ne, inverted, after }: Frame): Piece[] {
  const [first] = clause.predicates
  const { verb, link } = first
  const actor = actorOf(clause) ?? { person: 0, gender: 'm', plural: false }
  if (commands(clause)) {
    const word = say(verb, verbs(verb.lemma).forms[VERB_FORMS.command])
    const clitics = cliticsOf(first, 1)
    if (ne.length > 0) return [...ne, ...clitics, ...word, ...after]
    const joined = clitics.map((one) => ({
      ...one,
      text: `-${one.text.replace(/^([mt])e$/, '$1oi')}`,
      glued: true,
    }))
    return [...word, ...joined, ...after]
  }
  const clitics = cliticsOf(first, actor.person)
  if (isInfinitive(clause)) {
    const isAsChosen =
      !verb.form && ne.length + splitClitics(first).clitics.length === 0 && !verb.rest
    const word = verb.form === 'perfect' ? participleOf(verb) : verb.lemma
    return [
      ...say(link),
      ...ne,
      ...after,
      ...(isAsChosen ? say(verb) : [...clitics, ...say(verb, word)]),
    ]
  }
  const [word, participle = ''] = finite(first, moodOf(clause, tenseOf(clause.predicates)), actor)
  const bridge = /[ae]$/.test(word) && /^[ieo]/.test(inverted?.lemma ?? '') ? '-t-' : '-'
  return [
    ...ne,
    ...clitics,
    ...say(verb, word),
    ...say(inverted, bridge + inverted?.lemma, { glued: true }),
    ...after,
    ...say(verb, participle),
  ]
}

export function writeLaterVerb(before: Predicate, predicate: Predicate, doer?: Features) {
  const { verb, link } = predicate
  const helper = is(verb, 'essive', 'reflexive') ? 'être' : 'avoir'
  return [
    ...(link && !is(link, 'to') ? say(link) : say(link ?? verb, linkAfter(before))),
    ...cliticsOf(predicate, doer?.person ?? 0),
    ...say(verb, verb.form === 'perfect' ? `${helper} ${participleOf(verb)}` : verb.lemma),
  ]
}

function linkAfter({ verb, objects }: Predicate) {
  const last = objects.filter(({ head }) => head.kind !== 'adverb' && !is(head, 'short')).at(-1)
  if (last?.head.kind === 'adjective') return last.head.lemma === 'prêt' ? 'à' : 'de'
  if (last && isDirect(last) && !isPerson(last)) return is(verb, 'wants', 'have') ? 'à' : 'pour'
  return is(verb, 'to') ? 'à' : is(verb, 'de') ? 'de' : ''
}

/** The conjugated word, and the participle of a compound past. */
function finite(predicate: Predicate, mood: Mood, actor: Features) {
  const { verb } = predicate
  const inflect = (lemma: string, as: Mood) => conjugated(verbs(lemma), as, actor.person, ENDINGS)
  if (mood !== 'past' && verb.form !== 'perfect') return [inflect(verb.lemma, mood)]
  const { clitics, isIndirect } = splitClitics(predicate)
  const isOwn = clitics.some((one) => one.text === REFLEXIVE[actor.person])
  const takesEtre = isOwn || is(verb, 'essive', 'reflexive')
  return [
    inflect(takesEtre ? 'être' : 'avoir', mood === 'past' ? 'present' : mood),
    participleOf(
      verb,
      isIndirect && !is(verb, 'essive') ? undefined : takesEtre ? actor : clitics[0]
    ),
  ]
}

function participleOf({ lemma }: Token, { gender, plural }: Partial<Features> = {}) {
  const agreed = verbs(lemma).forms[VERB_FORMS.participle] + (gender === 'f' ? 'e' : '')
  return plural && !agreed.endsWith('s') ? `${agreed}s` : agreed
}

function cliticsOf(predicate: Predicate, person: number) {
  const { verb } = predicate
  const chosen = splitClitics(predicate).clitics.flatMap((one) => say(one))
  const own = is(verb, 'reflexive') ? REFLEXIVE[person] : is(verb, 'exists') ? 'y' : ''
  return chosen.some(({ text }) => text === own) ? chosen : [...say(verb, own), ...chosen]
}
