import { featuresOf, gradeOf, isBare, isPerson, type Phrase } from '../phrases'
import { fuse, type Piece, say, spaced } from '../pieces'
import { nounText, type Role, slotOf } from '../romance'
import { type Features, is } from '../token'
import { adjectives, nouns, startsWithVowel } from './words'

export type FrenchRole = Role & {
  /** After a negation, "un" and "du" are "de". */
  denied?: boolean
  /** After "besoin de", "du" and "des" are left out. */
  afterDe?: boolean
  /** For a noun that has no article on its tile or in front of it, which French does not allow. */
  fallback?: 'definite' | 'indefinite'
  /** Someone goes there. */
  destination?: boolean
}

export const FUSIONS = { 'à le': 'au', 'à les': 'aux', 'de le': 'du', 'de les': 'des' }

const DEFINITE = ['le', 'la', 'les', 'les']
const INDEFINITE = ['un', 'une', 'des', 'des']
const BEFORE_A_VOWEL = new Map(
  Object.entries({
    ma: 'mon',
    ta: 'ton',
    sa: 'son',
    ce: 'cet',
    du: "de l'",
    beau: 'bel',
    nouveau: 'nouvel',
    vieux: 'vieil',
  })
)

export function writePhrase(phrase: Phrase, role: FrenchRole = {}): Piece[] {
  const { head, preposition, determiners } = phrase
  if (head.kind === 'adjective') return writeAdjective(phrase, role.describes, false)
  const word = prepositionOf(phrase, role)
  const afterDe = role.afterDe || /(?:^| )de$|^sans$/.test(word)
  const stressed = head.kind === 'pronoun' && (word || role.afterDe) && head.forms[3]
  const named =
    head.kind === 'noun'
      ? writeNoun(phrase, { ...role, afterDe, definite: role.definite && word !== 'en' })
      : [
          ...determiners.flatMap((one) => say(one)),
          ...say(
            head,
            stressed ||
              ((is(head, 'negative', 'indefinite') && head.kind !== 'determiner') || head.form
                ? head.lemma
                : head.text)
          ),
        ]
  return fuse(elide([...say(preposition ?? head, word), ...named]), FUSIONS)
}

/** "Je aime" is "j'aime". */
export function elide(pieces: Piece[]) {
  return pieces.map((piece, at) => {
    const next = pieces.at(at + 1)
    if (!next || piece.glued || next.glued || !startsWithVowel(next.text)) return piece
    const elided = /^ils?(?: |$)/.test(next.text)
      ? /(^| )(?:([cdjlmnst]|qu)e|(l)a|(s)i)$/
      : /(^| )(?:([cdjlmnst]|qu)e|(l)a)()$/
    return { ...piece, text: piece.text.replace(elided, "$1$2$3$4'") }
  })
}

/** One goes "chez" a person and "à" a place. */
function prepositionOf(phrase: Phrase, role: FrenchRole) {
  const { head, preposition } = phrase
  const isTo = preposition ? is(preposition, 'to') : role.preposition === 'à'
  if (isTo && role.destination && isPerson(phrase)) return 'chez'
  if (!preposition) return role.preposition ?? ''
  if (isTo || (is(preposition, 'place') && !isPerson(phrase) && head.kind === 'noun'))
    return head.preposition ?? 'à'
  return spaced(preposition.text, is(preposition, 'de') && 'de')
}

function writeNoun(phrase: Phrase, role: FrenchRole) {
  const { head, determiners } = phrase
  const features = featuresOf(phrase)
  const slot = slotOf(head, features)
  const described = (before: boolean) =>
    phrase.adjectives
      .filter((adjective) => is(adjective.head, 'before') === before)
      .flatMap((adjective) => writeAdjective(adjective, features, true))
  const led = [
    ...determiners.flatMap((one) => {
      const word = role.denied && is(one, 'indefinite') ? 'de' : (one.forms[slot] ?? one.lemma)
      return say(one, spaced(word, is(one, 'de') && 'de'))
    }),
    ...articleOf(phrase, role, slot).flatMap((word) => say(head, word)),
    ...described(true),
    ...say(head, nounText(head, features.plural, nouns)),
  ]
  const smoothed = led.map((piece, at) => {
    const other =
      at + 1 < led.length && startsWithVowel(led[at + 1].text) && BEFORE_A_VOWEL.get(piece.text)
    return other ? { ...piece, text: other } : piece
  })
  return [...smoothed, ...described(false)]
}

function articleOf(phrase: Phrase, role: FrenchRole, slot: number) {
  const { definite, denied, afterDe, fallback } = role
  const { head, determiners } = phrase
  if (is(determiners.at(-1), 'all') || (definite && isBare(phrase))) return [DEFINITE[slot]]
  if (is(head, 'name') || !determiners.every((one) => is(one, 'adds'))) return []
  if (head.article === 'definite') return [DEFINITE[slot]]
  if (denied) return ['de']
  const article = head.article ?? (fallback && is(head, 'mass') ? 'partitive' : fallback)
  if (article === 'definite') return [DEFINITE[slot]]
  if (!article || (afterDe && (article === 'partitive' || slot > 1))) return []
  return article === 'partitive' ? ['de', DEFINITE[slot]] : [INDEFINITE[slot]]
}

export function writeAdjective(phrase: Phrase, features: Features | undefined, ofNoun: boolean) {
  const { head } = phrase
  const { grade, degrees } = gradeOf(phrase)
  const slot = slotOf(head, features ?? { gender: head.gender ?? 'm', plural: false })
  const isGood = head.lemma === 'bon'
  // "Bien" and "vite" stay adverbs unless they describe a noun.
  const isAdverb =
    head.text !== head.lemma && !ofNoun && (is(head, 'short') || !(features || isGood))
  const agreed = adjectives(grade && isGood ? 'meilleur' : head.lemma).forms[slot]
  const adverb = grade && isGood ? 'mieux' : head.text
  const text = spaced(
    grade === 'superlative' && !(ofNoun && is(head, 'before')) && DEFINITE[slot],
    grade && !isGood && 'plus',
    isAdverb ? adverb : is(head, 'fixed') ? head.lemma : (agreed ?? head.lemma)
  )
  return [...degrees.flatMap((degree) => say(degree)), ...say(head, text)]
}
