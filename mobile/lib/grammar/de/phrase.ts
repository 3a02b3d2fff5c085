import { featuresOf, gradeOf, isBare, type Phrase } from '../phrases'
import { fuse, type Piece, say, spaced } from '../pieces'
import { is, type Token } from '../token'
import { nouns } from './words'

export const [NOMINATIVE, ACCUSATIVE, DATIVE] = [0, 1, 2]

/** By case, and then masculine, feminine, neuter and plural. */
const ENDINGS = [
  ['er', 'e', 'es', 'e'],
  ['en', 'e', 'es', 'e'],
  ['em', 'er', 'em', 'en'],
]
const DEFINITE = [
  ['der', 'die', 'das', 'die'],
  ['den', 'die', 'das', 'die'],
  ['dem', 'der', 'dem', 'den'],
]
const PLURAL = 3
const FUSIONS = {
  'zu dem': 'zum',
  'zu der': 'zur',
  'in dem': 'im',
  'in das': 'ins',
  'an dem': 'am',
  'an das': 'ans',
  'bei dem': 'beim',
  'von dem': 'vom',
  'zum Bett': 'ins Bett',
}
const TAKES_UMLAUT =
  /^(?:alt|arm|dumm|groß|hart|jung|kalt|klug|krank|kurz|lang|scharf|schwach|stark|warm|gesund)$/
const UMLAUTS: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü' }
const IRREGULAR = new Map([
  ['gut', ['gut', 'besser', 'best']],
  ['hoch', ['hoh', 'höher', 'höchst']],
  ['nah', ['nah', 'näher', 'nächst']],
  ['groß', ['groß', 'größer', 'größt']],
])

/** With no case, a pronoun says what its tile says. `moves` decides the case after "in" and its kin. */
export function writePhrase(phrase: Phrase, given?: number, moves = false): Piece[] {
  const { head, preposition, determiners } = phrase
  if (head.kind === 'adjective') return writeAdjective(phrase)
  const inCase = preposition ? caseAfter(preposition, moves && !is(head, 'time')) : given
  const word = is(head, 'time') && preposition?.lemma === 'auf' ? 'an' : preposition?.lemma
  const lead = say(preposition, word)
  if (head.kind === 'noun') {
    const needsArticle =
      isBare(phrase) && !featuresOf(phrase).plural && /^(?:zu|in|an|bei)$/.test(word ?? '')
    return fuse([...lead, ...writeNoun(phrase, inCase ?? NOMINATIVE, needsArticle)], FUSIONS)
  }
  if (
    preposition &&
    /^(?:es|das|dies)$/.test(head.text) &&
    !is(preposition, 'compares') &&
    word !== 'ohne'
  )
    return say(preposition, `da${/^[aiuü]/.test(word!) ? 'r' : ''}${word}`, { with: head.at })
  const declines = inCase !== undefined && (head.kind === 'pronoun' || head.kind === 'question')
  const text = declines ? (head.forms[inCase] ?? head.lemma) : head.text
  return [...lead, ...determiners.flatMap((one) => say(one)), ...say(head, text)]
}

function caseAfter(preposition: Token, moves: boolean) {
  if (is(preposition, 'compares')) return NOMINATIVE
  return is(preposition, 'accusative') || (moves && !is(preposition, 'dative'))
    ? ACCUSATIVE
    : DATIVE
}

function writeNoun(phrase: Phrase, inCase: number, needsArticle: boolean) {
  const { head, determiners, adjectives } = phrase
  const { gender, plural } = featuresOf(phrase)
  const slot = plural ? PLURAL : 'mfn'.indexOf(gender)
  const strong = ENDINGS[inCase][slot]
  const isUnmarked = inCase !== DATIVE && (slot === 2 || (slot === 0 && inCase === NOMINATIVE))
  let showsCase = needsArticle

  const lead = determiners.flatMap((one) => {
    if (is(one, 'indefinite') && plural) return []
    const likeEin = is(one, 'indefinite', 'possessive')
    if (likeEin ? isUnmarked : !is(one, 'definite', 'points', 'all')) return say(one, one.lemma)
    showsCase = true
    return say(
      one,
      is(one, 'definite') || one.lemma === 'd' ? DEFINITE[inCase][slot] : one.lemma + strong
    )
  })
  const weak = isUnmarked || (slot === 1 && inCase !== DATIVE) ? 'e' : 'en'
  return [
    ...(needsArticle ? say(head, DEFINITE[inCase][slot]) : lead),
    ...adjectives.flatMap((adjective) => writeAdjective(adjective, showsCase ? weak : strong)),
    ...say(head, spaced(head.lead, declined(head, plural, inCase, showsCase))),
  ]
}

function declined(noun: Token, plural: boolean, inCase: number, showsCase: boolean) {
  const [one = noun.lemma, many = noun.lemma, asObject = one] = nouns(noun.lemma).forms
  if (plural) return inCase === DATIVE && /(?:e|el|er)$/.test(many) ? `${many}n` : many
  if (is(noun, 'fixed')) return noun.lemma
  return inCase !== NOMINATIVE && showsCase ? asObject : one
}

/** Only before a noun does it have an ending. */
function writeAdjective(phrase: Phrase, ending?: string) {
  const { head } = phrase
  const { grade, degrees, merged } = gradeOf(phrase)
  const stem = stemsOf(head.lemma)[grade === 'superlative' ? 2 : grade ? 1 : 0]
  const alone = grade === 'superlative' ? `am ${stem}en` : grade ? stem : head.lemma
  const text = is(head, 'fixed') ? head.lemma : ending ? stem + ending : alone
  return [...degrees.flatMap((degree) => say(degree)), ...say(head, text, merged)]
}

/** The plain stem, the comparative and the superlative. */
function stemsOf(adjective: string) {
  const plain = adjective
    .replace(/e$/, '')
    .replace(/([^i])el$/, '$1l')
    .replace(/([ae]u)er$/, '$1r')
  const changed =
    TAKES_UMLAUT.test(adjective) && adjective.replace(/[aou]/, (vowel) => UMLAUTS[vowel])
  const most = /(?:[^n]d|[^e]nd|[^e]t|[sßzx]|[ae]u)$/.test(adjective) ? 'est' : 'st'
  return IRREGULAR.get(adjective) ?? [plain, `${changed || plain}er`, (changed || adjective) + most]
}
