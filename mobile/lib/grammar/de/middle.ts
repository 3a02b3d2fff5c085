import type { Predicate } from '../clause'
import { isBare, isDirect, isPerson, type Phrase, phraseOf } from '../phrases'
import { fuse, type Piece, say } from '../pieces'
import { is, type Token } from '../token'
import { ACCUSATIVE, DATIVE, NOMINATIVE, writePhrase } from './phrase'

/** The order of what stands between the two halves of the verb. */
const PLACES = ['pronoun', 'dativePronoun', 'adverb', 'gladly', 'noun', 'last'] as const

type Place = (typeof PLACES)[number]

const REFLEXIVE = ['mich', 'dich', 'sich', 'uns', 'euch', 'sich']
const FUSIONS = {
  'der gleich': 'das Gleiche',
  'zu nach Hause': 'nach Hause',
  'an nach Hause': 'zu Hause',
  'an zu Hause': 'zu Hause',
  'in zu Hause': 'zu Hause',
}

/** The objects and adverbs of verbs that close one clause together, with "nicht" or "kein". */
export function writeMiddle(cluster: Predicate[], person: number, negation?: Token): Piece[] {
  const main = cluster[cluster.length - 1].verb
  const all = cluster.flatMap(({ objects }) => objects)
  const isGlad = all.some(({ head }) => is(head, 'likes'))
  const denied = negation && !isGlad && !is(main, 'motion') ? all.find(takesKein) : undefined
  const placed: Record<Place, Piece[]> = {
    pronoun: [],
    dativePronoun: [],
    adverb: [],
    gladly: [],
    noun: [],
    last: [],
  }

  let place: Place = 'last'
  let isTied = false
  for (const { verb: own, objects } of cluster) {
    const verb = is(own, 'modal') ? main : own
    if (
      is(own, 'reflexive') &&
      !all.some(({ head }) => is(head, 'object') && head.person === person)
    )
      placed.pronoun.push(
        ...say(
          own,
          is(own, 'gives') ? REFLEXIVE[person].replace(/^([md]i)ch/, '$1r') : REFLEXIVE[person]
        )
      )
    for (const given of objects) {
      const phrase = given === denied ? withKein(given, negation!) : asPlace(given, verb)
      const inCase = caseOf(phrase, verb, all)
      // What follows "und", or a word that no rule knows, stays behind it.
      isTied ||=
        /conjunction|negation/.test(phrase.head.kind) ||
        (phrase.head.kind === 'adverb' && is(phrase.head, 'fixed'))
      if (!isTied) place = placeOf(phrase, inCase)
      placed[place].push(
        ...writePhrase(phrase, inCase, is(verb, 'motion') || verb.lemma === 'warten')
      )
    }
  }
  if (negation && !denied && !all.some(({ head }) => is(head, 'negative'))) {
    const awaitsNoun = negation.text === 'kein' && negation.at > main.at && all.length === 0
    placed[isGlad ? 'gladly' : 'last'].unshift(...say(negation, awaitsNoun ? 'kein' : 'nicht'))
  }
  const leads = cluster.flatMap(({ verb }) => say(verb, verb.lead ?? ''))
  return fuse([...PLACES.flatMap((name) => placed[name]), ...leads], FUSIONS)
}

function placeOf(phrase: Phrase, inCase: number): Place {
  const { head } = phrase
  if (head.kind === 'adverb')
    return is(head, 'likes') ? 'gladly' : is(head, 'place', 'degree') ? 'last' : 'adverb'
  if (is(head, 'time')) return 'adverb'
  if (!isDirect(phrase) || inCase === NOMINATIVE) return 'last'
  if (head.kind === 'determiner') return is(head, 'points') ? 'dativePronoun' : 'last'
  if (head.kind === 'noun' || is(head, 'indefinite')) return 'noun'
  return inCase === DATIVE ? 'dativePronoun' : 'pronoun'
}

function caseOf(phrase: Phrase, verb: Token, all: Phrase[]) {
  if (is(verb, 'copula', 'linking') && !is(phrase.head, 'object')) return NOMINATIVE
  if (is(verb, 'copula')) return phrase.head.text === 'mir' && all.length > 1 ? DATIVE : NOMINATIVE
  const hasThing = all.some((other) => isDirect(other) && !isPerson(other))
  const isList = all.some(({ head }) => is(head, 'joins'))
  const receives =
    isPerson(phrase) &&
    !is(verb, 'exists') &&
    (is(verb, 'gives') || (hasThing && !isList && verb.lemma !== 'fragen'))
  return is(verb, 'dative') || receives ? DATIVE : ACCUSATIVE
}

function takesKein(phrase: Phrase) {
  const isUnknown = isBare(phrase) || is(phrase.determiners[0], 'indefinite')
  return isDirect(phrase) && phrase.head.kind === 'noun' && isUnknown
}

function withKein(phrase: Phrase, negation: Token): Phrase {
  return {
    ...phrase,
    determiners: [{ ...negation, kind: 'determiner', lemma: 'kein', marks: ['possessive'] }],
  }
}

/** One goes "zur Schule", is "zu Hause", and waits "auf" someone. */
function asPlace(phrase: Phrase, verb: Token): Phrase {
  const { head, preposition } = phrase
  if (head.text === 'nach Hause' && head.kind === 'adverb' && is(verb, 'stays'))
    return phraseOf({ ...head, text: 'zu Hause' })
  if (is(verb, 'gives') && !is(verb, 'motion') && is(preposition, 'to') && isPerson(phrase))
    return { ...phrase, preposition: undefined }
  if (verb.lemma === 'aufhören' && is(head, 'thing', 'points') && !preposition)
    return {
      ...phrase,
      preposition: { ...head, kind: 'preposition', lemma: 'mit', marks: ['dative'] },
    }
  if (head.text === 'draußen' && is(verb, 'motion'))
    return phraseOf({ ...head, text: 'nach draußen' })
  if (head.text === 'hier' && is(verb, 'motion')) return phraseOf({ ...head, text: 'hierher' })
  if (/^(?:reden|sprechen)$/.test(verb.lemma) && is(preposition, 'to'))
    return { ...phrase, preposition: { ...preposition!, lemma: 'mit' } }
  if (verb.lemma === 'warten' && preposition?.lemma === 'für')
    return { ...phrase, preposition: { ...preposition, lemma: 'auf' } }
  if (
    preposition ||
    head.kind !== 'noun' ||
    !is(head, 'place') ||
    !is(verb, 'motion') ||
    !is(verb, 'essive')
  )
    return phrase
  return {
    ...phrase,
    preposition: { ...head, kind: 'preposition', lemma: 'zu', marks: ['dative'] },
  }
}
