import { featuresOf, gradeOf, isBare, type Phrase } from '../phrases'
import { fuse, type Piece, say, spaced } from '../pieces'
import { nounText, type Role, slotOf } from '../romance'
import { type Features, is } from '../token'
import { adjectives, nouns, STRESSED_A } from './words'

const DEFINITE = ['el', 'la', 'los', 'las']
const INDEFINITE = ['un', 'una', 'unos', 'unas']
const FUSIONS = {
  'a el': 'al',
  'de el': 'del',
  'con mí': 'conmigo',
  'con ti': 'contigo',
  'un otro': 'otro',
  'una otra': 'otra',
}
const COMPARATIVES = new Map([
  ['bueno', 'mejor'],
  ['mejor', 'mejor'],
  ['malo', 'peor'],
  ['peor', 'peor'],
])

export function writePhrase(phrase: Phrase, role: Role = {}): Piece[] {
  const { head, preposition } = phrase
  if (head.kind === 'adjective') return writeAdjective(phrase, role.describes, false)
  // "To" gives way to the word's own preposition: "de vacaciones".
  const own = is(preposition, 'to') && head.preposition
  const chosen = preposition && spaced(own || preposition.lemma, is(preposition, 'de') && 'de')
  const lead = preposition ? say(preposition, chosen) : say(head, role.preposition ?? '')
  const named = head.kind === 'noun' ? writeNoun(phrase, role) : writeOther(phrase, lead.length > 0)
  return fuse([...lead, ...named], FUSIONS)
}

function writeOther({ head, preposition, determiners }: Phrase, afterPreposition: boolean) {
  const lead = determiners.flatMap((determiner) => say(determiner))
  if (head.kind === 'determiner') return [...lead, ...say(head, head.forms[4] ?? head.text)]
  if (head.kind !== 'pronoun') return say(head)
  if (!afterPreposition) return say(head, is(head, 'object') ? head.text : head.lemma)
  return say(head, head.forms[is(preposition, 'compares') ? 0 : 3] ?? head.lemma)
}

function writeNoun(phrase: Phrase, role: Role) {
  const { head, determiners, preposition } = phrase
  const features = featuresOf(phrase)
  const slot = slotOf(head, features)
  const described = (before: boolean) =>
    phrase.adjectives
      .filter(
        (adjective) => (is(adjective.head, 'before') && adjective.degrees.length === 0) === before
      )
      .flatMap((adjective) => writeAdjective(adjective, features, true))
  const named = [...described(true), ...say(head, nounText(head, features.plural, nouns))]
  const agreed = (forms: string[]) =>
    forms[STRESSED_A.test(named[0].text) && /^(?:la|una)$/.test(forms[1]) ? 0 : slot] ?? forms[0]

  const needsOne =
    (isBare(phrase) && (role.definite || is(preposition, 'de'))) || is(determiners.at(-1), 'all')
  const article = needsOne ? 'definite' : determiners.length === 0 && head.article
  return [
    ...determiners.flatMap((one) => say(one, spaced(agreed(one.forms), is(one, 'de') && 'de'))),
    ...(article ? say(head, agreed(article === 'definite' ? DEFINITE : INDEFINITE)) : []),
    ...named,
    ...described(false),
  ]
}

function writeAdjective(phrase: Phrase, features: Features | undefined, withNoun: boolean) {
  const { head } = phrase
  const { grade, degrees } = gradeOf(phrase)
  const slot = slotOf(head, features ?? { gender: head.gender ?? 'm', plural: false })
  const irregular = grade && COMPARATIVES.get(head.lemma)
  // "Bien" stays an adverb unless it is next to a noun.
  const isAdverb =
    head.text !== head.lemma && !withNoun && !irregular && (!features || is(head, 'state'))
  const inflected = isAdverb ? head.text : adjectives(irregular ?? head.lemma).forms[slot]
  const word = is(head, 'fixed') ? head.lemma : (inflected ?? head.lemma)
  const isCut = withNoun && degrees.length === 0 && /^(?:bueno|malo|primero|tercero)$/.test(word)
  const text = spaced(
    grade === 'superlative' && !withNoun && DEFINITE[slot],
    grade && !irregular && 'más',
    isCut ? word.slice(0, -1) : word
  )
  return [...degrees.flatMap((degree) => say(degree)), ...say(head, text)]
}
